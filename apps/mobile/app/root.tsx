import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { causeOf, logFailure } from "@/src/lib/log";
import { type Trainer, TrainerContext } from "@/src/store/trainer-context";
import { ColorsProvider } from "@/src/theme/colors";

import { FailureScreen } from "./failure-screen";
import { Navigator } from "./navigator";

function CrashScreen({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FailureScreen
      title="Something went wrong"
      hint="Your progress is safe, and a workout that is under way goes on."
      cause={causeOf(error)}
      onRetry={() => resetErrorBoundary()}
    />
  );
}

export function Root({ trainer }: { trainer: Trainer }): ReactElement | null {
  const latest = useStore(trainer.state, (state) => state.loading);
  // The splash screen does not come back, so a failure stays on show while it is tried again.
  const [loading, setLoading] = useState(latest);
  if (latest !== loading && latest.status !== "pending") setLoading(latest);
  const isWaiting = loading.status === "pending";

  useEffect(() => () => trainer.events.emit("unmount"), [trainer]);
  useEffect(() => {
    if (!isWaiting) hideSplashScreen();
  }, [isWaiting]);

  if (isWaiting) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <TrainerContext value={trainer}>
          <StatusBar style="auto" />
          <ColorsProvider>
            <ErrorBoundary
              FallbackComponent={CrashScreen}
              onError={(error, { componentStack }) =>
                logFailure("show a screen", causeOf(error) + componentStack)
              }
            >
              {loading.status === "failed" ? (
                <FailureScreen
                  title="Couldn't read your progress"
                  hint="Nothing has been changed or deleted."
                  cause={loading.cause}
                  isRetrying={latest.status === "pending"}
                  onRetry={() => void trainer.load()}
                />
              ) : (
                <Navigator />
              )}
            </ErrorBoundary>
          </ColorsProvider>
        </TrainerContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
