import type { ReactElement } from "react";

import { type ColorToken, useColors } from "@/src/theme/colors";
import { type IconName, IconSet } from "@/src/theme/icon-set";

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decoration only: the control that holds it has the name. */
export function Icon({ name, color = "ink", size = 24 }: IconProps): ReactElement {
  return <IconSet aria-hidden name={name} size={size} color={useColors()[color]} />;
}
