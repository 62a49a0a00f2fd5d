import type { AndroidChannel, Event, Notification } from "react-native-notify-kit";
import { EventType } from "react-native-notify-kit/dist/types/Notification.js";
import validateAndroidChannel from "react-native-notify-kit/dist/validators/validateAndroidChannel.js";
import validateNotification from "react-native-notify-kit/dist/validators/validateNotification.js";

import type { Bridge } from "./bridge";
import { INSTALLED } from "./installed-sources";
import type { NotificationCentre } from "./notification-centre";
import type { PermissionSystem } from "./permission-system";
import { IS_ANDROID, type System } from "./system";

/** The library holds its first headless task back this long. */
const FIRST_TASK_MS = 500;
/** A service goes on stopping after the call has answered, and takes a new one with it. */
const STOPPING_MS = 600;
/** Android stops a service that is no longer in the foreground once the app has been idle. */
const IDLE_MS = 60_000;
/** NotificationEvent.java:42. */
const FG_TIMEOUT: number = 9;

/** react-native-notify-kit's foreground service and its card. */
export class AndroidService {
  /** A demoted service is an ordinary one, which may take no audio focus and cannot vibrate. */
  state: "stopped" | "foreground" | "demoted" = "stopped";
  /** The notification that is on show. It can outlast the service, and be missing beside it. */
  card: Notification | null = null;
  /** The call answers, and nothing starts. */
  failsSilently = false;
  isChannelBlocked = false;
  openTasks = 0;
  onChange = (): void => {};

  /** What the library keeps from the start of a service until its stop, or its task's end. */
  private firstCard: Notification | null = null;
  private task: (() => Promise<void>) | null = null;
  private listeners: Partial<Record<"front" | "back", (event: Event) => unknown>> = {};
  private readonly channels = new Set<string>();
  private hasRunTask = false;

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
    private readonly permission: PermissionSystem,
    private readonly notifications: NotificationCentre,
  ) {}

  private setState(state: AndroidService["state"]): void {
    this.state = state;
    this.onChange();
  }

  /** Only a service that is in the foreground takes its card with it. */
  private leaveForeground(state: "stopped" | "demoted"): void {
    if (this.state === "foreground") this.card = null;
    if (this.state !== "stopped") this.setState(state);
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
        this.leaveForeground("demoted");
      });
    };
    const delayMs = this.hasRunTask ? 0 : FIRST_TASK_MS;
    this.hasRunTask = true;
    this.system.soon(() => this.system.runInApp(process, () => void run()), delayMs);
  }

  private start(card: Notification): void {
    if (this.state === "foreground") return;
    if (!this.system.isForeground && !this.firstCard) {
      throw new Error("ForegroundServiceStartNotAllowed");
    }
    // A known id is answered with notify() alone (ForegroundService.java:293).
    if (this.firstCard) return void this.system.crashes.push("no startForeground");
    this.firstCard = card;
    this.setState("foreground");
    this.startTask();
  }

  /** NotificationManager.java:707-730. */
  private display(card: Notification): void {
    const isAllowed = this.permission.state === "granted";
    if (!this.channels.has(String(card.android?.channelId))) this.system.crashes.push("no channel");
    if (this.failsSilently) return;
    if (card.android?.asForegroundService) this.start(card);
    else if (!isAllowed) throw new Error("POST_NOTIFICATIONS permission is not granted");
    if (isAllowed && !this.isChannelBlocked) this.card = card;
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
    if (this.card?.android?.autoCancel) this.system.crashes.push("the button took the card away");
    this.system.stir();
    this.send({ type: EventType.ACTION_PRESS, detail: { pressAction: button.pressAction } });
  }

  tapCard(): void {
    const pressAction = this.card?.android?.pressAction;
    if (!pressAction?.launchActivity) throw new Error("The lock screen has no card that opens");
    this.send({ type: EventType.PRESS, detail: { pressAction } });
    this.system.setForeground(true);
  }

  /** While its service runs, the library posts it again as it first was. */
  swipeCardAway(): void {
    this.system.stir();
    this.card &&= this.firstCard;
    if (this.card && !INSTALLED.tellsOfSwipedCard) return;
    this.send({ type: EventType.DISMISSED, detail: {} });
  }

  /** As with Restricted battery use. The card stays, and neither the library nor JS is told. */
  demote(): void {
    this.setState("demoted");
    this.stopOnceIdle();
  }

  private stopOnceIdle(demotedAt = this.system.now()): void {
    const { system } = this;
    if (this.state !== "demoted") return;
    const idleMs = system.now() - Math.max(system.leftForegroundAt, demotedAt);
    if (!system.isForeground && idleMs >= IDLE_MS) this.stopBySystem();
    else system.soon(() => this.stopOnceIdle(demotedAt), 1000);
  }

  /** What follows a demotion. */
  stopBySystem(): void {
    this.system.stir();
    this.setState("stopped");
    if (!INSTALLED.tellsOfServiceEnd || !this.firstCard) return;
    this.firstCard = null;
    this.send({ type: FG_TIMEOUT, detail: {} });
  }

  /** It is sent at once, on the thread that all the library's calls pass. Only its answer waits. */
  private stop(): Promise<void> {
    const send = (): void => {
      // It starts a service in order to stop it (ForegroundService.java:152,173,539).
      const isRefused = this.state === "stopped" && !this.system.isForeground;
      if (isRefused) this.system.crashes.push("defensive startForeground");
      this.firstCard = null;
      this.system.soon(() => this.leaveForeground("stopped"), STOPPING_MS);
    };
    return this.bridge.callInOrder("stopForegroundService", send);
  }

  /** An app cannot cancel the card of a service that is in the foreground. */
  private cancel(): void {
    if (this.state !== "foreground") this.card = null;
  }

  endProcess(): void {
    this.leaveForeground("stopped");
    this.firstCard = null;
    this.task = null;
    this.listeners = {};
    this.openTasks = 0;
    this.hasRunTask = false;
  }

  /** What stands in for notify-kit, which is not linked on iOS. */
  get api(): object {
    const { bridge, system } = this;
    system.requireModule(IS_ANDROID && !system.isExpoGo);
    return {
      createChannel: (channel: AndroidChannel) =>
        bridge.call("createChannel", () => this.channels.add(validateAndroidChannel(channel).id)),
      displayNotification: (card: Notification) =>
        bridge.call("displayNotification", () => this.display(validateNotification(card))),
      cancelDisplayedNotification: () => bridge.call("removeCard", () => this.cancel()),
      stopForegroundService: () => this.stop(),
      registerForegroundService: (task: () => Promise<void>) => (this.task = task),
      onBackgroundEvent: (listener: () => unknown) => (this.listeners.back = listener),
      onForegroundEvent: (listener: () => unknown) => (this.listeners.front = listener),
    };
  }
}
