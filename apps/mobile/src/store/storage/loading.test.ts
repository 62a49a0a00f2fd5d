import { FIRST_LAUNCH } from "@/src/store/state";
import { ALL_IDS, completionsOf } from "@/test/fixtures/completions";
import firstRelease from "@/test/fixtures/stored-1.0.0.json";
import latest from "@/test/fixtures/stored-1.1.0.json";
import { launch, launchAndStart, MINUTE, SECOND } from "@/test/launch";
import { phone } from "@/test/phone/phone";

const KEYS = ["completions", "progress", "settings", "session"];
const savedIn = ({ state }) => Object.fromEntries(KEYS.map((key) => [key, state.getState()[key]]));
const toastsOf = ({ state }) => state.getState().toasts;
const released = { ...firstRelease, session: { ...firstRelease.session, skippedMs: 0 } };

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

test.each([
  ["a session of null", { session: null }],
  ["completions with no record", { completions: {}, progress: FIRST_LAUNCH.progress }],
  ["a position alone", { progress: released.progress }],
  ["settings alone", { settings: released.settings }],
  ["a workout timed in 1970", { session: { ...latest.session, startedAt: 0, pausedAt: 500_000 } }],
  ["nothing", {}],
])("storage that holds %s opens whole, and is not written over", async (_, stored) => {
  phone.storage.seed(stored);
  const trainer = await launch();
  expect(savedIn(trainer)).toEqual({ ...FIRST_LAUNCH, ...stored });
  expect([toastsOf(trainer), phone.storage.writes]).toEqual([[], []]);
});

describe("a key that cannot be read", () => {
  async function failToRead(fault) {
    phone.storage.seed(released);
    phone.storage.faultOf = (_, key) => (key === "progress" ? fault : undefined);
    return launch();
  }

  test.each([
    ["throws", "getItem failed"],
    ["never answers", "The phone did not answer in time."],
  ])("because it %s is not written over, and Try again opens it", async (fault, cause) => {
    const trainer = await failToRead(fault);
    phone.storage.recover();
    await phone.pass(MINUTE);
    expect(trainer.state.getState().loading).toEqual({ status: "failed", cause });
    void trainer.load();
    await phone.pass(0);
    expect(trainer.state.getState().loading).toEqual({ status: "ready" });
    expect([savedIn(trainer), phone.storage.writes]).toEqual([released, []]);
  });

  test("and is long enough for a file of its own is still there for Try again", async () => {
    phone.storage.seed({ completions: completionsOf(...ALL_IDS) });
    phone.storage.faultOf = () => "throws";
    const { state, load } = await launch();
    phone.storage.recover();
    void load();
    await phone.pass(0);
    expect(Object.keys(state.getState().completions)).toEqual(ALL_IDS);
  });

  test("and still hangs leaves Try again pending at once, and failed after 8 s", async () => {
    const { state, load } = await failToRead("never answers");
    void load();
    expect(state.getState().loading.status).toBe("pending");
    await phone.pass(8 * SECOND);
    expect(state.getState().loading.status).toBe("failed");
  });

  test("is loaded once, however often Try again is pressed", async () => {
    const { actions, load } = await failToRead("never answers");
    void load();
    await phone.pass(SECOND);
    void load();
    phone.storage.recover();
    await phone.pass(0);
    actions.changeSettings({ voiceOn: true });
    await phone.pass(0);
    expect(phone.storage.writes).toEqual(["settings"]);
  });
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
  const whole = text("completions");
  const all = released.completions;

  test.each(
    [
      ...KEYS.flatMap((key) => [
        [key, "an array", "[7]", emptied[key]],
        [key, "invalid JSON", text(key).slice(0, -1), emptied[key]],
      ]),
      ["completions", "null", "null", {}],
      ["completions", "a record of null", text("completions", { w01d2: null }), { w01d1 }],
      ["completions", "a bad date", withDayTwo({ completedAt: "x" }), dayTwoWithout("completedAt")],
      ["completions", "a bad time", withDayTwo({ elapsedSec: -1 }), dayTwoWithout("elapsedSec")],
      ["completions", "a workoutId that names none", withDayTwo({ workoutId: "w13d1" }), all],
      ["completions", "a key that names none", whole.replace('"w01d2":', '"w0ld2":'), all],
      ["completions", "a record of two workouts", withDayTwo({ workoutId: "w05d1" }), { w01d1 }],
      [
        "completions",
        "a record with no field",
        text("completions", { w02d1: {} }),
        latest.completions,
      ],
      ["progress", "week 13", text("progress", { currentWeek: 13 }), released.progress],
      ["progress", "day 1.5", text("progress", { currentDay: 1.5 }), released.progress],
      ["settings", "one bad switch", text("settings", { soundOn: "no" }), released.settings],
      ["session", "an unknown workout", text("session", { workoutId: "constructor" }), null],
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

test("a missing position follows the latest checkmark", async () => {
  phone.storage.seed({ completions: completionsOf("w07d1", "w03d1") });
  expect(savedIn(await launch()).progress).toEqual({ currentWeek: 3, currentDay: 2 });
});
