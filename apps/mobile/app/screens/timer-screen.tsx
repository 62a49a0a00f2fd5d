import { type PlanWorkout, workoutById, workoutTitle } from "@couch-10k/plan";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";

import { AppBar } from "@/src/components/app-bar";
import { Screen } from "@/src/components/screen";
import { Controls } from "@/src/features/timer/components/controls";
import { CuesOffBanner } from "@/src/features/timer/components/cues-off-banner";
import { Stage } from "@/src/features/timer/components/stage";
import { WorkoutProgress } from "@/src/features/timer/components/workout-progress";
import { useInterval } from "@/src/features/timer/use-interval";
import { useTrainerState } from "@/src/store/trainer-context";

import type { ScreenProps } from "../routes";

function Timer({ workout, onBack }: { workout: PlanWorkout; onBack: () => void }): ReactElement {
  const isPaused = useTrainerState((state) => state.session?.state === "paused");
  const interval = useInterval(workout);
  // Letting go fails when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return (
    <Screen
      appBar={<AppBar title={workoutTitle(workout)} onBack={onBack} />}
      footer={<Controls isPaused={isPaused} />}
    >
      <Stage workout={workout} interval={interval} isPaused={isPaused} />
      <CuesOffBanner />
      <WorkoutProgress workout={workout} currentIndex={interval.index} />
    </Screen>
  );
}

export function TimerScreen({ navigation }: ScreenProps<"Timer">): ReactElement | null {
  const workoutId = useTrainerState((state) => state.session?.workoutId);
  return workoutId ? <Timer workout={workoutById(workoutId)} onBack={navigation.goBack} /> : null;
}
