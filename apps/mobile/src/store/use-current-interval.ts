import type { PlanWorkout } from "@couch-10k/plan";
import { intervalAt, type PlacedInterval } from "@couch-10k/timer";

import { useTrainerState } from "./trainer-context";

/** Renders its caller again at each boundary, and not on the seconds between. */
export const useCurrentInterval = (workout: PlanWorkout): PlacedInterval =>
  useTrainerState((state) => intervalAt(workout, state.elapsedSec));
