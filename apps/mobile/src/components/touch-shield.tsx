import { type ReactElement, useEffect, useState } from "react";
import { View } from "react-native";

const SHIELD_MS = 350;

/**
 * Takes the touches for a moment after it mounts, so that the second half of a double tap cannot
 * reach what the first half brought. Keyboards and screen readers do not act through touches.
 */
export function TouchShield(): ReactElement | null {
  const [isUp, setIsUp] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsUp(false), SHIELD_MS);
    return () => clearTimeout(timer);
  }, []);
  return isUp ? <View aria-hidden collapsable={false} className="absolute inset-0" /> : null;
}
