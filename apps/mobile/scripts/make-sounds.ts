import { writeFileSync } from "node:fs";
import path from "node:path";

const FOLDER = path.join(__dirname, "../assets/sounds");
const TONE_RATE = 22_050;
const QUIET_RATE = 8000;
const FADE_SEC = 0.008;

const sampled = (seconds: number, rate: number, wave: (time: number) => number): number[] =>
  Array.from({ length: Math.round(seconds * rate) }, (_, index) => wave(index / rate));

/** Its overtones carry it over music, where a pure sine would be lost. */
const note = (hertz: number, seconds: number): number[] =>
  sampled(seconds, TONE_RATE, (time) => {
    const phase = 2 * Math.PI * hertz * time;
    const fade = Math.min(1, time / FADE_SEC, (seconds - time) / (FADE_SEC * 3));
    return fade * 0.76 * (Math.sin(phase) + 0.4 * Math.sin(2 * phase) + 0.2 * Math.sin(3 * phase));
  });

/** 16-bit mono PCM, which both systems accept for notifications. */
function writeWav(name: string, rate: number, samples: number[]): void {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write("RIFF    WAVEfmt ");
  file.writeUInt32LE(file.length - 8, 4);
  file.writeUInt32LE(16, 16); // size of the format chunk
  file.writeUInt16LE(1, 20); // PCM
  file.writeUInt16LE(1, 22); // channels
  file.writeUInt32LE(rate, 24);
  file.writeUInt32LE(rate * 2, 28); // bytes a second
  file.writeUInt16LE(2, 32); // bytes a sample
  file.writeUInt16LE(16, 34); // bits a sample
  file.write("data", 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, index) =>
    file.writeInt16LE(Math.round(sample * 32_767), 44 + index * 2),
  );
  writeFileSync(path.join(FOLDER, `${name}.wav`), file);
}

// Each tone is over within the half second that the words wait for it.
writeWav("run", TONE_RATE, [note(880, 0.11), note(1175, 0.11), note(1760, 0.24)].flat());
writeWav("walk", TONE_RATE, [note(988, 0.2), note(659, 0.28)].flat());
writeWav(
  "finish",
  TONE_RATE,
  [note(1568, 0.07), note(1047, 0.07), note(1568, 0.07), note(1047, 0.07), note(2093, 0.21)].flat(),
);
writeWav(
  "silence",
  QUIET_RATE,
  sampled(0.5, QUIET_RATE, () => 0),
);
// Too low and too faint to hear, but not digital silence, which a system may stop playing.
writeWav(
  "heartbeat",
  QUIET_RATE,
  sampled(10, QUIET_RATE, (time) => 0.0002 * Math.sin(2 * Math.PI * 30 * time)),
);
