import {
  countComplete,
  isProgrammeComplete,
  percentComplete,
  PLAN,
  SCHEDULE_ADVICE,
  WEEKS,
} from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { useTrainerState } from "@/src/store/trainer-context";

import { ProgressRing } from "./progress-ring";

export function Overview(): ReactElement {
  const completions = useTrainerState((state) => state.completions);
  const progress = useTrainerState((state) => state.progress);
  return (
    <View className="flex-row flex-wrap items-center gap-4 px-4">
      <ProgressRing percent={percentComplete(PLAN, completions)} />
      <View className="max-w-full grow basis-[10rem] gap-1">
        <AppText role="heading" variant="headline">
          {isProgrammeComplete(progress, completions)
            ? "Programme complete"
            : `Week ${progress.currentWeek} of ${WEEKS.length}`}
        </AppText>
        <AppText variant="hint" color="ink">
          {countComplete(PLAN, completions)} of {PLAN.length} workouts done
        </AppText>
        <AppText variant="hint">{SCHEDULE_ADVICE}</AppText>
      </View>
    </View>
  );
}
