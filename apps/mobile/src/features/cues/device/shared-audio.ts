import { isRunningInExpoGo } from "expo";
import { setAudioModeAsync } from "expo-audio";
import { Platform } from "react-native";

import type { Edge } from "@/src/lib/edge";

/** What all the app's sounds share. */
export interface SharedAudio {
  readonly edge: Edge;
  /** Whether the runner's music dips while any of the app's players plays. */
  readonly dipsMusic: boolean;
  /**
   * With no mode set, Android pauses the music and iOS obeys the mute switch. So no sound is made
   * until the mode has been tried. After that, a cue comes first.
   */
  readonly maySound: () => boolean;
}

export function setUpAudio(edge: Edge): SharedAudio {
  // Only the patched expo-audio is sure to raise the music again. On iOS that would stop the loop.
  const dipsMusic = Platform.OS === "android" && !isRunningInExpoGo();
  let wasTried = false;
  const setMode = (): Promise<void> =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: dipsMusic ? "duckOthers" : "mixWithOthers",
      shouldRouteThroughEarpiece: false,
      allowsRecording: false,
      allowsBackgroundRecording: false,
    });
  void edge.insist("set the audio mode", setMode).then(() => (wasTried = true));
  return { edge, dipsMusic, maySound: () => wasTried };
}
