import { formatDuration, type PlanWorkout, workoutById, workoutTitle } from "@couch-10k/plan";
import { countedName } from "@couch-10k/timer";
import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText, CompactText } from "@/src/components/app-text";
import { Icon } from "@/src/components/icon";
import { Touchable } from "@/src/components/touchable";
import { liveWorkoutId } from "@/src/store/state";
import { useActions, useTrainerState } from "@/src/store/trainer-context";
import { useCurrentInterval } from "@/src/store/use-current-interval";

function LiveCard({ workout }: { workout: PlanWorkout }): ReactElement {
  const { openTimer } = useActions();
  const isPaused = useTrainerState((state) => state.session?.state === "paused");
  const interval = useCurrentInterval(workout);
  // Under another screen it has no time, so that only the screen in front renders each second.
  const isFocused = useIsFocused();
  const countdown = useTrainerState((state) =>
    isFocused ? formatDuration(interval.endSec - state.elapsedSec) : null,
  );
  const title = `${workoutTitle(workout)}${isPaused ? ", paused" : ""}`;
  const name = countedName(workout, interval);
  return (
    <Touchable
      label={`Return to workout, ${title}, ${name}${countdown ? `, ${countdown} left` : ""}`}
      onPress={openTimer}
      className="mx-4 my-2 rounded-2xl border-2 border-done bg-done-tint px-4 py-2"
    >
      <AppText variant="tag" color="done">
        Return to workout
      </AppText>
      <View className="flex-row items-center gap-1">
        <AppText variant="label" className="flex-1">
          {name}
        </AppText>
        <Icon name={isPaused ? "pause-circle" : "timer"} color="done" />
        <AppText variant="headline" tabular>
          {countdown}
        </AppText>
      </View>
      <AppText variant="hint">{title}</AppText>
    </Touchable>
  );
}

export function LiveWorkoutCard(): ReactElement | null {
  const liveId = useTrainerState(liveWorkoutId);
  if (!liveId) return null;
  return (
    <CompactText>
      <LiveCard workout={workoutById(liveId)} />
    </CompactText>
  );
}
