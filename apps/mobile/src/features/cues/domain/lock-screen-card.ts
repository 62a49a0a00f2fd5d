import { formatDuration, paceOf, workoutById, workoutTitle } from "@couch-10k/plan";
import {
  type ActiveSession,
  countedName,
  elapsedMs,
  finishCue,
  intervalAt,
  zeroAt,
} from "@couch-10k/timer";

import type { LockScreenCard } from "./ports";

export function lockScreenCard(session: ActiveSession, now: number): LockScreenCard {
  const workout = workoutById(session.workoutId);
  const body = workoutTitle(workout);
  const elapsedSec = Math.floor(elapsedMs(session, now) / 1000);
  const interval = intervalAt(workout, elapsedSec);
  const name = countedName(workout, interval);
  switch (session.state) {
    case "running":
      return {
        title: name,
        body,
        stage: paceOf(interval),
        endsAt: zeroAt(session) + interval.endSec * 1000,
        button: "pause",
      };
    case "paused": {
      const title = `Paused · ${name}, ${formatDuration(interval.endSec - elapsedSec)} left`;
      return { title, body, stage: "paused", endsAt: null, button: "resume" };
    }
    case "finished":
      return { title: finishCue(workout).title, body, stage: "paused", endsAt: null, button: null };
  }
}
