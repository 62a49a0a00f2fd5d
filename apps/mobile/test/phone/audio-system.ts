import type { AudioMode, AudioPlayerOptions } from "expo-audio";

import type { Bridge } from "./bridge";
import { Player, type Room } from "./player";
import { IS_ANDROID, type System } from "./system";

/** The app's players, beside the runner's music, which plays throughout. */
export class AudioSystem implements Room {
  players: Player[] = [];
  playedMs = 0;
  /** Whether the music was ever paused or lowered. */
  wasMusicDisturbed = false;
  /** Android's audio focus. A request made in a call waits, and is granted when the call ends. */
  focus: "none" | "waiting" | "held" = "none";

  private mode: Partial<AudioMode> = {};
  private interrupted: Player[] = [];

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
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

  admit(): void {
    if (!IS_ANDROID && this.system.isInCall) throw new Error("Session activation failed");
  }

  isAudible(): boolean {
    return !this.system.isSilenced || (this.mode.playsInSilentMode ?? IS_ANDROID);
  }

  allowsAudioNow(): boolean {
    return IS_ANDROID || this.system.isForeground || this.mode.shouldPlayInBackground === true;
  }

  noteStart(): void {
    if (this.mode.interruptionMode === "mixWithOthers") return;
    this.wasMusicDisturbed = true;
    if (IS_ANDROID && this.focus === "none") this.focus = this.system.isInCall ? "waiting" : "held";
  }

  noteStop(playedMs: number): void {
    this.playedMs += playedMs;
    if (this.focus === "held" && this.playing.length === 0) this.focus = "none";
  }

  /** Only iOS pauses the app's players for it. */
  unplugHeadphones(): void {
    if (!IS_ANDROID) this.players.forEach((player) => player.stop());
  }

  /** A mixing Android player holds no audio focus, so it is not told of a call. */
  interrupt(): void {
    this.interrupted = IS_ANDROID ? [] : this.players.filter((player) => player.playing);
    this.interrupted.forEach((player) => player.stop());
  }

  endInterruption(shouldResume: boolean): void {
    if (this.focus === "waiting") this.focus = "held";
    for (const player of this.interrupted.splice(0)) if (shouldResume) player.sound();
  }

  endProcess(): void {
    this.players.splice(0).forEach((player) => player.stop(null));
    this.interrupted = [];
    this.focus = "none";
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
