import type { ReactElement } from "react";
import { Text, type TextProps } from "react-native";

import { type ColorToken, useColors } from "@/src/theme/colors";

/**
 * Text grows with the system's size until its longest word would break on a 320 dp screen: to
 * twice its size, and headings a little less. The `web:` classes set the same limit in a browser.
 */
const VARIANTS = {
  headline: {
    maxScale: 1.5,
    classes: "font-strong text-2xl web:text-[length:min(1.5rem,36px)] web:leading-[1.33]",
  },
  title: {
    maxScale: 1.6,
    classes: "font-strong text-xl web:text-[length:min(1.25rem,32px)] web:leading-[1.4]",
  },
  label: {
    maxScale: 2,
    classes: "font-strong text-base web:text-[length:min(1rem,32px)] web:leading-normal",
  },
  body: {
    maxScale: 2,
    classes: "font-regular text-base web:text-[length:min(1rem,32px)] web:leading-normal",
  },
  hint: {
    maxScale: 2,
    classes: "font-regular text-sm web:text-[length:min(0.875rem,28px)] web:leading-[1.43]",
  },
  tag: {
    maxScale: 2,
    classes:
      "font-strong text-xs uppercase tracking-wide web:text-[length:min(0.75rem,24px)] web:leading-[1.33]",
  },
  /** Sized by its caller, and already large, so it leaves the room to the text that must grow. */
  figure: { maxScale: 1, classes: "font-strong" },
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
  const { maxScale, classes } = VARIANTS[variant];
  return (
    <Text
      allowFontScaling={maxScale > 1}
      maxFontSizeMultiplier={maxScale}
      {...props}
      className={`max-w-full shrink ${classes} ${className}`}
      style={[{ color: colors[color] }, tabular && { fontVariant: ["tabular-nums"] }, style]}
    />
  );
}
