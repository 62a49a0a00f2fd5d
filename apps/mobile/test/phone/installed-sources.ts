import { readFileSync } from "node:fs";
import path from "node:path";

const sourceOf = (library: string, file: string): string =>
  readFileSync(path.join(require.resolve(`${library}/package.json`), "..", file), "utf8");

const ANDROID = "android/src/main/java";
const STORAGE = "@react-native-async-storage/async-storage";
const NOTIFY_KIT = "react-native-notify-kit";

const audio = sourceOf("expo-audio", `${ANDROID}/expo/modules/audio/AudioModule.kt`);
const player = sourceOf("expo-audio", `${ANDROID}/expo/modules/audio/AudioPlayer.kt`);
const speech = sourceOf("expo-speech", `${ANDROID}/expo/modules/speech/SpeechModule.kt`);
const storage = sourceOf(STORAGE, "ios/RNCAsyncStorage.mm");
const database = sourceOf(
  STORAGE,
  `${ANDROID}/com/reactnativecommunity/asyncstorage/ReactDatabaseSupplier.java`,
);
const service = sourceOf(NOTIFY_KIT, `${ANDROID}/app/notifee/core/ForegroundService.java`);
const receiver = sourceOf(NOTIFY_KIT, `${ANDROID}/app/notifee/core/ReceiverService.java`);

/** What the patches change, read from the sources: without them, this phone has the faults. */
export const INSTALLED = {
  speechEndsWithActivity: speech.includes("OnActivityDestroys"),
  makesSpeechEngineOnce: speech.includes("TextToSpeech by lazy"),
  stopReachesWaitingWords: /"stop"\) \{[^"]*delayedUtterances\.clear/.test(speech),
  keepsMediaSession: !/init \{\s*mediaSession\.release\(\)/.test(player),
  acceptsDelayedFocus: audio.includes("setAcceptsDelayedFocusGain(true)"),
  keepsLostFocus: /fun releaseAudioFocus\(\) \{\s*if \(!focusAcquired\)/.test(audio),
  pauseReleasesFocus: /player\.ref\.pause\(\)\s*if \(shouldReleaseFocus\(\)\)/.test(audio),
  forgetsUnreadableFile: !storage.includes("} else if (!*errorOut) {"),
  movesShortTextOutOfFile: storage.includes("if (value.length <= RCTInlineValueThreshold) {"),
  deletesUnopenedDatabase: /tries > 0\) \{\s*deleteDatabase/.test(database),
  throwsIfUnopened: database.includes("throw lastSQLiteException"),
  tellsOfServiceEnd: service.includes("onDestroy"),
  tellsOfSwipedCard: !receiver.includes("if (ForegroundService.repostIfActive"),
};
