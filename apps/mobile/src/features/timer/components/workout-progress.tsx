import { describeInterval, formatDuration, type PlanWorkout, totalSeconds } from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { SegmentedBar } from "@/src/components/segmented-bar";
import { Stat } from "@/src/components/stat";
import { useActions, useTrainerState } from "@/src/store/trainer-context";

function Totals({ totalSec }: { totalSec: number }): ReactElement {
  const elapsedSec = useTrainerState((state) => state.elapsedSec);
  return (
    <View className="flex-row flex-wrap justify-between gap-x-2">
      <Stat label="Elapsed" value={formatDuration(elapsedSec)} />
      <Stat label="Remaining" value={formatDuration(totalSec - elapsedSec)} />
    </View>
  );
}

interface WorkoutProgressProps {
  workout: PlanWorkout;
  currentIndex: number;
}

export function WorkoutProgress({ workout, currentIndex }: WorkoutProgressProps): ReactElement {
  const { skip } = useActions();
  const next = workout.intervals[currentIndex + 1];
  const count = workout.intervals.length;
  return (
    <View className="gap-1 px-4 py-2">
      <View accessible role="img" aria-label={`Segment ${currentIndex + 1} of ${count}`}>
        <SegmentedBar workout={workout} height={28} currentIndex={currentIndex} />
      </View>
      <Totals totalSec={totalSeconds(workout)} />
      <View className="flex-row flex-wrap items-center gap-2">
        <AppText variant="label" className="grow basis-[6rem]">
          Next: {next ? describeInterval(workout, next) : "Finish"}
        </AppText>
        <Button label="Skip interval" icon="skip-next" kind="tonal" onPress={skip} />
      </View>
    </View>
  );
}
