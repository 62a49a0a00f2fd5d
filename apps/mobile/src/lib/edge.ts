import type { Clock } from "./clock";
import { causeOf, logFailure } from "./log";

const DEADLINE_MS = 3000;
const INSIST_EVERY_MS = 2000;

export type Outcome<T> =
  { readonly worked: true; readonly value: T } | { readonly worked: false; readonly cause: string };

interface Limits {
  readonly deadlineMs?: number;
  /** A call that missed its deadline has answered after all, and may have changed something. */
  readonly onLate?: (hasWorked: boolean) => void;
}

/** The device's edge, where a native call may throw, reject, answer late or never answer. */
export interface Edge {
  readonly clock: Clock;
  /** Always answers, by the deadline. `what` completes "Couldn't …" in the log. */
  attempt<T>(what: string, call: () => T | Promise<T>, limits?: Limits): Promise<Outcome<T>>;
  /** Tries until the call works or is no longer wanted. Answers after the first try. */
  insist(what: string, call: () => unknown, isWanted?: () => boolean): Promise<void>;
}

export function createEdge(clock: Clock): Edge {
  /** A failure that repeats is logged once, until the call has worked again. */
  const lastCauses = new Map<string, string>();

  function attempt<T>(
    what: string,
    call: () => T | Promise<T>,
    { deadlineMs = DEADLINE_MS, onLate }: Limits = {},
  ): Promise<Outcome<T>> {
    return new Promise((resolve) => {
      let isSettled = false;
      let callOffDeadline: (() => void) | undefined;

      function settle(outcome: Outcome<T>): void {
        if (isSettled) return onLate?.(outcome.worked);
        isSettled = true;
        callOffDeadline?.();
        if (outcome.worked) lastCauses.delete(what);
        else if (lastCauses.get(what) !== outcome.cause) {
          lastCauses.set(what, outcome.cause);
          logFailure(what, outcome.cause);
        }
        resolve(outcome);
      }
      const succeed = (value: T): void => settle({ worked: true, value });
      const fail = (error: unknown): void => settle({ worked: false, cause: causeOf(error) });

      try {
        const answer = call();
        if (!(answer instanceof Promise)) return succeed(answer);
        answer.then(succeed, fail);
        callOffDeadline = clock.after(deadlineMs, () => fail("The phone did not answer in time."));
      } catch (error) {
        fail(error);
      }
    });
  }

  async function insist(what: string, call: () => unknown, isWanted = () => true): Promise<void> {
    if (!isWanted() || (await attempt(what, call)).worked) return;
    clock.after(INSIST_EVERY_MS, () => void insist(what, call, isWanted));
  }

  return { clock, attempt, insist };
}
