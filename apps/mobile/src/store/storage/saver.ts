import type { ActiveSession } from "@couch-10k/timer";

import type { Edge } from "@/src/lib/edge";
import { createRetry } from "@/src/lib/retry";

import { isByRunner } from "../events";
import type { Saved, SavedKey } from "../state";
import type { TrainerStore } from "../trainer-store";
import { SAVED_KEYS, type StoredTexts, textsOf } from "./stored-texts";
import { createWriter } from "./writer";

export interface Loaded {
  readonly saved: Saved;
  readonly damaged: Partial<StoredTexts>;
}

/** Keeps storage equal to the latest state, in an order that a kill can interrupt anywhere. */
export function startSaving(store: TrainerStore, edge: Edge, { saved, damaged }: Loaded): void {
  const { state, events, actions } = store;
  const write = createWriter(edge, { ...textsOf(saved), ...damaged }, reportFailure);
  const retry = createRetry(edge.clock, save);
  /** What each `<key>.damaged` should hold. */
  let copies = damaged;
  let storedWorkoutId = saved.session?.workoutId;
  let storedCompletions = saved.completions;
  /** By workout. The first stands in storage for its checkmark, in place of any later session. */
  const unsavedFinishes = new Map<string, ActiveSession>();
  let queue = Promise.resolve();
  /** Once for the launch, and once for each thing that the runner does. */
  let isToastOwed = true;

  function reportFailure(): void {
    if (isToastOwed) actions.showToast("Couldn't save progress");
    isToastOwed = false;
    state.setState({ saving: "failed" });
  }

  async function writeKey(key: SavedKey, text: string | null): Promise<boolean> {
    const copy = copies[key];
    return (copy === undefined || (await write(`${key}.damaged`, copy))) && write(key, text);
  }

  /** Starting another workout discards the stored one, even if the new one finds no room. */
  async function writeSession(session: ActiveSession | null): Promise<boolean> {
    const isAnother = session?.workoutId !== storedWorkoutId;
    if (isAnother && !(await writeKey("session", null))) return false;
    storedWorkoutId = session?.workoutId;
    return writeKey("session", session && JSON.stringify(session));
  }

  async function writeLatest(): Promise<boolean> {
    const latest = state.getState();
    const { completions, progress, settings } = textsOf(latest);
    for (const id of unsavedFinishes.keys()) {
      const wasReset = !(id in latest.completions);
      if (wasReset || latest.completions[id] === storedCompletions[id]) unsavedFinishes.delete(id);
    }
    const [finish] = unsavedFinishes.values();
    const isSessionSaved = await writeSession(finish ?? latest.session);
    // The position moves on after a checkmark comes, and moves back before one goes.
    const areCheckmarksSaved = finish
      ? (await writeKey("completions", completions)) && (await writeKey("progress", progress))
      : (await writeKey("progress", progress)) && (await writeKey("completions", completions));
    if (areCheckmarksSaved) storedCompletions = latest.completions;
    if (areCheckmarksSaved && finish) return writeLatest();
    return (await writeKey("settings", settings)) && isSessionSaved && areCheckmarksSaved;
  }

  function save(): void {
    const pass = queue.then(async () => {
      // A later pass is waiting, and will write the same or a newer state.
      if (pass !== queue) return;
      if (!(await writeLatest())) return retry.later();
      retry.reset();
      if (state.getState().saving === "failed") state.setState({ saving: "done" });
    });
    queue = pass;
  }

  function saveChange(): void {
    const { session } = state.getState();
    if (session?.state === "finished") unsavedFinishes.set(session.workoutId, session);
    save();
  }

  state.subscribe((next, previous) => {
    const changed = SAVED_KEYS.filter((key) => next[key] !== previous[key]);
    // The session also changes by itself. Its moves tell when it was the runner.
    if (changed.length > 0 && !changed.includes("session")) isToastOwed = true;
    if (changed.length > 0) saveChange();
    else if (next.isForeground !== previous.isForeground) save();
  });
  events.on("move", (move) => {
    if (isByRunner(move)) isToastOwed = true;
  });
  events.on("resetAll", () => {
    copies = Object.fromEntries(SAVED_KEYS.map((key) => [key, null]));
    saveChange();
  });
  saveChange();
}
