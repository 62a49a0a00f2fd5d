export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** A null value removes the key. */
export interface Write {
  readonly key: string;
  readonly value: string | null;
}

/**
 * Writes one key at a time and stops at the first failure, so storage only ever holds a prefix of
 * what was asked. The next call, even with no writes, carries on from the one that failed.
 */
export function createWriteQueue(
  storage: KeyValueStorage,
  onFailure: () => void,
): (writes: readonly Write[]) => Promise<void> {
  const unsaved: Write[] = [];
  let isWriting = false;

  return async (writes) => {
    unsaved.push(...writes);
    if (isWriting) return;
    isWriting = true;
    try {
      for (let next = unsaved[0]; next; next = unsaved[0]) {
        await (next.value === null
          ? storage.removeItem(next.key)
          : storage.setItem(next.key, next.value));
        unsaved.shift();
      }
    } catch {
      onFailure();
    }
    isWriting = false;
  };
}
