import { percentComplete, type PlanWorkout, workoutsOfWeek } from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { TouchShield } from "@/src/components/touch-shield";
import { useTrainerState } from "@/src/store/trainer-context";

import { useWeekReset } from "../use-reset-action";
import { DayCard } from "./day-card";

interface WeekDaysProps {
  week: number;
  onOpen: (workout: PlanWorkout) => void;
}

export function WeekDays({ week, onOpen }: WeekDaysProps): ReactElement {
  const workouts = workoutsOfWeek(week);
  const percent = useTrainerState((state) => percentComplete(workouts, state.completions));
  const reset = useWeekReset(week);
  return (
    <View className="gap-2 px-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <AppText role="heading" variant="title">
            Week {week}
          </AppText>
          <AppText variant="hint" color={percent === 100 ? "done" : "muted"}>
            {percent}% complete
          </AppText>
        </View>
        {percent === 100 && (
          <Button label={`Repeat Week ${week}`} kind="tonal" onPress={reset.perform} />
        )}
      </View>
      {workouts.map((workout) => (
        <DayCard key={workout.id} workout={workout} onOpen={onOpen} />
      ))}
      {percent > 0 && (
        <AppText variant="hint">Long-press a completed day or week to reset it.</AppText>
      )}
      <TouchShield key={week} />
    </View>
  );
}
