import type { ReactElement } from "react";

import { Notice } from "@/src/components/notice";
import { useTrainerState } from "@/src/store/trainer-context";

export function UnsavedNotice(): ReactElement | null {
  const isUnsaved = useTrainerState((state) => state.saving === "failed");
  if (!isUnsaved) return null;
  return (
    <Notice
      icon="sync-problem"
      text="Your latest changes are not saved yet. The app keeps trying; freeing some storage may help."
    />
  );
}
