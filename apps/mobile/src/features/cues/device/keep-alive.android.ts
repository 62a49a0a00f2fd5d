import { isRunningInExpoGo } from "expo";
import { DeviceEventEmitter } from "react-native";
import BackgroundTimer from "react-native-background-timer";

import type { KeepAlive, KeepAliveListener } from "../domain/ports";
import { NO_KEEP_ALIVE } from "./no-keep-alive";
import { createService } from "./service.android";
import type { SharedAudio } from "./shared-audio";

/** On Android: a foreground service, and a wake lock while time is passing. Nothing plays. */
export function createKeepAlive({ edge }: SharedAudio, listener: KeepAliveListener): KeepAlive {
  if (isRunningInExpoGo()) return NO_KEEP_ALIVE;
  const service = createService(edge, listener);
  // The library's answer to start(), sent once the lock is held.
  DeviceEventEmitter.addListener("backgroundTimer", () => listener.onBeat(service.isRunning()));

  return {
    isAudio: false,
    // Taking the lock again does nothing while it is held, and gets it back after a swipe-away.
    renew: () => BackgroundTimer.start(),
    rest: () => BackgroundTimer.stop(),
    show: service.show,
  };
}
