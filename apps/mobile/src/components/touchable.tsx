import type { ReactElement } from "react";
import { Pressable, type PressableProps } from "react-native";

import { useColors } from "@/src/theme/colors";

interface TouchableProps extends PressableProps {
  label: string;
}

/** The base of the controls: a role, a name, a 48 dp target and an answer to the touch. */
export function Touchable({ label, className = "", ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      android_ripple={{ color: useColors().ripple, foreground: true }}
      className={`min-h-12 min-w-12 overflow-hidden active:opacity-70 ${className}`}
      {...props}
    />
  );
}
