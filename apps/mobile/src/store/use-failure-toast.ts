import { logFailure } from "@/src/lib/log";

import { useActions } from "./trainer-context";

/** Makes a `catch` handler that tells the runner "Couldn't …", and logs the cause. */
export function useFailureToast(): (what: string) => (error: unknown) => void {
  const { showToast } = useActions();
  return (what) => (error) => {
    logFailure(what, error);
    showToast(`Couldn't ${what}`);
  };
}
