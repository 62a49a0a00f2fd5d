import { screen } from "@testing-library/react-native";

import * as controls from "@/src/features/timer/components/controls";
import { MINUTE, SECOND, tonesHeard } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import {
  onPhone,
  openApp,
  openSettings,
  pocketFor,
  startNextWorkout,
  tap,
  wait,
} from "@/test/runner";

const NO_TONE = "The last tone couldn't play.";
const NO_VOICE = /^The voice is missing/;

function fail() {
  throw new Error("No such thing");
}

afterEach(() => jest.restoreAllMocks());

async function switchOff(name) {
  await tap("Back");
  await openSettings();
  await tap(name, "switch");
  await tap("Back");
  await tap(/^Return to workout/);
}

test("if no player can be made, the app keeps time, and the Timer says so while sound is on", async () => {
  phone.bridge.fail("createAudioPlayer", "throws");
  await openApp();
  await startNextWorkout();
  await wait(10 * SECOND);
  expect(screen.getByRole("timer")).toHaveTextContent("4:50");
  expect(screen.getByText(NO_TONE)).toBeOnTheScreen();
  expect([screen.queryByText(NO_VOICE), phone.noticed("words")[0]]).toEqual([
    null,
    "Start walking",
  ]);
  await switchOff("Sound cues");
  expect(screen.queryByText(NO_TONE)).toBeNull();
});

describe("the notice that the voice is missing", () => {
  const notice = () => screen.queryByText(NO_VOICE);

  /** Whether it showed at any time from now until then. */
  async function showsWithin(ms) {
    for (let passed = 0; passed < ms && !notice(); passed += 500) await wait(500);
    return notice() !== null;
  }

  async function startWithNoVoice() {
    phone.speech.isDead = true;
    await openApp();
    await startNextWorkout();
    await wait(MINUTE);
    expect(notice()).toBeOnTheScreen();
  }

  test("stands while there is no speech engine, until the voice is switched off", async () => {
    await startWithNoVoice();
    await switchOff("Voice prompts");
    expect(notice()).toBeNull();
  });

  test.each([
    ["by itself", () => wait(20 * SECOND)],
    [
      "sooner on a return from the phone's settings",
      () => pocketFor(20 * SECOND).then(() => wait(4 * SECOND)),
    ],
  ])("goes without a word once the engine works, %s", async (_, letTimePass) => {
    await startWithNoVoice();
    phone.speech.isDead = false;
    await letTimePass();
    expect([notice(), phone.noticed("words")]).toEqual([null, []]);
  });

  test("does not come for a voice that needs 8 s to wake", async () => {
    await openApp();
    phone.speech.wakesAt = 8 * SECOND;
    await startNextWorkout();
    expect(await showsWithin(15 * SECOND)).toBe(false);
    expect(phone.noticed("words")[0]).toBe("Start walking");
  });

  test("does not come in a call, or after it", async () => {
    await openApp();
    phone.beginCall();
    await startNextWorkout();
    expect(await showsWithin(15 * SECOND)).toBe(false);
    await tap("Pause");
    expect(await showsWithin(15 * SECOND)).toBe(false);
    await onPhone(() => phone.endCall());
    expect(await showsWithin(15 * SECOND)).toBe(false);
  });
});

test("a quiet notification that fails leaves no banner", async () => {
  await openApp();
  await startNextWorkout();
  await onPhone(phone.lock);
  await wait(4 * MINUTE);
  phone.bridge.fail("schedule", "throws", 1);
  await wait(MINUTE + SECOND);
  await onPhone(phone.unlock);
  expect(phone.bridge.faulted).toEqual(["schedule"]);
  expect(screen.queryByText(/^Background cues are off/)).toBeNull();
});

test("the banner for a tone goes without a sound once one can play", async () => {
  phone.bridge.fail("play", "throws");
  await openApp();
  await startNextWorkout();
  expect(screen.getByText(NO_TONE)).toBeOnTheScreen();
  await wait(MINUTE);
  expect(screen.getByText(NO_TONE)).toBeOnTheScreen();
  await tap("Pause");
  phone.bridge.recover();
  await wait(9 * SECOND);
  expect([screen.queryByText(NO_TONE), phone.noticed("tone")]).toEqual([null, []]);
});

test.each(["setAudioModeAsync", "loadFonts"])(
  "if %s never answers, the app opens and its tones play",
  async (name) => {
    phone.bridge.fail(name, "never answers");
    await openApp();
    await wait(3 * SECOND);
    await startNextWorkout();
    await wait(100);
    expect(phone.noticed("tone")).toEqual(["walk"]);
  },
);

test("a screen that crashes is logged and offers Try again, and the workout goes on", async () => {
  const { error } = console;
  // React reports the crash too.
  jest.spyOn(console, "error").mockImplementation((line) => /^\[couch/.test(line) && error(line));
  await openApp();
  const crash = jest.spyOn(controls, "PauseButton").mockImplementation(fail);
  await startNextWorkout();
  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  expect(phone.warnings).toEqual([expect.stringContaining("show a screen: No such thing")]);

  await wait(5 * MINUTE + 10 * SECOND);
  expect(tonesHeard()).toEqual(["300 run app"]);
  crash.mockRestore();
  await tap("Try again");
  await wait(SECOND);
  expect(screen.getByRole("timer")).toHaveTextContent("0:49");
});
