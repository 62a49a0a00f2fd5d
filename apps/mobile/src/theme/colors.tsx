import { createContext, type ReactElement, type ReactNode, useContext } from "react";

import palette from "./palette.json";
import { useIsDark } from "./use-is-dark";

const LIGHT = { ...palette.light, ...palette.fixed };
const DARK = { ...palette.dark, ...palette.fixed };

export type ColorToken = keyof typeof LIGHT;

const ColorsContext = createContext(LIGHT);

/** Follows the system's theme once, for all the text and icons below it. */
export function ColorsProvider({ children }: { children: ReactNode }): ReactElement {
  return <ColorsContext value={useIsDark() ? DARK : LIGHT}>{children}</ColorsContext>;
}

/** The same tokens as the `bg-` and `border-` classes, for colours that are chosen in code. */
export const useColors = (): Record<ColorToken, string> => useContext(ColorsContext);
