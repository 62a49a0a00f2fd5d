import { useIsFocused } from "@react-navigation/native";
import type { ReactElement } from "react";

import { LocalAdSlot } from "./ad-slot";
import { currentEdition } from "./edition";

/** Mounts the slot only while its screen is in front, so that no ad lives on under the Timer. */
export function AdArea(): ReactElement | null {
  return useIsFocused() && currentEdition().name === "free" ? <LocalAdSlot /> : null;
}
