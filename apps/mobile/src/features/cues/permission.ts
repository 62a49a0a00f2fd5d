import { hasReturned, type Permission } from "@/src/store/state";
import type { TrainerStore } from "@/src/store/trainer-store";

import type { Notifications } from "./domain/ports";

/** Keeps the store's permission current. Returns a function that asks, if there is still a choice. */
export function watchPermission(
  { state, actions }: TrainerStore,
  notifications: Notifications,
): () => Promise<void> {
  let prompt: Promise<void> | null = null;

  // A system that cannot answer cannot deliver either, and the workout must still start.
  const record = (answer: Promise<Permission>): Promise<void> =>
    answer.catch((): Permission => "denied").then(actions.setPermission);

  void record(notifications.permissionStatus());
  state.subscribe((next, previous) => {
    if (hasReturned(next, previous)) void record(notifications.permissionStatus());
  });

  return async () => {
    const { permission } = state.getState();
    if (permission === "granted" || permission === "denied") return;
    // A second tap on Start waits for the same prompt.
    prompt ??= record(notifications.requestPermission());
    await prompt;
    prompt = null;
  };
}
