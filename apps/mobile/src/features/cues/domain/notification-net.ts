import type { Edge } from "@/src/lib/edge";
import { createRetry } from "@/src/lib/retry";

import type { Loudness, Notifications } from "./ports";
import type { WantedNotification } from "./wanted-notifications";

type Status =
  | "asking"
  | "done"
  /** It waits for the next retry, or for its answer to come after all. */
  | "failed"
  /** The system may hold anything under this id, so it is to be asked again. */
  | "inDoubt";

/** What was last asked for under one id. */
interface Entry {
  /** Null is a cancellation. */
  readonly loudness: Loudness | null;
  /** Null if it was posted at once, or by an earlier process. */
  readonly fireAt: number | null;
  status: Status;
}

export interface NotificationNet {
  /** Makes the system's notifications match these, and keeps trying until they do. */
  want(notifications: readonly WantedNotification[]): void;
  /** For when the wall clock has leapt ahead. */
  retime(): void;
  /** Whether a call is under way. The net reports each time that this ends. */
  isBusy(): boolean;
}

export function createNotificationNet(
  notifications: Notifications,
  { clock, attempt, insist }: Edge,
  report: (ids: string[], hasGap: boolean) => void,
): NotificationNet {
  const entries = new Map<string, Entry>();
  const retry = createRetry(clock, () => doubt(idsOf(({ status }) => status === "failed")));
  let wanted: readonly WantedNotification[] = [];
  /** Set when cancelling one by one has not been enough. */
  let isSweepDue = false;

  const idsOf = (fits: (entry: Entry) => boolean): string[] =>
    [...entries].flatMap(([id, entry]) => (fits(entry) ? id : []));
  const isPlaced = ({ loudness }: Entry): boolean => loudness !== null;
  const isToCome = (fireAt: number | null): boolean => fireAt !== null && fireAt > clock.now();
  const isAny = (status: Status): boolean =>
    [...entries.values()].some((entry) => entry.status === status);
  const isBusy = (): boolean => isAny("asking");

  function doubt(ids: readonly string[]): void {
    for (const id of ids) {
      entries.set(id, { loudness: null, fireAt: null, ...entries.get(id), status: "inDoubt" });
    }
    reconcile();
  }

  function settle(id: string, entry: Entry, status: "done" | "failed"): void {
    const latest = entries.get(id) ?? { loudness: null, status: "done" };
    if (latest !== entry) {
      // It has ended after the call that replaced it, and may have undone that.
      if (latest.status === "done" && latest.loudness !== entry.loudness) doubt([id]);
      return;
    }
    entry.status = status;
    if (status === "done" && !isPlaced(entry)) entries.delete(id);
    if (status === "failed" && !isPlaced(entry)) isSweepDue = true;
    // While answers keep coming, the calls that missed their deadline are only further back in line.
    if (status === "done") retry.reset();
    if (isAny("failed")) retry.later();
    reconcile();
    if (!isBusy()) reportSettled();
  }

  function reportSettled(): void {
    const held = idsOf((entry) => isPlaced(entry) && entry.status === "done");
    const hasGap = wanted.some(({ id, fireAt }) => isToCome(fireAt) && !held.includes(id));
    report(held, hasGap);
  }

  async function ask(id: string, entry: Entry, call: () => Promise<void>): Promise<void> {
    entries.set(id, entry);
    const what = isPlaced(entry) ? "schedule a notification" : "cancel a notification";
    // Settled inside the attempt, so that an answer counts even after its deadline.
    const { worked } = await attempt(what, () => call().then(() => settle(id, entry, "done")));
    if (!worked) settle(id, entry, "failed");
  }

  function place({ id, fireAt, boundary, loudness }: WantedNotification): void {
    const { title, body, signal } = boundary;
    void ask(id, { loudness, fireAt, status: "asking" }, () =>
      notifications.schedule(id, fireAt, title, body, { loudness, signal }),
    );
  }

  function cancel(id: string, { fireAt }: Entry): void {
    void ask(id, { loudness: null, fireAt, status: "asking" }, async () => {
      await notifications.cancel([id]);
      // Afterwards, since it can fire until it is cancelled.
      if (!isToCome(fireAt)) await notifications.dismiss(id);
    });
  }

  function isLacking({ id, fireAt, loudness }: WantedNotification): boolean {
    const entry = entries.get(id);
    const isNew = entry?.loudness !== loudness;
    // One that was posted at once is never posted again: it would sound at the wrong moment.
    if (fireAt === null) return isNew;
    return isToCome(fireAt) && (isNew || entry.status === "inDoubt");
  }

  function cancelUnwanted(): void {
    entries.forEach((entry, id) => {
      const mayBeThere = isPlaced(entry) || entry.status === "inDoubt";
      if (mayBeThere && !wanted.some((one) => one.id === id)) cancel(id, entry);
    });
  }

  async function sweep(): Promise<void> {
    isSweepDue = false;
    const swept = [...entries];
    await notifications.cancelAll();
    // It may have landed after a new set was placed, and taken that too.
    doubt(idsOf(isPlaced));
    await notifications.dismissAll();
    for (const [id, entry] of swept) settle(id, entry, "done");
  }

  function reconcile(): void {
    wanted.filter(isLacking).forEach(place);
    // An old set stays until the first of the new one is in, so that a kill never finds none.
    const known = wanted.flatMap(({ id }) => entries.get(id) ?? []);
    if (known.length === 0 || known.some(({ status }) => status !== "asking")) cancelUnwanted();
    if (isSweepDue && wanted.length === 0 && !isBusy()) {
      void attempt("cancel all notifications", sweep);
    }
  }

  /** An earlier process may have left notifications behind, or have lost them. */
  async function takeOver(): Promise<void> {
    doubt((await notifications.pendingIds()).filter((id) => !entries.has(id)));
    // Afterwards, since one that fires before the list is made is not on it.
    await notifications.dismissAll();
  }

  /** One that the clock has leapt over is posted now, as an alarm would be. */
  async function retime(): Promise<void> {
    const pending = await notifications.pendingIds();
    for (const one of wanted.filter(({ id }) => pending.includes(id))) {
      place(isToCome(one.fireAt) ? one : { ...one, fireAt: null });
    }
  }

  void insist("take over the old notifications", takeOver);
  return {
    want(next) {
      wanted = next;
      reconcile();
    },
    retime() {
      if (!notifications.followsClock) void insist("move the notifications", retime);
    },
    isBusy,
  };
}
