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
export function createService(edge: Edge, listener: ServiceListener): Service {
  let card: LockScreenCard | null = null;
  let shown: LockScreenCard | null = null;
  /** Set while the service's task runs, which is the only proof that the service has started. */
  let endTask: (() => void) | null = null;
  let isStartDue = false;
  let mayNeedStopping = false;
  let isBusy = false;

  /** Each of these answers whether the next call may follow at once. */
  async function display(next: LockScreenCard): Promise<boolean> {
    isStartDue = false;
    mayNeedStopping = true;
    const call = async (): Promise<void> => {
      // A service whose channel is missing crashes the app.
      if (!endTask) await notifee.createChannel(cardChannel());
      await notifee.displayNotification(cardNotification(next));
    };
    const { worked } = await edge.attempt("show the workout's card", call, { onLate: showAgain });
    shown = worked ? next : null;
    return worked;
  }

  async function stop(): Promise<boolean> {
    endTask?.();
    endTask = null;
    const { worked } = await edge.attempt(
      "stop the service",
      () => notifee.stopForegroundService(),
      {
        // If it has ended a later service, that one's task must not be ended under a third.
        onLate: () => (endTask = null),
      },
    );
    mayNeedStopping = !worked || endTask !== null;
    listener.onStartOrStop();
    return false;
  }

  function nextCall(): Promise<boolean> | null {
    if (!card) return mayNeedStopping ? stop() : null;
    const isDue = endTask ? !isEqual(card, shown) : isStartDue && isInForeground();
    return isDue ? display(card) : null;
  }

  async function reconcile(): Promise<void> {
    if (isBusy) return;
    isBusy = true;
    for (let call = nextCall(); call; call = nextCall()) {
      if (!(await call)) await new Promise<void>((resolve) => edge.clock.after(SETTLE_MS, resolve));
    }
    isBusy = false;
  }

  function showAgain(): void {
    shown = null;
    void reconcile();
  }

  const runTask = (): Promise<void> =>
    new Promise((resolve) => {
      endTask = resolve;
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

  void edge.insist("listen to the workout's card", () => {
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
    isRunning: () => endTask !== null,
  };
}
