import { type AudioPlayer, type AudioStatus, createAudioPlayer } from "expo-audio";

import type { Edge } from "@/src/lib/edge";

export interface Audio {
  readonly edge: Edge;
  readonly maySound: () => boolean;
}

interface ClipOptions {
  readonly source: number;
  readonly statusEveryMs: number;
  readonly onStatus: (status: AudioStatus) => void;
}

/** Both calls throw if the system refuses. */
export interface Clip {
  player(): AudioPlayer;
  /** A player that has failed, run dry or not been rewound plays only if it is loaded afresh. */
  play(options: { afresh: boolean; loop: boolean }): void;
}

/** One sound. Its player is made ahead of time, and again at each use until that has worked. */
export function createClip({ edge, maySound }: Audio, options: ClipOptions): Clip {
  const { source, statusEveryMs, onStatus } = options;
  let made: AudioPlayer | undefined;

  function player(): AudioPlayer {
    if (made) return made;
    made = createAudioPlayer(source, {
      updateInterval: statusEveryMs,
      keepAudioSessionActive: true,
    });
    made.addListener("playbackStatusUpdate", onStatus);
    return made;
  }

  void edge.attempt("load a sound", player);
  return {
    player,
    play({ afresh, loop }) {
      if (!maySound()) throw new Error("The audio mode is not set yet.");
      player().volume = 1;
      if (afresh) player().replace(source);
      player().loop = loop;
      player().play();
    },
  };
}
