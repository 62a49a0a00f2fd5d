import { isLive } from "@couch-10k/timer";
import type { StoreApi } from "zustand";

import type { Clock } from "@/src/lib/clock";
import { createRetry } from "@/src/lib/retry";
import { areTonesMissing, isVoiceMissing, type TrainerState } from "@/src/store/state";

import type { Announcer } from "./announcer";

/** While the Timer can show a notice about the tone or the voice, looks whether it is still true. */
export function startRechecks(
  state: StoreApi<TrainerState>,
  announcer: Announcer,
  clock: Clock,
): void {
  const retry = createRetry(clock, recheck, { longestGapMs: 8000 });

  function recheck(): void {
    const latest = state.getState();
    announcer.recheck({ tone: areTonesMissing(latest), voice: isVoiceMissing(latest) });
    retry.later();
  }

  state.subscribe((latest) => {
    const hasNotice = areTonesMissing(latest) || isVoiceMissing(latest);
    if (hasNotice && latest.isForeground && isLive(latest.session)) retry.later();
    else retry.reset();
  });
}
