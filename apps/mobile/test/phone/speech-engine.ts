import type { SpeechOptions } from "expo-speech";

import type { AudioSystem } from "./audio-system";
import type { Bridge } from "./bridge";
import { INSTALLED } from "./installed-sources";
import { IS_ANDROID, type System, type Timer } from "./system";

/** A slow voice: about 130 words a minute. */
export const speakingMs = (words: string): number => 200 + words.length * 75;
export const SPEECH_START_MS = 40;
const NEW_ENGINE_MS = 900;

interface Utterance {
  readonly words: string;
  readonly options: SpeechOptions;
  readonly process: object | null;
  hasBegun: boolean;
}

export class SpeechEngine {
  /** With no working engine, Android reports an error and iOS nothing. */
  isDead = false;
  /** As Android's is once it has been shut down. It calls nothing back. */
  isShutDown = false;
  /** The next utterance sticks at this point, and all later ones wait behind it until a stop. */
  stallsAt: "start" | "end" | null = null;
  /** Android's engine, once it has failed to start or an update has unbound it. */
  breakdown: "failed" | "unbound" | null = null;
  /** Each utterance begins and then reports an error, as a voice that needs the network does. */
  failsAfterStart = false;
  /** Until then words wait for the engine. */
  wakesAt = 0;
  /** The utterances that were begun and not finished. */
  readonly cutShort: string[] = [];
  lastEndedAt = -Infinity;

  private queue: Utterance[] = [];
  private waitingForEngine: Utterance[] = [];
  private timer: Timer | undefined;

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
    private readonly audio: AudioSystem,
  ) {
    audio.onSessionEnd = () => this.interrupt();
  }

  private tell(
    { process, options }: Utterance,
    event: "onStart" | "onDone" | "onStopped" | "onError",
  ): void {
    const callback = options[event] as ((error: Error) => void) | undefined;
    this.system.soon(() => this.system.runInApp(process, () => callback?.(new Error())));
  }

  private stalls(point: "start" | "end"): boolean {
    if (this.stallsAt !== point) return false;
    this.stallsAt = null;
    return true;
  }

  private begin(utterance: Utterance): void {
    if (this.isDead || (!IS_ANDROID && this.system.isInCall) || this.stalls("start")) return;
    utterance.hasBegun = true;
    // iOS's synthesiser activates the app's session.
    if (!IS_ANDROID) this.audio.admitSpeech();
    this.tell(utterance, "onStart");
    if (this.failsAfterStart) {
      this.queue.shift();
      this.system.soon(() => this.tell(utterance, "onError"), SPEECH_START_MS);
      return this.sayNext();
    }
    const isHeard = this.audio.isAudible() && utterance.options.volume !== 0;
    if (isHeard) this.system.perceive("words", utterance.words, "app");
    if (this.stalls("end")) return;
    this.timer = this.system.nativeTimeout(() => {
      this.queue.shift();
      this.lastEndedAt = this.system.now();
      this.tell(utterance, "onDone");
      this.sayNext();
    }, speakingMs(utterance.words));
  }

  private sayNext(): void {
    const [utterance] = this.queue;
    if (!utterance) return;
    this.timer = this.system.nativeTimeout(() => this.begin(utterance), SPEECH_START_MS);
  }

  /** A call on iOS. The library ignores it, so the utterance stays in the queue, unfinished. */
  interrupt(): void {
    clearTimeout(this.timer);
  }

  /** Empties the queue with no word to the app. Returns what was lost. */
  cutOff(): Utterance[] {
    clearTimeout(this.timer);
    if (this.queue[0]?.hasBegun) this.cutShort.push(this.queue[0].words);
    return this.queue.splice(0);
  }

  private speak(words: string, options: SpeechOptions): void {
    if (options.language !== (IS_ANDROID ? "en" : "en-US")) throw new Error("Unknown language");
    const utterance = { words, options, process: this.system.process, hasBegun: false };
    if (this.breakdown && INSTALLED.makesSpeechEngineOnce) {
      if (this.breakdown === "failed") this.tell(utterance, "onError");
      return;
    }
    if (this.breakdown && !this.isDead) this.wakesAt = this.system.now() + NEW_ENGINE_MS;
    this.breakdown = null;
    const asleepMs = this.wakesAt - this.system.now();
    if (asleepMs <= 0) return this.take(utterance);
    this.waitingForEngine.push(utterance);
    const wake = (): void => this.waitingForEngine.splice(0).forEach((one) => this.take(one));
    this.system.soon(wake, asleepMs);
  }

  private take(utterance: Utterance): void {
    if (IS_ANDROID && this.isDead) {
      this.breakdown = "failed";
      this.tell(utterance, "onError");
    } else if (!this.isShutDown && this.queue.push(utterance) === 1) this.sayNext();
  }

  private stop(): void {
    const reachesWaiting = !IS_ANDROID || INSTALLED.stopReachesWaitingWords;
    const stopped = [...this.cutOff(), ...(reachesWaiting ? this.waitingForEngine.splice(0) : [])];
    stopped.forEach((utterance) => this.tell(utterance, "onStopped"));
  }

  /** What stands in for the functions of expo-speech. */
  readonly api = {
    speak: (words: string, options: SpeechOptions) =>
      this.bridge.command("speak", () => this.speak(words, options)),
    // Native calls keep their order, so a stop never overtakes the words that follow it.
    stop: async () => this.bridge.command("stopSpeaking", () => this.stop()),
    getAvailableVoicesAsync: () => this.bridge.call("getAvailableVoicesAsync", () => []),
  };
}
