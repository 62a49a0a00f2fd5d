import { isRunningInExpoGo } from "expo";
import { type InterruptionMode, setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import type { Edge } from "@/src/lib/edge";

/** What all the app's sounds share. */
export interface SharedAudio {
  readonly edge: Edge;
  /** Whether the runner's music dips while any of the app's players plays. */
  readonly doPlayersDip: boolean;
  /**
   * With no mode set, Android pauses the music and iOS obeys the mute switch. So no sound is made
   * until the mode has been tried. After that, a cue comes first.
   */
  readonly maySound: () => boolean;
}

/** With every field, since the native defaults are not the documented ones (AudioRecords.swift:3). */
export const setAudioMode = (interruptionMode: InterruptionMode): Promise<void> =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode,
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
  });

export function setUpAudio(edge: Edge): SharedAudio {
  // Only the patched expo-audio is sure to raise the music again.
  const doPlayersDip = Platform.OS === "android" && !isRunningInExpoGo();
  let wasTried = false;
  void edge
    .insist("set the audio mode", () => setAudioMode(doPlayersDip ? "duckOthers" : "mixWithOthers"))
    .then(() => (wasTried = true));
  return { edge, doPlayersDip, maySound: () => wasTried };
}
