import { launch, launchAndStart, MINUTE, runLockedUntil, SECOND, tonesHeard } from "@/test/launch";
import { HELD_IN_A_PAUSE, phone } from "@/test/phone/phone";
import { IS_ANDROID } from "@/test/phone/system";

const THE_END = 31 * MINUTE;
const describeOnIos = IS_ANDROID ? () => {} : describe;

async function expectEveryToneOnce(from) {
  await phone.passUntil(THE_END);
  expect(phone.log("tone", MINUTE).map((tone) => tone.from)).toEqual(Array(18).fill(from));
}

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

test("an old set is kept until the new one is in, though cancelling is the quicker", async () => {
  const { actions } = await launchAndStart("w01d1");
  phone.bridge.latencyMs = () => (phone.bridge.calls.at(-1).name === "schedule" ? 500 : 0);
  actions.skip();
  await phone.pass(400);
  expect(phone.notifications.pending.size).toBe(18);
  await phone.pass(200);
  expect(phone.notifications.pending.size).toBe(17);
});

describe("when the notifications fail", () => {
  test("by never answering at launch, the app gives every tone and word", async () => {
    for (const name of ["cancelAll", "getAllScheduled"]) phone.bridge.fail(name, "never answers");
    await launchAndStart("w01d1");
    await expectEveryToneOnce("app");
    expect(phone.noticed("words").at(-1)).toBe("Workout complete");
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
    await phone.passUntil(THE_END);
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
    await phone.passUntil(THE_END);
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

  test("to cancel at all, that is tried again until it works, and logged once", async () => {
    const { actions } = await launchAndStart("w01d1");
    for (const name of ["cancel", "cancelAll"]) phone.bridge.fail(name, "throws");
    actions.pause();
    await phone.pass(MINUTE);
    phone.bridge.recover();
    await phone.pass(2 * SECOND);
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
    phone.bridge.latencyMs = () => 2 * SECOND;
    actions.pause();
    await phone.pass(MINUTE);
    expect(phone.bridge.calls.filter(({ name }) => name === "cancel")).toHaveLength(18);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
  });

  test("by a schedule that lands after Pause, it is cancelled", async () => {
    phone.bridge.fail("schedule", "answers 5 s late");
    const { actions } = await launchAndStart("w01d1");
    actions.pause();
    await phone.pass(6 * SECOND);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
  });

  test("by cancelling slowly, one that fires meanwhile is still dismissed", async () => {
    const { actions } = await launchAndStart("w01d1");
    await phone.pass(5 * MINUTE - 2100);
    phone.bridge.latencyMs = () => (phone.bridge.calls.at(-1).name === "cancel" ? 2500 : 0);
    actions.pause();
    phone.lock();
    await phone.pass(3 * SECOND);
    phone.unlock();
    await phone.pass(SECOND);
    expect(phone.noticed("notification")).toHaveLength(1);
    expect(phone.leftovers).toEqual(HELD_IN_A_PAUSE);
  });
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
    expect(phone.log("tone").map(({ at }) => at)).toEqual([0, 1200]);
  });
});

describe("a call", () => {
  test("that begins after the app has stepped aside costs no cue", async () => {
    await runLockedUntil(5 * MINUTE - SECOND);
    phone.beginCall();
    await phone.passUntil(5 * MINUTE + 20 * SECOND);
    phone.endCall();
    await phone.passUntil(7 * MINUTE);
    expect(tonesHeard()).toEqual([
      `300 run ${IS_ANDROID ? "app" : "notification"}`,
      "360 walk app",
    ]);
  });

  test("with the app in front costs no cue", async () => {
    await launchAndStart("w01d1");
    await phone.pass(4 * MINUTE);
    phone.beginCall();
    await phone.passUntil(5 * MINUTE + 10 * SECOND);
    expect(tonesHeard()).toEqual([`300 run ${IS_ANDROID ? "app" : "notification"}`]);
  });

  test("leaves a boundary that has sounded unrepeated on coming back", async () => {
    await runLockedUntil(4 * MINUTE);
    phone.beginCall();
    await phone.passUntil(5 * MINUTE + SECOND);
    phone.endCall({ shouldResume: false });
    phone.unlock();
    await phone.pass(10 * SECOND);
    expect(tonesHeard()).toHaveLength(1);
  });

  test.each([true, false])(
    "that cuts a tone leaves no tail to play (paused: %s)",
    async (pauses) => {
      const { actions } = await runLockedUntil(5 * MINUTE + 300);
      phone.beginCall();
      phone.unlock();
      if (pauses) actions.pause();
      await phone.pass(30 * SECOND);
      phone.endCall();
      await phone.pass(SECOND);
      expect(tonesHeard()).toEqual(["300 run app"]);
      expect(phone.audio.playing).toEqual(pauses || IS_ANDROID ? [] : ["heartbeat"]);
    },
  );
});

describeOnIos("on silent, the loop is started again after", () => {
  beforeEach(() => (phone.system.isSilenced = true));

  test("a 2 s interruption that the library does not resume", async () => {
    await runLockedUntil(4 * MINUTE);
    phone.beginCall();
    await phone.pass(2 * SECOND);
    phone.endCall({ shouldResume: false });
    await expectEveryToneOnce("app");
  });

  test.each([
    ["stopping with isBuffering", (loop) => loop.runDry()],
    ["an error", (loop) => loop.breakDown()],
    ["stopping with no event", (loop) => loop.stop(null)],
  ])("%s", async (_, stop) => {
    await runLockedUntil(4 * MINUTE);
    stop(phone.audio.playerOf("heartbeat"));
    await expectEveryToneOnce("app");
  });

  test("unplugged headphones, however often", async () => {
    await runLockedUntil(4 * MINUTE);
    for (let count = 0; count < 40; count += 1) {
      await phone.pass(3100);
      phone.audio.unplugHeadphones();
    }
    await expectEveryToneOnce("app");
  });

  test("a long call that is not resumed, as soon as the app is opened", async () => {
    await runLockedUntil(2 * MINUTE);
    phone.beginCall();
    await phone.pass(MINUTE);
    phone.endCall({ shouldResume: false });
    await phone.pass(MINUTE);
    expect(phone.audio.playing).toEqual([]);
    phone.unlock();
    expect(phone.audio.playing).toEqual(["heartbeat"]);
    phone.lock();
    await expectEveryToneOnce("app");
  });
});

describe("a clock set", () => {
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
  expect(phone.audio.wasMusicDisturbed).toBe(false);
});
