import type { ActiveSession } from "@couch-10k/timer";

import type { Mirror, Text } from "./mirror";
import { readSession } from "./read-saved";
import type { Saved, SavedKey } from "./state";

/** In this order, a kill between two writes leaves something that the next launch can finish. */
export const WRITE_ORDER: readonly SavedKey[] = ["session", "progress", "completions", "settings"];

/** Nothing is stored as no entry, since a full disk can still remove one. */
export const textOf = (value: Saved[SavedKey]): Text =>
  Object.keys(value ?? {}).length === 0 ? null : JSON.stringify(value);

export interface Write {
  readonly key: string;
  readonly text: Text;
}

/** What storage should hold of each damaged key: its text, or null once it is to be removed. */
export type DamagedCopies = Partial<Record<SavedKey, Text>>;

/** The writes that storage lacks, in order. A damaged key waits until its copy is safe. */
export function missingWrites(saved: Saved, copies: DamagedCopies, mirror: Mirror): Write[] {
  const isMissing = ({ key, text }: Write): boolean => !mirror.holds(key, text);
  const copyOf = (key: SavedKey): Write[] => {
    const text = copies[key];
    return text === undefined ? [] : [{ key: `${key}.damaged`, text }].filter(isMissing);
  };
  const isCopySafe = (key: SavedKey): boolean => copyOf(key).every(({ text }) => text === null);
  const own = WRITE_ORDER.filter(isCopySafe).map((key) => ({ key, text: textOf(saved[key]) }));
  return [...own.filter(isMissing), ...WRITE_ORDER.flatMap(copyOf)];
}

/** How near a session is to a checkmark, if the app is never opened during it again. */
const NEARNESS: Record<ActiveSession["state"], number> = { paused: 0, running: 1, finished: 2 };

/** Whether a launch that found the stored text could give a checkmark that `actual` would not. */
export function wouldMislead(storedText: Text, actual: ActiveSession | null): boolean {
  const stored = readSession(storedText).value;
  if (!stored) return false;
  return stored.workoutId !== actual?.workoutId || NEARNESS[stored.state] > NEARNESS[actual.state];
}
