import isEqual from "fast-deep-equal";
import notifee, { type Event, EventType } from "react-native-notify-kit";

import type { Edge } from "@/src/lib/edge";
import { isInForeground } from "@/src/lib/foreground";

import type { KeepAliveListener, LockScreenCard } from "../domain/ports";
import { cardChannel, cardNotification } from "./card.android";

/** After a failure, and after a stop: one that is still under way would end the next service too. */
const SETTLE_MS = 1000;

export interface Service {
  /** One try, which Android allows only from the foreground. */
  start(): void;
  /** Null stops the service. */
  show(card: LockScreenCard | null): void;
  isRunning(): boolean;
}

interface ServiceListener extends Pick<KeepAliveListener, "onCardPress"> {
  onStartOrStop(): void;
}

/** Android's foreground service, which is also the card on the lock screen. */
export function createService(
  { clock, attempt, insist }: Edge,
  listener: ServiceListener,
): Service {
  let card: LockScreenCard | null = null;
  let shown: LockScreenCard | null = null;
  /** Ending any of them ends whichever service is running, so only a stop may. */
  const taskEnders: (() => void)[] = [];
  /** The start of its task is the only proof that the service is running. */
  let isRunning = false;
  let isStartDue = false;
  let mayNeedStopping = false;
  let isBusy = false;

  async function display(next: LockScreenCard): Promise<void> {
    isStartDue = false;
    mayNeedStopping = true;
    const call = async (): Promise<void> => {
      // A service whose channel is missing crashes the app.
      if (!isRunning) await notifee.createChannel(cardChannel());
      await notifee.displayNotification(cardNotification(next));
    };
    const { worked } = await attempt("show the workout's card", call, { onLate: showAgain });
    shown = worked ? next : null;
    if (!worked) await clock.wait(SETTLE_MS);
  }

  async function stop(): Promise<void> {
    isRunning = false;
    taskEnders.splice(0).forEach((end) => end());
    const { worked } = await attempt("stop the service", () => notifee.stopForegroundService(), {
      // It may have ended a later service.
      onLate: () => (isRunning = false),
    });
    mayNeedStopping = !worked;
    listener.onStartOrStop();
    await clock.wait(SETTLE_MS);
    // A task that began meanwhile belongs to the service that was stopped.
    if (taskEnders.length > 0) await stop();
  }

  function nextCall(): Promise<void> | null {
    if (!card) return mayNeedStopping ? stop() : null;
    const isDue = isRunning ? !isEqual(card, shown) : isStartDue && isInForeground();
    return isDue ? display(card) : null;
  }

  async function reconcile(): Promise<void> {
    if (isBusy) return;
    isBusy = true;
    for (let call = nextCall(); call; call = nextCall()) await call;
    isBusy = false;
  }

  function showAgain(): void {
    shown = null;
    void reconcile();
  }

  const runTask = (): Promise<void> =>
    new Promise((end) => {
      taskEnders.push(end);
      isRunning = true;
      mayNeedStopping = true;
      listener.onStartOrStop();
      void reconcile();
    });

  async function onEvent({ type, detail }: Event): Promise<void> {
    const id = detail.pressAction?.id;
    if (type === EventType.PRESS) listener.onCardPress("card");
    else if (type === EventType.ACTION_PRESS && (id === "pause" || id === "resume")) {
      listener.onCardPress(id);
    }
  }

  void insist("listen to the workout's card", () => {
    notifee.registerForegroundService(runTask);
    notifee.onBackgroundEvent(onEvent);
    notifee.onForegroundEvent(onEvent);
  });

  return {
    start() {
      isStartDue = true;
      void reconcile();
    },
    show(next) {
      card = next;
      if (!next?.endsAt) isStartDue = false;
      void reconcile();
    },
    isRunning: () => isRunning,
  };
}
