import * as Speech from "expo-speech";
import { Platform } from "react-native";

import type { Edge } from "@/src/lib/edge";

import type { CueOutputs } from "../domain/ports";

// Android reads "en-US" as an unknown language and falls back to the phone's own.
const LANGUAGE = Platform.OS === "android" ? "en" : "en-US";
const END_DEADLINE_MS = 10_000;

interface Utterance {
  /** False if it was stopped before it began. */
  readonly start: Promise<boolean>;
  readonly end: Promise<void>;
}

function utter(phrase: string): Utterance {
  let onEnd = (): void => {};
  const end = new Promise<void>((resolve) => (onEnd = resolve));
  const start = new Promise<boolean>((resolve, reject) => {
    void end.then(() => resolve(false));
    Speech.speak(phrase, {
      language: LANGUAGE,
      onStart: () => resolve(true),
      onDone: onEnd,
      onStopped: onEnd,
      onError(error) {
        reject(error.message || "The speech engine reported an error.");
        onEnd();
      },
    });
  });
  return { start, end };
}

export function createVoice({ attempt }: Edge): Pick<CueOutputs, "speak" | "stopWords"> {
  let wanted: Utterance | null = null;

  function stop(): void {
    wanted = null;
    void attempt("stop the voice", Speech.stop);
  }

  async function speak(phrase: string): Promise<boolean> {
    const utterance = utter(phrase);
    wanted = utterance;
    void utterance.end.then(() => wanted === utterance && (wanted = null));
    const start = await attempt("speak", async () => {
      const hasBegun = await utterance.start;
      // A stop does not reach the words that wait for the engine to wake (SpeechModule.kt:74).
      if (hasBegun && wanted !== utterance) stop();
      return hasBegun;
    });
    const hasBegun = start.worked && start.value;
    if (hasBegun) await attempt("finish speaking", () => utterance.end, END_DEADLINE_MS);
    // An utterance is reported to stall on iOS, and all later ones wait behind it until a stop.
    if (wanted === utterance) stop();
    return hasBegun;
  }

  // Wakes Android's engine, so that the first words are not late. On iOS it would only hold them up.
  if (Platform.OS === "android") void attempt("wake the voice", Speech.getAvailableVoicesAsync);
  return { speak, stopWords: () => void (wanted && stop()) };
}
