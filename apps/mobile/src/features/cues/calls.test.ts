import { launchAndStart, MINUTE, runLockedUntil, SECOND, tonesHeard } from "@/test/launch";
import { phone, takeNewPhone } from "@/test/phone/phone";
import { IS_ANDROID } from "@/test/phone/system";

const heardSince = (at) =>
  phone.system.perceived
    .filter((event) => event.at >= at && (event.kind === "tone" || event.kind === "words"))
    .map(({ what }) => what);

/** A call from now until then. Answers with what is heard in the 8 s after it. */
async function callUntil(second, how) {
  phone.beginCall();
  await phone.passUntil(second * SECOND);
  phone.endCall(how);
  await phone.pass(8 * SECOND);
  return heardSince(second * SECOND);
}

test.each([
  ["that begins after the app has stepped aside", () => runLockedUntil(5 * MINUTE - SECOND)],
  ["with the app in front", () => launchAndStart("w01d1").then(() => phone.pass(4 * MINUTE))],
])("a call %s costs no cue", async (_, run) => {
  await run();
  phone.beginCall();
  await phone.passUntil(5 * MINUTE + 20 * SECOND);
  expect(tonesHeard()).toEqual([`300 run ${IS_ANDROID ? "app" : "notification"}`]);
  phone.endCall();
  await phone.passUntil(7 * MINUTE);
  expect(tonesHeard().at(-1)).toBe("360 walk app");
});

test("a call that hides no boundary is followed by nothing", async () => {
  await runLockedUntil(5 * MINUTE + 10 * SECOND);
  expect(await callUntil(345)).toEqual([]);
});

test("a tone that a call cut has no tail in the pause after it, and Resume has its one cue", async () => {
  const { actions } = await runLockedUntil(5 * MINUTE + 300);
  phone.beginCall();
  await phone.pass(0);
  phone.unlock();
  actions.pause();
  await phone.pass(30 * SECOND);
  phone.endCall();
  await phone.pass(SECOND);
  expect([tonesHeard(), phone.audio.playing]).toEqual([["300 run app"], []]);
  actions.resume();
  await phone.pass(10 * SECOND);
  expect(heardSince(330 * SECOND)).toEqual(["run", "Start running", "Run 1 of 8, 1 minute"]);
  // The tone, and the quiet track.
  expect(phone.bridge.count(/^play/, 331 * SECOND)).toBe(2);
});

test("a phone that falls asleep in a cue does not finish it in the next interval", async () => {
  // With no service and no background task, it sleeps within seconds.
  phone.system.isExpoGo = true;
  phone.storage.seed({ settings: { voiceOn: true, soundOn: false } });
  await launchAndStart("w01d1");
  await phone.pass(5 * MINUTE + 100);
  phone.lock();
  await callUntil(380, { shouldResume: false });
  phone.unlock();
  await phone.pass(30 * SECOND);
  expect(heardSince(5 * MINUTE)[0]).toBe("Start running");
  expect(heardSince(305 * SECOND)).toEqual(IS_ANDROID ? [] : ["Start walking", "62 seconds left"]);
});

if (IS_ANDROID) {
  test("Android is cued through the call, so nothing is repeated after it", async () => {
    await runLockedUntil(297 * SECOND);
    expect(await callUntil(390)).toEqual([]);
    expect(tonesHeard()).toEqual(["300 run app", "360 walk app"]);
  });
} else {
  test.each([
    [true, true, ["walk", "Start walking", "1 minute left"]],
    [true, false, ["Start walking", "1 minute left"]],
    [false, true, ["walk"]],
  ])(
    "with voice %s and sound %s, a call from 4:57 to 6:30 is followed by the walk",
    async (voiceOn, soundOn, cue) => {
      phone.storage.seed({ settings: { voiceOn, soundOn } });
      await runLockedUntil(297 * SECOND);
      expect(await callUntil(390)).toEqual(cue);
    },
  );

  test.each([
    [
      "Resume",
      ["pause", "resume"],
      ["walk", "Start walking", "Warm-up, 3 minutes 10 seconds left"],
    ],
    ["Skip", ["skip"], ["run", "Start running", "Run 1 of 8, 10 seconds left"]],
  ])("a %s in a call is cued after it", async (_, names, cue) => {
    const { actions } = await launchAndStart("w01d1");
    await phone.pass(MINUTE);
    phone.beginCall();
    for (const name of names) {
      await phone.pass(10 * SECOND);
      actions[name]();
    }
    expect(await callUntil(120)).toEqual(cue);
  });

  test("a remark that a short call swallowed is given up at its end, and the voice is not blamed", async () => {
    const { state } = await launchAndStart("w05d3");
    await phone.passUntil(15 * MINUTE - SECOND);
    expect(await callUntil(15 * 60 + 1)).toEqual([]);
    expect(phone.music.isUp).toBe(true);
    await phone.pass(MINUTE);
    expect([state.getState().voiceFailed, phone.bridge.count(/^speak/, 15 * MINUTE)]).toEqual([
      false,
      1,
    ]);
  });

  test("a finish that a call hid is cued after it, and then all is let go", async () => {
    phone.system.isSilenced = true;
    await runLockedUntil(28 * MINUTE);
    expect(await callUntil(33 * 60)).toEqual(["finish", "Workout complete", "Well done"]);
    expect(phone.leftovers).toEqual([expect.stringMatching(/:1800000$/)]);
  });

  test("but not when the app is opened, where the summary says it", async () => {
    await runLockedUntil(28 * MINUTE);
    await callUntil(33 * 60, { shouldResume: false });
    phone.unlock();
    await phone.pass(10 * SECOND);
    expect([heardSince(31 * MINUTE), phone.audio.playing]).toEqual([[], []]);
  });

  test.each([true, false])(
    "with sound %s, no call near a boundary leaves a wrong order, a notice or the music low",
    async (soundOn) => {
      for (const fromSec of [289.5, 290.02, 297, 299.5, 300.01, 300.3, 300.52, 301, 302.5, 305]) {
        for (const lengthSec of [0.3, 2, 5, 12, 20, 40, 90]) {
          takeNewPhone();
          phone.system.isSilenced = true;
          phone.storage.seed({ settings: { voiceOn: true, soundOn } });
          const { state } = await runLockedUntil(fromSec * SECOND);
          let wasVoiceBlamed = false;
          state.subscribe(({ voiceFailed }) => (wasVoiceBlamed ||= voiceFailed));
          const after = await callUntil(fromSec + lengthSec, { shouldResume: lengthSec > 20 });
          await phone.passUntil(Math.max(phone.now(), 315 * SECOND));

          const [pace, otherPace] = phone.now() < 6 * MINUTE ? ["run", "walk"] : ["walk", "run"];
          const isOrder = (name) => (what) => what === name || what.startsWith(`Start ${name}`);
          expect({
            call: [fromSec, lengthSec],
            wasTold: heardSince(5 * MINUTE).some(isOrder(pace)),
            wrongOrders: after.filter(isOrder(otherPace)),
            hasNotice: wasVoiceBlamed || (soundOn && state.getState().toneFailed),
            isMusicUp: phone.music.isUp,
          }).toEqual({
            call: [fromSec, lengthSec],
            wasTold: true,
            wrongOrders: [],
            hasNotice: false,
            isMusicUp: true,
          });
        }
      }
    },
  );
}
