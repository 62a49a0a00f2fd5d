import { screen } from "@testing-library/react-native";

import * as cues from "@/src/features/cues/start-cues";
import * as controls from "@/src/features/timer/components/controls";
import { MINUTE, SECOND, tonesHeard } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import { openApp, startNextWorkout, tap, wait } from "@/test/runner";

const NO_CUES = "Cues couldn't play. The timer still runs.";

function fail() {
  throw new Error("No such thing");
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ["no player can be made", () => phone.bridge.fail("createAudioPlayer", "throws")],
  ["the cues cannot start at all", () => jest.spyOn(cues, "startCues").mockImplementation(fail)],
])("if %s, the app opens and keeps time, and the Timer says so", async (_, breakIt) => {
  breakIt();
  await openApp();
  await startNextWorkout();
  await wait(MINUTE);
  expect(screen.getByRole("timer")).toHaveTextContent("4:00");
  expect(screen.getByText(NO_CUES)).toBeOnTheScreen();
  expect(phone.warnings).not.toEqual([]);
});

test("the Timer stops saying so once a tone has played", async () => {
  phone.bridge.fail("play", "throws");
  await openApp();
  await startNextWorkout();
  expect(screen.getByText(NO_CUES)).toBeOnTheScreen();
  phone.bridge.recover();
  await tap("Skip interval");
  expect(screen.queryByText(NO_CUES)).toBeNull();
});

test.each(["setAudioModeAsync", "loadFonts"])(
  "if %s never answers, the app opens and its tones play",
  async (name) => {
    phone.bridge.fail(name, "never answers");
    await openApp();
    await wait(3 * SECOND);
    await startNextWorkout();
    expect(phone.noticed("tone")).toEqual(["walk"]);
  },
);

test("a screen that crashes is logged and offers Try again, and the workout goes on", async () => {
  jest.spyOn(console, "error").mockImplementation(() => {});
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
