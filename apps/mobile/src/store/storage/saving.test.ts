import { workoutAt, workoutById } from "@couch-10k/plan";

import { ALL_IDS, completionsOf } from "@/test/fixtures/completions";
import { launch, launchAndStart, MINUTE, SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";
import { IS_ANDROID } from "@/test/phone/system";

const TOAST = "Couldn't save progress";
const UP_TO_W05D1 = ALL_IDS.slice(0, 13);

const seedWeekFive = () =>
  phone.storage.seed({
    completions: completionsOf(...UP_TO_W05D1),
    progress: { currentWeek: 5, currentDay: 2 },
  });

const leaveNoRoomFor = (...keys) => {
  phone.storage.faultOf = (call, key) =>
    call === "setItem" && keys.includes(key) ? "throws" : undefined;
};

const allowOnlyRemovals = () => {
  phone.storage.faultOf = (call) => (call === "setItem" ? "throws" : undefined);
};

const hangAt = (hungKey) => {
  phone.storage.faultOf = (_, key) => (key === hungKey ? "never answers" : undefined);
};

async function doInTurn(actions, ...names) {
  for (const name of names) {
    actions[name]();
    await phone.pass(SECOND);
  }
}

async function reopenNextDay() {
  await phone.pass(0);
  phone.kill();
  phone.storage.recover();
  phone.moveClock(24 * 60 * MINUTE);
  const { completions, progress } = (await launch()).state.getState();
  return { done: Object.keys(completions), next: workoutAt(progress).id };
}

test("resetting W1D1 brings the position back to it, with later checkmarks kept", async () => {
  seedWeekFive();
  (await launch()).actions.resetWorkouts([workoutById("w01d1")]);
  expect(await reopenNextDay()).toEqual({ done: UP_TO_W05D1.slice(1), next: "w01d1" });
});

test("Reset all brings back a position that has no checkmarks behind it", async () => {
  phone.storage.seed({ progress: { currentWeek: 5, currentDay: 2 } });
  (await launch()).actions.resetAll();
  expect(await reopenNextDay()).toEqual({ done: [], next: "w01d1" });
});

describe("a kill", () => {
  test.each(["completions", "progress"])("before a finish writes %s loses nothing", async (key) => {
    seedWeekFive();
    const { actions } = await launchAndStart("w07d1");
    await doInTurn(actions, "pause");
    hangAt(key);
    await doInTurn(actions, "markComplete", "closeSummary");
    expect(await reopenNextDay()).toEqual({ done: [...UP_TO_W05D1, "w07d1"], next: "w07d2" });
    expect(phone.storage.read("progress")).toEqual({ currentWeek: 7, currentDay: 2 });
  });

  test.each(["progress", "completions"])(
    "before Reset all removes %s loses nothing",
    async (key) => {
      seedWeekFive();
      const { actions } = await launchAndStart("w05d2");
      hangAt(key);
      actions.resetAll();
      expect(await reopenNextDay()).toEqual({ done: UP_TO_W05D1, next: "w05d2" });
    },
  );
});

describe("on a full disk", () => {
  test.each([
    ["without a Pause", []],
    ["after a Pause and Resume", ["pause", "resume"]],
  ])("a workout whose Start was saved keeps its checkmark %s", async (_, names) => {
    const { actions } = await launchAndStart("w01d1");
    phone.storage.fillUp();
    await doInTurn(actions, ...names);
    phone.moveClock(30 * MINUTE);
    await doInTurn(actions, "tick", "closeSummary");
    expect(await reopenNextDay()).toEqual({ done: ["w01d1"], next: "w01d2" });
  });

  test.each(["pause", "skip", "resetTimer"])("%s leaves what storage held", async (name) => {
    const { actions } = await launchAndStart("w01d1");
    const held = new Map(phone.storage.texts);
    phone.storage.fillUp();
    await doInTurn(actions, name);
    expect(phone.storage.texts).toEqual(held);
  });

  test.each([
    ["nothing fits", () => phone.storage.fillUp()],
    ["the position alone would fit", () => leaveNoRoomFor("session", "completions")],
  ])("the position stays with an unsaved workout when %s", async (_, fillUp) => {
    seedWeekFive();
    fillUp();
    const { actions } = await launchAndStart("w05d2");
    await doInTurn(actions, "markComplete", "closeSummary");
    expect(await reopenNextDay()).toEqual({ done: UP_TO_W05D1, next: "w05d2" });
  });

  test("a finish in the pocket is still unsaved on the summary, and after Done", async () => {
    const { state, actions } = await launchAndStart("w01d1");
    phone.moveClock(29 * MINUTE + 50 * SECOND);
    await doInTurn(actions, "tick");
    phone.lock();
    await phone.pass(SECOND);
    phone.storage.fillUp();
    expect(state.getState().saving).toBe("done");
    await phone.pass(5 * MINUTE);
    phone.unlock();
    await phone.pass(SECOND);
    expect(state.getState()).toMatchObject({ session: { state: "finished" }, saving: "failed" });
    await doInTurn(actions, "closeSummary");
    expect(state.getState()).toMatchObject({ session: null, saving: "failed" });
  });

  test("a Discard is unsaved for just as long as the session is on the disk", async () => {
    const { state, actions } = await launchAndStart("w01d1");
    const observe = () => [state.getState().saving, phone.storage.texts.has("session")];
    phone.storage.fillUp();
    actions.discard();
    await phone.pass(MINUTE);
    expect(observe()).toEqual(IS_ANDROID ? ["done", false] : ["failed", true]);
    phone.storage.recover();
    await phone.pass(MINUTE);
    expect(observe()).toEqual(["done", false]);
  });

  test("Reset all takes both the checkmarks and the position, or neither", async () => {
    seedWeekFive();
    const { actions } = await launchAndStart("w01d1");
    phone.storage.fillUp();
    await doInTurn(actions, "markComplete", "closeSummary", "resetAll");
    await phone.pass(MINUTE);
    expect(await reopenNextDay()).toEqual(
      IS_ANDROID ? { done: [], next: "w01d1" } : { done: UP_TO_W05D1, next: "w05d2" },
    );
  });

  test("resetting the only checkmark takes both it and the position, or neither", async () => {
    const { actions } = await launchAndStart("w01d1");
    await doInTurn(actions, "markComplete", "closeSummary");
    phone.storage.fillUp();
    // The reset takes back an unsaved repeat too.
    actions.start("w01d1");
    await doInTurn(actions, "markComplete", "closeSummary");
    actions.resetWorkouts([workoutById("w01d1")]);
    expect(await reopenNextDay()).toEqual(
      IS_ANDROID ? { done: [], next: "w01d1" } : { done: ["w01d1"], next: "w01d2" },
    );
  });

  test("resetting some days costs no other checkmark, however short the text gets", async () => {
    const done = UP_TO_W05D1.slice(1);
    const progress = { currentWeek: 1, currentDay: 1 };
    phone.storage.seed({ completions: completionsOf(...done), progress });
    const { actions } = await launch();
    phone.storage.fillUp();
    actions.resetWorkouts(done.slice(1).map(workoutById));
    expect(await reopenNextDay()).toEqual({ done, next: "w01d1" });
  });
});

describe("while setting fails and removing works", () => {
  test.each([
    ["a Discard", (actions) => doInTurn(actions, "pause", "discard")],
    ["starting another workout", (actions) => actions.start("w01d2")],
  ])("%s leaves no workout to earn a checkmark", async (_, giveUp) => {
    const { actions } = await launchAndStart("w01d1");
    allowOnlyRemovals();
    await giveUp(actions);
    expect(await reopenNextDay()).toEqual({ done: [], next: "w01d1" });
  });

  test("Reset all goes back to W1D1, though a setting is still unsaved", async () => {
    seedWeekFive();
    const { actions } = await launchAndStart("w05d2");
    allowOnlyRemovals();
    actions.changeSettings({ voiceOn: false });
    actions.resetAll();
    expect(await reopenNextDay()).toEqual({ done: [], next: "w01d1" });
  });
});

describe("a finished session whose checkmark is unsaved", () => {
  async function finishUnsaved() {
    const { actions } = await launchAndStart("w01d1");
    leaveNoRoomFor("completions");
    await doInTurn(actions, "markComplete", "closeSummary");
    return actions;
  }

  test.each([
    ["a later Discard", ["discard"]],
    ["a second finish", ["markComplete", "closeSummary"]],
  ])("is not replaced by %s", async (_, names) => {
    const actions = await finishUnsaved();
    actions.start("w01d2");
    await doInTurn(actions, ...names);
    expect(await reopenNextDay()).toEqual({ done: ["w01d1"], next: "w01d2" });
  });

  test("gives way to a second finish when its workout is reset", async () => {
    // Enough for a file of their own, which on iOS can fail while the session's writes work.
    const others = ALL_IDS.slice(10, 20);
    phone.storage.seed({ completions: completionsOf(...others) });
    const actions = await finishUnsaved();
    actions.start("w01d2");
    await doInTurn(actions, "markComplete", "closeSummary");
    actions.resetWorkouts([workoutById("w01d1")]);
    expect((await reopenNextDay()).done).toEqual([...others, "w01d2"]);
  });

  test("gives way to the live workout once there is room, with both checkmarks saved", async () => {
    const actions = await finishUnsaved();
    actions.start("w01d2");
    await doInTurn(actions, "markComplete", "closeSummary");
    actions.start("w01d3");
    phone.storage.recover();
    await doInTurn(actions, "pause");
    expect(phone.storage.read("session")).toMatchObject({ workoutId: "w01d3", state: "paused" });
    expect(await reopenNextDay()).toEqual({ done: ["w01d1", "w01d2"], next: "w01d3" });
  });
});

test("a checkmark is saved even though the session cannot be", async () => {
  leaveNoRoomFor("session");
  const { actions } = await launchAndStart("w01d1");
  actions.markComplete();
  expect(await reopenNextDay()).toEqual({ done: ["w01d1"], next: "w01d2" });
});

describe("a failed write", () => {
  async function failToFinish() {
    const trainer = await launchAndStart("w01d1");
    phone.storage.fillUp();
    await doInTurn(trainer.actions, "markComplete", "closeSummary");
    expect(trainer.state.getState()).toMatchObject({ saving: "failed", toasts: [TOAST] });
    trainer.actions.hideToast();
    await phone.pass(90 * SECOND);
    return trainer;
  }

  test.each([
    ["on the next change", (actions) => actions.changeSettings({ voiceOn: false }), 0],
    ["on leaving the app", () => phone.lock(), 0],
    ["by itself", () => {}, MINUTE],
  ])("is tried again %s", async (_, prompt, withinMs) => {
    const { state, actions } = await failToFinish();
    phone.storage.recover();
    prompt(actions);
    await phone.pass(withinMs);
    expect([state.getState().saving, phone.storage.read("session")]).toEqual(["done", null]);
    expect(await reopenNextDay()).toEqual({ done: ["w01d1"], next: "w01d2" });
  });

  test("is tried again on returning to the app", async () => {
    const { state } = await failToFinish();
    phone.lock();
    await phone.pass(0);
    phone.storage.recover();
    phone.unlock();
    await phone.pass(0);
    expect(state.getState().saving).toBe("done");
  });

  test("is tried again after a second, though an earlier one took long", async () => {
    const { state, actions } = await failToFinish();
    phone.storage.recover();
    await phone.pass(MINUTE);
    phone.bridge.fail("setItem", "throws", 1);
    actions.changeSettings({ voiceOn: false });
    await phone.pass(1.5 * SECOND);
    expect(state.getState()).toMatchObject({ saving: "done", toasts: [TOAST] });
  });

  test("toasts again for a new change, and not for a retry", async () => {
    const { state, actions } = await failToFinish();
    await doInTurn(phone, "lock", "unlock");
    expect(state.getState()).toMatchObject({ saving: "failed", toasts: [] });
    actions.changeSettings({ voiceOn: false });
    await phone.pass(0);
    expect(state.getState().toasts).toEqual([TOAST]);
  });
});

describe("a write that hangs", () => {
  test("is told of after 3 s, and all is saved once it goes through", async () => {
    const { state, actions } = await launchAndStart("w01d1");
    phone.storage.faultOf = () => "never answers";
    await doInTurn(actions, "pause", "markComplete", "closeSummary");
    expect(state.getState()).toMatchObject({ saving: "failed", toasts: [TOAST] });
    await phone.pass(5 * MINUTE);
    phone.storage.recover();
    await phone.pass(MINUTE);
    expect([state.getState().saving, phone.storage.read("session")]).toEqual(["done", null]);
    expect(await reopenNextDay()).toEqual({ done: ["w01d1"], next: "w01d2" });
  });

  test("does not count a later finish as saved when it goes through", async () => {
    const { actions } = await launchAndStart("w01d1");
    hangAt("progress");
    await doInTurn(actions, "markComplete");
    actions.closeSummary();
    actions.start("w01d2");
    actions.markComplete();
    actions.closeSummary();
    phone.storage.recover();
    leaveNoRoomFor("completions");
    expect(await reopenNextDay()).toEqual({ done: ["w01d1", "w01d2"], next: "w01d3" });
  });

  test("is followed by the latest state, and none in between", async () => {
    const { actions } = await launchAndStart("w01d1");
    phone.storage.writes.length = 0;
    hangAt("session");
    await doInTurn(actions, "skip", "pause");
    actions.skip();
    phone.storage.recover();
    await phone.pass(0);
    expect(phone.storage.writes).toEqual(["session", "session"]);
    expect(phone.storage.read("session")).toMatchObject({ state: "paused", skippedMs: 359_000 });
  });

  test("does not have the last word over a change back", async () => {
    const { actions } = await launch();
    phone.storage.faultOf = () => "never answers";
    for (const voiceOn of [false, true]) {
      actions.changeSettings({ voiceOn });
      await phone.pass(5 * SECOND);
    }
    phone.storage.recover();
    await phone.pass(MINUTE);
    expect(phone.storage.read("settings")).toEqual({ voiceOn: true, soundOn: true });
  });
});

test("a full disk toasts once in a workout that nobody touches, and again when the runner acts", async () => {
  phone.storage.fillUp();
  const { state, actions } = await launchAndStart("w01d1");
  let toastCount = 0;
  for (let second = 0; second < 31 * 60; second += 10) {
    await phone.pass(10 * SECOND);
    toastCount += state.getState().toasts.length;
    actions.hideToast();
  }
  expect([toastCount, state.getState().saving]).toEqual([1, "failed"]);
  await doInTurn(actions, "closeSummary");
  expect(state.getState().toasts).toEqual([TOAST]);
});
