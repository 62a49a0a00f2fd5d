import { formatDuration, type Pace, paceOf, type PlanWorkout, totalSeconds } from "@couch-10k/plan";

import { type Boundary, type Cue, LONGEST_WAIT_MS } from "./cue";
import { intervalAt, mayRunOn, placeIntervals } from "./intervals";
import { remarksOf } from "./remarks";
import { spokenInterval } from "./spoken";

export const PAUSE_PHRASE = "Paused";

const PACE_WORDS: Record<Pace, { title: string; order: string }> = {
  run: { title: "Run", order: "Start running" },
  walk: { title: "Walk", order: "Start walking" },
};

const PRAISE = ["Well done"];
const EVENT_PRAISE = ["Congratulations, what an achievement", "Still running? Finish strong"];

/** The cue of the interval under way at this moment. After its start, it says what is left. */
export function intervalCue(workout: PlanWorkout, atMs: number): Boundary {
  const interval = intervalAt(workout, atMs / 1000);
  const secondsLeft = interval.endSec - Math.floor(atMs / 1000);
  const signal = paceOf(interval);
  const { title, order } = PACE_WORDS[signal];
  const phrases = [order, spokenInterval(workout, interval, secondsLeft)];
  if (mayRunOn(workout, interval)) phrases.push("Or keep going to 10K");
  return {
    atMs,
    signal,
    phrases,
    trueForMs: Math.min(LONGEST_WAIT_MS, interval.endSec * 1000 - atMs),
    title,
    body: `${title} for ${formatDuration(secondsLeft)}`,
  };
}

export const finishCue = (workout: PlanWorkout): Boundary => ({
  atMs: totalSeconds(workout) * 1000,
  signal: "finish",
  phrases: ["Workout complete", ...(workout.isEvent ? EVENT_PRAISE : PRAISE)],
  trueForMs: LONGEST_WAIT_MS,
  title: "Workout complete",
  body: `Week ${workout.week}, day ${workout.day} is done.`,
});

/** Every cue but the warm-up's own, in order. A remark due with a boundary comes after it. */
export function cueTimeline(workout: PlanWorkout): Cue[] {
  const cues: Cue[] = [
    ...placeIntervals(workout)
      .slice(1)
      .map(({ startSec }) => intervalCue(workout, startSec * 1000)),
    finishCue(workout),
    ...remarksOf(workout),
  ];
  // Cues due together keep the order above.
  return [...cues].sort((a, b) => a.atMs - b.atMs || cues.indexOf(a) - cues.indexOf(b));
}
