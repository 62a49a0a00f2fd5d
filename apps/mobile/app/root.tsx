import { hide as hideSplashScreen } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { type ReactElement, useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { type Overlay, OverlayContext } from "@/src/components/overlay";
import { type Trainer, TrainerContext } from "@/src/store/trainer-context";

import { LoadFailure } from "./load-failure";
import { Navigator } from "./navigator";
import { OverlayHost } from "./overlay-host";

export function Root({ trainer }: { trainer: Trainer }): ReactElement | null {
  const loading = useStore(trainer.state, (state) => state.loading);
  const [overlay, setOverlay] = useState<Overlay | null>(null);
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
          <OverlayContext value={setOverlay}>
            <StatusBar style="auto" />
            {loading.status === "failed" ? <LoadFailure cause={loading.cause} /> : <Navigator />}
            <OverlayHost overlay={overlay} onClose={() => setOverlay(null)} />
          </OverlayContext>
        </TrainerContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
