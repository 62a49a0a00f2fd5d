import { screen } from "@testing-library/react-native";

import { completionsOf } from "@/test/fixtures/completions";
import { phone } from "@/test/phone/phone";
import { openApp, startNextWorkout, TAB, tap } from "@/test/runner";

test.each([
  [1, 1, "8 × run 1:00, walk 1:30", null],
  [5, 3, "Run 20:00", /first non-stop run/],
  [12, 2, "Run 30:00", /an easy run/],
])("W%iD%i is summed up as %s, with advice", async (week, day, line, note) => {
  await openApp();
  await tap(new RegExp(`^Week ${week}\\b`), TAB);
  await tap(new RegExp(`^Day ${day}`));
  expect(screen.getByText(line)).toBeOnTheScreen();
  expect(screen.getByText("Run slowly enough to talk, and stop if it hurts.")).toBeOnTheScreen();
  expect(screen.queryAllByText(note ?? /^This /)).toHaveLength(note ? 1 : 0);
  expect(screen.queryByText(/^Done|^Under way/)).toBeNull();
});

test("it shows that a workout is done, or under way", async () => {
  phone.storage.seed({ completions: completionsOf("w01d1") });
  await openApp();
  await startNextWorkout();
  await tap("Back");
  await tap(/^Day 1/);
  expect(screen.getByText(/^Done \w+ \d+ \w+$/)).toBeOnTheScreen();
  await tap("Back");
  await tap(/^Day 2/);
  expect(screen.getByText("Under way")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Start" })).toBeNull();
});
