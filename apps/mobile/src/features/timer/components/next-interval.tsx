import { bindNumbers, describeInterval, type PlanWorkout } from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { useActions } from "@/src/store/trainer-context";

/** Of "Event 70:00", in compact text at its largest. With less room, the button goes below. */
const WIDEST_WORD = 124;

interface NextIntervalProps {
  workout: PlanWorkout;
  currentIndex: number;
}

/** What comes next, and the button that goes there. */
export function NextInterval({ workout, currentIndex }: NextIntervalProps): ReactElement {
  const { skip } = useActions();
  const next = workout.intervals[currentIndex + 1];
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1 px-4 pb-2">
      <AppText variant="label" style={{ flex: 1, minWidth: WIDEST_WORD }}>
        Next: {next ? bindNumbers(describeInterval(workout, next)) : "Finish"}
      </AppText>
      <Button
        label="Skip interval"
        icon="skip-next"
        kind="tonal"
        onPress={skip}
        className="self-end"
      />
    </View>
  );
}
