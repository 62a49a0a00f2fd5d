/** A browser suspends no page that is playing, and has nothing to ask for more time. */
export const holdBackgroundTask: (isHeld: boolean) => unknown = () => {};
