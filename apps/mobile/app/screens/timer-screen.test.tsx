import { fireEvent, isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { MINUTE, SECOND } from "@/test/launch";
import { setScreen } from "@/test/native-views";
import { HELD_IN_A_PAUSE, phone } from "@/test/phone/phone";
import { IS_ANDROID } from "@/test/phone/system";
import {
  closeApp,
  escapeFrom,
  markComplete,
  onPhone,
  openApp,
  pocketFor,
  scrollerOf,
  showScreens,
  startNextWorkout,
  styleAround,
  tap,
  wait,
} from "@/test/runner";

const countdown = () => screen.queryByRole("timer");
const heading = (name) => screen.queryByRole("heading", { name });
const banner = () => screen.queryByText(/^Background cues are off/);

async function runFor(ms) {
  const trainer = await openApp();
  await startNextWorkout();
  await wait(ms);
  return trainer;
}

test("the countdown rounds up and elapsed time down, and both change on the second", async () => {
  await runFor(999);
  expect(countdown()).toHaveTextContent("5:00");
  await wait(1);
  expect(countdown()).toHaveTextContent("4:59");
  for (const text of ["Elapsed 0:01", "Remaining 29:59", "Next: Run 1:00"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("a second tap on Skip or Pause within 400 ms is ignored", async () => {
  await runFor(SECOND);
  await tap("Skip interval");
  await tap("Pause");
  await wait(399);
  await tap("Skip interval");
  await tap("Resume");
  expect([heading("Run"), screen.queryByText("Paused")]).not.toContain(null);
  await wait(400);
  await tap("Skip interval");
  await tap("Resume");
  expect(heading("Walk")).toBeOnTheScreen();
  expect(screen.queryByText("Paused")).toBeNull();
});

describe("at the end of the warm-up, the run is not skipped by", () => {
  const touchDown = () =>
    onPhone(() => fireEvent(screen.getByRole("button", { name: "Skip interval" }), "pressIn"));

  test.each([
    ["a double tap whose first half was ignored", 200, () => tap("Skip interval"), 300],
    ["a finger that came down before it", -100, touchDown, 530],
    ["one that came down just after it", 300, touchDown, 2000],
  ])("%s", async (_, afterMs, begin, thenMs) => {
    await runFor(SECOND);
    await pocketFor(5 * MINUTE - SECOND + afterMs);
    await begin();
    await wait(thenMs);
    await tap("Skip interval");
    expect(heading("Run")).toBeOnTheScreen();
    await wait(400);
    await tap("Skip interval");
    expect(heading("Walk")).toBeOnTheScreen();
  });
});

test("the screen is kept awake in a pause, and not under the summary", async () => {
  await runFor(SECOND);
  await tap("Pause");
  expect(phone.keepAwakeCount).toBe(1);
  await markComplete();
  expect([heading("Workout complete"), phone.keepAwakeCount]).toEqual([expect.anything(), 0]);
});

test("in half of a split screen, Pause cannot scroll away and the rest can be reached", async () => {
  setScreen({ width: 393, height: 280, fontScale: 1 });
  await runFor(0);
  const scrolls = (name) => scrollerOf(screen.getByRole("button", { name })) !== null;
  expect(["Pause", "Skip interval", "Reset", "End"].map(scrolls)).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test("Reset asks first, then waits at zero with no notification pending", async () => {
  await runFor(MINUTE);
  await tap("Reset");
  await tap("Cancel");
  expect(countdown()).toHaveTextContent("4:00");
  await tap("Reset");
  await onPhone(() => fireEvent.press(screen.getAllByRole("button", { name: "Reset" }).at(-1)));
  await wait(MINUTE);
  expect(countdown()).toHaveTextContent("5:00");
  expect(screen.getByRole("button", { name: "Resume" })).toBeOnTheScreen();
  expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
});

test.each([
  ["Discard", null],
  [
    "Mark as complete",
    { w01d1: expect.objectContaining({ markedManually: true, elapsedSec: 60 }) },
  ],
])("End, then %s", async (answer, completions) => {
  await runFor(MINUTE);
  await tap("End");
  await tap(answer);
  if (completions) await tap("Done");
  await wait(2 * SECOND);
  expect(screen.getByRole("button", { name: /^Continue/ })).toBeOnTheScreen();
  expect(phone.storage.read("completions")).toEqual(completions);
  expect([phone.storage.read("session"), phone.leftovers]).toEqual([null, []]);
});

test("the End dialog gives way to the summary when time runs out", async () => {
  await runFor(SECOND);
  await pocketFor(30 * MINUTE - 2 * SECOND);
  await tap("End");
  await wait(SECOND);
  expect(heading("Workout complete")).toBeOnTheScreen();
  await tap("Done");
  expect(heading("End this workout?")).toBeNull();
});

test("Android's Back, or VoiceOver's scrub, closes a dialog first", async () => {
  await runFor(SECOND);
  await tap("End");
  await escapeFrom(heading("End this workout?"));
  expect(heading("End this workout?")).toBeNull();
  expect(countdown()).toBeOnTheScreen();
});

test.each([
  ["the live workout card", () => tap(/^Return to workout, Week 1 · Day 1/)],
  ["its own Detail", () => tap(/^Continue/).then(() => tap("Return to workout"))],
  ["a return to the app", () => onPhone(phone.lock).then(() => onPhone(phone.unlock))],
  ["a tap on a notification", () => onPhone(() => phone.tapNotification())],
])("leaving keeps the workout running, and %s leads back", async (_, goBack) => {
  await runFor(10 * SECOND);
  expect(phone.keepAwakeCount).toBe(1);
  await tap("Back");
  expect([countdown(), phone.keepAwakeCount]).toEqual([null, 0]);
  await wait(10 * SECOND);
  await goBack();
  expect(countdown()).toHaveTextContent("4:40");
  expect(phone.noticed("tone")).toEqual(["walk"]);
});

test("starting another workout asks before it discards the running one", async () => {
  await runFor(MINUTE);
  await tap("Back");
  await tap(/^Day 2/);
  await tap("Start");
  expect(heading("Discard the running workout?")).toBeOnTheScreen();
  await tap("Cancel");
  expect(phone.storage.read("session").workoutId).toBe("w01d1");
  await tap("Start");
  await tap("Discard");
  expect(heading("Week 1 · Day 2")).toBeOnTheScreen();
  expect(countdown()).toHaveTextContent("5:00");
  expect(phone.notifications.pending.size).toBe(18);
});

test("remounting in mid-run keeps the time and repeats no cue", async () => {
  const trainer = await runFor(SECOND);
  await pocketFor(5 * MINUTE - 2 * SECOND);
  screen.unmount();
  await wait(2 * SECOND);
  await showScreens(trainer);
  await wait(SECOND);
  expect(countdown()).toHaveTextContent("0:58");
  expect(phone.noticed("tone")).toEqual(["walk", "run"]);
});

test("a workout that ended overnight is ticked once, dated at its end, and summed up once", async () => {
  await runFor(MINUTE);
  closeApp();
  await wait(14 * 60 * MINUTE);
  await openApp();
  await tap("Done");
  closeApp();
  await openApp();
  expect(heading("Workout complete")).toBeNull();
  expect(Object.values(phone.storage.read("completions"))).toMatchObject([
    { workoutId: "w01d1", completedAt: "2027-01-06T07:30:00.000Z", elapsedSec: 1800 },
  ]);
});

test("the banner shows while scheduling fails or permission is gone, and the workout goes on", async () => {
  async function comeBackWith(permission) {
    await onPhone(phone.lock);
    phone.permission.state = permission;
    await onPhone(phone.unlock);
  }
  phone.bridge.fail("schedule", "throws");
  await runFor(SECOND);
  expect(banner()).toBeOnTheScreen();
  expect(countdown()).toHaveTextContent("4:59");
  phone.bridge.recover();
  await wait(2 * SECOND);
  expect(banner()).toBeNull();
  await comeBackWith("denied");
  expect(banner()).toBeOnTheScreen();
  await comeBackWith("granted");
  expect([banner(), phone.notifications.pending.size]).toEqual([null, 18]);
});

test.each([
  ["off", false, false, ["Warm-up walk 5:00", "Run 1:00", "Walk 1:30"]],
  ["missing", true, true, ["Run 1:00", "Walk 1:30"]],
  ["on", true, false, ["Walk 1:30"]],
])(
  "with the voice %s, a screen reader says each interval that the app does not",
  async (_, voiceOn, isDead, said) => {
    AccessibilityInfo.announceForAccessibility.mockClear();
    phone.storage.seed({ settings: { voiceOn, soundOn: true } });
    phone.speech.isDead = isDead;
    await runFor(15 * SECOND);
    await pocketFor(4.5 * MINUTE);
    await wait(30 * SECOND);
    for (const name of ["Pause", "Skip interval", "Resume"]) {
      await tap(name);
      await wait(SECOND);
    }
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(said);
  },
);

test("the Timer counts the runs, and the current segment is in full colour from its start", async () => {
  await runFor(SECOND);
  await pocketFor(7.5 * MINUTE - SECOND);
  expect(screen.getByText("Run 2 of 8")).toBeOnTheScreen();
  const segments = screen.getByRole("img", { name: "Segment 4 of 18" }).findAllByType("RNSVGRect");
  expect(segments.map(({ props }) => props.fillOpacity < 1)).toEqual(
    segments.map((_, at) => at < 3),
  );
});

test("a Skip can be undone for 8 s", async () => {
  const undo = () => screen.queryByRole("button", { name: "Undo" });
  await runFor(MINUTE);
  expect(undo()).toBeNull();
  await tap("Skip interval");
  await wait(7 * SECOND);
  await tap("Undo");
  expect([heading("Warm-up walk"), undo()]).toEqual([expect.anything(), null]);
  expect(countdown()).toHaveTextContent("3:53");
  await tap("Skip interval");
  await tap("Pause");
  await wait(8 * SECOND);
  expect(undo()).toBeNull();
});

describe("the warm-up says that the phone can be locked", () => {
  const hint = () => screen.queryByText("You can lock your phone now");

  test("once the app is kept alive, beside the pace to walk at", async () => {
    await runFor(SECOND);
    expect(hint()).toBeOnTheScreen();
    expect(screen.getByText("Walk briskly")).toBeOnTheScreen();
    await tap("Skip interval");
    expect(hint()).toBeNull();
  });

  test.each([
    ["notifications are refused", () => (phone.permission.state = "denied")],
    [
      "nothing keeps it alive",
      () => phone.bridge.fail(IS_ANDROID ? "displayNotification" : "play", "throws"),
    ],
  ])("but not if %s", async (_, breakIt) => {
    breakIt();
    await runFor(0);
    await wait(SECOND);
    expect([countdown(), hint()]).toEqual([expect.anything(), null]);
  });
});

test("the banner leads to Settings, where the screen may sleep, and Back returns", async () => {
  phone.permission.state = "denied";
  await runFor(SECOND);
  await tap(/^Background cues are off/);
  expect([heading("Notifications"), phone.keepAwakeCount]).toEqual([expect.anything(), 0]);
  await tap("Back");
  expect(countdown()).toBeOnTheScreen();
});

test("on iOS, only a swipe from the edge leaves the Timer", async () => {
  await runFor(0);
  expect(screen.root.findAllByType("RNSScreen").at(-1).props.fullScreenSwipeEnabled).toBe("false");
});

describe("with large text", () => {
  const growingText = () =>
    screen.root.findAll(({ type, props }) => type === "Text" && props.allowFontScaling !== false);
  const largestScale = (texts) =>
    Math.max(...texts.map(({ props }) => props.maxFontSizeMultiplier));

  test("the Timer's small print stops at 130%, and the rest of the app at 200%", async () => {
    await runFor(0);
    expect(largestScale(growingText().filter((text) => !isHiddenFromAccessibility(text)))).toBe(
      1.3,
    );
    await tap("End");
    expect(largestScale(growingText())).toBe(2);
  });

  test("Next keeps room for its words, whatever Skip takes", async () => {
    await runFor(0);
    expect(styleAround(screen.getByText("Next: Run 1:00")).minWidth).toBeGreaterThan(120);
  });

  test.each([
    [320, 568],
    [360, 640],
  ])("the countdown keeps 80 pt at %i×%i, and Skip cannot scroll away", async (width, height) => {
    setScreen({ width, height, fontScale: 2 });
    await runFor(0);
    const { minHeight } = styleAround(countdown());
    fireEvent(countdown(), "layout", { nativeEvent: { layout: { height: minHeight } } });
    expect(countdown()).toHaveStyle({ fontSize: 80 });
    expect(scrollerOf(screen.getByRole("button", { name: "Skip interval" }))).toBeNull();
  });
});
