import type { Clock } from "./clock";

const SLACK_MS = 2;

/** Rings once, after this many ms, in place of any earlier setting. Infinity turns it off. */
export type SetAlarm = (inMs: number) => void;

export function createAlarm(clock: Clock, ring: () => void): SetAlarm {
  let dueAt = Infinity;
  let callOff: (() => void) | undefined;

  return (inMs) => {
    const wantedAt = clock.monotonic() + inMs;
    // On Android a timer that was called off still wakes the app, so the same time is not set twice.
    if (Math.abs(wantedAt - dueAt) <= SLACK_MS) return;
    callOff?.();
    dueAt = wantedAt;
    if (inMs === Infinity) return;
    callOff = clock.after(Math.max(inMs, 0), () => {
      dueAt = Infinity;
      ring();
    });
  };
}
