import { useColorScheme } from "nativewind";

/**
 * Follows what the classes follow. On a phone that is NativeWind, which unlike React Native takes
 * no change until the app is active (css-interop's `appearance-observables.ts`).
 */
export const useIsDark = (): boolean => useColorScheme().colorScheme === "dark";
