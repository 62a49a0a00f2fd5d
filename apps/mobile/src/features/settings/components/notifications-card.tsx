import { openSettings } from "expo-linking";
import type { ReactElement } from "react";

import { Button } from "@/src/components/button";
import { Card } from "@/src/components/card";
import type { Permission } from "@/src/store/state";
import { useActions, useTrainerState } from "@/src/store/trainer-context";

const STATUS: Record<Permission, string> = {
  granted: "Allowed. Cues reach you even if the app is closed.",
  undetermined: "Not allowed yet. The app asks when you start a workout.",
  denied: "Not allowed. Background cues are off.",
  unknown: "The phone did not say whether they are allowed.",
};

export function NotificationsCard(): ReactElement {
  const permission = useTrainerState((state) => state.permission);
  const { showToast } = useActions();
  const open = (): void =>
    void openSettings().catch(() => showToast("Couldn't open system settings"));
  return (
    <Card title="Notifications" hint={permission ? STATUS[permission] : "Checking…"}>
      <Button label="Open system settings" kind="tonal" onPress={open} />
    </Card>
  );
}
