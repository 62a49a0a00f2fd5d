import type { PlanWorkout } from "./types";
import { formatDuration } from "./words";
import { EVENT_DISTANCE_KM, EVENT_ID, runningSeconds, workoutById } from "./workouts";

export interface SpecialDay {
  /** Follows "This is" on the Detail, and "Today is" in the voice. */
  readonly name: string;
  readonly advice: string;
}

const EVENT_TIME = formatDuration(runningSeconds(workoutById(EVENT_ID)));

const SPECIAL_DAYS: Readonly<Record<string, SpecialDay>> = {
  w05d3: { name: "your first non-stop run", advice: "Start slower than you think you need to." },
  w12d2: { name: "an easy run, to save your legs for the 10K", advice: "Keep it gentle." },
  [EVENT_ID]: {
    name: "your 10K",
    advice: `The app measures no distance. If you are not at ${EVENT_DISTANCE_KM} km after ${EVENT_TIME}, keep going at your own pace.`,
  },
};

export const specialDayOf = (workout: PlanWorkout): SpecialDay | undefined =>
  SPECIAL_DAYS[workout.id];
