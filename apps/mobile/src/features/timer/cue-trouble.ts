import type { TrainerState } from "@/src/store/state";

export const areBackgroundCuesOff = ({ permission, schedulingFailed }: TrainerState): boolean =>
  schedulingFailed || (permission !== null && permission !== "granted");

export const isSafeToLock = (state: TrainerState): boolean =>
  state.isReadyForPocket && !state.soundFailed && !areBackgroundCuesOff(state);
