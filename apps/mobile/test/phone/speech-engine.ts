import type { System } from "./system";

const UTTERANCE_MS = 1200;

export class SpeechEngine {
  isDead = false;

  private queued: ReturnType<typeof setTimeout>[] = [];
  private busyUntil = 0;

  constructor(private readonly system: System) {}

  /** What stands in for the functions of expo-speech. */
  readonly api = {
    speak: (words: string) => {
      if (this.isDead) return;
      const waitMs = Math.max(this.busyUntil - performance.now(), 0);
      this.busyUntil = performance.now() + waitMs + UTTERANCE_MS;
      const say = (): void => this.system.perceive("words", words, "app");
      if (waitMs === 0) say();
      else this.queued.push(this.system.nativeTimeout(say, waitMs));
    },
    stop: async () => {
      this.queued.splice(0).forEach(clearTimeout);
      this.busyUntil = 0;
    },
    // A dead engine never answers.
    getAvailableVoicesAsync: () =>
      this.isDead ? new Promise(() => {}) : this.system.call(() => []),
  };
}
