import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ComponentProps, ReactElement } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { logFailure } from "@/src/lib/log";

import { Touchable } from "./touchable";

const LONG_PRESS_MS = 500;

export interface LongPressAction {
  label: string;
  perform: () => void;
}

interface LongPressableProps extends ComponentProps<typeof Touchable> {
  /** What a long press does. Without it, a long press gives a short haptic and nothing else. */
  longPressAction: LongPressAction | null;
}

const refuse = (): void =>
  void impactAsync(ImpactFeedbackStyle.Light).catch((error) => logFailure("give a haptic", error));

/** A control that also takes a long press, which screen readers get as a named action. */
export function LongPressable({
  longPressAction: action,
  ...props
}: LongPressableProps): ReactElement {
  const longPress = Gesture.LongPress()
    .minDuration(LONG_PRESS_MS)
    .runOnJS(true)
    .onStart(action?.perform ?? refuse)
    .withTestId(props.label);
  return (
    <GestureDetector gesture={longPress} touchAction="manipulation">
      <Touchable
        {...props}
        accessibilityActions={action ? [{ name: "longpress", label: action.label }] : []}
        onAccessibilityAction={action?.perform}
        // A browser does not cancel the tap when the gesture starts, so it is given up just before.
        delayLongPress={LONG_PRESS_MS - 60}
        onLongPress={() => {}}
      />
    </GestureDetector>
  );
}
