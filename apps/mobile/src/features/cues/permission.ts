import type { Edge, Outcome } from "@/src/lib/edge";
import { isUncovered } from "@/src/lib/foreground";
import type { Permission } from "@/src/store/state";
import type { TrainerStore } from "@/src/store/trainer-store";

import type { Notifications } from "./domain/ports";

/** How often Start looks whether the prompt that it waits for is really on the screen. */
const LOOK_FOR_PROMPT_MS = 2000;
const PROMPT_LASTS_MS = 60 * 60_000;

/** Keeps the store's permission current. Returns a function that asks for it, if it is lacking. */
export function watchPermission(
  { state, actions }: TrainerStore,
  notifications: Notifications,
  { clock, attempt }: Edge,
): () => Promise<void> {
  let questionCount = 0;
  let latestAnswered = 0;
  let prompt: Promise<void> | null = null;

  /** A failure leaves the last answer standing, and so does the answer to an older question. */
  function record(question: number, answer: Outcome<Permission>): void {
    if (!answer.worked) return actions.setPermission(state.getState().permission ?? "unknown");
    if (question < latestAnswered) return;
    latestAnswered = question;
    actions.setPermission(answer.value);
  }

  async function check(): Promise<void> {
    const question = (questionCount += 1);
    record(question, await attempt("check the permission", notifications.permissionStatus));
  }

  /** Waits as long as the runner takes over the prompt, but not for one that never shows. */
  async function ask(): Promise<void> {
    const answer = attempt("ask for permission", notifications.requestPermission, PROMPT_LASTS_MS);
    // The runner's own answer is newer than any check that is under way.
    void answer.then((outcome) => record((questionCount += 1), outcome));
    let isOver = false;
    while (!isOver) {
      const look = clock.wait(LOOK_FOR_PROMPT_MS).then(isUncovered);
      isOver = await Promise.race([answer.then(() => true), look]);
    }
  }

  void check();
  state.subscribe((next, previous) => {
    if (next.isForeground && !previous.isForeground) void check();
  });

  // Whatever the last answer was: the systems limit their own prompts, and Android misreports that.
  return async () => {
    if (state.getState().permission === "granted") return;
    // A second tap on Start waits for the same prompt.
    await (prompt ??= ask());
    prompt = null;
  };
}
