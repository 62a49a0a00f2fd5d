import type { ReactElement } from "react";

import { Notice } from "@/src/components/notice";
import { useTrainerState } from "@/src/store/trainer-context";

import { areBackgroundCuesOff } from "../cue-trouble";

export function CueBanners({ onOpenSettings }: { onOpenSettings: () => void }): ReactElement {
  const soundFailed = useTrainerState((state) => state.soundFailed);
  const areOff = useTrainerState(areBackgroundCuesOff);
  return (
    <>
      {soundFailed && <Notice icon="volume-off" text="Cues couldn't play. The timer still runs." />}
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
