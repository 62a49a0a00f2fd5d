import {
  describeCount,
  isProgrammeComplete,
  percentComplete,
  PLAN,
  SCHEDULE_ADVICE,
  WEEKS,
  weekToComeBackTo,
  welcomeBackTo,
} from "@couch-10k/plan";
import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { useTrainerState } from "@/src/store/trainer-context";

import { ProgressRing } from "./progress-ring";

/** Of "Programme". Where it would not fit beside the ring, the text goes below. */
const WIDEST_WORD = 144;

export function Overview(): ReactElement {
  const completions = useTrainerState((state) => state.completions);
  const progress = useTrainerState((state) => state.progress);
  const easierWeek = useTrainerState(({ session, completions: done }) =>
    session ? null : weekToComeBackTo(done, Date.now()),
  );
  // A phone's `rem` does not follow the text size, and a browser's `fontScale` does not.
  const { fontScale } = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center gap-4 px-4">
      <ProgressRing percent={percentComplete(PLAN, completions)} />
      <View
        className="max-w-full grow gap-1 web:min-w-[min(9rem,100%)]"
        style={{ flexBasis: WIDEST_WORD * fontScale }}
      >
        <AppText role="heading" variant="headline">
          {isProgrammeComplete(progress, completions)
            ? "Programme complete"
            : `Week ${progress.currentWeek} of ${WEEKS.length}`}
        </AppText>
        <AppText variant="hint" color="ink">
          {describeCount(completions)}
        </AppText>
        <AppText variant="hint" color={easierWeek ? "done" : "muted"}>
          {easierWeek ? welcomeBackTo(easierWeek) : SCHEDULE_ADVICE}
        </AppText>
      </View>
    </View>
  );
}
