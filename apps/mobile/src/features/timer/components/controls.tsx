import type { ReactElement } from "react";
import { View } from "react-native";

import { Button } from "@/src/components/button";
import { useAsk } from "@/src/components/dialog";
import { useActions } from "@/src/store/trainer-context";

import { useScreenHeight } from "../use-screen-height";

export function PauseButton({ isPaused }: { isPaused: boolean }): ReactElement {
  const { pause, resume } = useActions();
  return (
    <Button
      size={useScreenHeight() === "split" ? "large" : "huge"}
      label={isPaused ? "Resume" : "Pause"}
      icon={isPaused ? "play-arrow" : "pause"}
      onPress={isPaused ? resume : pause}
    />
  );
}

export function ResetAndEnd(): ReactElement {
  const { resetTimer, discard, markComplete } = useActions();
  const ask = useAsk();

  const askToReset = (): void =>
    ask({
      title: "Reset the timer?",
      hint: "The workout goes back to 0:00 and waits, paused.",
      answers: [{ label: "Reset", onPress: resetTimer }],
    });

  const askToEnd = (): void =>
    ask({
      title: "End this workout?",
      hint: "Mark it as complete to get its checkmark, or discard this attempt.",
      answers: [
        { label: "Discard", onPress: discard },
        { label: "Mark as complete", kind: "text", onPress: markComplete },
      ],
    });

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Button label="Reset" icon="replay" kind="text" onPress={askToReset} className="grow" />
      <Button label="End" icon="stop" kind="text" onPress={askToEnd} className="grow" />
    </View>
  );
}
