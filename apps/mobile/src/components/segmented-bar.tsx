import { paceOf, type PlanWorkout, totalSeconds } from "@couch-10k/plan";
import { type PlacedInterval, placeIntervals } from "@couch-10k/timer";
import { memo, type ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { useColors } from "@/src/theme/colors";

const GAP_PERCENT = 0.7;

interface SegmentedBarProps {
  workout: PlanWorkout;
  height: number;
  /** With it, the current segment stands tall and those behind fade. Without it, the runs do. */
  currentIndex?: number;
}

/** One segment per interval, as wide as it is long. */
export const SegmentedBar = memo(function SegmentedBar(props: SegmentedBarProps): ReactElement {
  const { workout, height, currentIndex } = props;
  const colors = useColors();
  const percentPerSecond = (100 + GAP_PERCENT) / totalSeconds(workout);
  const standsTall = ({ kind, index }: PlacedInterval): boolean =>
    currentIndex === undefined ? kind === "run" : index === currentIndex;

  return (
    <Svg width="100%" height={height}>
      {placeIntervals(workout).map((interval) => {
        const tall = standsTall(interval) ? height : height * 0.4;
        return (
          <Rect
            key={interval.index}
            x={`${interval.startSec * percentPerSecond}%`}
            width={`${interval.seconds * percentPerSecond - GAP_PERCENT}%`}
            y={height - tall}
            height={tall}
            rx={3}
            fill={colors[paceOf(interval)]}
            opacity={interval.index < (currentIndex ?? 0) ? 0.35 : 1}
          />
        );
      })}
    </Svg>
  );
});
