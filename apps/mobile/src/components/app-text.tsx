import { createContext, type ReactElement, type ReactNode, useContext } from "react";
import { Text, type TextProps } from "react-native";

import { type ColorToken, useColors } from "@/src/theme/colors";

interface Variant {
  maxScale: number;
  classes: string;
  /**
   * Only for text that grows to Android's largest size, since Android caps the letters and not the
   * line (`TextAttributeProps.kt`). The rest has the font's own line, which follows the letters.
   */
  leading?: string;
}

/**
 * Text grows with the system's size until its longest word would break on a 320 dp screen: to
 * twice its size, and headings a little less. The `web:` classes set the same limit in a browser.
 */
const VARIANTS = {
  headline: {
    maxScale: 1.5,
    classes: "font-strong text-[24px] web:text-[length:min(1.5rem,24px*var(--max-scale,1.5))]",
  },
  title: {
    maxScale: 1.6,
    classes: "font-strong text-[20px] web:text-[length:min(1.25rem,20px*var(--max-scale,1.6))]",
  },
  label: {
    maxScale: 2,
    classes: "font-strong text-[16px] web:text-[length:min(1rem,16px*var(--max-scale,2))]",
    leading: "native:leading-6 web:leading-normal",
  },
  body: {
    maxScale: 2,
    classes: "font-regular text-[16px] web:text-[length:min(1rem,16px*var(--max-scale,2))]",
    leading: "native:leading-6 web:leading-normal",
  },
  hint: {
    maxScale: 2,
    classes: "font-regular text-[14px] web:text-[length:min(0.875rem,14px*var(--max-scale,2))]",
    leading: "native:leading-5 web:leading-[1.43]",
  },
  tag: {
    maxScale: 2,
    classes:
      "font-strong text-[12px] uppercase tracking-wide web:text-[length:min(0.75rem,12px*var(--max-scale,2))]",
  },
  /** Sized by its caller, and already large, so it leaves the room to the text that must grow. */
  figure: { maxScale: 1, classes: "font-strong" },
} satisfies Record<string, Variant>;

const compact = ({ maxScale, classes }: Variant): Variant => ({
  maxScale: Math.min(maxScale, 1.3),
  classes: `${classes} web:[--max-scale:1.3]`,
});

const IsCompactContext = createContext(false);

/** For what must all stay in view: the text in here grows less, and its lines lie closer. */
export function CompactText({ children }: { children: ReactNode }): ReactElement {
  return <IsCompactContext value>{children}</IsCompactContext>;
}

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
  const usual: Variant = VARIANTS[variant];
  const { maxScale, classes, leading = "" } = useContext(IsCompactContext) ? compact(usual) : usual;
  return (
    <Text
      allowFontScaling={maxScale > 1}
      maxFontSizeMultiplier={maxScale}
      {...props}
      className={`max-w-full shrink ${classes} ${leading} ${className}`}
      style={[
        { color: colors[color], includeFontPadding: false },
        tabular && { fontVariant: ["tabular-nums"] },
        style,
      ]}
    />
  );
}
