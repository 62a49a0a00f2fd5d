import {
  describeInterval,
  EVENT_DISTANCE_KM,
  formatDuration,
  intervalName,
  isEventRun,
  paceOf,
  type PlanWorkout,
} from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { useColors } from "@/src/theme/colors";

export function IntervalList({ workout }: { workout: PlanWorkout }): ReactElement {
  const colors = useColors();
  return (
    <View role="list" className="rounded-2xl border border-line bg-card">
      {workout.intervals.map((interval, index) => {
        const target = isEventRun(workout, interval)
          ? `Target distance ${EVENT_DISTANCE_KM} km`
          : "";
        return (
          <View
            key={index}
            accessible
            role="listitem"
            aria-label={describeInterval(workout, interval) + (target && `, ${target}`)}
            className={`flex-row items-center gap-3 border-line px-4 py-3 ${index > 0 ? "border-t" : ""}`}
          >
            <View
              className="w-1.5 self-stretch rounded-full"
              style={{ backgroundColor: colors[paceOf(interval)] }}
            />
            <AppText variant={interval.kind === "run" ? "label" : "body"} className="flex-1">
              {intervalName(workout, interval)}
              {target !== "" && <AppText variant="hint">{`\n${target}`}</AppText>}
            </AppText>
            <AppText variant="label" tabular>
              {formatDuration(interval.seconds)}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}
