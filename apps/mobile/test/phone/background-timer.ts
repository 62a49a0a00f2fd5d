import { DeviceEventEmitter } from "react-native";

import type { AndroidService } from "./android-service";
import type { Bridge } from "./bridge";
import { IS_ANDROID, type System } from "./system";

/** react-native-background-timer: Android's wake lock and Handler timers, iOS's background task. */
export class BackgroundTimer {
  private isLockHeld = false;
  private readonly timers = new Set<number>();
  private timerCount = 0;

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
    private readonly service: AndroidService,
  ) {
    service.onChange = () => this.setLock(this.isLockHeld);
  }

  get isHeld(): boolean {
    return this.isLockHeld || this.system.hasBackgroundTask;
  }

  /** Android ignores the wake lock of an app that has no service. */
  private setLock(isHeld: boolean): void {
    this.isLockHeld = isHeld;
    this.system.hold(this, isHeld && this.service.state !== "stopped");
  }

  release(): void {
    this.setLock(false);
  }

  endProcess(): void {
    this.release();
    DeviceEventEmitter.removeAllListeners("backgroundTimer");
  }

  /** A Handler counts only the time that the CPU is awake. */
  private postDelayed(run: () => void, dueAt: number): void {
    const { system } = this;
    const check = (): void => (performance.now() < dueAt ? this.postDelayed(run, dueAt) : run());
    system.nativeTimeout(() => system.whenAwake(check), dueAt - performance.now());
  }

  private get onAndroid(): object {
    const { system } = this;
    const { process } = system;
    return {
      start: () => {
        this.setLock(true);
        system.soon(() =>
          system.runInApp(process, () => DeviceEventEmitter.emit("backgroundTimer")),
        );
      },
      stop: () => this.release(),
      setTimeout: (callback: () => void, ms: number) => {
        const id = (this.timerCount += 1);
        this.timers.add(id);
        // The native timer cannot be called off, so it wakes JS even after clearTimeout.
        const fire = (): void =>
          system.runInApp(process, () => this.timers.delete(id) && callback());
        this.postDelayed(fire, performance.now() + ms);
        return id;
      },
      clearTimeout: (id: number) => this.timers.delete(id),
    };
  }

  private get onIos(): object {
    const { bridge, system } = this;
    return {
      start: () => bridge.callInOrder("beginBackgroundTask", () => system.setBackgroundTask(true)),
      stop: () => bridge.callInOrder("endBackgroundTask", () => system.setBackgroundTask(false)),
    };
  }

  get api(): object {
    this.system.requireModule(!this.system.isExpoGo);
    return IS_ANDROID ? this.onAndroid : this.onIos;
  }
}
