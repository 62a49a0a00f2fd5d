import { formatDuration, type Pace, paceOf, type PlanWorkout, totalSeconds } from "@couch-10k/plan";

import { type PlacedInterval, placeIntervals } from "./intervals";

export type Signal = Pace | "finish";

/** A change of interval, or the finish. It has a tone, words and a notification. */
export interface Boundary {
  readonly atMs: number;
  readonly signal: Signal;
  readonly words: string;
  readonly title: string;
  readonly body: string;
}

/** Something only the voice says. */
export interface Remark {
  readonly atMs: number;
  readonly words: string;
}

export type Cue = Boundary | Remark;

export const isBoundary = (cue: Cue): cue is Boundary => "signal" in cue;

const PACE_WORDS: Record<Pace, { title: string; words: string }> = {
  run: { title: "Run", words: "Start running" },
  walk: { title: "Walk", words: "Start walking" },
};

export function intervalCue(interval: PlacedInterval): Boundary {
  const signal = paceOf(interval);
  const { title, words } = PACE_WORDS[signal];
  const body = `${title} for ${formatDuration(interval.seconds)}`;
  return { atMs: interval.startSec * 1000, signal, words, title, body };
}

export const finishCue = (workout: PlanWorkout): Boundary => ({
  atMs: totalSeconds(workout) * 1000,
  signal: "finish",
  words: "Workout complete",
  title: "Workout complete",
  body: `Week ${workout.week}, day ${workout.day} is done.`,
});

/** Every cue after the start, in order. A remark due with a boundary comes after it. */
export function cueTimeline(workout: PlanWorkout): Cue[] {
  const intervals = placeIntervals(workout);
  const finish = finishCue(workout);
  const coolDownMiddles = intervals
    .filter(({ kind }) => kind === "cooldown")
    .map(({ startSec, endSec }) => ({
      atMs: ((startSec + endSec) / 2) * 1000,
      words: "Halfway through the cool-down",
    }));
  const cues: Cue[] = [
    ...intervals.slice(1).map(intervalCue),
    finish,
    { atMs: finish.atMs / 2, words: "Halfway through the workout" },
    ...coolDownMiddles,
    { atMs: finish.atMs - 60_000, words: "One minute left" },
  ];
  return cues.sort((a, b) => a.atMs - b.atMs || Number(isBoundary(b)) - Number(isBoundary(a)));
}
