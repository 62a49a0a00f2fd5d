import type { AudioStatus } from "expo-audio";

import { type Audio, createClip } from "./clip";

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

export function createTone(audio: Audio, source: number): Tone {
  const { attempt } = audio.edge;
  const clip = createClip(audio, { source, statusEveryMs: STATUS_EVERY_MS, onStatus });
  let playing: Playing | null = null;
  let isRewound = true;
  let playCount = 0;

  /** Rewinding afterwards keeps the wait for a seek out of the next cue. */
  async function rewind(): Promise<void> {
    const countAtStart = playCount;
    playing?.start();
    playing = null;
    const { worked } = await attempt("rewind a tone", () => {
      // After a call iOS resumes a tone that it cut, and nothing but silence can prevent that.
      clip.player().volume = 0;
      // Without the pause, Android would play the tone again from the start.
      clip.player().pause();
      return clip.player().seekTo(0);
    });
    if (playCount === countAtStart) isRewound = worked;
  }

  function onStatus({ playing: isSounding, didJustFinish, currentTime, error }: AudioStatus): void {
    if (error || !playing) {
      // Unasked, it can only be running out in silence.
      if (error || isSounding) isRewound = false;
      playing?.fail(new Error(error ?? undefined));
      playing = null;
      return;
    }
    playing.hasStarted ||= isSounding || didJustFinish;
    if (!playing.hasStarted) return;
    playing.start();
    if (!isSounding && currentTime > 0) void rewind();
  }

  async function play(): Promise<boolean> {
    const afresh = !isRewound;
    const count = (playCount += 1);
    isRewound = false;
    const begin = (): Promise<void> =>
      new Promise((start, fail) => {
        playing = { start, fail, hasStarted: false };
        clip.play({ afresh, loop: false });
      });
    const { worked } = await attempt("play a tone", begin, { deadlineMs: START_DEADLINE_MS });
    // So that it cannot start late, and is loaded afresh next time.
    if (!worked && count === playCount) {
      void rewind();
      playCount += 1;
    }
    return worked;
  }

  return { play, stop: () => void (playing && rewind()) };
}
