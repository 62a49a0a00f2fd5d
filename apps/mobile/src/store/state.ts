import type { Completions, Progress } from "@couch-10k/plan";
import type { ActiveSession } from "@couch-10k/timer";

export interface Settings {
  readonly voiceOn: boolean;
  readonly soundOn: boolean;
}

/** Each field is one storage key. */
export interface Saved {
  readonly completions: Completions;
  readonly progress: Progress;
  readonly settings: Settings;
  readonly session: ActiveSession | null;
}

export type SavedKey = keyof Saved;

export type Permission = "granted" | "undetermined" | "denied";

/** Why the session last changed, which decides whether the change is cued. */
export interface Move {
  readonly kind: "launch" | "start" | "pause" | "resume" | "skip" | "stop" | "timeUp" | "clock";
  readonly at: number;
}

export type ScreenRequest = { name: "Timer" } | { name: "Programme"; week: number };

export interface TrainerState extends Saved {
  readonly loading: { status: "pending" | "ready" } | { status: "failed"; cause: string };
  readonly lastMove: Move;
  /** What the screens show. It stands still in the background, so nothing renders there. */
  readonly elapsedSec: number;
  readonly isForeground: boolean;
  /** Null until the system has answered. */
  readonly permission: Permission | null;
  readonly schedulingFailed: boolean;
  /** Each request and each toast is a new object, so that a repeat is seen too. */
  readonly screenRequest: ScreenRequest | null;
  readonly toast: { message: string } | null;
}

export const hasReturned = (next: TrainerState, previous: TrainerState): boolean =>
  next.isForeground && !previous.isForeground;

export const FIRST_LAUNCH: Saved = {
  completions: {},
  progress: { currentWeek: 1, currentDay: 1 },
  settings: { voiceOn: true, soundOn: true },
  session: null,
};

export const INITIAL_STATE: TrainerState = {
  ...FIRST_LAUNCH,
  loading: { status: "pending" },
  lastMove: { kind: "launch", at: 0 },
  elapsedSec: 0,
  isForeground: true,
  permission: null,
  schedulingFailed: false,
  screenRequest: null,
  toast: null,
};
