import { openSettings } from "expo-linking";
import type { ReactElement } from "react";

import { Notice } from "@/src/components/notice";
import { areTonesMissing, isVoiceMissing } from "@/src/store/state";
import { useTrainerState } from "@/src/store/trainer-context";
import { useOpener } from "@/src/store/use-opener";

import { areBackgroundCuesOff, wasStoppedBySystem } from "../cue-trouble";

export function CueBanners({ onOpenSettings }: { onOpenSettings: () => void }): ReactElement {
  const lacksTones = useTrainerState(areTonesMissing);
  const lacksVoice = useTrainerState(isVoiceMissing);
  const wasStopped = useTrainerState(wasStoppedBySystem);
  const areOff = useTrainerState(areBackgroundCuesOff);
  const openSystemSettings = useOpener("system settings", openSettings);
  return (
    <>
      {lacksTones && <Notice icon="volume-off" text="The last tone couldn't play." />}
      {lacksVoice && (
        <Notice
          icon="voice-over-off"
          text="The voice is missing. Check your phone's text-to-speech."
        />
      )}
      {wasStopped && (
        <Notice
          icon="battery-alert"
          text="Android stopped the cues. Allow background battery use."
          onPress={openSystemSettings}
        />
      )}
      {areOff && (
        <Notice
          icon="notifications-off"
          text="Background cues are off. Allow notifications in Settings."
          onPress={onOpenSettings}
        />
      )}
    </>
  );
}
