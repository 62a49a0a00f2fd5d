import { intervalName, type PlanWorkout, workoutById, workoutTitle } from "@couch-10k/plan";
import {
  type ActiveSession,
  type Boundary,
  type Cue,
  cueTimeline,
  intervalAt,
  intervalCue,
  isBoundary,
  zeroAt,
} from "@couch-10k/timer";
import { v4 as uuid } from "uuid";

import type { Alert, LockScreenCard } from "./ports";

/**
 * How long before a boundary the app takes it over. A change of notifications may wait for one
 * native call and then make its own, so this is two slow calls of 2 s and two heartbeats.
 */
const TAKEOVER_LEAD_MS = 4500;

/** An unbroken stretch of a workout, in which every cue has a fixed time on the wall clock. */
export interface Run {
  /** Prefixes the notification ids. Android deletes an id just after it fires, so none is reused. */
  readonly id: string;
  readonly workout: PlanWorkout;
  readonly zeroAt: number;
  readonly cues: readonly Cue[];
}

export interface WantedNotification {
  readonly id: string;
  readonly fireAt: number;
  readonly boundary: Boundary;
  readonly alert: Alert;
}

export function runOf(session: ActiveSession): Run {
  const workout = workoutById(session.workoutId);
  return { id: uuid(), workout, zeroAt: zeroAt(session), cues: cueTimeline(workout) };
}

/** What Start, Resume and Skip say: the current interval, and any remark a Skip landed on. */
export const openingCues = (run: Run, elapsedMs: number): Cue[] => [
  intervalCue(intervalAt(run.workout, elapsedMs / 1000)),
  ...run.cues.filter((cue) => !isBoundary(cue) && cue.atMs === elapsedMs),
];

export function lockScreenCard(run: Run, elapsedMs: number): LockScreenCard {
  const interval = intervalAt(run.workout, elapsedMs / 1000);
  return {
    workout: workoutTitle(run.workout),
    interval: intervalName(run.workout, interval),
    endsAt: run.zeroAt + interval.endSec * 1000,
  };
}

/**
 * One notification for each boundary to come. The last one passed stays until the next is near,
 * because Android can mute a notification while an earlier one is still on show.
 */
export function wantedNotifications(
  run: Run,
  now: number,
  soundOn: boolean,
  canTakeOver: boolean,
): WantedNotification[] {
  const isNear = ({ atMs }: Boundary): boolean => run.zeroAt + atMs - now <= TAKEOVER_LEAD_MS;
  const boundaries = run.cues.filter(isBoundary);
  const nearest = Math.max(boundaries.filter(isNear).length - 1, 0);

  function alertFor(boundary: Boundary): Alert {
    if (!soundOn) return "vibration";
    return canTakeOver && isNear(boundary) ? "quiet" : "tone";
  }

  return boundaries.slice(nearest).map((boundary) => ({
    id: `${run.id}:${boundary.atMs}`,
    fireAt: run.zeroAt + boundary.atMs,
    boundary,
    alert: alertFor(boundary),
  }));
}
