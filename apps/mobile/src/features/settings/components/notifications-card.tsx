import { openSettings } from "expo-linking";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import type { Permission } from "@/src/store/state";
import { useTrainerState } from "@/src/store/trainer-context";
import { useOpener } from "@/src/store/use-opener";

const STATUS: Record<Permission, string> = {
  granted: "Allowed. Cues reach you even if the app is closed.",
  undetermined: "Not allowed yet. The app asks when you start a workout.",
  denied: "Not allowed. Background cues are off.",
  unknown: "The phone did not say whether they are allowed.",
};

export function NotificationsCard(): ReactElement {
  const permission = useTrainerState((state) => state.permission);
  const open = useOpener("system settings", openSettings);
  if (Platform.OS === "web") {
    const hint =
      "A browser cannot schedule them. Keep this tab open, and the screen on, to hear the cues.";
    return <Card title="Notifications" hint={hint} />;
  }

  return (
    <Card title="Notifications" hint={permission ? STATUS[permission] : "Checking…"}>
      <Button label="Open system settings" kind="tonal" onPress={open} />
    </Card>
  );
}
