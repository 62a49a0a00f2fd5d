import type { PlanWorkout } from "@couch-10k/plan";
import { intervalAt, type PlacedInterval } from "@couch-10k/timer";
import { useShallow } from "zustand/react/shallow";

import { useTrainerState } from "./trainer-context";

/** Renders its caller again at each boundary, and not on the seconds between. */
export const useCurrentInterval = (workout: PlanWorkout): PlacedInterval =>
  useTrainerState(useShallow((state) => intervalAt(workout, state.elapsedSec)));
