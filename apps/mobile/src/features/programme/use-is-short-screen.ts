import { useWindowDimensions } from "react-native";

const SHORT_SCREEN = 740;

/** If so, the Programme is set closer, so that the ring and all three checkmarks are in view. */
export const useIsShortScreen = (): boolean => useWindowDimensions().height < SHORT_SCREEN;
