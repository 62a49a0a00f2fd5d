import { setIsAudioActiveAsync } from "expo-audio";

import { createRetry } from "@/src/lib/retry";

import type { CueOutputs, MusicWish } from "../domain/ports";
import { setAudioMode, type SharedAudio } from "./shared-audio";

const DEEDS: Record<MusicWish, string> = {
  low: "dip the music",
  up: "raise the music",
  alone: "end the audio session",
};

/** Ending the session would pause the loop, so in mid-run only the session's options change. */
export function createMusic({ edge }: SharedAudio): CueOutputs["setMusic"] {
  const retry = createRetry(edge.clock, reconcile);
  let wish: MusicWish = "alone";
  let session: MusicWish | "changing" | "unknown" = "alone";

  async function change(to: MusicWish): Promise<void> {
    await setAudioMode(to === "low" ? "duckOthers" : "mixWithOthers");
    // New options take effect at an activation. A later wish keeps the session from being ended.
    const reached = to === "alone" && wish !== "alone" ? "up" : to;
    await setIsAudioActiveAsync(reached !== "alone");
    // In here, so that an answer counts even after its deadline.
    session = reached;
    void reconcile();
  }

  async function reconcile(): Promise<void> {
    if (session === wish || session === "changing") return;
    session = "changing";
    const { worked } = await edge.attempt(DEEDS[wish], () => change(wish));
    if (worked) return retry.reset();
    session = "unknown";
    retry.later();
  }

  return (next) => {
    if (next === wish) return;
    wish = next;
    retry.reset();
    void reconcile();
  };
}
