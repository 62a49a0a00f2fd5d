import { type ReactElement, useEffect, useRef } from "react";
import { AccessibilityInfo, View } from "react-native";

import type { OverlayWindowProps } from "./overlay-window";

/** Not a Modal, which iOS refuses to present, for good, while the store page is open over the app. */
export function OverlayWindow({ onClose, children }: OverlayWindowProps): ReactElement {
  const view = useRef<View>(null);
  useEffect(() => {
    if (view.current) AccessibilityInfo.sendAccessibilityEvent(view.current, "focus");
  }, []);

  return (
    <View
      ref={view}
      // View.js does not translate `aria-modal`.
      accessibilityViewIsModal
      collapsable={false}
      onAccessibilityEscape={onClose}
      className="absolute inset-0"
    >
      {children}
    </View>
  );
}
