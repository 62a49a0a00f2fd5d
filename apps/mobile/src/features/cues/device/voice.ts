import * as Speech from "expo-speech";
import { Platform } from "react-native";

import type { Edge } from "@/src/lib/edge";

import { STALE_AFTER_MS } from "../domain/due-cues";

// Android reads "en-US" as an unknown language and falls back to the phone's own.
const LANGUAGE = Platform.OS === "android" ? "en" : "en-US";

/** A dead engine reports nothing at all, so silence for this long is the only sign of one. */
const START_DEADLINE_MS = 2000;
const END_DEADLINE_MS = 10_000;

export interface Voice {
  /** Answers when the phrase is over, with whether it was begun. */
  speak(phrase: string): Promise<boolean>;
  stop(): void;
}

export function createVoice({ clock, attempt }: Edge): Voice {
  /** When the phrase that is still wanted was asked for. */
  let askedAt: number | null = null;

  function stop(): void {
    askedAt = null;
    void attempt("stop the voice", Speech.stop);
  }

  async function speak(phrase: string): Promise<boolean> {
    let onEnd = (): void => {};
    const end = new Promise<void>((resolve) => (onEnd = resolve));
    const begin = (): Promise<void> =>
      new Promise((resolve, reject) => {
        void end.then(resolve);
        Speech.speak(phrase, {
          language: LANGUAGE,
          onStart() {
            resolve();
            // An engine that was slow to wake may begin words that nobody wants any more.
            if (askedAt === null || clock.now() - askedAt > STALE_AFTER_MS) stop();
          },
          onDone: onEnd,
          onStopped: onEnd,
          onError(error) {
            reject(error.message || "The speech engine reported an error.");
            onEnd();
          },
        });
      });

    askedAt = clock.now();
    const { worked } = await attempt("speak", begin, { deadlineMs: START_DEADLINE_MS });
    if (worked) await attempt("finish speaking", () => end, { deadlineMs: END_DEADLINE_MS });
    return worked;
  }

  // Wakes Android's engine, so that the first words are not late. On iOS it would only hold them up.
  if (Platform.OS === "android") void attempt("wake the voice", Speech.getAvailableVoicesAsync);
  return { speak, stop: () => void (askedAt !== null && stop()) };
}
