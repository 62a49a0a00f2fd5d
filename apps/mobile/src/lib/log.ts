export const causeOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** The one place that failures go. Release builds write it to the phone's log too. */
export function logFailure(what: string, error: unknown): void {
  console.warn(`[couch-10k] Couldn't ${what}: ${causeOf(error)}`);
}
