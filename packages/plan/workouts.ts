import type { Interval, Pace, PlanWorkout } from "./types";

/** Minutes of running and walking in turn, starting with a run. */
type Block = readonly number[];

const times = (count: number, block: Block): Block => Array<Block>(count).fill(block).flat();
const everyDay = (block: Block): Block[] => [block, block, block];

const MAIN_BLOCKS: readonly (readonly Block[])[] = [
  /* W1  */ everyDay(times(8, [1, 1.5])),
  /* W2  */ everyDay(times(6, [1.5, 2])),
  /* W3  */ everyDay(times(2, [1.5, 1.5, 3, 3])),
  /* W4  */ everyDay([3, 1.5, 5, 2.5, 3, 1.5, 5]),
  /* W5  */ [times(3, [5, 3]), [8, 5, 8], [20]],
  /* W6  */ [[5, 3, 8, 3, 5], [10, 3, 10], [25]],
  /* W7  */ [[25], [28], [30]],
  /* W8  */ [[30], times(2, [15, 2]), [35]],
  /* W9  */ [[35], times(2, [18, 2]), [40]],
  /* W10 */ [[40], times(2, [22, 2]), [45]],
  /* W11 */ [[45], times(2, [25, 2]), [50]],
  /* W12 */ [[50], [30], [70]],
];

const WARM_UP: Interval = { kind: "warmup", seconds: 300 };
const COOL_DOWN: Interval = { kind: "cooldown", seconds: 300 };

export const EVENT_ID = "w12d3";
export const EVENT_DISTANCE_KM = 10;

export const workoutIdOf = (week: number, day: number): string =>
  `w${String(week).padStart(2, "0")}d${day}`;

function buildWorkout(week: number, day: number, block: Block): PlanWorkout {
  const id = workoutIdOf(week, day);
  const main = block.map((minutes, index): Interval => ({
    kind: index % 2 ? "walk" : "run",
    seconds: minutes * 60,
  }));
  return { id, week, day, isEvent: id === EVENT_ID, intervals: [WARM_UP, ...main, COOL_DOWN] };
}

export const WEEKS: readonly number[] = MAIN_BLOCKS.map((_, index) => index + 1);

/** All 36 workouts, in the order they are meant to be run. */
export const PLAN: readonly PlanWorkout[] = MAIN_BLOCKS.flatMap((days, weekIndex) =>
  days.map((block, dayIndex) => buildWorkout(weekIndex + 1, dayIndex + 1, block)),
);

export function workoutById(id: string): PlanWorkout {
  const workout = PLAN.find((candidate) => candidate.id === id);
  if (!workout) throw new RangeError(`The plan has no workout "${id}"`);
  return workout;
}

export const workoutsOfWeek = (week: number): PlanWorkout[] =>
  PLAN.filter((workout) => workout.week === week);

export const paceOf = (interval: Interval): Pace => (interval.kind === "run" ? "run" : "walk");

const sumSeconds = (intervals: readonly Interval[]): number =>
  intervals.reduce((sum, interval) => sum + interval.seconds, 0);

export const totalSeconds = (workout: PlanWorkout): number => sumSeconds(workout.intervals);

export const runningSeconds = (workout: PlanWorkout): number =>
  sumSeconds(workout.intervals.filter((interval) => interval.kind === "run"));
