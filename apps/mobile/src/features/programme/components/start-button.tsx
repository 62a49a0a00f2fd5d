import { type PlanWorkout, workoutById, workoutTitle } from "@couch-10k/plan";
import type { ReactElement } from "react";

import { Button } from "@/src/components/button";
import { useAsk } from "@/src/components/dialog";
import { liveWorkoutId } from "@/src/store/state";
import { useTrainer, useTrainerState } from "@/src/store/trainer-context";

export function StartButton({ workout }: { workout: PlanWorkout }): ReactElement {
  const { actions, startWorkout } = useTrainer();
  const liveId = useTrainerState(liveWorkoutId);
  const ask = useAsk();
  if (liveId === workout.id) {
    return (
      <Button label="Return to workout" icon="timer" size="large" onPress={actions.openTimer} />
    );
  }

  const start = (): void => void startWorkout(workout.id);
  function onStart(): void {
    if (!liveId) return start();
    ask({
      title: "Discard the running workout?",
      hint: `${workoutTitle(workoutById(liveId))} is not finished.`,
      answers: [{ label: "Discard", onPress: start }],
    });
  }
  return <Button label="Start" icon="play-arrow" size="large" onPress={onStart} />;
}
