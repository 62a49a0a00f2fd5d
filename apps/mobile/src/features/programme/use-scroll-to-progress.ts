import { useIsFocused } from "@react-navigation/native";
import { type RefObject, useEffect, useRef } from "react";
import type { ScrollView } from "react-native";

import { useTrainerState } from "@/src/store/trainer-context";

/** Scrolls to the ring when the runner first sees a new checkmark, or one gone. */
export function useScrollToProgress(): RefObject<ScrollView | null> {
  const scroller = useRef<ScrollView>(null);
  const completions = useTrainerState((state) => state.completions);
  const seen = useRef(completions);
  // A browser cannot scroll a screen that is hidden.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused || seen.current === completions) return;
    seen.current = completions;
    scroller.current?.scrollTo({ y: 0, animated: false });
  }, [completions, isFocused]);

  return scroller;
}
