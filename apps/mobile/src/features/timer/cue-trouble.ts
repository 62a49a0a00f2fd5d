import type { TrainerState } from "@/src/store/state";

export const areBackgroundCuesOff = ({ permission, schedulingFailed }: TrainerState): boolean =>
  schedulingFailed || (permission !== null && permission !== "granted");

export const areTonesMissing = ({ toneFailed, settings }: TrainerState): boolean =>
  toneFailed && settings.soundOn;

export const isVoiceMissing = ({ voiceFailed, settings }: TrainerState): boolean =>
  voiceFailed && settings.voiceOn;

export const wasStoppedBySystem = (state: TrainerState): boolean => state.wasStoppedBySystem;

const TROUBLES = [areBackgroundCuesOff, areTonesMissing, isVoiceMissing, wasStoppedBySystem];

export const isSafeToLock = (state: TrainerState): boolean =>
  state.isReadyForPocket && !TROUBLES.some((holds) => holds(state));
