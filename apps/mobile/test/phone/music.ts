import type { System } from "./system";

/** Android's figure. iOS documents none. */
const FADE_MS = 500;

/** The runner's music, which plays throughout. */
export class Music {
  /** Whether the app ever paused it. */
  wasStopped = false;
  /** By the runner. */
  isPaused = false;
  /** Each time that it was asked to be low. One that lasts has no end. */
  readonly dips: { from: number; to: number }[] = [];

  constructor(private readonly system: System) {}

  get isUp(): boolean {
    return this.dips.at(-1)?.to !== Infinity;
  }

  /** Whether it had faded by `from`, and stayed low until `to`. */
  wasLow(from: number, to = from): boolean {
    return this.dips.some((dip) => dip.from + FADE_MS <= from && to <= dip.to);
  }

  setLow(isLow: boolean): void {
    const [dip, now] = [this.dips.at(-1), this.system.now()];
    if (isLow && this.isUp) this.dips.push({ from: now, to: Infinity });
    if (!isLow && !this.isUp && dip) dip.to = now;
  }
}
