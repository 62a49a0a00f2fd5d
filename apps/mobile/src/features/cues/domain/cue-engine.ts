import { type Boundary, elapsedMs, isBoundary } from "@couch-10k/timer";

import { createAlarm } from "@/src/lib/alarm";
import type { Edge } from "@/src/lib/edge";
import { isByRunner, type Move } from "@/src/store/events";
import type { TrainerStore } from "@/src/store/trainer-store";

import { createAnnouncer, type Occasion } from "./announcer";
import { cuesOfMove, dueCues } from "./due-cues";
import { createInterruption } from "./interruption";
import { createKeeper } from "./keeper";
import { lockScreenCard } from "./lock-screen-card";
import { createNotificationNet } from "./notification-net";
import type { CueOutputs, KeepAlive, KeepAliveListener, Loudness, Notifications } from "./ports";
import { startRechecks } from "./recheck";
import { imminentCues, latestBoundary, nextStepMs, type Stretch, stretchOf } from "./stretch";
import { wantedHolds } from "./wanted-holds";
import {
  loudnessFor,
  postedNotification,
  type WantedNotification,
  wantedNotifications,
} from "./wanted-notifications";

export interface CueDevices {
  readonly edge: Edge;
  readonly outputs: CueOutputs;
  readonly notifications: Notifications;
  readonly createKeepAlive: (listener: KeepAliveListener) => KeepAlive;
}

/** Follows the store for the life of the process. The app and the net never wait for each other. */
export function startCueEngine(store: TrainerStore, devices: CueDevices): void {
  const { state, events, actions } = store;
  const { edge } = devices;
  const { clock } = edge;
  const setAlarm = createAlarm(clock, actions.tick);
  const interruption = createInterruption(clock);
  const announcer = createAnnouncer(devices.outputs, clock, {
    onHealth: actions.reportCueHealth,
    onActivity: updateHolds,
    isInterrupted: interruption.isUnderWay,
  });
  const net = createNotificationNet(devices.notifications, edge, (ids, hasGap) => {
    actions.recordNotifications(ids);
    actions.reportCueHealth({ schedulingFailed: hasGap });
    updateHolds();
  });
  const keepAlive = devices.createKeepAlive({
    onBeat(isHolding) {
      keeper.noteBeat(isHolding);
      clock.runOverdue();
      actions.tick();
      if (isHolding && stretch && interruption.isUnderWay()) endInterruption(stretch);
    },
    onInterrupted() {
      if (stretch) interruption.begin();
    },
    onCardPress(target) {
      if (target === "card") actions.openTimer();
      else actions[target]();
    },
    onStoppedBySystem: () => actions.reportCueHealth({ wasStoppedBySystem: true }),
  });
  const keeper = createKeeper(keepAlive, clock);

  /** As of the last move, so that no change of the session is acted on before its reason is known. */
  let { session } = state.getState();
  /** It outlives a natural finish, whose cue and notification are still to come. */
  let stretch = stretchOf(session);
  let cuedUpToMs = session ? elapsedMs(session, clock.now()) : 0;
  let wasInFront = state.getState().isForeground;
  let withdrawnMs: number | null = null;
  let posted: WantedNotification | null = null;

  function occasion(): Occasion {
    const { settings, isForeground } = state.getState();
    return { ...settings, isForeground };
  }

  /** Posts the notification that goes with the app's cue. Returns what to do if that is refused. */
  function accompany(from: Stretch, boundary: Boundary): (() => void) | undefined {
    const { soundOn, voiceOn, isForeground } = occasion();
    // Otherwise the scheduled one has come by itself.
    if (!isForeground && boundary.atMs !== withdrawnMs) return undefined;
    // Android's Media vibration setting can stop the app's own vibration, but not this one.
    const loudness: Loudness = soundOn || voiceOn ? "quiet" : "vibration";
    if (!isForeground) posted = postedNotification(from, boundary, loudness);
    return () => {
      posted = postedNotification(from, boundary, loudnessFor(soundOn));
      updateNet();
    };
  }

  function giveDueCues(from: Stretch): void {
    const fromMs = cuedUpToMs;
    cuedUpToMs = Math.max(fromMs, clock.now() - from.zeroAt);
    const due = dueCues(from, { fromMs, toMs: cuedUpToMs, wasInFront, withdrawnMs });
    const boundary = due.find(isBoundary);
    const onRefused = boundary && accompany(from, boundary);
    announcer.announce(due, { ...occasion(), onRefused });

    const nearMs = latestBoundary(from, cuedUpToMs)?.atMs ?? 0;
    if (nearMs > cuedUpToMs && keeper.isAlive()) withdrawnMs = nearMs;
  }

  function updateNet(): void {
    const { permission, settings } = state.getState();
    const isRefused = permission === "denied" || permission === "undetermined";
    const situation = { elapsedMs: cuedUpToMs, soundOn: settings.soundOn, withdrawnMs, posted };
    net.want(stretch && !isRefused ? wantedNotifications(stretch, situation) : []);
  }

  function updateHolds(): void {
    const { settings } = state.getState();
    const isKeepAliveOfUse = settings.soundOn || settings.voiceOn || !keepAlive.isAudio;
    const { hasCard, isKeptAlive, music } = wantedHolds({
      ...settings,
      session,
      imminent: stretch ? imminentCues(stretch, cuedUpToMs) : [],
      activity: announcer.activity(),
      isInterrupted: interruption.isUnderWay(),
      isKeepAliveOfUse,
      isCancelling: keeper.isAlive() && net.isBusy(),
    });
    keepAlive.show(session && hasCard ? lockScreenCard(session, clock.now()) : null);
    keeper.want(isKeptAlive);
    devices.outputs.setMusic(music);
    actions.reportCueHealth({ isReadyForPocket: keeper.isAlive() || !isKeepAliveOfUse });
  }

  /** Safe to call at any time, and as often as need be. */
  function update(): void {
    if (stretch) giveDueCues(stretch);
    wasInFront = state.getState().isForeground;
    const nextStepAt = stretch ? stretch.zeroAt + nextStepMs(stretch, cuedUpToMs) : Infinity;
    setAlarm(nextStepAt - clock.now());
    updateNet();
    updateHolds();
  }

  function endInterruption(from: Stretch): void {
    const cue = interruption.end(from);
    announcer.hush();
    // The app may have been woken by being opened, hours later. Then the summary says it.
    const isOnScreen = cue?.signal === "finish" && state.getState().isForeground;
    if (cue && !isOnScreen) announcer.announce([cue], occasion());
    updateHolds();
  }

  function follow(move: Move): void {
    const { kind } = move;
    session = move.session;
    if (kind !== "timeUp") stretch = stretchOf(session);
    if (isByRunner(move)) {
      cuedUpToMs = session ? elapsedMs(session, move.at) : 0;
      withdrawnMs = null;
      posted = null;
      interruption.noteMove(stretch);
    }
    if (kind === "start") {
      actions.reportCueHealth({ toneFailed: false, voiceFailed: false, wasStoppedBySystem: false });
    }
    if (kind === "pause") announcer.confirmPause(state.getState().settings);
    else if (kind === "stop") announcer.hush();
    else announcer.announce(cuesOfMove(move, stretch), occasion());
    update();
  }

  events.on("move", follow);
  // The screen's own second comes this way too, so a cue never waits for its rendering.
  events.on("tick", ({ hasClockLeapt }) => {
    update();
    if (stretch && hasClockLeapt) net.retime();
  });
  // With the activity, Android takes the wake lock.
  events.on("unmount", keeper.renew);
  // These are its only inputs from the state, so nothing that it reports can wake it.
  state.subscribe(({ settings, permission, isForeground }, before) => {
    const hasComeOrGone = isForeground !== before.isForeground;
    if (before.settings.voiceOn && !settings.voiceOn) announcer.stopWords();
    if (hasComeOrGone) keeper.renew();
    const hasChanged = settings !== before.settings || permission !== before.permission;
    if (hasComeOrGone || hasChanged) actions.tick();
  });
  startRechecks(state, announcer, clock);
  update();
}
