import { WEEKS, workoutsOfWeek } from "@couch-10k/plan";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { Holdable } from "@/src/components/holdable";
import { Icon } from "@/src/components/icon";
import { useTrainerState } from "@/src/store/trainer-context";

import { useResetHold } from "../use-reset-hold";

interface WeekChipsProps {
  selectedWeek: number;
  onSelect: (week: number) => void;
}

function WeekChip({
  week,
  selectedWeek,
  onSelect,
}: WeekChipsProps & { week: number }): ReactElement {
  const isCurrent = useTrainerState((state) => state.progress.currentWeek === week);
  const hold = useResetHold(workoutsOfWeek(week), `Reset all of Week ${week}`);
  const isSelected = week === selectedWeek;
  return (
    <Holdable
      role="tab"
      label={`Week ${week}${isCurrent ? ", current" : ""}${hold ? ", complete" : ""}`}
      aria-selected={isSelected}
      onPress={() => onSelect(week)}
      hold={hold}
      className={[
        "flex-row items-center justify-center gap-0.5 rounded-xl border-2 px-3",
        isSelected ? "bg-primary" : "bg-card",
        isSelected || isCurrent ? "border-primary" : "border-card",
      ].join(" ")}
    >
      {hold && <Icon name="check" size={18} color={isSelected ? "on-primary" : "done"} />}
      <AppText variant="label" color={isSelected ? "on-primary" : "ink"}>
        W{week}
      </AppText>
    </Holdable>
  );
}

export function WeekChips(props: WeekChipsProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(0);

  useEffect(() => {
    // The chips are near enough equal for this to bring the selected one to the middle.
    const middle = (rowWidth * (props.selectedWeek - 0.5)) / WEEKS.length;
    scroller.current?.scrollTo({ x: Math.max(middle - width / 2, 0) });
  }, [props.selectedWeek, rowWidth, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={setRowWidth}
      className="grow-0"
    >
      <View role="tablist" aria-label="Weeks" className="flex-row gap-2 px-4">
        {WEEKS.map((week) => (
          <WeekChip key={week} week={week} {...props} />
        ))}
      </View>
    </ScrollView>
  );
}
