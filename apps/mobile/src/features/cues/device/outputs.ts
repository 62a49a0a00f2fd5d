import finishTone from "@/assets/sounds/finish.wav";
import runTone from "@/assets/sounds/run.wav";
import walkTone from "@/assets/sounds/walk.wav";

import type { CueOutputs } from "../domain/ports";
import { createMusic } from "./music";
import type { SharedAudio } from "./shared-audio";
import { createTone } from "./tone";
import { createVibrator } from "./vibration";
import { createVoice } from "./voice";

export function createOutputs(audio: SharedAudio): CueOutputs {
  const tones = {
    run: createTone(audio, runTone),
    walk: createTone(audio, walkTone),
    finish: createTone(audio, finishTone),
  };
  return {
    playTone: (signal, volume) => tones[signal].play(volume),
    stopTone: () => Object.values(tones).forEach((tone) => tone.stop()),
    ...createVoice(audio.edge),
    setMusic: createMusic(audio),
    vibrate: createVibrator(audio.edge),
  };
}
