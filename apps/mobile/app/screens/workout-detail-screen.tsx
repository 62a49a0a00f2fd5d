import {
  formatDuration,
  runningSeconds,
  totalSeconds,
  workoutById,
  workoutTitle,
} from "@couch-10k/plan";
import { isLive } from "@couch-10k/timer";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppBar } from "@/src/components/app-bar";
import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { useAsk } from "@/src/components/dialog";
import { Footer, Screen } from "@/src/components/screen";
import { SegmentedBar } from "@/src/components/segmented-bar";
import { Stat } from "@/src/components/stat";
import { IntervalList } from "@/src/features/programme/components/interval-list";
import { EVENT_NOTE } from "@/src/features/programme/workout-words";
import { useTrainer } from "@/src/store/trainer-context";

import type { ScreenProps } from "../routes";

export function WorkoutDetailScreen(props: ScreenProps<"WorkoutDetail">): ReactElement {
  const workout = workoutById(props.route.params.workoutId);
  const { state, startWorkout } = useTrainer();
  const ask = useAsk();
  const start = (): void => void startWorkout(workout.id);

  function onStart(): void {
    const { session } = state.getState();
    if (!isLive(session) || session.workoutId === workout.id) return start();
    ask({
      title: "Discard the running workout?",
      hint: `${workoutTitle(workoutById(session.workoutId))} is not finished.`,
      answers: [{ label: "Discard", onPress: start }],
    });
  }

  return (
    <Screen
      appBar={<AppBar title={workoutTitle(workout)} onBack={props.navigation.goBack} />}
      footer={
        <Footer>
          <Button label="Start" icon="play-arrow" size="large" onPress={onStart} />
        </Footer>
      }
    >
      <View className="gap-4 p-4">
        <View className="flex-row flex-wrap justify-between gap-x-4">
          <Stat label="Total" value={formatDuration(totalSeconds(workout))} />
          <Stat label="Running" value={formatDuration(runningSeconds(workout))} />
        </View>
        <SegmentedBar workout={workout} height={40} />
        <IntervalList workout={workout} />
        {workout.isEvent && <AppText variant="hint">{EVENT_NOTE}</AppText>}
      </View>
    </Screen>
  );
}
