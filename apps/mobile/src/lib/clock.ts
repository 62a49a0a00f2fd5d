export interface Clock {
  /** Wall time in epoch ms. The runner or the network can change it. */
  now(): number;
  /** Never goes back, but may stand still while the phone sleeps. */
  monotonic(): number;
  /** Returns a function that calls the timer off. Android stops timers in the background. */
  after(ms: number, callback: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
  after(ms, callback) {
    const timer = setTimeout(callback, ms);
    return () => clearTimeout(timer);
  },
};
