import { expect, test } from "@playwright/test";

import { ALL_IDS, completionsOf } from "../test/fixtures/completions";
import {
  control,
  heard,
  openSettings,
  prepare,
  press,
  sessionReaching,
  startNextWorkout,
} from "./browser";

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const HOLD = { delay: 800 };
const WARM_UP = [
  "walk",
  "Start walking",
  "Warm-up, 5 minutes",
  "Walk briskly",
  "After the warm-up, 8 runs of 1 minute",
];
const FIRST_RUN = ["run", "Start running", "Run 1 of 8, 1 minute", "Go slow enough to talk"];
const WEEK_ONE = { completions: completionsOf("w01d1", "w01d2", "w01d3") };

/** Opens the app on a clock that moves only when the test moves it. */
async function openFrozen(page, stored = {}) {
  await prepare(page, stored);
  await page.clock.install({ time: "2027-01-06T06:00:00Z" });
  await page.goto("/");
  await control(page, /^Continue/).waitFor();
  await page.clock.pauseAt("2027-01-06T07:00:00Z");
}

const setHidden = (page, isHidden) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, "visibilityState", { value, configurable: true });
      document.dispatchEvent(new Event("visibilitychange"));
    },
    isHidden ? "hidden" : "visible",
  );

async function open(page, stored = {}) {
  await prepare(page, stored);
  await page.goto("/");
}

test("checks 1, 2, 3, 6 and 12: a whole W1D1 runs to its checkmark, 2% and W1D2", async ({
  page,
}) => {
  await openFrozen(page);
  await expect(page.getByRole("progressbar")).toHaveText("0%");
  await expect(page.getByRole("tab", { selected: true })).toHaveText("W1");
  await press(page, "Continue: Week 1 · Day 1");
  await expect(page.getByRole("listitem")).toHaveCount(18);
  await expect(page.getByText("Total 30:00")).toBeVisible();
  await press(page, "Start");
  await expect(page.getByText(/^Background cues are off/)).toBeVisible();

  await page.clock.runFor(5 * MINUTE + 1000);
  expect(await heard(page)).toEqual([...WARM_UP, "Get ready to run", ...FIRST_RUN]);
  await expect(page.getByRole("timer")).toHaveText("0:59");
  await expect(page.getByRole("img", { name: "Segment 2 of 18" })).toBeVisible();

  await page.clock.runFor(25 * MINUTE);
  expect((await heard(page)).filter((what) => /^(run|walk|finish)$/.test(what))).toEqual([
    "walk",
    ...Array(8).fill(["run", "walk"]).flat(),
    "walk",
    "finish",
  ]);
  await expect(control(page, "Workout complete", "dialog")).toBeVisible();
  await press(page, "Done");
  await expect(control(page, /^Day 1.*complete$/)).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveText("2%");
  await expect(control(page, "Continue: Week 1 · Day 2")).toBeVisible();
});

test("check 4: three minutes asleep show the right time and replay no cue", async ({ page }) => {
  await openFrozen(page);
  await startNextWorkout(page);
  await page.clock.runFor(4 * MINUTE);
  await setHidden(page, true);
  await page.clock.fastForward(3 * MINUTE);
  await setHidden(page, false);
  await expect(page.getByText("Elapsed 7:00")).toBeVisible();
  expect(await heard(page)).toEqual(WARM_UP);
});

test("checks 5 and 11: a pause holds the time, and with the voice off only tones play", async ({
  page,
}) => {
  await openFrozen(page, { settings: { voiceOn: false, soundOn: true } });
  await startNextWorkout(page);
  await page.clock.runFor(4.5 * MINUTE);
  await press(page, "Pause");
  await page.clock.runFor(MINUTE);
  await press(page, "Resume");
  await expect(page.getByText("Remaining 25:30")).toBeVisible();
  await page.clock.runFor(MINUTE);
  expect(await heard(page)).toEqual(["walk", "walk", "run"]);
});

test("check 7: reloads while running, paused and finished lose nothing, and W1 completes", async ({
  page,
}) => {
  await open(page, { completions: completionsOf("w01d1", "w01d2") });
  await startNextWorkout(page);
  await control(page, "Skip interval").click();
  await page.reload();
  await expect(page.getByText(/^Elapsed 5:\d\d$/)).toBeVisible();
  await control(page, "Pause").click();
  const left = await page.getByRole("timer").innerText();
  await page.reload();
  await expect(page.getByRole("timer")).toHaveText(left);
  await control(page, "End").click();
  await control(page, "Mark as complete").click();
  await page.reload();
  await control(page, "Done").click();
  await expect(page.getByText("100% complete")).toBeVisible();
  await page.reload();
  await expect(control(page, "Week 1, complete", "tab")).toBeVisible();
});

test("a change of time zone in mid-run leaves one completion of 1,800 s", async ({ page }) => {
  await openFrozen(page);
  await startNextWorkout(page);
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("Emulation.setTimezoneOverride", { timezoneId: "Pacific/Auckland" });
  await page.clock.fastForward(40 * MINUTE);
  await control(page, "Done").waitFor();
  expect(
    await page.evaluate(() => Object.values(JSON.parse(localStorage.completions))),
  ).toMatchObject([{ elapsedSec: 1800, completedAt: "2027-01-06T07:30:00.000Z" }]);
});

test("checks 8 and 9: a long press resets a completed day or week, and opens nothing else", async ({
  page,
}) => {
  await open(page, WEEK_ONE);
  await control(page, /^Day 2/).click(HOLD);
  await control(page, "Week 1, complete", "tab").click(HOLD);
  await control(page, "Cancel").click();
  await control(page, "Week 1, complete", "tab").click();
  await control(page, /^Day 2.*complete$/).click(HOLD);
  await expect(control(page, "Reset Week 1 Day 2?", "dialog")).toBeVisible();
  await control(page, "Reset").click();
  await expect(control(page, "Continue: Week 1 · Day 2")).toBeVisible();

  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await control(page, "Week 1, complete", "tab").click(HOLD);
  await control(page, "Reset").click();
  await expect(page.getByRole("progressbar")).toHaveText("0%");
});

test("check 10: Reset all needs RESET typed, and keeps the voice setting", async ({ page }) => {
  await open(page, WEEK_ONE);
  await openSettings(page);
  await control(page, "Voice prompts", "switch").click();
  await control(page, "Reset all progress").click();
  await expect(control(page, "Reset")).toBeDisabled();
  await page.getByRole("textbox").fill("RESET ");
  await control(page, "Reset").click();
  await expect(page.getByRole("progressbar")).toHaveText("0%");
  await openSettings(page);
  await expect(control(page, "Voice prompts", "switch")).not.toBeChecked();
});

test("the current week is scrolled into view", async ({ page }) => {
  await open(page, { progress: { currentWeek: 10, currentDay: 1 } });
  await expect(control(page, "Week 10, current", "tab")).toBeInViewport({ ratio: 1 });
});

test("with the page hidden and every JS timer dead, the loop brings a boundary's tone and words", async ({
  page,
}) => {
  await page.addInitScript(() => {
    window.areTimersDead = false;
    for (const name of ["setTimeout", "setInterval", "requestAnimationFrame"]) {
      const start = window[name];
      window[name] = (run, ...rest) =>
        start((...args) => window.areTimersDead || run(...args), ...rest);
    }
  });
  const pausedAt = Date.now();
  await open(page, { session: { ...sessionReaching(294, pausedAt), state: "paused", pausedAt } });
  await control(page, "Resume").click();
  await expect.poll(() => heard(page)).toHaveLength(3);
  await setHidden(page, true);
  await page.evaluate(() => (window.areTimersDead = true));
  expect(await heard(page)).toHaveLength(3);
  await expect.poll(async () => (await heard(page)).slice(3)).toEqual(FIRST_RUN);
});

test("the banner leads to a true sentence, with no dead button", async ({ page }) => {
  await open(page);
  await startNextWorkout(page);
  await control(page, /^Background cues are off/).click();
  await expect(page.getByText(/^A browser cannot schedule them/)).toBeVisible();
  await expect(control(page, "Open system settings")).toHaveCount(0);
});

for (const [voiceOn, liveness] of [
  [true, "off"],
  [false, "assertive"],
]) {
  test(`with voice ${voiceOn}, the interval's live region is ${liveness}`, async ({ page }) => {
    await open(page, { settings: { voiceOn, soundOn: true } });
    await startNextWorkout(page);
    await expect(control(page, "Warm-up walk", "heading")).toHaveAttribute("aria-live", liveness);
  });
}

test("at 360×640, a runner finishes week 6, repeats it, and comes back after a month", async ({
  page,
}) => {
  async function run(day, percent) {
    await control(page, /^Day 3/).evaluate((card) => card.scrollIntoView());
    await press(page, `Continue: Week 6 · Day ${day}`);
    await press(page, "Start");
    await page.getByRole("timer").waitFor();
    await page.clock.fastForward(2 * DAY);
    await press(page, "Done");
    const ring = page.getByRole("progressbar");
    await expect(ring).toHaveText(percent);
    for (const news of [ring, control(page, new RegExp(`^Day ${day}.*complete$`))]) {
      await expect(news).toBeInViewport({ ratio: 1 });
    }
  }
  await page.setViewportSize({ width: 360, height: 640 });
  await openFrozen(page, { completions: completionsOf(...ALL_IDS.slice(0, 17)) });
  await run(3, "50%");
  await expect(control(page, "Continue: Week 7 · Day 1")).toBeVisible();

  await expect(control(page, "Repeat Week 6")).toBeInViewport({ ratio: 1 });
  await press(page, "Repeat Week 6");
  await expect(control(page, "Reset all of Week 6?", "dialog")).toContainText(
    "Continue will lead to Week 6 · Day 1.",
  );
  await press(page, "Reset");
  await run(1, "44%");
  await run(2, "47%");
  await run(3, "50%");
  await expect(page.getByText(/^Welcome back/)).toHaveCount(0);

  await setHidden(page, true);
  await page.clock.setSystemTime((await page.evaluate(() => Date.now())) + 30 * DAY);
  await setHidden(page, false);
  await expect(
    page.getByText("Welcome back. After a break, ease in with Week 4."),
  ).toBeInViewport();
});

test("words that a Pause cuts short are not logged as a failure", async ({ page }) => {
  const failures = [];
  page.on("console", (line) => line.text().includes("speak") && failures.push(line.text()));
  await openFrozen(page);
  await page.evaluate(() => {
    // A browser reports an utterance that is cancelled as an error.
    speechSynthesis.speak = (utterance) => {
      window.heard.push({ what: utterance.text });
      utterance.dispatchEvent(new Event("start"));
      speechSynthesis.cancel = () => utterance.dispatchEvent(new Event("error"));
    };
  });
  await startNextWorkout(page);
  await page.clock.runFor(1000);
  await press(page, "Pause");
  await page.clock.runFor(1000);
  expect([await heard(page), failures]).toEqual([["walk", "Start walking", "Paused"], []]);
});
