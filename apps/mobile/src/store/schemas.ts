import * as v from "@badrap/valita";
import { PLAN, WEEKS } from "@couch-10k/plan";

import { FIRST_LAUNCH } from "./state";

const LATEST_DATE_MS = 8.64e15;
const LONGEST_DAY_SEC = 86_400;

const wholeNumber = (min: number, max: number): v.Type<number> =>
  v.number().assert((value) => Number.isInteger(value) && value >= min && value <= max);

/** One bad switch must not cost the runner the other. */
const switchOr = (fallback: boolean): v.Type<boolean> =>
  v
    .unknown()
    .optional()
    .map((value) => (typeof value === "boolean" ? value : fallback));

const workoutId = v.union(...PLAN.map(({ id }) => v.literal(id)));
const epochMs = wholeNumber(1, LATEST_DATE_MS);

export const completionSchema = v.object({
  id: v.string().assert((id) => id !== ""),
  workoutId,
  completedAt: v.string().assert((text) => new Date(text).toJSON() === text),
  elapsedSec: wholeNumber(0, LONGEST_DAY_SEC),
  markedManually: v.boolean(),
});

export const progressSchema = v.object({
  currentWeek: wholeNumber(1, WEEKS.length),
  currentDay: wholeNumber(1, 3),
});

export const settingsSchema = v.object({
  voiceOn: switchOr(FIRST_LAUNCH.settings.voiceOn),
  soundOn: switchOr(FIRST_LAUNCH.settings.soundOn),
});

export const sessionSchema = v
  .object({
    workoutId,
    state: v.union(v.literal("running"), v.literal("paused"), v.literal("finished")),
    startedAt: epochMs,
    accumulatedPausedMs: wholeNumber(0, LATEST_DATE_MS),
    pausedAt: epochMs.nullable(),
    scheduledNotificationIds: v.array(v.string()),
  })
  .assert(({ state, pausedAt }) => (state === "running") === (pausedAt === null));
