import quietTrack from "@/assets/sounds/heartbeat.wav";

import type { CueOutputs, MusicWish } from "../domain/ports";
import { createClip } from "./clip";
import type { SharedAudio } from "./shared-audio";

/** Nothing listens to it, and each status would wake the app. */
const STATUS_EVERY_MS = 60_000;

/**
 * Speech takes no audio focus, so a quiet track holds it for the words. The track lasts 10 s and
 * does not loop: the music comes back even if the app never gets to stop it.
 */
export function createMusic(audio: SharedAudio): CueOutputs["setMusic"] {
  if (!audio.doPlayersDip) return () => {};
  const clip = createClip(audio, { source: quietTrack, statusEveryMs: STATUS_EVERY_MS });
  let wish: MusicWish = "alone";

  return (next) => {
    if (next === wish) return;
    wish = next;
    if (wish === "low") void audio.edge.attempt("dip the music", () => clip.play({ afresh: true }));
    else clip.silence();
  };
}
