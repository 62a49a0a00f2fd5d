import type { ReactElement } from "react";

import { AppText } from "./app-text";

interface StatProps {
  label: string;
  value: string;
  labelVariant?: "body" | "hint";
}

/** A label and its figure, read as one: "Elapsed 0:01". */
export function Stat({ label, value, labelVariant = "body" }: StatProps): ReactElement {
  return (
    <AppText variant={labelVariant} color="muted">
      {label}{" "}
      <AppText variant="title" tabular>
        {value}
      </AppText>
    </AppText>
  );
}
