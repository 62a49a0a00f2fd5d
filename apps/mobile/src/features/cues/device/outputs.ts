import finishTone from "@/assets/sounds/finish.wav";
import runTone from "@/assets/sounds/run.wav";
import walkTone from "@/assets/sounds/walk.wav";

import type { CueOutputs } from "../domain/ports";
import type { Audio } from "./clip";
import { createTone } from "./tone";
import { createVibrator } from "./vibration";
import { createVoice } from "./voice";

export function createOutputs(audio: Audio): CueOutputs {
  const tones = {
    run: createTone(audio, runTone),
    walk: createTone(audio, walkTone),
    finish: createTone(audio, finishTone),
  };
  const voice = createVoice(audio.edge);
  const vibrator = createVibrator(audio.edge);
  return {
    playTone: (signal) => tones[signal].play(),
    speak: voice.speak,
    vibrate: vibrator.vibrate,
    stop: () => [...Object.values(tones), voice, vibrator].forEach((output) => output.stop()),
  };
}
