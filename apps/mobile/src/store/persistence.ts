import isEqual from "fast-deep-equal";

import type { Edge, Outcome } from "@/src/lib/edge";

import type { KeyValueStorage } from "./mirror";
import { readSaved, type StoredTexts } from "./read-saved";
import { startSaving } from "./saver";
import { FIRST_LAUNCH } from "./state";
import type { TrainerStore } from "./trainer-store";
import { textOf, WRITE_ORDER } from "./write-plan";

/** Generous, because the first read also opens the database while the app is busy starting. */
const READ_DEADLINE_MS = 8000;

async function readTexts(storage: KeyValueStorage): Promise<StoredTexts> {
  const entries = WRITE_ORDER.map(async (key) => [key, await storage.getItem(key)]);
  return Object.fromEntries(await Promise.all(entries)) as StoredTexts;
}

/**
 * Loads the store, and from then on saves its changes. If a key cannot be read this fails
 * before anything is written: an unreadable key is not an empty one.
 */
export async function connectStorage(
  store: TrainerStore,
  storage: KeyValueStorage,
  edge: Edge,
): Promise<Outcome<unknown>> {
  const read = await edge.attempt("read saved data", () => readTexts(storage), {
    deadlineMs: READ_DEADLINE_MS,
  });
  if (!read.worked) return read;
  const { saved, damagedKeys } = readSaved(read.value);
  if (damagedKeys.length > 0) store.actions.showToast("Some saved data could not be read");

  // A text that means the same as memory is as good as saved, so a launch leaves it alone.
  const texts = WRITE_ORDER.map((key) => {
    const isAsGood =
      read.value[key] === null
        ? isEqual(saved[key], FIRST_LAUNCH[key])
        : !damagedKeys.includes(key);
    return [key, isAsGood ? textOf(saved[key]) : read.value[key]];
  });
  const damaged = damagedKeys.map((key) => [key, read.value[key]]);

  store.state.setState(saved);
  store.actions.launch();
  startSaving(store, storage, edge, {
    texts: Object.fromEntries(texts),
    damaged: Object.fromEntries(damaged),
  });
  return read;
}
