import type { AudioMode, AudioPlayerOptions } from "expo-audio";

import type { Bridge } from "./bridge";
import { INSTALLED } from "./installed-sources";
import type { Music } from "./music";
import { Player, type Room } from "./player";
import { IS_ANDROID, type System } from "./system";

/** The app's players, with Android's audio focus or iOS's audio session. */
export class AudioSystem implements Room {
  players: Player[] = [];
  playedMs = 0;
  loadMs: (source: string) => number = () => 25;
  isVolumeAtZero = false;
  /** Android's audio focus. One that is `waiting` is granted when the call ends. */
  focus: "none" | "waiting" | "held" = "none";
  /** iOS's. */
  isSessionActive = false;
  onSessionEnd = (): void => {};

  private mode: Partial<AudioMode> = {};
  private hasPlayed = false;
  /** With the volume that each had, if the library halved it. */
  private readonly interrupted = new Map<Player, number | null>();

  constructor(
    private readonly system: System,
    private readonly bridge: Bridge,
    private readonly music: Music,
    private readonly hasService: () => boolean,
  ) {}

  get playing(): string[] {
    return this.players.filter((player) => player.playing).map((player) => player.source);
  }

  /** Of the apps with a media session, Android picks one that is playing, or else the last that was. */
  get earbudButtonsGoTo(): "app" | "music" {
    const isAppFirst = this.playing.length > 0 || (this.hasPlayed && this.music.isPaused);
    return IS_ANDROID && INSTALLED.keepsMediaSession && isAppFirst ? "app" : "music";
  }

  private get ducks(): boolean {
    return this.mode.interruptionMode === "duckOthers";
  }

  playerOf(source: string): Player | undefined {
    return this.players.find((player) => player.source === source);
  }

  private setFocus(focus: AudioSystem["focus"]): void {
    this.focus = focus;
    if (IS_ANDROID) this.music.setLow(focus === "held");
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

  /** A change of iOS's mode does nothing to the music until this. */
  private setSessionActive(isActive: boolean): void {
    if (isActive && this.system.isInCall) throw new Error("Session activation failed");
    if (isActive && !this.mode.interruptionMode) this.music.wasStopped = true;
    this.isSessionActive = isActive;
    this.music.setLow(isActive && this.ducks);
  }

  admit(): void {
    this.hasPlayed = true;
    if (!IS_ANDROID) this.setSessionActive(true);
    else if (this.ducks) this.requestFocus();
    else if (this.mode.interruptionMode !== "mixWithOthers") this.music.wasStopped = true;
  }

  admitSpeech(): void {
    if (this.mode.interruptionMode) this.setSessionActive(true);
  }

  isAudible(): boolean {
    const isMuted = this.system.isSilenced && !(this.mode.playsInSilentMode ?? IS_ANDROID);
    return !isMuted && !this.isVolumeAtZero;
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

  private stopPlayers(): void {
    this.players.forEach((player) => player.playing && player.stop());
  }

  /** Only iOS pauses the app's players for it. */
  unplugHeadphones(): void {
    if (!IS_ANDROID) this.stopPlayers();
  }

  /** An Android app that holds no focus is not told of a call. */
  interrupt(): void {
    if (IS_ANDROID && this.focus !== "held") return;
    if (IS_ANDROID) this.setFocus("waiting");
    else this.setSessionActive(false);
    for (const player of this.players.filter(({ playing }) => playing)) {
      // In a dip the library only halves it (AudioModule.swift:596), but iOS stops it all the same.
      const isHalved = !IS_ANDROID && this.ducks;
      this.interrupted.set(player, isHalved ? player.volume : null);
      if (isHalved) player.volume /= 2;
      if (IS_ANDROID) player.pause();
      else player.stop();
    }
  }

  /** AudioModule.swift:615-693, and AudioModule.kt:116. */
  endInterruption(shouldResume: boolean): void {
    const interrupted = [...this.interrupted];
    this.interrupted.clear();
    if (IS_ANDROID ? this.focus !== "waiting" : !shouldResume || interrupted.length === 0) return;
    this.system.stir();
    if (IS_ANDROID) this.setFocus("held");
    else this.setSessionActive(true);
    for (const [player, volume] of interrupted) {
      if (!IS_ANDROID && this.ducks) player.volume = volume ?? player.volume;
      else player.sound();
    }
  }

  endProcess(): void {
    this.players.splice(0).forEach((player) => player.stop(null));
    this.interrupted.clear();
    this.setFocus("none");
    this.setSessionActive(false);
    this.mode = {};
    this.hasPlayed = false;
  }

  /** What stands in for the functions of expo-audio. */
  readonly api = {
    setAudioModeAsync: (mode: AudioMode) =>
      this.bridge.call("setAudioModeAsync", () => (this.mode = mode)),
    // AudioModule.swift:741.
    setIsAudioActiveAsync: (isActive: boolean) =>
      this.bridge.call("setIsAudioActiveAsync", () => {
        if (!isActive) this.stopPlayers();
        if (!isActive) this.onSessionEnd();
        this.setSessionActive(isActive);
      }),
    createAudioPlayer: (source: string, options: AudioPlayerOptions) =>
      this.bridge.ask("createAudioPlayer", () => {
        const player = new Player(this.system, this.bridge, this, source, options);
        this.players.push(player);
        return player;
      }),
  };
}
