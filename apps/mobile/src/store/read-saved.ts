import type * as v from "@badrap/valita";
import { type Completions, positionAfter, type Progress, workoutById } from "@couch-10k/plan";
import type { ActiveSession } from "@couch-10k/timer";

import { logFailure } from "@/src/lib/log";

import { salvageCompletions, salvageSettings } from "./salvage";
import { completionsSchema, progressSchema, sessionSchema, settingsSchema } from "./schemas";
import { FIRST_LAUNCH, type Saved, type SavedKey } from "./state";

export type StoredTexts = Record<SavedKey, string | null>;

/** No release stores anything near this deep, and engines differ in how deep they can parse. */
const DEEPEST_NESTING = 20;

const isDeeperThan = (levels: number, value: unknown): boolean =>
  typeof value === "object" &&
  value !== null &&
  (levels === 0 || Object.values(value).some((inner) => isDeeperThan(levels - 1, inner)));

interface Reading<T> {
  readonly value: T;
  readonly isDamaged: boolean;
}

/** Unknown fields are left out. `salvage` is given damaged text, or none for a missing key. */
function read<T>(schema: v.Type<T>, text: string | null, salvage: (text: string) => T): Reading<T> {
  if (text === null) return { value: salvage(""), isDamaged: false };
  try {
    const json: unknown = JSON.parse(text);
    const value = schema.parse(json, { mode: "strip" });
    return { value, isDamaged: isDeeperThan(DEEPEST_NESTING, json) };
  } catch (error) {
    logFailure("understand saved data", error);
    return { value: salvage(text), isDamaged: true };
  }
}

function positionAfterLatest(completions: Completions): Progress {
  const [latest] = Object.values(completions).sort((a, b) =>
    (b.completedAt ?? "").localeCompare(a.completedAt ?? ""),
  );
  return latest ? positionAfter(workoutById(latest.workoutId), completions) : FIRST_LAUNCH.progress;
}

export const readSession = (text: string | null): Reading<ActiveSession | null> =>
  read<ActiveSession | null>(sessionSchema.nullable(), text, () => null);

/** Keeps all that can be understood, and names the keys that held anything else. */
export function readSaved(texts: StoredTexts): { saved: Saved; damagedKeys: SavedKey[] } {
  const completions = read<Completions>(completionsSchema, texts.completions, salvageCompletions);
  const readings = {
    completions,
    progress: read(progressSchema, texts.progress, () => positionAfterLatest(completions.value)),
    settings: read(settingsSchema, texts.settings, salvageSettings),
    session: readSession(texts.session),
  };
  return {
    saved: {
      completions: completions.value,
      progress: readings.progress.value,
      settings: readings.settings.value,
      session: readings.session.value,
    },
    damagedKeys: (Object.keys(readings) as SavedKey[]).filter((key) => readings[key].isDamaged),
  };
}
