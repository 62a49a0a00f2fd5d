import { spentMs } from "@couch-10k/timer";

import { createClock } from "@/src/lib/clock";
import released from "@/test/fixtures/stored-1.0.0.json";
import { launch, launchAndStart, MINUTE, SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";

import { createTrainerStore } from "./trainer-store";

test("the store keeps its own time and finishes in the background, with no cues attached", async () => {
  phone.startProcess();
  const { state, actions } = createTrainerStore(createClock());
  actions.start("w01d1");
  await phone.pass(MINUTE);
  expect(state.getState().elapsedSec).toBe(60);
  phone.system.hold("the runner's music", true);
  phone.lock();
  actions.setForeground(false);
  await phone.pass(29 * MINUTE);
  expect(state.getState().completions).toHaveProperty("w01d1");
});

test("a repeat keeps its one record and its id, and discarding one keeps the checkmark", async () => {
  phone.storage.seed({ completions: released.completions });
  const { state, actions } = await launchAndStart("w01d2");
  actions.discard();
  expect(state.getState().completions).toEqual(released.completions);

  actions.start("w01d2");
  await phone.pass(MINUTE);
  actions.markComplete();
  expect(state.getState().completions).toEqual({
    ...released.completions,
    w01d2: {
      ...released.completions.w01d2,
      completedAt: "2027-01-06T07:01:00.000Z",
      elapsedSec: 60,
    },
  });
});

test.each(["discard", "resetTimer", "pause", "markComplete", "start", "undoSkip"])(
  "a late %s cannot take away an earned checkmark",
  async (action) => {
    const { state, actions } = await launchAndStart("w01d1");
    actions.skip();
    phone.moveClock(31 * MINUTE);
    actions[action]("w02d1");
    expect(state.getState().session).toMatchObject({ workoutId: "w01d1", state: "finished" });
    expect(state.getState().completions.w01d1.markedManually).toBe(false);
  },
);

test.each([
  [200, "running"],
  [400, "finished"],
])("a Skip %i ms after the last run has ended leaves the workout %s", async (ms, expected) => {
  const { state, actions } = await launchAndStart("w05d3");
  await phone.pass(25 * MINUTE + ms);
  actions.skip();
  expect(state.getState().session.state).toBe(expected);
});

test("a workout begun at 23:50 is one completion of 1,800 s", async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 23, 50));
  await launchAndStart("w01d1");
  await phone.pass(31 * MINUTE);
  expect(Object.values(phone.storage.read("completions"))).toMatchObject([
    { elapsedSec: 1800, completedAt: new Date(2027, 0, 7, 0, 20).toISOString() },
  ]);
});

test.each([
  ["one Skip", ["skip", "undoSkip"], 4],
  ["the last of two", ["skip", "skip", "undoSkip"], 304],
  ["both of two", ["skip", "skip", "undoSkip", "undoSkip"], 8],
  ["a Skip before a pause", ["skip", "pause", "undoSkip"], 4],
  ["nothing after 8 s", ["skip", "tick", "tick", "tick", "undoSkip"], 308],
  ["nothing after a Reset", ["skip", "resetTimer", "undoSkip"], 0],
])("Undo takes back %s", async (_, names, elapsedSec) => {
  const { state, actions } = await launchAndStart("w01d1");
  for (const name of names) {
    await phone.pass(2 * SECOND);
    actions[name]();
  }
  expect(state.getState().elapsedSec).toBe(elapsedSec);
});

test("the time really spent leaves out skips and pauses, also after a kill", async () => {
  const { actions } = await launchAndStart("w05d3");
  for (const name of ["skip", "undoSkip", "skip", "pause", "resume", "skip"]) {
    await phone.pass(2 * SECOND);
    actions[name]();
  }
  await phone.pass(SECOND);
  const relaunched = await launch();
  relaunched.actions.skip();
  expect(spentMs(relaunched.state.getState().session, Date.now())).toBe(11 * SECOND);
});
