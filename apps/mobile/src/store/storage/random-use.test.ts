import { elapsedMs } from "@couch-10k/timer";
import { totalSeconds, workoutAt, workoutById, workoutsOfWeek } from "@couch-10k/plan";
import * as fc from "fast-check";
import isEqual from "fast-deep-equal";

import { createClock } from "@/src/lib/clock";
import { createEdge } from "@/src/lib/edge";
import { ALL_IDS } from "@/test/fixtures/completions";
import { MINUTE, SECOND } from "@/test/launch";
import { FAULTS } from "@/test/phone/bridge";
import { phone, takeNewPhone } from "@/test/phone/phone";

import { createTrainerStore } from "../trainer-store";
import { connectStorage } from "./loader";

/** The store and its storage alone, since the cues would take most of the time. */
async function launch() {
  phone.startProcess();
  const edge = createEdge(createClock());
  const store = createTrainerStore(edge.clock);
  void connectStorage(store, edge);
  await phone.pass(0);
  return store;
}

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

const followsBoundary = (model) =>
  model.state === "running" &&
  endOfInterval(model) !== endOfInterval({ ...model, elapsed: Math.max(model.elapsed - 400, 0) });

const MODEL = {
  start: (model, id) =>
    model.state === "finished" || model.id === id
      ? model
      : { ...idle(model.done), id, state: "running" },
  pause: (model) => (model.state === "running" ? { ...model, state: "paused" } : model),
  resume: (model) => (model.state === "paused" ? { ...model, state: "running" } : model),
  skip: (model) =>
    isLive(model) && !followsBoundary(model) ? withElapsed(model, endOfInterval(model)) : model,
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

const anyOutage = fc.record({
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
  weighted(2, fc.record({ waitMs: fc.integer({ min: 0, max: 7 * SECOND }) })),
  weighted(4, fc.record({ outage: fc.option(anyOutage, { freq: 4 }) })),
  weighted(4, fc.record({ closedForMs: fc.integer({ min: -10 * MINUTE, max: 90 * MINUTE }) })),
);

/** Longer than a double tap, and short enough for the next step to meet a write under way. */
const STEP_MS = 437;

/** The checkmarks that storage holds, counting the one that a finished session stands for. */
function storedCheckmarks() {
  const session = phone.storage.read("session");
  const ticked = Object.keys(phone.storage.read("completions") ?? {});
  return session?.state === "finished" ? [...ticked, session.workoutId] : ticked;
}

const storedWorkout = () => phone.storage.read("session")?.workoutId;
const without = (ids, others) => ids.filter((id) => !others.includes(id));

async function play(steps) {
  takeNewPhone();
  let trainer = await launch();
  let model = idle([]);
  let outage = null;
  /** Checkmarks that storage has held, and that the runner has not reset since. */
  let mustKeep = [];
  /** Each position that the app has shown, with the checkmarks that it had passed. */
  let positions = [];
  const earned = [];

  async function changeOutage(next) {
    phone.storage.recover();
    if (outage?.fault === "answers 5 s late") await phone.pass(5 * SECOND);
    outage = next;
    phone.storage.faultOf = (call, key) =>
      next?.calls.includes(call) && next.keys.includes(key) ? next.fault : undefined;
    // Leaving the app prompts a retry, which spares the wait for the next.
    [false, true].forEach(trainer.actions.setForeground);
  }

  async function relaunch(closedForMs) {
    const { progress } = trainer.state.getState();
    phone.kill();
    phone.storage.recover();
    phone.moveClock(closedForMs);
    // A workout that storage still holds as running may run out, whatever came after.
    if (phone.storage.read("session")?.state === "running") earned.push(storedWorkout());
    trainer = await launch();
    if (!outage) expect(observe(trainer)).toEqual(after(model, closedForMs));
    if (!outage && !isLive(model)) expect(trainer.state.getState().progress).toEqual(progress);
    model = observe(trainer);
    outage = null;
    expect([without(mustKeep, model.done), trainer.state.getState().toasts]).toEqual([[], []]);
  }

  function press({ action, argument, isDouble }) {
    trainer.actions[action](argument);
    if (isDouble) trainer.actions[action](argument);
    model = MODEL[action](model, argument);
  }

  function checkCheckmarksAndPosition() {
    const stored = storedCheckmarks();
    const notReset = (ids) => ids.filter((id) => model.done.includes(id));
    earned.push(...without(model.done, earned));
    mustKeep = notReset([...mustKeep, ...without(stored, mustKeep)]);
    expect([without(mustKeep, stored), without(stored, earned)]).toEqual([[], []]);

    positions = [...positions, [workoutAt(trainer.state.getState().progress), model.done]].map(
      ([workout, passed]) => [workout, notReset(passed)],
    );
    const allowed = positions.filter(([, passed]) => without(passed, stored).length === 0);
    const position = phone.storage.read("progress");
    if (position) expect(allowed.map(([{ id }]) => id)).toContain(workoutAt(position).id);
  }

  function checkSession(savedBefore) {
    if (isLive(model) && savedBefore === model.id) expect(storedWorkout()).toBe(model.id);
    const canRemove =
      !outage || (outage.fault === "throws" && !outage.calls.includes("removeItem"));
    if (canRemove) expect([undefined, model.id, ...model.done]).toContain(storedWorkout());
  }

  for (const next of steps) {
    const from = phone.now();
    const { session } = trainer.state.getState();
    const savedBefore = isEqual(session, phone.storage.read("session")) && session?.workoutId;
    if ("action" in next) press(next);
    if ("closedForMs" in next) await relaunch(next.closedForMs);
    if ("outage" in next) await changeOutage(next.outage);
    if ("clockMs" in next) {
      phone.moveClock(next.clockMs);
      trainer.actions.tick();
      // A clock set back by up to 2 s cannot be told from drift.
      if (next.clockMs >= -2000) model = after(model, next.clockMs);
    }
    await phone.pass(STEP_MS + (next.waitMs ?? 0));
    trainer.actions.tick();
    model = after(model, phone.now() - from);
    expect(observe(trainer)).toEqual(model);
    if (!outage) expect(trainer.state.getState().saving).toBe("done");
    checkCheckmarksAndPosition();
    checkSession(savedBefore);
  }
}

test("no saved checkmark is lost, none is unearned, and elapsed time matches a stopwatch", () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50 }), play), {
    seed: Number(process.env.SEED ?? 10_000),
    numRuns: Number(process.env.RUNS ?? 100),
  }));
