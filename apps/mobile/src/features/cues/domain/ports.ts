import type { Signal } from "@couch-10k/timer";

import type { Permission } from "@/src/store/state";

/** How a notification gets the runner's attention. It is quiet when the app has given the cue. */
export type Alert = "tone" | "vibration" | "quiet";

export interface NotificationSound {
  readonly alert: Alert;
  readonly signal: Signal;
}

/** Any of these may throw, reject or never answer, so each is called through the edge. */
export interface Notifications {
  /** Replaces a notification with the same id. With no time, it is posted at once. */
  schedule(
    id: string,
    fireAtMs: number | null,
    title: string,
    body: string,
    sound: NotificationSound,
  ): Promise<void>;
  /** Also takes away those that have been delivered. */
  cancel(ids: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Takes away all that have been delivered. */
  dismissAll(): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** While it is in front, the app itself gives the cues that are scheduled for after now. */
  hideInFront(): void;
  permissionStatus(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  onTap(listener: () => void): void;
}

export interface LockScreenCard {
  readonly title: string;
  readonly body: string;
  /** What the system counts down to, if time is passing. */
  readonly endsAt: number | null;
  readonly button: "pause" | "resume" | null;
}

/** What keeps the app running while the phone is locked. None of its calls throws. */
export interface KeepAlive {
  /** If so, it is of no use to a workout that makes no sound. */
  readonly isAudio: boolean;
  /** Starts it, or makes sure that it still holds. Only a beat shows that this has worked. */
  renew(): void;
  /** Lets the phone sleep. */
  rest(): void;
  /** Null means that the workout is over. */
  show(card: LockScreenCard | null): void;
}

export interface KeepAliveListener {
  /** True is evidence that the app is being kept alive, and false that it no longer is. */
  onBeat(isHolding: boolean): void;
  onCardPress(target: "card" | "pause" | "resume"): void;
}

export type VibrationKind = Signal | "pause";

/** Each answers, within seconds, whether it reached the runner as far as the app can tell. */
export interface CueOutputs {
  /** Answers when the tone begins. */
  playTone(signal: Signal): Promise<boolean>;
  /** Answers when the phrase ends. */
  speak(phrase: string): Promise<boolean>;
  vibrate(kind: VibrationKind): Promise<boolean>;
  stop(): void;
}
