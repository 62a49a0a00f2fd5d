import * as v from "@badrap/valita";

import { FIRST_LAUNCH } from "@/src/store/state";
import firstRelease from "@/test/fixtures/stored-1.0.0.json";
import latest from "@/test/fixtures/stored-1.1.0.json";
import { launch, launchAndStart, MINUTE, SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";

import * as schemas from "./schemas";

const KEYS = ["completions", "progress", "settings", "session"];
const savedIn = ({ state }) => Object.fromEntries(KEYS.map((key) => [key, state.getState()[key]]));
const toastsOf = ({ state }) => state.getState().toasts;
const released = { ...firstRelease, session: { ...firstRelease.session, skippedMs: 0 } };

afterEach(() => jest.restoreAllMocks());

test.each([
  ["1.0.0", firstRelease, released],
  ["1.1.0", latest, latest],
])("what release %s stored opens whole, and is not written over", async (_, stored, expected) => {
  phone.storage.seed(stored);
  const trainer = await launch();
  expect(savedIn(trainer)).toEqual(expected);
  expect(trainer.state.getState().elapsedSec).toBe(400);
  expect([toastsOf(trainer), phone.storage.writes]).toEqual([[], []]);
});

test("a workout that release 1.0.0 left running goes on, with one set of notifications", async () => {
  const id = "5e0c1f7a:300000";
  const trigger = { date: Date.now() + 4 * MINUTE };
  void phone.notifications.api.scheduleNotificationAsync({ identifier: id, content: {}, trigger });
  await phone.pass(0);
  const running = { state: "running", startedAt: Date.now() - MINUTE, pausedAt: null };
  const session = { ...firstRelease.session, ...running, scheduledNotificationIds: [id] };
  phone.storage.seed({ ...firstRelease, session });
  const trainer = await launch();
  expect([trainer.state.getState().elapsedSec, toastsOf(trainer)]).toEqual([17, []]);
  expect([phone.notifications.pending.size, phone.notifications.pending.has(id)]).toEqual([
    18,
    false,
  ]);
});

test("a setting added to the schema takes its default, in silence", async () => {
  const withThird = schemas.settingsSchema.extend({
    countdownOn: v.boolean().optional(() => true),
  });
  jest.replaceProperty(schemas, "settingsSchema", withThird);
  phone.storage.seed(firstRelease);
  const trainer = await launch();
  expect(savedIn(trainer).settings).toEqual({ ...released.settings, countdownOn: true });
  expect(toastsOf(trainer)).toEqual([]);
});

const text = (key, change) => JSON.stringify({ ...released[key], ...change });
const { w01d1, w01d2 } = released.completions;
const withDayTwo = (change) => text("completions", { w01d2: { ...w01d2, ...change } });
const dayTwoWithout = (field) => ({ w01d1, w01d2: { ...w01d2, [field]: undefined } });

test.each([
  ["completions", withDayTwo({ gps: { km: 3 } })],
  ["progress", text("progress", { extra: { deep: 1 } })],
  ["settings", text("settings", { extra: 1, soundOn: undefined })],
  ["session", text("session", { extra: [] })],
])("in %s, an unknown or missing optional field is no damage", async (key, stored) => {
  phone.storage.seed(released);
  phone.storage.texts.set(key, stored);
  const trainer = await launch();
  expect([savedIn(trainer), toastsOf(trainer), phone.storage.writes]).toEqual([released, [], []]);
});

describe("damaged data", () => {
  const emptied = { ...FIRST_LAUNCH, progress: released.progress };
  const deep = `${'{"a":'.repeat(20_000)}1${"}".repeat(20_000)}`;
  const nested = (stored) => stored.replace('"DEEP"', deep);
  const whole = text("completions");

  test.each(
    [
      ...KEYS.flatMap((key) => [
        [key, "a number", "7", emptied[key]],
        [key, "an array", "[]", emptied[key]],
        [key, "nothing", "", emptied[key]],
      ]),
      ["completions", "null", "null", {}],
      [
        "completions",
        "a record cut off",
        whole.slice(0, -9),
        { w01d1, w01d2: { ...w01d2, markedManually: false } },
      ],
      [
        "completions",
        "a number cut off",
        whole.slice(0, whole.indexOf("1361") + 2),
        { w01d1, w01d2: { ...w01d2, elapsedSec: undefined, markedManually: false } },
      ],
      ["completions", "a key cut off", whole.slice(0, whole.indexOf("w01d2") + 4), { w01d1 }],
      ["completions", "a lost brace", whole.replace("},", ","), released.completions],
      [
        "completions",
        "a bad character in a date",
        whole.replace("18:12", "18:x2"),
        dayTwoWithout("completedAt"),
      ],
      [
        "completions",
        "a quote in a date",
        whole.replace("18:12", '18:"2'),
        dayTwoWithout("completedAt"),
      ],
      ["completions", "a null time", withDayTwo({ elapsedSec: null }), dayTwoWithout("elapsedSec")],
      [
        "completions",
        "a negative time",
        withDayTwo({ elapsedSec: -1 }),
        dayTwoWithout("elapsedSec"),
      ],
      [
        "completions",
        "a deep time",
        nested(withDayTwo({ elapsedSec: "DEEP" })),
        { w01d1, w01d2: { ...w01d2, elapsedSec: undefined, markedManually: false } },
      ],
      [
        "completions",
        "a deep unknown field",
        nested(withDayTwo({ x: "DEEP" })),
        released.completions,
      ],
      [
        "completions",
        "a workoutId that names none",
        withDayTwo({ workoutId: "w13d1" }),
        released.completions,
      ],
      [
        "completions",
        "a key that names none",
        whole.replace('"w01d2":', '"w0ld2":'),
        released.completions,
      ],
      [
        "completions",
        "a key and a workoutId that disagree",
        withDayTwo({ workoutId: "w05d1" }),
        { w01d1 },
      ],
      ["progress", "week 13", text("progress", { currentWeek: 13 }), released.progress],
      ["progress", "day 1.5", text("progress", { currentDay: 1.5 }), released.progress],
      ["settings", "one bad switch", text("settings", { soundOn: "no" }), released.settings],
      ["settings", "a deep field", nested(text("settings", { x: "DEEP" })), released.settings],
      ["session", "cut-off JSON", text("session").slice(0, -9), null],
      ["session", "an unknown workout", text("session", { workoutId: "constructor" }), null],
      [
        "session",
        "a start that has lost a digit",
        text("session", { startedAt: 179921760000 }),
        null,
      ],
      ["session", "a start beyond any date", text("session", { startedAt: 1e300 }), null],
      ["session", "a negative pause", text("session", { accumulatedPausedMs: -1 }), null],
      ["session", "a pause with no time", text("session", { pausedAt: null }), null],
    ].map(([key, what, damaged, salvaged]) => ({ key, what, damaged, salvaged })),
  )("in $key, as $what, is kept aside and the rest opens", async ({ key, damaged, salvaged }) => {
    phone.storage.seed(released);
    phone.storage.texts.set(key, damaged);
    const trainer = await launch();
    expect(savedIn(trainer)).toEqual({ ...released, [key]: salvaged });
    expect(toastsOf(trainer)).toEqual(["Some saved data could not be read"]);
    expect(phone.storage.writes).toEqual([`${key}.damaged`, key]);
    expect(phone.storage.texts.get(`${key}.damaged`) === damaged).toBe(true);

    const relaunched = await launch();
    expect([savedIn(relaunched), toastsOf(relaunched)]).toEqual([savedIn(trainer), []]);
  });

  test("in the session takes its notifications with it", async () => {
    await launchAndStart("w01d1");
    phone.storage.texts.set("session", "{");
    await launch();
    expect(phone.leftovers).toEqual([]);
  });

  test("is not written over while its copy fails, and other keys still save", async () => {
    phone.storage.texts.set("progress", "{");
    phone.storage.faultOf = (_, key) => (key === "progress.damaged" ? "throws" : undefined);
    const { actions } = await launchAndStart("w01d1");
    actions.markComplete();
    await phone.pass(SECOND);
    expect(phone.storage.read("completions")).toHaveProperty("w01d1");
    expect(phone.storage.texts.get("progress")).toBe("{");
  });

  test("goes with Reset all, even from an earlier launch", async () => {
    phone.storage.texts.set("completions", "{");
    await launch();
    const { actions } = await launch();
    expect(phone.storage.texts.has("completions.damaged")).toBe(true);
    actions.resetAll();
    await phone.pass(SECOND);
    expect([...phone.storage.texts]).toEqual([]);
  });
});

test("a position on a completed workout moves on", async () => {
  phone.storage.seed({ ...released, progress: { currentWeek: 1, currentDay: 1 } });
  expect(savedIn(await launch()).progress).toEqual({ currentWeek: 1, currentDay: 3 });
});
