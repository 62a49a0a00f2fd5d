import { type PlanWorkout, workoutById } from "@couch-10k/plan";
import {
  type ActiveSession,
  type Boundary,
  type Cue,
  cueTimeline,
  isBoundary,
  zeroAt,
} from "@couch-10k/timer";

/** An unbroken stretch of a workout, in which every cue has a fixed time on the wall clock. */
export interface Stretch {
  readonly workout: PlanWorkout;
  readonly zeroAt: number;
  readonly cues: readonly Cue[];
  readonly boundaries: readonly Boundary[];
}

/** Null unless the session is running. */
export function stretchOf(session: ActiveSession | null): Stretch | null {
  if (session?.state !== "running") return null;
  const workout = workoutById(session.workoutId);
  const cues = cueTimeline(workout);
  return { workout, zeroAt: zeroAt(session), cues, boundaries: cues.filter(isBoundary) };
}

/** How long before a boundary the app withdraws its notification. */
const STEP_ASIDE_MS = 2000;
/** Android takes half of this to lower the music. It also wakes idle Bluetooth earbuds. */
const DIP_AHEAD_MS = 1000;

export const lastBoundaryPassed = (stretch: Stretch, elapsedMs: number): Boundary | undefined =>
  stretch.boundaries.filter(({ atMs }) => atMs <= elapsedMs).at(-1);

/** The last boundary that has passed, or is about to. */
export const latestBoundary = (stretch: Stretch, elapsedMs: number): Boundary | undefined =>
  lastBoundaryPassed(stretch, elapsedMs + STEP_ASIDE_MS);

/** The cues that are near enough for the music to dip. */
export const imminentCues = ({ cues }: Stretch, elapsedMs: number): Cue[] =>
  cues.filter(({ atMs }) => atMs > elapsedMs && atMs - DIP_AHEAD_MS <= elapsedMs);

/** The elapsed time of the next cue, or of stepping aside or dipping the music for it. */
export function nextStepMs({ cues, boundaries }: Stretch, elapsedMs: number): number {
  const firstAfter = (list: readonly Cue[], ms: number): number =>
    list.find(({ atMs }) => atMs > ms)?.atMs ?? Infinity;
  const stepAsideMs = firstAfter(boundaries, elapsedMs + STEP_ASIDE_MS) - STEP_ASIDE_MS;
  const dipMs = firstAfter(cues, elapsedMs + DIP_AHEAD_MS) - DIP_AHEAD_MS;
  return Math.min(firstAfter(cues, elapsedMs), stepAsideMs, dipMs);
}
