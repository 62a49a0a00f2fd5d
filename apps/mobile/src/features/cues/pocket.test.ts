import { formatDuration, PLAN } from "@couch-10k/plan";

import { launch, launchAndStart, MINUTE, SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import { IS_ANDROID } from "@/test/phone/system";

/** The interval ends of a workout, worked out from the plan alone. */
function endsOf({ intervals }) {
  let at = 0;
  return intervals.map(({ seconds }, index) => {
    at += seconds * SECOND;
    const next = intervals[index + 1];
    if (!next) return { at, tone: "finish", words: "Workout complete", text: /^Workout complete/ };
    const length = formatDuration(next.seconds);
    return next.kind === "run"
      ? { at, tone: "run", words: "Start running", text: `Run: Run for ${length}` }
      : { at, tone: "walk", words: "Start walking", text: `Walk: Walk for ${length}` };
  });
}

function expectOnTime(events, dueTimes, allowedMs) {
  expect(events).toHaveLength(dueTimes.length);
  const lateness = events.map(({ at }, index) => at - dueTimes[index]);
  expect(Math.min(...lateness)).toBeGreaterThanOrEqual(0);
  expect(Math.max(...lateness)).toBeLessThanOrEqual(allowedMs);
}

const toneSources = (since = 1) =>
  phone.log("tone", since).map(({ what, from }) => `${what} ${from}`);

test.each(PLAN)("$id, locked and on silent, gives every cue once and on time", async (workout) => {
  phone.system.isSilenced = true;
  const trainer = await launchAndStart(workout.id);
  await phone.pass(2 * SECOND);
  phone.lock();
  const ends = endsOf(workout);
  const times = ends.map(({ at }) => at);
  const total = times.at(-1);
  await phone.pass(total + 10 * SECOND);

  expect(phone.noticed("tone")).toEqual(["walk", ...ends.map(({ tone }) => tone)]);
  expectOnTime(phone.log("tone"), [0, ...times], 300);
  expect(phone.noticed("notification")).toEqual(
    ends.map(({ text }) => expect.stringMatching(text)),
  );
  expectOnTime(phone.log("notification"), times, 0);

  const isRemark = ({ what }) => /Halfway|minute/.test(what);
  const orders = phone.log("words", SECOND).filter((event) => !isRemark(event));
  expect(orders.map(({ what }) => what)).toEqual(ends.map(({ words }) => words));
  // The words follow their half-second tone.
  expectOnTime(
    orders,
    times.map((at) => at + 500),
    300,
  );

  const remarks = phone.log("words").filter(isRemark);
  expect(remarks.map(({ what }) => what)).toEqual([
    "Halfway through the workout",
    "Halfway through the cool-down",
    "One minute left",
  ]);
  const behindOrder = times.includes(total / 2) ? 1700 : 0;
  expectOnTime(remarks, [total / 2 + behindOrder, total - 150 * SECOND, total - MINUTE], 300);

  expect(phone.storage.read("completions")).toHaveProperty(workout.id);
  expect(phone.audio.wasMusicDisturbed).toBe(false);
  expect(phone.leftovers).toEqual([expect.stringMatching(`:${total}$`)]);
  phone.unlock();
  trainer.actions.closeSummary();
  await phone.pass(0);
  expect(phone.leftovers).toEqual([]);
});

describe.each(["granted", "denied"])("with permission %s", (permission) => {
  describe.each([
    { voiceOn: true, soundOn: true },
    { voiceOn: true, soundOn: false },
    { voiceOn: false, soundOn: true },
    { voiceOn: false, soundOn: false },
  ])("voice $voiceOn and sound $soundOn", (settings) => {
    const { voiceOn, soundOn } = settings;

    test.each(["in the hand", "locked"])("%s", async (where) => {
      phone.notifications.permission = permission;
      phone.storage.seed({ settings });
      await launchAndStart("w01d1");
      await phone.pass(2 * SECOND);
      if (where === "locked") phone.lock();
      await phone.pass(6 * MINUTE);

      const since = 2 * SECOND;
      const isNotified = where === "locked" && permission === "granted";
      const pulses = where === "in the hand" && !voiceOn && !soundOn ? Array(7).fill("heavy") : [];
      expect(phone.noticed("tone", since)).toEqual(soundOn ? ["run", "walk"] : []);
      expect(phone.noticed("words", since)).toEqual(
        voiceOn ? ["Start running", "Start walking"] : [],
      );
      expect(phone.noticed("notification")).toHaveLength(isNotified ? 2 : 0);
      expect(phone.noticed("vibration", since)).toEqual(
        isNotified && !soundOn ? ["Run", "Walk"] : pulses,
      );
      expect(phone.audio.playing).toEqual(voiceOn || soundOn ? ["heartbeat"] : []);
    });
  });
});

test("a change of settings applies to the live workout at once", async () => {
  phone.storage.seed({ settings: { voiceOn: false, soundOn: false } });
  const { actions } = await launchAndStart("w01d1");
  actions.changeSettings({ soundOn: true });
  await phone.pass(SECOND);
  phone.lock();
  await phone.pass(5 * MINUTE);
  phone.unlock();
  actions.changeSettings({ soundOn: false });
  await phone.pass(SECOND);
  expect(phone.audio.playing).toEqual([]);
  phone.lock();
  await phone.pass(MINUTE);
  expect(toneSources()).toEqual(["run app"]);
  expect(phone.log("vibration").at(-1)).toMatchObject({ what: "Walk", from: "notification" });
});

test("Start, Resume and Skip cue the current interval, and nothing does while paused", async () => {
  const { actions } = await launchAndStart("w05d3");
  for (const action of ["skip", "pause", "skip", "resume", "skip"]) {
    await phone.pass(3 * SECOND);
    actions[action]();
  }
  await phone.pass(10 * SECOND);
  expect(phone.noticed("tone")).toEqual(["walk", "run", "walk", "finish"]);
  expect(phone.noticed("words")).toEqual([
    "Start walking",
    "Start running",
    "Start walking",
    "Workout complete",
  ]);
  expect(phone.leftovers).toEqual([]);
});

test("a Pause between the tone and the words calls the words off", async () => {
  const { actions } = await launchAndStart("w01d1");
  await phone.pass(5 * MINUTE + 100);
  actions.pause();
  await phone.pass(MINUTE);
  expect(phone.noticed("words", SECOND)).toEqual([]);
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

test("the track outlasts the finish cue, and a new Start calls its deadline off", async () => {
  const trainer = await launchAndStart("w05d3");
  await phone.pass(30 * MINUTE + 2500);
  expect(phone.audio.playing).toEqual(["heartbeat"]);
  trainer.actions.closeSummary();
  await trainer.startWorkout("w01d1");
  phone.lock();
  await phone.pass(5 * MINUTE + SECOND);
  expect(toneSources().at(-1)).toBe("run app");
});

test("each notification is dismissed before the next arrives", async () => {
  await launchAndStart("w01d1");
  phone.lock();
  await phone.pass(5 * MINUTE + 30 * SECOND);
  expect(phone.notifications.onShow.size).toBe(1);
  await phone.pass(29 * SECOND);
  expect(phone.notifications.onShow.size).toBe(0);
});

test("a notification due just after the lock is still shown", async () => {
  phone.storage.seed({ settings: { voiceOn: false, soundOn: false } });
  await launchAndStart("w01d1");
  await phone.pass(5 * MINUTE - 200);
  phone.lock();
  await phone.pass(SECOND);
  expect(phone.noticed("vibration", MINUTE)).toEqual(["Run"]);
});

test("only Android's lock screen names the interval and when it ends", async () => {
  await launchAndStart("w01d1");
  const endsAt = new Date(Date.now() + 6 * MINUTE).toLocaleTimeString();
  phone.lock();
  await phone.pass(5 * MINUTE + SECOND);
  const card = { title: `Run until ${endsAt}`, artist: "Week 1 · Day 1" };
  expect(phone.audio.lockScreen).toEqual(IS_ANDROID ? card : null);
});

test("the permission prompt costs no warm-up, comes once, and leaves the pocket cues working", async () => {
  Object.assign(phone.notifications, { permission: "undetermined", promptMs: 8 * SECOND });
  phone.system.isSilenced = true;
  const trainer = await launchAndStart("w01d1");
  void trainer.startWorkout("w01d1");
  await phone.pass(9 * SECOND);
  expect(trainer.state.getState().elapsedSec).toBe(1);
  expect(phone.notifications.promptCount).toBe(1);
  expect(phone.storage.read("session").scheduledNotificationIds).toEqual([
    ...phone.notifications.pending.keys(),
  ]);
  expect(phone.notifications.pending.size).toBe(18);
  phone.lock();
  await phone.pass(5 * MINUTE);
  expect(toneSources()).toEqual(["walk app", "run app"]);
});
