import { type Interval, type IntervalKind, intervalName, type PlanWorkout } from "@couch-10k/plan";

/** An interval with its place in the workout. */
export interface PlacedInterval extends Interval {
  readonly index: number;
  /** Counts the intervals of its kind from 1: this is run 2 of 8. */
  readonly ordinal: number;
  readonly outOf: number;
  readonly startSec: number;
  readonly endSec: number;
}

function place({ intervals }: PlanWorkout): PlacedInterval[] {
  let endSec = 0;
  return intervals.map((interval, index) => {
    const isAlike = ({ kind }: Interval): boolean => kind === interval.kind;
    const ordinal = intervals.slice(0, index + 1).filter(isAlike).length;
    const outOf = intervals.filter(isAlike).length;
    const startSec = endSec;
    endSec += interval.seconds;
    return { ...interval, index, ordinal, outOf, startSec, endSec };
  });
}

/** Asked for at every tick, so each workout is placed once. */
const PLACED = new WeakMap<PlanWorkout, readonly PlacedInterval[]>();

export function placeIntervals(workout: PlanWorkout): readonly PlacedInterval[] {
  const placed = PLACED.get(workout) ?? place(workout);
  PLACED.set(workout, placed);
  return placed;
}

/** The first interval that ends after `elapsedSec`; at the very end, the last one. */
export const intervalAt = (workout: PlanWorkout, elapsedSec: number): PlacedInterval =>
  placeIntervals(workout).reduce((current, next) => (current.endSec > elapsedSec ? current : next));

/** "Run 2 of 8", or the interval's plain name if it is the only one of its kind. */
export function countedName(workout: PlanWorkout, interval: PlacedInterval): string {
  const name = intervalName(workout, interval);
  return interval.outOf > 1 ? `${name} ${interval.ordinal} of ${interval.outOf}` : name;
}

const isWalkAfterLastRun = (workout: PlanWorkout, interval: PlacedInterval): boolean =>
  interval.kind === "walk" && workout.intervals[interval.index + 1]?.kind === "cooldown";

/** Whether its caption is a count, such as "Run 2 of 8". */
export const isCounted = (workout: PlanWorkout, interval: PlacedInterval): boolean =>
  interval.outOf > 1 && !isWalkAfterLastRun(workout, interval);

/** The app measures no distance, so in the event's cool-down a runner may still be short of 10 km. */
export const mayRunOn = (workout: PlanWorkout, interval: Interval): boolean =>
  workout.isEvent && interval.kind === "cooldown";

const CAPTIONS: Record<IntervalKind, string> = {
  warmup: "Walk briskly",
  run: "Slow and steady",
  walk: "Get your breath back",
  cooldown: "The running is done",
};

/** What goes under the countdown: the count, or a word of advice where there is nothing to count. */
export function intervalCaption(workout: PlanWorkout, interval: PlacedInterval): string {
  if (mayRunOn(workout, interval)) return "Not at 10 km? Keep going";
  if (isWalkAfterLastRun(workout, interval)) return CAPTIONS.cooldown;
  return isCounted(workout, interval) ? countedName(workout, interval) : CAPTIONS[interval.kind];
}
