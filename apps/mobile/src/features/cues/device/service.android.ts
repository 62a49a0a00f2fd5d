import isEqual from "fast-deep-equal";
import notifee from "react-native-notify-kit";

import type { Edge } from "@/src/lib/edge";
import { isInForeground, watchForeground } from "@/src/lib/foreground";
import { createRetry } from "@/src/lib/retry";

import type { KeepAliveListener, LockScreenCard } from "../domain/ports";
import { createCardChannel, displayCard, listenToCard, removeCard } from "./card.android";

/** A stop that is still under way would end the next service too (notifee#1217). */
const STOPPING_MS = 1000;

type Phase =
  | "stopped"
  /** Asked for. Only the start of its task proves that it runs. */
  | "starting"
  | "running"
  /** It is to be stopped, whether or not another is wanted. */
  | "stopping"
  /** The app or Android has stopped it, and its task and its card may still be there. */
  | "ended";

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
  /** Ending any of them ends whichever service is running, so only a stop may. */
  const taskEnders: (() => void)[] = [];
  let phase: Phase = "stopped";
  let wanted: LockScreenCard | null = null;
  let shown: LockScreenCard | null = null;
  let wasStoppedBySystem = false;
  let channelId: string | undefined;
  let queue = Promise.resolve();

  /** A service whose channel is missing crashes the app. */
  const ensureChannel = async (): Promise<string> => (channelId ??= await createCardChannel());
  const endTasks = (): void => taskEnders.splice(0).forEach((end) => end());
  /** One that begins during a stop comes of a late start, whose service must be stopped too. */
  const hasTask = (): boolean => taskEnders.length > 0;

  async function display(card: LockScreenCard): Promise<boolean> {
    if (phase === "stopped") phase = "starting";
    const startsService = phase === "starting";
    const what = startsService ? "start the service" : "update the workout's card";
    const { worked } = await attempt(what, async () => {
      await ensureChannel();
      await displayCard(card, { startsService });
      // One that lands after the stop has no service to take it away.
      if (!wanted) await removeCard();
    });
    shown = worked ? card : null;
    return worked && phase === "running";
  }

  async function stop(): Promise<boolean> {
    phase = "stopping";
    endTasks();
    const { worked } = await attempt("stop the service", () => notifee.stopForegroundService());
    phase = worked && !hasTask() ? "ended" : "stopping";
    return worked;
  }

  async function clearAway(): Promise<boolean> {
    endTasks();
    const { worked } = await attempt("remove the workout's card", removeCard);
    await clock.wait(STOPPING_MS);
    if (hasTask()) phase = "stopping";
    else if (worked || wanted) phase = "stopped";
    return phase !== "ended";
  }

  /**
   * Android allows a start only in front. So a service that may not be running is stopped only
   * there too, since the library would start one to stop it (ForegroundService.java:173).
   */
  function nextStep(card: LockScreenCard | null): Step | null {
    if (phase === "ended") return clearAway;
    if (phase === "running") {
      if (!card) return stop;
      return isEqual(card, shown) ? null : () => display(card);
    }
    if (!isInForeground()) return null;
    if (phase === "stopping" || (phase === "starting" && !card)) return stop;
    return card?.endsAt ? () => display(card) : null;
  }

  /** Takes one step at a time, until the service is as it is wanted or a step fails. */
  function reconcile(): void {
    queue = queue.then(async () => {
      let step = nextStep(wanted);
      while (step && (await step())) step = nextStep(wanted);
      if (step) retry.later();
      else retry.reset();
    });
  }

  function redraw(): void {
    shown = null;
    reconcile();
  }

  notifee.registerForegroundService(
    () =>
      new Promise((end) => {
        taskEnders.push(end);
        phase = "running";
        listener.onBeat(true);
        reconcile();
      }),
  );
  listenToCard({
    onPress: listener.onCardPress,
    onSwipedAway: redraw,
    onStoppedBySystem() {
      phase = "ended";
      wasStoppedBySystem = true;
      listener.onStoppedBySystem();
      reconcile();
    },
  });
  watchForeground((isForeground) => {
    if (!isForeground) return;
    // Android demotes a restricted app's service unheard (ActiveServices.java,
    // stopAllForegroundServicesLocked), and lifting the restriction does not undo that.
    if (wasStoppedBySystem && phase === "running") phase = "stopping";
    // Notifications may have been allowed meanwhile.
    redraw();
  });
  // Ahead of time, since after Start the runner may lock the phone within a second.
  void attempt("make the card's channel", ensureChannel);

  return {
    show(card) {
      if (isEqual(card, wanted)) return;
      wanted = card;
      if (!card) wasStoppedBySystem = false;
      reconcile();
    },
    isRunning: () => phase === "running",
  };
}
