import { describeInterval, intervalName, paceOf, type PlanWorkout } from "@couch-10k/plan";
import { intervalCaption, type PlacedInterval } from "@couch-10k/timer";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { Icon } from "@/src/components/icon";
import { useAnnouncement } from "@/src/lib/use-announcement";
import { useActions, useTrainerState } from "@/src/store/trainer-context";
import { useColors } from "@/src/theme/colors";

import { isSafeToLock } from "../cue-trouble";
import { Countdown } from "./countdown";

interface StageProps {
  workout: PlanWorkout;
  interval: PlacedInterval;
  isPaused: boolean;
}

/** Undo stands here, by what the Skip changed and away from the finger that made it. */
function CaptionRow({ workout, interval, isPaused }: StageProps): ReactElement {
  const { undoSkip } = useActions();
  const canUndo = useTrainerState((state) => state.undoableSkips.length > 0);
  const mayLock = useTrainerState((state) => interval.kind === "warmup" && isSafeToLock(state));
  const caption = mayLock ? "You can lock your phone now" : intervalCaption(workout, interval);
  return (
    <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-3">
      <View className={`max-w-full rounded-full ${isPaused ? "bg-on-stage px-4" : ""}`}>
        <AppText
          variant="label"
          color={isPaused ? "paused-stage" : "on-stage"}
          className="text-center"
        >
          {isPaused ? "Paused" : caption}
        </AppText>
      </View>
      {canUndo && <Button label="Undo" icon="undo" kind="onStage" onPress={undoSkip} />}
    </View>
  );
}

/** The red or blue field that says what to do now, and for how much longer. */
export function Stage(props: StageProps): ReactElement {
  const { workout, interval, isPaused } = props;
  const colors = useColors();
  const pace = paceOf(interval);
  useAnnouncement(describeInterval(workout, interval));

  return (
    <View
      className="grow items-center justify-center px-2 py-2"
      style={{ backgroundColor: colors[isPaused ? "paused-stage" : (`${pace}-stage` as const)] }}
    >
      <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-2">
        <Icon name={`directions-${pace}`} color="on-stage" size={36} />
        <AppText
          role="heading"
          // Only a browser reads this.
          aria-live="assertive"
          variant="figure"
          color="on-stage"
          className="text-center text-[30px]"
        >
          {intervalName(workout, interval)}
        </AppText>
      </View>
      <Countdown interval={interval} />
      <CaptionRow {...props} />
    </View>
  );
}
