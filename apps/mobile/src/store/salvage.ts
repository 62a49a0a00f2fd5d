import type * as v from "@badrap/valita";
import type { Completion, Completions } from "@couch-10k/plan";

import { completionSchema, settingsSchema, workoutIdSchema } from "./schemas";
import { FIRST_LAUNCH, type Settings } from "./state";

// Damaged text is searched and not parsed, since one bad character makes all of it invalid JSON.
const FIELD = /"(\w+)"\s*:\s*(?:"([^"\\]*)"|(true|false|-?(?:0|[1-9]\d*))(?=\s*[,}]))/g;
const UP_TO_A_BRACE = /[^{}]*[{}]?/g;
const KEY_BEFORE_A_BRACE = /"(\w+)"\s*:\s*\{$/;

/** The fields in the text that fit their part of the schema. */
function validFields<T>(
  schema: v.ObjectType<Record<string, v.Type | v.Optional>>,
  text: string,
): Partial<T> {
  const fields = [...text.matchAll(FIELD)].flatMap(([, name = "", quoted, literal]) => {
    const field = { [name]: quoted ?? JSON.parse(literal ?? "") };
    return schema.partial().try(field).ok ? Object.entries(field) : [];
  });
  return Object.fromEntries(fields) as Partial<T>;
}

/** One bad switch must not cost the runner the other. */
export const salvageSettings = (text: string): Settings => ({
  ...FIRST_LAUNCH.settings,
  ...validFields<Settings>(settingsSchema, text),
});

/** A record keeps its checkmark if its key and its `workoutId` leave one workout to choose. */
function salvageCompletion(key: string | undefined, text: string): Completion[] {
  const fields = validFields<Completion>(completionSchema, text);
  const named = [key, fields.workoutId].filter((id) => workoutIdSchema.try(id).ok);
  const [workoutId, rival] = new Set(named);
  if (!workoutId || rival) return [];
  return [{ id: workoutId, markedManually: false, ...fields, workoutId }];
}

export function salvageCompletions(text: string): Completions {
  const kept = (text.match(UP_TO_A_BRACE) ?? []).flatMap((piece, index, pieces) =>
    salvageCompletion(pieces[index - 1]?.match(KEY_BEFORE_A_BRACE)?.[1], piece),
  );
  return Object.fromEntries(kept.map((completion) => [completion.workoutId, completion]));
}
