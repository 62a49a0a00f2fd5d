/** A touch this soon after a change was aimed at what was there before it. */
export const TOUCH_GUARD_MS = 400;

/** Notes each tap on one control, and answers whether it began too soon after the last. */
export type DoubleTapGuard = (liftedAt: number, heldMs?: number) => boolean;

export function createDoubleTapGuard(): DoubleTapGuard {
  let lastLiftedAt = -Infinity;
  return (liftedAt, heldMs = 0) => {
    const gapMs = liftedAt - heldMs - lastLiftedAt;
    lastLiftedAt = liftedAt;
    return gapMs < TOUCH_GUARD_MS;
  };
}
