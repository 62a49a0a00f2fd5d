import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Icon } from "@/src/components/icon";
import { useTrainerState } from "@/src/store/trainer-context";

export function CuesOffBanner(): ReactElement | null {
  const areCuesOff = useTrainerState(
    ({ permission, schedulingFailed }) =>
      schedulingFailed || (permission !== null && permission !== "granted"),
  );
  if (!areCuesOff) return null;
  return (
    <View className="flex-row items-center gap-3 bg-card px-4 py-2">
      <Icon name="notifications-off" color="muted" size={20} />
      <AppText variant="hint" color="ink">
        Background cues are off. Allow notifications in Settings.
      </AppText>
    </View>
  );
}
