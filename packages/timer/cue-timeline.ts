import {
  EVENT_DISTANCE_KM,
  formatDuration,
  type Pace,
  paceOf,
  type PlanWorkout,
  totalSeconds,
} from "@couch-10k/plan";

import { intervalAt, type PlacedInterval, placeIntervals } from "./intervals";
import { spokenDuration, spokenInterval } from "./spoken";

export type Signal = Pace | "finish";

/** Something only the voice says. Each of its phrases is an utterance of its own. */
export interface Remark {
  readonly atMs: number;
  readonly phrases: readonly string[];
}

/** A change of interval, or the finish. It has a tone and a notification as well as words. */
export interface Boundary extends Remark {
  readonly signal: Signal;
  readonly title: string;
  readonly body: string;
}

export type Cue = Boundary | Remark;

export const isBoundary = (cue: Cue): cue is Boundary => "signal" in cue;

export const PAUSE_PHRASE = "Paused";

const PACE_WORDS: Record<Pace, { title: string; order: string }> = {
  run: { title: "Run", order: "Start running" },
  walk: { title: "Walk", order: "Start walking" },
};

const GET_READY_SEC = 10;
/** A runner who hears nothing for longer cannot tell a working app from a dead one. */
const LONGEST_SILENCE_SEC = 300;

/** The cue of the interval under way at this moment. After its start, it says what is left. */
export function intervalCue(workout: PlanWorkout, atMs: number): Boundary {
  const interval = intervalAt(workout, atMs / 1000);
  const secondsLeft = interval.endSec - Math.floor(atMs / 1000);
  const signal = paceOf(interval);
  const { title, order } = PACE_WORDS[signal];
  const phrases = [order, spokenInterval(workout, interval, secondsLeft)];
  return { atMs, signal, phrases, title, body: `${title} for ${formatDuration(secondsLeft)}` };
}

export const finishCue = (workout: PlanWorkout): Boundary => ({
  atMs: totalSeconds(workout) * 1000,
  signal: "finish",
  phrases: ["Workout complete"],
  title: "Workout complete",
  body: `Week ${workout.week}, day ${workout.day} is done.`,
});

const remark = (atSec: number, phrase: string): Remark => ({
  atMs: atSec * 1000,
  phrases: [phrase],
});

function longRunRemarks({ seconds, endSec }: PlacedInterval): Remark[] {
  const remarks = [remark(endSec - 60, "One more minute of running")];
  for (let left = LONGEST_SILENCE_SEC; left < seconds; left += LONGEST_SILENCE_SEC) {
    remarks.push(remark(endSec - left, `${spokenDuration(left)} left in this run`));
  }
  return remarks;
}

function remarksOn(workout: PlanWorkout, interval: PlacedInterval): Remark[] {
  const { kind, seconds, startSec, endSec } = interval;
  switch (kind) {
    case "warmup":
      return workout.isEvent ? [remark(startSec, "Today is your 10K")] : [];
    case "run":
      return [
        remark(startSec - GET_READY_SEC, "Get ready to run"),
        ...(seconds > LONGEST_SILENCE_SEC ? longRunRemarks(interval) : []),
      ];
    case "walk":
      return [];
    case "cooldown": {
      const keepGoing = `Not at ${EVENT_DISTANCE_KM} kilometres yet? Keep going at your own pace`;
      return [
        ...(workout.isEvent ? [remark(startSec, keepGoing)] : []),
        remark(startSec + seconds / 2, "Halfway through the cool-down"),
        remark(endSec - 60, "One minute left"),
      ];
    }
  }
}

/** Every cue but the warm-up's own, in order. A remark due with a boundary comes after it. */
export function cueTimeline(workout: PlanWorkout): Cue[] {
  const intervals = placeIntervals(workout);
  const cues: Cue[] = [
    ...intervals.slice(1).map(({ startSec }) => intervalCue(workout, startSec * 1000)),
    finishCue(workout),
    remark(totalSeconds(workout) / 2, "Halfway through the workout"),
    ...intervals.flatMap((interval) => remarksOn(workout, interval)),
  ];
  // Cues due together keep the order above.
  return [...cues].sort((a, b) => a.atMs - b.atMs || cues.indexOf(a) - cues.indexOf(b));
}
