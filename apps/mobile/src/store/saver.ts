import type { ActiveSession } from "@couch-10k/timer";

import { createAlarm } from "@/src/lib/alarm";
import type { Edge } from "@/src/lib/edge";

import { createMirror, type KeyValueStorage, type Text } from "./mirror";
import type { Saved } from "./state";
import type { TrainerStore } from "./trainer-store";
import {
  type DamagedCopies,
  missingWrites,
  textOf,
  wouldMislead,
  type Write,
  WRITE_ORDER,
} from "./write-plan";

const RETRY_AFTER_MS = 15_000;

export interface Found {
  /** What each key is taken to hold at the start. */
  readonly texts: Readonly<Record<string, Text>>;
  readonly damaged: DamagedCopies;
}

/** Keeps storage equal to the latest state, one write at a time. */
export function startSaving(
  { state, events, actions }: TrainerStore,
  storage: KeyValueStorage,
  edge: Edge,
  found: Found,
): void {
  const mirror = createMirror(storage, edge, found.texts, () => void save({ isRetry: true }));
  const setRetry = createAlarm(edge.clock, () => void save({ isRetry: true }));
  /** The keys whose write has failed in this round. A change gives each another try. */
  const failedKeys = new Set<string>();
  let copies = found.damaged;
  /** Stands in storage for its checkmark, in place of any later session, until that is saved. */
  let unsavedFinish: ActiveSession | null = null;
  let isWriting = false;
  let mustTell = false;

  function latest(): Saved {
    const current = state.getState();
    const { session, completions } = current;
    if (session?.state === "finished") unsavedFinish ??= session;
    const isSettled =
      !completions[unsavedFinish?.workoutId ?? ""] ||
      mirror.holds("completions", textOf(completions));
    if (isSettled) unsavedFinish = null;
    return { ...current, session: unsavedFinish ?? session };
  }

  const nextWrite = (): Write | undefined =>
    missingWrites(latest(), copies, mirror).find(({ key }) => !failedKeys.has(key));

  async function write({ key, text }: Write): Promise<void> {
    failedKeys.add(key);
    if (await mirror.write(key, text)) return void failedKeys.delete(key);
    if (mustTell) actions.showToast("Couldn't save progress");
    state.setState({ saving: "failed" });
    if (key === "session") await blankStaleSession(text);
  }

  /** No session is better than one that would earn a checkmark for a workout that was given up. */
  async function blankStaleSession(failedText: Text): Promise<void> {
    const { session } = latest();
    if (!mirror.mayHold("session").some((stored) => wouldMislead(stored, session))) return;
    // By the kind of write that has not just failed.
    await mirror.write("session", failedText === null ? "null" : null);
  }

  async function save({ isRetry }: { isRetry: boolean }): Promise<void> {
    failedKeys.clear();
    mustTell ||= !isRetry;
    let next = nextWrite();
    if (isWriting) return;
    isWriting = true;
    if (next && state.getState().saving === "done") state.setState({ saving: "busy" });
    for (; next; next = nextWrite()) await write(next);
    isWriting = false;
    mustTell = false;
    const saving = missingWrites(latest(), copies, mirror).length > 0 ? "failed" : "done";
    setRetry(saving === "failed" ? RETRY_AFTER_MS : Infinity);
    if (saving !== state.getState().saving) state.setState({ saving });
  }

  state.subscribe((next, previous) => {
    const hasChanged = WRITE_ORDER.some((key) => next[key] !== previous[key]);
    if (hasChanged || next.isForeground !== previous.isForeground) {
      void save({ isRetry: !hasChanged });
    }
  });
  events.on("resetAll", () => {
    copies = Object.fromEntries(WRITE_ORDER.map((key) => [key, null]));
    void save({ isRetry: false });
  });
  void save({ isRetry: false });
}
