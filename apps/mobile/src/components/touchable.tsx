import type { ReactElement } from "react";
import { Platform, Pressable, type PressableProps } from "react-native";

import { useColors } from "@/src/theme/colors";

interface TouchableProps extends PressableProps {
  label: string;
  onPress: () => void;
}

/** The base of the controls: a role, a name, a 48 dp target and an answer to the touch. */
export function Touchable(props: TouchableProps): ReactElement {
  const { label, role = "button", className = "", ...rest } = props;
  // iOS gives these roles no trait, so VoiceOver would read them as plain text.
  const isUnknownRole = Platform.OS === "ios" && (role === "tab" || role === "menuitem");
  return (
    <Pressable
      role={isUnknownRole ? "button" : role}
      aria-label={label}
      // Without this VoiceOver acts through a touch, which a TouchShield would take.
      onAccessibilityTap={props.disabled ? undefined : props.onPress}
      android_ripple={{ color: useColors().ripple, foreground: true }}
      className={`min-h-12 min-w-12 overflow-hidden active:opacity-70 ${className}`}
      {...rest}
    />
  );
}
