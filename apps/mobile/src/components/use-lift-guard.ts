/** A phone already gives the whole of a touch to the view that the finger came down on. */
export function useLiftGuard(): void {}
