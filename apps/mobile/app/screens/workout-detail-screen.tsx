import { workoutById, workoutTitle } from "@couch-10k/plan";
import { isLive } from "@couch-10k/timer";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppBar } from "@/src/components/app-bar";
import { Button } from "@/src/components/button";
import { useAsk } from "@/src/components/dialog";
import { Footer, Screen } from "@/src/components/screen";
import { IntervalList } from "@/src/features/programme/components/interval-list";
import { WorkoutBrief } from "@/src/features/programme/components/workout-brief";
import { useTrainer, useTrainerState } from "@/src/store/trainer-context";

import type { ScreenProps } from "../routes";

export function WorkoutDetailScreen(props: ScreenProps<"WorkoutDetail">): ReactElement {
  const workout = workoutById(props.route.params.workoutId);
  const { actions, startWorkout } = useTrainer();
  const liveId = useTrainerState(({ session }) => (isLive(session) ? session.workoutId : null));
  const isUnderWay = liveId === workout.id;
  const ask = useAsk();
  const start = (): void => void startWorkout(workout.id);

  function onStart(): void {
    if (!liveId) return start();
    ask({
      title: "Discard the running workout?",
      hint: `${workoutTitle(workoutById(liveId))} is not finished.`,
      answers: [{ label: "Discard", onPress: start }],
    });
  }

  return (
    <Screen
      appBar={<AppBar title={workoutTitle(workout)} onBack={props.navigation.goBack} />}
      footer={
        <Footer>
          {isUnderWay ? (
            <Button
              label="Return to workout"
              icon="timer"
              size="large"
              onPress={actions.openTimer}
            />
          ) : (
            <Button label="Start" icon="play-arrow" size="large" onPress={onStart} />
          )}
        </Footer>
      }
    >
      <View className="gap-4 p-4">
        <WorkoutBrief workout={workout} isUnderWay={isUnderWay} />
        <IntervalList workout={workout} />
      </View>
    </Screen>
  );
}
