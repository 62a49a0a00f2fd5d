import { areTonesMissing, isVoiceMissing, type TrainerState } from "@/src/store/state";

export const areBackgroundCuesOff = ({ permission, schedulingFailed }: TrainerState): boolean =>
  schedulingFailed || (permission !== null && permission !== "granted");

export const wasStoppedBySystem = (state: TrainerState): boolean => state.wasStoppedBySystem;

const TROUBLES = [areBackgroundCuesOff, areTonesMissing, isVoiceMissing, wasStoppedBySystem];

export const isSafeToLock = (state: TrainerState): boolean =>
  state.isReadyForPocket && !TROUBLES.some((holds) => holds(state));
