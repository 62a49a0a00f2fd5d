import { isProgrammeComplete, type PlanWorkout, workoutAt, workoutTitle } from "@couch-10k/plan";
import type { ReactElement } from "react";
import { View } from "react-native";

import { AppBar } from "@/src/components/app-bar";
import { Button } from "@/src/components/button";
import { Menu } from "@/src/components/menu";
import { useOverlay } from "@/src/components/overlay";
import { Footer, Screen } from "@/src/components/screen";
import { UnsavedNotice } from "@/src/components/unsaved-notice";
import { AdArea } from "@/src/features/ads/ad-area";
import { LiveWorkoutCard } from "@/src/features/programme/components/live-workout-card";
import { Overview } from "@/src/features/programme/components/overview";
import { WeekChips } from "@/src/features/programme/components/week-chips";
import { WeekDays } from "@/src/features/programme/components/week-days";
import { useIsShortScreen } from "@/src/features/programme/use-is-short-screen";
import { useScrollToProgress } from "@/src/features/programme/use-scroll-to-progress";
import { useTrainerState } from "@/src/store/trainer-context";

import type { ScreenProps } from "../routes";

export function ProgrammeScreen({ navigation, route }: ScreenProps<"Programme">): ReactElement {
  const current = useTrainerState((state) => workoutAt(state.progress));
  const isComplete = useTrainerState((state) =>
    isProgrammeComplete(state.progress, state.completions),
  );
  const show = useOverlay();
  const scroller = useScrollToProgress();
  const isShort = useIsShortScreen();
  const { week } = route.params;

  const open = ({ id }: PlanWorkout): void =>
    navigation.navigate("WorkoutDetail", { workoutId: id });
  const openMenu = (): void =>
    show({
      name: "More options",
      isMenu: true,
      content: <Menu label="Settings" onPress={() => navigation.navigate("Settings")} />,
    });

  return (
    <Screen
      scrollRef={scroller}
      appBar={<AppBar title="Couch 10K" onMore={openMenu} />}
      header={
        <>
          <UnsavedNotice />
          <LiveWorkoutCard />
        </>
      }
      footer={
        <>
          <Footer>
            <Button
              label={isComplete ? "Repeat the 10K" : `Continue: ${workoutTitle(current)}`}
              size="large"
              onPress={() => open(current)}
            />
          </Footer>
          <AdArea />
        </>
      }
    >
      <View className={isShort ? "gap-2 py-2" : "gap-4 py-4"}>
        <Overview />
        <WeekChips selectedWeek={week} onSelect={(next) => navigation.setParams({ week: next })} />
        <WeekDays week={week} onOpen={open} />
      </View>
    </Screen>
  );
}
