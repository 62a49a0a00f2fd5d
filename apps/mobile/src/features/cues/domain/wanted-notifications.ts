import type { Boundary } from "@couch-10k/timer";

import type { Loudness } from "./ports";
import { latestBoundary, type Stretch } from "./stretch";

export interface WantedNotification {
  readonly id: string;
  /** Null for one that is posted at once, to go with the app's own cue or to stand in for it. */
  readonly fireAt: number | null;
  readonly boundary: Boundary;
  readonly loudness: Loudness;
}

/** A later process finds the same ids, so it takes the set over without doubling it. */
const idOf = ({ workout, zeroAt }: Stretch, { atMs }: Boundary): string =>
  `${workout.id}:${zeroAt}:${atMs}`;

export const loudnessFor = (soundOn: boolean): Loudness => (soundOn ? "tone" : "vibration");

/** It has an id of its own, which a slow withdrawal of the scheduled one cannot take away. */
export const postedNotification = (
  stretch: Stretch,
  boundary: Boundary,
  loudness: Loudness,
): WantedNotification => ({
  id: `${idOf(stretch, boundary)}:now`,
  fireAt: null,
  boundary,
  loudness,
});

export interface Situation {
  readonly elapsedMs: number;
  readonly soundOn: boolean;
  readonly withdrawnMs: number | null;
  readonly posted: WantedNotification | null;
}

/**
 * One notification for each boundary to come. The last one passed stays only until the next is
 * near, because Android can mute a notification while an earlier one is still on show.
 */
export function wantedNotifications(stretch: Stretch, situation: Situation): WantedNotification[] {
  const { elapsedMs, soundOn, withdrawnMs, posted } = situation;
  const fromMs = latestBoundary(stretch, elapsedMs)?.atMs ?? 0;
  const scheduled = stretch.boundaries
    .filter(({ atMs }) => atMs !== withdrawnMs)
    .map((boundary) => ({
      id: idOf(stretch, boundary),
      fireAt: stretch.zeroAt + boundary.atMs,
      boundary,
      loudness: loudnessFor(soundOn),
    }));
  return [...(posted ? [posted] : []), ...scheduled].filter(
    ({ boundary }) => boundary.atMs >= fromMs,
  );
}
