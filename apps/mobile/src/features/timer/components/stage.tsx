import {
  describeInterval,
  intervalName,
  LOCK_ADVICE,
  paceOf,
  type PlanWorkout,
} from "@couch-10k/plan";
import { intervalCaption, isCounted, type PlacedInterval } from "@couch-10k/timer";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { Icon } from "@/src/components/icon";
import { TouchShield } from "@/src/components/touch-shield";
import { useAnnouncement } from "@/src/lib/use-announcement";
import { isVoiceMissing } from "@/src/store/state";
import { useActions, useTrainerState } from "@/src/store/trainer-context";
import { useColors } from "@/src/theme/colors";

import { isSafeToLock } from "../cue-trouble";
import { useScreenHeight } from "../use-screen-height";
import { Countdown } from "./countdown";

interface StageProps {
  workout: PlanWorkout;
  interval: PlacedInterval;
  isPaused: boolean;
}

function Caption({ workout, interval, isPaused }: StageProps): ReactElement {
  const mayLock = useTrainerState((state) => interval.kind === "warmup" && isSafeToLock(state));
  // Large enough to read from a treadmill's shelf.
  const isCount = !isPaused && isCounted(workout, interval);
  return (
    <View className={`shrink rounded-full ${isPaused ? "bg-on-stage px-4 py-1" : ""}`}>
      <AppText
        variant={isCount ? "figure" : "label"}
        color={isPaused ? "paused-stage" : "on-stage"}
        className={`text-center ${isCount ? "text-[30px]" : ""}`}
      >
        {isPaused ? "Paused" : intervalCaption(workout, interval)}
      </AppText>
      {mayLock && !isPaused && (
        <AppText variant="hint" color="on-stage" className="text-center">
          {LOCK_ADVICE}
        </AppText>
      )}
    </View>
  );
}

/** It stands by what the Skip changed, and away from the finger that made it. */
function UndoButton(): ReactElement | null {
  const { undoSkip } = useActions();
  const canUndo = useTrainerState((state) => state.undoableSkips.length > 0);
  if (!canUndo) return null;
  return (
    <View>
      <Button label="Undo" icon="undo" kind="onStage" onPress={undoSkip} />
      <TouchShield />
    </View>
  );
}

/** The red or blue field that says what to do now, and for how much longer. */
export function Stage(props: StageProps): ReactElement {
  const { workout, interval, isPaused } = props;
  const colors = useColors();
  const pace = paceOf(interval);
  const isSplit = useScreenHeight() === "split";
  const hasVoice = useTrainerState((state) => state.settings.voiceOn && !isVoiceMissing(state));
  // One voice at a time. The app's own says nothing of a Skip in a pause.
  const isSpokenByApp = hasVoice && !isPaused;
  useAnnouncement(describeInterval(workout, interval), { isMuted: isSpokenByApp });

  return (
    <View
      className={`grow items-center justify-center px-2 ${isSplit ? "py-0.5" : "py-2"}`}
      style={{ backgroundColor: colors[isPaused ? "paused-stage" : (`${pace}-stage` as const)] }}
    >
      <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-2">
        <Icon name={`directions-${pace}`} color="on-stage" size={isSplit ? 24 : 36} />
        <AppText
          role="heading"
          // Only a browser reads this.
          aria-live={isSpokenByApp ? "off" : "assertive"}
          variant="figure"
          color="on-stage"
          className={`text-center ${isSplit ? "text-[20px]" : "text-[30px]"}`}
        >
          {intervalName(workout, interval)}
        </AppText>
      </View>
      <Countdown interval={interval} />
      {/* Always as tall as Undo, whose coming and going would otherwise resize the countdown. */}
      <View className="min-h-12 flex-row items-center justify-center gap-2 self-stretch">
        <Caption {...props} />
        <UndoButton />
      </View>
    </View>
  );
}
