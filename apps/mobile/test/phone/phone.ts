import { AudioSystem } from "./audio-system";
import { NotificationCentre } from "./notification-centre";
import { SpeechEngine } from "./speech-engine";
import { Storage } from "./storage";
import { IS_ANDROID, type Perceived, System } from "./system";

/** An iPhone or an Android phone, by Jest preset, as the libraries' sources describe them. */
class Phone {
  readonly system = new System();
  readonly notifications = new NotificationCentre(this.system);
  readonly audio = new AudioSystem(this.system);
  readonly speech = new SpeechEngine(this.system);
  readonly storage = new Storage(this.system);
  readonly pagesOpened: string[] = [];
  keepAwakeCount = 0;

  pass = (ms: number): Promise<void> => this.system.pass(ms);
  lock = (): void => this.system.setForeground(false);
  unlock = (): void => this.system.setForeground(true);

  startProcess(): void {
    this.kill();
    this.system.process = {};
    this.system.isForeground = true;
  }

  kill(): void {
    this.system.endProcess();
    this.audio.endProcess();
    void this.speech.api.stop();
    this.notifications.handler = null;
    this.notifications.tapListeners = [];
  }

  /** Android loses the app's alarms with it. */
  forceStop(): void {
    this.kill();
    if (IS_ANDROID) this.notifications.pending.forEach((_, id) => this.notifications.cancel(id));
  }

  tapNotification(): void {
    this.unlock();
    this.notifications.tapListeners.forEach((listener) => listener());
  }

  moveClock(ms: number): void {
    jest.setSystemTime(Date.now() + ms);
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
    const { notifications, audio } = this;
    const service = audio.lockScreen ? ["service"] : [];
    return [...notifications.pending.keys(), ...notifications.onShow, ...audio.playing, ...service];
  }
}

export let phone: Phone;

export function takeNewPhone(): void {
  phone = new Phone();
}
