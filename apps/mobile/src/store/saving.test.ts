import { workoutsOfWeek } from "@couch-10k/plan";

import { completionsOf } from "@/test/fixtures/completions";
import { launch, launchAndStart, MINUTE, SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";

const failWrites = (fault, ...keys) => {
  phone.storage.faultOf = (call, key) =>
    call !== "getItem" && keys.includes(key) ? fault : undefined;
};

async function doInTurn(actions, ...names) {
  for (const name of names) {
    actions[name]();
    await phone.pass(5 * SECOND);
  }
}

async function checkmarksNextDay() {
  phone.kill();
  phone.storage.recover();
  phone.moveClock(24 * 60 * MINUTE);
  return Object.keys((await launch()).state.getState().completions);
}

describe("a kill after any number of writes", () => {
  const dieAfter = (count) => {
    const limit = phone.storage.writes.length + count;
    phone.storage.faultOf = () =>
      phone.storage.writes.length < limit ? undefined : "never answers";
  };

  test.each([1, 2])("of a finish lets the launch complete it: %i", async (count) => {
    const { actions } = await launchAndStart("w03d1");
    actions.pause();
    await phone.pass(SECOND);
    dieAfter(count);
    actions.markComplete();
    actions.closeSummary();
    await phone.pass(SECOND);
    expect(await checkmarksNextDay()).toEqual(["w03d1"]);
    expect(phone.storage.read("progress")).toEqual({ currentWeek: 3, currentDay: 2 });
  });

  test.each([
    [1, ["w01d1", "w01d2"], 3],
    [2, ["w01d1", "w01d2"], 3],
    [3, [], 1],
  ])("of Reset all leaves a position that fits the checkmarks: %i", async (count, left, day) => {
    phone.storage.seed({ completions: completionsOf("w01d1", "w01d2") });
    const { actions } = await launchAndStart("w01d3");
    dieAfter(count);
    actions.resetAll();
    await phone.pass(SECOND);
    expect(await checkmarksNextDay()).toEqual(left);
    expect(phone.storage.read("progress")).toEqual({ currentWeek: 1, currentDay: day });
  });
});

describe("while setting fails and removing works, no checkmark is invented by", () => {
  test.each([
    ["Pause, End and Discard", ["pause", "discard"]],
    ["Pause", ["pause"]],
    ["the Timer's Reset", ["resetTimer"]],
  ])("%s", async (_, names) => {
    const { actions } = await launchAndStart("w01d1");
    phone.storage.fillUp();
    await doInTurn(actions, ...names);
    expect(await checkmarksNextDay()).toEqual([]);
  });

  test("starting another workout", async () => {
    const { actions } = await launchAndStart("w01d1");
    phone.storage.fillUp();
    actions.start("w01d2");
    await phone.pass(SECOND);
    expect(await checkmarksNextDay()).toEqual([]);
  });

  test("a switch and then Reset all, which still clears the old ones", async () => {
    phone.storage.seed({ completions: completionsOf("w01d1") });
    const { actions } = await launchAndStart("w01d2");
    phone.storage.fillUp();
    actions.changeSettings({ voiceOn: false });
    await doInTurn(actions, "resetAll");
    expect(await checkmarksNextDay()).toEqual([]);
  });
});

test("a Discard holds even if it is removing that fails", async () => {
  const { actions } = await launchAndStart("w01d1");
  phone.storage.faultOf = (call) => (call === "removeItem" ? "throws" : undefined);
  await doInTurn(actions, "discard");
  expect(await checkmarksNextDay()).toEqual([]);
});

test("a running workout stays stored when only its details fail to save", async () => {
  const { actions } = await launchAndStart("w01d1");
  phone.storage.fillUp();
  await doInTurn(actions, "skip");
  expect(await checkmarksNextDay()).toEqual(["w01d1"]);
});

test("a finished session is not cleared or replaced ahead of its checkmark", async () => {
  const { actions } = await launchAndStart("w01d1");
  failWrites("throws", "completions");
  await doInTurn(actions, "markComplete", "closeSummary");
  actions.start("w01d2");
  await doInTurn(actions, "discard");
  expect(await checkmarksNextDay()).toEqual(["w01d1"]);
});

test("but it is cleared when that workout is reset", async () => {
  const { actions } = await launchAndStart("w01d1");
  failWrites("throws", "completions");
  await doInTurn(actions, "markComplete", "closeSummary");
  actions.resetWorkouts(workoutsOfWeek(1));
  await phone.pass(SECOND);
  expect(await checkmarksNextDay()).toEqual([]);
});

test("a checkmark is saved even though the session cannot be", async () => {
  failWrites("throws", "session");
  const { actions } = await launchAndStart("w01d1");
  await doInTurn(actions, "markComplete");
  expect(await checkmarksNextDay()).toEqual(["w01d1"]);
});

test.each([
  ["on the next change", (actions) => actions.changeSettings({ voiceOn: false }), SECOND],
  ["on leaving the app", () => phone.lock(), SECOND],
  ["by itself", () => {}, 15 * SECOND],
])("a failed write is tried again %s", async (_, retry, withinMs) => {
  const { state, actions } = await launchAndStart("w01d1");
  phone.storage.faultOf = () => "throws";
  await doInTurn(actions, "markComplete", "closeSummary");
  expect(state.getState()).toMatchObject({ saving: "failed", toasts: ["Couldn't save progress"] });

  phone.storage.recover();
  retry(actions);
  await phone.pass(withinMs);
  expect(state.getState().saving).toBe("done");
  expect(phone.storage.read("session")).toBeNull();
  expect(await checkmarksNextDay()).toEqual(["w01d1"]);
});
