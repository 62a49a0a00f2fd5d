import { percentComplete, WEEKS, workoutsOfWeek } from "@couch-10k/plan";
import { type ReactElement, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Icon } from "@/src/components/icon";
import { LongPressable } from "@/src/components/long-pressable";
import { TouchShield } from "@/src/components/touch-shield";
import { useTrainerState } from "@/src/store/trainer-context";

import { useWeekReset } from "../use-reset-action";
import { useSlidingRow } from "../use-sliding-row";

const MARGIN = 16;
const GAP = 8;
const NARROWEST_CHIP = 58;

/** A width at which the screen's edge cuts a chip in half, which shows that the row scrolls. */
function chipWidthFor(screenWidth: number): number {
  const room = screenWidth - MARGIN;
  const wholeChips = Math.floor((room - NARROWEST_CHIP / 2) / (NARROWEST_CHIP + GAP));
  return (room - wholeChips * GAP) / (wholeChips + 0.5);
}

interface WeekChipsProps {
  selectedWeek: number;
  onSelect: (week: number) => void;
}

function WeekChip(props: WeekChipsProps & { week: number; minWidth: number }): ReactElement {
  const { week, selectedWeek, onSelect, minWidth } = props;
  const workouts = workoutsOfWeek(week);
  const isCurrent = useTrainerState((state) => state.progress.currentWeek === week);
  const isComplete = useTrainerState(
    (state) => percentComplete(workouts, state.completions) === 100,
  );
  const reset = useWeekReset(week);
  const isSelected = week === selectedWeek;
  return (
    <LongPressable
      role="tab"
      label={`Week ${week}${isCurrent ? ", current" : ""}${isComplete ? ", complete" : ""}`}
      aria-selected={isSelected}
      onPress={() => onSelect(week)}
      longPressAction={isComplete ? reset : null}
      style={{ minWidth }}
      className={[
        "flex-row items-center justify-center rounded-xl border-2 px-1",
        isSelected ? "bg-primary" : "bg-card",
        isSelected || isCurrent ? "border-primary" : "border-card",
      ].join(" ")}
    >
      {isComplete && <Icon name="check" size={16} color={isSelected ? "on-primary" : "done"} />}
      <AppText variant="label" color={isSelected ? "on-primary" : "ink"}>
        W{week}
      </AppText>
    </LongPressable>
  );
}

export function WeekChips({ selectedWeek, onSelect }: WeekChipsProps): ReactElement {
  const minWidth = chipWidthFor(useWindowDimensions().width);
  const { scrollProps, slideTo } = useSlidingRow(selectedWeek);
  const [slideCount, setSlideCount] = useState(0);

  function pick(week: number): void {
    const doesRowMove = slideTo(week);
    if (doesRowMove) setSlideCount(slideCount + 1);
    onSelect(week);
  }

  return (
    <ScrollView
      {...scrollProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      className="grow-0"
    >
      <View
        role="tablist"
        aria-label="Weeks"
        className="flex-row"
        style={{ gap: GAP, paddingHorizontal: MARGIN }}
      >
        {WEEKS.map((week) => (
          <WeekChip
            key={week}
            week={week}
            minWidth={minWidth}
            selectedWeek={selectedWeek}
            onSelect={pick}
          />
        ))}
      </View>
      <TouchShield key={slideCount} />
    </ScrollView>
  );
}
