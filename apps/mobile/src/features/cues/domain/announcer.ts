import { type Cue, isBoundary, PAUSE_PHRASE, type Signal } from "@couch-10k/timer";

import type { Clock } from "@/src/lib/clock";
import type { CueHealth, Settings } from "@/src/store/state";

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
  stopWords(): void;
  hush(): void;
  isBusy(): boolean;
}

interface AnnouncerListener {
  onHealth(health: Partial<CueHealth>): void;
  onIdle(): void;
}

interface Words {
  readonly phrases: readonly string[];
  /** A phrase that cannot begin by then is dropped. */
  readonly trueUntil: number;
}

/** Everything begun since the last hush. */
interface Turn {
  isOver: boolean;
  queue: Promise<void> | null;
}

/** Turns cues into words, a tone or a vibration. */
export function createAnnouncer(
  outputs: CueOutputs,
  clock: Clock,
  listener: AnnouncerListener,
): Announcer {
  let current: Turn = { isOver: false, queue: null };
  let isVoiceFailing = false;

  function stopWords(): void {
    current.isOver = true;
    current = { isOver: false, queue: null };
    outputs.stopWords();
    outputs.raiseMusic();
  }

  function hush(): void {
    stopWords();
    outputs.stopTone();
  }

  function enqueue(perform: (turn: Turn) => Promise<unknown>): void {
    const turn = current;
    const queue = (turn.queue?.then(() => perform(turn)) ?? perform(turn)).then(() => {
      if (turn.queue !== queue) return;
      turn.queue = null;
      listener.onIdle();
    });
    turn.queue = queue;
  }

  /** False only if the voice failed: words that are stale or called off need no stand-in. */
  async function say({ phrases, trueUntil }: Words, turn: Turn, afterMs = 0): Promise<boolean> {
    const isWanted = (): boolean => !turn.isOver && clock.now() <= trueUntil;
    if (!isWanted()) return true;
    outputs.dipMusic();
    if (afterMs > 0) await clock.wait(afterMs);
    let failedAt: number | null = null;
    for (const [index, phrase] of phrases.entries()) {
      if (!isWanted() || failedAt !== null) break;
      if (!(await outputs.speak(phrase))) failedAt = index;
    }
    if (turn.isOver) return true;
    outputs.raiseMusic();
    isVoiceFailing = failedAt === 0;
    listener.onHealth({ voiceFailed: isVoiceFailing });
    return !isVoiceFailing;
  }

  async function playTone(signal: Signal, occasion: Occasion, turn: Turn): Promise<boolean> {
    const hasPlayed = await outputs.playTone(signal);
    if (turn.isOver) return true;
    listener.onHealth({ toneFailed: !hasPlayed });
    if (!hasPlayed) occasion.onRefused?.();
    return hasPlayed;
  }

  async function signalChange(
    signal: Signal,
    words: Words,
    occasion: Occasion,
    turn: Turn,
  ): Promise<void> {
    const { soundOn, voiceOn, isForeground } = occasion;
    // In the pocket the media volume may be zero, so there a boundary always vibrates.
    const pocketVibration = isForeground ? null : outputs.vibrate(signal);
    // A voice that failed last time is not waited for again.
    const tone = soundOn || (voiceOn && isVoiceFailing) ? playTone(signal, occasion, turn) : null;

    const byWords = async (): Promise<boolean> =>
      voiceOn && say(words, turn, tone ? WORDS_AFTER_TONE_MS : 0);
    const byTone = async (): Promise<boolean> =>
      tone ?? (voiceOn && playTone(signal, occasion, turn));
    // The phone's settings may have stopped the one in the pocket, so that never counts as felt.
    const byVibration = async (): Promise<boolean> => isForeground && outputs.vibrate(signal);

    // Each stands in for those before it, and a notification for all three.
    const gotThrough = (await byWords()) || (await byTone()) || (await byVibration());
    if (!gotThrough && !turn.isOver) occasion.onRefused?.();
    await pocketVibration;
  }

  return {
    announce(cues, occasion) {
      const signal = cues.find(isBoundary)?.signal;
      const words = {
        phrases: cues.flatMap((cue) => cue.phrases),
        trueUntil: clock.now() + Math.max(...cues.map((cue) => cue.trueForMs)),
      };
      if (signal) {
        hush();
        enqueue((turn) => signalChange(signal, words, occasion, turn));
      } else if (occasion.voiceOn && cues.length > 0) {
        enqueue((turn) => say(words, turn));
      }
    },
    confirmPause({ voiceOn }) {
      hush();
      enqueue(async (turn) => {
        const words = { phrases: [PAUSE_PHRASE], trueUntil: Infinity };
        if (!voiceOn || !(await say(words, turn))) await outputs.vibrate("pause");
      });
    },
    stopWords,
    hush,
    isBusy: () => current.queue !== null,
  };
}
