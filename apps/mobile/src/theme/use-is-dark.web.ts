import { useColorScheme } from "react-native";

/** In a browser the classes follow the media query, whose changes NativeWind misses in a hidden tab. */
export const useIsDark = (): boolean => useColorScheme() === "dark";
