import { useState } from "react";

import { logFailure } from "@/src/lib/log";
import { createDoubleTapGuard } from "@/src/lib/touch";

import { useActions } from "./trainer-context";

/** A press handler that opens a page outside the app, once, and tells the runner if it cannot. */
export function useOpener(page: string, open: () => Promise<unknown>): () => void {
  const { showToast } = useActions();
  const [isSecondTap] = useState(createDoubleTapGuard);
  return () => {
    if (isSecondTap(performance.now())) return;
    open().catch((error) => {
      logFailure(`open ${page}`, error);
      showToast(`Couldn't open ${page}`);
    });
  };
}
