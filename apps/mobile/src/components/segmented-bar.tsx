import { paceOf, type PlanWorkout, totalSeconds } from "@couch-10k/plan";
import { type PlacedInterval, placeIntervals } from "@couch-10k/timer";
import { memo, type ReactElement } from "react";
import Svg, { Rect } from "react-native-svg";

import { useTrainerState } from "@/src/store/trainer-context";
import { useColors } from "@/src/theme/colors";

const GAP_PERCENT = 0.7;

interface SegmentProps {
  workout: PlanWorkout;
  interval: PlacedInterval;
  barHeight: number;
  isTall: boolean;
  color: string;
  isFaint?: boolean;
  /** How much of its width is drawn, from 0 to 1. */
  share?: number;
}

function segment(props: SegmentProps): ReactElement {
  const { workout, interval, barHeight, isTall, color, isFaint, share = 1 } = props;
  const percentPerSecond = (100 + GAP_PERCENT) / totalSeconds(workout);
  const height = isTall ? barHeight : barHeight * 0.4;
  return (
    <Rect
      key={interval.index}
      x={`${interval.startSec * percentPerSecond}%`}
      width={`${(interval.seconds * percentPerSecond - GAP_PERCENT) * share}%`}
      y={barHeight - height}
      height={height}
      rx={3}
      fill={color}
      fillOpacity={isFaint ? 0.35 : 1}
      stroke={isFaint && isTall ? color : undefined}
    />
  );
}

/** The only part of the bar that renders each second. */
function PassedPart(props: SegmentProps): ReactElement {
  const { startSec, seconds } = props.interval;
  const share = useTrainerState((state) => (state.elapsedSec - startSec) / seconds);
  return segment({ ...props, share: Math.min(Math.max(share, 0), 1) });
}

interface SegmentedBarProps {
  workout: PlanWorkout;
  height: number;
  /** That segment stands tall and fills, and those behind fade. With none, the runs stand tall. */
  currentIndex?: number;
}

/** One segment per interval, as wide as it is long. */
export const SegmentedBar = memo(function SegmentedBar(props: SegmentedBarProps): ReactElement {
  const { workout, height, currentIndex = -1 } = props;
  const colors = useColors();
  const segments = placeIntervals(workout).map((interval) => ({
    workout,
    interval,
    barHeight: height,
    isTall: currentIndex < 0 ? interval.kind === "run" : interval.index === currentIndex,
    color: colors[paceOf(interval)],
  }));
  const current = segments[currentIndex];

  return (
    <Svg width="100%" height={height}>
      {segments.map((one, index) => segment({ ...one, isFaint: index <= currentIndex }))}
      {current && <PassedPart {...current} />}
    </Svg>
  );
});
