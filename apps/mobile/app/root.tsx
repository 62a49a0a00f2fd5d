import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { ErrorBoundary, type FallbackProps } from "react-error-boundary";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { causeOf, logFailure } from "@/src/lib/log";
import {
  type Trainer,
  TrainerContext,
  useTrainer,
  useTrainerState,
} from "@/src/store/trainer-context";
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

function WhenLoaded({ children }: { children: ReactElement }): ReactElement | null {
  const { load } = useTrainer();
  const latest = useTrainerState((state) => state.loading);
  // The splash screen does not come back, so a failure stays on show while it is tried again.
  const [shown, setShown] = useState(latest);
  if (latest !== shown && latest.status !== "pending") setShown(latest);
  const isWaiting = shown.status === "pending";

  useEffect(() => {
    if (!isWaiting) hideSplashScreen();
  }, [isWaiting]);

  if (shown.status !== "failed") return isWaiting ? null : children;
  return (
    <FailureScreen
      title="Couldn't read your progress"
      hint="Nothing has been changed or deleted."
      cause={shown.cause}
      isRetrying={latest.status === "pending"}
      onRetry={() => void load()}
    />
  );
}

/** Only the screens wait for storage and the fonts. All that they stand on loads meanwhile. */
export function Root({ trainer }: { trainer: Trainer }): ReactElement {
  useEffect(() => () => trainer.events.emit("unmount"), [trainer]);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <TrainerContext value={trainer}>
          <StatusBar style="auto" />
          <ColorsProvider>
            <WhenLoaded>
              <ErrorBoundary
                FallbackComponent={CrashScreen}
                onError={(error, { componentStack }) =>
                  logFailure("show a screen", causeOf(error) + componentStack)
                }
              >
                <Navigator />
              </ErrorBoundary>
            </WhenLoaded>
          </ColorsProvider>
        </TrainerContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
