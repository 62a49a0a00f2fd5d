import { screen } from "@testing-library/react-native";

import palette from "@/src/theme/palette.json";
import { completionsOf } from "@/test/fixtures/completions";
import { MINUTE, SECOND, tonesHeard } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import {
  longPress,
  markComplete,
  onPhone,
  openApp,
  openSettings,
  pocketFor,
  skipToTheEnd,
  startNextWorkout,
  styleAround,
  TAB,
  tap,
  type,
  wait,
} from "@/test/runner";

const button = (name) => screen.getByRole("button", { name });
const ring = () => screen.getByRole("progressbar", { name: "Overall progress" });
const tickedDays = () => screen.queryAllByRole("button", { name: /^Day.*, complete$/ });
const colourBehind = (element) => styleAround(element).backgroundColor;
const WEEK_ONE = completionsOf("w01d1", "w01d2", "w01d3");

test("1. A fresh install shows W1, 0% and no checkmarks, and Continue points to W1D1", async () => {
  await openApp();
  expect(screen.getAllByRole(TAB, { name: /^Week/ })).toHaveLength(12);
  expect(screen.getByRole(TAB, { selected: true })).toHaveAccessibleName("Week 1, current");
  expect(ring()).toHaveTextContent("0%");
  expect(button("Day 1, 30:00 total · 8 min running, Up next")).toBeOnTheScreen();
  expect(screen.queryAllByLabelText(/complete$/)).toEqual([]);
  expect(button("Continue: Week 1 · Day 1")).toBeOnTheScreen();
});

test("2. The W1D1 Detail lists its intervals in red and blue, and totals 30:00", async () => {
  await openApp();
  await tap(/^Day 1/);
  const { run, walk } = palette.light;
  const pair = [
    ["Run 1:00", run],
    ["Walk 1:30", walk],
  ];
  const rows = screen.getAllByRole("listitem");
  expect(rows.map((row) => [row.props.accessibilityLabel, colourBehind(row.children[0])])).toEqual([
    ["Warm-up walk 5:00", walk],
    ...Array(8).fill(pair).flat(),
    ["Cool-down walk 5:00", walk],
  ]);
  expect(screen.getByRole("heading", { name: "Week 1 · Day 1" })).toBeOnTheScreen();
  expect(screen.getByText("Total 30:00")).toBeOnTheScreen();
});

test("3. At 5:00 the tone and Start running play, the background turns red and segment 2 is highlighted", async () => {
  await openApp();
  await startNextWorkout();
  await wait(5 * MINUTE - 1);
  const warmUp = screen.getByRole("heading", { name: "Warm-up walk" });
  expect(colourBehind(warmUp)).toBe(palette.fixed["walk-stage"]);
  expect(screen.getByRole("timer")).toHaveTextContent("0:01");

  await wait(SECOND);
  expect(tonesHeard()).toEqual(["300 run app"]);
  expect(phone.noticed("words", 5 * MINUTE)).toEqual(["Start running"]);
  expect(phone.noticed("notification")).toEqual([]);
  expect(colourBehind(screen.getByRole("heading", { name: "Run" }))).toBe(
    palette.fixed["run-stage"],
  );
  const segments = screen.getByRole("img", { name: "Segment 2 of 18" }).findAllByType("RNSVGRect");
  const heights = segments.slice(0, 18).map(({ props }) => props.height);
  expect(heights.map((height) => height > heights[0])).toEqual(heights.map((_, at) => at === 1));
});

test("4. Three minutes in the background bring a notification at each boundary, and count", async () => {
  await openApp();
  await startNextWorkout();
  await wait(4 * MINUTE);
  await onPhone(phone.lock);
  await wait(3 * MINUTE);
  expect(screen.getByText("Elapsed 4:00")).toBeOnTheScreen();
  await onPhone(phone.unlock);
  expect(phone.noticed("notification")).toEqual(["Run: Run for 1:00", "Walk: Walk for 1:30"]);
  expect(screen.getByText("Elapsed 7:00")).toBeOnTheScreen();
});

test("5. A 60 s pause leaves the remaining time unchanged and fires no notification", async () => {
  await openApp();
  await startNextWorkout();
  await wait(4.5 * MINUTE);
  await tap("Pause");
  expect(screen.getByText("Paused")).toBeOnTheScreen();
  await pocketFor(MINUTE);
  await tap("Resume");
  expect(screen.getByText("Remaining 25:30")).toBeOnTheScreen();
  expect(phone.noticed("notification")).toEqual([]);
  expect(phone.notifications.pending.size).toBe(18);
});

test("6. Finishing W1D1 shows the summary, a checkmark and 2%, and Continue points to W1D2", async () => {
  await openApp();
  await startNextWorkout();
  await skipToTheEnd();
  for (const text of ["Duration 0:09", "Overall 2%", "Up next: Week 1 · Day 2"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await tap("Done");
  expect(button(/^Day 1.*, complete$/)).toBeOnTheScreen();
  expect(ring()).toHaveTextContent("2%");
  expect(button("Continue: Week 1 · Day 2")).toBeOnTheScreen();
});

test("7. Completing W1D1 to D3 ticks the W1 chip and shows 100%", async () => {
  await openApp();
  for (const percent of [33, 66, 100]) {
    await startNextWorkout();
    await markComplete();
    await tap("Done");
    expect(screen.getByText(`${percent}% complete`)).toBeOnTheScreen();
  }
  expect(screen.getByRole(TAB, { name: "Week 1, complete" })).toBeOnTheScreen();
  expect(screen.getByRole(TAB, { name: "Week 2, current" })).toBeOnTheScreen();
});

test("8. A long press on a completed W1D2 resets it once confirmed, and Cancel changes nothing", async () => {
  phone.storage.seed({ completions: WEEK_ONE });
  await openApp();
  await tap(/^Week 1,/, TAB);
  await longPress(/^Day 2/);
  expect(screen.getByRole("heading", { name: "Reset Week 1 Day 2?" })).toBeOnTheScreen();
  await tap("Cancel");
  expect(tickedDays()).toHaveLength(3);
  expect(button("Continue: Week 2 · Day 1")).toBeOnTheScreen();

  await longPress(/^Day 2/);
  await tap("Reset");
  expect(Object.keys(phone.storage.read("completions"))).toEqual(["w01d1", "w01d3"]);
  expect(button(/^Day 2.*running, Up next$/)).toBeOnTheScreen();
  expect(button("Continue: Week 1 · Day 2")).toBeOnTheScreen();
});

test("9. A long press on the completed W1 chip clears all three checkmarks", async () => {
  phone.storage.seed({ completions: { ...WEEK_ONE, ...completionsOf("w02d1") } });
  await openApp();
  await tap(/^Week 1,/, TAB);
  await longPress("Week 1, complete", TAB);
  expect(screen.getByRole("heading", { name: "Reset all of Week 1?" })).toBeOnTheScreen();
  await tap("Reset");
  expect(tickedDays()).toEqual([]);
  expect(ring()).toHaveTextContent("2%");
});

test("10. Reset all, behind typing RESET, gives 0% and W1D1 and keeps the voice setting", async () => {
  phone.storage.seed({ completions: WEEK_ONE });
  await openApp();
  await openSettings();
  await tap("Voice prompts", "switch");
  await tap("Reset all progress");
  await type("Type RESET to confirm", "REST");
  expect(button("Reset")).toBeDisabled();
  await type("Type RESET to confirm", " RESET ");
  await tap("Reset");
  expect(ring()).toHaveTextContent("0%");
  expect(button("Continue: Week 1 · Day 1")).toBeOnTheScreen();
  await openSettings();
  expect(screen.getByRole("switch", { name: "Voice prompts" })).not.toBeChecked();
});

test("11. With the voice off, the tone plays and nothing is spoken", async () => {
  await openApp();
  await openSettings();
  await tap("Voice prompts", "switch");
  await tap("Back");
  await startNextWorkout();
  await wait(5 * MINUTE + 2 * SECOND);
  expect(phone.noticed("tone")).toEqual(["walk", "run"]);
  expect(phone.noticed("words")).toEqual([]);
});

test("12. With notifications denied, the banner shows and the timer and cues work", async () => {
  Object.assign(phone.permission, { state: "undetermined", answerToPrompt: "refuse" });
  await openApp();
  await startNextWorkout();
  await wait(5 * MINUTE + SECOND);
  expect(
    screen.getByText("Background cues are off. Allow notifications in Settings."),
  ).toBeOnTheScreen();
  expect(screen.getByRole("timer")).toHaveTextContent("0:59");
  expect(phone.noticed("tone", SECOND)).toEqual(["run"]);
  expect(phone.noticed("words", 5 * MINUTE)).toEqual(["Start running"]);
});
