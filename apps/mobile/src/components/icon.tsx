// By its path: the package's index would ship every family's font.
import MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ReactElement } from "react";

import { type ColorToken, useColors } from "@/src/theme/colors";

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color?: ColorToken;
  size?: number;
}

/** Decoration only: the control that holds it has the name. */
export function Icon({ name, color = "ink", size = 24 }: IconProps): ReactElement {
  return <MaterialIcons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
