export type IntervalKind = "warmup" | "run" | "walk" | "cooldown";

/** What the legs do. The warm-up and the cool-down are walks. */
export type Pace = "run" | "walk";

export interface Interval {
  readonly kind: IntervalKind;
  readonly seconds: number;
}

export interface PlanWorkout {
  /** Such as "w03d2". */
  readonly id: string;
  readonly week: number;
  readonly day: number;
  readonly isEvent: boolean;
  readonly intervals: readonly Interval[];
}

export interface Completion {
  readonly id: string;
  readonly workoutId: string;
  /** This and `elapsedSec` are absent only where damage to storage has taken them. */
  readonly completedAt?: string;
  /** Includes skipped time, so it is not time spent running. */
  readonly elapsedSec?: number;
  readonly markedManually: boolean;
}

/** Keyed by workout id. */
export type Completions = Readonly<Record<string, Completion>>;

/** The runner's position: the workout that Continue opens. */
export interface Progress {
  readonly currentWeek: number;
  readonly currentDay: number;
}
