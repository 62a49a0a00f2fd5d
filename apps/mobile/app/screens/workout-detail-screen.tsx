import { workoutById, workoutTitle } from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppBar } from "@/src/components/app-bar";
import { Footer, Screen } from "@/src/components/screen";
import { IntervalList } from "@/src/features/programme/components/interval-list";
import { StartButton } from "@/src/features/programme/components/start-button";
import { WorkoutBrief } from "@/src/features/programme/components/workout-brief";

import type { ScreenProps } from "../routes";

export function WorkoutDetailScreen(props: ScreenProps<"WorkoutDetail">): ReactElement {
  const workout = workoutById(props.route.params.workoutId);
  return (
    <Screen
      appBar={<AppBar title={workoutTitle(workout)} onBack={props.navigation.goBack} />}
      footer={
        <Footer>
          <StartButton workout={workout} />
        </Footer>
      }
    >
      <View className="gap-4 p-4">
        <WorkoutBrief workout={workout} />
        <IntervalList workout={workout} />
      </View>
    </Screen>
  );
}
