import { createAlarm } from "@/src/lib/alarm";
import type { Clock } from "@/src/lib/clock";

import type { KeepAlive } from "./ports";

/** Longer than the loop takes between two beats, so a healthy loop is never renewed. */
const RENEW_AFTER_MS = 2500;
const RETRY_AFTER_MS = 1000;
const EVIDENCE_LASTS_MS = RENEW_AFTER_MS + RETRY_AFTER_MS;
const SLACK_MS = 200;

export interface Keeper {
  want(isWanted: boolean): void;
  noteBeat(isHolding: boolean): void;
  /** Renews now, for a caller who has reason to think that the hold was lost or can be regained. */
  renew(): void;
  /** True only on the evidence of a recent beat. */
  isAlive(): boolean;
}

/** Holds the keep-alive while it is wanted, and goes on trying for as long as any code runs. */
export function createKeeper(device: KeepAlive, clock: Clock): Keeper {
  const setAlarm = createAlarm(clock, renew, SLACK_MS);
  let isWanted = false;
  /** In wall time, which unlike the monotonic clock shows how long the phone has slept. */
  let lastBeatAt = -Infinity;

  const isAlive = (): boolean => Math.abs(clock.now() - lastBeatAt) <= EVIDENCE_LASTS_MS;

  function renew(): void {
    if (!isWanted) return;
    setAlarm(isAlive() ? RENEW_AFTER_MS : RETRY_AFTER_MS);
    device.renew();
  }

  return {
    want(next) {
      if (next === isWanted) return;
      isWanted = next;
      if (isWanted) return renew();
      lastBeatAt = -Infinity;
      setAlarm(Infinity);
      device.rest();
    },
    noteBeat(isHolding) {
      // After a call iOS restarts what it interrupted, even if the workout has been paused since.
      if (!isWanted) return isHolding ? device.rest() : undefined;
      if (isHolding || isAlive()) setAlarm(isHolding ? RENEW_AFTER_MS : RETRY_AFTER_MS);
      lastBeatAt = isHolding ? clock.now() : -Infinity;
    },
    renew,
    isAlive,
  };
}
