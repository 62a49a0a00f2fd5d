import type { Clock } from "./clock";
import { causeOf, logFailure } from "./log";
import { createRetry } from "./retry";

const DEADLINE_MS = 3000;

export type Outcome<T> =
  { readonly worked: true; readonly value: T } | { readonly worked: false; readonly cause: string };

/** The device's edge, where a native call may throw, reject, answer late or never answer. */
export interface Edge {
  readonly clock: Clock;
  /** Always answers, by the deadline. `what` completes "Couldn't …" in the log. */
  attempt<T>(what: string, call: () => T | Promise<T>, deadlineMs?: number): Promise<Outcome<T>>;
  /** Tries until the call works. Answers after the first try. */
  insist(what: string, call: () => unknown): Promise<void>;
}

export function createEdge(clock: Clock): Edge {
  /** A failure that repeats is logged once, until the call has worked again. */
  const lastCauses = new Map<string, string>();

  function attempt<T>(
    what: string,
    call: () => T | Promise<T>,
    deadlineMs = DEADLINE_MS,
  ): Promise<Outcome<T>> {
    return new Promise((resolve) => {
      let isSettled = false;
      let callOffDeadline: (() => void) | undefined;

      function settle(outcome: Outcome<T>): void {
        if (isSettled) return;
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

  function insist(what: string, call: () => unknown): Promise<void> {
    const retry = createRetry(clock, tryOnce);
    async function tryOnce(): Promise<void> {
      if (!(await attempt(what, call)).worked) retry.later();
    }
    return tryOnce();
  }

  return { clock, attempt, insist };
}
