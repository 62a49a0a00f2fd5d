import { formatDuration } from "@couch-10k/plan";
import type { PlacedInterval } from "@couch-10k/timer";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { useTrainerState } from "@/src/store/trainer-context";

import { type ScreenHeight, useScreenHeight } from "../use-screen-height";

const MARGINS = 40;
/** In ems, for Inter's bold tabular figures. */
const DIGIT_WIDTH = 0.66;
const COLON_WIDTH = 0.3;
const LINE_HEIGHT = 1.2;

/** On a short screen it gives way, so that nothing scrolls, unless the runner needs large text. */
function smallestSize(height: ScreenHeight, fontScale: number): number {
  if (height === "split") return 60;
  return height === "short" && fontScale <= 1 ? 45 : 80;
}

/** As wide as the screen, or as tall as the room that the rest of the Timer leaves it. */
export function Countdown({ interval }: { interval: PlacedInterval }): ReactElement {
  const secondsLeft = useTrainerState((state) => interval.endSec - state.elapsedSec);
  const screen = useWindowDimensions();
  const smallest = smallestSize(useScreenHeight(), screen.fontScale);
  // Sized for the interval's full length, so that it does not jump at 9:59.
  const ems = (formatDuration(interval.seconds).length - 1) * DIGIT_WIDTH + COLON_WIDTH;
  const maxHeight = Math.floor(((screen.width - MARGINS) / ems) * LINE_HEIGHT);
  const [room, setRoom] = useState(maxHeight);
  const lineHeight = Math.min(room, maxHeight);
  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(Math.round(nativeEvent.layout.height))}
      className="grow self-stretch"
      style={{ minHeight: smallest * LINE_HEIGHT, maxHeight }}
    >
      <AppText
        role="timer"
        variant="figure"
        color="on-stage"
        tabular
        className="absolute inset-x-0 text-center"
        style={{ fontSize: Math.floor(lineHeight / LINE_HEIGHT), lineHeight }}
      >
        {formatDuration(secondsLeft)}
      </AppText>
    </View>
  );
}
