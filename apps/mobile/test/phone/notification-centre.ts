import type * as Expo from "expo-notifications";

import { IS_ANDROID, type System } from "./system";

/** Android's process lifecycle reports the foreground for this long after the activity pauses. */
const ANDROID_FOREGROUND_LAG_MS = 700;

type Request = Expo.NotificationRequestInput & { identifier: string };
type Trigger = Expo.DateTriggerInput | Expo.TimeIntervalTriggerInput;

/** The in-memory stand-in for notifications, which fire as the clock advances. */
export class NotificationCentre {
  permission: "undetermined" | "granted" | "denied" = "granted";
  answerToPrompt: "granted" | "denied" = "granted";
  promptMs = 0;
  promptCount = 0;
  failing: "schedule" | "cancel" | null = null;
  readonly pending = new Map<string, ReturnType<typeof setTimeout>>();
  readonly onShow = new Set<string>();
  handler: Expo.NotificationHandler | null = null;
  tapListeners: (() => void)[] = [];

  private readonly channels = new Map<string, Expo.NotificationChannelInput>();

  constructor(private readonly system: System) {}

  cancel(id: string): void {
    clearTimeout(this.pending.get(id));
    this.pending.delete(id);
  }

  private schedule(request: Request): void {
    if (this.failing === "schedule") throw new Error("Failed to schedule the notification");
    const trigger = request.trigger as Trigger;
    // Each system drops the milliseconds of the other's kind of trigger.
    const whole = (ms: number, keeps: boolean): number => (keeps ? ms : ms - (ms % 1000));
    const waitMs =
      "date" in trigger
        ? whole(Number(trigger.date), IS_ANDROID) - Date.now()
        : whole(Math.round(trigger.seconds * 1000), !IS_ANDROID);
    if (waitMs <= 0 && !IS_ANDROID) throw new Error("time interval must be greater than 0");
    this.cancel(request.identifier);
    if (waitMs <= 0) return;
    const timer = this.system.nativeTimeout(() => void this.deliver(request), waitMs);
    this.pending.set(request.identifier, timer);
  }

  private alertOf({ content, trigger }: Request): { sound: unknown; vibrates: boolean } {
    if (!IS_ANDROID)
      return { sound: content.sound ?? "default", vibrates: content.sound !== false };
    if (content.sound === false && !content.vibrate) return { sound: null, vibrates: false };
    const channel = this.channels.get((trigger as Trigger).channelId ?? "");
    const sound = channel?.sound === undefined ? "default" : channel.sound;
    return { sound, vibrates: channel?.enableVibrate ?? true };
  }

  private async deliver(request: Request): Promise<void> {
    const { system } = this;
    this.pending.delete(request.identifier);
    if (this.permission !== "granted") return;
    const isLagging = performance.now() - system.leftForegroundAt < ANDROID_FOREGROUND_LAG_MS;
    if (system.process && (system.isForeground || (IS_ANDROID && isLagging))) {
      const behaviour = await this.handler?.handleNotification({} as Expo.Notification);
      if (!behaviour?.shouldShowBanner) return;
    }
    const { sound, vibrates } = this.alertOf(request);
    const { title, body } = request.content;
    this.onShow.add(request.identifier);
    system.perceive("notification", `${title}: ${body}`, "notification");
    if (vibrates) system.perceive("vibration", String(title), "notification");
    if (sound && sound !== "silence.wav" && !system.isSilenced) {
      system.perceive("tone", String(sound).replace(".wav", ""), "notification");
    }
  }

  private status(): { status: string; canAskAgain: boolean } {
    const canAskAgain = this.permission !== "denied";
    const unasked = IS_ANDROID ? "denied" : "undetermined";
    return { status: this.permission === "undetermined" ? unasked : this.permission, canAskAgain };
  }

  private async prompt(): Promise<void> {
    this.promptCount += 1;
    if (IS_ANDROID) this.system.setForeground(false);
    await new Promise<void>((resolve) => this.system.nativeTimeout(resolve, this.promptMs));
    this.permission = this.answerToPrompt;
    // Android hands over the answer just before the activity resumes.
    if (IS_ANDROID) this.system.nativeTimeout(() => this.system.setForeground(true), 20);
  }

  /** What stands in for the functions of expo-notifications. */
  readonly api = {
    scheduleNotificationAsync: (request: Request) => this.system.call(() => this.schedule(request)),
    cancelScheduledNotificationAsync: (id: string) =>
      this.system.call(() => {
        if (this.failing === "cancel") throw new Error("Failed to cancel the notification");
        this.cancel(id);
      }),
    cancelAllScheduledNotificationsAsync: () =>
      this.system.call(() => this.pending.forEach((_, id) => this.cancel(id))),
    dismissNotificationAsync: (id: string) => this.system.call(() => this.onShow.delete(id)),
    dismissAllNotificationsAsync: () => this.system.call(() => this.onShow.clear()),
    getPermissionsAsync: () => this.system.call(() => this.status()),
    requestPermissionsAsync: async () => {
      if (this.permission === "undetermined") await this.prompt();
      return this.system.call(() => this.status());
    },
    // A channel is fixed once it is made.
    setNotificationChannelAsync: (id: string, channel: Expo.NotificationChannelInput) =>
      this.system.call(() => this.channels.set(id, this.channels.get(id) ?? channel)),
    setNotificationHandler: (handler: Expo.NotificationHandler) => (this.handler = handler),
    addNotificationResponseReceivedListener: (listener: () => void) =>
      this.tapListeners.push(listener),
  };
}
