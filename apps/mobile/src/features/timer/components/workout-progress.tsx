import { formatDuration, type PlanWorkout, totalSeconds } from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { SegmentedBar } from "@/src/components/segmented-bar";
import { Stat } from "@/src/components/stat";
import { useTrainerState } from "@/src/store/trainer-context";

/** A line under the bar, and the same in figures. Apart from the bar, as it renders each second. */
function TimePassed({ totalSec }: { totalSec: number }): ReactElement {
  const elapsedSec = useTrainerState((state) => state.elapsedSec);
  return (
    <>
      <View className="h-0.5 bg-ink" style={{ width: `${(elapsedSec / totalSec) * 100}%` }} />
      <View className="flex-row flex-wrap justify-between gap-x-1 pt-0.5">
        <Stat label="Elapsed" isNarrow value={formatDuration(elapsedSec)} />
        <Stat label="Remaining" isNarrow value={formatDuration(totalSec - elapsedSec)} />
      </View>
    </>
  );
}

interface WorkoutProgressProps {
  workout: PlanWorkout;
  currentIndex: number;
}

export function WorkoutProgress({ workout, currentIndex }: WorkoutProgressProps): ReactElement {
  const count = workout.intervals.length;
  return (
    <View className="gap-0.5 px-4 pt-1.5">
      <View accessible role="img" aria-label={`Segment ${currentIndex + 1} of ${count}`}>
        <SegmentedBar workout={workout} height={28} currentIndex={currentIndex} />
      </View>
      <TimePassed totalSec={totalSeconds(workout)} />
    </View>
  );
}
