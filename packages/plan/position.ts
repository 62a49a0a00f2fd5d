import type { Completion, Completions, PlanWorkout, Progress } from "./types";
import { EVENT_ID, PLAN, workoutById, workoutIdOf } from "./workouts";

const positionOf = ({ week, day }: PlanWorkout): Progress => ({
  currentWeek: week,
  currentDay: day,
});

export const workoutAt = (progress: Progress): PlanWorkout =>
  workoutById(workoutIdOf(progress.currentWeek, progress.currentDay));

export const isComplete = (workout: PlanWorkout, completions: Completions): boolean =>
  workout.id in completions;

function firstIncomplete(workouts: readonly PlanWorkout[], completions: Completions): Progress {
  const found = workouts.find((workout) => !isComplete(workout, completions));
  return positionOf(found ?? workoutById(EVENT_ID));
}

export const earliestIncomplete = (completions: Completions): Progress =>
  firstIncomplete(PLAN, completions);

/** It never goes back to a day that was left out. */
export const positionAfter = (done: PlanWorkout, completions: Completions): Progress =>
  firstIncomplete(PLAN.slice(PLAN.indexOf(done) + 1), completions);

export const latestCompletion = (completions: Completions): Completion | undefined =>
  Object.values(completions).sort((a, b) =>
    (b.completedAt ?? "").localeCompare(a.completedAt ?? ""),
  )[0];

export const countComplete = (workouts: readonly PlanWorkout[], completions: Completions): number =>
  workouts.filter((workout) => isComplete(workout, completions)).length;

export const percentComplete = (
  workouts: readonly PlanWorkout[],
  completions: Completions,
): number => Math.floor((countComplete(workouts, completions) * 100) / workouts.length);

export function isProgrammeComplete(progress: Progress, completions: Completions): boolean {
  const current = workoutAt(progress);
  return current.isEvent && isComplete(current, completions);
}
