import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import * as Speech from "expo-speech";
import { Platform } from "react-native";

import type { CueOutputs } from "../domain/ports";
import { createTones } from "./audio";

// Android reads "en-US" as an unknown language and falls back to the phone's own.
const LANGUAGE = Platform.OS === "android" ? "en" : "en-US";

export function createOutputs(): CueOutputs {
  // Wakes the speech engine, so that the first words are not late.
  Speech.getAvailableVoicesAsync().catch(() => {});
  return {
    playTone: createTones(),
    speak: (words) => Speech.speak(words, { language: LANGUAGE }),
    stopSpeaking: () => void Speech.stop(),
    pulse: () => void impactAsync(ImpactFeedbackStyle.Heavy),
  };
}
