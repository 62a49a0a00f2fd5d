import { Platform } from "react-native";

export const IS_ANDROID = Platform.OS === "android";
const START_OF_TESTS = Date.parse("2027-01-06T07:00:00Z");

const IOS_SUSPENDS_AFTER_MS = 5000;

/** Something that reached the runner. `at` is true time, whatever the wall clock says. */
export interface Perceived {
  readonly at: number;
  readonly kind: "tone" | "words" | "vibration" | "notification";
  readonly what: string;
  readonly from: "app" | "notification";
}

interface Waiting {
  readonly isTimer: boolean;
  readonly run: () => void;
}

/** The operating system: the app's process, when its code may run, and how slowly calls answer. */
export class System {
  readonly perceived: Perceived[] = [];
  isSilenced = false;
  isForeground = false;
  leftForegroundAt = -Infinity;
  /** How long the next native call takes. Its effect comes at the end, the worst case. */
  latencyMs = (): number => 0;
  /** Identifies the app's process while there is one. */
  process: object | null = null;
  appStateListeners: ((status: string) => void)[] = [];
  readonly nativeTimeout: (run: () => void, ms: number) => ReturnType<typeof setTimeout>;

  private waiting: Waiting[] = [];
  private callsDueNow = 0;
  private playingCount = 0;
  private fellSilentAt = -Infinity;

  constructor() {
    jest.useRealTimers();
    jest.useFakeTimers({
      now: START_OF_TESTS,
      doNotFake: ["setImmediate", "clearImmediate", "nextTick", "queueMicrotask"],
    });
    const timeout = globalThis.setTimeout;
    this.nativeTimeout = timeout;
    const jsTimeout = (run: () => void, ms?: number): ReturnType<typeof setTimeout> => {
      const { process } = this;
      return timeout(() => (process ? this.runInApp(process, run, true) : run()), ms);
    };
    Object.assign(globalThis, { setTimeout: Object.assign(jsTimeout, timeout) });
  }

  perceive(kind: Perceived["kind"], what: string, from: Perceived["from"]): void {
    this.perceived.push({ at: performance.now(), kind, what, from });
  }

  /** Android stops JS timers in the background. iOS suspends an app that plays nothing. */
  private mayRun(isTimer: boolean): boolean {
    if (this.isForeground) return true;
    if (IS_ANDROID) return !isTimer;
    const idleMs = performance.now() - Math.max(this.leftForegroundAt, this.fellSilentAt);
    return this.playingCount > 0 || idleMs < IOS_SUSPENDS_AFTER_MS;
  }

  /** Runs JS now, later or, if its process has died, never. */
  runInApp(process: object | null, run: () => void, isTimer = false): void {
    if (process !== this.process) return;
    if (this.mayRun(isTimer)) run();
    else this.waiting.push({ isTimer, run });
  }

  private wake(): void {
    for (const { run, isTimer } of this.waiting.splice(0))
      this.runInApp(this.process, run, isTimer);
  }

  countPlaying(change: 1 | -1): void {
    this.playingCount += change;
    this.fellSilentAt = performance.now();
    if (!IS_ANDROID) this.nativeTimeout(() => this.wake(), 0);
  }

  /** An asynchronous native call. One that a kill overtakes has no effect and never answers. */
  call<T>(effect: () => T): Promise<T> {
    const { process } = this;
    const latencyMs = this.latencyMs();
    if (latencyMs === 0) this.callsDueNow += 1;
    return new Promise((resolve, reject) => {
      this.nativeTimeout(() => {
        if (latencyMs === 0) this.callsDueNow -= 1;
        if (process !== this.process) return;
        try {
          const result = effect();
          this.runInApp(process, () => resolve(result));
        } catch (error) {
          this.runInApp(process, () => reject(error));
        }
      }, latencyMs);
    });
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    if (!isForeground) this.leftForegroundAt = performance.now();
    // Overdue timers fire before JS hears that it is back.
    this.wake();
    const status = isForeground ? "active" : "background";
    for (const step of IS_ANDROID ? [status] : ["inactive", status]) {
      this.appStateListeners.forEach((listener) => listener(step));
    }
  }

  endProcess(): void {
    this.process = null;
    this.isForeground = false;
    this.waiting = [];
    this.appStateListeners = [];
  }

  /** Lets time pass, with every promise settling before the next timer fires. */
  async pass(ms: number): Promise<void> {
    let hasPassed = false;
    this.nativeTimeout(() => (hasPassed = true), ms);
    await new Promise(setImmediate);
    while (!hasPassed || this.callsDueNow > 0) {
      jest.advanceTimersToNextTimer();
      await new Promise(setImmediate);
    }
  }
}
