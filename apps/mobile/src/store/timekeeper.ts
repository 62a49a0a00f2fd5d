import { type ActiveSession, elapsedMs, finishIfDue, followClock } from "@couch-10k/timer";
import type { StoreApi } from "zustand";

import type { Clock } from "@/src/lib/clock";

import { credit } from "./progress-changes";
import type { Move, TrainerState } from "./state";

/** The two clocks drift a little by themselves; more than this is a clock that was set back. */
const CLOCK_TOLERANCE_MS = 2000;

export type Transition = (session: ActiveSession, now: number) => ActiveSession | null;

export interface Timekeeper {
  /** Brings the session up to the present, and returns the present. Every action starts here. */
  catchUp(): number;
  /** The moment of the last catch-up, which the state describes. */
  asOf(): number;
  /** Replaces the session, with the checkmark and the position that follow from it. */
  put(session: ActiveSession | null, move: Move): void;
}

export function createTimekeeper(state: StoreApi<TrainerState>, clock: Clock): Timekeeper {
  let lastOffset = -Infinity;
  let lastNow = 0;

  function readClock(): { now: number; setBackMs: number } {
    const now = clock.now();
    const offset = now - clock.monotonic();
    const lostMs = Math.round(lastOffset - offset);
    lastOffset = offset;
    lastNow = now;
    return { now, setBackMs: lostMs > CLOCK_TOLERANCE_MS ? lostMs : 0 };
  }

  function shownSeconds(session: ActiveSession | null, now: number): number {
    const { isForeground, elapsedSec } = state.getState();
    if (!isForeground) return elapsedSec;
    return session ? Math.floor(elapsedMs(session, now) / 1000) : 0;
  }

  function put(session: ActiveSession | null, lastMove: Move): void {
    const current = state.getState();
    if (session === current.session) return;
    const elapsedSec = shownSeconds(session, lastMove.at);
    state.setState({ session, lastMove, elapsedSec, ...credit(current, session) });
  }

  function catchUp(): number {
    const { now, setBackMs } = readClock();
    const { session } = state.getState();
    if (!session) return now;
    const followed = followClock(session, now, setBackMs);
    put(followed, { kind: "clock", at: now });
    put(finishIfDue(followed, now), { kind: "timeUp", at: now });
    const elapsedSec = shownSeconds(state.getState().session, now);
    if (elapsedSec !== state.getState().elapsedSec) state.setState({ elapsedSec });
    return now;
  }

  return { catchUp, asOf: () => lastNow, put };
}
