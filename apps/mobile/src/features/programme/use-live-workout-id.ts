import { useDeferredValue } from "react";

import { liveWorkoutId } from "@/src/store/state";
import { useTrainerState } from "@/src/store/trainer-context";

/** Deferred, because at Start the Programme is under the Timer, which is drawn first. */
export const useLiveWorkoutId = (): string | null =>
  useDeferredValue(useTrainerState(liveWorkoutId));
