import { DeviceEventEmitter } from "react-native";
import type { AndroidChannel, Event, Notification } from "react-native-notify-kit";
import { EventType } from "react-native-notify-kit/dist/types/Notification.js";
import validateAndroidChannel from "react-native-notify-kit/dist/validators/validateAndroidChannel.js";
import validateNotification from "react-native-notify-kit/dist/validators/validateNotification.js";

import type { Bridge } from "./bridge";
import type { NotificationCentre } from "./notification-centre";
import type { PermissionSystem } from "./permission-system";
import { IS_ANDROID, type System } from "./system";

/** The library holds its first headless task back this long. */
const FIRST_TASK_MS = 500;
/** A service goes on stopping after the call has answered, and takes a new one with it. */
const STOPPING_MS = 600;

/** react-native-notify-kit's foreground service, and react-native-background-timer. */
export class AndroidService {
  /** The service's notification, while it is running. */
  card: Notification | null = null;
  /** The service itself, which outlasts its card if only its task is ended. */
  isStarted = false;
  isLockHeld = false;
  openTasks = 0;
  /** Expo Go has neither library. */
  isExpoGo = false;
  /** The call answers, and nothing starts. */
  failsSilently = false;
  isChannelBlocked = false;
  /** What would have ended the process, or failed for want of a native module. */
  readonly crashes: string[] = [];

  /** What the library keeps from the start of a service until its stop, or its task's end. */
  private firstCard: Notification | null = null;
  /** One that was refused does not appear when the permission comes. */
  private wasCardAllowed = false;
  private task: (() => Promise<void>) | null = null;
  private listeners: Partial<Record<"front" | "back", (event: Event) => unknown>> = {};
  private readonly channels = new Set<string>();
  private readonly timers = new Set<number>();
  private timerCount = 0;
  private hasRunTask = false;

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
    private readonly permission: PermissionSystem,
    private readonly notifications: NotificationCentre,
  ) {}

  /** Android ignores the wake lock of an app that has no service. */
  private set(change: Partial<Pick<AndroidService, "card" | "isStarted" | "isLockHeld">>): void {
    Object.assign(this, change);
    this.system.hold(this, this.isLockHeld && this.card !== null);
  }

  private startTask(): void {
    const { process } = this.system;
    const run = async (): Promise<void> => {
      this.openTasks += 1;
      await this.task?.();
      this.openTasks -= 1;
      // Whichever service is running by then.
      this.system.soon(() => {
        this.firstCard = null;
        this.set({ card: null });
      });
    };
    const delayMs = this.hasRunTask ? 0 : FIRST_TASK_MS;
    this.hasRunTask = true;
    this.system.soon(() => this.system.runInApp(process, () => void run()), delayMs);
  }

  private display(card: Notification): void {
    if (!this.card && !this.system.isForeground)
      throw new Error("ForegroundServiceStartNotAllowed");
    if (!this.channels.has(String(card.android?.channelId))) this.crashes.push("no channel");
    if (this.failsSilently || !card.android?.asForegroundService) return;
    if (this.firstCard && !this.isStarted) return void this.crashes.push("no startForeground");
    if (!this.firstCard) this.startTask();
    this.firstCard ??= card;
    this.wasCardAllowed = this.isAllowed && !this.isChannelBlocked;
    this.set({ card, isStarted: true });
    this.send({ type: EventType.DELIVERED, detail: {} });
  }

  private send(event: Event): void {
    const { system } = this;
    const listener = this.listeners[system.isForeground ? "front" : "back"];
    const { process } = system;
    system.soon(() => system.runInApp(process, () => listener?.(event)));
  }

  press(title: string): void {
    const button = this.card?.android?.actions?.find((action) => action.title === title);
    // As Android 16 does.
    const isFolded = this.notifications.onShow.size > 0 && !this.card?.android?.colorized;
    if (!button || isFolded) throw new Error(`The lock screen has no ${title} button`);
    if (this.card?.android?.autoCancel) this.crashes.push("the button took the card away");
    this.system.stir();
    this.send({ type: EventType.ACTION_PRESS, detail: { pressAction: button.pressAction } });
  }

  tapCard(): void {
    const pressAction = this.card?.android?.pressAction;
    if (!pressAction?.launchActivity) throw new Error("The lock screen has no card that opens");
    this.send({ type: EventType.PRESS, detail: { pressAction } });
    this.system.setForeground(true);
  }

  /** The library posts it again, as it first was, and tells no one. */
  swipeCardAway(): void {
    this.card &&= this.firstCard;
  }

  /** As with Restricted battery use. Neither the library nor JS is told. */
  stopBySystem(): void {
    this.set({ card: null, isStarted: false });
  }

  /** It is sent at once, on the thread that all the library's calls pass. Only its answer waits. */
  private stop(): Promise<void> {
    const send = (): void => {
      this.firstCard = null;
      this.system.soon(() => this.set({ card: null, isStarted: false }), STOPPING_MS);
    };
    return this.bridge.callInOrder("stopForegroundService", send);
  }

  private get isAllowed(): boolean {
    return this.permission.state === "granted";
  }

  dropWakeLock(): void {
    this.set({ isLockHeld: false });
  }

  endProcess(): void {
    this.set({ card: null, isStarted: false, isLockHeld: false });
    Object.assign(this, {
      firstCard: null,
      task: null,
      listeners: {},
      openTasks: 0,
      hasRunTask: false,
    });
    DeviceEventEmitter.removeAllListeners("backgroundTimer");
  }

  private linked<Api>(api: Api): Api {
    if (IS_ANDROID && !this.isExpoGo) return api;
    this.crashes.push("a library that is not linked was used");
    throw new Error("The native module could not be found");
  }

  get notifyKit(): object {
    const { bridge } = this;
    return this.linked({
      createChannel: (channel: AndroidChannel) =>
        bridge.call("createChannel", () => this.channels.add(validateAndroidChannel(channel).id)),
      displayNotification: (card: Notification) =>
        bridge.call("displayNotification", () => this.display(validateNotification(card))),
      stopForegroundService: () => this.stop(),
      getDisplayedNotifications: () =>
        bridge.call("getDisplayedNotifications", () =>
          this.card && this.wasCardAllowed ? [{ id: this.card.id }] : [],
        ),
      getNotificationSettings: () =>
        bridge.call("getNotificationSettings", () => ({
          authorizationStatus: Number(this.isAllowed),
        })),
      isChannelBlocked: () => bridge.call("isChannelBlocked", () => this.isChannelBlocked),
      registerForegroundService: (task: () => Promise<void>) => (this.task = task),
      onBackgroundEvent: (listener: () => unknown) => (this.listeners.back = listener),
      onForegroundEvent: (listener: () => unknown) => (this.listeners.front = listener),
    });
  }

  /** A Handler counts only the time that the CPU is awake. */
  private postDelayed(run: () => void, dueAt: number): void {
    const { system } = this;
    const check = (): void => (performance.now() < dueAt ? this.postDelayed(run, dueAt) : run());
    system.nativeTimeout(() => system.whenAwake(check), dueAt - performance.now());
  }

  get backgroundTimer(): object {
    const { system } = this;
    const { process } = system;
    return this.linked({
      start: () => {
        this.set({ isLockHeld: true });
        system.soon(() =>
          system.runInApp(process, () => DeviceEventEmitter.emit("backgroundTimer")),
        );
      },
      stop: () => this.dropWakeLock(),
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
    });
  }
}
