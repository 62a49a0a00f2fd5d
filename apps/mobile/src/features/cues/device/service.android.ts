import isEqual from "fast-deep-equal";
import notifee from "react-native-notify-kit";

import { createAlarm } from "@/src/lib/alarm";
import type { Edge } from "@/src/lib/edge";
import { isInForeground, watchForeground } from "@/src/lib/foreground";
import { createRetry } from "@/src/lib/retry";

import type { KeepAliveListener, LockScreenCard } from "../domain/ports";
import {
  createCardChannel,
  displayCard,
  findCard,
  listenToCard,
  type Sighting,
} from "./card.android";

/** A stop that is still under way would end the next service too (notifee#1217). */
const STOPPING_MS = 1000;
/** A card that is swiped away comes back with its first text (ForegroundService.java:92). */
const REDRAW_EVERY_MS = 60_000;

type Phase =
  | "stopped"
  /** Asked for. Only the start of its task proves that it runs. */
  | "starting"
  | "running"
  /** It was running, but in the background Android may stop it and tell no one. */
  | "unconfirmed"
  /** Until a stop has cleared its id, a card would crash the app (ForegroundService.java:265). */
  | "defunct";

/** Answers whether it got the service any further. */
type Step = () => Promise<boolean>;

export interface Service {
  /** A card that counts down starts the service, and null stops it. */
  show(card: LockScreenCard | null): void;
  isRunning(): boolean;
}

/** Android's foreground service, which is also the card on the lock screen. */
export function createService({ clock, attempt }: Edge, listener: KeepAliveListener): Service {
  const retry = createRetry(clock, reconcile);
  const setRedraw = createAlarm(clock, () => {
    shown = null;
    setRedraw(REDRAW_EVERY_MS);
    reconcile();
  });
  /** Ending any of them ends whichever service is running, so only a stop may. */
  const taskEnders: (() => void)[] = [];
  let phase: Phase = "stopped";
  let wanted: LockScreenCard | null = null;
  let shown: LockScreenCard | null = null;
  let lastSighting: Sighting = "shown";
  let reconciledAt = 0;
  let channelId: string | undefined;
  let queue = Promise.resolve();

  /** A service whose channel is missing crashes the app. */
  const ensureChannel = async (): Promise<string> => (channelId ??= await createCardChannel());

  async function display(card: LockScreenCard): Promise<boolean> {
    if (phase === "stopped") phase = "starting";
    const call = (): Promise<string> => ensureChannel().then(() => displayCard(card));
    const { worked } = await attempt("show the workout's card", call);
    shown = worked ? card : null;
    return worked && phase === "running";
  }

  async function confirm(): Promise<boolean> {
    const found = await attempt("look for the workout's card", findCard);
    if (!found.worked) return false;
    const hasVanished = found.value === "missing" && lastSighting === "shown";
    // With no card to go by, the only sign is that the app has slept through its redraws.
    const hasSlept = !!wanted?.endsAt && clock.now() - reconciledAt > 2 * REDRAW_EVERY_MS;
    const wasStopped = hasVanished || (found.value !== "shown" && hasSlept);
    lastSighting = found.value;
    phase = wasStopped || found.value === "missing" ? "defunct" : "running";
    if (wasStopped) listener.onStoppedBySystem();
    return true;
  }

  async function stop(): Promise<boolean> {
    phase = "defunct";
    taskEnders.splice(0).forEach((end) => end());
    const { worked } = await attempt("stop the service", () => notifee.stopForegroundService());
    await clock.wait(STOPPING_MS);
    // A task that began meanwhile belongs to the service that was stopped.
    phase = worked && taskEnders.length === 0 ? "stopped" : "defunct";
    return worked;
  }

  function nextStep(card: LockScreenCard | null): Step | null {
    if (!card) return phase === "stopped" ? null : stop;
    switch (phase) {
      case "stopped":
      case "starting":
        // Android allows a start only from the foreground.
        return card.endsAt && isInForeground() ? () => display(card) : null;
      case "running":
        return lastSighting === "hidden" || isEqual(card, shown) ? null : () => display(card);
      case "unconfirmed":
        return confirm;
      case "defunct":
        return isInForeground() ? stop : null;
    }
  }

  /** Takes one step at a time, until the service is as it is wanted or a step fails. */
  function reconcile({ mayHaveStopped = !isInForeground() } = {}): void {
    queue = queue.then(async () => {
      if (phase === "running" && mayHaveStopped) phase = "unconfirmed";
      let step = nextStep(wanted);
      while (step && (await step())) step = nextStep(wanted);
      if (step) retry.later();
      else retry.reset();
      reconciledAt = clock.now();
    });
  }

  notifee.registerForegroundService(
    () =>
      new Promise((end) => {
        taskEnders.push(end);
        phase = "running";
        lastSighting = "shown";
        listener.onBeat(true);
        reconcile();
      }),
  );
  listenToCard(listener.onCardPress);
  watchForeground(() => reconcile({ mayHaveStopped: true }));
  // Ahead of time, since after Start the runner may lock the phone within a second.
  void attempt("make the card's channel", ensureChannel);

  return {
    show(card) {
      if (isEqual(card, wanted)) return;
      wanted = card;
      setRedraw(card ? REDRAW_EVERY_MS : Infinity);
      reconcile();
    },
    isRunning: () => phase === "running" || phase === "unconfirmed",
  };
}
