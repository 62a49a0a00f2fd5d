import type { PlanWorkout } from "@couch-10k/plan";

import { useAsk } from "@/src/components/dialog";
import type { LongPressAction } from "@/src/components/long-pressable";
import { useActions } from "@/src/store/trainer-context";

/** The long press that asks, and then resets these workouts. */
export function useResetAction(workouts: readonly PlanWorkout[], label: string): LongPressAction {
  const ask = useAsk();
  const { resetWorkouts } = useActions();
  return {
    label,
    perform: () =>
      ask({
        title: `${label}?`,
        hint: workouts.length > 1 ? "Its checkmarks are removed." : "Its checkmark is removed.",
        answers: [{ label: "Reset", onPress: () => resetWorkouts(workouts) }],
      }),
  };
}
