import type { ReactElement } from "react";

import { AppText } from "./app-text";

/** A label and its figure, read as one: "Elapsed 0:01". */
export function Stat({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <AppText color="muted" className="native:leading-7">
      {label}{" "}
      <AppText variant="title" tabular>
        {value}
      </AppText>
    </AppText>
  );
}
