import type { LockScreenCard, Track } from "./ports";

const MAX_RESTARTS = 3;
/** After two seconds of playing, the track has earned its restarts back. */
const STEADY_BEATS = 8;
/** Four seconds: enough for the finish tone and its words. */
const LINGER_BEATS = 16;

export interface Heartbeat {
  /** Plays while there is a card to show, and lets go when there is none. */
  follow(card: LockScreenCard | null, isForeground: boolean): void;
  /** Plays on for a moment after the finish, so that its cue is not cut off. */
  linger(): void;
  /** Tries a track that was given up on once more. */
  revive(): void;
  isBeating(): boolean;
}

/** Keeps the track playing while it is wanted, and reports each of its status events. */
export function createHeartbeat(track: Track, onBeat: () => void): Heartbeat {
  let isWanted = false;
  let isBeating = false;
  let holdsLockScreen = false;
  let restartsLeft = MAX_RESTARTS;
  let steadyBeats = 0;
  let lingerBeats = 0;

  function play(): void {
    isBeating = false;
    steadyBeats = 0;
    while (!isBeating && restartsLeft > 0) {
      restartsLeft -= 1;
      try {
        track.play();
        isBeating = true;
      } catch {
        // Refused, as during a call. Until a restart works, the notifications give the cues.
      }
    }
  }

  function revive(): void {
    restartsLeft = MAX_RESTARTS;
    if (isWanted && !isBeating) play();
  }

  function letGo(): void {
    isWanted = false;
    isBeating = false;
    holdsLockScreen = false;
    track.pause();
    track.showOnLockScreen(null);
  }

  track.onStatus((isPlaying) => {
    if (!isWanted) {
      // After a call iOS restarts what it interrupted, even if the workout has ended since.
      if (isPlaying) track.pause();
      return;
    }
    if (isPlaying) {
      isBeating = true;
      lingerBeats -= 1;
      steadyBeats += 1;
      if (steadyBeats >= STEADY_BEATS) restartsLeft = MAX_RESTARTS;
    } else {
      play();
    }
    onBeat();
  });

  return {
    follow(card, isForeground) {
      if (!card) {
        if (isWanted && (lingerBeats <= 0 || !isBeating)) letGo();
        return;
      }
      lingerBeats = 0;
      if (!isWanted) {
        isWanted = true;
        revive();
      }
      // Android starts a foreground service only from the foreground.
      holdsLockScreen ||= isForeground;
      if (holdsLockScreen) track.showOnLockScreen(card);
    },
    linger() {
      lingerBeats = LINGER_BEATS;
    },
    revive,
    isBeating: () => isBeating,
  };
}
