import { workoutById } from "@couch-10k/plan";
import type { ReactElement } from "react";
import { Modal } from "react-native";

import type { Overlay } from "@/src/components/overlay";
import { Toast } from "@/src/components/toast";
import { SUMMARY_TITLE, SummarySheet } from "@/src/features/timer/components/summary-sheet";
import { useActions, useTrainerState } from "@/src/store/trainer-context";

interface OverlayHostProps {
  overlay: Overlay | null;
  onClose: () => void;
}

/** The app's only Modal: iOS cannot present one while another is closing. The summary comes first. */
export function OverlayHost({ overlay, onClose }: OverlayHostProps): ReactElement | null {
  const { closeSummary, hideToast } = useActions();
  const toast = useTrainerState((state) => state.toasts[0]);
  const finishedId = useTrainerState(({ session }) =>
    session?.state === "finished" ? session.workoutId : null,
  );
  const shown = finishedId
    ? { name: SUMMARY_TITLE, content: <SummarySheet workout={workoutById(finishedId)} /> }
    : overlay;
  const snackbar = toast ? <Toast message={toast} onExpire={hideToast} /> : null;

  if (!shown) return snackbar;
  return (
    <Modal
      aria-label={shown.name}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={finishedId ? closeSummary : onClose}
    >
      {shown.content}
      {snackbar}
    </Modal>
  );
}
