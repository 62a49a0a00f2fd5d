import { type Boundary, intervalCue } from "@couch-10k/timer";

import type { Clock } from "@/src/lib/clock";

import { lastBoundaryPassed, type Stretch } from "./stretch";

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
    end(stretch) {
      const hiddenFrom = beganAt - CUE_TAKES_MS;
      beganAt = Infinity;
      const elapsedMs = clock.now() - stretch.zeroAt;
      const boundary = lastBoundaryPassed(stretch, elapsedMs);
      const changedAt = Math.max(stretch.zeroAt + (boundary?.atMs ?? 0), movedAt);
      if (changedAt < hiddenFrom) return null;
      return boundary?.signal === "finish" ? boundary : intervalCue(stretch.workout, elapsedMs);
    },
  };
}
