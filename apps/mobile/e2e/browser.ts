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
      window.heard.push({ what: /sounds\/(\w+)/.exec(this.src)?.[1] ?? this.src, at: Date.now() });
      return play.call(this);
    };
    speechSynthesis.speak = ({ text }) => window.heard.push({ what: text, at: Date.now() });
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

export async function startNextWorkout(page: Page): Promise<void> {
  await control(page, /^Continue/).click();
  await control(page, "Start").click();
  await page.getByRole("timer").waitFor();
}

export async function openSettings(page: Page): Promise<void> {
  await control(page, "More options").click();
  await control(page, "Settings", "menuitem").click();
}
