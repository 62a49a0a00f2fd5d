import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { completionsOf } from "../test/fixtures/completions";
import { control, enlargeText, prepare } from "./browser";

/** A tap on each of these, in turn, passes through every screen and kind of overlay. */
const TOUR = [
  [/^Continue/],
  ["Start"],
  ["Skip interval"],
  ["Pause"],
  ["Reset"],
  ["Cancel"],
  ["Back"],
  ["More options"],
  ["Settings", "menuitem"],
  ["Privacy"],
  ["Close"],
  ["Reset all progress"],
  ["Cancel"],
  ["Back"],
  [/^Return to workout/],
  ["End"],
  ["Mark as complete"],
  ["Done"],
];

async function atEveryStop(page, check) {
  await control(page, /^Continue/).waitFor();
  await check("the Programme");
  for (const [name, role] of TOUR) {
    await control(page, name, role).click();
    await check(`after ${name}`);
  }
}

test.beforeEach(async ({ page }) => {
  await prepare(page, { completions: completionsOf("w01d1", "w01d2", "w01d3", "w02d1") });
  await page.goto("/");
});

for (const colorScheme of ["light", "dark"]) {
  test(`axe finds nothing in the ${colorScheme} theme`, async ({ page }) => {
    await page.emulateMedia({ colorScheme });
    await atEveryStop(page, async (stop) => {
      const { violations } = await new AxeBuilder({ page }).analyze();
      const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)}`);
      expect.soft(found, stop).toEqual([]);
    });
  });
}

/** The text that is clipped, runs off the screen, or has a word broken over two lines. */
function findBrokenText() {
  const broken = [];
  for (const text of document.querySelectorAll("[dir=auto]")) {
    if (text.closest("[role=tablist]")) continue;
    const { left, right } = text.getBoundingClientRect();
    const words = [...text.childNodes].flatMap((node) =>
      [...(node.nodeValue ?? "").matchAll(/[\w:']+/g)].map(({ index, 0: word }) => {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        return range;
      }),
    );
    const overflows = left < 0 || right > innerWidth || text.scrollWidth > text.clientWidth + 1;
    if (overflows || words.some((word) => word.getClientRects().length > 1))
      broken.push(text.textContent);
  }
  return broken;
}

for (const percent of [200, 357]) {
  test(`at 320 px with ${percent}% text, no label breaks, and dialogs and the Timer keep their buttons in view`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await enlargeText(page, percent);
    await atEveryStop(page, async (stop) => {
      expect.soft(await page.evaluate(findBrokenText), stop).toEqual([]);
      const pinned = page
        .getByRole("dialog")
        .getByRole("button")
        .or(page.getByRole("button", { name: /^(Pause|Resume|Reset|End)$/ }));
      for (const button of await pinned.all())
        await expect.soft(button, stop).toBeInViewport({ ratio: 0.99 });
    });
  });
}
