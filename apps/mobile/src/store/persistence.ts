import isEqual from "fast-deep-equal";

import { readSaved, SAVED_KEYS, type StoredTexts } from "./read-saved";
import { FIRST_LAUNCH, type Saved, type SavedKey } from "./state";
import type { TrainerStore } from "./trainer-store";
import { createWriteQueue, type KeyValueStorage, type Write } from "./write-queue";

// In both orders, a kill between two writes leaves something that the next launch can finish.
const FINISH_ORDER: SavedKey[] = ["session", "completions", "progress", "settings"];
const RESET_ORDER: SavedKey[] = ["session", "progress", "completions", "settings"];

const writeOf = (saved: Saved, key: SavedKey): Write => ({
  key,
  value: saved[key] === null ? null : JSON.stringify(saved[key]),
});

const changesBetween = (before: Saved, after: Saved): Write[] =>
  (after.session?.state === "finished" ? FINISH_ORDER : RESET_ORDER)
    .filter((key) => !isEqual(before[key], after[key]))
    .map((key) => writeOf(after, key));

async function readTexts(storage: KeyValueStorage): Promise<StoredTexts> {
  const entries = SAVED_KEYS.map(async (key) => [key, await storage.getItem(key)]);
  return Object.fromEntries(await Promise.all(entries)) as StoredTexts;
}

/**
 * Loads the store, and from then on saves its changes. If a key cannot be read this rejects
 * before anything is written: an unreadable key is not an empty one.
 */
export async function connectStorage(
  { state, actions }: TrainerStore,
  storage: KeyValueStorage,
): Promise<void> {
  const texts = await readTexts(storage);
  const { saved, damagedKeys } = readSaved(texts);
  const save = createWriteQueue(storage, () => actions.showToast("Couldn't save progress"));

  if (damagedKeys.length > 0) actions.showToast("Some saved data could not be read");
  // A kill can come between the first checkmark and the first write of a position.
  const isPositionDerived = !texts.progress && !isEqual(saved.progress, FIRST_LAUNCH.progress);
  void save([
    ...damagedKeys.map((key) => ({ key: `${key}.damaged`, value: texts[key] })),
    ...damagedKeys.map((key) => writeOf(saved, key)),
    ...(isPositionDerived ? [writeOf(saved, "progress")] : []),
  ]);

  state.setState(saved);
  state.subscribe((next, previous) => {
    const writes = changesBetween(previous, next);
    if (writes.length > 0 || next.isForeground !== previous.isForeground) void save(writes);
  });
  actions.launch();
}
