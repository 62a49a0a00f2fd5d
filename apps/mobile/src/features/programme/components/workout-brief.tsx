import {
  describeCompletion,
  describeMainBlock,
  formatDuration,
  noteOn,
  PACE_ADVICE,
  type PlanWorkout,
  runningSeconds,
  totalSeconds,
} from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Icon } from "@/src/components/icon";
import { SegmentedBar } from "@/src/components/segmented-bar";
import { Stat } from "@/src/components/stat";
import { useTrainerState } from "@/src/store/trainer-context";

interface WorkoutBriefProps {
  workout: PlanWorkout;
  isUnderWay: boolean;
}

/** What a beginner needs to know before Start. */
export function WorkoutBrief({ workout, isUnderWay }: WorkoutBriefProps): ReactElement {
  const completion = useTrainerState((state) => state.completions[workout.id]);
  const status = isUnderWay ? "Under way" : completion && describeCompletion(completion);
  const note = noteOn(workout);
  return (
    <>
      <View className="gap-1">
        {status && (
          <View className="flex-row items-center gap-1">
            <Icon name={isUnderWay ? "timer" : "check-circle"} color="done" size={20} />
            <AppText variant="label" color="done">
              {status}
            </AppText>
          </View>
        )}
        <AppText variant="title">{describeMainBlock(workout)}</AppText>
        <AppText variant="hint">{PACE_ADVICE}</AppText>
      </View>
      {note && <AppText>{note}</AppText>}
      <SegmentedBar workout={workout} height={40} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Stat label="Total" value={formatDuration(totalSeconds(workout))} />
        <Stat label="Running" value={formatDuration(runningSeconds(workout))} />
      </View>
    </>
  );
}
