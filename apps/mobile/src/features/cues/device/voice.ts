import * as Speech from "expo-speech";
import { Platform } from "react-native";

import type { Edge } from "@/src/lib/edge";

import type { CueOutputs, SpeechOptions, SpeechOutcome } from "../domain/ports";

// Android reads "en-US" as an unknown language and falls back to the phone's own.
const LANGUAGE = Platform.OS === "android" ? "en" : "en-US";
/** A voice that is slow to begin is missing only if it needs this much longer again. */
const WAKE_DEADLINE_MS = 6000;
/** Twice what the longest phrase takes, and soon enough for a stand-in to be still true. */
const END_DEADLINE_MS = 8000;

type State = "waiting" | "speaking" | "spoken" | "stopped" | "failed";

interface Utterance {
  state: State;
  /** Its first ending stands, since a browser reports a stop as an error. */
  enter(state: State): void;
  /** Answers once it has left this state. Rejects if it has failed. */
  leaves(state: State): Promise<void>;
}

const isInEngine = ({ state }: Utterance): boolean => state === "waiting" || state === "speaking";

function utter(phrase: string, volume: number): Utterance {
  let onChange = (): void => {};
  const utterance: Utterance = {
    state: "waiting",
    enter(state) {
      if (isInEngine(utterance)) utterance.state = state;
      onChange();
    },
    async leaves(state) {
      if (utterance.state === state) await new Promise<void>((resolve) => (onChange = resolve));
      if (utterance.state === "failed") throw new Error("The speech engine reported an error.");
    },
  };
  Speech.speak(phrase, {
    language: LANGUAGE,
    volume,
    onStart: () => utterance.enter("speaking"),
    onDone: () => utterance.enter("spoken"),
    onStopped: () => utterance.enter("stopped"),
    onError: () => utterance.enter("failed"),
  });
  return utterance;
}

export function createVoice({ attempt, clock }: Edge): Pick<CueOutputs, "speak" | "stopWords"> {
  let current: Utterance | null = null;

  function stopWords(): void {
    if (!current || !isInEngine(current)) return;
    current.enter("stopped");
    void attempt("stop the voice", Speech.stop);
  }

  async function follow(utterance: Utterance, options: SpeechOptions): Promise<SpeechOutcome> {
    const is = (state: State): boolean => utterance.state === state;

    await attempt("speak at once", () => utterance.leaves("waiting"));
    const leftMs = options.trueUntil - clock.now();
    if (is("waiting") && leftMs > 0) {
      options.onSlow?.();
      await attempt("speak", () => utterance.leaves("waiting"), leftMs);
      if (is("waiting") && leftMs >= WAKE_DEADLINE_MS) return "no voice";
    }
    if (is("speaking")) {
      await attempt("finish speaking", () => utterance.leaves("speaking"), END_DEADLINE_MS);
    }
    if (is("failed")) return "no voice";
    return is("spoken") ? "spoken" : "unheard";
  }

  async function speak(phrase: string, options: SpeechOptions): Promise<SpeechOutcome> {
    const utterance = utter(phrase, options.volume ?? 1);
    current = utterance;
    const outcome = await follow(utterance, options);
    // An utterance is reported to stall on iOS, and all later ones wait behind it until a stop.
    if (utterance === current) stopWords();
    return outcome;
  }

  // Wakes Android's engine, so that the first words are not late. On iOS it would only hold them up.
  if (Platform.OS === "android") void attempt("wake the voice", Speech.getAvailableVoicesAsync);
  return { speak, stopWords };
}
