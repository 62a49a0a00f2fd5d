import { setAudioModeAsync } from "expo-audio";

import type { Edge } from "@/src/lib/edge";

/**
 * Left unset, Android pauses the music and iOS obeys the mute switch. So no sound is made until
 * the function returned says that the mode has been tried. After that, a cue comes first.
 */
export function setAudioMode(edge: Edge): () => boolean {
  let wasTried = false;
  const setMode = (): Promise<void> =>
    setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      // On neither system can the end of a duck be promised. See docs/cues.md.
      interruptionMode: "mixWithOthers",
      shouldRouteThroughEarpiece: false,
      allowsRecording: false,
      allowsBackgroundRecording: false,
    });
  void edge.insist("set the audio mode", setMode).then(() => (wasTried = true));
  return () => wasTried;
}
