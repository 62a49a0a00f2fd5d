import type { Clock } from "./clock";

const FIRST_GAP_MS = 1000;
const LONGEST_GAP_MS = 60_000;

export interface Retry {
  /** Asks for another try, unless one is already waiting. */
  later(): void;
  /** Calls a waiting try off, and starts the gaps afresh. */
  reset(): void;
}

/**
 * The app's one back-off. The gaps double, because a call that missed its deadline may still be
 * in the library's queue, and each retry joins it there.
 */
export function createRetry(
  clock: Clock,
  tryAgain: () => void,
  { longestGapMs = LONGEST_GAP_MS } = {},
): Retry {
  let gapMs = FIRST_GAP_MS;
  let callOff: (() => void) | null = null;

  return {
    later() {
      callOff ??= clock.after(gapMs, () => {
        callOff = null;
        gapMs = Math.min(gapMs * 2, longestGapMs);
        tryAgain();
      });
    },
    reset() {
      callOff?.();
      callOff = null;
      gapMs = FIRST_GAP_MS;
    },
  };
}
