import { Platform } from "react-native";

import loopTrack from "@/assets/sounds/heartbeat.wav";

import type { KeepAlive, KeepAliveListener } from "../domain/ports";
import { type Audio, createClip } from "./clip";
import { NO_KEEP_ALIVE } from "./no-keep-alive";

/** Set to false if App Review objects to the quiet track. See docs/releasing.md. */
const USES_LOOP: boolean = true;

/** iOS runs timers while audio plays. A hidden page may not, so there the beats are the clock. */
const BEAT_EVERY_MS = Platform.OS === "web" ? 250 : 2000;

/** On iOS and the web: a near-silent loop, whose status events are the beats. */
export function createKeepAlive(audio: Audio, { onBeat }: KeepAliveListener): KeepAlive {
  if (!USES_LOOP) return NO_KEEP_ALIVE;
  const { attempt } = audio.edge;
  const clip = createClip(audio, {
    source: loopTrack,
    statusEveryMs: BEAT_EVERY_MS,
    onStatus: ({ playing }) => onBeat(playing),
  });
  let wasStarted = false;

  async function renew(): Promise<void> {
    // No failure: a launch in mid-run gets here first, and the next try is a second away.
    if (!audio.maySound()) return;
    const found = await attempt("play the loop", () => {
      if (clip.player().currentStatus.playing) return true;
      clip.play({ afresh: wasStarted, loop: true });
      wasStarted = true;
      return false;
    });
    onBeat(found.worked && found.value);
  }

  return {
    isAudio: true,
    renew: () => void renew(),
    rest() {
      wasStarted = false;
      void attempt("pause the loop", () => clip.player().pause());
    },
    // The lock screen stays with the runner's music.
    show: () => {},
  };
}
