import { workoutById } from "@couch-10k/plan";
import {
  type Cue,
  elapsedMs,
  finishCue,
  intervalCue,
  isBoundary,
  STALE_AFTER_MS,
} from "@couch-10k/timer";

import type { Move, MoveKind } from "@/src/store/events";

import { lastBoundaryPassed, type Stretch } from "./stretch";

/** A tone this near to its notification's is heard as the same cue. */
const SAME_MOMENT_MS = 500;

/** The time since the app last looked, in elapsed ms, and what it had taken on by then. */
export interface Look {
  readonly fromMs: number;
  readonly toMs: number;
  readonly wasInFront: boolean;
  /** The boundary whose notification was withdrawn. */
  readonly withdrawnMs: number | null;
}

function dueBoundary(stretch: Stretch, look: Look): Cue[] {
  // Only the last one passed, since the intervals of any before it are over.
  const boundary = lastBoundaryPassed(stretch, look.toMs);
  if (!boundary || boundary.atMs <= look.fromMs) return [];
  const lateMs = look.toMs - boundary.atMs;
  const hadNoNotification = look.wasInFront || boundary.atMs === look.withdrawnMs;
  if (!hadNoNotification && lateMs > SAME_MOMENT_MS) return [];
  if (lateMs <= STALE_AFTER_MS || boundary.signal === "finish") return [boundary];
  return [{ ...intervalCue(stretch.workout, look.toMs), atMs: boundary.atMs }];
}

/** What the app is to give now. A boundary that passed while it slept was its notification's. */
export function dueCues(stretch: Stretch, look: Look): Cue[] {
  const freshFromMs = Math.max(look.fromMs, look.toMs - STALE_AFTER_MS - 1);
  const remarks = stretch.cues.filter(
    (cue) => !isBoundary(cue) && cue.atMs > freshFromMs && cue.atMs <= look.toMs,
  );
  return [...dueBoundary(stretch, look), ...remarks];
}

const CUED_MOVES: readonly MoveKind[] = ["start", "resume", "skip", "undo"];

/** The interval or the finish that a move leads into, and any remark that it lands on. */
export function cuesOfMove({ kind, at, session }: Move, stretch: Stretch | null): Cue[] {
  if (!session || !CUED_MOVES.includes(kind)) return [];
  if (session.state === "finished") return [finishCue(workoutById(session.workoutId))];
  if (!stretch) return [];
  const atMs = elapsedMs(session, at);
  const remarks = stretch.cues.filter((cue) => !isBoundary(cue) && cue.atMs === atMs);
  return [intervalCue(stretch.workout, atMs), ...remarks];
}
