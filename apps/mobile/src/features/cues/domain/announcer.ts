import { type Cue, isBoundary, type Signal } from "@couch-10k/timer";

import type { Settings } from "@/src/store/state";

import type { CueOutputs } from "./ports";

/** A cue later than this would mislead, so it is dropped. */
export const STALE_AFTER_MS = 3000;

/** The words wait for the tone, which would drown them. */
const WORDS_AFTER_TONE_MS = 500;

/** When each pulse comes, in ms: a flurry to run, two slow knocks to walk, both to finish. */
const PULSES: Record<Signal, readonly number[]> = {
  run: [0, 120, 240, 360, 480],
  walk: [0, 500],
  finish: [0, 120, 240, 700, 1200],
};

interface Step {
  readonly at: number;
  readonly perform: () => void;
}

export interface Announcer {
  /** Gives cues that are due together, in place of whatever was still to come. */
  announce(cues: readonly Cue[], settings: Settings, now: number): void;
  /** Carries a cue on. Ticks drive this because timers stop in Android's background. */
  advance(now: number): void;
  nextStepAt(): number;
  hush(): void;
}

/** Turns cues into a tone, words or haptics. Its times are those of the monotonic clock. */
export function createAnnouncer(outputs: CueOutputs): Announcer {
  let steps: Step[] = [];

  function hush(): void {
    steps = [];
    outputs.stopSpeaking();
  }

  function advance(now: number): void {
    const due = steps.filter(({ at }) => at <= now && now - at <= STALE_AFTER_MS);
    steps = steps.filter(({ at }) => at > now);
    for (const { perform } of due) {
      try {
        perform();
      } catch {
        // A tone that the system refuses must not cost the words, or any later cue.
      }
    }
  }

  function stepsFor(cues: readonly Cue[], { soundOn, voiceOn }: Settings, now: number): Step[] {
    const signal = cues.find(isBoundary)?.signal;
    if (!soundOn && !voiceOn) {
      return signal ? PULSES[signal].map((ms) => ({ at: now + ms, perform: outputs.pulse })) : [];
    }
    const tone = signal && soundOn ? [{ at: now, perform: () => outputs.playTone(signal) }] : [];
    const at = now + (tone.length > 0 ? WORDS_AFTER_TONE_MS : 0);
    const speech = cues.map(({ words }) => ({ at, perform: () => outputs.speak(words) }));
    return voiceOn ? [...tone, ...speech] : tone;
  }

  return {
    announce(cues, settings, now) {
      hush();
      steps = stepsFor(cues, settings, now);
      advance(now);
    },
    advance,
    nextStepAt: () => steps[0]?.at ?? Infinity,
    hush,
  };
}
