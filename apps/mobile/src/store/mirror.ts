import type { Edge } from "@/src/lib/edge";

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What a key holds. Null is no entry. */
export type Text = string | null;

/** Storage, with what is known of its contents. */
export interface Mirror {
  /** One text, unless a write has failed since: then it is open whether that write took effect. */
  mayHold(key: string): readonly Text[];
  holds(key: string, text: Text): boolean;
  /** Answers whether it worked. */
  write(key: string, text: Text): Promise<boolean>;
}

export function createMirror(
  storage: KeyValueStorage,
  edge: Edge,
  loaded: Readonly<Record<string, Text>>,
  onDoubt: () => void,
): Mirror {
  const possible = new Map(Object.entries(loaded).map(([key, text]) => [key, [text]]));
  const mayHold = (key: string): readonly Text[] => possible.get(key) ?? [];

  async function write(key: string, text: Text): Promise<boolean> {
    // The empty text stands for contents that were never read.
    const doubt = (): unknown =>
      possible.set(key, [...new Set([...(possible.get(key) ?? [""]), text])]);
    doubt();
    const { worked } = await edge.attempt(
      `save ${key}`,
      () => (text === null ? storage.removeItem(key) : storage.setItem(key, text)),
      {
        onLate() {
          doubt();
          onDoubt();
        },
      },
    );
    if (worked) possible.set(key, [text]);
    return worked;
  }

  return {
    mayHold,
    holds: (key, text) => mayHold(key).length === 1 && mayHold(key)[0] === text,
    write,
  };
}
