import { workoutById, workoutTitle } from "@couch-10k/plan";
import { isLive } from "@couch-10k/timer";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Icon } from "@/src/components/icon";
import { Touchable } from "@/src/components/touchable";
import { useActions, useTrainerState } from "@/src/store/trainer-context";

export function LiveWorkoutCard(): ReactElement | null {
  const session = useTrainerState((state) => state.session);
  const { openTimer } = useActions();
  if (!isLive(session)) return null;

  const isPaused = session.state === "paused";
  const title = `${workoutTitle(workoutById(session.workoutId))}${isPaused ? ", paused" : ""}`;
  return (
    <Touchable
      label={`Return to workout, ${title}`}
      onPress={openTimer}
      className="mx-4 flex-row items-center gap-3 rounded-2xl border-2 border-done bg-done-tint p-4"
    >
      <Icon name={isPaused ? "pause-circle" : "timer"} color="done" size={32} />
      <View className="flex-1 gap-0.5">
        <AppText variant="tag" color="done">
          Return to workout
        </AppText>
        <AppText variant="label">{title}</AppText>
      </View>
      <Icon name="chevron-right" color="done" size={28} />
    </Touchable>
  );
}
