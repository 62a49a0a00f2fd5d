import { percentComplete, type PlanWorkout, REPEAT_ADVICE, workoutsOfWeek } from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { TouchShield } from "@/src/components/touch-shield";
import { useTrainerState } from "@/src/store/trainer-context";

import { useLiveWorkoutId } from "../use-live-workout-id";
import { DayCard } from "./day-card";

interface WeekDaysProps {
  week: number;
  onOpen: (workout: PlanWorkout) => void;
}

export function WeekDays({ week, onOpen }: WeekDaysProps): ReactElement {
  const workouts = workoutsOfWeek(week);
  const percent = useTrainerState((state) => percentComplete(workouts, state.completions));
  const liveId = useLiveWorkoutId();
  const isAnyDone = useTrainerState((state) => Object.keys(state.completions).length > 0);
  return (
    <View className="gap-2 px-4">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-4">
        <AppText role="heading" variant="title">
          Week {week}
        </AppText>
        <AppText variant="hint" color={percent === 100 ? "done" : "muted"}>
          {percent}% complete
        </AppText>
      </View>
      {isAnyDone && (
        <AppText variant="hint" className="-mt-1">
          {REPEAT_ADVICE}
        </AppText>
      )}
      {workouts.map((workout) => (
        <DayCard
          key={workout.id}
          workout={workout}
          isUnderWay={workout.id === liveId}
          onOpen={onOpen}
        />
      ))}
      {isAnyDone && (
        <AppText variant="hint">Long-press a completed day or week to reset it.</AppText>
      )}
      <TouchShield key={week} />
    </View>
  );
}
