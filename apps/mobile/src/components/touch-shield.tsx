import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

import { TOUCH_GUARD_MS } from "@/src/lib/touch";

/**
 * Takes its parent's touches for a moment, so that the second half of a double tap cannot reach
 * what the first half brought or moved. A new key raises it again. Keyboards and screen readers do
 * not act through touches.
 */
export function TouchShield(): ReactElement | null {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), TOUCH_GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View aria-hidden collapsable={false} className="absolute inset-0" /> : null;
}
