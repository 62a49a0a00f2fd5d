import { type ReactElement, useRef } from "react";
import { AccessibilityInfo, Modal, View } from "react-native";

import type { OverlayWindowProps } from "./overlay-window";

/** Modal.js gives its window no label, so TalkBack is taken to a view that has one. */
export function OverlayWindow({ name, onClose, children }: OverlayWindowProps): ReactElement {
  const view = useRef<View>(null);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onShow={() => view.current && AccessibilityInfo.sendAccessibilityEvent(view.current, "focus")}
      onRequestClose={onClose}
    >
      <View ref={view} aria-label={name} collapsable={false} className="flex-1">
        {children}
      </View>
    </Modal>
  );
}
