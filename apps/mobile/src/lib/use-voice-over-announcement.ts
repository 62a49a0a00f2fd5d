import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Gives VoiceOver what `aria-live`, which iOS lacks, gives Android and the web. */
export function useVoiceOverAnnouncement(message: string): void {
  useEffect(() => {
    if (Platform.OS === "ios") AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
