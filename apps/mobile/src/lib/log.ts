export const causeOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** The one place that failures go. An iPhone's log would not keep a warning (RCTLog.mm:78). */
export function logFailure(what: string, error: unknown): void {
  console.error(`[couch-10k] Couldn't ${what}: ${causeOf(error)}`);
}
