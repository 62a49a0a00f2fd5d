import {
  earliestIncomplete,
  isComplete,
  type PlanWorkout,
  positionAfter,
  workoutAt,
  workoutById,
} from "@couch-10k/plan";
import { completionOf } from "@couch-10k/timer";
import { v4 as uuid } from "uuid";

import type { Saved } from "./state";

type PlanProgress = Pick<Saved, "completions" | "progress">;

/** Gives a finished session its checkmark and moves the position on. Safe to repeat. */
export function withCompletionOf(
  session: Saved["session"],
  { completions, progress }: PlanProgress,
): PlanProgress {
  if (session?.state !== "finished") return { completions, progress };
  const { workoutId } = session;
  const completion = completionOf(session, completions[workoutId]?.id ?? uuid());
  const ticked = { ...completions, [workoutId]: completion };
  return { completions: ticked, progress: positionAfter(workoutById(workoutId), ticked) };
}

/** Completes what a kill between two writes left half done. */
export function repairedAfterKill(saved: Saved): PlanProgress {
  const { completions, progress } = withCompletionOf(saved.session, saved);
  const current = workoutAt(progress);
  return {
    completions,
    progress: isComplete(current, completions) ? positionAfter(current, completions) : progress,
  };
}

export function withoutWorkouts(saved: Saved, workouts: readonly PlanWorkout[]): PlanProgress {
  const completions = Object.fromEntries(
    Object.entries(saved.completions).filter(([id]) => !workouts.includes(workoutById(id))),
  );
  return { completions, progress: earliestIncomplete(completions) };
}
