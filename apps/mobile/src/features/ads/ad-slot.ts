import type { ComponentType } from "react";

/**
 * Renders a banner, or nothing: while offline, while loading and after a failure. It is given no
 * frame or margin, so nothing takes no space.
 */
export type AdSlot = ComponentType;

/** No ad vendor is taken, so this one never has a banner to show. */
export const LocalAdSlot: AdSlot = () => null;
