import type { SpeechOptions } from "expo-speech";

import type { AudioSystem } from "./audio-system";
import type { Bridge } from "./bridge";
import { IS_ANDROID, type System, type Timer } from "./system";

/** A slow voice: about 130 words a minute. */
const speakingMs = (words: string): number => 200 + words.length * 75;

interface Utterance {
  readonly words: string;
  readonly options: SpeechOptions;
  readonly process: object | null;
}

export class SpeechEngine {
  /** A dead engine calls nothing back. */
  isDead = false;
  /** As Android's is with the activity. Only a new JS runtime revives it. */
  isShutDown = false;
  /** The utterances that were begun and not finished. */
  readonly cutShort: string[] = [];
  lastEndedAt = -Infinity;

  private queue: Utterance[] = [];
  private timer: Timer | undefined;

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
    private readonly audio: AudioSystem,
  ) {}

  private get isMute(): boolean {
    return this.isDead || this.isShutDown || (!IS_ANDROID && this.system.isInCall);
  }

  private tell({ process, options }: Utterance, event: "onStart" | "onDone" | "onStopped"): void {
    const callback = options[event] as (() => void) | undefined;
    this.system.soon(() => this.system.runInApp(process, () => callback?.()));
  }

  private sayNext(): void {
    const [utterance] = this.queue;
    if (!utterance) return;
    if (this.audio.isAudible()) this.system.perceive("words", utterance.words, "app");
    this.tell(utterance, "onStart");
    this.timer = this.system.nativeTimeout(() => {
      this.queue.shift();
      this.lastEndedAt = this.system.now();
      this.tell(utterance, "onDone");
      this.sayNext();
    }, speakingMs(utterance.words));
  }

  /** Silences it with no word to the app, as a call does on iOS. Returns what was lost. */
  cutOff(): Utterance[] {
    clearTimeout(this.timer);
    if (this.queue[0]) this.cutShort.push(this.queue[0].words);
    return this.queue.splice(0);
  }

  /** What stands in for the functions of expo-speech. */
  readonly api = {
    speak: (words: string, options: SpeechOptions) =>
      this.bridge.command("speak", () => {
        if (options.language !== (IS_ANDROID ? "en" : "en-US")) throw new Error("Unknown language");
        if (this.isMute) return;
        if (this.queue.push({ words, options, process: this.system.process }) === 1) this.sayNext();
      }),
    // Native calls keep their order, so a stop never overtakes the words that follow it.
    stop: async () =>
      this.bridge.command("stopSpeaking", () =>
        this.cutOff().forEach((utterance) => this.tell(utterance, "onStopped")),
      ),
    getAvailableVoicesAsync: () =>
      this.isDead ? new Promise(() => {}) : this.bridge.call("getAvailableVoicesAsync", () => []),
  };
}
