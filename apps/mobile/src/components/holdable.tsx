import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { ComponentProps, ReactElement } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Touchable } from "./touchable";

const HOLD_MS = 500;

export interface Hold {
  label: string;
  onHold: () => void;
}

interface HoldableProps extends ComponentProps<typeof Touchable> {
  /** What a long press does. Without it, a long press gives a short haptic and nothing else. */
  hold: Hold | null;
}

const refuse = (): void => void impactAsync(ImpactFeedbackStyle.Light);

/** A control that also takes a long press, which screen readers get as a named action. */
export function Holdable({ hold, ...props }: HoldableProps): ReactElement {
  const longPress = Gesture.LongPress()
    .minDuration(HOLD_MS)
    .runOnJS(true)
    .onStart(hold?.onHold ?? refuse)
    .withTestId(props.label);
  return (
    <GestureDetector gesture={longPress} touchAction="manipulation">
      <Touchable
        {...props}
        accessibilityActions={hold ? [{ name: "longpress", label: hold.label }] : []}
        onAccessibilityAction={hold?.onHold}
        // A browser does not cancel the tap when the gesture starts, so it is given up just before.
        delayLongPress={HOLD_MS - 60}
        onLongPress={() => {}}
      />
    </GestureDetector>
  );
}
