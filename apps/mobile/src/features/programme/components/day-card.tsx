import {
  describeCompletion,
  describeDurations,
  EVENT_NAME,
  type PlanWorkout,
  UNDER_WAY,
  workoutAt,
} from "@couch-10k/plan";
import { memo, type ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Icon } from "@/src/components/icon";
import { LongPressable } from "@/src/components/long-pressable";
import { SegmentedBar } from "@/src/components/segmented-bar";
import { liveWorkoutId } from "@/src/store/state";
import { useTrainerState } from "@/src/store/trainer-context";

import { useIsShortScreen } from "../use-is-short-screen";
import { useResetAction } from "../use-reset-action";

interface DayCardProps {
  workout: PlanWorkout;
  onOpen: (workout: PlanWorkout) => void;
}

export const DayCard = memo(function DayCard(props: DayCardProps): ReactElement {
  const { workout, onOpen } = props;
  const isUnderWay = useTrainerState((state) => liveWorkoutId(state) === workout.id);
  const completion = useTrainerState((state) => state.completions[workout.id]);
  const isNext = useTrainerState((state) => workoutAt(state.progress) === workout) && !completion;
  const reset = useResetAction([workout], `Reset Week ${workout.week} Day ${workout.day}`);
  const spacing = useIsShortScreen() ? "gap-0.5 py-2" : "gap-3 py-4";
  const title = `Day ${workout.day}${workout.isEvent ? ` · ${EVENT_NAME}` : ""}`;
  const durations = describeDurations(workout);
  const statusAtRest = completion ? describeCompletion(completion) : isNext && "Up next";
  const status = isUnderWay ? UNDER_WAY : statusAtRest;
  return (
    <LongPressable
      label={[title, durations, status, completion && "complete"].filter(Boolean).join(", ")}
      onPress={() => onOpen(workout)}
      longPressAction={completion ? reset : null}
      className={`rounded-2xl border bg-card px-4 ${spacing} ${isNext ? "border-primary" : "border-line"}`}
    >
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <View className="flex-row flex-wrap items-center gap-x-2">
            <AppText variant="label">{title}</AppText>
            {status && (
              <AppText variant="tag" color={completion || isUnderWay ? "done" : "primary"}>
                {status}
              </AppText>
            )}
          </View>
          <AppText variant="hint">{durations}</AppText>
        </View>
        <Icon
          name={completion ? "check-circle" : "chevron-right"}
          color={completion ? "done" : "muted"}
          size={28}
        />
      </View>
      <SegmentedBar workout={workout} height={18} />
    </LongPressable>
  );
});
