import type * as v from "@badrap/valita";
import {
  type Completions,
  latestCompletion,
  positionAfter,
  type Progress,
  workoutById,
} from "@couch-10k/plan";
import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Edge, Outcome } from "@/src/lib/edge";
import { logFailure } from "@/src/lib/log";

import { FIRST_LAUNCH, type SavedKey } from "../state";
import type { TrainerStore } from "../trainer-store";
import { salvageCompletions, salvageSettings } from "./salvage";
import { type Loaded, startSaving } from "./saver";
import { completionsSchema, progressSchema, sessionSchema, settingsSchema } from "./schemas";
import { SAVED_KEYS, type StoredTexts } from "./stored-texts";

/** Generous, because the first read also opens the database while the app is busy starting. */
const READ_DEADLINE_MS = 8000;

async function readTexts(): Promise<StoredTexts> {
  const entries = SAVED_KEYS.map(async (key) => [key, await AsyncStorage.getItem(key)]);
  return Object.fromEntries(await Promise.all(entries)) as StoredTexts;
}

function positionAfterLatest(completions: Completions): Progress {
  const latest = latestCompletion(completions);
  return latest ? positionAfter(workoutById(latest.workoutId), completions) : FIRST_LAUNCH.progress;
}

/** Keeps all that can be understood, and sets aside the texts that held anything else. */
function readSaved(found: StoredTexts): Loaded {
  const damaged: Partial<StoredTexts> = {};

  function read<T>(key: SavedKey, schema: v.Type<T>, salvage: (json: unknown) => T): T {
    const text = found[key];
    if (!text) return salvage(null);
    let json: unknown = null;
    try {
      json = JSON.parse(text);
      return schema.parse(json, { mode: "strip" });
    } catch (error) {
      logFailure("understand saved data", error);
      damaged[key] = text;
      return salvage(json);
    }
  }

  const completions = read<Completions>("completions", completionsSchema, salvageCompletions);
  const saved = {
    completions,
    progress: read("progress", progressSchema, () => positionAfterLatest(completions)),
    settings: read("settings", settingsSchema, salvageSettings),
    session: read("session", sessionSchema.nullable(), () => null),
  };
  return { saved, damaged };
}

/** Loads the store, then saves its changes. An unreadable key is not empty, and stops both. */
export async function connectStorage(store: TrainerStore, edge: Edge): Promise<Outcome<unknown>> {
  const read = await edge.attempt("read saved data", readTexts, READ_DEADLINE_MS);
  if (!read.worked) return read;
  const { saved, damaged } = readSaved(read.value);
  if (Object.keys(damaged).length > 0) store.actions.showToast("Some saved data could not be read");
  store.state.setState(saved);
  store.actions.launch();
  startSaving(store, edge, { saved, damaged });
  return read;
}
