import type { AudioMetadata, AudioPlayer } from "expo-audio";
import isEqual from "fast-deep-equal";

import type { LockScreenCard, Track } from "../domain/ports";

const metadataOf = ({ workout, interval, endsAt }: LockScreenCard): AudioMetadata => ({
  title: `${interval} until ${new Date(endsAt).toLocaleTimeString()}`,
  artist: workout,
});

/** The media card is also the foreground service, without which Android ends the audio. */
export function createLockScreen(player: AudioPlayer): Track["showOnLockScreen"] {
  let shown: LockScreenCard | null = null;

  return (card) => {
    if (isEqual(card, shown)) return;
    if (!card) player.setActiveForLockScreen(false);
    // A second activation would crash the process.
    else if (shown) player.updateLockScreenMetadata(metadataOf(card));
    // A live stream has no seek bar.
    else player.setActiveForLockScreen(true, metadataOf(card), { isLiveStream: true });
    shown = card;
  };
}
