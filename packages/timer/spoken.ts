import { isEventRun, type PlanWorkout } from "@couch-10k/plan";

import { countedName, type PlacedInterval } from "./intervals";

const counted = (count: number, unit: string): string =>
  `${count} ${unit}${count === 1 ? "" : "s"}`;

/** As a coach would say it: "90 seconds", "2 and a half minutes", "3 minutes 20 seconds". */
export function spokenDuration(totalSec: number): string {
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  if (seconds === 0) return counted(minutes, "minute");
  if (totalSec <= 90) return counted(totalSec, "second");
  if (seconds === 30) return `${minutes} and a half minutes`;
  return `${counted(minutes, "minute")} ${counted(seconds, "second")}`;
}

/** Such as "8 runs of 1 minute" or "4 runs, the longest 5 minutes". */
export function spokenRuns({ intervals }: PlanWorkout): string {
  const lengths = intervals.filter(({ kind }) => kind === "run").map(({ seconds }) => seconds);
  const runs = lengths.length === 1 ? "one run" : `${lengths.length} runs`;
  const longest = spokenDuration(Math.max(...lengths));
  return new Set(lengths).size === 1 ? `${runs} of ${longest}` : `${runs}, the longest ${longest}`;
}

/** Null where "Start running" or "Start walking" has said it all. */
function spokenName(workout: PlanWorkout, interval: PlacedInterval): string | null {
  if (interval.kind === "warmup") return "Warm-up";
  if (interval.kind === "cooldown") return "Cool-down";
  if (isEventRun(workout, interval)) return "Your 10K";
  if (interval.kind === "walk" || interval.outOf === 1) return null;
  return interval.ordinal === interval.outOf ? "Last run" : countedName(workout, interval);
}

/** Which interval this is, and how long it lasts or how much of it is left. */
export function spokenInterval(
  workout: PlanWorkout,
  interval: PlacedInterval,
  secondsLeft: number,
): string {
  const time = spokenDuration(secondsLeft) + (secondsLeft < interval.seconds ? " left" : "");
  const name = spokenName(workout, interval);
  return name ? `${name}, ${time}` : time;
}
