import type { ReactElement } from "react";

import { useTrainerState } from "@/src/store/trainer-context";

import { CompactText } from "./app-text";
import { Notice } from "./notice";

export function UnsavedNotice(): ReactElement | null {
  const isUnsaved = useTrainerState((state) => state.saving === "failed");
  if (!isUnsaved) return null;
  return (
    <CompactText>
      <Notice
        icon="sync-problem"
        text="Your changes are not saved yet. Keep the app open until this notice goes. Freeing storage may help."
      />
    </CompactText>
  );
}
