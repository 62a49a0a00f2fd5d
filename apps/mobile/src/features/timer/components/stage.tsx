import { describeInterval, intervalName, paceOf, type PlanWorkout } from "@couch-10k/plan";
import type { PlacedInterval } from "@couch-10k/timer";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Icon } from "@/src/components/icon";
import { useVoiceOverAnnouncement } from "@/src/lib/use-voice-over-announcement";
import { useColors } from "@/src/theme/colors";

import { Countdown } from "./countdown";

interface StageProps {
  workout: PlanWorkout;
  interval: PlacedInterval;
  isPaused: boolean;
}

/** The red or blue field that says what to do now, and for how much longer. */
export function Stage({ workout, interval, isPaused }: StageProps): ReactElement {
  const colors = useColors();
  const pace = paceOf(interval);
  useVoiceOverAnnouncement(describeInterval(workout, interval));

  return (
    <View
      className="grow items-center justify-center px-4 py-2"
      style={{ backgroundColor: colors[isPaused ? "paused-stage" : (`${pace}-stage` as const)] }}
    >
      <View className="max-w-full flex-row flex-wrap items-center justify-center gap-x-2">
        <Icon name={`directions-${pace}`} color="on-stage" size={36} />
        <AppText
          role="heading"
          aria-live="assertive"
          variant="figure"
          color="on-stage"
          className="text-center text-[30px]"
        >
          {intervalName(workout, interval)}
        </AppText>
      </View>
      <Countdown interval={interval} />
      <View className={`rounded-full px-4 py-1 ${isPaused ? "bg-on-stage" : ""}`}>
        <AppText variant="label" color={isPaused ? "paused-stage" : "on-stage"}>
          {isPaused ? "Paused" : `Interval ${interval.index + 1} of ${workout.intervals.length}`}
        </AppText>
      </View>
    </View>
  );
}
