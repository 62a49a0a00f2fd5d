import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./app-text";
import { Touchable } from "./touchable";

interface SwitchRowProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A Material switch whose whole row is the target. */
export function SwitchRow({ label, isOn, onChange }: SwitchRowProps): ReactElement {
  const track = isOn ? "items-end border-primary bg-primary" : "border-muted bg-line";
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      className="flex-row items-center justify-between gap-4"
    >
      <AppText>{label}</AppText>
      <View className={`h-8 w-14 justify-center rounded-full border-2 px-0.5 ${track}`}>
        <View className={`rounded-full ${isOn ? "size-6 bg-on-primary" : "m-1 size-4 bg-muted"}`} />
      </View>
    </Touchable>
  );
}
