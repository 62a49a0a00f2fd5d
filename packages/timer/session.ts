import { type Completion, totalSeconds, workoutById } from "@couch-10k/plan";

import { intervalAt } from "./intervals";

/** A transition that does not fit the session's state returns the same object. */
export interface ActiveSession {
  readonly workoutId: string;
  readonly state: "running" | "paused" | "finished";
  readonly startedAt: number;
  readonly accumulatedPausedMs: number;
  /** When the pause began or, once finished, when the workout ended. */
  readonly pausedAt: number | null;
  /** The part of the elapsed time that was skipped. */
  readonly skippedMs: number;
  readonly scheduledNotificationIds: readonly string[];
}

const totalMs = (session: ActiveSession): number =>
  totalSeconds(workoutById(session.workoutId)) * 1000;

/** When the workout would have begun had it never been paused or skipped. */
export const zeroAt = (session: ActiveSession): number =>
  session.startedAt + session.accumulatedPausedMs;

export function elapsedMs(session: ActiveSession, now: number): number {
  const elapsed = (session.pausedAt ?? now) - zeroAt(session);
  return Math.min(Math.max(elapsed, 0), totalMs(session));
}

/** The time really spent on the move: without pauses, and without what was skipped. */
export const spentMs = (session: ActiveSession, now: number): number =>
  Math.max(elapsedMs(session, now) - session.skippedMs, 0);

/** How long ago the current interval took over from the last. Infinity if none has, or in a pause. */
export function sinceBoundaryMs(session: ActiveSession, now: number): number {
  const elapsed = elapsedMs(session, now);
  const { index, startSec } = intervalAt(workoutById(session.workoutId), elapsed / 1000);
  return session.state === "running" && index > 0 ? elapsed - startSec * 1000 : Infinity;
}

export const isLive = (session: ActiveSession | null): session is ActiveSession =>
  session !== null && session.state !== "finished";

export const start = (workoutId: string, now: number): ActiveSession => ({
  workoutId,
  state: "running",
  startedAt: now,
  accumulatedPausedMs: 0,
  pausedAt: null,
  skippedMs: 0,
  scheduledNotificationIds: [],
});

export const pause = (session: ActiveSession, now: number): ActiveSession =>
  session.state === "running" ? { ...session, state: "paused", pausedAt: now } : session;

export function resume(session: ActiveSession, now: number): ActiveSession {
  if (session.state !== "paused") return session;
  const accumulatedPausedMs = session.accumulatedPausedMs + now - (session.pausedAt ?? now);
  return { ...session, state: "running", accumulatedPausedMs, pausedAt: null };
}

export const reset = (session: ActiveSession, now: number): ActiveSession =>
  isLive(session) ? pause(start(session.workoutId, now), now) : session;

export const finish = (session: ActiveSession, now: number): ActiveSession =>
  isLive(session) ? { ...resume(session, now), state: "finished", pausedAt: now } : session;

const jump = (session: ActiveSession, aheadMs: number): ActiveSession => ({
  ...session,
  startedAt: session.startedAt - aheadMs,
  skippedMs: session.skippedMs + aheadMs,
});

export function skip(session: ActiveSession, now: number): ActiveSession {
  if (!isLive(session)) return session;
  const elapsed = elapsedMs(session, now);
  const endMs = intervalAt(workoutById(session.workoutId), elapsed / 1000).endSec * 1000;
  const skipped = jump(session, endMs - elapsed);
  return endMs === totalMs(session) ? finish(skipped, now) : skipped;
}

/** Puts the workout where it would have been without a Skip of this length. */
export const undoSkip = (session: ActiveSession, skippedMs: number): ActiveSession =>
  isLive(session) ? jump(session, -skippedMs) : session;

/** When the workout's time runs out, if nothing stops it. */
export const endsAt = (session: ActiveSession): number => zeroAt(session) + totalMs(session);

/** Finishes a workout whose time has run out, dated at its real end however late this is. */
export function finishIfDue(session: ActiveSession, now: number): ActiveSession {
  const isDue = session.state === "running" && now >= endsAt(session);
  return isDue ? finish(session, endsAt(session)) : session;
}

/**
 * Moves a live session back with a wall clock that was set back: by `setBackMs` where that is
 * known, and in any case until none of its timestamps lies in the future.
 */
export function followClock(session: ActiveSession, now: number, setBackMs: number): ActiveSession {
  const shiftMs = Math.max(setBackMs, (session.pausedAt ?? zeroAt(session)) - now);
  if (!isLive(session) || shiftMs <= 0) return session;
  return {
    ...session,
    startedAt: session.startedAt - shiftMs,
    pausedAt: session.pausedAt === null ? null : session.pausedAt - shiftMs,
  };
}

/** Follows from the finished session alone, so a launch can safely record it again. */
export function completionOf(finished: ActiveSession, id: string): Completion {
  const endedAt = finished.pausedAt ?? zeroAt(finished);
  const elapsed = elapsedMs(finished, endedAt);
  return {
    id,
    workoutId: finished.workoutId,
    completedAt: new Date(endedAt).toISOString(),
    elapsedSec: Math.floor(elapsed / 1000),
    markedManually: elapsed < totalMs(finished),
  };
}
