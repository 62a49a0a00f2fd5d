import type { Completions, Progress } from "@couch-10k/plan";
import { type ActiveSession, isLive } from "@couch-10k/timer";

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

/** `unknown` means that the system was asked and has never answered. */
export type Permission = "granted" | "undetermined" | "denied" | "unknown";

/** What the cues report about themselves, for the Timer to show. */
export interface CueHealth {
  readonly schedulingFailed: boolean;
  readonly toneFailed: boolean;
  readonly voiceFailed: boolean;
  /** Android has ended the service during this workout. */
  readonly wasStoppedBySystem: boolean;
  /** Whether a locked phone would give all the cues that are switched on. */
  readonly isReadyForPocket: boolean;
}

export interface UndoableSkip {
  readonly skippedMs: number;
  readonly until: number;
}

export interface TrainerState extends Saved, CueHealth {
  readonly loading: { status: "pending" | "ready" } | { status: "failed"; cause: string };
  /** Stays `failed` through the retries, until one works. */
  readonly saving: "done" | "failed";
  /** What the screens show. It stands still in the background, so nothing renders there. */
  readonly elapsedSec: number;
  readonly undoableSkips: readonly UndoableSkip[];
  readonly isForeground: boolean;
  /** Null while the first answer is awaited. */
  readonly permission: Permission | null;
  /** The first is on show, and the rest wait their turn. */
  readonly toasts: readonly string[];
}

export const liveWorkoutId = ({ session }: Saved): string | null =>
  isLive(session) ? session.workoutId : null;

export const areTonesMissing = ({ toneFailed, settings }: TrainerState): boolean =>
  toneFailed && settings.soundOn;

export const isVoiceMissing = ({ voiceFailed, settings }: TrainerState): boolean =>
  voiceFailed && settings.voiceOn;

export const FIRST_LAUNCH: Saved = {
  completions: {},
  progress: { currentWeek: 1, currentDay: 1 },
  settings: { voiceOn: true, soundOn: true },
  session: null,
};

export const INITIAL_STATE: TrainerState = {
  ...FIRST_LAUNCH,
  loading: { status: "pending" },
  saving: "done",
  elapsedSec: 0,
  undoableSkips: [],
  isForeground: true,
  permission: null,
  schedulingFailed: false,
  toneFailed: false,
  voiceFailed: false,
  wasStoppedBySystem: false,
  isReadyForPocket: false,
  toasts: [],
};
