import { isRunningInExpoGo } from "expo";
import BackgroundTimer from "react-native-background-timer";

import { logFailure } from "./log";

function startHandlerTimer(ms: number, callback: () => void): () => void {
  try {
    const timer = BackgroundTimer.setTimeout(callback, ms);
    return () => BackgroundTimer.clearTimeout(timer);
  } catch (error) {
    logFailure("start a background timer", error);
    return () => {};
  }
}

/**
 * JS timers stop with the screen, while a Handler's run as long as the CPU does. Both are started,
 * and the caller stops them at the first, so the screens keep time even without the library.
 */
export function startSystemTimer(ms: number, callback: () => void): () => void {
  const timer = setTimeout(callback, ms);
  const stopHandlerTimer = isRunningInExpoGo() ? null : startHandlerTimer(ms, callback);
  return () => {
    clearTimeout(timer);
    stopHandlerTimer?.();
  };
}
