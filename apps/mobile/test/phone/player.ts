import type { AudioPlayerOptions, AudioStatus } from "expo-audio";

import type { Bridge } from "./bridge";
import { IS_ANDROID, type System, type Timer } from "./system";

export const TONE_MS = 480;
const QUIET_TRACK_MS = 10_000;
/** From play() to the sound, once it has loaded. */
export const PLAYER_START_MS = 20;
/** Keeps the status events off the whole seconds on which cues fall, which would flatter them. */
const FIRST_STATUS_MS = 237;

/** What a player needs from the audio system. */
export interface Room {
  /** How long a player needs the first time that it plays a source. */
  loadMs(source: string): number;
  /** Asks for Android's focus. Throws if iOS's session cannot start. */
  admit(): void;
  isAudible(): boolean;
  allowsAudioNow(): boolean;
  notePause(): void;
  noteStop(playedMs: number): void;
}

/** expo-audio's player. In tests a source is its file's name. */
export class Player {
  loop = false;
  volume = 1;
  playing = false;

  /** Either way it ignores play() until it is given its source again. */
  private trouble: "error" | "buffering" | null = null;
  private replaceCount = 0;
  private positionMs = 0;
  private startedAt = 0;
  private playWhenReady = false;
  private isLoaded: boolean;
  private starting: Timer | undefined;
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
    // A tone has loaded long before its first cue. The loop is needed at once.
    this.isLoaded = !this.isQuiet;
  }

  addListener(_event: string, listener: (status: Partial<AudioStatus>) => void): void {
    this.listeners.push(listener);
  }

  get currentStatus(): Partial<AudioStatus> {
    const playedMs = this.playing ? this.system.now() - this.startedAt : 0;
    const currentTime = (this.positionMs + playedMs) / 1000;
    const isBuffering = this.trouble === "buffering" || this.starting !== undefined;
    return { playing: this.playing, isBuffering, currentTime };
  }

  private emit(extra: Partial<AudioStatus> = {}): void {
    const status = { ...this.currentStatus, ...extra };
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

  private get isQuiet(): boolean {
    return this.source === "heartbeat";
  }

  private get leftMs(): number {
    return this.loop ? Infinity : (this.isQuiet ? QUIET_TRACK_MS : TONE_MS) - this.positionMs;
  }

  private begin(): void {
    this.starting = undefined;
    this.isLoaded = true;
    this.playing = true;
    this.startedAt = this.system.now();
    this.system.hold(this, true);
    this.emit();
    this.report(FIRST_STATUS_MS);
    if (this.loop) return;
    const end = (): void => this.stop({ didJustFinish: true });
    this.timers[1] = this.system.nativeTimeout(end, this.leftMs);
    if (this.isQuiet || this.volume === 0 || !this.room.isAudible()) return;
    const flaws = [this.positionMs > 0 && "tail", this.volume < 1 && "faint"].filter(Boolean);
    this.system.perceive("tone", [this.source, ...flaws].join(" "), "app");
  }

  /** Starts the sound, as play() does and as either system does by itself after a call. */
  sound(): void {
    const isUnderWay = this.playing || this.starting;
    if (isUnderWay || this.trouble || this.leftMs <= 0 || !this.room.allowsAudioNow()) return;
    const loadMs = this.isLoaded ? 0 : this.room.loadMs(this.source);
    // It loads in the app's own process, so not while that is asleep.
    const begin = (): unknown => this.starting === timer && this.begin();
    const timer = this.system.nativeTimeout(
      () => this.system.whenAwake(begin),
      PLAYER_START_MS + loadMs,
    );
    this.starting = timer;
  }

  /** Stops the sound, as the system does. With null, no event tells of it. */
  stop(extra: Partial<AudioStatus> | null = {}): void {
    clearTimeout(this.starting);
    this.starting = undefined;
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
    this.playWhenReady = false;
    this.stop();
    this.room.notePause();
  }

  /** ExoPlayer is still set to play when a clip ends, so a seek or a new source starts it again. */
  private moveTo(positionMs: number): void {
    const goesOn = this.playing || this.starting || (IS_ANDROID && this.playWhenReady);
    this.stop(null);
    this.positionMs = positionMs;
    if (goesOn) this.sound();
  }

  replace(): void {
    this.bridge.ask("replace", () => {
      this.replaceCount += 1;
      this.trouble = null;
      this.isLoaded = false;
      // It throws away a load in progress.
      if (!this.playing) this.stop();
      this.moveTo(0);
    });
  }

  seekTo(seconds: number): Promise<void> {
    const { replaceCount } = this;
    // It cannot reach a later source: Android runs both in turn (AudioModule.kt:490,536).
    return this.bridge.call("seekTo", () => {
      if (replaceCount === this.replaceCount) this.moveTo(seconds * 1000);
    });
  }
}
