import { type PlanWorkout, workoutById, workoutTitle } from "@couch-10k/plan";
import { isLive } from "@couch-10k/timer";
import { useIsFocused } from "@react-navigation/native";
import { useKeepAwake } from "expo-keep-awake";
import type { ReactElement } from "react";

import { AppBar } from "@/src/components/app-bar";
import { CompactText } from "@/src/components/app-text";
import { Footer, Screen } from "@/src/components/screen";
import { PauseButton, ResetAndEnd } from "@/src/features/timer/components/controls";
import { CueBanners } from "@/src/features/timer/components/cue-banners";
import { NextInterval } from "@/src/features/timer/components/next-interval";
import { Stage } from "@/src/features/timer/components/stage";
import { WorkoutProgress } from "@/src/features/timer/components/workout-progress";
import { useScreenHeight } from "@/src/features/timer/use-screen-height";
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
  const isUnderWay = useTrainerState((state) => isLive(state.session));
  // The taller the screen, the more stays in the footer, where no banner can push it out of view.
  const height = useScreenHeight();
  const isSplit = height === "split";
  const progress = <WorkoutProgress workout={workout} currentIndex={interval.index} />;
  const next = <NextInterval workout={workout} currentIndex={interval.index} />;
  return (
    <Screen
      appBar={<AppBar title={workoutTitle(workout)} onBack={navigation.goBack} />}
      footer={
        <>
          {height === "ordinary" && progress}
          {!isSplit && next}
          <Footer>
            <PauseButton isPaused={isPaused} />
            {!isSplit && <ResetAndEnd />}
          </Footer>
        </>
      }
    >
      {isFocused && isUnderWay && <KeepAwake />}
      <Stage workout={workout} interval={interval} isPaused={isPaused} />
      <CueBanners onOpenSettings={() => navigation.navigate("Settings")} />
      {height !== "ordinary" && progress}
      {isSplit && next}
      {isSplit && <ResetAndEnd />}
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
