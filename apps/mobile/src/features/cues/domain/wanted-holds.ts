import { type ActiveSession, type Cue, isBoundary } from "@couch-10k/timer";

import type { Settings } from "@/src/store/state";

import type { MusicWish } from "./ports";
import type { Activity } from "./turns";

interface Situation extends Settings {
  readonly session: ActiveSession | null;
  readonly imminent: readonly Cue[];
  readonly activity: Activity;
  readonly isInterrupted: boolean;
  readonly isKeepAliveOfUse: boolean;
  /** A phone that slept now could not retry a cancel that hangs, and would sound in the pause. */
  readonly isCancelling: boolean;
}

/** What the app is to hold on the phone. */
interface Holds {
  readonly hasCard: boolean;
  readonly isKeptAlive: boolean;
  readonly music: MusicWish;
}

function musicWish(situation: Situation, isKeptAlive: boolean): MusicWish {
  const { soundOn, voiceOn, imminent, activity } = situation;
  const isSoundNear = imminent.some((cue) => voiceOn || (soundOn && isBoundary(cue)));
  if (isSoundNear || activity === "audible") return "low";
  return isKeptAlive || activity === "silent" ? "up" : "alone";
}

export function wantedHolds(situation: Situation): Holds {
  const { session, activity, isInterrupted, isKeepAliveOfUse, isCancelling } = situation;
  const isFinishing = session?.state === "finished" && (activity !== "idle" || isInterrupted);
  const hasCuesToCome = session?.state === "running" || isFinishing;
  const isKeptAlive = (hasCuesToCome && isKeepAliveOfUse) || isCancelling;
  return {
    hasCard: hasCuesToCome || session?.state === "paused",
    isKeptAlive,
    music: musicWish(situation, isKeptAlive),
  };
}
