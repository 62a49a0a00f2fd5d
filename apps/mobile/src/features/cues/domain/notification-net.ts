import type { Edge } from "@/src/lib/edge";
import { createRetry } from "@/src/lib/retry";

import type { Loudness, Notifications } from "./ports";
import type { WantedNotification } from "./wanted-notifications";

type State =
  | "placing"
  | "placed"
  | "cancelling"
  /** It is cancelled, and is being taken off the screen in case it had fired. */
  | "dismissing"
  /** Such an entry is forgotten. */
  | "gone"
  /** It waits for the next retry, or for its answer to come after all. */
  | "failed"
  /** The system may hold anything under this id, so it is to be asked again. */
  | "in doubt";

/** What was last asked for under one id, and how far that has got. */
interface Entry {
  readonly order: Loudness | "cancel";
  /** Null if it was posted at once, or by an earlier process. */
  readonly fireAt: number | null;
  state: State;
}

const NO_ENTRY: Readonly<Entry> = { order: "cancel", fireAt: null, state: "gone" };
const UNDER_WAY: readonly State[] = ["placing", "cancelling", "dismissing"];
const IN_EFFECT: readonly State[] = ["placed", "dismissing", "gone"];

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
  const retry = createRetry(clock, () => doubt(idsIn("failed")));
  let wanted: readonly WantedNotification[] = [];
  /** It turns to all at once when a cancel has failed, and that waits until none is wanted. */
  let cancelling: "one by one" | "all at once" = "one by one";

  const idsOf = (fits: (entry: Entry) => boolean): string[] =>
    [...entries].filter(([, entry]) => fits(entry)).map(([id]) => id);
  const idsIn = (...states: State[]): string[] => idsOf(({ state }) => states.includes(state));
  const isToCome = (fireAt: number | null): boolean => fireAt !== null && fireAt > clock.now();
  const isBusy = (): boolean => idsIn(...UNDER_WAY).length > 0;

  function doubt(ids: readonly string[]): void {
    for (const id of ids) entries.set(id, { ...(entries.get(id) ?? NO_ENTRY), state: "in doubt" });
    reconcile();
  }

  function settle(id: string, entry: Entry, state: "placed" | "gone" | "failed"): void {
    const latest = entries.get(id) ?? NO_ENTRY;
    if (latest !== entry) {
      // It has ended after the call that replaced it, and may have undone that.
      if (IN_EFFECT.includes(latest.state) && latest.order !== entry.order) doubt([id]);
      return;
    }
    entry.state = state;
    if (state === "gone") entries.delete(id);
    if (state === "failed" && entry.order === "cancel") cancelling = "all at once";
    // While answers keep coming, the calls that missed their deadline are only further back in line.
    if (state !== "failed") retry.reset();
    if (idsIn("failed").length > 0) retry.later();
    reconcile();
    if (!isBusy()) reportSettled();
  }

  function reportSettled(): void {
    const held = idsIn("placed");
    const hasGap = wanted.some(({ id, fireAt }) => isToCome(fireAt) && !held.includes(id));
    report(held, hasGap);
  }

  // This and `cancel` settle inside the attempt, so that an answer counts even after its deadline.
  async function place({ id, fireAt, boundary, loudness }: WantedNotification): Promise<void> {
    const { title, body, signal } = boundary;
    const entry: Entry = { order: loudness, fireAt, state: "placing" };
    entries.set(id, entry);
    const { worked } = await attempt("schedule a notification", async () => {
      await notifications.schedule(id, fireAt, title, body, { loudness, signal });
      settle(id, entry, "placed");
    });
    if (!worked) settle(id, entry, "failed");
  }

  async function cancel(id: string, { fireAt }: Entry): Promise<void> {
    const entry: Entry = { order: "cancel", fireAt, state: "cancelling" };
    entries.set(id, entry);
    const { worked } = await attempt("cancel a notification", async () => {
      await notifications.cancel([id]);
      // Afterwards, since it can fire until it is cancelled.
      if (!isToCome(fireAt)) {
        if (entry.state === "cancelling") entry.state = "dismissing";
        await notifications.dismiss(id);
      }
      settle(id, entry, "gone");
    });
    if (!worked) settle(id, entry, "failed");
  }

  function isLacking({ id, fireAt, loudness }: WantedNotification): boolean {
    const { order, state } = entries.get(id) ?? NO_ENTRY;
    const isNew = order !== loudness;
    // One that was posted at once is never posted again: it would sound at the wrong moment.
    if (fireAt === null) return isNew;
    return isToCome(fireAt) && (isNew || state === "in doubt");
  }

  function cancelUnwanted(): void {
    entries.forEach((entry, id) => {
      const mayBeThere = entry.order !== "cancel" || entry.state === "in doubt";
      const isWanted = wanted.some((one) => one.id === id);
      if (mayBeThere && !isWanted) void cancel(id, entry);
    });
  }

  async function cancelAll(): Promise<void> {
    cancelling = "one by one";
    const cancelled = [...entries];
    await notifications.cancelAll();
    // It may have landed after a new set was placed, and taken that too.
    doubt(idsOf(({ order }) => order !== "cancel"));
    await notifications.dismissAll();
    for (const [id, entry] of cancelled) settle(id, entry, "gone");
  }

  function reconcile(): void {
    wanted.filter(isLacking).forEach(place);
    // An old set stays until the first of the new one is in, so that a kill never finds none.
    const known = wanted.flatMap(({ id }) => entries.get(id) ?? []);
    const isAnyIn = known.some(({ state }) => !UNDER_WAY.includes(state));
    if (known.length === 0 || isAnyIn) cancelUnwanted();
    if (cancelling === "all at once" && wanted.length === 0 && !isBusy()) {
      void attempt("cancel all notifications", cancelAll);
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
      void place(isToCome(one.fireAt) ? one : { ...one, fireAt: null });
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
