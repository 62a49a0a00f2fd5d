import { createAlarm } from "@/src/lib/alarm";
import type { Clock } from "@/src/lib/clock";
import { createRetry } from "@/src/lib/retry";

import type { KeepAlive } from "./ports";

/** Longer than the loop takes between two beats, so a healthy loop is never renewed. */
const RENEW_AFTER_MS = 2500;
const BEAT_LASTS_MS = RENEW_AFTER_MS + 1000;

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
  const setRenewal = createAlarm(clock, renew);
  // These gaps must not grow: with no hold, the app has only seconds left.
  const retry = createRetry(clock, renew, { longestGapMs: 1000 });
  let isWanted = false;
  /** In wall time, which unlike the monotonic clock shows how long the phone has slept. */
  let lastBeatAt = -Infinity;

  const isAlive = (): boolean => Math.abs(clock.now() - lastBeatAt) <= BEAT_LASTS_MS;

  function renew(): void {
    if (!isWanted) return;
    if (!isAlive()) retry.later();
    device.renew();
  }

  function want(next: boolean): void {
    if (next === isWanted) return;
    isWanted = next;
    if (isWanted) {
      renew();
    } else {
      lastBeatAt = -Infinity;
      device.rest();
    }
  }

  function noteHold(): void {
    lastBeatAt = clock.now();
    retry.reset();
    setRenewal(RENEW_AFTER_MS);
  }

  function noteLoss(): void {
    const isNews = isAlive();
    lastBeatAt = -Infinity;
    // The first try is at once, so that even the shortest interruption is noticed.
    if (isNews) renew();
    else retry.later();
  }

  function noteBeat(isHolding: boolean): void {
    if (isWanted && isHolding) noteHold();
    else if (isWanted) noteLoss();
    // After a call iOS restarts what it interrupted, even if the workout has been paused since.
    else if (isHolding) device.rest();
  }

  return { want, noteBeat, renew, isAlive };
}
