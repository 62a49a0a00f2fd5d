import {
  bindNumbers,
  describeCount,
  formatDuration,
  isProgrammeComplete,
  percentComplete,
  PLAN,
  workoutAt,
  workoutById,
  workoutTitle,
} from "@couch-10k/plan";
import { spentMs } from "@couch-10k/timer";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { Icon } from "@/src/components/icon";
import { type Overlay, Panel } from "@/src/components/overlay";
import { Stat } from "@/src/components/stat";
import { UnsavedNotice } from "@/src/components/unsaved-notice";
import { useActions, useTrainerState } from "@/src/store/trainer-context";

const TITLE = "Workout complete";
/** The app measures no distance, so the runner may still be going. */
const EVENT_PRAISE = "What an achievement! If you are short of 10 km, finish at your own pace.";

function SummarySheet(): ReactElement | null {
  const { closeSummary } = useActions();
  const session = useTrainerState((state) => state.session);
  const completions = useTrainerState((state) => state.completions);
  const progress = useTrainerState((state) => state.progress);
  if (!session?.pausedAt) return null;

  const workout = workoutById(session.workoutId);
  const spentSec = Math.floor(spentMs(session, session.pausedAt) / 1000);
  return (
    <Panel
      place="bottom"
      footer={
        <View className="gap-4 pb-6 pt-4">
          <UnsavedNotice />
          <Button label="Done" size="large" onPress={closeSummary} className="mx-6" />
        </View>
      }
    >
      <View className="gap-4 px-6 pt-6">
        <Icon name={workout.isEvent ? "emoji-events" : "check-circle"} color="done" size={48} />
        <View className="gap-1">
          <AppText role="heading" variant="headline">
            {TITLE}
          </AppText>
          <AppText color="muted">{workout.isEvent ? EVENT_PRAISE : workoutTitle(workout)}</AppText>
        </View>
        <View className="flex-row flex-wrap gap-x-6">
          <Stat label="Duration" value={formatDuration(spentSec)} />
          <Stat label="Overall" value={`${percentComplete(PLAN, completions)}%`} />
        </View>
        {isProgrammeComplete(progress, completions) ? (
          <View>
            <AppText variant="label">Programme complete</AppText>
            <AppText variant="hint">{describeCount(completions)}</AppText>
          </View>
        ) : (
          <AppText variant="label">
            Up next: {bindNumbers(workoutTitle(workoutAt(progress)))}
          </AppText>
        )}
      </View>
    </Panel>
  );
}

export const SUMMARY: Overlay = { name: TITLE, content: <SummarySheet /> };
