import { WEEKS } from "@couch-10k/plan";
import { type RefObject, useEffect, useEffectEvent, useRef } from "react";
import { type ScrollView, type ScrollViewProps, useWindowDimensions } from "react-native";

interface SlidingRow {
  readonly scrollProps: ScrollViewProps & { ref: RefObject<ScrollView | null> };
  /** Brings a week's chip to the middle. Answers whether the row has to move for that. */
  slideTo(week: number): boolean;
}

/** The row of chips. It follows the selected week, and is measured without a render. */
export function useSlidingRow(selectedWeek: number): SlidingRow {
  const ref = useRef<ScrollView>(null);
  const rowWidth = useRef(0);
  const scrolledTo = useRef(0);
  const { width } = useWindowDimensions();

  function slideTo(week: number): boolean {
    // The chips are near enough equal for this.
    const middle = (rowWidth.current * (week - 0.5)) / WEEKS.length;
    const x = Math.max(Math.min(middle - width / 2, rowWidth.current - width), 0);
    ref.current?.scrollTo({ x });
    return Math.abs(x - scrolledTo.current) > 1;
  }

  const follow = useEffectEvent(slideTo);
  useEffect(() => {
    follow(selectedWeek);
  }, [selectedWeek]);

  return {
    slideTo,
    scrollProps: {
      ref,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        scrolledTo.current = nativeEvent.contentOffset.x;
      },
      onContentSizeChange(contentWidth) {
        rowWidth.current = contentWidth;
        slideTo(selectedWeek);
      },
    },
  };
}
