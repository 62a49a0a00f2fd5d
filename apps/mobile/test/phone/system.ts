import { Platform } from "react-native";

export const IS_ANDROID = Platform.OS === "android";
const START_OF_TESTS = Date.parse("2027-01-06T07:00:00Z");

/** With nothing holding it, iOS suspends the app and Android lets the CPU sleep. */
const SLEEPS_AFTER_MS = IS_ANDROID ? 1000 : 5000;
/** With a background task iOS waits this long, and then ends the task (RNBackgroundTimer.m:24). */
const BACKGROUND_TASK_MS = 25_000;

/** Something that reached the runner. `at` is true time, whatever the phone's clocks say. */
export interface Perceived {
  readonly at: number;
  readonly kind: "tone" | "words" | "vibration" | "notification";
  readonly what: string;
  readonly from: "app" | "notification";
}

export type Timer = ReturnType<typeof setTimeout>;

/** The operating system: the app's process, its clocks, and when its code may run. */
export class System {
  readonly perceived: Perceived[] = [];
  /** What would have ended the process, or failed for want of a native module. */
  readonly crashes: string[] = [];
  isSilenced = false;
  isInCall = false;
  /** It has no patches, and no native module but Expo's own. */
  isExpoGo = false;
  isForeground = false;
  /** iOS's `inactive`, as under a prompt. */
  isCovered = false;
  leftForegroundAt = -Infinity;
  hasBackgroundTask = false;
  /** The times that JS has been run in the background. */
  wakeUps = 0;
  /** Identifies the app's process while there is one. */
  process: object | null = null;
  appStateListeners: ((status: string) => void)[] = [];
  /** True time since the test began. */
  readonly now: () => number;
  readonly nativeTimeout: (run: () => void, ms: number) => Timer;

  private readonly holders = new Set<unknown>();
  /** Native work that takes no time, which `pass` does before the clock moves. */
  private readonly instantWork: (() => void)[] = [];
  private untilAwake: (() => void)[] = [];
  private untilForeground: (() => void)[] = [];
  private sleepTimer: Timer | undefined;
  private asleepSince: number | null = null;
  private sleptMs = 0;

  constructor() {
    jest.useRealTimers();
    jest.useFakeTimers({
      now: START_OF_TESTS,
      doNotFake: ["setImmediate", "clearImmediate", "nextTick", "queueMicrotask"],
    });
    this.now = performance.now.bind(performance);
    performance.now = () => (this.asleepSince ?? this.now()) - this.sleptMs;

    const timeout = globalThis.setTimeout;
    const clear = globalThis.clearTimeout;
    // A timer that is held back can still be called off.
    const cleared = new WeakSet<Timer>();
    this.nativeTimeout = timeout;
    const jsTimeout = (run: () => void, ms?: number): Timer => {
      const { process } = this;
      const fire = (): unknown => cleared.has(timer) || run();
      const timer: Timer = timeout(() => {
        if (!process) run();
        else if (IS_ANDROID && !this.isForeground) {
          this.untilForeground.push(() => this.runInApp(process, fire));
        } else this.runInApp(process, fire);
      }, ms);
      return timer;
    };
    Object.assign(globalThis, {
      setTimeout: Object.assign(jsTimeout, timeout),
      clearTimeout: (timer?: Timer) => {
        if (timer && typeof timer === "object") cleared.add(timer);
        clear(timer);
      },
    });
  }

  get appState(): string {
    if (!this.isForeground) return "background";
    return this.isCovered ? "inactive" : "active";
  }

  perceive(kind: Perceived["kind"], what: string, from: Perceived["from"]): void {
    this.perceived.push({ at: this.now(), kind, what, from });
  }

  requireModule(isLinked: boolean): void {
    if (isLinked) return;
    this.crashes.push("a library that is not linked was used");
    throw new Error("The native module could not be found");
  }

  whenAwake(run: () => void): void {
    if (this.asleepSince === null) run();
    else this.untilAwake.push(run);
  }

  /** Runs JS now, later or, if its process has died, never. */
  runInApp(process: object | null, run: () => void): void {
    this.whenAwake(() => {
      if (process !== this.process) return;
      if (!this.isForeground) this.wakeUps += 1;
      run();
    });
  }

  private sleepUnlessHeld(): void {
    if (this.isForeground || this.holders.size > 0) return;
    this.asleepSince = this.now();
    this.hasBackgroundTask = false;
  }

  setBackgroundTask(isHeld: boolean): void {
    if (this.asleepSince !== null) return;
    // A new task adds nothing to the time of one that is running out.
    if (isHeld === this.hasBackgroundTask) return;
    this.hasBackgroundTask = isHeld;
    this.stir();
  }

  /** Wakes the phone for a moment, as an alarm or a press on the lock screen does. */
  stir(): void {
    this.sleptMs += this.now() - (this.asleepSince ?? this.now());
    this.asleepSince = null;
    clearTimeout(this.sleepTimer);
    const awakeMs = this.hasBackgroundTask ? BACKGROUND_TASK_MS : SLEEPS_AFTER_MS;
    this.sleepTimer = this.nativeTimeout(() => this.sleepUnlessHeld(), awakeMs);
    const held = this.untilAwake.splice(0);
    if (held.length > 0) this.soon(() => held.forEach((run) => run()));
  }

  /** Playing audio and a wake lock each keep the phone awake. */
  hold(holder: unknown, isHolding: boolean): void {
    if (isHolding === this.holders.has(holder)) return;
    if (isHolding) this.holders.add(holder);
    else this.holders.delete(holder);
    this.stir();
  }

  soon(run: () => void, ms = 0): void {
    if (ms === 0) this.instantWork.push(run);
    else this.nativeTimeout(run, ms);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    const overdue = isForeground ? [this.untilAwake, this.untilForeground] : [];
    const runs = overdue.flatMap((list) => list.splice(0));
    this.stir();
    // Overdue timers fire before JS hears that it is back.
    runs.forEach((run) => run());
    this.isForeground = isForeground;
    if (!isForeground) this.leftForegroundAt = this.now();
    for (const step of IS_ANDROID ? [this.appState] : ["inactive", this.appState]) {
      this.appStateListeners.forEach((listener) => listener(step));
    }
  }

  endProcess(): void {
    this.process = null;
    this.isForeground = false;
    this.holders.clear();
    this.hasBackgroundTask = false;
    this.untilAwake = [];
    this.untilForeground = [];
    this.appStateListeners = [];
  }

  /** Lets time pass, with every promise settling before the next timer fires. */
  async pass(ms: number): Promise<void> {
    let hasPassed = false;
    this.nativeTimeout(() => (hasPassed = true), ms);
    await new Promise(setImmediate);
    while (!hasPassed || this.instantWork.length > 0) {
      const work = this.instantWork.shift();
      if (work) work();
      else jest.advanceTimersToNextTimer();
      await new Promise(setImmediate);
    }
  }
}
