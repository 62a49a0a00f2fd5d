import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { ALL_IDS, completionsOf } from "@/test/fixtures/completions";
import { MINUTE, SECOND } from "@/test/launch";
import { setScreen } from "@/test/native-views";
import { phone } from "@/test/phone/phone";
import {
  escapeFrom,
  longPress,
  markComplete,
  MENU_ITEM,
  onPhone,
  openApp,
  openSettings,
  pocketFor,
  scrollerOf,
  skipToTheEnd,
  startNextWorkout,
  styleAround,
  TAB,
  tap,
  wait,
} from "@/test/runner";

const SIX_WEEKS = ALL_IDS.slice(0, 18);
const button = (name) => screen.getByRole("button", { name });

test("browsing weeks leaves the position alone, and after W3D1 Continue offers W3D2", async () => {
  await openApp();
  await tap("Week 3", TAB);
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
  expect(screen.getByText(/If you are short of 10 km, finish at your own pace/)).toBeOnTheScreen();
  expect(screen.getByText("33 of 36 workouts done")).toBeOnTheScreen();
  expect(screen.queryByText(/was your 10K/)).toBeNull();
  await tap("Done");
  expect(screen.getByRole("heading", { name: "Programme complete" })).toBeOnTheScreen();
  expect(screen.getByText(/^33 of 36/)).toBeOnTheScreen();
  expect(screen.getByRole("progressbar")).toHaveTextContent("91%");
  await tap("Repeat the 10K");
  expect(screen.getByRole("heading", { name: "Week 12 · Day 3" })).toBeOnTheScreen();
});

test("a long press on an incomplete day or week gives a short haptic and nothing else", async () => {
  phone.storage.seed({ completions: completionsOf("w01d1") });
  await openApp();
  await longPress(/^Day 2/);
  await longPress("Week 1, current", TAB);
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
  expect(button(/^Return to workout, Week 1 · Day 2/)).toBeOnTheScreen();
});

test("a fresh Programme gives the weekly rhythm, and no hint about resetting", async () => {
  await openApp();
  expect(screen.getByText(/^Three runs a week, with a rest day/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Long-press|Welcome back/)).toBeNull();
});

test("a completed card says when, if that is known, and brings its week the hint about resetting", async () => {
  const { w01d1, w01d2 } = completionsOf("w01d1", "w01d2");
  const completedAt = new Date(2027, 0, 2, 23, 59).toISOString();
  phone.storage.seed({
    completions: { w01d1: { ...w01d1, completedAt }, w01d2: { ...w01d2, completedAt: undefined } },
  });
  await openApp();
  expect(button(/^Day 1.*, Done Sat 2 Jan, complete$/)).toHaveTextContent(/Done Sat 2 Jan/);
  expect(button(/^Day 2.*, Done, complete$/)).toBeOnTheScreen();
  expect(screen.getByText(/^Long-press/)).toBeOnTheScreen();
  expect(screen.queryByText(/Repeat/)).toBeNull();
  await tap("Week 2", TAB);
  expect(screen.queryByText(/^Long-press|Repeat/)).toBeNull();
});

test.each([
  ["nothing", "Week 6 · Day 1"],
  ["w02d2", "Week 2 · Day 2"],
])(
  "with %s left out, Repeat Week 6 says that Continue will lead to %s, and stays on show",
  async (leftOut, next) => {
    phone.storage.seed({ completions: completionsOf(...SIX_WEEKS.filter((id) => id !== leftOut)) });
    await openApp();
    await tap("Week 6, complete", TAB);
    await tap("Repeat Week 6");
    expect(screen.getByRole("heading", { name: "Reset all of Week 6?" })).toBeOnTheScreen();
    expect(
      screen.getByText(`Its checkmarks are removed. Continue will lead to ${next}.`),
    ).toBeOnTheScreen();
    await tap("Reset");
    expect(screen.getByRole("heading", { name: "Week 6" })).toBeOnTheScreen();
    expect(screen.getByText("0% complete")).toBeOnTheScreen();
    expect(button(`Continue: ${next}`)).toBeOnTheScreen();
  },
);

test("the dialogs for a day and for everything say where Continue will lead", async () => {
  phone.storage.seed({ completions: completionsOf(...SIX_WEEKS) });
  await openApp();
  await tap("Week 6, complete", TAB);
  await longPress(/^Day 2/);
  expect(screen.getByText(/Continue will lead to Week 6 · Day 2\.$/)).toBeOnTheScreen();
  await tap("Cancel");
  await openSettings();
  await tap("Reset all progress");
  expect(screen.getByText(/Continue will lead to Week 1 · Day 1\.$/)).toBeOnTheScreen();
});

test("a complete programme with a day left out stays complete after a repeat", async () => {
  phone.storage.seed({ completions: completionsOf(...ALL_IDS.filter((id) => id !== "w02d2")) });
  await openApp();
  await tap("Week 9, complete", TAB);
  await tap(/^Day 1/);
  await tap("Start");
  await markComplete();
  await tap("Done");
  expect(screen.getByRole("heading", { name: "Programme complete" })).toBeOnTheScreen();
  expect(button("Repeat the 10K")).toBeOnTheScreen();
});

test("after 14 days away, an app that was never closed welcomes the runner back, until a workout", async () => {
  const welcome = () => screen.queryByText("Welcome back. After a break, ease in with Week 5.");
  async function stayAway(ms) {
    await onPhone(phone.lock);
    phone.moveClock(ms);
    await onPhone(phone.unlock);
  }
  async function doNextWorkout() {
    await startNextWorkout();
    await markComplete();
    await tap("Done");
  }
  phone.storage.seed({ completions: completionsOf(...SIX_WEEKS.slice(0, -1)) });
  await openApp();
  await doNextWorkout();
  await stayAway(14 * 24 * 60 * MINUTE - MINUTE);
  expect(welcome()).toBeNull();
  await stayAway(MINUTE);
  expect(welcome()).toBeOnTheScreen();
  await doNextWorkout();
  expect(screen.queryByText(/^Welcome back/)).toBeNull();
});

test("the live card cannot scroll away, and counts the interval down, in its name too", async () => {
  await openApp();
  await startNextWorkout();
  await wait(10 * SECOND);
  await pocketFor(5 * MINUTE);
  // A swipe back shows it before it is in front, so it must hold no wrong time.
  expect(
    screen.getByLabelText(/^Return to workout/, { includeHiddenElements: true }),
  ).not.toHaveTextContent(/\d:\d\d/);
  await tap("Back");
  expect(button(/^Return to workout/)).toHaveTextContent(/Run 1 of 8.*0:50/);
  await wait(51 * SECOND);
  expect(button(/^Return to workout/)).toHaveTextContent(/Walk 1 of 8.*1:29/);
  expect(
    scrollerOf(button("Return to workout, Week 1 · Day 1, Walk 1 of 8, 1:29 left")),
  ).toBeNull();
});

test.each([
  ["a repeat", 1, /^Day 1.*, Under way, complete$/],
  ["the next workout", 2, /^Day 2.*running, Under way$/],
  ["a later one", 3, /^Day 3.*running, Under way$/],
])("the day card of %s says that it is under way", async (_, day, name) => {
  phone.storage.seed({ completions: completionsOf("w01d1") });
  await openApp();
  await tap(new RegExp(`^Day ${day}`));
  await tap("Start");
  await tap("Back");
  expect(button(name)).toContainElement(screen.getByText("Under way"));
});

test("no line of Continue can break between Day and its number", async () => {
  await openApp();
  expect(screen.getByText(/^Continue/).children.join("")).toMatch(/Day\u00A01$/);
});

test("the room that the overview asks for beside the ring grows with the text", async () => {
  const room = () => styleAround(screen.getByRole("heading", { name: "Week 1 of 12" })).flexBasis;
  await openApp();
  const usual = room();
  await onPhone(() => setScreen({ width: 375, height: 667, fontScale: 2 }));
  expect(room() / usual).toBe(2);
});

test("resetting a week by its chip shows that week", async () => {
  phone.storage.seed({ completions: completionsOf(...ALL_IDS.slice(0, 33)) });
  await openApp();
  await longPress("Week 1, complete", TAB);
  await tap("Reset");
  expect(screen.getByRole(TAB, { selected: true })).toHaveAccessibleName("Week 1, current");
});

test("a screen reader can close the menu, and acts on a control without a touch", async () => {
  await openApp();
  await tap("More options");
  await escapeFrom(screen.getByRole(MENU_ITEM, { name: "Settings" }));
  expect(screen.queryByText("Settings")).toBeNull();
  await onPhone(() => fireEvent(button(/^Continue/), "accessibilityTap"));
  expect(button("Start")).toBeOnTheScreen();
});

test("a failed save shows its toast over the summary, and the Programme says so until it works", async () => {
  await openApp();
  await startNextWorkout();
  phone.storage.fillUp();
  await markComplete();
  expect(screen.getByRole("alert")).toHaveTextContent("Couldn't save progress");
  await tap("Done");
  await wait(MINUTE);
  expect(screen.queryByRole("alert")).toBeNull();
  expect(screen.getByText(/not saved yet. Keep the app open until/)).toBeOnTheScreen();
  phone.storage.recover();
  await wait(15 * SECOND);
  expect(screen.queryByText(/not saved yet/)).toBeNull();
});

test("after a finish in the pocket on a full disk, the summary and the Programme keep a notice in view", async () => {
  await openApp();
  await startNextWorkout();
  await wait(SECOND);
  phone.storage.fillUp();
  await pocketFor(31 * MINUTE);
  await wait(10 * SECOND);
  expect(scrollerOf(screen.getByText(/not saved yet/))).toBeNull();
  await tap("Done");
  expect(scrollerOf(screen.getByText(/not saved yet/))).toBeNull();
});

test("damage is told of even if a failed save follows, and a screen reader hears both", async () => {
  AccessibilityInfo.announceForAccessibility.mockClear();
  const messages = ["Some saved data could not be read", "Couldn't save progress"];
  phone.storage.texts.set("completions", '{"w01d1":{"id":"0b9f');
  phone.storage.fillUp();
  await openApp();
  for (const message of messages) {
    expect(screen.getByRole("alert")).toHaveTextContent(message);
    await wait(6 * SECOND);
  }
  expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(messages);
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
  await wait(SECOND);
  expect(button("Continue: Week 1 · Day 2")).toBeOnTheScreen();
});

test("while a read hangs again, the screen says that it is trying", async () => {
  phone.storage.faultOf = () => "never answers";
  await openApp();
  await tap("Try again");
  await wait(7 * SECOND);
  expect(screen.getByRole("alert")).toHaveTextContent("Trying again…");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith("Trying again…");
  await wait(2 * SECOND);
  expect(button("Try again")).toBeOnTheScreen();
});

test("a read that fails again at once still answers the tap", async () => {
  phone.storage.faultOf = () => "throws";
  await openApp();
  await tap("Try again");
  await wait(500);
  expect(screen.getByRole("alert")).toHaveTextContent("Trying again…");
  await wait(500);
  expect(button("Try again")).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    "Couldn't read your progress",
  );
});
