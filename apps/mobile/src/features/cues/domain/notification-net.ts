import type { Edge } from "@/src/lib/edge";

import type { Alert, Notifications } from "./ports";
import type { WantedNotification } from "./wanted-notifications";

const RETRY_AFTER_MS = 2000;

/** What is known of one id. Calls about it go one at a time, and never wait for another id's. */
interface Entry {
  /** What was last asked for. Null is a cancellation. */
  alert: Alert | null;
  isAsking: boolean;
  hasFailed: boolean;
  /** The system may hold something other than what was last asked for. */
  isInDoubt: boolean;
}

/** Makes the system's notifications match these, and keeps trying until they do. */
export type WantNotifications = (notifications: readonly WantedNotification[]) => void;

export function createNotificationNet(
  notifications: Notifications,
  { clock, attempt, insist }: Edge,
  report: (ids: string[], hasFailed: boolean) => void,
): WantNotifications {
  const entries = new Map<string, Entry>();
  let wanted: readonly WantedNotification[] = [];
  /** Set when cancelling one by one may not be enough. */
  let isSweepDue = false;

  function entryOf(id: string): Entry {
    const blank = { alert: null, isAsking: false, hasFailed: false, isInDoubt: false };
    if (!entries.has(id)) entries.set(id, blank);
    return entries.get(id) ?? blank;
  }

  function doubt(ids: readonly string[]): void {
    for (const id of ids) entryOf(id).isInDoubt = true;
    reconcile();
  }

  const placedIds = (): string[] => [...entries].flatMap(([id, { alert }]) => (alert ? id : []));

  async function ask(id: string, alert: Alert | null, call: () => Promise<void>): Promise<void> {
    const entry = Object.assign(entryOf(id), { alert, isAsking: true, isInDoubt: false });
    const what = alert ? "schedule a notification" : "cancel a notification";
    const { worked } = await attempt(what, call, { onLate: () => doubt([id]) });
    Object.assign(entry, { isAsking: false, hasFailed: !worked });
    if (!worked) clock.after(RETRY_AFTER_MS, () => entry.hasFailed && doubt([id]));
    if (!alert && !worked) isSweepDue = true;
    if (!alert && worked && !entry.isInDoubt) entries.delete(id);
    reconcile();
    if ([...entries.values()].some(({ isAsking }) => isAsking)) return;
    const failed = placedIds().filter((placed) => entryOf(placed).hasFailed);
    report(
      placedIds().filter((placed) => !failed.includes(placed)),
      failed.length > 0,
    );
  }

  function place({ id, fireAt, boundary, alert }: WantedNotification): void {
    const entry = entries.get(id);
    if (entry?.isAsking || (fireAt !== null && fireAt <= clock.now())) return;
    // One that was posted at once is never posted again: it would sound at the wrong moment.
    if (entry?.alert === alert && (!entry.isInDoubt || fireAt === null)) return;
    const { title, body, signal } = boundary;
    void ask(id, alert, () => notifications.schedule(id, fireAt, title, body, { alert, signal }));
  }

  function cancelUnwanted(): void {
    for (const [id, { alert, isAsking, isInDoubt }] of [...entries]) {
      if (isAsking || (!alert && !isInDoubt) || wanted.some((one) => one.id === id)) continue;
      void ask(id, null, () => notifications.cancel([id]));
    }
  }

  function sweep(): void {
    isSweepDue = false;
    // It may land after a new set has been placed, and take that too.
    const doubtAll = (): void => doubt(placedIds());
    void attempt("cancel all notifications", notifications.cancelAll, { onLate: doubtAll }).then(
      doubtAll,
    );
  }

  function reconcile(): void {
    wanted.forEach(place);
    // An old set stays until the first of the new one is in, so that a kill never finds none.
    const known = wanted.flatMap(({ id }) => entries.get(id) ?? []);
    if (known.length === 0 || known.some(({ isAsking }) => !isAsking)) cancelUnwanted();
    if (isSweepDue && wanted.length === 0) sweep();
  }

  /** An earlier process may have left notifications behind, or have lost them. */
  async function takeOver(): Promise<void> {
    const found = await attempt("list the notifications", notifications.pendingIds);
    if (found.worked) return doubt(found.value.filter((id) => !entries.has(id)));
    isSweepDue = true;
    reconcile();
    clock.after(RETRY_AFTER_MS, () => void takeOver());
  }

  // Afterwards, since one that fires before the list is made is not on it.
  void takeOver().then(() => insist("dismiss old notifications", notifications.dismissAll));

  return (next) => {
    wanted = next;
    reconcile();
  };
}
