import { bindNumbers, describeInterval, type PlanWorkout } from "@couch-10k/plan";
import { type ReactElement, useRef } from "react";
import { View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Button } from "@/src/components/button";
import { useActions } from "@/src/store/trainer-context";

/** Of "Event 70:00", in compact text at its largest. With less room, the button goes below. */
const WIDEST_WORD = 124;

function SkipButton(): ReactElement {
  const { skip } = useActions();
  /** A screen reader presses with no touch. */
  const touchedAt = useRef<number | null>(null);

  function onPressIn(): void {
    touchedAt.current = performance.now();
  }

  function onPress(): void {
    const heldMs = touchedAt.current === null ? 0 : performance.now() - touchedAt.current;
    touchedAt.current = null;
    skip(heldMs);
  }

  return (
    <Button
      label="Skip interval"
      icon="skip-next"
      kind="tonal"
      onPressIn={onPressIn}
      onPress={onPress}
      className="self-end"
    />
  );
}

interface NextIntervalProps {
  workout: PlanWorkout;
  currentIndex: number;
}

/** What comes next, and the button that goes there. */
export function NextInterval({ workout, currentIndex }: NextIntervalProps): ReactElement {
  const next = workout.intervals[currentIndex + 1];
  return (
    <View className="flex-row flex-wrap items-center justify-end gap-1 px-4 pb-1 pt-2">
      <AppText variant="label" style={{ flex: 1, minWidth: WIDEST_WORD }}>
        Next: {next ? bindNumbers(describeInterval(workout, next)) : "Finish"}
      </AppText>
      <SkipButton />
    </View>
  );
}
