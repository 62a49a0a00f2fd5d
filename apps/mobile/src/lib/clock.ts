import { startSystemTimer } from "./system-timer";

export interface Clock {
  /** Wall time in epoch ms. The runner or the network can change it. */
  now(): number;
  /** Never goes back, but stands still while the phone sleeps. */
  monotonic(): number;
  /** Returns a function that calls the timer off. */
  after(ms: number, callback: () => void): () => void;
  wait(ms: number): Promise<void>;
  /** Fires the timers that a hidden browser tab has held back, so that any event can drive them. */
  runOverdue(): void;
}

export function createClock(): Clock {
  const dueTimes = new Map<() => void, number>();

  function runOverdue(): void {
    for (const [fire, dueAt] of [...dueTimes]) {
      if (dueAt <= performance.now() && dueTimes.has(fire)) fire();
    }
  }

  function after(ms: number, callback: () => void): () => void {
    function fire(): void {
      callOff();
      callback();
    }
    function callOff(): void {
      dueTimes.delete(fire);
      stopSystemTimer();
    }
    dueTimes.set(fire, performance.now() + ms);
    const stopSystemTimer = startSystemTimer(ms, fire);
    return callOff;
  }

  return {
    now: () => Date.now(),
    monotonic: () => performance.now(),
    after,
    wait: (ms) => new Promise((resolve) => after(ms, resolve)),
    runOverdue,
  };
}
