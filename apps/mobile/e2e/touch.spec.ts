import { expect, test } from "@playwright/test";

import { TOUCH_GUARD_MS } from "../src/lib/touch";
import { completionsOf } from "../test/fixtures/completions";
import { control, prepare, press, startNextWorkout } from "./browser";

test.use({ hasTouch: true, viewport: { width: 375, height: 647 } });

test.beforeEach(async ({ page }) => {
  await prepare(page, { completions: completionsOf("w01d1") });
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
async function doubleTap(page, firstTarget, secondTarget) {
  await page.clock.runFor(1000);
  const first = await middleOf(firstTarget);
  await page.touchscreen.tap(...first);
  await secondTarget?.waitFor();
  await page.clock.runFor(TOUCH_GUARD_MS - 10);
  await page.touchscreen.tap(...(secondTarget ? await middleOf(secondTarget) : first));
  await page.clock.runFor(1000);
}

/** Puts a finger down, and returns the function that lifts it. */
async function touchDown(page, [x, y]) {
  const devtools = await page.context().newCDPSession(page);
  const send = (event) => devtools.send("Input.dispatchTouchEvent", event);
  await send({ type: "touchStart", touchPoints: [{ x, y }] });
  return () => send({ type: "touchEnd", touchPoints: [] });
}

test("a double tap on Continue does not start the workout", async ({ page }) => {
  await doubleTap(page, control(page, /^Continue/));
  await expect(control(page, "Start")).toBeVisible();
  await expect(page.getByRole("timer")).toHaveCount(0);
});

test("a double tap on Start does not open the End dialog", async ({ page }) => {
  await press(page, /^Continue/);
  await doubleTap(page, control(page, "Start"), control(page, "End"));
  await expect(page.getByRole("timer")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
});

test("a double tap on End leaves its dialog open", async ({ page }) => {
  await startNextWorkout(page);
  await doubleTap(page, control(page, "End"));
  await expect(control(page, "End this workout?", "dialog")).toBeVisible();
});

test("a double tap on Cancel skips no interval", async ({ page }) => {
  await startNextWorkout(page);
  await press(page, "End");
  await doubleTap(page, control(page, "Cancel"), control(page, "Skip interval"));
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(control(page, "Warm-up walk", "heading")).toBeVisible();
});

test("a double tap on Done does not open the next workout", async ({ page }) => {
  await startNextWorkout(page);
  await press(page, "End");
  await press(page, "Mark as complete");
  await doubleTap(page, control(page, "Done"), control(page, /^Continue/));
  await expect(control(page, "Continue: Week 1 · Day 3")).toBeVisible();
  await expect(control(page, "Start")).toHaveCount(0);
});

test("a double tap on W5 stays on Week 5, though the row slides", async ({ page }) => {
  const chip = control(page, "Week 5", "tab");
  await page.clock.runFor(1000);
  const place = await middleOf(chip);
  await page.touchscreen.tap(...place);
  await expect.poll(async () => (await middleOf(chip))[0]).toBeLessThan(200);
  await page.clock.runFor(TOUCH_GUARD_MS - 10);
  await page.touchscreen.tap(...place);
  await page.clock.runFor(1000);
  await expect(page.getByRole("tab", { selected: true })).toHaveText("W5");
});

test("a quick second tap works on chips that stand still, and not on the days that a chip brought", async ({
  page,
}) => {
  await doubleTap(page, control(page, "Week 2", "tab"), control(page, "Week 3", "tab"));
  await expect(page.getByRole("tab", { selected: true })).toHaveText("W3");
  await doubleTap(
    page,
    control(page, "Week 1, current", "tab"),
    control(page, /^Day 1.*complete$/),
  );
  await expect(control(page, "Week 1", "heading")).toBeVisible();
});

test("a double tap on Skip does not press the Undo that it brought", async ({ page }) => {
  await startNextWorkout(page);
  await doubleTap(page, control(page, "Skip interval"), control(page, "Undo"));
  await expect(control(page, "Run", "heading")).toBeVisible();
});

test("lifting the finger from a long press does not press the Reset that has come under it", async ({
  page,
}) => {
  async function holdForASecond(place) {
    await page.clock.runFor(1000);
    const lift = await touchDown(page, place);
    await page.clock.runFor(550);
    await control(page, "Reset").waitFor();
    await page.clock.runFor(450);
    await lift();
    await page.clock.runFor(1000);
  }
  // The dialog's Reset comes over Day 2.
  await startNextWorkout(page);
  for (const name of ["End", "Mark as complete", "Done"]) await press(page, name);
  await holdForASecond(await middleOf(control(page, /^Day 2.*complete$/)));
  const underReset = await middleOf(control(page, "Reset"));
  await press(page, "Cancel");
  await holdForASecond(underReset);
  await expect(control(page, "Reset Week 1 Day 2?", "dialog")).toBeVisible();
});

test("a touch that begins too soon after a new screen presses nothing, however late it ends", async ({
  page,
}) => {
  await press(page, /^Continue/);
  const lift = await touchDown(page, await middleOf(control(page, "Start")));
  await page.clock.runFor(TOUCH_GUARD_MS);
  await lift();
  await page.clock.runFor(1000);
  await expect(control(page, "Start")).toBeVisible();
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

test.describe("at the end of the warm-up, the run is not skipped by", () => {
  async function reachBoundary(page, afterMs) {
    await startNextWorkout(page);
    await page.clock.fastForward(299_000);
    await page.clock.runFor(1000 + afterMs);
    return middleOf(control(page, "Skip interval"));
  }

  async function expectRunUntilNextTap(page, place) {
    await page.clock.runFor(1000);
    await expect(control(page, "Run", "heading")).toBeVisible();
    await page.touchscreen.tap(...place);
    await expect(control(page, "Walk", "heading")).toBeVisible();
  }

  test("a double tap whose first half was ignored", async ({ page }) => {
    const place = await reachBoundary(page, 200);
    await page.touchscreen.tap(...place);
    await page.clock.runFor(300);
    await page.touchscreen.tap(...place);
    await expectRunUntilNextTap(page, place);
  });

  test("a finger put down before it and lifted 430 ms after", async ({ page }) => {
    const place = await reachBoundary(page, -10);
    const lift = await touchDown(page, place);
    await page.clock.runFor(440);
    await lift();
    await expectRunUntilNextTap(page, place);
  });
});

for (const name of ["Week 2", "Week 1, current"]) {
  test(`the half-hidden chip of ${name} slides into view when touched`, async ({ page }) => {
    const chip = control(page, name, "tab");
    await page.clock.runFor(1000);
    const [x, y] = await middleOf(chip);
    await page.mouse.move(200, y);
    await page.mouse.wheel(x, 0);
    await expect(chip).not.toBeInViewport({ ratio: 0.6 });
    await page.clock.runFor(1000);
    await page.touchscreen.tap(10, y);
    await expect(chip).toBeInViewport({ ratio: 1 });
    await expect(chip).toHaveAttribute("aria-selected", "true");
  });
}
