import { isRunningInExpoGo } from "expo";

/**
 * iOS does not always wake an app when a short interruption ends (LoopFollow#348). With this task
 * held, the app stays awake for about 30 s without its loop, and can start that again by itself.
 */
export async function holdBackgroundTask(isHeld: boolean): Promise<void> {
  if (isRunningInExpoGo()) return;
  // Not at the top, since without its native module the library throws as it loads (index.js:10).
  const { default: BackgroundTimer } = await import("react-native-background-timer");
  return isHeld ? BackgroundTimer.start() : BackgroundTimer.stop();
}
