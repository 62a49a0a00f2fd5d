import type { AudioMode, AudioPlayerOptions } from "expo-audio";

import type { Bridge } from "./bridge";
import { INSTALLED } from "./installed-sources";
import { Player, type Room } from "./player";
import { IS_ANDROID, type System } from "./system";

/** The app's players, beside the runner's music, which plays throughout. */
export class AudioSystem implements Room {
  players: Player[] = [];
  playedMs = 0;
  loadMs: (source: string) => number = () => 25;
  /** Whether the music was ever paused. */
  wasMusicStopped = false;
  /** Each time that the music was low. One that lasts has no end. */
  readonly dips: { from: number; to: number }[] = [];
  /** Android's audio focus. One that is `waiting` is granted when the call ends. */
  focus: "none" | "waiting" | "held" = "none";

  private mode: Partial<AudioMode> = {};
  private interrupted: Player[] = [];

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
    private readonly hasService: () => boolean,
  ) {}

  get playing(): string[] {
    return this.players.filter((player) => player.playing).map((player) => player.source);
  }

  /** Android sends them to whichever began last of the apps that are playing. */
  get earbudButtonsGoTo(): "app" | "music" {
    return IS_ANDROID && this.playing.length > 0 ? "app" : "music";
  }

  playerOf(source: string): Player | undefined {
    return this.players.find((player) => player.source === source);
  }

  private setFocus(focus: AudioSystem["focus"]): void {
    const [dip, now] = [this.dips.at(-1), this.system.now()];
    if (dip && this.focus === "held") dip.to = now;
    if (focus === "held") this.dips.push({ from: now, to: Infinity });
    this.focus = focus;
  }

  private requestFocus(): void {
    const { isInCall, isForeground } = this.system;
    // From Android 15, only an app that is in front or has a service is given it.
    if (this.focus === "held" || !(isForeground || this.hasService())) return;
    if (!isInCall) this.setFocus("held");
    else if (INSTALLED.acceptsDelayedFocus) this.setFocus("waiting");
  }

  private releaseFocus(): void {
    const isKept = this.focus === "waiting" && INSTALLED.keepsLostFocus;
    if (this.playing.length === 0 && !isKept) this.setFocus("none");
  }

  admit(): void {
    if (!IS_ANDROID && this.system.isInCall) throw new Error("Session activation failed");
    const { interruptionMode } = this.mode;
    if (IS_ANDROID && interruptionMode === "duckOthers") this.requestFocus();
    else if (interruptionMode !== "mixWithOthers") this.wasMusicStopped = true;
  }

  isAudible(): boolean {
    return !this.system.isSilenced || (this.mode.playsInSilentMode ?? IS_ANDROID);
  }

  allowsAudioNow(): boolean {
    return IS_ANDROID || this.system.isForeground || this.mode.shouldPlayInBackground === true;
  }

  notePause(): void {
    if (INSTALLED.pauseReleasesFocus) this.releaseFocus();
  }

  noteStop(playedMs: number): void {
    this.playedMs += playedMs;
    this.releaseFocus();
  }

  /** Only iOS pauses the app's players for it. */
  unplugHeadphones(): void {
    if (!IS_ANDROID) this.players.forEach((player) => player.playing && player.stop());
  }

  /** An Android app that holds no focus is not told of a call. */
  interrupt(): void {
    if (IS_ANDROID && this.focus !== "held") return;
    if (IS_ANDROID) this.setFocus("waiting");
    this.interrupted = this.players.filter((player) => player.playing);
    this.interrupted.forEach((player) => (IS_ANDROID ? player.pause() : player.stop()));
  }

  endInterruption(shouldResume: boolean): void {
    const resumes = IS_ANDROID ? this.focus === "waiting" : shouldResume;
    if (this.focus === "waiting") this.setFocus("held");
    if (resumes) this.system.stir();
    for (const player of this.interrupted.splice(0)) if (resumes) player.sound();
  }

  endProcess(): void {
    this.players.splice(0).forEach((player) => player.stop(null));
    this.interrupted = [];
    this.setFocus("none");
    this.mode = {};
  }

  /** What stands in for the functions of expo-audio. */
  readonly api = {
    setAudioModeAsync: (mode: AudioMode) =>
      this.bridge.call("setAudioModeAsync", () => (this.mode = mode)),
    createAudioPlayer: (source: string, options: AudioPlayerOptions) =>
      this.bridge.ask("createAudioPlayer", () => {
        const player = new Player(this.system, this.bridge, this, source, options);
        this.players.push(player);
        return player;
      }),
  };
}
