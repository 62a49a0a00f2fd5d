import {
  earliestIncomplete,
  isComplete,
  type PlanWorkout,
  positionAfter,
  workoutAt,
  workoutById,
} from "@couch-10k/plan";
import { completionOf, isLive } from "@couch-10k/timer";
import { v4 as uuid } from "uuid";

import type { Saved } from "./state";

type Standing = Pick<Saved, "completions" | "progress">;

/** Gives a finished session its checkmark and moves the position on. Safe to repeat. */
export function credit({ completions, progress }: Standing, session: Saved["session"]): Standing {
  if (session?.state !== "finished") return { completions, progress };
  const { workoutId } = session;
  const completion = completionOf(session, completions[workoutId]?.id ?? uuid());
  const credited = { ...completions, [workoutId]: completion };
  return { completions: credited, progress: positionAfter(workoutById(workoutId), credited) };
}

/** Completes what a kill between two writes left half done. */
export function mend(saved: Saved): Standing {
  const { completions, progress } = credit(saved, saved.session);
  const current = workoutAt(progress);
  return {
    completions,
    progress: isComplete(current, completions) ? positionAfter(current, completions) : progress,
  };
}

export function withoutWorkouts(saved: Saved, workouts: readonly PlanWorkout[]): Partial<Saved> {
  const completions = Object.fromEntries(
    Object.entries(saved.completions).filter(([id]) => !workouts.includes(workoutById(id))),
  );
  // A finished session would bring its checkmark back at the next launch.
  const session = isLive(saved.session) ? saved.session : null;
  return { session, completions, progress: earliestIncomplete(completions) };
}
