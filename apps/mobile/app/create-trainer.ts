import AsyncStorage from "@react-native-async-storage/async-storage";

import { createNotifications } from "@/src/features/cues/device/notifications";
import { watchPermission } from "@/src/features/cues/permission";
import { startCues } from "@/src/features/cues/start-cues";
import { systemClock } from "@/src/lib/clock";
import { isInForeground, watchForeground } from "@/src/lib/foreground";
import { connectStorage } from "@/src/store/persistence";
import type { Trainer } from "@/src/store/trainer-context";
import { createTrainerStore } from "@/src/store/trainer-store";

/** Joins the store to the device. Called once per process: Android can unmount React mid-run. */
export function createTrainer(): Trainer {
  const store = createTrainerStore(systemClock);
  const { state, actions } = store;
  const notifications = createNotifications();
  const askPermission = watchPermission(store, notifications);
  actions.setForeground(isInForeground());
  watchForeground(actions.setForeground);

  async function load(): Promise<void> {
    state.setState({ loading: { status: "pending" } });
    try {
      await connectStorage(store, AsyncStorage);
    } catch (error) {
      const cause = error instanceof Error ? error.message : String(error);
      state.setState({ loading: { status: "failed", cause } });
      return;
    }
    await startCues(store, systemClock, notifications);
    state.setState({ loading: { status: "ready" } });
  }

  async function startWorkout(workoutId: string): Promise<void> {
    await askPermission();
    actions.start(workoutId);
  }

  void load();
  return { ...store, load, startWorkout };
}
