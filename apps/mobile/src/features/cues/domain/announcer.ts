import { type Cue, isBoundary, PAUSE_PHRASE, type Signal, STALE_AFTER_MS } from "@couch-10k/timer";

import type { Clock } from "@/src/lib/clock";
import type { CueHealth, Settings } from "@/src/store/state";

import type { CueOutputs, SpeechOptions } from "./ports";
import { type Activity, createTurns, type Turn } from "./turns";

/** No tone is longer. */
const TONE_MS = 500;
/** Any later, a vibration would not be taken for the answer to a Pause. */
const CONFIRM_WITHIN_MS = STALE_AFTER_MS + 1000;

export interface Occasion extends Settings {
  readonly isForeground: boolean;
  /** The cue that is switched on did not get through, so a notification should stand in. */
  readonly onRefused?: () => void;
}

export interface Announcer {
  /** Gives cues that are due together. A boundary cuts in, while remarks wait their turn. */
  announce(cues: readonly Cue[], occasion: Occasion): void;
  confirmPause(settings: Settings): void;
  /** Tries these again with no volume, to learn whether they still fail. */
  recheck(failing: { tone: boolean; voice: boolean }): void;
  stopWords(): void;
  hush(): void;
  activity(): Activity;
}

interface AnnouncerListener {
  onHealth(health: Partial<CueHealth>): void;
  /** Told of each change that no `announce` or `hush` has made. */
  onActivity(): void;
  /** If so, words that fail say nothing of the voice. */
  isInterrupted(): boolean;
}

interface Words extends SpeechOptions {
  readonly phrases: readonly string[];
}

const isCalledOff = (turn: Turn): boolean => turn.state === "called off";

/** Turns cues into words, a tone or a vibration. */
export function createAnnouncer(
  outputs: CueOutputs,
  clock: Clock,
  listener: AnnouncerListener,
): Announcer {
  const turns = createTurns(listener.onActivity);
  let lastTone: Signal = "walk";
  let isVoiceMissing = false;

  const isWanted = (turn: Turn, until: number): boolean =>
    !isCalledOff(turn) && clock.now() <= until;

  const pauseWords = (): Words => ({
    phrases: [PAUSE_PHRASE],
    trueUntil: clock.now() + STALE_AFTER_MS,
  });

  function stopWords(): void {
    turns.callOffAll();
    outputs.stopWords();
  }

  function hush(): void {
    stopWords();
    outputs.stopTone();
  }

  function noteVoice(isMissing: boolean): void {
    isVoiceMissing = isMissing;
    listener.onHealth({ voiceFailed: isMissing });
  }

  /** Answers whether all were spoken. None follows one that failed: alone, it would mislead. */
  async function say(words: Words, turn: Turn): Promise<boolean> {
    for (const phrase of words.phrases) {
      if (!isWanted(turn, words.trueUntil)) return false;
      const outcome = await outputs.speak(phrase, words);
      if (outcome === "no voice" && !listener.isInterrupted()) noteVoice(true);
      if (outcome !== "spoken") return false;
      noteVoice(false);
    }
    return true;
  }

  async function playTone(signal: Signal, turn: Turn, volume = 1): Promise<boolean> {
    lastTone = signal;
    const hasBegun = await outputs.playTone(signal, volume);
    if (!isCalledOff(turn)) listener.onHealth({ toneFailed: !hasBegun });
    if (hasBegun) await clock.wait(TONE_MS);
    return hasBegun;
  }

  /** A vibration stands in for the tone, and a notification for either. */
  async function signalWithoutWords(signal: Signal, occasion: Occasion, turn: Turn): Promise<void> {
    const { soundOn, voiceOn, isForeground, onRefused } = occasion;
    if (soundOn || voiceOn) {
      const hasPlayed = await playTone(signal, turn);
      if (hasPlayed || isCalledOff(turn)) return;
      onRefused?.();
    }
    // The phone's settings may have stopped the one in the pocket, so that never counts as felt.
    const wasFelt = isForeground && (await outputs.vibrate(signal));
    if (!wasFelt && !isCalledOff(turn)) onRefused?.();
  }

  async function signalChange(
    signal: Signal,
    words: Words,
    occasion: Occasion,
    turn: Turn,
  ): Promise<void> {
    const { soundOn, voiceOn } = occasion;
    const doWordsSuffice = voiceOn && !soundOn && !isVoiceMissing;
    let wordless = doWordsSuffice ? null : signalWithoutWords(signal, occasion, turn);

    function standInForWords(): void {
      if (isWanted(turn, words.trueUntil)) wordless ??= signalWithoutWords(signal, occasion, turn);
    }

    if (voiceOn) {
      // The tone would drown them.
      if (wordless) await clock.wait(TONE_MS);
      const wereSpoken = await say({ ...words, onSlow: standInForWords }, turn);
      if (!wereSpoken) standInForWords();
    }
    await wordless;
  }

  /** The media volume may be zero. Its turn keeps the app alive to the last buzz. */
  function vibrateInPocket(signal: Signal): void {
    const vibration = outputs.vibrate(signal);
    turns.add("silent", () => vibration);
  }

  return {
    announce(cues, occasion) {
      const { soundOn, voiceOn, isForeground } = occasion;
      const signal = cues.find(isBoundary)?.signal;
      const words = {
        phrases: cues.flatMap((cue) => cue.phrases),
        trueUntil: clock.now() + Math.max(...cues.map((cue) => cue.trueForMs)),
      };
      if (signal) {
        hush();
        const kind = soundOn || voiceOn ? "audible" : "silent";
        turns.add(kind, (turn) => signalChange(signal, words, occasion, turn));
        if (!isForeground) vibrateInPocket(signal);
      } else if (voiceOn && cues.length > 0) {
        turns.add("audible", (turn) => say(words, turn));
      }
    },
    confirmPause({ voiceOn }) {
      hush();
      const confirmBy = clock.now() + CONFIRM_WITHIN_MS;
      turns.add(voiceOn ? "audible" : "silent", async (turn) => {
        const wasSpoken = voiceOn && (await say(pauseWords(), turn));
        if (!wasSpoken && isWanted(turn, confirmBy)) await outputs.vibrate("pause");
      });
    },
    recheck({ tone, voice }) {
      if (turns.activity() !== "idle") return;
      if (tone) turns.add("silent", (turn) => playTone(lastTone, turn, 0));
      if (voice) turns.add("silent", (turn) => say({ ...pauseWords(), volume: 0 }, turn));
      listener.onActivity();
    },
    stopWords,
    hush,
    activity: turns.activity,
  };
}
