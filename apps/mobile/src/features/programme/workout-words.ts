import { formatDuration, type PlanWorkout, runningSeconds, totalSeconds } from "@couch-10k/plan";

export const EVENT_NOTE =
  "The app measures no distance. If you are not at 10 km after 70:00, keep going at your own pace.";

export const describeDurations = (workout: PlanWorkout): string =>
  `${formatDuration(totalSeconds(workout))} total · ${runningSeconds(workout) / 60} min running`;
