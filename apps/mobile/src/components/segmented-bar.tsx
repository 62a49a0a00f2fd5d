import { paceOf, type PlanWorkout, totalSeconds } from "@couch-10k/plan";
import { placeIntervals } from "@couch-10k/timer";
import { memo, type ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { useColors } from "@/src/theme/colors";

const GAP_PERCENT = 0.7;

interface SegmentedBarProps {
  workout: PlanWorkout;
  height: number;
  /** That segment stands tall, and those behind it fade. With none, the runs stand tall. */
  currentIndex?: number;
}

/** One segment per interval, as wide as it is long. */
export const SegmentedBar = memo(function SegmentedBar(props: SegmentedBarProps): ReactElement {
  const { workout, height: barHeight, currentIndex = -1 } = props;
  const colors = useColors();
  const percentPerSecond = (100 + GAP_PERCENT) / totalSeconds(workout);

  return (
    <Svg width="100%" height={barHeight}>
      {placeIntervals(workout).map((interval) => {
        const { index, kind, startSec, seconds } = interval;
        const isTall = currentIndex < 0 ? kind === "run" : index === currentIndex;
        const height = isTall ? barHeight : barHeight * 0.4;
        return (
          <Rect
            key={index}
            x={`${startSec * percentPerSecond}%`}
            width={`${seconds * percentPerSecond - GAP_PERCENT}%`}
            y={barHeight - height}
            height={height}
            rx={3}
            fill={colors[paceOf(interval)]}
            fillOpacity={index < currentIndex ? 0.35 : 1}
          />
        );
      })}
    </Svg>
  );
});
