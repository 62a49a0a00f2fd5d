import { useEffect } from "react";

/** A browser clicks whatever is under a finger as it lifts. This allows only what it came down on. */
export function useLiftGuard(): void {
  useEffect(() => {
    let isReplaced = (): boolean => false;

    function onLift(lift: Event): void {
      // The lift that ends a scroll cannot be cancelled, and clicks nothing.
      if (lift.cancelable && isReplaced()) lift.preventDefault();
    }

    function onDown({ target, clientX, clientY }: PointerEvent): void {
      const touched = document.elementFromPoint(clientX, clientY);
      isReplaced = () => document.elementFromPoint(clientX, clientY) !== touched;
      // On the target itself, which gets the lift even if it has left the document.
      target?.addEventListener("touchend", onLift, { once: true });
    }

    document.addEventListener("pointerdown", onDown, true);
    return () => document.removeEventListener("pointerdown", onDown, true);
  }, []);
}
