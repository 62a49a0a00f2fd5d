import {
  expectEveryToneOnce,
  launch,
  launchAndStart,
  MINUTE,
  runLockedUntil,
  SECOND,
  tonesHeard,
} from "@/test/launch";
import { phone } from "@/test/phone/phone";

const THE_END = 31 * MINUTE;

describe("after a kill", () => {
  test("each remaining boundary sounds through its notification, and the checkmark is earned", async () => {
    await runLockedUntil(2 * MINUTE);
    phone.kill();
    await expectEveryToneOnce("notification");
    expect(tonesHeard().slice(0, 2)).toEqual(["300 run notification", "360 walk notification"]);
    expect(tonesHeard().at(-1)).toBe("1800 finish notification");

    await launch();
    await phone.pass(10 * SECOND);
    expect(phone.storage.read("completions").w01d1.completedAt).toBe("2027-01-06T07:30:00.000Z");
    expect(tonesHeard()).toHaveLength(18);
    expect(phone.leftovers).toEqual([]);
  });

  test.each([
    [2100, ["300 run notification", "360 walk notification"]],
    [1900, ["360 walk notification"]],
  ])("%i ms before a boundary, only one just withdrawn is lost", async (ms, expected) => {
    await runLockedUntil(5 * MINUTE - ms);
    phone.kill();
    await phone.passUntil(7 * MINUTE);
    expect(tonesHeard()).toEqual(expected);
  });

  test("a launch shows the right time, replays nothing and takes the cues back", async () => {
    await runLockedUntil(2 * MINUTE);
    phone.kill();
    await phone.passUntil(5 * MINUTE + SECOND);
    const { state } = await launch();
    expect(state.getState().elapsedSec).toBe(301);
    await phone.pass(2 * SECOND);
    phone.lock();
    await phone.passUntil(7 * MINUTE);
    expect(tonesHeard()).toEqual(["300 run notification", "360 walk app"]);
  });

  test.each([
    [300, "unlock"],
    [1500, "unlock"],
    [1500, "lock"],
    [1500, "kill"],
  ])(
    "a boundary %i ms into a slow launch is heard, with a %s once it has loaded",
    async (ms, next) => {
      await runLockedUntil(2 * MINUTE);
      phone.kill();
      await phone.passUntil(5 * MINUTE - ms);
      phone.bridge.latencyMs = () => 700;
      await launch();
      phone[next]();
      await phone.passUntil(5 * MINUTE + 10 * SECOND);
      expect(phone.noticed("tone", MINUTE)).toContain("run");
    },
  );

  test("a launch restores the alarms that a force-stop lost", async () => {
    await runLockedUntil(2 * MINUTE);
    phone.forceStop();
    await launch();
    expect(phone.notifications.pending.size).toBe(18);
  });

  test("a launch removes a set that the earlier process did not live to cancel", async () => {
    const { actions } = await launchAndStart("w01d1");
    phone.bridge.fail("cancel", "never answers");
    actions.skip();
    await phone.pass(SECOND);
    expect(phone.notifications.pending.size).toBe(18 + 17);
    phone.bridge.recover();
    await launch();
    expect(phone.notifications.pending.size).toBe(17);
  });

  test.each(["nothing", "skip"])(
    "30 ms after an unlock and %s, a set is still there",
    async (then) => {
      const { actions } = await runLockedUntil(2 * MINUTE);
      phone.bridge.latencyMs = () => 20;
      phone.unlock();
      if (then === "skip") actions.skip();
      for (let ms = 0; ms < 30; ms += 1) {
        await phone.pass(1);
        expect(phone.notifications.pending.size).toBeGreaterThanOrEqual(17);
      }
    },
  );
});

describe("when a tone fails", () => {
  test("to rewind once, all 8 run tones still play", async () => {
    phone.system.isSilenced = true;
    await runLockedUntil(4 * MINUTE);
    phone.bridge.fail("seekTo", "throws", 1);
    await expectEveryToneOnce("app");
  });

  test("with an error between cues, it is loaded afresh", async () => {
    await runLockedUntil(4 * MINUTE);
    phone.audio.playerOf("run").breakDown();
    await phone.passUntil(7 * MINUTE);
    expect(tonesHeard()).toEqual(["300 run app", "360 walk app"]);
  });

  test.each([
    ["throws", 300],
    ["never answers", 301],
    ["answers 5 s late", 301],
  ])("as play() %s, the notification sounds in its place", async (fault, second) => {
    await runLockedUntil(5 * MINUTE - SECOND);
    phone.bridge.fail("play", fault, 1);
    await phone.passUntil(8 * MINUTE);
    expect(tonesHeard()).toEqual([`${second} run notification`, "360 walk app", "450 run app"]);
  });

  test("to rewind in time, it plays at once, and not after the next Pause", async () => {
    const { actions } = await launchAndStart("w01d1");
    phone.bridge.latencyMs = () => 2 * SECOND;
    for (const action of ["pause", "resume", "pause"]) {
      await phone.pass(600);
      actions[action]();
    }
    await phone.pass(10 * SECOND);
    expect(phone.log("tone").map(({ at }) => Math.floor(at / 100))).toEqual([0, 12]);
  });
});

test("a tone that breaks down while it is being rewound is loaded afresh", async () => {
  phone.system.isSilenced = true;
  phone.bridge.latencyMs = (name) => (name === "seekTo" ? SECOND : 0);
  await runLockedUntil(5 * MINUTE + SECOND);
  phone.audio.playerOf("run").breakDown();
  await expectEveryToneOnce("app");
});

test("a beat expires, so an app that wakes just before a boundary leaves it its notification", async () => {
  await runLockedUntil(MINUTE);
  // To the app, a leap of the clock is a sleep.
  phone.moveClock(4 * MINUTE - 1900);
  phone.unlock();
  expect(phone.bridge.count(/^cancel/)).toBe(0);
  await phone.pass(100);
  expect(phone.bridge.count(/^cancel/)).toBe(1);
});

describe("a clock set", () => {
  test.each([
    [1, ["180 run notification", "240 walk notification"]],
    [3.5, ["210 run notification", "240 walk notification"]],
  ])("2 minutes forward at minute %d takes the notifications with it", async (minute, expected) => {
    await runLockedUntil(minute * MINUTE);
    phone.moveClock(2 * MINUTE);
    await phone.pass(3 * SECOND);
    phone.kill();
    await phone.passUntil(5 * MINUTE + 10 * SECOND);
    expect(tonesHeard()).toEqual(expected);
  });

  test("back between a withdrawal and its boundary leaves that boundary one tone", async () => {
    const { actions } = await runLockedUntil(5 * MINUTE - SECOND);
    phone.moveClock(-60 * MINUTE);
    actions.tick();
    await phone.passUntil(7 * MINUTE);
    expect(tonesHeard()).toEqual(["300 run app", "360 walk app"]);
  });

  test("back there, and noticed only at the boundary, does too", async () => {
    await runLockedUntil(5 * MINUTE - 10);
    phone.moveClock(-60 * MINUTE);
    await phone.passUntil(7 * MINUTE);
    expect(tonesHeard()).toEqual(["300 run app", "360 walk app"]);
  });

  test.each([
    ["back an hour", -60 * MINUTE, ["300 run app", "360 walk app"]],
    ["forward", 30 * SECOND, ["270 run app", "330 walk app"]],
  ])("%s leaves the cues in step with the timer", async (_, changeMs, expected) => {
    await runLockedUntil(4 * MINUTE);
    phone.moveClock(changeMs);
    await phone.passUntil(6 * MINUTE + 10 * SECOND);
    expect(tonesHeard()).toEqual(expected);
  });

  test("back while the summary is up brings no cue back", async () => {
    await runLockedUntil(THE_END);
    phone.unlock();
    phone.moveClock(-10 * MINUTE);
    await phone.pass(SECOND);
    phone.lock();
    await phone.pass(20 * MINUTE);
    expect(phone.system.perceived.filter(({ at }) => at > THE_END)).toEqual([]);
  });
});

test("no sound is made before the audio mode is set, so the music is not stopped", async () => {
  await runLockedUntil(MINUTE);
  phone.bridge.latencyMs = () => 800;
  await launch();
  await phone.pass(5 * SECOND);
  expect(phone.music.wasStopped).toBe(false);
});
