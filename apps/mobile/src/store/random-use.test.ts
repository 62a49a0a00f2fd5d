import { elapsedMs } from "@couch-10k/timer";
import { totalSeconds, workoutById, workoutsOfWeek } from "@couch-10k/plan";
import * as fc from "fast-check";

import { ALL_IDS } from "@/test/fixtures/completions";
import { launch, MINUTE } from "@/test/launch";
import { FAULTS } from "@/test/phone/bridge";
import { phone, takeNewPhone } from "@/test/phone/phone";

// The model is a stopwatch that adds up time. It shares no arithmetic with the timestamps.
const totalOf = (id) => totalSeconds(workoutById(id)) * 1000;
const isLive = ({ state }) => state === "running" || state === "paused";
const idle = (done) => ({ done, id: null, state: null, elapsed: 0 });
const finished = (model) => ({
  ...model,
  state: "finished",
  done: [...new Set([...model.done, model.id])].sort(),
});

function withElapsed(model, elapsed) {
  const total = totalOf(model.id);
  if (elapsed >= total) return finished({ ...model, elapsed: total });
  return { ...model, elapsed: Math.max(elapsed, 0) };
}

const after = (model, ms) =>
  model.state === "running" ? withElapsed(model, model.elapsed + ms) : model;

function endOfInterval({ id, elapsed }) {
  let end = 0;
  for (const { seconds } of workoutById(id).intervals) if (end <= elapsed) end += seconds * 1000;
  return end;
}

const MODEL = {
  start: (model, id) =>
    model.state === "finished" || model.id === id
      ? model
      : { ...idle(model.done), id, state: "running" },
  pause: (model) => (model.state === "running" ? { ...model, state: "paused" } : model),
  resume: (model) => (model.state === "paused" ? { ...model, state: "running" } : model),
  skip: (model) => (isLive(model) ? withElapsed(model, endOfInterval(model)) : model),
  resetTimer: (model) => (isLive(model) ? { ...model, state: "paused", elapsed: 0 } : model),
  markComplete: (model) => (isLive(model) ? finished(model) : model),
  discard: (model) => (isLive(model) ? idle(model.done) : model),
  closeSummary: (model) => (model.state === "finished" ? idle(model.done) : model),
  resetWorkouts: (model, workouts) => ({
    ...(isLive(model) ? model : idle([])),
    done: model.done.filter((id) => !workouts.includes(workoutById(id))),
  }),
  resetAll: () => idle([]),
};

function observe({ state }) {
  const { session, completions } = state.getState();
  const done = Object.keys(completions).sort();
  if (!session) return idle(done);
  const elapsed = elapsedMs(session, Date.now());
  return { done, id: session.workoutId, state: session.state, elapsed };
}

const tap = (action, argument = fc.constant(null)) =>
  fc.record({ action, argument, isDouble: fc.boolean() });
const workoutId = fc.constantFrom(...ALL_IDS.slice(0, 4), ...ALL_IDS.slice(-2));
const weighted = (weight, arbitrary) => ({ weight, arbitrary });

const KEYS = ["completions", "progress", "settings", "session"];

const outage = fc.record({
  fault: fc.constantFrom(...FAULTS),
  calls: fc.subarray(["setItem", "removeItem"], { minLength: 1 }),
  keys: fc.subarray(KEYS, { minLength: 1 }),
});

const step = fc.oneof(
  weighted(6, tap(fc.constant("start"), workoutId)),
  weighted(10, tap(fc.constantFrom("pause", "resume", "skip", "markComplete", "closeSummary"))),
  weighted(3, tap(fc.constantFrom("resetTimer", "discard", "resetAll"))),
  weighted(
    2,
    tap(
      fc.constant("resetWorkouts"),
      workoutId.map((id) => [workoutById(id)]),
    ),
  ),
  weighted(1, tap(fc.constant("resetWorkouts"), fc.constantFrom(1, 2, 12).map(workoutsOfWeek))),
  weighted(3, fc.record({ clockMs: fc.integer({ min: -90 * MINUTE, max: 90 * MINUTE }) })),
  weighted(1, fc.record({ clockMs: fc.integer({ min: -2500, max: 0 }) })),
  weighted(4, fc.record({ outage: fc.option(outage, { freq: 4 }) })),
  weighted(
    4,
    fc.record({
      closedForMs: fc.integer({ min: -10 * MINUTE, max: 90 * MINUTE }),
      unreadableKey: fc.constantFrom(null, ...KEYS),
    }),
  ),
);

/** Time for every key's write to miss its deadline, so that a step is saved if it can be. */
const SETTLE_MS = 20_437;

/** The checkmarks that storage holds, counting the one that a finished session stands for. */
function storedCheckmarks() {
  const session = phone.storage.read("session");
  const ticked = Object.keys(phone.storage.read("completions") ?? {});
  return session?.state === "finished" ? [...ticked, session.workoutId] : ticked;
}

async function play(steps) {
  takeNewPhone();
  let trainer = await launch();
  let model = idle([]);
  /** Checkmarks that storage has held, and that the runner has not reset since. */
  let mustKeep = [];
  /** Whether storage took every write of the last step. */
  let isWorking = true;
  /** Workouts that storage could not be told were given up, since it took no write of any kind. */
  let untold = [];
  let current = null;

  const fails = (call, key) => current?.calls.includes(call) && current.keys.includes(key);
  const faultOf = (call, key) => (fails(call, key) ? current.fault : undefined);
  phone.storage.faultOf = faultOf;

  async function relaunch({ closedForMs, unreadableKey }) {
    phone.kill();
    phone.moveClock(closedForMs);
    const expected = after(model, closedForMs);
    // A reset that could not be written leaves its checkmarks, which is all that can be done.
    const allowed = [...expected.done, ...Object.keys(phone.storage.read("completions") ?? {})];
    // Where the session is stored, but not how far it has got, it may finish sooner or later.
    if (model.state === "running") allowed.push(model.id);

    const before = new Map(phone.storage.texts);
    current = null;
    phone.storage.faultOf = (call, key) => (key === unreadableKey ? "throws" : undefined);
    trainer = await launch();
    phone.storage.faultOf = faultOf;
    if (unreadableKey) {
      expect(phone.storage.texts).toEqual(before);
      void trainer.load();
      await phone.pass(0);
    }
    model = observe(trainer);
    if (isWorking) expect(model).toEqual(expected);
    expect(model.done).toEqual(expect.arrayContaining(mustKeep));
    expect([...allowed, ...untold]).toEqual(expect.arrayContaining(model.done));
    expect(trainer.state.getState().toasts).toEqual([]);
  }

  function press({ action, argument, isDouble }) {
    trainer.actions[action](argument);
    if (isDouble) trainer.actions[action](argument);
    model = MODEL[action](model, argument);
    mustKeep = mustKeep.filter((id) => model.done.includes(id));
  }

  for (const next of steps) {
    if ("action" in next) press(next);
    if ("closedForMs" in next) await relaunch(next);
    if ("outage" in next) current = next.outage;
    if ("clockMs" in next) {
      phone.moveClock(next.clockMs);
      trainer.actions.tick();
      // A clock set back by up to 2 s cannot be told from drift.
      if (next.clockMs >= -2000) model = after(model, next.clockMs);
    }
    const from = phone.now();
    await phone.pass(SETTLE_MS);
    trainer.actions.tick();
    model = after(model, phone.now() - from);
    expect(observe(trainer)).toEqual(model);

    isWorking = trainer.state.getState().saving === "done";
    if (!current) expect(trainer.state.getState().saving).not.toBe("failed");
    const stored = storedCheckmarks();
    if (isWorking) expect(stored).toEqual(expect.arrayContaining(model.done));
    mustKeep = [...mustKeep, ...stored].filter((id) => model.done.includes(id));
    const isSessionStuck = fails("setItem", "session") && fails("removeItem", "session");
    const mayLandLate = current?.fault === "answers 5 s late";
    untold = isSessionStuck || mayLandLate ? [phone.storage.read("session")?.workoutId] : [];
  }
}

test("no saved checkmark is lost, none is unearned, and elapsed time matches a stopwatch", () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50 }), play), {
    seed: Number(process.env.SEED ?? 10_000),
    numRuns: Number(process.env.RUNS ?? 100),
  }));
