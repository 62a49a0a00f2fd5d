import { isRunningInExpoGo } from "expo";
import { DeviceEventEmitter } from "react-native";
import BackgroundTimer from "react-native-background-timer";

import type { KeepAlive, KeepAliveListener } from "../domain/ports";
import type { Audio } from "./clip";
import { NO_KEEP_ALIVE } from "./no-keep-alive";
import { createService } from "./service.android";

/** On Android: a foreground service, and a wake lock while time is passing. Nothing plays. */
export function createKeepAlive({ edge }: Audio, listener: KeepAliveListener): KeepAlive {
  if (isRunningInExpoGo()) return NO_KEEP_ALIVE;
  let isLockWanted = false;

  // Taking it again does nothing while it is held, and gets it back after a swipe-away.
  const takeLock = (): void =>
    void edge.attempt("take the wake lock", () => BackgroundTimer.start());

  function rest(): void {
    isLockWanted = false;
    void edge.insist(
      "release the wake lock",
      () => BackgroundTimer.stop(),
      () => !isLockWanted,
    );
  }

  const service = createService(edge, {
    onStartOrStop: () => (isLockWanted ? takeLock() : rest()),
    onCardPress: listener.onCardPress,
  });
  // The library's answer to start(), sent once the lock is held.
  DeviceEventEmitter.addListener("backgroundTimer", () =>
    isLockWanted ? listener.onBeat(service.isRunning()) : rest(),
  );

  return {
    isAudio: false,
    renew() {
      isLockWanted = true;
      service.start();
      takeLock();
    },
    rest,
    show: service.show,
  };
}
