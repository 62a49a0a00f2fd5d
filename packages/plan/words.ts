import type { Interval, IntervalKind, PlanWorkout } from "./types";

const KIND_NAMES: Record<IntervalKind, string> = {
  warmup: "Warm-up walk",
  run: "Run",
  walk: "Walk",
  cooldown: "Cool-down walk",
};

/** Minutes and seconds with no hours: "5:00", "80:00". */
export const formatDuration = (seconds: number): string =>
  `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;

export const workoutTitle = ({ week, day }: PlanWorkout): string => `Week ${week} · Day ${day}`;

export const isEventRun = (workout: PlanWorkout, interval: Interval): boolean =>
  workout.isEvent && interval.kind === "run";

export const intervalName = (workout: PlanWorkout, interval: Interval): string =>
  isEventRun(workout, interval) ? "10K Event" : KIND_NAMES[interval.kind];

/** Such as "Run 1:00". */
export const describeInterval = (workout: PlanWorkout, interval: Interval): string =>
  `${intervalName(workout, interval)} ${formatDuration(interval.seconds)}`;
