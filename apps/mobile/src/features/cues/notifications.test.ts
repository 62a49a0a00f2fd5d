import {
  expectEveryToneOnce,
  launch,
  launchAndStart,
  MINUTE,
  runLockedUntil,
  SECOND,
  tonesHeard,
} from "@/test/launch";
import { HELD_IN_A_PAUSE, phone } from "@/test/phone/phone";

const NOTIFICATION_CALLS = /^(schedule|cancel|dismiss)/;

test("calls that are served one at a time are each made once, and none sounds in a pause", async () => {
  const { actions } = await launch();
  await phone.pass(SECOND);
  phone.bridge.serveInTurn(NOTIFICATION_CALLS, 150);
  for (const [action, thenMs] of [
    ["start", 10 * SECOND],
    ["skip", 3 * MINUTE],
    ["pause", 0],
  ]) {
    actions[action]("w01d1");
    await phone.pass(thenMs);
  }
  const pausedAt = phone.now();
  phone.lock();
  await phone.pass(30 * MINUTE);
  // 18 are placed and cancelled, and then 17. A sweep follows the cancels that were slow.
  expect(phone.bridge.count(NOTIFICATION_CALLS, SECOND)).toBe(2 * 18 + 2 * 17 + 2);
  expect([phone.log("tone", pausedAt), phone.leftovers]).toEqual([[], HELD_IN_A_PAUSE]);
});

test("after a Reset, a boundary that was withdrawn has its notification again", async () => {
  const { actions } = await launchAndStart("w01d1");
  await phone.pass(5 * MINUTE - SECOND);
  actions.resetTimer();
  await phone.pass(SECOND);
  actions.resume();
  await phone.pass(SECOND);
  phone.kill();
  await phone.pass(5 * MINUTE);
  expect(tonesHeard().at(-1)).toBe("600 run notification");
});

test("an old set is kept until the new one is in, though cancelling is the quicker", async () => {
  const { actions } = await launchAndStart("w01d1");
  phone.bridge.latencyMs = (name) => (name === "schedule" ? 500 : 0);
  actions.skip();
  await phone.pass(400);
  expect(phone.notifications.pending.size).toBe(18);
  await phone.pass(200);
  expect(phone.notifications.pending.size).toBe(17);
});

describe("when the notifications fail", () => {
  test.each([
    [["dismiss"], 0],
    [["dismiss", "dismissAll"], 14],
  ])("at every %j, five pauses and a Discard leave %i calls a minute", async (names, count) => {
    const { actions } = await runLockedUntil(5 * MINUTE);
    for (const name of names) phone.bridge.fail(name, "throws");
    for (const action of [...Array(5).fill(["pause", "resume"]).flat(), "discard"]) {
      await phone.pass(MINUTE);
      phone.unlock();
      actions[action]();
      phone.lock();
    }
    phone.unlock();
    await phone.pass(3 * MINUTE);
    expect(phone.bridge.count(NOTIFICATION_CALLS, phone.now() - MINUTE)).toBe(count);
    expect(phone.notifications.pending.size).toBe(0);
  });

  test("by one that stands in for a tone answering late, it is not posted twice", async () => {
    await launchAndStart("w01d1");
    await phone.pass(5 * MINUTE - SECOND);
    phone.bridge.fail("play", "throws", 1);
    phone.bridge.fail("schedule", "answers 5 s late", 1);
    await phone.pass(30 * SECOND);
    expect(tonesHeard()).toEqual(["305 run notification"]);
  });

  test("to be listed, that is tried again, and an earlier process's stray set goes", async () => {
    const { actions } = await launchAndStart("w01d1");
    phone.bridge.fail("cancel", "never answers", 18);
    actions.skip();
    await phone.pass(SECOND);
    phone.bridge.fail("getAllScheduled", "throws", 2);
    await launch();
    expect(phone.notifications.pending.size).toBe(18 + 17);
    await phone.pass(3 * SECOND);
    expect(phone.notifications.pending.size).toBe(17);
  });

  test("by never answering at launch, the app gives every tone and word", async () => {
    for (const name of ["cancelAll", "getAllScheduled"]) phone.bridge.fail(name, "never answers");
    await launchAndStart("w01d1");
    await expectEveryToneOnce("app");
    expect(phone.noticed("words")).toContain("Workout complete");
  });

  test.each(["schedule", "cancel"])(
    "by one %s near a boundary never answering, silent loses no tone",
    async (name) => {
      phone.system.isSilenced = true;
      await runLockedUntil(5 * MINUTE - 5 * SECOND);
      phone.bridge.fail(name, "never answers", 1);
      await expectEveryToneOnce("app");
    },
  );

  test("by one schedule never answering, nothing sounds after Pause", async () => {
    const { actions } = await runLockedUntil(5 * MINUTE - 5 * SECOND);
    phone.bridge.fail("schedule", "never answers", 1);
    await phone.pass(6 * SECOND);
    phone.unlock();
    actions.pause();
    phone.lock();
    await phone.passUntil(31 * MINUTE);
    expect(tonesHeard()).toEqual(["300 run app"]);
  });

  test("once at a relaunch, no boundary is doubled and none sounds after Discard", async () => {
    await runLockedUntil(2 * MINUTE);
    for (const name of ["cancelAll", "getAllScheduled"]) phone.bridge.fail(name, "throws", 1);
    const { actions } = await launch();
    await phone.pass(2 * SECOND);
    phone.lock();
    await phone.passUntil(7 * MINUTE);
    phone.unlock();
    actions.discard();
    phone.lock();
    await phone.passUntil(31 * MINUTE);
    expect(tonesHeard()).toEqual(["300 run app", "360 walk app"]);
  });

  test("to withdraw one, its tone is doubled at the same moment", async () => {
    await runLockedUntil(4 * MINUTE);
    phone.bridge.fail("cancel", "throws");
    await phone.passUntil(5 * MINUTE + 10 * SECOND);
    expect(tonesHeard().sort()).toEqual(["300 run app", "300 run notification"]);
  });

  test("to cancel one by one, Pause cancels them all at once", async () => {
    const { actions } = await launchAndStart("w01d1");
    phone.bridge.fail("cancel", "throws");
    actions.pause();
    await phone.pass(SECOND);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
  });

  test("to cancel at all, that is tried again at growing gaps, and logged once", async () => {
    const { actions } = await launchAndStart("w01d1");
    for (const name of ["cancel", "cancelAll"]) phone.bridge.fail(name, "throws");
    actions.pause();
    await phone.pass(MINUTE);
    // After 0, 1, 3, 7, 15 and 31 s.
    expect(phone.bridge.count(/^cancelAll/)).toBe(6);
    phone.bridge.recover();
    await phone.pass(3 * SECOND);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
    expect(phone.warnings).toEqual([
      "[couch-10k] Couldn't cancel a notification: cancel failed",
      "[couch-10k] Couldn't cancel all notifications: cancelAll failed",
    ]);
  });

  test("by a cancelAll that lands after Resume, the set is placed again", async () => {
    const { actions } = await launchAndStart("w01d1");
    phone.bridge.fail("cancel", "throws", 1);
    phone.bridge.fail("cancelAll", "answers 5 s late");
    actions.pause();
    await phone.pass(SECOND);
    actions.resume();
    await phone.pass(10 * SECOND);
    expect(phone.notifications.pending.size).toBe(18);
  });

  test("by every cancel being late, they are not asked for again and again", async () => {
    const { actions } = await launchAndStart("w01d1");
    phone.bridge.latencyMs = (name) => (name === "cancel" ? 3500 : 0);
    actions.pause();
    await phone.pass(MINUTE);
    expect(phone.bridge.count(/^cancel$/)).toBe(18);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
  });

  test("by a schedule that lands after Pause, it is cancelled", async () => {
    phone.bridge.fail("schedule", "answers 5 s late");
    const { actions } = await launchAndStart("w01d1");
    actions.pause();
    await phone.pass(6 * SECOND);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
  });

  test("by a schedule that lands between its cancel and its dismissal, it is cancelled again", async () => {
    await runLockedUntil(MINUTE);
    phone.kill();
    await phone.passUntil(5 * MINUTE - 3 * SECOND);
    phone.bridge.latencyMs = (name) => ({ cancel: 2100, schedule: 3300, dismiss: 500 })[name] ?? 0;
    const { actions } = await launch();
    await phone.pass(SECOND);
    actions.pause();
    phone.system.hold("the screen", true);
    phone.lock();
    await phone.pass(MINUTE);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
  });

  test("by cancelling slowly, one that fires meanwhile is still dismissed", async () => {
    const { actions } = await launchAndStart("w01d1");
    await phone.pass(5 * MINUTE - 2100);
    phone.bridge.latencyMs = (name) => (name === "cancel" ? 2500 : 0);
    actions.pause();
    phone.lock();
    await phone.pass(3 * SECOND);
    phone.unlock();
    await phone.pass(SECOND);
    expect(phone.noticed("notification")).toHaveLength(1);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
  });
});
