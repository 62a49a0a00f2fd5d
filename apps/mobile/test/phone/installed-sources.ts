import { readFileSync } from "node:fs";
import path from "node:path";

const sourceOf = (library: string, file: string): string =>
  readFileSync(path.join(require.resolve(`${library}/package.json`), "..", file), "utf8");

const KOTLIN = "android/src/main/java/expo/modules";
const audio = sourceOf("expo-audio", `${KOTLIN}/audio/AudioModule.kt`);
const speech = sourceOf("expo-speech", `${KOTLIN}/speech/SpeechModule.kt`);
const storage = sourceOf("@react-native-async-storage/async-storage", "ios/RNCAsyncStorage.mm");

/** What the patches change, read from the sources: without them, this phone has the faults. */
export const INSTALLED = {
  speechEndsWithActivity: speech.includes("OnActivityDestroys"),
  acceptsDelayedFocus: audio.includes("setAcceptsDelayedFocusGain(true)"),
  keepsLostFocus: /fun releaseAudioFocus\(\) \{\s*if \(!focusAcquired\)/.test(audio),
  pauseReleasesFocus: /player\.ref\.pause\(\)\s*if \(shouldReleaseFocus\(\)\)/.test(audio),
  forgetsUnreadableFile: !storage.includes("} else if (!*errorOut) {"),
  movesShortTextOutOfFile: storage.includes("if (value.length <= RCTInlineValueThreshold) {"),
};
