import type { AudioStatus } from "expo-audio";

import { createClip } from "./clip";
import type { SharedAudio } from "./shared-audio";

const STATUS_EVERY_MS = 250;
const START_DEADLINE_MS = 1500;

export interface Tone {
  /** Answers whether the player was seen to start. */
  play(): Promise<boolean>;
  stop(): void;
}

interface Playing {
  readonly start: () => void;
  readonly fail: (error: Error) => void;
  hasStarted: boolean;
}

export function createTone(audio: SharedAudio, source: number): Tone {
  const { attempt } = audio.edge;
  const clip = createClip(audio, { source, statusEveryMs: STATUS_EVERY_MS, onStatus });
  let playing: Playing | null = null;
  /** A play or a failure drops it, so that a seek which answers after either counts for nothing. */
  let rewind: { isDone: boolean } | null = { isDone: true };

  /** Rewinding now keeps the wait for a seek out of the next cue. */
  async function stopAndRewind(): Promise<void> {
    playing?.start();
    playing = null;
    // First, or Android would play the tone again from the start.
    clip.silence();
    const thisRewind = { isDone: false };
    rewind = thisRewind;
    thisRewind.isDone = (await attempt("rewind a tone", clip.rewind)).worked;
  }

  /** So that it cannot start late, and is loaded afresh next time. */
  function giveUp(): void {
    playing = null;
    rewind = null;
    clip.silence();
  }

  function onStatus({ playing: isSounding, didJustFinish, currentTime, error }: AudioStatus): void {
    if (error) playing?.fail(new Error(error));
    if (error || (isSounding && !playing)) giveUp();
    if (!playing) return;
    playing.hasStarted ||= isSounding || didJustFinish;
    if (!playing.hasStarted) return;
    playing.start();
    if (!isSounding && currentTime > 0) void stopAndRewind();
  }

  async function play(): Promise<boolean> {
    const afresh = !rewind?.isDone;
    rewind = null;
    const begin = (): Promise<void> =>
      new Promise((start, fail) => {
        playing = { start, fail, hasStarted: false };
        clip.play({ afresh });
      });
    const { worked } = await attempt("play a tone", begin, START_DEADLINE_MS);
    if (!worked) giveUp();
    return worked;
  }

  return { play, stop: () => void (playing && stopAndRewind()) };
}
