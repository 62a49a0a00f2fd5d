import type { AudioMetadata, AudioPlayerOptions, AudioStatus } from "expo-audio";

import { IS_ANDROID, type System } from "./system";

const TONE_MS = 480;
/** Keeps the beats off the whole seconds on which cues fall, which would flatter them. */
const FIRST_BEAT_MS = 237;

/** What a player needs from the audio system. */
export interface Room {
  lockScreen: AudioMetadata | null;
  /** Throws if the session cannot start. Returns whether the sound can be heard. */
  admit(): boolean;
  allowsBackgroundAudio(): boolean;
}

/** expo-audio's player. In tests a source is its file's name. */
export class Player {
  loop = false;
  playing = false;
  isBroken = false;

  private positionMs = 0;
  private startedAt = 0;
  private playWhenReady = false;
  private isAudible = true;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly listeners: ((status: Partial<AudioStatus>) => void)[] = [];
  private readonly process: object | null;

  constructor(
    private readonly system: System,
    private readonly room: Room,
    readonly source: string,
    private readonly options: AudioPlayerOptions,
  ) {
    this.process = system.process;
  }

  addListener(_event: string, listener: (status: Partial<AudioStatus>) => void): void {
    this.listeners.push(listener);
  }

  private emit(error: string | null = null): void {
    const status = { playing: this.playing, currentTime: this.positionMs / 1000, error };
    const tell = (): void => this.listeners.forEach((listener) => listener(status));
    queueMicrotask(() => this.system.runInApp(this.process, tell));
  }

  private beat(afterMs: number): void {
    this.timer = this.system.nativeTimeout(() => {
      if (!this.room.allowsBackgroundAudio()) return this.fail();
      this.beat(this.options.updateInterval ?? 500);
      this.emit();
    }, afterMs);
  }

  /** Starts the sound, as play() does and as iOS does by itself after a call. */
  sound(): void {
    if (this.playing || this.isBroken || (!this.loop && this.positionMs >= TONE_MS)) return;
    if (!this.room.allowsBackgroundAudio()) return this.fail();
    this.playing = true;
    this.startedAt = performance.now();
    this.system.countPlaying(1);
    this.emit();
    if (this.loop) return this.beat(FIRST_BEAT_MS);
    this.timer = this.system.nativeTimeout(() => this.stop(), TONE_MS - this.positionMs);
    // The tail of an interrupted tone is no cue.
    if (this.positionMs === 0 && this.isAudible) this.system.perceive("tone", this.source, "app");
  }

  private stop(error: string | null = null): void {
    if (this.playing) {
      clearTimeout(this.timer);
      this.playing = false;
      this.positionMs += performance.now() - this.startedAt;
      this.system.countPlaying(-1);
    } else if (!error) {
      return;
    }
    this.emit(error);
  }

  fail(): void {
    this.isBroken = true;
    this.stop("Source error");
  }

  play(): void {
    this.isAudible = this.room.admit();
    this.playWhenReady = true;
    this.sound();
  }

  pause(): void {
    this.playWhenReady = false;
    this.stop();
  }

  replace(): void {
    this.isBroken = false;
    this.positionMs = 0;
  }

  seekTo(seconds: number): Promise<void> {
    return this.system.call(() => {
      this.positionMs = seconds * 1000;
      // ExoPlayer is still set to play when a clip ends, so a seek starts it again.
      if (IS_ANDROID && this.playWhenReady) this.sound();
    });
  }

  setActiveForLockScreen(active: boolean, metadata?: AudioMetadata): void {
    if (!IS_ANDROID) throw new Error("This takes the lock screen from the runner's music");
    if (active && this.room.lockScreen) throw new Error("Crash: session ID must be unique");
    if (active && !this.system.isForeground) throw new Error("Crash: no service from background");
    this.room.lockScreen = active ? { ...metadata } : null;
  }

  updateLockScreenMetadata(metadata: AudioMetadata): void {
    this.room.lockScreen &&= metadata;
  }
}
