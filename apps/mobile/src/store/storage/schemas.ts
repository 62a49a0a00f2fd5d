import * as v from "@badrap/valita";
import { PLAN, WEEKS } from "@couch-10k/plan";

import { FIRST_LAUNCH } from "../state";

/** In the year 2286, and so far inside what a Date can hold. */
const LAST_EPOCH_MS = 1e13;
const LONGEST_DAY_SEC = 86_400;

const wholeNumber = (min: number, max: number): v.Type<number> =>
  v.number().assert((value) => Number.isInteger(value) && value >= min && value <= max);

const milliseconds = wholeNumber(0, LAST_EPOCH_MS);

export const workoutIdSchema = v.union(...PLAN.map(({ id }) => v.literal(id)));

export const completionSchema = v.object({
  id: v.string().assert((id) => id !== ""),
  workoutId: workoutIdSchema,
  completedAt: v
    .string()
    .assert((text) => new Date(text).toJSON() === text)
    .optional(),
  elapsedSec: wholeNumber(0, LONGEST_DAY_SEC).optional(),
  markedManually: v.boolean(),
});

export const completionsSchema = v
  .record(completionSchema)
  .assert((all) => Object.entries(all).every(([key, { workoutId }]) => key === workoutId));

export const progressSchema = v.object({
  currentWeek: wholeNumber(1, WEEKS.length),
  currentDay: wholeNumber(1, 3),
});

export const settingsSchema = v.object({
  voiceOn: v.boolean().optional(() => FIRST_LAUNCH.settings.voiceOn),
  soundOn: v.boolean().optional(() => FIRST_LAUNCH.settings.soundOn),
});

export const sessionSchema = v
  .object({
    workoutId: workoutIdSchema,
    state: v.union(v.literal("running"), v.literal("paused"), v.literal("finished")),
    startedAt: milliseconds,
    accumulatedPausedMs: milliseconds,
    pausedAt: milliseconds.nullable(),
    skippedMs: milliseconds.optional(() => 0),
    scheduledNotificationIds: v.array(v.string()),
  })
  .assert(({ state, pausedAt }) => (state === "running") === (pausedAt === null));
