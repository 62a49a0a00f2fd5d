import { latestCompletion } from "./position";
import type { Completions } from "./types";
import { workoutById } from "./workouts";

const FORTNIGHT_MS = 14 * 24 * 60 * 60_000;

/** One week back from the last workout for each fortnight since. Null within the first. */
export function weekToComeBackTo(completions: Completions, now: number): number | null {
  const latest = latestCompletion(completions);
  if (!latest?.completedAt) return null;
  const fortnights = Math.floor((now - Date.parse(latest.completedAt)) / FORTNIGHT_MS);
  if (fortnights < 1) return null;
  return Math.max(workoutById(latest.workoutId).week - fortnights, 1);
}
