import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has TalkBack or VoiceOver say each new message. A browser needs `aria-live` on the text instead. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
