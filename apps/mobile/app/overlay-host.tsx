import { type ReactElement, type ReactNode, useCallback, useEffect, useState } from "react";
import { View } from "react-native";

import { type Overlay, OverlayContext } from "@/src/components/overlay";
import { OverlayWindow } from "@/src/components/overlay-window";
import { ToastContext } from "@/src/components/toast";
import { TouchShield } from "@/src/components/touch-shield";
import { useLiftGuard } from "@/src/components/use-lift-guard";
import { SUMMARY } from "@/src/features/timer/components/summary-sheet";
import { useAnnouncement } from "@/src/lib/use-announcement";
import { useActions, useTrainerState } from "@/src/store/trainer-context";

const TOAST_MS = 6000;

/** The toast whose turn it is. */
function useToast(): string | undefined {
  const message = useTrainerState((state) => state.toasts[0]);
  const { hideToast } = useActions();
  useAnnouncement(message);
  useEffect(() => {
    const timer = message ? setTimeout(hideToast, TOAST_MS) : undefined;
    return () => clearTimeout(timer);
  }, [message, hideToast]);
  return message;
}

interface OverlayHostProps {
  /** Identifies the screen in front. */
  screenKey: string | undefined;
  children: ReactNode;
}

/** Owns all that goes over the screens. An overlay closes with its screen, and for the summary. */
export function OverlayHost({ screenKey, children }: OverlayHostProps): ReactElement {
  const { closeSummary } = useActions();
  const isFinished = useTrainerState((state) => state.session?.state === "finished");
  const toast = useToast();
  useLiftGuard();
  const scene = isFinished ? SUMMARY.name : screenKey;
  const [opened, setOpened] = useState({ scene, overlay: null as Overlay | null });
  if (opened.scene !== scene) setOpened({ scene, overlay: null });
  const show = useCallback(
    (overlay: Overlay | null) => setOpened((before) => ({ ...before, overlay })),
    [],
  );

  const shown = isFinished ? SUMMARY : opened.overlay;
  const isScreenCovered = shown !== null && !shown.isMenu;
  const shield = <TouchShield key={`${screenKey}/${shown?.name}`} />;
  return (
    <OverlayContext value={show}>
      <View className="flex-1">
        <ToastContext value={isScreenCovered ? undefined : toast}>{children}</ToastContext>
        {shield}
        {shown && (
          <OverlayWindow
            key={shown.name}
            name={shown.name}
            onClose={isFinished ? closeSummary : () => show(null)}
          >
            <ToastContext value={isScreenCovered ? toast : undefined}>{shown.content}</ToastContext>
            {shield}
          </OverlayWindow>
        )}
      </View>
    </OverlayContext>
  );
}
