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

export interface NotificationNet {
  /** Makes the system's notifications match these, and keeps trying until they do. */
  want(notifications: readonly WantedNotification[]): void;
  /** Whether a call is under way. The net reports each time that this ends. */
  isBusy(): boolean;
}

export function createNotificationNet(
  notifications: Notifications,
  { clock, attempt, insist }: Edge,
  report: (ids: string[], hasFailed: boolean) => void,
): NotificationNet {
  const entries = new Map<string, Entry>();
  let wanted: readonly WantedNotification[] = [];
  /** Set when cancelling one by one may not be enough. */
  let isSweepDue = false;

  function entryOf(id: string): Entry {
    const entry = entries.get(id) ?? {
      alert: null,
      isAsking: false,
      hasFailed: false,
      isInDoubt: false,
    };
    entries.set(id, entry);
    return entry;
  }

  function doubt(ids: readonly string[]): void {
    for (const id of ids) entryOf(id).isInDoubt = true;
    reconcile();
  }

  const isBusy = (): boolean => [...entries.values()].some(({ isAsking }) => isAsking);
  const placedIds = (): string[] => [...entries].flatMap(([id, { alert }]) => (alert ? id : []));

  async function ask(id: string, alert: Alert | null, call: () => Promise<void>): Promise<void> {
    const entry = Object.assign(entryOf(id), { alert, isAsking: true, isInDoubt: false });
    const what = alert ? "schedule a notification" : "cancel a notification";
    function onLate(hasWorked: boolean): void {
      // A slow cancel is as good as a quick one, and asking again would only be as slow.
      if (hasWorked && !alert && !entry.alert && entries.get(id) === entry && !entry.isAsking) {
        entry.hasFailed = false;
        entries.delete(id);
      } else doubt([id]);
    }
    const { worked } = await attempt(what, call, { onLate });
    Object.assign(entry, { isAsking: false, hasFailed: !worked });
    if (!worked) clock.after(RETRY_AFTER_MS, () => entry.hasFailed && doubt([id]));
    if (!alert && !worked) isSweepDue = true;
    if (!alert && worked && !entry.isInDoubt) entries.delete(id);
    reconcile();
    reportIfSettled();
  }

  function reportIfSettled(): void {
    if (isBusy()) return;
    const asked = placedIds();
    const held = asked.filter((id) => !entryOf(id).hasFailed);
    report(held, held.length < asked.length);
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

  return {
    want(next) {
      wanted = next;
      reconcile();
    },
    isBusy,
  };
}
