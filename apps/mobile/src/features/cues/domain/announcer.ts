import { type Cue, isBoundary, PAUSE_PHRASE, type Signal } from "@couch-10k/timer";

import type { Clock } from "@/src/lib/clock";
import type { Settings } from "@/src/store/state";

import { STALE_AFTER_MS } from "./due-cues";
import type { CueOutputs } from "./ports";

/** The words wait for the tone, which would drown them. */
const WORDS_AFTER_TONE_MS = 500;

export interface Occasion extends Settings {
  readonly isForeground: boolean;
  /** The cue that is switched on did not get through, so a notification should stand in. */
  readonly onRefused?: () => void;
}

export interface Announcer {
  /** Gives cues that are due together. A boundary cuts in, while remarks wait their turn. */
  announce(cues: readonly Cue[], occasion: Occasion): void;
  confirmPause(settings: Settings): void;
  hush(): void;
  isBusy(): boolean;
}

interface AnnouncerListener {
  onTone(hasPlayed: boolean): void;
  onIdle(): void;
}

/** Everything begun since the last hush. */
interface Turn {
  isOver: boolean;
  queue: Promise<void> | null;
}

/** Turns cues into a tone, words or a vibration, each standing in for the one before it. */
export function createAnnouncer(
  outputs: CueOutputs,
  clock: Clock,
  listener: AnnouncerListener,
): Announcer {
  let current: Turn = { isOver: false, queue: null };
  let isVoiceFailing = false;

  function hush(): void {
    current.isOver = true;
    current = { isOver: false, queue: null };
    outputs.stop();
  }

  function enqueue(perform: (turn: Turn) => Promise<void>): void {
    const turn = current;
    const queue = (turn.queue?.then(() => perform(turn)) ?? perform(turn)).then(() => {
      if (turn.queue !== queue) return;
      turn.queue = null;
      listener.onIdle();
    });
    turn.queue = queue;
  }

  /** False only if the voice failed: words that are stale or called off need no stand-in. */
  async function say(phrases: readonly string[], dueAt: number, turn: Turn): Promise<boolean> {
    if (clock.now() - dueAt > STALE_AFTER_MS) return true;
    for (const [index, phrase] of phrases.entries()) {
      if (turn.isOver) break;
      const wasSpoken = await outputs.speak(phrase);
      if (turn.isOver) break;
      isVoiceFailing = !wasSpoken;
      if (!wasSpoken) return index > 0;
    }
    return true;
  }

  async function playTone(signal: Signal, occasion: Occasion, turn: Turn): Promise<boolean> {
    const hasPlayed = await outputs.playTone(signal);
    if (turn.isOver) return true;
    listener.onTone(hasPlayed);
    if (!hasPlayed) occasion.onRefused?.();
    return hasPlayed;
  }

  /** The tone and the words. False if neither got through, or neither is switched on. */
  async function sound(
    signal: Signal,
    phrases: readonly string[],
    occasion: Occasion,
    turn: Turn,
  ): Promise<boolean> {
    const { soundOn, voiceOn } = occasion;
    const dueAt = clock.now();
    // A voice that failed last time is not waited for again.
    const tone = soundOn || (voiceOn && isVoiceFailing) ? playTone(signal, occasion, turn) : null;
    if (!voiceOn) return tone ?? false;
    if (tone) await clock.wait(WORDS_AFTER_TONE_MS);
    return (await say(phrases, dueAt, turn)) || (tone ?? playTone(signal, occasion, turn));
  }

  async function signalChange(
    signal: Signal,
    phrases: readonly string[],
    occasion: Occasion,
    turn: Turn,
  ): Promise<void> {
    // In the pocket the media volume may be zero, so there a boundary vibrates as well.
    const vibration = occasion.isForeground ? null : outputs.vibrate(signal);
    const wasHeard = await sound(signal, phrases, occasion, turn);
    const wasFelt = await (vibration ?? (!wasHeard && outputs.vibrate(signal)));
    if (!wasHeard && !wasFelt && !turn.isOver) occasion.onRefused?.();
  }

  return {
    announce(cues, occasion) {
      const signal = cues.find(isBoundary)?.signal;
      const phrases = cues.flatMap((cue) => cue.phrases);
      const dueAt = clock.now();
      if (signal) {
        hush();
        enqueue((turn) => signalChange(signal, phrases, occasion, turn));
      } else if (occasion.voiceOn && phrases.length > 0) {
        enqueue(async (turn) => void (await say(phrases, dueAt, turn)));
      }
    },
    confirmPause({ voiceOn }) {
      hush();
      enqueue(async (turn) => {
        const wasSaid = voiceOn && (await say([PAUSE_PHRASE], clock.now(), turn));
        if (!wasSaid) await outputs.vibrate("pause");
      });
    },
    hush,
    isBusy: () => current.queue !== null,
  };
}
