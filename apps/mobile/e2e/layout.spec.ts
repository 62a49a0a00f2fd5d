import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialIcons.json";
import { expect, test } from "@playwright/test";

import { ALL_IDS, completionsOf } from "../test/fixtures/completions";
import { control, enlargeText, openSettings, prepare, press, sessionReaching } from "./browser";

/** Wholly on the screen, with nothing drawn over its middle or its corners. */
async function expectInFullView(target) {
  await expect(target).toBeInViewport({ ratio: 0.99 });
  const isOnTop = (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [0.2, 0.5, 0.8].every((share) =>
      element.contains(document.elementFromPoint(x + width * share, y + height * share)),
    );
  };
  await expect.poll(() => target.evaluate(isOnTop), `${target} is covered`).toBe(true);
}

const fillDisk = (page) =>
  page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("The disk is full");
    };
  });

const timerParts = (page) => [
  page.getByRole("heading").last(),
  page.getByRole("timer"),
  page.getByRole("img", { name: /^Segment/ }),
  ...[/^Elapsed/, /^Remaining/, /^Next:/].map((text) => page.getByText(text)),
  ...[/^Background cues/, "Skip interval", "Pause", "Reset", "End"].map((name) =>
    control(page, name),
  ),
];

for (const [width, height] of [
  [320, 568],
  [360, 592],
]) {
  // The second has the longest "Next", and the third the longest name.
  for (const second of [10, 1420, 1510]) {
    test(`at ${width}×${height}, all of the Timer is in view at ${second} s, with the banner`, async ({
      page,
    }) => {
      await page.setViewportSize({ width, height });
      await prepare(page, { session: sessionReaching(second, Date.now()) });
      await page.goto("/");
      for (const part of timerParts(page)) await expectInFullView(part);
    });
  }

  test(`at ${width}×${height}, a toast and Undo hide nothing`, async ({ page }) => {
    await page.setViewportSize({ width, height });
    await page.clock.install();
    await prepare(page, { session: sessionReaching(310, Date.now()) });
    await page.goto("/");
    await page.getByRole("timer").waitFor();
    await page.clock.pauseAt(Date.now() + 10_000);
    await fillDisk(page);
    await press(page, "Skip interval");
    await page.getByRole("alert").waitFor();
    await page.clock.runFor(1000);
    for (const part of [...timerParts(page), control(page, "Undo"), page.getByRole("alert")]) {
      await expectInFullView(part);
    }
  });
}

// Skips to the first run, to the longest "Next", and to the 10K's run and its cool-down.
for (const [workoutId, second] of [
  ["w01d1", 10],
  ["w01d1", 1360],
  ["w12d3", 10],
  ["w12d3", 310],
]) {
  test(`at 360×640 with 200% text, a Skip at ${second} s of ${workoutId} leaves an 80 px countdown, Skip and Undo in view`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 });
    await prepare(page, { session: { ...sessionReaching(second, Date.now()), workoutId } });
    await page.goto("/");
    await enlargeText(page, 200);
    await press(page, "Skip interval");
    const countdown = page.getByRole("timer");
    for (const part of [control(page, "Undo"), control(page, "Skip interval"), countdown]) {
      await expectInFullView(part);
    }
    const size = await countdown.evaluate((text) => parseFloat(getComputedStyle(text).fontSize));
    expect(size).toBeGreaterThanOrEqual(80);
  });
}

test("scrolled to Day 3 at 375×667, the live card is in view, and so is a failed save", async ({
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await prepare(page);
  await page.goto("/");
  await control(page, /^Day 3/).evaluate((card) => card.scrollIntoView());
  for (const name of [/^Day 3/, "Start", "Pause", "Back"]) await press(page, name);
  await expectInFullView(control(page, /^Return to workout/));

  await fillDisk(page);
  for (const name of [/^Return to workout/, "End", "Mark as complete"]) await press(page, name);
  await expectInFullView(page.getByRole("dialog").getByText(/not saved yet/));
  await press(page, "Done");
  await control(page, /^Day 3/).evaluate((card) => card.scrollIntoView());
  await expectInFullView(page.getByText(/not saved yet/));
});

test("in the room above a keyboard, with 200% text, the hint about capitals is in view", async ({
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 300 });
  await page.goto("/");
  await enlargeText(page, 200);
  await openSettings(page);
  await press(page, "Reset all progress");
  await page.getByRole("textbox").fill("reset");
  for (const part of [
    page.getByText(/^Use capital letters/),
    page.getByRole("textbox"),
    control(page, "Cancel"),
  ]) {
    await expectInFullView(part);
  }
});

for (const width of [320, 360, 390, 430]) {
  test(`at ${width} px, the edge cuts a week chip, which shows that they scroll`, async ({
    page,
  }) => {
    await page.setViewportSize({ width, height: 844 });
    await page.goto("/");
    await control(page, /^Continue/).waitFor();
    const boxes = await Promise.all(
      (await page.getByRole("tab").all()).map((tab) => tab.boundingBox()),
    );
    const shares = boxes.map(({ x, width: chipWidth }) => (width - x) / chipWidth);
    expect(shares.filter((share) => share > 0.3 && share < 0.7)).toHaveLength(1);
  });
}

test("a third of the way through, the line under the bar is a third as long", async ({ page }) => {
  await prepare(page, { session: sessionReaching(600, Date.now()) });
  await page.goto("/");
  const share = await page
    .getByRole("img", { name: /^Segment/ })
    .evaluate((bar) => bar.nextElementSibling.clientWidth / bar.clientWidth);
  expect(share).toBeCloseTo(1 / 3, 1);
});

test("with 35 of 36 done, the ring has a gap", async ({ page }) => {
  await prepare(page, { completions: completionsOf(...ALL_IDS.slice(0, 35)) });
  await page.goto("/");
  const openDegrees = await page
    .getByRole("progressbar")
    .locator("circle")
    .last()
    .evaluate((arc) => {
      const step = arc.getTotalLength() / 360;
      const degrees = Array.from({ length: 360 }, (_, at) =>
        arc.getPointAtLength((at + 0.5) * step),
      );
      return degrees.filter((point) => !arc.isPointInStroke(point)).length;
    });
  expect(openDegrees).toBeGreaterThanOrEqual(9);
  expect(openDegrees).toBeLessThanOrEqual(12);
});

test("with W12 selected, a reset of W1 by its chip shows W1", async ({ page }) => {
  await prepare(page, { completions: completionsOf(...ALL_IDS.slice(0, 33)) });
  await page.goto("/");
  await expect(control(page, "Week 12, current", "tab")).toBeInViewport({ ratio: 1 });
  await control(page, "Week 1, complete", "tab").click({ delay: 800 });
  await control(page, "Reset").click();
  await expect(control(page, "Week 1", "heading")).toBeVisible();
  await expect(control(page, "Week 1, current", "tab")).toBeInViewport({ ratio: 1 });
});

test("on an ordinary phone, the count of runs is at least 28 px", async ({ page }) => {
  await prepare(page, { session: sessionReaching(610, Date.now()) });
  await page.goto("/");
  const count = page.getByText("Run 3 of 8").filter({ visible: true });
  expect(
    await count.evaluate((text) => parseFloat(getComputedStyle(text).fontSize)),
  ).toBeGreaterThanOrEqual(28);
});

for (const percent of [100, 200]) {
  test(`in half of a split screen with ${percent}% text, the countdown and Pause are whole`, async ({
    page,
  }) => {
    await page.setViewportSize({ width: 393, height: 280 });
    await prepare(page, { session: sessionReaching(1510, Date.now()) });
    await page.goto("/");
    await enlargeText(page, percent);
    for (const part of [
      control(page, "Cool-down walk", "heading"),
      page.getByRole("timer"),
      control(page, "Pause"),
    ]) {
      await expectInFullView(part);
    }
  });
}

test("at 360×640 with 200% text and two banners, the totals are whole and apart from Skip", async ({
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await prepare(page, { session: sessionReaching(1360, Date.now()) });
  await page.goto("/");
  await enlargeText(page, 200);
  await page.evaluate(() => {
    speechSynthesis.speak = (utterance) => utterance.dispatchEvent(new Event("error"));
  });
  await press(page, "Skip interval");
  await page.getByText(/^The voice is missing/).waitFor();
  const skip = await control(page, "Skip interval").boundingBox();
  for (const total of [page.getByText(/^Elapsed/), page.getByText(/^Remaining/)]) {
    await expectInFullView(total);
    const { y, height } = await total.boundingBox();
    expect(skip.y - (y + height)).toBeGreaterThanOrEqual(8);
  }
});

test("at 320 px with 200% text, an arrow shows that Settings scrolls, and turns at its end", async ({
  page,
}) => {
  const arrow = (name) => page.getByText(String.fromCodePoint(glyphs[name]));
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/");
  await enlargeText(page, 200);
  await openSettings(page);
  await expectInFullView(arrow("expand-more"));
  await page.mouse.move(160, 300);
  await page.mouse.wheel(0, 10_000);
  await expectInFullView(arrow("expand-less"));
});
