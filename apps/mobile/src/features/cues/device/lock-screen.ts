import type { AudioPlayer } from "expo-audio";

import type { Track } from "../domain/ports";

/** Only Android needs the lock screen. On iOS it stays with the runner's music. */
export function createLockScreen(_player: AudioPlayer): Track["showOnLockScreen"] {
  return () => {};
}
