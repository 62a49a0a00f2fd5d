import { launch, launchAndStart, MINUTE, runLockedUntil, SECOND, tonesHeard } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import { IS_ANDROID } from "@/test/phone/system";

test("the prompt costs no warm-up, comes once, and leaves the pocket cues working", async () => {
  Object.assign(phone.permission, { state: "undetermined", promptMs: 8 * SECOND });
  phone.system.isSilenced = true;
  const trainer = await launchAndStart("w01d1");
  void trainer.startWorkout("w01d1");
  await phone.pass(8100);
  phone.lock();
  await phone.pass(5 * MINUTE);
  expect(phone.permission.promptCount).toBe(1);
  expect(tonesHeard()).toEqual(["8 walk app", "308 run app"]);
});

test("the session holds the ids of its notifications", async () => {
  await launchAndStart("w01d1");
  expect(phone.notifications.pending.size).toBe(18);
  expect(phone.storage.read("session").scheduledNotificationIds).toEqual([
    ...phone.notifications.pending.keys(),
  ]);
});

test.each(IS_ANDROID ? ["refuse", "dismiss"] : ["refuse"])(
  "after the answer %s, the next Start asks for as long as the system will",
  async (answerToPrompt) => {
    Object.assign(phone.permission, { state: "undetermined", answerToPrompt });
    const trainer = await launchAndStart("w01d1");
    await phone.pass(SECOND);
    expect(phone.notifications.pending.size).toBe(0);
    phone.permission.answerToPrompt = "allow";
    void trainer.startWorkout("w01d2");
    await phone.pass(SECOND);
    expect(trainer.state.getState().session.workoutId).toBe("w01d2");
    expect(phone.notifications.pending.size).toBe(IS_ANDROID ? 18 : 0);
  },
);

test("a check that fails on a return leaves the grant, and the notifications", async () => {
  const { state } = await runLockedUntil(MINUTE);
  phone.bridge.fail("getPermissionsAsync", "throws");
  phone.unlock();
  await phone.pass(SECOND);
  expect([state.getState().permission, phone.notifications.pending.size]).toEqual(["granted", 18]);
});

test("a stale answer that lands after the grant changes nothing", async () => {
  phone.permission.state = "undetermined";
  phone.bridge.latencyMs = (name) => (name === "getPermissionsAsync" ? 2000 : 0);
  await launchAndStart("w01d1");
  await phone.pass(2010);
  expect(phone.notifications.pending.size).toBe(18);
});

test("a check that fails is not a grant, so Start still asks", async () => {
  phone.permission.state = "undetermined";
  phone.bridge.fail("getPermissionsAsync", "throws");
  const trainer = await launch();
  expect(trainer.state.getState().permission).toBe("unknown");
  void trainer.startWorkout("w01d1");
  await phone.pass(SECOND);
  expect([phone.permission.promptCount, phone.notifications.pending.size]).toEqual([1, 18]);
});

test("nor is it a refusal, so a relaunch keeps the notifications", async () => {
  await runLockedUntil(MINUTE);
  phone.bridge.fail("getPermissionsAsync", "throws");
  await launch();
  expect(phone.notifications.pending.size).toBe(18);
});
