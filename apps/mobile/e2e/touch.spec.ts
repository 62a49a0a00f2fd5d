import { expect, test } from "@playwright/test";

import { control, prepare, press, startNextWorkout } from "./browser";

test.use({ hasTouch: true, viewport: { width: 375, height: 647 } });

test.beforeEach(async ({ page }) => {
  await prepare(page);
  await page.clock.install();
  await page.goto("/");
  await control(page, /^Continue/).waitFor();
  // The touches are real, and only the time between them is set, so a slow machine changes nothing.
  await page.clock.pauseAt(Date.now() + 60_000);
});

const middleOf = async (target) => {
  const { x, y, width, height } = await target.boundingBox();
  return [x + width / 2, y + height / 2];
};

/** The second touch lands where the first did, or on whatever is given as the worst place. */
async function doubleTap(page, name, secondTarget) {
  await page.clock.runFor(1000);
  const first = await middleOf(control(page, name));
  await page.touchscreen.tap(...first);
  await secondTarget?.waitFor();
  await page.clock.runFor(170);
  await page.touchscreen.tap(...(secondTarget ? await middleOf(secondTarget) : first));
  await page.clock.runFor(1000);
}

test("a double tap on Continue does not start the workout", async ({ page }) => {
  await doubleTap(page, /^Continue/);
  await expect(control(page, "Start")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveCount(0);
});

test("a double tap on Start does not open the End dialog", async ({ page }) => {
  await press(page, /^Continue/);
  await doubleTap(page, "Start", control(page, "End"));
  await expect(page.getByRole("timer")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a double tap on End leaves its dialog open", async ({ page }) => {
  await startNextWorkout(page);
  await doubleTap(page, "End");
  await expect(control(page, "End this workout?", "dialog")).toBeVisible();
});

test("a double tap on Cancel skips no interval", async ({ page }) => {
  await startNextWorkout(page);
  await press(page, "End");
  await doubleTap(page, "Cancel", control(page, "Skip interval"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(control(page, "Warm-up walk", "heading")).toBeVisible();
});

test("a double tap on Done does not open the next workout", async ({ page }) => {
  await startNextWorkout(page);
  await press(page, "End");
  await press(page, "Mark as complete");
  await doubleTap(page, "Done", control(page, /^Continue/));
  await expect(control(page, "Continue: Week 1 · Day 2")).toBeVisible();
  await expect(control(page, "Start")).toHaveCount(0);
});

test("a touch 400 ms after a new screen works, and Undo takes a Skip back", async ({ page }) => {
  for (const name of [/^Continue/, "Start", "Skip interval", "Undo"]) {
    await control(page, name).waitFor();
    await page.clock.runFor(400);
    await page.touchscreen.tap(...(await middleOf(control(page, name))));
  }
  await expect(control(page, "Undo")).toHaveCount(0);
  await expect(control(page, "Warm-up walk", "heading")).toBeVisible();
});
