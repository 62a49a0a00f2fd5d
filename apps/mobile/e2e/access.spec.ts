import { AxeBuilder } from "@axe-core/playwright";
import { expect, test } from "@playwright/test";

import { completionsOf } from "../test/fixtures/completions";
import { control, prepare } from "./browser";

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

test("at 320 px with 200% text, no text is clipped and every control is reached", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.addStyleTag({ content: "html { font-size: 200% }" });
  await atEveryStop(page, async (stop) => {
    const clipped = await page.evaluate(() =>
      [...document.querySelectorAll("[dir=auto]")]
        .filter((text) => !text.closest("[role=tablist]"))
        .filter(
          (text) =>
            text.getBoundingClientRect().right > 320 || text.scrollWidth > text.clientWidth + 1,
        )
        .map((text) => text.textContent),
    );
    expect.soft(clipped, stop).toEqual([]);
  });
});
