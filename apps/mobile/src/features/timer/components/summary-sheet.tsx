import {
  formatDuration,
  isProgrammeComplete,
  percentComplete,
  PLAN,
  type PlanWorkout,
  workoutAt,
  workoutTitle,
} from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { Icon } from "@/src/components/icon";
import { Panel } from "@/src/components/overlay";
import { Stat } from "@/src/components/stat";
import { EVENT_NOTE } from "@/src/features/programme/workout-words";
import { useActions, useTrainerState } from "@/src/store/trainer-context";

export const SUMMARY_TITLE = "Workout complete";

export function SummarySheet({ workout }: { workout: PlanWorkout }): ReactElement {
  const { closeSummary } = useActions();
  const completions = useTrainerState((state) => state.completions);
  const progress = useTrainerState((state) => state.progress);
  return (
    <Panel place="bottom">
      <View className="gap-4 p-6">
        <Icon name="check-circle" color="done" size={48} />
        <View className="gap-1">
          <AppText role="heading" variant="headline">
            {SUMMARY_TITLE}
          </AppText>
          <AppText color="muted">{workoutTitle(workout)}</AppText>
        </View>
        <View className="flex-row flex-wrap gap-x-6">
          <Stat label="Duration" value={formatDuration(completions[workout.id]?.elapsedSec ?? 0)} />
          <Stat label="Overall" value={`${percentComplete(PLAN, completions)}%`} />
        </View>
        <AppText variant="label">
          {isProgrammeComplete(progress, completions)
            ? "Programme complete"
            : `Up next: ${workoutTitle(workoutAt(progress))}`}
        </AppText>
        {workout.isEvent && <AppText variant="hint">{EVENT_NOTE}</AppText>}
        <Button label="Done" size="large" onPress={closeSummary} />
      </View>
    </Panel>
  );
}
