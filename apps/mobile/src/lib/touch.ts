/** A touch this soon after a change was aimed at what was there before it. */
export const TOUCH_GUARD_MS = 400;
