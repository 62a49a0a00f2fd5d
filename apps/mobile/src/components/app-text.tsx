import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { type ColorToken, useColors } from "@/src/theme/colors";

const VARIANTS = {
  headline: "font-strong text-2xl",
  title: "font-strong text-xl",
  label: "font-strong text-base",
  body: "font-regular text-base",
  hint: "font-regular text-sm",
  tag: "font-strong text-xs uppercase tracking-wide",
  /** Sized by its caller, and already large, so it leaves the room to the text that must grow. */
  figure: "font-strong",
};

interface AppTextProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  color?: ColorToken;
  /** Gives every digit one width, so that a changing time does not jitter. */
  tabular?: boolean;
}

export function AppText({
  variant = "body",
  color = variant === "hint" ? "muted" : "ink",
  tabular = false,
  className = "",
  style,
  ...props
}: AppTextProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      allowFontScaling={variant !== "figure"}
      {...props}
      className={`max-w-full shrink ${VARIANTS[variant]} ${className}`}
      style={[{ color: colors[color] }, tabular && { fontVariant: ["tabular-nums"] }, style]}
    />
  );
}
