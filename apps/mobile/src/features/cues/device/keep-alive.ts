import { Platform } from "react-native";

import quietTrack from "@/assets/sounds/heartbeat.wav";
import { createRetry } from "@/src/lib/retry";

import type { KeepAlive, KeepAliveListener } from "../domain/ports";
import { createClip } from "./clip";
import { usesLoop } from "./loop.json";
import { NO_KEEP_ALIVE } from "./no-keep-alive";
import type { SharedAudio } from "./shared-audio";

/** iOS runs timers while audio plays. A hidden page may not, so there the beats are the clock. */
const BEAT_EVERY_MS = Platform.OS === "web" ? 250 : 2000;

/** On iOS and the web: a near-silent loop, whose status events are the beats. */
export function createKeepAlive(audio: SharedAudio, { onBeat }: KeepAliveListener): KeepAlive {
  if (!usesLoop) return NO_KEEP_ALIVE;
  const { attempt, clock } = audio.edge;
  const clip = createClip(audio, {
    source: quietTrack,
    loops: true,
    statusEveryMs: BEAT_EVERY_MS,
    onStatus: ({ playing }) => beat(playing),
  });
  // A loop that has run dry needs a reload, and one that is still loading is set back by it. The
  // two report the same status (AudioUtils.swift:202), so each load gets longer than the last.
  const reload = createRetry(clock, () => {
    void attempt("reload the loop", () => clip.play({ afresh: true }));
  });

  function beat(isPlaying: boolean): void {
    if (isPlaying) reload.reset();
    onBeat(isPlaying);
  }

  function play(): void {
    clip.play({ afresh: false });
    reload.later();
  }

  async function renew(): Promise<void> {
    // No failure: a launch in mid-run gets here first, and the next try is a second away.
    if (!audio.maySound()) return;
    await attempt("play the loop", () => clip.isPlaying() || play());
    beat(clip.isPlaying());
  }

  return {
    isAudio: true,
    renew: () => void renew(),
    rest() {
      reload.reset();
      clip.silence();
    },
    // The lock screen stays with the runner's music.
    show: () => {},
  };
}
