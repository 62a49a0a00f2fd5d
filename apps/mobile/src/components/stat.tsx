import type { ReactElement } from "react";

import { AppText } from "./app-text";

interface StatProps {
  label: string;
  value: string;
  /** Narrow enough for two to share a line of compact text on any phone. */
  isNarrow?: boolean;
}

/** A label and its figure, read as one: "Elapsed 0:01". */
export function Stat({ label, value, isNarrow }: StatProps): ReactElement {
  return (
    <AppText variant={isNarrow ? "hint" : "body"} color="muted">
      {label}{" "}
      <AppText
        variant={isNarrow ? "figure" : "title"}
        className={isNarrow ? "text-[20px]" : ""}
        tabular
      >
        {value}
      </AppText>
    </AppText>
  );
}
