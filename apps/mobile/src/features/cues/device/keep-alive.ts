import { Platform } from "react-native";

import quietTrack from "@/assets/sounds/heartbeat.wav";
import { createRetry } from "@/src/lib/retry";

import type { KeepAlive, KeepAliveListener } from "../domain/ports";
import { holdBackgroundTask } from "./background-task";
import { createClip } from "./clip";
import { usesLoop } from "./loop.json";
import { NO_KEEP_ALIVE } from "./no-keep-alive";
import type { SharedAudio } from "./shared-audio";

/** iOS runs timers while audio plays. A hidden page may not, so there the beats are the clock. */
const BEAT_EVERY_MS = Platform.OS === "web" ? 250 : 2000;

/** On iOS and the web: a near-silent loop, whose status events are the beats. */
export function createKeepAlive(audio: SharedAudio, listener: KeepAliveListener): KeepAlive {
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
  let wasPlaying = false;

  function beat(isPlaying: boolean): void {
    if (isPlaying) reload.reset();
    // A new one each time, since a long interruption uses the last one up.
    if (isPlaying && !wasPlaying) {
      void attempt("begin the background task", () => holdBackgroundTask(true));
    }
    wasPlaying = isPlaying;
    listener.onBeat(isPlaying);
  }

  function play(): void {
    if (clip.isPlaying()) return;
    clip.play({ afresh: false });
    reload.later();
  }

  async function renew(): Promise<void> {
    // No failure: a launch in mid-run gets here first, and the next try is a second away.
    if (!audio.maySound()) return;
    const { worked } = await attempt("play the loop", play);
    // The library tells of an interruption in no other way (AudioModule.swift:213).
    if (!worked) listener.onInterrupted();
    beat(clip.isPlaying());
  }

  return {
    isAudio: true,
    renew: () => void renew(),
    rest() {
      reload.reset();
      clip.silence();
      wasPlaying = false;
      void attempt("end the background task", () => holdBackgroundTask(false));
    },
    // The lock screen stays with the runner's music.
    show: () => {},
  };
}
