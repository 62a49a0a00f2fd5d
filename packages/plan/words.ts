import { countComplete, workoutAt } from "./position";
import type {
  Completion,
  Completions,
  Interval,
  IntervalKind,
  PlanWorkout,
  Progress,
} from "./types";
import { PLAN, runningSeconds, totalSeconds } from "./workouts";

export const EVENT_NAME = "10K Event";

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
  isEventRun(workout, interval) ? EVENT_NAME : KIND_NAMES[interval.kind];

/** Such as "Run 1:00". */
export const describeInterval = (workout: PlanWorkout, interval: Interval): string =>
  `${intervalName(workout, interval)} ${formatDuration(interval.seconds)}`;

/** So that no line breaks in "Day 2" or "walk 2:30". */
export const bindNumbers = (text: string): string => text.replace(/ (?=\d)/g, "\u00A0");

export const describeDurations = (workout: PlanWorkout): string =>
  `${formatDuration(totalSeconds(workout))} total · ${runningSeconds(workout) / 60} min running`;

/** What lies between the warm-up and the cool-down, in a line: "8 × run 1:00, walk 1:30". */
export function describeMainBlock({ intervals }: PlanWorkout): string {
  const parts = intervals
    .slice(1, -1)
    .map(({ kind, seconds }) => bindNumbers(`${kind} ${formatDuration(seconds)}`));
  const repeatsEvery = (length: number): boolean =>
    parts.length % length === 0 && parts.every((part, index) => part === parts[index % length]);
  const length = 1 + parts.findIndex((_, index) => repeatsEvery(index + 1));
  const line = parts.slice(0, length).join(", ");
  return length < parts.length ? `${parts.length / length} × ${line}` : line.replace("run", "Run");
}

export const SCHEDULE_ADVICE = "Three runs a week, with a rest day between them.";
export const PACE_ADVICE = "Run slowly enough to talk, and stop if it hurts.";
export const LOCK_ADVICE = "You can lock your phone now";

export const welcomeBackTo = (week: number): string =>
  bindNumbers(`Welcome back. After a break, ease in with Week ${week}.`);

export const describeContinue = (progress: Progress): string =>
  bindNumbers(`Continue will lead to ${workoutTitle(workoutAt(progress))}.`);

export const describeCount = (completions: Completions): string =>
  `${countComplete(PLAN, completions)} of ${PLAN.length} workouts done`;

export const UNDER_WAY = "Under way";

/** Such as "Done Sat 2 Jan", in the phone's time zone. */
export function describeCompletion({ completedAt }: Completion): string {
  if (!completedAt) return "Done";
  const [weekday, month, day] = new Date(completedAt).toDateString().split(" ");
  return `Done ${weekday} ${Number(day)} ${month}`;
}
