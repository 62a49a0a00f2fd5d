import {
  describeCompletion,
  describeMainBlock,
  formatDuration,
  PACE_ADVICE,
  type PlanWorkout,
  runningSeconds,
  specialDayOf,
  totalSeconds,
  UNDER_WAY,
} from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Icon } from "@/src/components/icon";
import { SegmentedBar } from "@/src/components/segmented-bar";
import { Stat } from "@/src/components/stat";
import { liveWorkoutId } from "@/src/store/state";
import { useTrainerState } from "@/src/store/trainer-context";

function Status({ workout }: { workout: PlanWorkout }): ReactElement | null {
  const isUnderWay = useTrainerState((state) => liveWorkoutId(state) === workout.id);
  const completion = useTrainerState((state) => state.completions[workout.id]);
  const status = isUnderWay ? UNDER_WAY : completion && describeCompletion(completion);
  if (!status) return null;
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={isUnderWay ? "timer" : "check-circle"} color="done" size={20} />
      <AppText variant="label" color="done">
        {status}
      </AppText>
    </View>
  );
}

/** What a beginner needs to know before Start. */
export function WorkoutBrief({ workout }: { workout: PlanWorkout }): ReactElement {
  const special = specialDayOf(workout);
  return (
    <>
      <View className="gap-1">
        <Status workout={workout} />
        <AppText variant="title">{describeMainBlock(workout)}</AppText>
        <AppText variant="hint">{PACE_ADVICE}</AppText>
      </View>
      {special && <AppText>{`This is ${special.name}. ${special.advice}`}</AppText>}
      <SegmentedBar workout={workout} height={40} />
      <View className="flex-row flex-wrap justify-between gap-x-4">
        <Stat label="Total" value={formatDuration(totalSeconds(workout))} />
        <Stat label="Running" value={formatDuration(runningSeconds(workout))} />
      </View>
    </>
  );
}
