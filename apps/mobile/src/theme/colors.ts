import { useColorScheme } from "react-native";

import palette from "./palette.json";

const LIGHT = { ...palette.light, ...palette.fixed };
const DARK = { ...palette.dark, ...palette.fixed };

export type ColorToken = keyof typeof LIGHT;

/** The same tokens as the `bg-` and `border-` classes, for colours that are chosen in code. */
export const useColors = (): Record<ColorToken, string> =>
  useColorScheme() === "dark" ? DARK : LIGHT;
