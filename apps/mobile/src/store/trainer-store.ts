import { type PlanWorkout, workoutById } from "@couch-10k/plan";
import * as timer from "@couch-10k/timer";
import { createStore, type StoreApi } from "zustand";

import type { Clock } from "@/src/lib/clock";

import { mend, withoutWorkouts } from "./progress-changes";
import {
  FIRST_LAUNCH,
  INITIAL_STATE,
  type Move,
  type Permission,
  type Settings,
  type TrainerState,
} from "./state";
import { createTimekeeper, type Transition } from "./timekeeper";

const DOUBLE_TAP_MS = 400;

export interface Actions {
  /** Takes over from the last run of the app, once its data is in the store. */
  launch(): void;
  tick(): void;
  /** Replaces another live workout, or returns to this one if it is the live one. */
  start(workoutId: string): void;
  pause(): void;
  resume(): void;
  skip(): void;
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
  recordNotifications(ids: readonly string[], schedulingFailed: boolean): void;
  showToast(message: string): void;
  hideToast(): void;
}

export interface TrainerStore {
  readonly state: StoreApi<TrainerState>;
  readonly actions: Actions;
  /** The moment that the state describes. */
  asOf(): number;
}

export function createTrainerStore(clock: Clock): TrainerStore {
  const state = createStore<TrainerState>(() => INITIAL_STATE);
  const { getState, setState } = state;
  const { catchUp, asOf, put } = createTimekeeper(state, clock);
  const lastTapAt = { pause: -Infinity, skip: -Infinity };

  function apply(kind: Move["kind"], transition: Transition): void {
    const at = catchUp();
    const { session } = getState();
    if (session) put(transition(session, at), { kind, at });
  }

  /** Applies the transition unless this is the second half of a double tap. */
  function tap(button: keyof typeof lastTapAt, kind: Move["kind"], transition: Transition): void {
    if (clock.monotonic() - lastTapAt[button] < DOUBLE_TAP_MS) return;
    apply(kind, (session, now) => {
      const next = transition(session, now);
      if (next !== session) lastTapAt[button] = clock.monotonic();
      return next;
    });
  }

  function clearSessionIf(fits: (session: timer.ActiveSession) => boolean): void {
    const at = catchUp();
    const { session } = getState();
    if (!session || !fits(session)) return;
    put(null, { kind: "stop", at });
    setState({ screenRequest: { name: "Programme", week: workoutById(session.workoutId).week } });
  }

  function openTimer(): void {
    if (getState().session) setState({ screenRequest: { name: "Timer" } });
  }

  const actions: Actions = {
    launch() {
      setState(mend(getState()));
      catchUp();
    },
    tick: catchUp,
    start(workoutId) {
      const at = catchUp();
      const { session } = getState();
      if (session?.state === "finished") return;
      if (session?.workoutId !== workoutId) put(timer.start(workoutId, at), { kind: "start", at });
      openTimer();
    },
    pause: () => tap("pause", "pause", timer.pause),
    resume: () => tap("pause", "resume", timer.resume),
    skip: () => tap("skip", "skip", timer.skip),
    resetTimer: () => apply("stop", timer.reset),
    markComplete: () => apply("stop", timer.finish),
    discard: () => clearSessionIf(timer.isLive),
    closeSummary: () => clearSessionIf((session) => session.state === "finished"),
    openTimer,
    resetWorkouts(workouts) {
      catchUp();
      setState(withoutWorkouts(getState(), workouts));
    },
    resetAll() {
      apply("stop", () => null);
      const { completions, progress } = FIRST_LAUNCH;
      setState({ completions, progress, screenRequest: { name: "Programme", week: 1 } });
    },
    changeSettings: (change) => setState({ settings: { ...getState().settings, ...change } }),
    setForeground(isForeground) {
      if (isForeground === getState().isForeground) return;
      // Before the change, so that a cue is judged by where the app was when it fell due.
      catchUp();
      setState({ isForeground });
      catchUp();
      if (isForeground && getState().session?.state === "running") openTimer();
    },
    setPermission: (permission) => setState({ permission }),
    recordNotifications(scheduledNotificationIds, schedulingFailed) {
      const { session } = getState();
      setState({ schedulingFailed, session: session && { ...session, scheduledNotificationIds } });
    },
    showToast: (message) => setState({ toast: { message } }),
    hideToast: () => setState({ toast: null }),
  };

  return { state, actions, asOf };
}
