import { AndroidService } from "./android-service";
import { AudioSystem } from "./audio-system";
import { BackgroundTimer } from "./background-timer";
import { Bridge } from "./bridge";
import { INSTALLED } from "./installed-sources";
import { Music } from "./music";
import { NotificationCentre } from "./notification-centre";
import { PermissionSystem } from "./permission-system";
import { SpeechEngine } from "./speech-engine";
import { Storage } from "./storage";
import { IS_ANDROID, type Perceived, System } from "./system";

/** An iPhone or an Android phone, by Jest preset, as the libraries' sources describe them. */
class Phone {
  readonly system = new System();
  readonly bridge = new Bridge(this.system);
  readonly permission = new PermissionSystem(this.system, this.bridge);
  readonly notifications = new NotificationCentre(this.system, this.bridge, this.permission);
  readonly service = new AndroidService(
    this.system,
    this.bridge,
    this.permission,
    this.notifications,
  );
  readonly background = new BackgroundTimer(this.system, this.bridge, this.service);
  readonly music = new Music(this.system);
  readonly audio = new AudioSystem(
    this.system,
    this.bridge,
    this.music,
    () => this.service.state === "foreground",
  );
  readonly speech = new SpeechEngine(this.system, this.bridge, this.audio);
  readonly storage = new Storage(this.system, this.bridge);
  /** What the app has written to the phone's log. */
  readonly warnings: string[] = [];
  readonly pagesOpened: string[] = [];
  keepAwakeCount = 0;
  /** Android's setting, which stops React Native's Vibration and not a notification's. */
  isMediaVibrationOn = true;

  now = (): number => this.system.now();
  pass = (ms: number): Promise<void> => this.system.pass(ms);
  passUntil = (at: number): Promise<void> => this.pass(at - this.now());
  lock = (): void => this.system.setForeground(false);
  unlock = (): void => this.system.setForeground(true);

  /** Android starts one with no activity to deliver an event, such as a press on an old card. */
  startProcess({ hasActivity = true } = {}): void {
    this.kill();
    this.system.process = {};
    this.system.isForeground = hasActivity;
    this.system.stir();
  }

  kill(): void {
    this.system.endProcess();
    this.audio.endProcess();
    this.service.endProcess();
    this.background.endProcess();
    this.speech.cutOff();
    this.speech.isShutDown = false;
    this.notifications.handler = null;
    this.notifications.tapListeners = [];
  }

  /** Android loses the app's alarms with it. */
  forceStop(): void {
    this.kill();
    if (IS_ANDROID) this.notifications.loseAlarms();
  }

  /** This or Back destroys the activity, and JS lives on. A test with screens unmounts them too. */
  swipeAway(): void {
    this.lock();
    if (IS_ANDROID) this.background.release();
    if (!INSTALLED.speechEndsWithActivity && !this.system.isExpoGo) return;
    this.speech.cutOff();
    this.speech.isShutDown = true;
  }

  /** An alarm or Siri is the same to iOS. */
  beginCall(): void {
    this.system.isInCall = true;
    this.audio.interrupt();
    if (!IS_ANDROID) this.speech.interrupt();
  }

  /** Without `shouldResume`, iOS neither wakes the app nor tells it. */
  endCall({ shouldResume = true } = {}): void {
    this.system.isInCall = false;
    this.audio.endInterruption(shouldResume);
  }

  tapNotification(): void {
    this.unlock();
    this.notifications.tapListeners.forEach((listener) => listener());
  }

  moveClock(ms: number): void {
    jest.setSystemTime(Date.now() + ms);
    this.notifications.followClock();
  }

  /** expo-haptics, which iOS ignores in the background and in a call. */
  giveHaptic(style: string): Promise<void> {
    const { system } = this;
    return this.bridge.call("impactAsync", () => {
      const isIgnored = !IS_ANDROID && (!system.isForeground || system.isInCall);
      if (!isIgnored) system.perceive("vibration", style, "app");
    });
  }

  /** React Native's Vibration on Android. */
  vibrate(pattern: number[]): void {
    const { system } = this;
    const isAllowed = system.isForeground || this.service.state === "foreground";
    const isDropped = !this.isMediaVibrationOn || (system.isSilenced && pattern.length <= 3);
    if (isAllowed && !isDropped) system.perceive("vibration", pattern.join(), "app");
  }

  /** What of one kind has reached the runner, from `since` on. */
  log(kind: Perceived["kind"], since = 0): Perceived[] {
    return this.system.perceived.filter((event) => event.kind === kind && event.at >= since);
  }

  noticed(kind: Perceived["kind"], since = 0): string[] {
    return this.log(kind, since).map((event) => event.what);
  }

  /** All that the app holds on the phone. Outside a workout there should be none. */
  get leftovers(): string[] {
    const { notifications, audio, service } = this;
    const held = {
      service: service.state !== "stopped",
      card: service.card !== null,
      task: service.openTasks > 0,
      [IS_ANDROID ? "wake lock" : "background task"]: this.background.isHeld,
      focus: audio.focus !== "none",
      dip: !this.music.isUp,
    };
    return [
      ...notifications.pending.keys(),
      ...notifications.onShow,
      ...audio.playing,
      ...Object.entries(held).flatMap(([name, isHeld]) => (isHeld ? name : [])),
    ];
  }
}

export let phone: Phone;

export function takeNewPhone(): void {
  phone = new Phone();
}

/** What a paused workout holds: on Android, its card with the Resume button. */
export const HELD_IN_A_PAUSE = IS_ANDROID ? ["service", "card", "task"] : [];
