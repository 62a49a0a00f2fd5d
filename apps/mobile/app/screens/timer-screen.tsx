import { type PlanWorkout, workoutById, workoutTitle } from "@couch-10k/plan";
import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";

import { AppBar } from "@/src/components/app-bar";
import { CompactText } from "@/src/components/app-text";
import { Screen } from "@/src/components/screen";
import { Controls } from "@/src/features/timer/components/controls";
import { CueBanners } from "@/src/features/timer/components/cue-banners";
import { NextInterval } from "@/src/features/timer/components/next-interval";
import { Stage } from "@/src/features/timer/components/stage";
import { WorkoutProgress } from "@/src/features/timer/components/workout-progress";
import { useTrainerState } from "@/src/store/trainer-context";
import { useCurrentInterval } from "@/src/store/use-current-interval";

import type { ScreenProps } from "../routes";

type TimerProps = Pick<ScreenProps<"Timer">, "navigation"> & { workout: PlanWorkout };

function KeepAwake(): null {
  // Letting go fails when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

function Timer({ workout, navigation }: TimerProps): ReactElement {
  const isPaused = useTrainerState((state) => state.session?.state === "paused");
  const interval = useCurrentInterval(workout);
  const isFocused = useIsFocused();
  return (
    <Screen
      appBar={<AppBar title={workoutTitle(workout)} onBack={navigation.goBack} />}
      footer={
        <>
          <NextInterval workout={workout} currentIndex={interval.index} />
          <Controls isPaused={isPaused} />
        </>
      }
    >
      {isFocused && <KeepAwake />}
      <Stage workout={workout} interval={interval} isPaused={isPaused} />
      <CueBanners onOpenSettings={() => navigation.navigate("Settings")} />
      <WorkoutProgress workout={workout} currentIndex={interval.index} />
    </Screen>
  );
}

export function TimerScreen({ navigation }: ScreenProps<"Timer">): ReactElement | null {
  const workoutId = useTrainerState((state) => state.session?.workoutId);
  if (!workoutId) return null;
  return (
    <CompactText>
      <Timer workout={workoutById(workoutId)} navigation={navigation} />
    </CompactText>
  );
}
