import { type PlanWorkout, percentComplete } from "@couch-10k/plan";

import { useAsk } from "@/src/components/dialog";
import type { Hold } from "@/src/components/holdable";
import { useActions, useTrainerState } from "@/src/store/trainer-context";

/** The long press that resets these workouts, or null unless all of them are complete. */
export function useResetHold(workouts: readonly PlanWorkout[], label: string): Hold | null {
  const ask = useAsk();
  const { resetWorkouts } = useActions();
  const isDone = useTrainerState((state) => percentComplete(workouts, state.completions) === 100);
  if (!isDone) return null;
  return {
    label,
    onHold: () =>
      ask({
        title: `${label}?`,
        hint: workouts.length > 1 ? "Its checkmarks are removed." : "Its checkmark is removed.",
        answers: [{ label: "Reset", onPress: () => resetWorkouts(workouts) }],
      }),
  };
}
