import type { Clock } from "@/src/lib/clock";

import type { Alert, Notifications } from "./ports";
import type { WantedNotification } from "./run";

/** A replacement that lands after its original has fired would arrive as a second notification. */
const TOO_LATE_TO_REPLACE_MS = 500;

interface Entry {
  readonly fireAt: number;
  /** What was last asked for. A request that failed is not made again. */
  readonly asked: Alert;
  /** What the system may hold: nothing, one alert or, while a call is under way, either of two. */
  held: readonly Alert[];
  hasFailed?: true;
}

export interface NotificationNet {
  /** Makes the pending notifications match these, whatever calls are still under way. */
  want(notifications: readonly WantedNotification[]): void;
  /** Whether a notification may give this alert at this time. */
  mayAlert(fireAt: number, alert: Alert): boolean;
  /** False until the notifications of an earlier process are gone. */
  hasSwept(): boolean;
}

/** The one place that changes notifications: one batch of calls at a time, then another look. */
export function createNotificationNet(
  notifications: Notifications,
  clock: Clock,
  report: (ids: string[], hasFailed: boolean) => void,
): NotificationNet {
  const entries = new Map<string, Entry>();
  let wanted: readonly WantedNotification[] = [];
  let isBusy = false;
  // At launch the system may hold notifications from an earlier process, or may have lost them.
  let isSweepDue = true;
  let hasSwept = false;

  // Both dismiss last, since one can fire until it is cancelled, and neither waits for that.
  async function sweep(): Promise<void> {
    await Promise.allSettled([notifications.cancelAll()]);
    void Promise.allSettled([notifications.dismissAll()]);
    entries.clear();
    isSweepDue = false;
    hasSwept = true;
  }

  async function withdraw(ids: readonly string[]): Promise<void> {
    await notifications.cancel(ids).catch(() => (isSweepDue = true));
    void Promise.allSettled([notifications.dismiss(ids)]);
    ids.forEach((id) => entries.delete(id));
  }

  async function place({ id, fireAt, boundary, alert }: WantedNotification): Promise<void> {
    const heldBefore = entries.get(id)?.held ?? [];
    const entry: Entry = { fireAt, asked: alert, held: [...heldBefore, alert] };
    entries.set(id, entry);
    try {
      const { title, body, signal } = boundary;
      await notifications.schedule(id, fireAt, title, body, { alert, signal });
      // An answer after the moment has passed leaves it open which of the two fired.
      if (clock.now() < fireAt) entry.held = [alert];
    } catch {
      entry.held = heldBefore;
      entry.hasFailed = true;
    }
  }

  function needsPlacing({ id, fireAt, alert }: WantedNotification): boolean {
    const entry = entries.get(id);
    const msLeft = fireAt - clock.now();
    return entry ? entry.asked !== alert && msLeft > TOO_LATE_TO_REPLACE_MS : msLeft > 0;
  }

  function nextBatch(): Promise<unknown> | null {
    if (isSweepDue) return sweep();
    const unwanted = [...entries.keys()].filter((id) => !wanted.some((one) => one.id === id));
    const calls = unwanted.length > 0 ? [withdraw(unwanted)] : [];
    // A new set waits until the old one is gone, or a boundary could be in both.
    const isNewSet = unwanted.length > 0 && unwanted.length === entries.size;
    if (!isNewSet) calls.push(...wanted.filter(needsPlacing).map(place));
    return calls.length > 0 ? Promise.all(calls) : null;
  }

  async function reconcile(): Promise<void> {
    isBusy = true;
    for (let batch = nextBatch(); batch; batch = nextBatch()) {
      await batch;
      const heldIds = [...entries].flatMap(([id, { held }]) => (held.length > 0 ? id : []));
      const hasFailed = [...entries.values()].some((entry) => entry.hasFailed);
      report(heldIds, hasFailed);
    }
    isBusy = false;
  }

  return {
    want(next) {
      wanted = next;
      if (!isBusy) void reconcile();
    },
    mayAlert: (fireAt, alert) =>
      isSweepDue ||
      [...entries.values()].some((entry) => entry.fireAt === fireAt && entry.held.includes(alert)),
    hasSwept: () => hasSwept,
  };
}
