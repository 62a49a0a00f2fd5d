import { type ActiveSession, elapsedMs, endsAt, finishIfDue, followClock } from "@couch-10k/timer";
import type { Emitter } from "mitt";
import type { StoreApi } from "zustand";

import { createAlarm } from "@/src/lib/alarm";
import type { Clock } from "@/src/lib/clock";

import type { Move, MoveKind, TrainerEvents } from "./events";
import { withCompletionOf } from "./progress-changes";
import type { TrainerState, UndoableSkip } from "./state";

/** The two clocks drift a little by themselves; more than this is a clock that was set. */
const CLOCK_TOLERANCE_MS = 2000;
const UNDO_FOR_MS = 8000;

export type Transition = (session: ActiveSession, now: number) => ActiveSession | null;

export interface Timekeeper {
  /** Brings the session up to the present, and returns the present. Every action starts here. */
  catchUp(): number;
  /** Replaces the session, with the checkmark and the position that follow from it. */
  makeMove(move: Move): void;
  /** Makes the move that the transition gives, if there is a session and it changes. */
  transform(kind: MoveKind, at: number, transition: Transition): void;
}

function undoableAfter(before: TrainerState, { kind, at, session }: Move): readonly UndoableSkip[] {
  if (!session || !before.session || session.state === "finished") return [];
  if (kind === "pause" || kind === "resume") return before.undoableSkips;
  if (kind === "undo") return before.undoableSkips.slice(0, -1);
  if (kind !== "skip") return [];
  const skippedMs = session.skippedMs - before.session.skippedMs;
  return [...before.undoableSkips, { skippedMs, until: at + UNDO_FOR_MS }];
}

/** When the state will next be out of date. In the background only the finish matters. */
function nextChangeAt({ session, isForeground, undoableSkips }: TrainerState, now: number): number {
  const undoEndsAt = undoableSkips[0]?.until ?? Infinity;
  if (session?.state !== "running") return undoEndsAt;
  if (!isForeground) return endsAt(session);
  return Math.min(undoEndsAt, now + 1000 - (elapsedMs(session, now) % 1000));
}

/** Keeps the store's time by itself, whether or not any cue or screen is attached. */
export function createTimekeeper(
  state: StoreApi<TrainerState>,
  events: Emitter<TrainerEvents>,
  clock: Clock,
): Timekeeper {
  const { getState, setState } = state;
  const setAlarm = createAlarm(clock, catchUp);
  let lastOffset = clock.now() - clock.monotonic();

  /** The leap is negative for a clock that was set back. */
  function readClock(): { now: number; leapMs: number } {
    const now = clock.now();
    const offset = now - clock.monotonic();
    const gainedMs = Math.round(offset - lastOffset);
    lastOffset = offset;
    return { now, leapMs: Math.abs(gainedMs) > CLOCK_TOLERANCE_MS ? gainedMs : 0 };
  }

  function shownSeconds(session: ActiveSession | null, now: number): number {
    const { isForeground, elapsedSec } = getState();
    if (!isForeground) return elapsedSec;
    return session ? Math.floor(elapsedMs(session, now) / 1000) : 0;
  }

  const waitForNextChange = (now: number): void =>
    setAlarm(nextChangeAt(getState(), now) - clock.now());

  function makeMove(move: Move): void {
    const { session, at } = move;
    const before = getState();
    if (session === before.session) return;
    setState({
      session,
      elapsedSec: shownSeconds(session, at),
      undoableSkips: undoableAfter(before, move),
      ...withCompletionOf(session, before),
    });
    waitForNextChange(at);
    events.emit("move", move);
  }

  function transform(kind: MoveKind, at: number, transition: Transition): void {
    const { session } = getState();
    if (session) makeMove({ kind, at, session: transition(session, at) });
  }

  function catchUp(): number {
    const { now, leapMs } = readClock();
    transform("clock", now, (session) => followClock(session, now, -leapMs));
    transform("timeUp", now, finishIfDue);
    const { session, elapsedSec: shown, undoableSkips: skips } = getState();
    const elapsedSec = shownSeconds(session, now);
    const undoableSkips = skips.filter(({ until }) => until > now);
    if (elapsedSec !== shown || undoableSkips.length < skips.length) {
      setState({ elapsedSec, undoableSkips });
    }
    waitForNextChange(now);
    events.emit("tick", { hasClockLeapt: leapMs > 0 });
    return now;
  }

  return { catchUp, makeMove, transform };
}
