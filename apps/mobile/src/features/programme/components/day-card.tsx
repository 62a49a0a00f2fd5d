import { type PlanWorkout, workoutAt } from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Holdable } from "@/src/components/holdable";
import { Icon } from "@/src/components/icon";
import { SegmentedBar } from "@/src/components/segmented-bar";
import { useTrainerState } from "@/src/store/trainer-context";

import { useResetHold } from "../use-reset-hold";
import { describeDurations } from "../workout-words";

interface DayCardProps {
  workout: PlanWorkout;
  onOpen: (workout: PlanWorkout) => void;
}

export function DayCard({ workout, onOpen }: DayCardProps): ReactElement {
  const hold = useResetHold([workout], `Reset Week ${workout.week} Day ${workout.day}`);
  const isNext = useTrainerState((state) => workoutAt(state.progress) === workout) && !hold;
  const title = `Day ${workout.day}${workout.isEvent ? " · 10K Event" : ""}`;
  const durations = describeDurations(workout);
  return (
    <Holdable
      label={`${title}, ${durations}${hold ? ", complete" : ""}`}
      onPress={() => onOpen(workout)}
      hold={hold}
      className={`gap-3 rounded-2xl border bg-card p-4 ${isNext ? "border-primary" : "border-line"}`}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="label">{title}</AppText>
            {isNext && (
              <AppText variant="tag" color="primary">
                Up next
              </AppText>
            )}
          </View>
          <AppText variant="hint">{durations}</AppText>
        </View>
        <Icon
          name={hold ? "check-circle" : "chevron-right"}
          color={hold ? "done" : "muted"}
          size={28}
        />
      </View>
      <SegmentedBar workout={workout} height={18} />
    </Holdable>
  );
}
