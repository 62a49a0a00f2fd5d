import type { ActiveSession } from "@couch-10k/timer";

export type MoveKind =
  | "start"
  | "pause"
  | "resume"
  | "skip"
  | "undo"
  /** Reset, Mark as complete or Discard. */
  | "stop"
  | "timeUp"
  /** The summary was closed. */
  | "done"
  /** The session followed a clock that was set back. */
  | "clock";

/** A change of the session, and why it changed. */
export interface Move {
  readonly kind: MoveKind;
  readonly at: number;
  readonly session: ActiveSession | null;
}

export const isByRunner = ({ kind }: Move): boolean => kind !== "timeUp" && kind !== "clock";

export type ScreenRequest = { name: "Timer" } | { name: "Programme"; week: number };

/** What has happened. What is so is in the state. */
export type TrainerEvents = {
  move: Move;
  screenRequest: ScreenRequest;
  resetAll: undefined;
  /** The store has caught up with the clock, which leaps if it is set forward or the phone sleeps. */
  tick: { hasClockLeapt: boolean };
  /** React is gone while the app lives on, as when Android destroys its activity. */
  unmount: undefined;
};
