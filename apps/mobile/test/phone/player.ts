import type { AudioPlayerOptions, AudioStatus } from "expo-audio";

import type { Bridge } from "./bridge";
import { IS_ANDROID, type System, type Timer } from "./system";

const TONE_MS = 480;
/** Keeps the status events off the whole seconds on which cues fall, which would flatter them. */
const FIRST_STATUS_MS = 237;

/** What a player needs from the audio system. */
export interface Room {
  /** Throws if the session cannot start. */
  admit(): void;
  isAudible(): boolean;
  allowsAudioNow(): boolean;
  noteStart(player: Player): void;
  noteStop(playedMs: number): void;
}

/** expo-audio's player. In tests a source is its file's name. */
export class Player {
  loop = false;
  volume = 1;
  playing = false;

  /** Either way it ignores play() until it is given its source again. */
  private trouble: "error" | "buffering" | null = null;
  private positionMs = 0;
  private startedAt = 0;
  private playWhenReady = false;
  private timers: Timer[] = [];
  private readonly listeners: ((status: Partial<AudioStatus>) => void)[] = [];
  private readonly process: object | null;

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
    private readonly room: Room,
    readonly source: string,
    private readonly options: AudioPlayerOptions,
  ) {
    this.process = system.process;
  }

  addListener(_event: string, listener: (status: Partial<AudioStatus>) => void): void {
    this.listeners.push(listener);
  }

  private status(): Partial<AudioStatus> {
    const playedMs = this.playing ? this.system.now() - this.startedAt : 0;
    const currentTime = (this.positionMs + playedMs) / 1000;
    return { playing: this.playing, isBuffering: this.trouble === "buffering", currentTime };
  }

  get currentStatus(): Partial<AudioStatus> {
    return this.bridge.ask("currentStatus", () => this.status());
  }

  private emit(extra: Partial<AudioStatus> = {}): void {
    const status = { ...this.status(), ...extra };
    const tell = (): void => this.listeners.forEach((listener) => listener(status));
    this.system.soon(() => this.system.runInApp(this.process, tell));
  }

  private report(afterMs: number): void {
    this.timers[0] = this.system.nativeTimeout(() => {
      if (!this.room.allowsAudioNow()) return this.stop();
      this.report(this.options.updateInterval ?? 500);
      this.emit();
    }, afterMs);
  }

  /** Starts the sound, as play() does and as iOS does by itself after a call. */
  sound(): void {
    const isSpent = !this.loop && this.positionMs >= TONE_MS;
    if (this.playing || this.trouble || isSpent || !this.room.allowsAudioNow()) return;
    this.playing = true;
    this.startedAt = this.system.now();
    this.system.hold(this, true);
    this.room.noteStart(this);
    this.emit();
    this.report(FIRST_STATUS_MS);
    if (this.loop) return;
    const end = (): void => this.stop({ didJustFinish: true });
    this.timers[1] = this.system.nativeTimeout(end, TONE_MS - this.positionMs);
    if (this.volume === 0 || !this.room.isAudible()) return;
    this.system.perceive("tone", this.positionMs > 0 ? `${this.source} tail` : this.source, "app");
  }

  /** Stops the sound, as the system does. With null, no event tells of it. */
  stop(extra: Partial<AudioStatus> | null = {}): void {
    if (!this.playing) return;
    const playedMs = this.system.now() - this.startedAt;
    this.timers.forEach(clearTimeout);
    this.playing = false;
    this.positionMs += playedMs;
    this.system.hold(this, false);
    this.room.noteStop(playedMs);
    if (extra) this.emit(extra);
  }

  breakDown(): void {
    this.trouble = "error";
    this.stop(null);
    this.emit({ error: "Source error" });
  }

  /** As when the queue of a loop runs empty on iOS. */
  runDry(): void {
    this.trouble = "buffering";
    this.stop();
  }

  play(): void {
    this.bridge.command("play", () => {
      this.room.admit();
      this.playWhenReady = true;
      this.sound();
    });
  }

  pause(): void {
    this.bridge.command("pause", () => {
      this.playWhenReady = false;
      this.stop();
    });
  }

  /** ExoPlayer is still set to play when a clip ends, so a seek or a new source starts it again. */
  private moveTo(positionMs: number): void {
    const goesOn = this.playing || (IS_ANDROID && this.playWhenReady);
    this.stop(null);
    this.positionMs = positionMs;
    if (goesOn) this.sound();
  }

  replace(): void {
    this.bridge.command("replace", () => {
      this.trouble = null;
      this.moveTo(0);
    });
  }

  seekTo(seconds: number): Promise<void> {
    return this.bridge.call("seekTo", () => this.moveTo(seconds * 1000));
  }
}
