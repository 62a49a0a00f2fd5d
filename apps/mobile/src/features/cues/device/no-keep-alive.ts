import type { KeepAlive } from "../domain/ports";

/** It never beats, so in the background the notifications give the cues. */
export const NO_KEEP_ALIVE: KeepAlive = {
  isAudio: false,
  renew: () => {},
  rest: () => {},
  show: () => {},
};
