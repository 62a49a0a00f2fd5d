import { launch, launchAndStart, MINUTE, SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import { IS_ANDROID } from "@/test/phone/system";

// Week 1 Day 1 changes to a run at 5:00, a walk at 6:00 and a run at 7:30.
const passUntil = (ms) => phone.pass(ms - performance.now());
const tones = () =>
  phone
    .log("tone", SECOND)
    .map(({ at, what, from }) => `${Math.floor(at / SECOND)} ${what} ${from}`);
const playerOf = (name) => phone.audio.players.find(({ source }) => source === name);

async function runLockedUntil(ms) {
  const trainer = await launchAndStart("w01d1");
  await phone.pass(SECOND);
  phone.lock();
  await passUntil(ms);
  return trainer;
}

describe("after a kill", () => {
  test("each remaining boundary sounds through its notification, and the checkmark is earned", async () => {
    await runLockedUntil(2 * MINUTE);
    phone.kill();
    await passUntil(45 * MINUTE);
    expect(tones()).toHaveLength(18);
    expect(tones().slice(0, 2)).toEqual(["300 run notification", "360 walk notification"]);
    expect(tones().at(-1)).toBe("1800 finish notification");

    await launch();
    await phone.pass(10 * SECOND);
    expect(phone.storage.read("completions").w01d1.completedAt).toBe("2027-01-06T07:30:00.000Z");
    expect(tones()).toHaveLength(18);
    expect(phone.leftovers).toEqual([]);
  });

  test("only a boundary just taken over is lost", async () => {
    await runLockedUntil(5 * MINUTE - 2 * SECOND);
    phone.kill();
    await passUntil(7 * MINUTE);
    expect(tones()).toEqual(["360 walk notification"]);
  });

  test("a launch shows the right time, replays nothing and takes the cues back", async () => {
    await runLockedUntil(2 * MINUTE);
    phone.kill();
    await passUntil(5 * MINUTE + SECOND);
    const { state } = await launch();
    expect(state.getState().elapsedSec).toBe(301);
    phone.lock();
    await passUntil(7 * MINUTE);
    expect(tones()).toEqual(["300 run notification", "360 walk app"]);
  });

  test.each(["kill", "lock"])(
    "a boundary is not doubled by a %s before the old notifications are gone",
    async (leave) => {
      // iOS counts a notification's delay from the end of the call, so these all come 2 s late.
      phone.system.latencyMs = () => 2 * SECOND;
      await launchAndStart("w01d1");
      await phone.pass(5 * MINUTE - 3500);
      await launch();
      await phone.pass(SECOND);
      phone[leave]();
      await phone.pass(10 * SECOND);
      const runTones = phone.log("tone").filter(({ what }) => what === "run");
      expect(runTones.map(({ from }) => from)).toEqual(IS_ANDROID ? [] : ["notification"]);
    },
  );

  test("a boundary that falls during a launch is cued once the old notifications are gone", async () => {
    await runLockedUntil(2 * MINUTE);
    phone.kill();
    await passUntil(5 * MINUTE - 1200);
    phone.system.latencyMs = () => 700;
    await launch();
    await passUntil(5 * MINUTE + 10 * SECOND);
    expect(tones()).toEqual(["300 run app"]);
  });

  test("a launch restores the alarms that a force-stop lost", async () => {
    await runLockedUntil(2 * MINUTE);
    phone.forceStop();
    await launch();
    expect(phone.notifications.pending.size).toBe(18);
  });
});

describe("a call", () => {
  test("hands the boundaries back to their notifications until it ends", async () => {
    await runLockedUntil(5 * MINUTE - 2 * SECOND);
    phone.audio.beginCall();
    await passUntil(5 * MINUTE + SECOND);
    phone.audio.endCall();
    await passUntil(7 * MINUTE);
    expect(tones()).toEqual([`300 run ${IS_ANDROID ? "app" : "notification"}`, "360 walk app"]);
  });

  test("leaves a boundary that has sounded unrepeated on coming back", async () => {
    await runLockedUntil(4 * MINUTE);
    phone.audio.beginCall();
    await passUntil(5 * MINUTE + SECOND);
    phone.unlock();
    phone.audio.endCall();
    await phone.pass(10 * SECOND);
    expect(tones()).toHaveLength(1);
    expect(phone.noticed("words", SECOND)).toEqual(IS_ANDROID ? ["Start running"] : []);
  });

  test("restarts nothing once the workout is paused", async () => {
    const { actions } = await runLockedUntil(5 * MINUTE + 300);
    phone.audio.beginCall();
    phone.unlock();
    actions.pause();
    await phone.pass(MINUTE);
    phone.audio.endCall();
    await phone.pass(10);
    expect(phone.leftovers).toEqual([]);
  });
});

test("unplugged headphones and an earbud's pause cost no cue, however often", async () => {
  phone.system.isSilenced = true;
  await runLockedUntil(4 * MINUTE);
  for (let count = 0; count < 40; count += 1) {
    await phone.pass(3100);
    phone.audio.pauseAll();
  }
  expect(tones()).toEqual(["300 run app", "360 walk app"]);
});

test("a failed playback is mended for the cues that follow", async () => {
  await runLockedUntil(4 * MINUTE);
  playerOf("heartbeat").fail();
  playerOf("run").fail();
  await passUntil(7 * MINUTE);
  expect(tones()).toEqual(["300 run app", "360 walk app"]);
});

test("a track that keeps failing leaves the cues to the notifications until the app is back", async () => {
  await runLockedUntil(5 * MINUTE - 3 * SECOND);
  for (let count = 0; count < 4; count += 1) {
    playerOf("heartbeat").fail();
    await phone.pass(10);
  }
  await passUntil(7 * MINUTE);
  phone.unlock();
  await phone.pass(SECOND);
  phone.lock();
  await passUntil(8 * MINUTE);
  expect(tones()).toEqual(["300 run notification", "360 walk notification", "450 run app"]);
});

test("a dead speech engine leaves the tones working", async () => {
  phone.speech.isDead = true;
  await runLockedUntil(7 * MINUTE);
  expect(tones()).toEqual(["300 run app", "360 walk app"]);
});

test("when a takeover fails, the notification alone sounds", async () => {
  await runLockedUntil(4 * MINUTE);
  phone.notifications.failing = "schedule";
  await passUntil(5 * MINUTE + 10 * SECOND);
  expect(tones()).toEqual(["300 run notification"]);
});

test("when cancelling fails, Pause still leaves nothing behind", async () => {
  const { actions } = await launchAndStart("w01d1");
  phone.notifications.failing = "cancel";
  actions.pause();
  await phone.pass(SECOND);
  expect(phone.leftovers).toEqual([]);
});

test.each([
  ["back an hour", -60 * MINUTE, ["300 run app", "360 walk app"]],
  ["forward past a boundary", 90 * SECOND, ["270 walk app", "360 run app"]],
])("a clock set %s leaves the cues in step with the timer", async (_, changeMs, expected) => {
  await runLockedUntil(4 * MINUTE);
  phone.moveClock(changeMs);
  await phone.pass(SECOND);
  phone.unlock();
  await phone.pass(SECOND);
  phone.lock();
  await passUntil(6 * MINUTE + 10 * SECOND);
  expect(tones()).toEqual(expected);
});

test("a notification that fires before a slow cancellation lands is still dismissed", async () => {
  const { actions } = await runLockedUntil(5 * MINUTE - SECOND);
  phone.unlock();
  await phone.pass(100);
  let slowCallsLeft = phone.notifications.pending.size;
  phone.system.latencyMs = () => (slowCallsLeft-- > 0 ? 2 * SECOND : 0);
  actions.pause();
  phone.lock();
  await phone.pass(4 * SECOND);
  expect(phone.noticed("notification")).toHaveLength(1);
  expect(phone.leftovers).toEqual([]);
});

test("a tone asked for during its slow rewind plays at once, and not after the next Pause", async () => {
  const { actions } = await launchAndStart("w01d1");
  phone.system.latencyMs = () => 2 * SECOND;
  for (const action of ["pause", "resume", "pause"]) {
    await phone.pass(600);
    actions[action]();
  }
  await phone.pass(10 * SECOND);
  expect(phone.log("tone").map(({ at }) => at)).toEqual([0, 1200]);
});
