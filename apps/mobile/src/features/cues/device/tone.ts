import type { AudioStatus } from "expo-audio";

import { createClip } from "./clip";
import type { SharedAudio } from "./shared-audio";

const STATUS_EVERY_MS = 250;
const START_DEADLINE_MS = 1500;

export interface Tone {
  /** Answers whether the player was seen to start, or was stopped before it could. */
  play(volume: number): Promise<boolean>;
  stop(): void;
}

type State =
  | { readonly name: "ready" }
  | { readonly name: "starting"; succeed(): void; fail(error: Error): void }
  | { readonly name: "sounding" }
  | { readonly name: "rewinding" }
  /** It plays only if it is loaded afresh. */
  | { readonly name: "spoilt" };

export function createTone(audio: SharedAudio, source: number): Tone {
  const { attempt } = audio.edge;
  const clip = createClip(audio, { source, statusEveryMs: STATUS_EVERY_MS, onStatus });
  let state: State = { name: "ready" };

  /** Rewinding now keeps the wait for a seek out of the next cue. */
  async function rewind(): Promise<void> {
    const rewinding: State = { name: "rewinding" };
    state = rewinding;
    // First, or Android would play the tone again from the start.
    clip.silence();
    const { worked } = await attempt("rewind a tone", clip.rewind);
    // A seek that answers after a play or a failure counts for nothing.
    if (state === rewinding) state = { name: worked ? "ready" : "spoilt" };
  }

  function spoil(): void {
    state = { name: "spoilt" };
    // So that it cannot start late.
    clip.silence();
  }

  function onStatus({ playing, didJustFinish, currentTime, error }: AudioStatus): void {
    if (error) {
      if (state.name === "starting") state.fail(new Error(error));
      return spoil();
    }
    if (state.name === "starting" && (playing || didJustFinish)) {
      state.succeed();
      state = { name: "sounding" };
    }
    const hasStopped = !playing && currentTime > 0;
    if (state.name === "sounding" && hasStopped) void rewind();
    // After a call iOS restarts the tone that it cut (AudioModule.swift:678).
    else if (state.name !== "sounding" && playing) spoil();
  }

  function start(volume: number): Promise<void> {
    const afresh = state.name !== "ready";
    return new Promise((succeed, fail) => {
      state = { name: "starting", succeed, fail };
      clip.play({ afresh, volume });
    });
  }

  return {
    async play(volume) {
      const { worked } = await attempt("play a tone", () => start(volume), START_DEADLINE_MS);
      if (!worked) spoil();
      return worked;
    },
    stop() {
      if (state.name === "starting") state.succeed();
      if (state.name === "starting" || state.name === "sounding") void rewind();
    },
  };
}
