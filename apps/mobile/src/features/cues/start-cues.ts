import type { Edge } from "@/src/lib/edge";
import type { TrainerStore } from "@/src/store/trainer-store";

import { createKeepAlive } from "./device/keep-alive";
import { createOutputs } from "./device/outputs";
import { setUpAudio } from "./device/shared-audio";
import { startCueEngine } from "./domain/cue-engine";
import type { Notifications } from "./domain/ports";

/** Joins the cue engine to this platform's devices. It waits for none of them. */
export function startCues(store: TrainerStore, notifications: Notifications, edge: Edge): void {
  const audio = setUpAudio(edge);
  startCueEngine(store, {
    edge,
    notifications,
    outputs: createOutputs(audio),
    createKeepAlive: (listener) => createKeepAlive(audio, listener),
  });
  notifications.hideInFront();
}
