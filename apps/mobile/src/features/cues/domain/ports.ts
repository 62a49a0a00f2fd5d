import type { Signal } from "@couch-10k/timer";

import type { Permission } from "@/src/store/state";

/** How a notification gets the runner's attention. It is quiet when the app gives the cue. */
export type Alert = "tone" | "vibration" | "quiet";

export interface NotificationSound {
  readonly alert: Alert;
  readonly signal: Signal;
}

export interface Notifications {
  /** Replaces a pending notification with the same id. */
  schedule(
    id: string,
    fireAtMs: number,
    title: string,
    body: string,
    sound: NotificationSound,
  ): Promise<void>;
  cancel(ids: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Cancelling leaves a delivered notification on show; dismissing removes it. */
  dismiss(ids: readonly string[]): Promise<void>;
  dismissAll(): Promise<void>;
  permissionStatus(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
  onTap(listener: () => void): void;
}

export interface LockScreenCard {
  readonly workout: string;
  readonly interval: string;
  readonly endsAt: number;
}

/** The near-silent loop that keeps the app running while the phone is locked. */
export interface Track {
  /** Throws if the system refuses, as iOS does during a call. */
  play(): void;
  pause(): void;
  /** Called four times a second while the track plays, and once when it stops. */
  onStatus(listener: (isPlaying: boolean) => void): void;
  /** Null releases the lock screen. The first card must be given from the foreground. */
  showOnLockScreen(card: LockScreenCard | null): void;
}

export interface CueOutputs {
  /** Throws if the system refuses. */
  playTone(signal: Signal): void;
  /** Queues behind anything still being said. */
  speak(words: string): void;
  stopSpeaking(): void;
  pulse(): void;
}
