import { isEventRun, type PlanWorkout, specialDayOf, totalSeconds } from "@couch-10k/plan";

import { LONGEST_WAIT_MS, type Remark, STALE_AFTER_MS } from "./cue";
import { type PlacedInterval, placeIntervals } from "./intervals";
import { spokenDuration, spokenRuns } from "./spoken";

/** By then the phone is in the pocket. */
const PREVIEW_SEC = 20;
const GET_READY_SEC = 10;
/** A runner who hears nothing for longer cannot tell a working app from a dead one. */
const LONGEST_SILENCE_SEC = 300;

const timeCheck = (atSec: number, phrase: string): Remark => ({
  atMs: atSec * 1000,
  phrases: [phrase],
  trueForMs: STALE_AFTER_MS,
});

/** Still worth hearing after other words have held it up. */
const guidance = (atSec: number, ...phrases: string[]): Remark => ({
  atMs: atSec * 1000,
  phrases,
  trueForMs: LONGEST_WAIT_MS,
});

/** Most beginners are short of 10 km when the event's run ends, and must know what to do then. */
const lastMinuteOf = (workout: PlanWorkout, run: PlacedInterval): Remark =>
  isEventRun(workout, run)
    ? guidance(
        run.endSec - 60,
        "One more minute, then choose",
        "Walk if you have done 10K, or keep going",
      )
    : timeCheck(run.endSec - 60, "Run one more minute");

function remarksOnRun(workout: PlanWorkout, run: PlacedInterval): Remark[] {
  const { ordinal, outOf, seconds, startSec, endSec } = run;
  const remarks = [timeCheck(startSec - GET_READY_SEC, "Get ready to run")];
  if (ordinal === 1) remarks.push(guidance(startSec, "Go slow enough to talk"));
  for (let left = LONGEST_SILENCE_SEC; left < seconds; left += LONGEST_SILENCE_SEC) {
    remarks.push(timeCheck(endSec - left, `${spokenDuration(left)} left in this run`));
  }
  if (seconds >= LONGEST_SILENCE_SEC) remarks.push(lastMinuteOf(workout, run));
  // The event's runner may still be going.
  if (ordinal === outOf && !workout.isEvent) {
    remarks.push(guidance(endSec, "The running is done. Great work"));
  }
  return remarks;
}

function remarksOnWarmUp(workout: PlanWorkout): Remark[] {
  const special = specialDayOf(workout);
  return [
    guidance(0, "Walk briskly"),
    ...(special ? [guidance(PREVIEW_SEC, `Today is ${special.name}`)] : []),
    guidance(PREVIEW_SEC, `After the warm-up, ${spokenRuns(workout)}`),
  ];
}

function remarksOn(workout: PlanWorkout, interval: PlacedInterval): Remark[] {
  const { kind, seconds, startSec, endSec } = interval;
  switch (kind) {
    case "warmup":
      return remarksOnWarmUp(workout);
    case "run":
      return remarksOnRun(workout, interval);
    case "walk":
      return [];
    case "cooldown": {
      // It is no cool-down to a runner who is going on to 10 km.
      const name = workout.isEvent ? `last ${spokenDuration(seconds)}` : "cool-down";
      return [
        timeCheck(startSec + seconds / 2, `Halfway through the ${name}`),
        timeCheck(endSec - 60, "One minute left"),
      ];
    }
  }
}

export const remarksOf = (workout: PlanWorkout): Remark[] => [
  // The place to turn round.
  guidance(totalSeconds(workout) / 2, "Halfway through the workout"),
  ...placeIntervals(workout).flatMap((interval) => remarksOn(workout, interval)),
];
