import { type ReactElement, useEffect } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useVoiceOverAnnouncement } from "@/src/lib/use-voice-over-announcement";

import { AppText } from "./app-text";

const SHOWN_FOR_MS = 6000;

interface ToastProps {
  message: string;
  onExpire: () => void;
}

/** A snackbar. It sits at the top, because the foot of each screen holds its main control. */
export function Toast({ message, onExpire }: ToastProps): ReactElement {
  useVoiceOverAnnouncement(message);
  useEffect(() => {
    const timer = setTimeout(onExpire, SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [message, onExpire]);

  return (
    <View
      className="pointer-events-none absolute inset-x-4 rounded-xl bg-ink px-4 py-3"
      style={{ top: useSafeAreaInsets().top + 64 }}
    >
      <AppText role="alert" aria-live="assertive" color="page">
        {message}
      </AppText>
    </View>
  );
}
