import { formatDuration } from "@couch-10k/plan";
import type { PlacedInterval } from "@couch-10k/timer";
import { type ReactElement, useState } from "react";
import { type ScaledSize, useWindowDimensions, View } from "react-native";

import { AppText } from "@/src/components/app-text";
import { useTrainerState } from "@/src/store/trainer-context";

const MARGINS = 40;
/** In ems, for Inter's bold tabular figures. */
const DIGIT_WIDTH = 0.66;
const COLON_WIDTH = 0.3;
const LINE_HEIGHT = 1.2;
const SHORT_SCREEN = 640;

/** On a short screen it gives way, so that nothing scrolls, unless the runner needs large text. */
const smallestSize = ({ height, fontScale }: ScaledSize): number =>
  height < SHORT_SCREEN && fontScale <= 1 ? 45 : 80;

/** As wide as the screen, or as tall as the room that the rest of the Timer leaves it. */
export function Countdown({ interval }: { interval: PlacedInterval }): ReactElement {
  const secondsLeft = useTrainerState((state) => interval.endSec - state.elapsedSec);
  const screen = useWindowDimensions();
  // Sized for the interval's full length, so that it does not jump at 9:59.
  const ems = (formatDuration(interval.seconds).length - 1) * DIGIT_WIDTH + COLON_WIDTH;
  const maxHeight = Math.floor(((screen.width - MARGINS) / ems) * LINE_HEIGHT);
  const [room, setRoom] = useState(maxHeight);
  const lineHeight = Math.min(room, maxHeight);
  return (
    <View
      onLayout={({ nativeEvent }) => setRoom(Math.round(nativeEvent.layout.height))}
      className="grow self-stretch"
      style={{ minHeight: smallestSize(screen) * LINE_HEIGHT, maxHeight }}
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
