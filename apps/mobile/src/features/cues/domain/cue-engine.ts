import { type Cue, elapsedMs, finishCue, isBoundary } from "@couch-10k/timer";

import type { Clock } from "@/src/lib/clock";
import { hasReturned, type Move, type TrainerState } from "@/src/store/state";
import type { TrainerStore } from "@/src/store/trainer-store";

import { createAnnouncer, STALE_AFTER_MS } from "./announcer";
import { createHeartbeat } from "./heartbeat";
import { createNotificationNet } from "./notification-net";
import type { CueOutputs, Notifications, Track } from "./ports";
import { lockScreenCard, openingCues, type Run, runOf, wantedNotifications } from "./run";

export interface CueDevices {
  readonly clock: Clock;
  readonly outputs: CueOutputs;
  readonly notifications: Notifications;
  /** Null where the heartbeat is turned off. */
  readonly track: Track | null;
}

const CUED_MOVES: readonly Move["kind"][] = ["start", "resume", "skip"];

/** Follows the store for the life of the process, and sees that each cue is given exactly once. */
export function startCueEngine(store: TrainerStore, devices: CueDevices): void {
  const { state, actions, asOf } = store;
  const { clock } = devices;
  const announcer = createAnnouncer(devices.outputs);
  const heartbeat = devices.track && createHeartbeat(devices.track, tick);
  const net = createNotificationNet(devices.notifications, clock, actions.recordNotifications);

  let run: Run | null = null;
  /** Cues up to this much elapsed time have been given or dropped. */
  let cuedUpToMs = 0;
  let cancelTimer: (() => void) | undefined;

  function announce(cues: readonly Cue[]): void {
    announcer.announce(cues, state.getState().settings, clock.monotonic());
    if (cues.find(isBoundary)?.signal === "finish") heartbeat?.linger();
  }

  /** In the background, a boundary belongs to its notification unless the app has taken it over. */
  function isOursToGive(cue: Cue, at: number, { isForeground, settings }: TrainerState): boolean {
    if (!isBoundary(cue)) return true;
    if (isForeground) return net.hasSwept();
    if (settings.soundOn) return !net.mayAlert(at, "tone");
    return settings.voiceOn || !net.mayAlert(at, "vibration");
  }

  function giveDueCues(whenDue: TrainerState): void {
    // Just after a launch, cues wait for the old notifications to go, unless the app is left.
    const isInView = whenDue.isForeground && state.getState().isForeground;
    if (!run || (isInView && !net.hasSwept())) return;
    const { zeroAt, cues } = run;
    const elapsed = asOf() - zeroAt;
    const due = cues
      .filter(({ atMs }) => atMs > cuedUpToMs && atMs <= elapsed)
      .filter(({ atMs }) => elapsed - atMs <= STALE_AFTER_MS)
      .filter((cue) => isOursToGive(cue, zeroAt + cue.atMs, whenDue));
    cuedUpToMs = Math.max(cuedUpToMs, elapsed);
    if (due.length > 0) announce(due);
  }

  function followMove({ session }: TrainerState, { kind, at }: Move): void {
    // The run outlives a natural finish, whose cue and notification are still to come.
    if (kind === "timeUp") return;
    const before = run;
    run = session?.state === "running" ? runOf(session) : null;
    if (kind === "clock") return;

    cuedUpToMs = session ? elapsedMs(session, at) : 0;
    if (run && CUED_MOVES.includes(kind)) announce(openingCues(run, cuedUpToMs));
    else if (before && kind === "skip") announce([finishCue(before.workout)]);
    else if (before) announcer.hush();
  }

  function aimTimer(running: Run | null): void {
    // Every cue falls on a whole second of the workout, and so does every change on the screen.
    const nextSecondAt = running ? asOf() + 1000 - ((asOf() - running.zeroAt) % 1000) : Infinity;
    const toNextStep = Math.ceil(announcer.nextStepAt() - clock.monotonic());
    const wait = Math.min(nextSecondAt - clock.now(), toNextStep);
    cancelTimer?.();
    cancelTimer = wait < Infinity ? clock.after(Math.min(wait, 1000), tick) : undefined;
  }

  function updateDevices(): void {
    const { session, settings, permission, isForeground } = state.getState();
    const running = session?.state === "running" ? run : null;
    const isAudible = settings.soundOn || settings.voiceOn;
    announcer.advance(clock.monotonic());
    heartbeat?.follow(
      running && isAudible ? lockScreenCard(running, cuedUpToMs) : null,
      isForeground,
    );
    net.want(
      run && permission === "granted"
        ? wantedNotifications(run, asOf(), settings.soundOn, heartbeat?.isBeating() ?? false)
        : [],
    );
    aimTimer(running);
  }

  function tick(): void {
    actions.tick();
    giveDueCues(state.getState());
    updateDevices();
  }

  state.subscribe((next, previous) => {
    const hasMoved = next.lastMove !== previous.lastMove;
    if (hasMoved) followMove(next, next.lastMove);
    giveDueCues(previous);
    if (previous.settings.voiceOn && !next.settings.voiceOn) announcer.hush();
    if (hasReturned(next, previous)) {
      heartbeat?.revive();
      // A fresh set mends whatever failed, or was put out by a change of clock, meanwhile.
      if (next.session?.state === "running") run = runOf(next.session);
    }
    updateDevices();
  });

  followMove(state.getState(), { kind: "launch", at: asOf() });
  updateDevices();
}
