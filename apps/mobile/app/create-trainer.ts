import { loadAsync as loadFonts } from "expo-font";

import { createNotifications } from "@/src/features/cues/device/notifications";
import { watchPermission } from "@/src/features/cues/permission";
import { startCues } from "@/src/features/cues/start-cues";
import { createClock } from "@/src/lib/clock";
import { createEdge } from "@/src/lib/edge";
import { isInForeground, watchForeground } from "@/src/lib/foreground";
import { connectStorage } from "@/src/store/storage/loader";
import type { Trainer } from "@/src/store/trainer-context";
import { createTrainerStore } from "@/src/store/trainer-store";
import { FONTS } from "@/src/theme/fonts";

/** Joins the store to the device. Called once per process: Android can unmount React mid-run. */
export function createTrainer(): Trainer {
  const edge = createEdge(createClock());
  // Without them the system's own font is used.
  const fonts = edge.attempt("load the fonts", () => loadFonts(FONTS));
  const store = createTrainerStore(edge.clock);
  const { state, actions } = store;
  const notifications = createNotifications(edge, actions.openTimer);
  const askPermission = watchPermission(store, notifications, edge);
  actions.setForeground(isInForeground());
  watchForeground(actions.setForeground);

  async function load(): Promise<void> {
    state.setState({ loading: { status: "pending" } });
    const read = await connectStorage(store, edge);
    if (read.worked) startCues(store, notifications, edge);
    await fonts;
    state.setState({
      loading: read.worked ? { status: "ready" } : { status: "failed", cause: read.cause },
    });
  }

  /** A second load beside one that is under way would attach the saver and the cues twice. */
  async function loadAgain(): Promise<void> {
    if (state.getState().loading.status === "failed") await load();
  }

  async function startWorkout(workoutId: string): Promise<void> {
    await askPermission();
    actions.start(workoutId);
  }

  void load();
  return { ...store, load: loadAgain, startWorkout };
}
