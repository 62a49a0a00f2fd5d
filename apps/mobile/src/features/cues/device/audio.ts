import type { Signal } from "@couch-10k/timer";
import { createAudioPlayer, setAudioModeAsync } from "expo-audio";

import finishTone from "@/assets/sounds/finish.wav";
import heartbeatTrack from "@/assets/sounds/heartbeat.wav";
import runTone from "@/assets/sounds/run.wav";
import walkTone from "@/assets/sounds/walk.wav";

import type { Track } from "../domain/ports";
import { createLockScreen } from "./lock-screen";

const HEARTBEAT_INTERVAL_MS = 250;
/** A tone found playing this long after it began was restarted by the system, after a call. */
const TONE_DEADLINE_MS = 2000;

/** Must come before any sound: left unset, Android pauses the music and iOS obeys the mute switch. */
export const setAudioMode = (): Promise<void> =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    // Ducking would hold the music down for as long as the heartbeat plays.
    interruptionMode: "mixWithOthers",
    shouldRouteThroughEarpiece: false,
    allowsRecording: false,
    allowsBackgroundRecording: false,
  });

interface Clip {
  readonly player: ReturnType<typeof createAudioPlayer>;
  play(): void;
}

function createClip(source: number): Clip {
  const player = createAudioPlayer(source, {
    updateInterval: HEARTBEAT_INTERVAL_MS,
    keepAudioSessionActive: true,
  });
  let isBroken = false;
  player.addListener("playbackStatusUpdate", ({ error }) => {
    if (error) isBroken = true;
  });
  return {
    player,
    play() {
      // After an error a player ignores play() until it is given its source again.
      if (isBroken) player.replace(source);
      isBroken = false;
      player.play();
    },
  };
}

function createTone(source: number): () => void {
  const { player, play } = createClip(source);
  let deadline = 0;
  let isRewinding = false;
  // Rewinding afterwards keeps the wait for a seek out of the next cue.
  player.addListener("playbackStatusUpdate", ({ playing, currentTime, error }) => {
    const isOver = playing ? performance.now() > deadline : currentTime > 0 && !error;
    if (!isOver) return;
    // Without the pause, Android would play the tone again from the start.
    player.pause();
    isRewinding = true;
    void player.seekTo(0).finally(() => (isRewinding = false));
  });
  return () => {
    deadline = performance.now() + TONE_DEADLINE_MS;
    // Left to wait for a slow seek, the tone could come after a Pause.
    if (isRewinding) player.replace(source);
    play();
  };
}

export function createTones(): (signal: Signal) => void {
  const tones = {
    run: createTone(runTone),
    walk: createTone(walkTone),
    finish: createTone(finishTone),
  };
  return (signal) => tones[signal]();
}

export function createTrack(): Track {
  const { player, play } = createClip(heartbeatTrack);
  player.loop = true;
  return {
    play,
    pause: () => player.pause(),
    onStatus(listener) {
      player.addListener("playbackStatusUpdate", ({ playing, isBuffering, error }) => {
        if (error) listener(false);
        else if (playing || !isBuffering) listener(playing);
      });
    },
    showOnLockScreen: createLockScreen(player),
  };
}
