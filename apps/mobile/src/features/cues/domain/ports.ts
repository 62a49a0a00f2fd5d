import type { Pace } from "@couch-10k/plan";
import type { Signal } from "@couch-10k/timer";

import type { Permission } from "@/src/store/state";

/** How a notification gets the runner's attention. It is quiet when the app has given the cue. */
export type Loudness = "tone" | "vibration" | "quiet";

export interface NotificationSound {
  readonly loudness: Loudness;
  readonly signal: Signal;
}

/** Any promise of these may reject or never answer, so each is asked for through the edge. */
export interface Notifications {
  /** Whether one that is scheduled moves with the wall clock, or counts down by itself. */
  readonly followsClock: boolean;
  /** Replaces a notification with the same id. With no time, it is posted at once. */
  schedule(
    id: string,
    fireAtMs: number | null,
    title: string,
    body: string,
    sound: NotificationSound,
  ): Promise<void>;
  cancel(ids: readonly string[]): Promise<void>;
  cancelAll(): Promise<void>;
  /** Takes away one that has been delivered, which cancelling does not. */
  dismiss(id: string): Promise<void>;
  dismissAll(): Promise<void>;
  pendingIds(): Promise<string[]>;
  /** While it is in front, the app itself gives the cues that are scheduled for after now. */
  hideInFront(): void;
  permissionStatus(): Promise<Permission>;
  requestPermission(): Promise<Permission>;
}

export interface LockScreenCard {
  readonly title: string;
  readonly body: string;
  /** Gives it the Timer's colour. */
  readonly stage: Pace | "paused";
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
  /** The system refuses the app any sound. A beat that holds tells when that is over. */
  onInterrupted(): void;
  onCardPress(target: "card" | "pause" | "resume"): void;
  /** Only the runner can keep that from happening again, in the phone's settings. */
  onStoppedBySystem(): void;
}

export type VibrationKind = Signal | "pause";

export interface SpeechOptions {
  /** Words that have not begun by then are dropped. */
  readonly trueUntil: number;
  readonly volume?: number;
  /** The voice is slow to begin, and is still being waited for. */
  readonly onSlow?: () => void;
}

/** Words that were stopped, went stale or stalled are `unheard`, and the voice may be well. */
export type SpeechOutcome = "spoken" | "unheard" | "no voice";

/** The runner's music is low for a cue, up between cues, and left alone outside a workout. */
export type MusicWish = "low" | "up" | "alone";

/** Each promise says, within seconds, whether it reached the runner as far as the app can tell. */
export interface CueOutputs {
  /** Answers when the tone begins. */
  playTone(signal: Signal, volume: number): Promise<boolean>;
  stopTone(): void;
  /** Answers when the phrase is over. */
  speak(phrase: string, options: SpeechOptions): Promise<SpeechOutcome>;
  stopWords(): void;
  /** Answers when it is over. */
  vibrate(kind: VibrationKind): Promise<boolean>;
  /** Nothing waits for it, and the latest wish wins. */
  setMusic(wish: MusicWish): void;
}
