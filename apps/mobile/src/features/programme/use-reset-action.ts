import { describeContinue, type PlanWorkout, workoutsOfWeek } from "@couch-10k/plan";

import { useAsk } from "@/src/components/dialog";
import type { LongPressAction } from "@/src/components/long-pressable";
import { withoutWorkouts } from "@/src/store/progress-changes";
import { useTrainer } from "@/src/store/trainer-context";

/** Asks, and then resets these workouts. */
export function useResetAction(workouts: readonly PlanWorkout[], label: string): LongPressAction {
  const ask = useAsk();
  const { state, actions } = useTrainer();

  function perform(): void {
    const { progress } = withoutWorkouts(state.getState(), workouts);
    const loss = workouts.length > 1 ? "Its checkmarks are removed." : "Its checkmark is removed.";
    ask({
      title: `${label}?`,
      hint: `${loss} ${describeContinue(progress)}`,
      answers: [{ label: "Reset", onPress: () => actions.resetWorkouts(workouts) }],
    });
  }

  return { label, perform };
}

export const useWeekReset = (week: number): LongPressAction =>
  useResetAction(workoutsOfWeek(week), `Reset all of Week ${week}`);
