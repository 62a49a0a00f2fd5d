import { PLAN, WEEKS } from "@couch-10k/plan";
import * as v from "valibot";

import { FIRST_LAUNCH } from "./state";

const LATEST_DATE_MS = 8.64e15;
const LONGEST_DAY_SEC = 86_400;

const wholeNumber = (min: number, max: number): v.GenericSchema<number> =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

const workoutId = v.picklist(PLAN.map(({ id }) => id));
const epochMs = wholeNumber(1, LATEST_DATE_MS);

export const completionSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  workoutId,
  completedAt: v.pipe(v.string(), v.isoTimestamp()),
  elapsedSec: wholeNumber(0, LONGEST_DAY_SEC),
  markedManually: v.boolean(),
});

export const progressSchema = v.object({
  currentWeek: v.picklist(WEEKS),
  currentDay: wholeNumber(1, 3),
});

export const settingsSchema = v.object({
  voiceOn: v.fallback(v.boolean(), FIRST_LAUNCH.settings.voiceOn),
  soundOn: v.fallback(v.boolean(), FIRST_LAUNCH.settings.soundOn),
});

export const sessionSchema = v.pipe(
  v.object({
    workoutId,
    state: v.picklist(["running", "paused", "finished"]),
    startedAt: epochMs,
    accumulatedPausedMs: wholeNumber(0, LATEST_DATE_MS),
    pausedAt: v.nullable(epochMs),
    scheduledNotificationIds: v.array(v.string()),
  }),
  v.check(({ state, pausedAt }) => (state === "running") === (pausedAt === null)),
);
