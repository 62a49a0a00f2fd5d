import type { Pace } from "@couch-10k/plan";

export type Signal = Pace | "finish";

/** Something only the voice says. Each of its phrases is an utterance of its own. */
export interface Remark {
  readonly atMs: number;
  readonly phrases: readonly string[];
  /** How long its phrases may wait, for each other and for other words. */
  readonly trueForMs: number;
}

/** A change of interval, or the finish. It has a tone and a notification as well as words. */
export interface Boundary extends Remark {
  readonly signal: Signal;
  readonly title: string;
  readonly body: string;
}

export type Cue = Boundary | Remark;

export const isBoundary = (cue: Cue): cue is Boundary => "signal" in cue;

/** Any later than this, words that tell the time would mislead. */
export const STALE_AFTER_MS = 3000;
/** Enough for all the words of any one cue. */
export const LONGEST_WAIT_MS = 10_000;
