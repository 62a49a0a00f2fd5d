import { PLAN, type PlanWorkout, workoutById } from "@couch-10k/plan";
import * as timer from "@couch-10k/timer";
import isEqual from "fast-deep-equal";
import createEmitter, { type Emitter } from "mitt";
import { createStore, type StoreApi } from "zustand";

import type { Clock } from "@/src/lib/clock";
import { createDoubleTapGuard, TOUCH_GUARD_MS } from "@/src/lib/touch";

import type { MoveKind, TrainerEvents } from "./events";
import { repairedAfterKill, withoutWorkouts } from "./progress-changes";
import {
  type CueHealth,
  INITIAL_STATE,
  type Permission,
  type Settings,
  type TrainerState,
} from "./state";
import { createTimekeeper, type Transition } from "./timekeeper";

export interface Actions {
  /** Takes over from the last run of the app, once its data is in the store. */
  launch(): void;
  /** Brings the state up to the present, ahead of the store's own timer. */
  tick(): void;
  /** Replaces another live workout, or returns to this one if it is the live one. */
  start(workoutId: string): void;
  pause(): void;
  resume(): void;
  /** It acts on the interval that was showing when the finger came down, `heldMs` ago. */
  skip(heldMs?: number): void;
  undoSkip(): void;
  resetTimer(): void;
  markComplete(): void;
  discard(): void;
  closeSummary(): void;
  openTimer(): void;
  resetWorkouts(workouts: readonly PlanWorkout[]): void;
  resetAll(): void;
  changeSettings(change: Partial<Settings>): void;
  setForeground(isForeground: boolean): void;
  setPermission(permission: Permission): void;
  reportCueHealth(health: Partial<CueHealth>): void;
  recordNotifications(ids: readonly string[]): void;
  showToast(message: string): void;
  hideToast(): void;
}

export interface TrainerStore {
  readonly state: StoreApi<TrainerState>;
  readonly events: Emitter<TrainerEvents>;
  readonly actions: Actions;
}

export function createTrainerStore(clock: Clock): TrainerStore {
  const state = createStore<TrainerState>(() => INITIAL_STATE);
  const events = createEmitter<TrainerEvents>();
  const { getState, setState } = state;
  const { catchUp, makeMove, transform } = createTimekeeper(state, events, clock);
  const isSecondTapOn = {
    pause: createDoubleTapGuard(),
    skip: createDoubleTapGuard(),
    undo: createDoubleTapGuard(),
  };

  const apply = (kind: MoveKind, transition: Transition): void =>
    transform(kind, catchUp(), transition);

  /** Applies the transition unless this is the second half of a double tap. */
  function tap(button: "pause" | "undo", kind: MoveKind, transition: Transition): void {
    if (!isSecondTapOn[button](clock.monotonic())) apply(kind, transition);
  }

  function skip(heldMs = 0): void {
    if (isSecondTapOn.skip(clock.monotonic(), heldMs)) return;
    apply("skip", (session, now) => {
      // Then it was aimed at the interval that has since ended by itself.
      const isTooLate = timer.sinceBoundaryMs(session, now) - heldMs < TOUCH_GUARD_MS;
      return isTooLate ? session : timer.skip(session, now);
    });
  }

  const showWeek = (week: number): void =>
    events.emit("screenRequest", { name: "Programme", week });

  function clearSession(kind: MoveKind, fits: (session: timer.ActiveSession) => boolean): void {
    const at = catchUp();
    const { session } = getState();
    if (!session || !fits(session)) return;
    makeMove({ kind, at, session: null });
    showWeek(workoutById(session.workoutId).week);
  }

  function openTimer(): void {
    if (getState().session) events.emit("screenRequest", { name: "Timer" });
  }

  function resetWorkouts(workouts: readonly PlanWorkout[]): void {
    // A finished session would bring its checkmark back at the next launch.
    apply("done", (session) => (timer.isLive(session) ? session : null));
    setState(withoutWorkouts(getState(), workouts));
    if (workouts[0]) showWeek(workouts[0].week);
  }

  function setIfChanged(change: Partial<TrainerState>): void {
    if (!isEqual({ ...getState(), ...change }, getState())) setState(change);
  }

  const actions: Actions = {
    launch() {
      setState(repairedAfterKill(getState()));
      catchUp();
    },
    tick: catchUp,
    start(workoutId) {
      const at = catchUp();
      const { session } = getState();
      if (session?.state === "finished") return;
      if (session?.workoutId !== workoutId) {
        makeMove({ kind: "start", at, session: timer.start(workoutId, at) });
      }
      openTimer();
    },
    pause: () => tap("pause", "pause", timer.pause),
    resume: () => tap("pause", "resume", timer.resume),
    skip,
    undoSkip: () =>
      tap("undo", "undo", (session) => {
        const last = getState().undoableSkips.at(-1);
        return last ? timer.undoSkip(session, last.skippedMs) : session;
      }),
    resetTimer: () => apply("stop", timer.reset),
    markComplete: () => apply("stop", timer.finish),
    discard: () => clearSession("stop", timer.isLive),
    closeSummary: () => clearSession("done", (session) => session.state === "finished"),
    openTimer,
    resetWorkouts,
    resetAll() {
      apply("stop", () => null);
      resetWorkouts(PLAN);
      events.emit("resetAll");
    },
    changeSettings: (change) => setState({ settings: { ...getState().settings, ...change } }),
    setForeground(isForeground) {
      if (isForeground === getState().isForeground) return;
      setState({ isForeground });
      catchUp();
      if (isForeground && getState().session?.state === "running") openTimer();
    },
    setPermission: (permission) => setIfChanged({ permission }),
    reportCueHealth: setIfChanged,
    recordNotifications(scheduledNotificationIds) {
      const { session } = getState();
      setIfChanged({ session: session && { ...session, scheduledNotificationIds } });
    },
    showToast: (message) => setIfChanged({ toasts: [...new Set([...getState().toasts, message])] }),
    hideToast: () => setState({ toasts: getState().toasts.slice(1) }),
  };

  return { state, events, actions };
}
