import { Platform } from "react-native";

import type { Clock } from "@/src/lib/clock";
import type { TrainerStore } from "@/src/store/trainer-store";

import { createTrack, setAudioMode } from "./device/audio";
import { createOutputs } from "./device/outputs";
import { startCueEngine } from "./domain/cue-engine";
import type { Notifications } from "./domain/ports";

/** Set to false, a platform's cues in the background come from notifications alone. */
const HAS_HEARTBEAT = Platform.select({ ios: true, android: true, default: false });

export async function startCues(
  store: TrainerStore,
  clock: Clock,
  notifications: Notifications,
): Promise<void> {
  // Should the mode be refused, the foreground cues and the notifications still work.
  await setAudioMode().catch(() => {});
  notifications.onTap(store.actions.openTimer);
  const track = HAS_HEARTBEAT ? createTrack() : null;
  startCueEngine(store, { clock, notifications, outputs: createOutputs(), track });
}
