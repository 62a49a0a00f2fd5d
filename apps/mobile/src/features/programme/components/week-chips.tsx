import { WEEKS, workoutsOfWeek } from "@couch-10k/plan";
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from "react";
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

/** Apart from the chips, so that measuring their row does not render them again. */
function ChipScroller({ week, children }: { week: number; children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const { width } = useWindowDimensions();
  const [rowWidth, setRowWidth] = useState(0);

  useEffect(() => {
    // The chips are near enough equal for this to bring the selected one to the middle.
    const middle = (rowWidth * (week - 0.5)) / WEEKS.length;
    scroller.current?.scrollTo({ x: Math.max(middle - width / 2, 0) });
  }, [week, rowWidth, width]);

  return (
    <ScrollView
      ref={scroller}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={setRowWidth}
      className="grow-0"
    >
      {children}
    </ScrollView>
  );
}

export function WeekChips(props: WeekChipsProps): ReactElement {
  return (
    <ChipScroller week={props.selectedWeek}>
      <View role="tablist" aria-label="Weeks" className="flex-row gap-2 px-4">
        {WEEKS.map((week) => (
          <WeekChip key={week} week={week} {...props} />
        ))}
      </View>
    </ChipScroller>
  );
}
