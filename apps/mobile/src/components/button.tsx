import { bindNumbers } from "@couch-10k/plan";
import type { ReactElement } from "react";

import type { ColorToken } from "@/src/theme/colors";

import { AppText } from "./app-text";
import { Icon, type IconName } from "./icon";
import { Touchable } from "./touchable";

const KINDS = {
  filled: { surface: "bg-primary px-6", color: "on-primary" },
  tonal: { surface: "bg-line px-4", color: "ink" },
  text: { surface: "px-4", color: "primary" },
  onStage: { surface: "border-2 border-on-stage px-4", color: "on-stage" },
  danger: { surface: "px-4", color: "danger" },
} satisfies Record<string, { surface: string; color: ColorToken }>;

const SIZES = {
  regular: { height: "", text: "label", icon: 22 },
  large: { height: "min-h-14", text: "label", icon: 22 },
  huge: { height: "min-h-16", text: "headline", icon: 36 },
} as const;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  onPressIn?: () => void;
  kind?: keyof typeof KINDS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, kind = "filled", size = "regular", icon, disabled, className } = props;
  const { surface, color } = KINDS[kind];
  const { height, text, icon: iconSize } = SIZES[size];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      onPressIn={props.onPressIn}
      disabled={disabled}
      className={[
        "max-w-full flex-row items-center justify-center gap-2 rounded-[40px] py-2",
        surface,
        height,
        disabled ? "opacity-40" : "",
        className,
      ].join(" ")}
    >
      {icon && <Icon name={icon} color={color} size={iconSize} />}
      <AppText variant={text} color={color} className="text-center">
        {bindNumbers(label)}
      </AppText>
    </Touchable>
  );
}
