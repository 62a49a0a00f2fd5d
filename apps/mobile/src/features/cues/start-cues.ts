import { Platform } from "react-native";

import type { Edge } from "@/src/lib/edge";
import type { TrainerStore } from "@/src/store/trainer-store";

import { setAudioMode } from "./device/audio-mode";
import { createKeepAlive } from "./device/keep-alive";
import { createOutputs } from "./device/outputs";
import { startCueEngine } from "./domain/cue-engine";
import type { Notifications } from "./domain/ports";
import { reviveVoiceAfterUnmount } from "./revive-voice";

/** Joins the cue engine to this platform's devices. It waits for none of them. */
export function startCues(store: TrainerStore, notifications: Notifications, edge: Edge): void {
  const audio = { edge, maySound: setAudioMode(edge) };
  startCueEngine(store, {
    edge,
    notifications,
    outputs: createOutputs(audio),
    createKeepAlive: (listener) => createKeepAlive(audio, listener),
  });
  notifications.hideInFront();
  void edge.insist("listen for taps on notifications", () =>
    notifications.onTap(store.actions.openTimer),
  );
  if (Platform.OS === "android") reviveVoiceAfterUnmount(store, edge);
}
