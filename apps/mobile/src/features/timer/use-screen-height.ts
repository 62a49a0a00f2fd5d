import { useWindowDimensions } from "react-native";

const SHORTEST_PHONE = 480;
const SHORTEST_ORDINARY_PHONE = 640;

/** A split screen is lower than any whole phone. */
export type ScreenHeight = "split" | "short" | "ordinary";

export function useScreenHeight(): ScreenHeight {
  const { height } = useWindowDimensions();
  if (height < SHORTEST_PHONE) return "split";
  return height < SHORTEST_ORDINARY_PHONE ? "short" : "ordinary";
}
