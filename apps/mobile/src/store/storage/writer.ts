import AsyncStorage from "@react-native-async-storage/async-storage";

import type { Edge } from "@/src/lib/edge";

import type { StoredTexts } from "./stored-texts";

/** Makes the key hold the text, unless it already does. Answers whether that worked. */
type Write = (key: string, text: string | null) => Promise<boolean>;

export function createWriter(edge: Edge, loaded: StoredTexts, onFailure: () => void): Write {
  /** A write that fails leaves its key unknown, since it may yet take effect. */
  const known = new Map(Object.entries(loaded));

  return async function write(key, text) {
    if (known.get(key) === text) return true;
    // After a failed removal, iOS reports success without writing unless it has something to
    // remove again (RNCAsyncStorage.mm:845-853). An empty text is read as no entry.
    if (text === null && !known.has(key)) {
      await edge.attempt(`empty ${key}`, () => AsyncStorage.setItem(key, ""));
    }
    known.delete(key);
    const { worked } = await edge.attempt(`save ${key}`, () =>
      text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text),
    );
    if (worked) known.set(key, text);
    else onFailure();
    return worked;
  };
}
