import { fireEvent, screen } from "@testing-library/react-native";

import { ALL_IDS, completionsOf } from "@/test/fixtures/completions";
import { SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import {
  longPress,
  onPhone,
  openApp,
  skipToTheEnd,
  startNextWorkout,
  tap,
  wait,
} from "@/test/runner";

const button = (name) => screen.getByRole("button", { name });

test("browsing weeks leaves the position alone, and after W3D1 Continue offers W3D2", async () => {
  await openApp();
  await tap("Week 3", "tab");
  expect(button("Continue: Week 1 · Day 1")).toBeOnTheScreen();
  await tap(/^Day 1/);
  await tap("Start");
  await skipToTheEnd();
  await tap("Done");
  expect(button("Continue: Week 3 · Day 2")).toBeOnTheScreen();
});

test("the 10K shows its target, and completes the programme with the true count", async () => {
  phone.storage.seed({ completions: completionsOf(...ALL_IDS.slice(3, 35)) });
  await openApp();
  await tap("Continue: Week 12 · Day 3");
  expect(screen.getByRole("listitem", { name: /^10K Event 70:00.*10 km$/ })).toBeOnTheScreen();
  expect(screen.getByText(/keep going at your own pace/)).toBeOnTheScreen();
  await tap("Start");
  await skipToTheEnd();
  expect(screen.getByText(/keep going at your own pace/)).toBeOnTheScreen();
  await tap("Done");
  expect(screen.getByRole("heading", { name: "Programme complete" })).toBeOnTheScreen();
  expect(screen.getByText(/^33 of 36/)).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveTextContent("91%");
});

test("a long press on an incomplete day or week gives a short haptic and nothing else", async () => {
  phone.storage.seed({ completions: completionsOf("w01d1") });
  await openApp();
  await longPress(/^Day 2/);
  await longPress("Week 1, current", "tab");
  expect(phone.noticed("vibration")).toEqual(["light", "light"]);
  expect(screen.queryByRole("button", { name: "Cancel" })).toBeNull();
});

test("a screen reader resets a day through its action, which leaves a live workout alone", async () => {
  phone.storage.seed({ completions: completionsOf("w01d1") });
  await openApp();
  await startNextWorkout();
  await tap("Back");
  const day = button(/^Day 1/);
  expect(day.props.accessibilityActions).toEqual([
    { name: "longpress", label: "Reset Week 1 Day 1" },
  ]);
  await onPhone(() => fireEvent(day, "accessibilityAction"));
  await tap("Reset");
  expect(button("Continue: Week 1 · Day 1")).toBeOnTheScreen();
  expect(button("Return to workout, Week 1 · Day 2")).toBeOnTheScreen();
});

test("a failed save shows its toast for a while, over the summary too", async () => {
  await openApp();
  await startNextWorkout();
  phone.storage.fillUp();
  await tap("End");
  await tap("Mark as complete");
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save progress");
  await wait(10 * SECOND);
  expect(screen.queryByRole("alert")).toBeNull();
});

test.each([
  ["throws", "getItem failed"],
  ["never answers", "The phone did not answer in time."],
])("a read that %s shows the cause, and Try again opens the app", async (fault, cause) => {
  phone.storage.seed({ completions: completionsOf("w01d1") });
  phone.storage.faultOf = (_, key) => (key === "completions" ? fault : undefined);
  await openApp();
  expect(screen.getByText(cause)).toBeOnTheScreen();
  expect(phone.storage.writes).toEqual([]);
  phone.storage.recover();
  await tap("Try again");
  expect(button("Continue: Week 1 · Day 2")).toBeOnTheScreen();
});
