import type { Clock } from "./clock";

/** Rings once, after this many ms, in place of any earlier setting. Infinity turns it off. */
export type SetAlarm = (inMs: number) => void;

/**
 * A setting within `slackMs` of the current one is left alone, because on Android a timer that
 * was called off still wakes the app.
 */
export function createAlarm(clock: Clock, ring: () => void, slackMs = 2): SetAlarm {
  let dueAt = Infinity;
  let callOff: (() => void) | undefined;

  return (inMs) => {
    const wantedAt = clock.monotonic() + inMs;
    if (Math.abs(wantedAt - dueAt) <= slackMs) return;
    callOff?.();
    dueAt = wantedAt;
    if (inMs === Infinity) return;
    callOff = clock.after(Math.max(inMs, 0), () => {
      dueAt = Infinity;
      ring();
    });
  };
}
