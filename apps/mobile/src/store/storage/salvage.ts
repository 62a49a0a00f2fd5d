import * as v from "@badrap/valita";
import type { Completion, Completions } from "@couch-10k/plan";

import { FIRST_LAUNCH, type Settings } from "../state";
import { completionSchema, settingsSchema, workoutIdSchema } from "./schemas";

function validFields<T>(schema: v.Type<T>, json: unknown): Partial<T> {
  const fits = ([name, value]: [string, unknown]): boolean => schema.try({ [name]: value }).ok;
  return Object.fromEntries(Object.entries(json ?? {}).filter(fits)) as Partial<T>;
}

/** One bad switch must not cost the runner the other. */
export const salvageSettings = (json: unknown): Settings => ({
  ...FIRST_LAUNCH.settings,
  ...validFields(settingsSchema, json),
});

/** A record keeps its checkmark if its key and its `workoutId` leave one workout to choose. */
function salvageCompletion([key, record]: [string, unknown]): [string, Completion][] {
  const fields = validFields(completionSchema.partial(), record);
  const named = [key, fields.workoutId].filter((id) => workoutIdSchema.try(id).ok);
  const [workoutId, rival] = new Set(named);
  if (!v.record().try(record).ok || !workoutId || rival) return [];
  return [[workoutId, { id: workoutId, markedManually: false, ...fields, workoutId }]];
}

export const salvageCompletions = (json: unknown): Completions =>
  Object.fromEntries(Object.entries(json ?? {}).flatMap(salvageCompletion));
