import type { AudioMetadata, AudioMode, AudioPlayerOptions } from "expo-audio";

import { Player, type Room } from "./player";
import { IS_ANDROID, type System } from "./system";

const ANDROID_AUDIO_WITHOUT_SERVICE_MS = 180_000;

export class AudioSystem implements Room {
  players: Player[] = [];
  /** Android's media card, which is also its foreground service. */
  lockScreen: AudioMetadata | null = null;
  wasMusicDisturbed = false;

  private mode: Partial<AudioMode> = {};
  private interrupted: Player[] | null = null;

  constructor(private readonly system: System) {}

  get playing(): string[] {
    return this.players.filter((player) => player.playing).map((player) => player.source);
  }

  admit(): boolean {
    if (this.interrupted) throw new Error("Session activation failed");
    if (this.mode.interruptionMode !== "mixWithOthers") this.wasMusicDisturbed = true;
    return !this.system.isSilenced || (this.mode.playsInSilentMode ?? IS_ANDROID);
  }

  allowsBackgroundAudio(): boolean {
    if (this.system.isForeground) return true;
    if (!this.mode.shouldPlayInBackground) return false;
    const awayMs = performance.now() - this.system.leftForegroundAt;
    return !IS_ANDROID || this.lockScreen !== null || awayMs < ANDROID_AUDIO_WITHOUT_SERVICE_MS;
  }

  /** As unplugged headphones do on iOS, and an earbud's button may on Android. */
  pauseAll(): void {
    this.players.forEach((player) => player.pause());
  }

  /** A mixing Android player holds no audio focus, so it is not told of a call. */
  beginCall(): void {
    if (IS_ANDROID) return;
    this.interrupted = this.players.filter((player) => player.playing);
    this.pauseAll();
  }

  endCall(): void {
    const interrupted = this.interrupted ?? [];
    this.interrupted = null;
    interrupted.forEach((player) => player.sound());
  }

  endProcess(): void {
    this.pauseAll();
    this.players = [];
    this.interrupted &&= [];
    this.lockScreen = null;
    this.mode = {};
  }

  /** What stands in for the functions of expo-audio. */
  readonly api = {
    setAudioModeAsync: (mode: AudioMode) => this.system.call(() => (this.mode = mode)),
    createAudioPlayer: (source: string, options: AudioPlayerOptions) => {
      const player = new Player(this.system, this, source, options);
      this.players.push(player);
      return player;
    },
  };
}
