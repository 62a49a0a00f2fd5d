import {
  expectEveryToneOnce,
  launchAndStart,
  MINUTE,
  runLockedUntil,
  SECOND,
  tonesHeard,
} from "@/test/launch";
import { phone } from "@/test/phone/phone";

import appConfig from "../../../app.config";
import loop from "./device/loop.json";

afterEach(() => jest.restoreAllMocks());

describe("on silent, the loop is started again after", () => {
  beforeEach(() => (phone.system.isSilenced = true));

  test.each([2000, 3900])("%i ms of an interruption that is not resumed", async (ms) => {
    await runLockedUntil(4 * MINUTE);
    phone.beginCall();
    await phone.pass(ms);
    phone.endCall({ shouldResume: false });
    await expectEveryToneOnce("app");
  });

  test.each([
    ["stopping with isBuffering", (player) => player.runDry()],
    ["an error", (player) => player.breakDown()],
    ["stopping with no event", (player) => player.stop(null)],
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
    phone.lock();
    await expectEveryToneOnce("app");
  });
});

describe("a loop that is slow to start", () => {
  test.each([1200, 3500])("is heard after %i ms", async (ms) => {
    phone.system.isSilenced = true;
    phone.audio.loadMs = (source) => (source === "heartbeat" ? ms : 0);
    await launchAndStart("w01d1");
    await phone.pass(3 * ms);
    phone.lock();
    await expectEveryToneOnce("app");
  });

  test("is heard again after running dry in the pocket", async () => {
    phone.system.isSilenced = true;
    phone.audio.loadMs = (source) => (source === "heartbeat" ? 1200 : 0);
    await runLockedUntil(4 * MINUTE);
    phone.audio.playerOf("heartbeat").runDry();
    await expectEveryToneOnce("app");
  });
});

test("with the loop off, there is no background audio and the notifications cue", async () => {
  jest.replaceProperty(loop, "usesLoop", false);
  expect(appConfig().ios.infoPlist).not.toHaveProperty("UIBackgroundModes");
  await runLockedUntil(7 * MINUTE);
  expect(tonesHeard()).toEqual(["300 run notification", "360 walk notification"]);
});

test("only a notification that is itself the cue is time-sensitive", async () => {
  await runLockedUntil(5 * MINUTE + 10 * SECOND);
  phone.kill();
  await phone.pass(MINUTE);
  const levels = phone.notifications.delivered.map(({ content }) => content.interruptionLevel);
  expect(levels).toEqual(["active", "timeSensitive"]);
});
