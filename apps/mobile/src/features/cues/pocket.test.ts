import { PLAN } from "@couch-10k/plan";
import { cueTimeline, intervalCue } from "@couch-10k/timer";

import { endsOf } from "@/test/fixtures/interval-ends";
import { launch, launchAndStart, MINUTE, runLockedUntil, SECOND, tonesHeard } from "@/test/launch";
import { HELD_IN_A_PAUSE, phone } from "@/test/phone/phone";
import { TONE_MS } from "@/test/phone/player";
import { speakingMs } from "@/test/phone/speech-engine";
import { IS_ANDROID } from "@/test/phone/system";

const ORDERS = /^(Start running|Start walking|Workout complete)$/;
const orders = (since = SECOND) =>
  phone.log("words", since).filter(({ what }) => ORDERS.test(what));
const NO_CUES = { settings: { voiceOn: false, soundOn: false } };

function expectOnTime(events, dueTimes, allowedMs = 50) {
  expect(events).toHaveLength(dueTimes.length);
  const lateness = events.map(({ at }, index) => at - dueTimes[index]);
  expect(Math.min(...lateness)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...lateness)).toBeLessThanOrEqual(allowedMs);
}

test.each(PLAN)(
  "$id, locked, on silent and over music, gives every cue once and on time",
  async (workout) => {
    phone.system.isSilenced = true;
    const trainer = await launchAndStart(workout.id);
    await phone.pass(2 * SECOND);
    phone.lock();
    const ends = endsOf(workout);
    const times = ends.map(({ at }) => at);
    const total = times.at(-1);
    await phone.pass(total + 10 * SECOND);

    expect(phone.noticed("tone")).toEqual(["walk", ...ends.map(({ tone }) => tone)]);
    expectOnTime(phone.log("tone"), [0, ...times]);
    expect(phone.noticed("notification")).toEqual(ends.map(({ text }) => text));
    expectOnTime(phone.log("notification"), times);
    expect(orders().map(({ what }) => what)).toEqual(ends.map(({ words }) => words));
    // The words follow their half-second tone.
    expectOnTime(
      orders(),
      times.map((at) => at + 500),
    );

    const spokenAt = phone.log("words").map(({ at }) => at);
    const silences = spokenAt.slice(1).map((at, index) => at - spokenAt[index]);
    expect(Math.max(...silences)).toBeLessThanOrEqual(5 * MINUTE);
    expect(phone.noticed("words").filter((words) => /Halfway|^One minute/.test(words))).toEqual([
      "Halfway through the workout",
      `Halfway through the ${workout.isEvent ? "last 5 minutes" : "cool-down"}`,
      "One minute left",
    ]);
    expect(phone.speech.cutShort).toEqual([]);
    // The runner has a podcast on.
    const spokenMs = phone.noticed("words").reduce((sum, words) => sum + speakingMs(words), 0);
    expect(spokenMs).toBeLessThan(75 * SECOND);
    const script = [intervalCue(workout, 0), ...cueTimeline(workout)].flatMap((cue) => cue.phrases);
    expect(phone.noticed("words")).toEqual(script);

    expectOnTime(phone.log("vibration"), times);
    // Start's own cue does not wait for the dip.
    const drowned = [
      ...phone.log("tone", SECOND).filter(({ at }) => !phone.music.wasLow(at, at + TONE_MS)),
      ...phone
        .log("words")
        .filter(({ at, what }) => !phone.music.wasLow(at, at + speakingMs(what))),
    ];
    expect([drowned, phone.music.isUp]).toEqual([[], true]);

    expect(phone.storage.read("completions")).toHaveProperty(workout.id);
    expect([phone.music.wasStopped, phone.warnings]).toEqual([false, []]);
    expect(phone.leftovers).toEqual([expect.stringContaining(`:${total}`)]);
    phone.unlock();
    trainer.actions.closeSummary();
    await phone.pass(0);
    expect(phone.leftovers).toEqual([]);
  },
);

describe.each(["granted", "denied"])("with permission %s", (permission) => {
  describe.each([
    { voiceOn: true, soundOn: true },
    { voiceOn: true, soundOn: false },
    { voiceOn: false, soundOn: true },
    { voiceOn: false, soundOn: false },
  ])("voice $voiceOn and sound $soundOn", (settings) => {
    const { voiceOn, soundOn } = settings;
    const isAudible = voiceOn || soundOn;

    test.each(["in the hand", "locked"])("%s", async (where) => {
      phone.permission.state = permission;
      phone.storage.seed({ settings });
      await launchAndStart("w01d1");
      await phone.pass(2 * SECOND);
      if (where === "locked") phone.lock();
      await phone.pass(6 * MINUTE + 5 * SECOND);

      const since = 2 * SECOND;
      const isNotified = where === "locked" && permission === "granted";
      const vibrations = {
        "in the hand": isAudible ? 0 : 7,
        locked: (IS_ANDROID ? 2 : 0) + (isNotified && !(IS_ANDROID && isAudible) ? 2 : 0),
      };
      expect(phone.noticed("tone", since)).toEqual(soundOn ? ["run", "walk"] : []);
      expect(orders().map(({ what }) => what)).toEqual(
        voiceOn ? ["Start running", "Start walking"] : [],
      );
      expect(phone.noticed("notification")).toHaveLength(isNotified ? 2 : 0);
      expect(phone.noticed("vibration", since)).toHaveLength(vibrations[where]);
      expect(phone.audio.playing).toEqual(isAudible && !IS_ANDROID ? ["heartbeat"] : []);
    });
  });
});

test("a locked 10K wakes JS fewer than 6,000 times", async () => {
  await launchAndStart("w12d3");
  phone.lock();
  await phone.pass(81 * MINUTE);
  expect(tonesHeard()).toEqual(["300 run app", "4500 walk app", "4800 finish app"]);
  expect(phone.system.wakeUps).toBeLessThan(6000);
});

test("with the volume at zero, a locked phone vibrates at each boundary", async () => {
  phone.audio.isVolumeAtZero = true;
  phone.system.isSilenced = true;
  await runLockedUntil(31 * MINUTE);
  expect([phone.noticed("tone"), phone.noticed("words")]).toEqual([[], []]);
  expectOnTime(
    phone.log("vibration"),
    endsOf(PLAN[0]).map(({ at }) => at),
  );
});

test("a change of settings applies to the live workout at once", async () => {
  phone.storage.seed(NO_CUES);
  const { actions } = await launchAndStart("w01d1");
  actions.changeSettings({ soundOn: true });
  await phone.pass(SECOND);
  phone.lock();
  await phone.pass(5 * MINUTE);
  phone.unlock();
  actions.changeSettings({ soundOn: false });
  await phone.pass(SECOND);
  expect(phone.audio.playing).toEqual([]);
  phone.kill();
  await phone.pass(MINUTE);
  expect(tonesHeard()).toEqual(["300 run app"]);
  expect(phone.log("vibration").at(-1)).toMatchObject({ what: "Walk", from: "notification" });
});

test("Start, Resume, Skip and Undo cue the current interval, and nothing does while paused", async () => {
  const { actions } = await launchAndStart("w05d3");
  for (const action of ["skip", "undoSkip", "skip", "pause", "skip", "resume", "skip"]) {
    await phone.pass(3 * SECOND);
    actions[action]();
  }
  await phone.pass(10 * SECOND);
  expect(phone.noticed("tone")).toEqual(["walk", "run", "walk", "run", "walk", "finish"]);
  expect(phone.leftovers).toEqual([]);
});

test("a finish by Skip in a pause has its cue", async () => {
  const { actions } = await launchAndStart("w05d3");
  for (const action of ["pause", "skip", "skip", "skip"]) {
    await phone.pass(10 * SECOND);
    actions[action]();
  }
  await phone.pass(10 * SECOND);
  expect(tonesHeard()).toEqual(["40 finish app"]);
  expect(phone.noticed("words", 20 * SECOND)).toEqual(["Workout complete", "Well done"]);
  expect(phone.leftovers).toEqual([]);
});

test("nothing plays outside a workout, and players are made once", async () => {
  const trainer = await launch();
  await phone.pass(MINUTE);
  expect([phone.system.perceived, phone.leftovers]).toEqual([[], []]);
  for (const { id } of PLAN.slice(0, 10)) {
    await trainer.startWorkout(id);
    await phone.pass(SECOND);
    trainer.actions.discard();
  }
  expect(phone.audio.players).toHaveLength(4);
});

test("the app is kept alive until the last word, and no longer", async () => {
  const isHeld = () => (IS_ANDROID ? phone.background.isHeld : phone.audio.playing.length > 0);
  await runLockedUntil(30 * MINUTE);
  while (isHeld()) await phone.pass(10);
  expect(phone.noticed("words").at(-1)).toBe("Well done");
  expectOnTime([{ at: phone.now() }], [phone.speech.lastEndedAt]);
});

test("Done and a new Start, while the last words are spoken, leave the pocket cues working", async () => {
  phone.system.isSilenced = true;
  const trainer = await launchAndStart("w05d3");
  await phone.pass(30 * MINUTE + 700);
  trainer.actions.closeSummary();
  await phone.pass(0);
  expect(phone.speech.cutShort).toEqual([]);
  await trainer.startWorkout("w01d1");
  await phone.pass(2 * SECOND);
  phone.lock();
  await phone.pass(5 * MINUTE);
  expect(tonesHeard().at(-1)).toBe("2100 run app");
});

test("Pause lets go of everything but Android's card", async () => {
  const { actions } = await launchAndStart("w01d1");
  await phone.pass(MINUTE);
  actions.pause();
  await phone.pass(SECOND);
  expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
});

test("a return to the app leaves the notifications alone", async () => {
  await runLockedUntil(MINUTE);
  phone.unlock();
  await phone.pass(SECOND);
  expect(phone.bridge.count(/^(schedule|cancel|dismiss)/, MINUTE)).toBe(0);
});

test("each notification is dismissed before the next arrives", async () => {
  await runLockedUntil(5 * MINUTE + 30 * SECOND);
  expect(phone.notifications.onShow.size).toBe(1);
  await phone.pass(29 * SECOND);
  expect(phone.notifications.onShow.size).toBe(0);
});

test.each([200, 1500])("a lock %i ms before a boundary still leaves its vibration", async (ms) => {
  phone.storage.seed(NO_CUES);
  await launchAndStart("w01d1");
  await phone.pass(5 * MINUTE - ms);
  phone.lock();
  await phone.pass(10 * SECOND);
  expect(new Set(phone.log("vibration", MINUTE).map(({ at }) => at))).toEqual(
    new Set([5 * MINUTE]),
  );
});

test("the engine sleeps through a toast and its own reports, and cues with the store's tick", async () => {
  const { actions } = await launchAndStart("w01d1");
  await phone.pass(10 * SECOND);
  // Were it woken now, it would find this boundary due.
  phone.moveClock(290 * SECOND);
  actions.showToast("Hello");
  actions.recordNotifications([]);
  actions.reportCueHealth({ toneFailed: true });
  expect(phone.bridge.count(/^play/, 10 * SECOND)).toBe(0);
  actions.tick();
  // On Android the quiet track plays too.
  expect(phone.bridge.count(/^play/, 10 * SECOND)).toBe(IS_ANDROID ? 2 : 1);
});
