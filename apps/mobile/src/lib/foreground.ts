import { AppState } from "react-native";

/** iOS's `inactive` counts: the app still runs and still decides what a notification shows. */
export const isInForeground = (): boolean => AppState.currentState !== "background";

/** False while anything of the system's, such as its permission prompt, is over the app. */
export const isUncovered = (): boolean => AppState.currentState === "active";

export function watchForeground(listener: (isForeground: boolean) => void): void {
  AppState.addEventListener("change", (status) => listener(status !== "background"));
}
