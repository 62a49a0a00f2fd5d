import { percentComplete, WEEKS, workoutsOfWeek } from "@couch-10k/plan";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Icon } from "@/src/components/icon";
import { LongPressable } from "@/src/components/long-pressable";
import { TouchShield } from "@/src/components/touch-shield";
import { useTrainerState } from "@/src/store/trainer-context";

import { useResetAction } from "../use-reset-action";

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
  const reset = useResetAction(workouts, `Reset all of Week ${week}`);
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

/** Apart from the chips, so that measuring their row does not render them again. */
function ChipScroller({ week, children }: { week: number; children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(0);
  // The chips are near enough equal for this to bring the selected one to the middle.
  const middle = (rowWidth * (week - 0.5)) / WEEKS.length;
  const offset = Math.max(Math.min(middle - width / 2, rowWidth - width), 0);

  useEffect(() => {
    scroller.current?.scrollTo({ x: offset });
  }, [offset]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={setRowWidth}
      className="grow-0"
    >
      {children}
      <TouchShield key={offset} />
    </ScrollView>
  );
}

export function WeekChips(props: WeekChipsProps): ReactElement {
  const minWidth = chipWidthFor(useWindowDimensions().width);
  return (
    <ChipScroller week={props.selectedWeek}>
      <View
        role="tablist"
        aria-label="Weeks"
        className="flex-row"
        style={{ gap: GAP, paddingHorizontal: MARGIN }}
      >
        {WEEKS.map((week) => (
          <WeekChip key={week} week={week} minWidth={minWidth} {...props} />
        ))}
      </View>
    </ChipScroller>
  );
}
