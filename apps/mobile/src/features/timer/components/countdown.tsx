import { formatDuration } from "@couch-10k/plan";
import type { PlacedInterval } from "@couch-10k/timer";
import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";

import { AppText } from "@/src/components/app-text";
import { useTrainerState } from "@/src/store/trainer-context";

const MARGINS = 40;
/** In ems, for Inter's bold tabular figures. */
const DIGIT_WIDTH = 0.66;
const COLON_WIDTH = 0.3;
const SHARE_OF_HEIGHT = 0.18;

export function Countdown({ interval }: { interval: PlacedInterval }): ReactElement {
  const secondsLeft = useTrainerState((state) => interval.endSec - state.elapsedSec);
  const { width, height } = useWindowDimensions();
  // Sized for the interval's full length, so that it does not jump at 9:59.
  const ems = (formatDuration(interval.seconds).length - 1) * DIGIT_WIDTH + COLON_WIDTH;
  const fontSize = Math.floor(Math.min((width - MARGINS) / ems, height * SHARE_OF_HEIGHT));
  return (
    <AppText
      role="timer"
      variant="figure"
      color="on-stage"
      tabular
      style={{ fontSize, lineHeight: fontSize * 1.2 }}
    >
      {formatDuration(secondsLeft)}
    </AppText>
  );
}
