import * as v from "@badrap/valita";
import { type Completions, positionAfter, type Progress, workoutById } from "@couch-10k/plan";
import isEqual from "fast-deep-equal";

import { completionSchema, progressSchema, sessionSchema, settingsSchema } from "./schemas";
import { FIRST_LAUNCH, type Saved, type SavedKey } from "./state";

export type StoredTexts = Record<SavedKey, string | null>;

export const SAVED_KEYS = Object.keys(FIRST_LAUNCH) as SavedKey[];

/** Null if the text is missing, is not JSON or does not fit. Unknown fields are left out. */
function parse<T>(schema: v.Type<T>, text: string | null): T | null {
  try {
    return schema.parse(JSON.parse(text ?? ""), { mode: "strip" });
  } catch {
    return null;
  }
}

/** Broken JSON is read one `{…}` at a time, so a cut-off file loses only the record that was cut. */
function salvageCompletions(text: string | null): Completions {
  const whole = parse(v.record(), text);
  const records = whole
    ? Object.values(whole).map((record) => JSON.stringify(record))
    : (text?.match(/\{[^{}]*\}/g) ?? []);
  const valid = records.flatMap((record) => parse(completionSchema, record) ?? []);
  return Object.fromEntries(valid.map((completion) => [completion.workoutId, completion]));
}

function positionAfterLatest(completions: Completions): Progress {
  const [latest] = Object.values(completions).sort((a, b) =>
    b.completedAt.localeCompare(a.completedAt),
  );
  return latest ? positionAfter(workoutById(latest.workoutId), completions) : FIRST_LAUNCH.progress;
}

/** Keeps all that is valid. A key is damaged if anything in its text had to be left behind. */
export function readSaved(texts: StoredTexts): { saved: Saved; damagedKeys: SavedKey[] } {
  const completions = salvageCompletions(texts.completions);
  const saved: Saved = {
    completions,
    progress: parse(progressSchema, texts.progress) ?? positionAfterLatest(completions),
    settings: parse(settingsSchema, texts.settings) ?? FIRST_LAUNCH.settings,
    session: parse(sessionSchema, texts.session),
  };
  const isIntact = (key: SavedKey): boolean =>
    texts[key] === null ||
    (saved[key] !== null && isEqual(saved[key], parse(v.unknown(), texts[key])));
  return { saved, damagedKeys: SAVED_KEYS.filter((key) => !isIntact(key)) };
}
