import { screen } from "@testing-library/react-native";

import * as controls from "@/src/features/timer/components/controls";
import { MINUTE, SECOND, tonesHeard } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import { onPhone, openApp, openSettings, startNextWorkout, tap, wait } from "@/test/runner";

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

test.each([
  ["it is switched off", () => switchOff("Voice prompts")],
  ["it has spoken", () => onPhone(() => (phone.speech.isDead = false)).then(() => tap("Pause"))],
])("with no speech engine, the Timer says that the voice is missing, until %s", async (_, mend) => {
  phone.speech.isDead = true;
  await openApp();
  await startNextWorkout();
  await wait(4 * SECOND);
  expect(screen.getByText(NO_VOICE)).toBeOnTheScreen();
  await mend();
  await wait(SECOND);
  expect(screen.queryByText(NO_VOICE)).toBeNull();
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

test("the banner for a tone goes once one has played", async () => {
  phone.bridge.fail("play", "throws");
  await openApp();
  await startNextWorkout();
  expect(screen.getByText(NO_TONE)).toBeOnTheScreen();
  phone.bridge.recover();
  await tap("Skip interval");
  await wait(100);
  expect(screen.queryByText(NO_TONE)).toBeNull();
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
  const crash = jest.spyOn(controls, "Controls").mockImplementation(fail);
  await startNextWorkout();
  expect(screen.getByRole("heading", { name: "Something went wrong" })).toBeOnTheScreen();
  expect(phone.warnings).toEqual([expect.stringContaining("show a screen: No such thing")]);

  await wait(5 * MINUTE + 10 * SECOND);
  expect(tonesHeard()).toEqual(["300 run app"]);
  crash.mockRestore();
  await tap("Try again");
  expect(screen.getByRole("timer")).toHaveTextContent("0:50");
});
