import { type AudioPlayer, type AudioStatus, createAudioPlayer } from "expo-audio";

import type { SharedAudio } from "./shared-audio";

interface ClipOptions {
  readonly source: number;
  readonly loops?: boolean;
  readonly statusEveryMs: number;
  readonly onStatus?: (status: AudioStatus) => void;
}

export interface Clip {
  /**
   * Throws if the system refuses. A player that has failed, run dry or not been rewound plays
   * only if it is loaded afresh.
   */
  play(options: { afresh: boolean; volume?: number }): void;
  isPlaying(): boolean;
  silence(): void;
  rewind(): Promise<void>;
}

/** One sound. Its player is made ahead of time, and again at each play until that has worked. */
export function createClip({ edge, maySound }: SharedAudio, options: ClipOptions): Clip {
  const { source, loops = false, statusEveryMs, onStatus } = options;
  let made: AudioPlayer | undefined;

  function player(): AudioPlayer {
    if (made) return made;
    made = createAudioPlayer(source, {
      updateInterval: statusEveryMs,
      keepAudioSessionActive: true,
    });
    if (onStatus) made.addListener("playbackStatusUpdate", onStatus);
    return made;
  }

  void edge.attempt("load a sound", player);
  return {
    play({ afresh, volume = 1 }) {
      if (!maySound()) throw new Error("The audio mode is not set yet.");
      player().volume = volume;
      if (afresh) player().replace(source);
      player().loop = loops;
      player().play();
    },
    // On the web, `playing` is true even after a refusal (AudioPlayer.web.ts:128).
    isPlaying: () => made?.currentStatus.playing ?? false,
    silence() {
      if (!made) return;
      // After a call iOS resumes what the call cut, paused or not (AudioModule.swift:618).
      made.volume = 0;
      made.pause();
    },
    rewind: () => player().seekTo(0),
  };
}
