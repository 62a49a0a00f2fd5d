import palette from "@/src/theme/palette.json";
import { launchAndStart, MINUTE, runLockedUntil, SECOND, tonesHeard } from "@/test/launch";
import { HELD_IN_A_PAUSE, phone } from "@/test/phone/phone";

const NO_CUES = { settings: { voiceOn: false, soundOn: false } };
/** Two at the same moment are felt as one. */
const vibrationTimes = () => [...new Set(phone.log("vibration", MINUTE).map(({ at }) => at))];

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

describe("the lock screen", () => {
  test("names the workout and the interval, in its colour", async () => {
    await runLockedUntil(MINUTE);
    expect(card()).toEqual({
      text: "Warm-up walk / Week 1 · Day 1",
      secondsLeft: 240,
      buttons: ["Pause"],
    });
    await phone.passUntil(7 * MINUTE + 40 * SECOND);
    expect(card()).toMatchObject({ text: "Run 2 of 8 / Week 1 · Day 1", secondsLeft: 50 });
    expect(phone.service.card.android.color).toBe(palette.fixed["run-stage"]);
    // Once for each interval.
    expect(phone.bridge.count(/^displayNotification/)).toBe(4);
  });

  test("keeps Pause in view beside a quiet notification, on Android 16 too", async () => {
    const { state } = await runLockedUntil(5 * MINUTE + 10 * SECOND);
    expect(phone.notifications.onShow.size).toBe(1);
    await press("Pause");
    expect(state.getState().session.state).toBe("paused");
  });

  test("is right again as soon as it is swiped away, in a pause too", async () => {
    await runLockedUntil(5 * MINUTE + 10 * SECOND);
    phone.service.swipeCardAway();
    expect(card().text).toMatch(/^Warm-up walk/);
    await phone.pass(0);
    expect(card()).toMatchObject({ text: "Run 1 of 8 / Week 1 · Day 1", secondsLeft: 50 });

    await press("Pause");
    await phone.pass(10 * MINUTE);
    phone.service.swipeCardAway();
    await phone.pass(0);
    expect(card().buttons).toEqual(["Resume"]);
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
    await phone.pass(SECOND);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
    await phone.passUntil(61 * MINUTE);
    expect(phone.noticed("words", MINUTE)).toEqual(["Paused"]);

    await press("Resume");
    expect(card()).toMatchObject({ secondsLeft: 240, buttons: ["Pause"] });
    await phone.pass(5 * MINUTE + SECOND);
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

  test("through its notification, with sound, voice and Media vibration all off", async () => {
    phone.isMediaVibrationOn = false;
    phone.storage.seed(NO_CUES);
    await runLockedUntil(31 * MINUTE);
    expect(phone.log("vibration", MINUTE).map(({ from }) => from)).toEqual(
      Array(18).fill("notification"),
    );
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

describe("after Back or a swipe-away", () => {
  async function swipeAway({ events }) {
    phone.swipeAway();
    events.emit("unmount");
    await phone.pass(0);
  }

  test("the tones, the voice and the countdown go on", async () => {
    phone.system.isSilenced = true;
    await swipeAway(await runLockedUntil(MINUTE + 1100));
    await phone.passUntil(7 * MINUTE);
    expect(card()).toMatchObject({ text: "Walk 1 of 8 / Week 1 · Day 1", secondsLeft: 30 });
    await phone.passUntil(31 * MINUTE);
    expect(tonesHeard()).toHaveLength(18);
    expect(phone.noticed("words").filter((words) => words === "Start running")).toHaveLength(8);
  });

  test("the next wake takes the wake lock back, even if the app is not told", async () => {
    await runLockedUntil(MINUTE);
    phone.system.hold("the screen", true);
    phone.swipeAway();
    await phone.pass(2500);
    expect(phone.background.isHeld).toBe(true);
  });

  test("between workouts, the next one has its voice", async () => {
    const trainer = await launchAndStart("w01d1");
    trainer.actions.discard();
    await swipeAway(trainer);
    phone.unlock();
    await trainer.startWorkout("w01d1");
    await phone.pass(SECOND);
    expect(phone.noticed("words")).toEqual(["Start walking"]);
  });
});

test("a notification that stands in for a refused tone is not muted by the one before", async () => {
  phone.notifications.mutesWhileOneIsOnShow = true;
  await runLockedUntil(6 * MINUTE - SECOND);
  phone.bridge.fail("play", "throws");
  await phone.pass(5 * SECOND);
  expect(tonesHeard()).toEqual(["300 run app", "360 walk notification"]);
});

describe("the next cue has a voice after an engine that", () => {
  test("failed to start", async () => {
    phone.speech.isDead = true;
    await runLockedUntil(6 * MINUTE - SECOND);
    phone.speech.isDead = false;
    await phone.pass(10 * SECOND);
    expect(phone.noticed("words")).toEqual(["Start walking", "90 seconds"]);
  });

  test("an update has unbound", async () => {
    await runLockedUntil(6 * MINUTE - SECOND);
    phone.speech.breakdown = "unbound";
    await phone.pass(10 * SECOND);
    expect(phone.noticed("words", 6 * MINUTE)).toEqual(["Start walking", "90 seconds"]);
  });
});

test.each(["playing", "paused"])(
  "the earbud's buttons always go to music that is %s",
  async (music) => {
    phone.music.isPaused = music === "paused";
    await runLockedUntil(5 * MINUTE - 2 * SECOND);
    const receivers = new Set();
    while (phone.now() < 5 * MINUTE + 15 * SECOND) {
      await phone.pass(200);
      receivers.add(phone.audio.earbudButtonsGoTo);
    }
    expect([...receivers]).toEqual(["music"]);
  },
);
