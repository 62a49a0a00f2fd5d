import { launch, launchAndStart, MINUTE, runLockedUntil, SECOND, tonesHeard } from "@/test/launch";
import { HELD_IN_A_PAUSE, phone } from "@/test/phone/phone";

const NO_CUES = { settings: { voiceOn: false, soundOn: false } };
const vibrationTimes = () => phone.log("vibration", MINUTE).map(({ at }) => at);

function card() {
  const { title, body, android } = phone.service.card;
  const countsDown = android.showChronometer && android.chronometerDirection === "down";
  return {
    text: `${title} / ${body}`,
    secondsLeft: countsDown ? Math.round((android.timestamp - Date.now()) / SECOND) : null,
    buttons: android.actions?.map((action) => action.title),
  };
}

async function press(button) {
  phone.service.press(button);
  await phone.pass(0);
}

test("nothing plays between cues, so the earbud's buttons stay with the music", async () => {
  await runLockedUntil(SECOND);
  for (let second = 2; second < 480; second += 1) {
    await phone.passUntil(second * SECOND + 100);
    const isAtBoundary = [300, 360, 450].includes(second);
    expect(phone.audio.earbudButtonsGoTo).toBe(isAtBoundary ? "app" : "music");
  }
});

test("the music is never left low, even by a workout that ends in a call", async () => {
  await runLockedUntil(29 * MINUTE);
  phone.beginCall();
  await phone.pass(5 * MINUTE);
  phone.endCall();
  await phone.pass(SECOND);
  expect([phone.audio.focus, phone.audio.wasMusicDisturbed]).toEqual(["none", false]);
});

describe("the lock screen", () => {
  test("names the workout and the interval, and is drawn once for each", async () => {
    await runLockedUntil(MINUTE);
    expect(card()).toEqual({
      text: "Warm-up walk / Week 1 · Day 1",
      secondsLeft: 240,
      buttons: ["Pause"],
    });
    await phone.passUntil(7 * MINUTE + 40 * SECOND);
    expect(card()).toMatchObject({ text: "Run 2 of 8 / Week 1 · Day 1", secondsLeft: 50 });
    expect(phone.bridge.calls.filter(({ name }) => name === "displayNotification")).toHaveLength(4);
  });

  test("pauses, with no wake lock, and resumes an hour later", async () => {
    phone.system.isSilenced = true;
    await runLockedUntil(MINUTE);
    await press("Pause");
    expect(card()).toEqual({
      text: "Paused · Warm-up walk, 4:00 left / Week 1 · Day 1",
      secondsLeft: null,
      buttons: ["Resume"],
    });
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
    await phone.pass(60 * MINUTE);
    expect(phone.noticed("words", MINUTE)).toEqual(["Paused"]);

    await press("Resume");
    expect(card()).toMatchObject({ secondsLeft: 240, buttons: ["Pause"] });
    await phone.pass(5 * MINUTE);
    expect(tonesHeard()).toEqual(["3660 walk app", "3900 run app", "3960 walk app"]);
  });

  test("holds the wake lock in a pause no longer than a cancel's deadline", async () => {
    await runLockedUntil(MINUTE);
    phone.bridge.fail("cancel", "never answers");
    await press("Pause");
    await phone.pass(3 * SECOND);
    for (let second = 0; second < 30; second += 1) {
      expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
      phone.system.stir();
      await phone.pass(SECOND);
    }
  });

  test("has buttons that work from the shade, with the app in front", async () => {
    const { state } = await launchAndStart("w01d1");
    await phone.pass(SECOND);
    await press("Pause");
    expect(state.getState().session.state).toBe("paused");
  });
});

describe("a boundary in the pocket vibrates", () => {
  test("with the default settings, differently for run and walk", async () => {
    phone.system.isSilenced = true;
    await runLockedUntil(8 * MINUTE);
    const [run, walk, runAgain] = phone.noticed("vibration");
    expect(vibrationTimes()).toEqual([300_000, 360_000, 450_000]);
    expect([run === runAgain, run === walk]).toEqual([true, false]);
  });

  test("to its end at the finish, before the service is let go", async () => {
    phone.storage.seed({ settings: { voiceOn: false, soundOn: true } });
    await runLockedUntil(30 * MINUTE + 1400);
    expect(phone.service.card.title).toBe("Workout complete");
  });

  test("on Silent with sound and voice off, at all 18", async () => {
    phone.system.isSilenced = true;
    phone.storage.seed(NO_CUES);
    await runLockedUntil(31 * MINUTE);
    expect(vibrationTimes()).toHaveLength(18);
  });

  test.each([
    ["with the service", false],
    ["without it", true],
  ])("once and on time after a glance 1 s before it, %s", async (_, failsSilently) => {
    phone.storage.seed(NO_CUES);
    phone.service.failsSilently = failsSilently;
    await runLockedUntil(5 * MINUTE - SECOND);
    phone.unlock();
    await phone.pass(100);
    phone.lock();
    await phone.pass(10 * SECOND);
    expect(vibrationTimes()).toEqual([300_000]);
  });
});

describe("after a swipe-away", () => {
  async function swipeAway({ events }) {
    phone.swipeAway();
    events.emit("unmount");
    await phone.pass(0);
  }

  test("the tones and the countdown go on", async () => {
    phone.system.isSilenced = true;
    await swipeAway(await runLockedUntil(MINUTE + 1100));
    await phone.passUntil(7 * MINUTE);
    expect(card()).toMatchObject({ text: "Walk 1 of 8 / Week 1 · Day 1", secondsLeft: 30 });
    await phone.passUntil(31 * MINUTE);
    expect(tonesHeard()).toHaveLength(18);
    expect(phone.noticed("words", MINUTE)).toEqual([]);
  });

  test("the next wake takes the wake lock back, even if the app is not told", async () => {
    await runLockedUntil(MINUTE);
    phone.system.hold("the screen", true);
    phone.swipeAway();
    await phone.pass(2500);
    expect(phone.service.isLockHeld).toBe(true);
  });

  test("the voice is revived once the workout is over and saved, and not before", async () => {
    const trainer = await runLockedUntil(MINUTE);
    await swipeAway(trainer);
    phone.unlock();
    await phone.passUntil(31 * MINUTE);
    phone.storage.faultOf = () => "throws";
    trainer.actions.closeSummary();
    await phone.pass(MINUTE);
    expect(phone.reloadCount).toBe(0);

    phone.storage.recover();
    await phone.pass(MINUTE);
    expect([phone.reloadCount, phone.leftovers]).toEqual([1, []]);
    await launchAndStart("w01d2");
    await phone.pass(SECOND);
    expect(phone.noticed("words", 31 * MINUTE)).toEqual(["Start walking"]);
  });

  test("between workouts, the voice is revived when the app is next opened", async () => {
    await swipeAway(await launch());
    await phone.pass(MINUTE);
    expect(phone.reloadCount).toBe(0);
    phone.unlock();
    await phone.pass(SECOND);
    expect(phone.reloadCount).toBe(1);
  });
});

describe("without the service, the workout starts and the notifications cue", () => {
  test.each([
    ["when it is refused", () => phone.bridge.fail("displayNotification", "throws")],
    ["when it answers and does not start", () => (phone.service.failsSilently = true)],
    ["in Expo Go", () => (phone.service.isExpoGo = true)],
  ])("%s", async (_, breakService) => {
    breakService();
    const { state } = await runLockedUntil(7 * MINUTE);
    // An alarm may also wake the app, which then gives the same tone at the same moment.
    expect(tonesHeard().filter((tone) => tone !== "300 run app")).toEqual([
      "300 run notification",
      "360 walk notification",
    ]);
    phone.unlock();
    await phone.pass(31 * SECOND);
    expect(tonesHeard().at(-1)).toBe("450 run app");
    expect(state.getState()).toMatchObject({ elapsedSec: 451, isReadyForPocket: false });
  });
});

test("both libraries can be imported where they have no native module, as in Expo Go", () => {
  const { default: timer } = jest.requireActual("react-native-background-timer");
  const { default: notifee } = jest.requireActual("react-native-notify-kit");
  expect(() => timer.start()).toThrow();
  expect(() => notifee.stopForegroundService()).toThrow();
});

test.each([0, 300, 900])("End, and Start %i ms later, leave a working service", async (ms) => {
  phone.system.isSilenced = true;
  const trainer = await launchAndStart("w01d1");
  await phone.pass(MINUTE);
  trainer.actions.discard();
  await phone.pass(ms);
  await trainer.startWorkout("w01d2");
  await phone.pass(1100);
  phone.lock();
  await phone.pass(5 * MINUTE);
  expect(card().text).toBe("Run 1 of 8 / Week 1 · Day 2");
  expect([tonesHeard().at(-1), phone.service.openTasks]).toEqual(["360 run app", 1]);
});

test("End before the service is up, and Start again, leave a working service and no task", async () => {
  phone.system.isSilenced = true;
  const { actions } = await launchAndStart("w01d1");
  actions.discard();
  await phone.pass(100);
  actions.start("w01d1");
  await phone.pass(3 * SECOND);
  phone.lock();
  await phone.pass(5 * MINUTE);
  expect([tonesHeard(), phone.service.openTasks]).toEqual([["300 run app"], 1]);
});

test.each([
  ["discard", MINUTE],
  ["discard", 100],
  ["markComplete", MINUTE],
  ["resetAll", MINUTE],
])("nothing outlives a %s after %i ms", async (action, ms) => {
  const { actions } = await launchAndStart("w01d1");
  await phone.pass(ms);
  actions[action]();
  await phone.pass(3 * SECOND);
  expect(phone.leftovers).toEqual([]);
});

test("with notifications refused, the service still carries the cues", async () => {
  phone.permission.state = "denied";
  await runLockedUntil(7 * MINUTE);
  expect(tonesHeard()).toEqual(["300 run app", "360 walk app"]);
});

test("a notification that stands in for a refused tone is not muted by the one before", async () => {
  phone.notifications.mutesWhileOneIsOnShow = true;
  await runLockedUntil(6 * MINUTE - SECOND);
  phone.bridge.fail("play", "throws");
  await phone.pass(5 * SECOND);
  expect(tonesHeard()).toEqual(["300 run app", "360 walk notification"]);
});
