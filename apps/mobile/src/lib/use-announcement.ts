import { useEffect, useEffectEvent } from "react";
import { AccessibilityInfo } from "react-native";

/**
 * Has TalkBack or VoiceOver say each new message, unless it comes while muted. A browser needs
 * `aria-live` on the text instead.
 */
export function useAnnouncement(message: string | undefined, { isMuted = false } = {}): void {
  const announce = useEffectEvent((text: string) => {
    if (!isMuted) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
}
