import { workoutsOfWeek } from "@couch-10k/plan";

import released from "@/test/fixtures/stored-1.0.0.json";
import { completionsOf } from "@/test/fixtures/completions";
import { launch, launchAndStart, MINUTE, SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";

const KEYS = ["completions", "progress", "settings", "session"];
const savedIn = ({ state }) => Object.fromEntries(KEYS.map((key) => [key, state.getState()[key]]));
const stored = () => Object.fromEntries(KEYS.map((key) => [key, phone.storage.read(key)]));
const toastOf = ({ state }) => state.getState().toast?.message;

async function writesDuring(action) {
  phone.storage.writes.length = 0;
  action();
  await phone.pass(SECOND);
  return phone.storage.writes;
}

test("what release 1.0.0 stored opens whole, and is not written over", async () => {
  phone.storage.seed(released);
  const trainer = await launch();
  expect(savedIn(trainer)).toEqual(released);
  expect(trainer.state.getState().elapsedSec).toBe(400);
  expect([toastOf(trainer), phone.storage.writes]).toEqual([undefined, []]);
});

describe("the order of writes", () => {
  beforeEach(() => (phone.notifications.permission = "denied"));

  test("on finishing is session, completions, progress", async () => {
    const { actions } = await launchAndStart("w01d1");
    expect(await writesDuring(actions.markComplete)).toEqual([
      "session",
      "completions",
      "progress",
    ]);
  });

  test("on a reset puts progress before completions, and any session first", async () => {
    phone.storage.seed({ ...released, completions: completionsOf("w01d1", "w01d2", "w02d1") });
    const { actions } = await launch();
    const resetWeek = () => actions.resetWorkouts(workoutsOfWeek(1).slice(1));
    expect(await writesDuring(resetWeek)).toEqual(["progress", "completions"]);
    expect(await writesDuring(actions.resetAll)).toEqual(["session", "progress", "completions"]);
  });

  test.each([1, 2])("lets a launch finish the job after only %i of them", async (count) => {
    const { actions } = await launchAndStart("w03d1");
    phone.storage.writesLeft = count;
    await writesDuring(actions.markComplete);
    phone.storage.writesLeft = Infinity;
    await launch();
    expect(Object.keys(stored().completions)).toEqual(["w03d1"]);
    expect(stored().progress).toEqual({ currentWeek: 3, currentDay: 2 });
  });

  test.each([
    ["the next change", (actions) => actions.changeSettings({ voiceOn: false }), ["settings"]],
    ["leaving the app", () => phone.lock(), []],
  ])("is kept when a failed write is retried on %s", async (_, retry, later) => {
    const trainer = await launchAndStart("w01d1");
    phone.storage.writesLeft = 1;
    await writesDuring(trainer.actions.markComplete);
    await writesDuring(trainer.actions.closeSummary);
    expect(toastOf(trainer)).toBe("Couldn't save progress");
    expect(stored().session.state).toBe("finished");

    phone.storage.writesLeft = Infinity;
    const writes = await writesDuring(() => retry(trainer.actions));
    expect(writes).toEqual(["completions", "progress", "session", ...later]);
  });
});

describe("damaged data", () => {
  const text = (key, change) => JSON.stringify({ ...released[key], ...change });
  const withSecondDay = (change) =>
    text("completions", { w01d2: { ...released.completions.w01d2, ...change } });
  const firstDayOnly = { w01d1: released.completions.w01d1 };
  const emptied = {
    completions: {},
    progress: released.progress,
    settings: { voiceOn: true, soundOn: true },
    session: null,
  };

  test.each([
    ...KEYS.flatMap((key) => [
      [key, "null", "null", emptied[key]],
      [key, "a number", "7", emptied[key]],
      [key, "an array", "[]", emptied[key]],
      [key, "nothing", "", emptied[key]],
      [key, "extra fields", text(key, { extra: { deep: 1 } }), released[key]],
      [
        key,
        "cut-off JSON",
        text(key).slice(0, -9),
        key === "completions" ? firstDayOnly : emptied[key],
      ],
    ]),
    ["completions", "an unknown workout", withSecondDay({ workoutId: "w13d1" }), firstDayOnly],
    ["completions", "a negative time", withSecondDay({ elapsedSec: -1 }), firstDayOnly],
    ["completions", "a bad date", withSecondDay({ completedAt: "Monday" }), firstDayOnly],
    [
      "completions",
      "a record's extra field",
      withSecondDay({ gps: { km: 3 } }),
      released.completions,
    ],
    ["progress", "week 13", text("progress", { currentWeek: 13 }), released.progress],
    ["progress", "day 1.5", text("progress", { currentDay: 1.5 }), released.progress],
    ["settings", "one bad switch", text("settings", { soundOn: "no" }), released.settings],
    ["settings", "one switch missing", text("settings", { soundOn: undefined }), released.settings],
    ["session", "an unknown workout", text("session", { workoutId: "constructor" }), null],
    ["session", "a start beyond any date", text("session", { startedAt: 1e300 }), null],
    ["session", "a negative pause", text("session", { accumulatedPausedMs: -1 }), null],
    ["session", "a pause with no time", text("session", { pausedAt: null }), null],
  ])("in %s, as %s, is kept aside and the rest opens", async (key, _, damaged, salvaged) => {
    phone.storage.seed(released);
    phone.storage.texts.set(key, damaged);
    const trainer = await launch();
    expect(savedIn(trainer)).toEqual({ ...released, [key]: salvaged });
    expect(toastOf(trainer)).toBe("Some saved data could not be read");
    expect(phone.storage.writes[0]).toBe(`${key}.damaged`);
    expect(phone.storage.texts.get(`${key}.damaged`)).toBe(damaged);

    const relaunched = await launch();
    expect([savedIn(relaunched), toastOf(relaunched)]).toEqual([savedIn(trainer), undefined]);
  });

  test("in the session takes its notifications with it", async () => {
    await launchAndStart("w01d1");
    phone.storage.texts.set("session", "{");
    await launch();
    expect(phone.leftovers).toEqual([]);
  });
});

test("a position on a completed workout moves on", async () => {
  phone.storage.seed({ ...released, progress: { currentWeek: 1, currentDay: 1 } });
  expect(savedIn(await launch()).progress).toEqual({ currentWeek: 1, currentDay: 3 });
});

test("a repeat keeps its one record and its id, and discarding one keeps the checkmark", async () => {
  phone.storage.seed({ completions: released.completions });
  const trainer = await launchAndStart("w01d2");
  trainer.actions.discard();
  expect(savedIn(trainer).completions).toEqual(released.completions);

  await trainer.startWorkout("w01d2");
  await phone.pass(MINUTE);
  trainer.actions.markComplete();
  expect(savedIn(trainer).completions).toEqual({
    ...released.completions,
    w01d2: {
      ...released.completions.w01d2,
      completedAt: "2027-01-06T07:01:00.000Z",
      elapsedSec: 60,
    },
  });
});

test.each(["discard", "resetTimer", "pause", "markComplete", "start"])(
  "a late %s cannot take away an earned checkmark",
  async (action) => {
    const trainer = await launchAndStart("w01d1");
    phone.moveClock(31 * MINUTE);
    trainer.actions[action]("w02d1");
    expect(savedIn(trainer).session).toMatchObject({ workoutId: "w01d1", state: "finished" });
    expect(savedIn(trainer).completions.w01d1.markedManually).toBe(false);
  },
);

test("a workout begun at 23:50 is one completion of 1,800 s", async () => {
  jest.setSystemTime(new Date(2027, 0, 6, 23, 50));
  await launchAndStart("w01d1");
  await phone.pass(31 * MINUTE);
  expect(Object.values(stored().completions)).toMatchObject([
    { elapsedSec: 1800, completedAt: new Date(2027, 0, 7, 0, 20).toISOString() },
  ]);
});
