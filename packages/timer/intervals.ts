import type { Interval, PlanWorkout } from "@couch-10k/plan";

/** An interval with its place in the workout. */
export interface PlacedInterval extends Interval {
  readonly index: number;
  readonly startSec: number;
  readonly endSec: number;
}

export function placeIntervals(workout: PlanWorkout): PlacedInterval[] {
  let endSec = 0;
  return workout.intervals.map((interval, index) => {
    const startSec = endSec;
    endSec += interval.seconds;
    return { ...interval, index, startSec, endSec };
  });
}

/** The first interval that ends after `elapsedSec`; at the very end, the last one. */
export const intervalAt = (workout: PlanWorkout, elapsedSec: number): PlacedInterval =>
  placeIntervals(workout).reduce((current, next) => (current.endSec > elapsedSec ? current : next));
