import type { Locator, Page } from "@playwright/test";

declare global {
  interface Window {
    /** Each tone played and phrase spoken, with the wall time of the call. */
    heard: { what: string; at: number }[];
  }
}

/** Stores these keys before the first load only, and listens for cues on every load. */
export async function prepare(page: Page, stored: Record<string, unknown> = {}): Promise<void> {
  await page.addInitScript((values) => {
    if (localStorage.length === 0) {
      for (const key of Object.keys(values)) localStorage.setItem(key, JSON.stringify(values[key]));
    }
    window.heard = [];
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      const what = /sounds\/(\w+)/.exec(this.src)?.[1] ?? this.src;
      if (what !== "heartbeat") window.heard.push({ what, at: Date.now() });
      return play.call(this);
    };
    // A headless browser has no voices.
    speechSynthesis.speak = (utterance) => {
      window.heard.push({ what: utterance.text, at: Date.now() });
      queueMicrotask(() =>
        ["start", "end"].forEach((type) => utterance.dispatchEvent(new Event(type))),
      );
    };
  }, stored);
}

export const heard = (page: Page): Promise<string[]> =>
  page.evaluate(() => window.heard.map(({ what }) => what));

/** The last match, which is a dialog's when one is open. */
export const control = (
  page: Page,
  name: string | RegExp,
  role: Parameters<Page["getByRole"]>[0] = "button",
): Locator => page.getByRole(role, { name, exact: true }).last();

/** By the keyboard, which no new screen holds up, even on a clock that stands still. */
export const press = (...target: Parameters<typeof control>): Promise<void> =>
  control(...target).press("Enter");

export async function startNextWorkout(page: Page): Promise<void> {
  await press(page, /^Continue/);
  await press(page, "Start");
  await page.getByRole("timer").waitFor();
}

export async function openSettings(page: Page): Promise<void> {
  await press(page, "More options");
  await press(page, "Settings", "menuitem");
}

export async function enlargeText(page: Page, percent: number): Promise<void> {
  await page.addStyleTag({ content: `html { font-size: ${percent}% }` });
}

/** W1D1, running, with a boundary or any other of its seconds due at this time. */
export const sessionReaching = (second: number, at: number): object => ({
  workoutId: "w01d1",
  state: "running",
  startedAt: at - second * 1000,
  accumulatedPausedMs: 0,
  pausedAt: null,
  scheduledNotificationIds: [],
});
