import isEqual from "fast-deep-equal";

import { FIRST_LAUNCH, type Saved, type SavedKey } from "../state";

export const SAVED_KEYS = Object.keys(FIRST_LAUNCH) as SavedKey[];

/** Null is no entry. */
export type StoredTexts = Record<SavedKey, string | null>;

/** What a Discard or Reset all leaves is no entry, since a full disk may still allow a removal. */
export function textsOf({ completions, progress, settings, session }: Saved): StoredTexts {
  const isEmpty = Object.keys(completions).length === 0;
  return {
    completions: isEmpty ? null : JSON.stringify(completions),
    progress: isEmpty && isEqual(progress, FIRST_LAUNCH.progress) ? null : JSON.stringify(progress),
    settings: JSON.stringify(settings),
    session: session && JSON.stringify(session),
  };
}
