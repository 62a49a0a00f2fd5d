import { type Boundary, finishCue, intervalAt, intervalCue } from "@couch-10k/timer";

import type { Clock } from "@/src/lib/clock";

import type { Stretch } from "./stretch";

/** A cue takes about this long to say which interval it is. */
const CUE_TAKES_MS = 3000;

/** A call, an alarm or Siri, during which iOS allows the app no sound. */
export interface Interruption {
  begin(): void;
  isUnderWay(): boolean;
  /** The runner has begun a stretch, with its cue, or has ended one. */
  noteMove(stretch: Stretch | null): void;
  /** Answers with where the workout is now, if the interruption hid a change of that. */
  end(stretch: Stretch): Boundary | null;
}

export function createInterruption(clock: Clock): Interruption {
  let beganAt = Infinity;
  let movedAt = -Infinity;

  return {
    begin() {
      beganAt = Math.min(beganAt, clock.now());
    },
    isUnderWay: () => beganAt !== Infinity,
    noteMove(stretch) {
      movedAt = clock.now();
      if (!stretch) beganAt = Infinity;
    },
    end({ workout, zeroAt }) {
      const hiddenFrom = beganAt - CUE_TAKES_MS;
      beganAt = Infinity;
      const elapsedMs = clock.now() - zeroAt;
      const finish = finishCue(workout);
      if (elapsedMs >= finish.atMs) return zeroAt + finish.atMs >= hiddenFrom ? finish : null;
      const boundaryAt = zeroAt + intervalAt(workout, elapsedMs / 1000).startSec * 1000;
      return Math.max(boundaryAt, movedAt) >= hiddenFrom ? intervalCue(workout, elapsedMs) : null;
    },
  };
}
