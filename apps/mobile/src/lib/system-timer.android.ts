import { isRunningInExpoGo } from "expo";
import BackgroundTimer from "react-native-background-timer";

/** JS timers stop with the screen, while a Handler's run as long as the CPU does. */
export function startSystemTimer(ms: number, callback: () => void): () => void {
  if (isRunningInExpoGo()) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  }
  const timer = BackgroundTimer.setTimeout(callback, ms);
  return () => BackgroundTimer.clearTimeout(timer);
}
