import { reloadAppAsync } from "expo";

import { createAlarm } from "@/src/lib/alarm";
import type { Edge } from "@/src/lib/edge";
import type { TrainerStore } from "@/src/store/trainer-store";

/** Long enough for what the last change has set off to have begun. */
const SETTLE_MS = 250;

/**
 * Android's speech is shut down for good when the activity is destroyed, and only a new JS runtime
 * brings it back. A reload would end the service, so it waits until no workout is under way.
 */
export function reviveVoiceAfterUnmount({ state, events }: TrainerStore, edge: Edge): void {
  let isVoiceDead = false;

  function canReload(): boolean {
    const { session, isForeground, saving } = state.getState();
    return isVoiceDead && !session && isForeground && saving === "done";
  }

  const setAlarm = createAlarm(edge.clock, () => {
    if (canReload())
      void edge.attempt("reload the app", () => reloadAppAsync("The voice has died"));
  });
  const reloadSoon = (): void => setAlarm(canReload() ? SETTLE_MS : Infinity);

  state.subscribe(reloadSoon);
  events.on("unmount", () => {
    isVoiceDead = true;
    reloadSoon();
  });
}
