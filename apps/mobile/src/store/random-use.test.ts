import { elapsedMs } from "@couch-10k/timer";
import { totalSeconds, workoutById, workoutsOfWeek } from "@couch-10k/plan";
import * as fc from "fast-check";

import { ALL_IDS } from "@/test/fixtures/completions";
import { launch, MINUTE } from "@/test/launch";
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
const workoutId = fc.constantFrom(...ALL_IDS);
const weighted = (weight, arbitrary) => ({ weight, arbitrary });

const step = fc.oneof(
  weighted(6, tap(fc.constant("start"), workoutId)),
  weighted(10, tap(fc.constantFrom("pause", "resume", "skip", "markComplete", "closeSummary"))),
  weighted(2, tap(fc.constantFrom("resetTimer", "discard", "resetAll"))),
  weighted(
    1,
    tap(
      fc.constant("resetWorkouts"),
      workoutId.map((id) => [workoutById(id)]),
    ),
  ),
  weighted(
    1,
    tap(fc.constant("resetWorkouts"), fc.integer({ min: 1, max: 12 }).map(workoutsOfWeek)),
  ),
  weighted(3, fc.record({ clockMs: fc.integer({ min: -90 * MINUTE, max: 90 * MINUTE }) })),
  weighted(1, fc.record({ clockMs: fc.integer({ min: -2500, max: 0 }) })),
  weighted(3, fc.record({ writesLeft: fc.constantFrom(0, 1, 2, 3, 4, Infinity) })),
  weighted(
    4,
    fc.record({
      closedForMs: fc.integer({ min: -10 * MINUTE, max: 40 * MINUTE }),
      unreadableKey: fc.constantFrom(null, "completions", "progress", "settings", "session"),
    }),
  ),
);

async function play(steps) {
  takeNewPhone();
  let trainer = await launch();
  let model = idle([]);
  // Each state that storage may hold: the last one known saved, and every one since.
  let maybeSaved = [];
  const remember = (state) => maybeSaved.push({ state, at: Date.now() });

  async function relaunch({ closedForMs, unreadableKey }) {
    phone.kill();
    phone.moveClock(closedForMs);
    const before = new Map(phone.storage.texts);
    Object.assign(phone.storage, { unreadableKey, writesLeft: Infinity });
    trainer = await launch();
    if (unreadableKey) {
      expect(phone.storage.texts).toEqual(before);
      phone.storage.unreadableKey = null;
      void trainer.load();
      await phone.pass(0);
    }
    model = observe(trainer);
    expect(maybeSaved.map(({ state, at }) => after(state, Date.now() - at))).toContainEqual(model);
    expect(trainer.state.getState().toast).toBeNull();
  }

  function press({ action, argument, isDouble }) {
    // A reset is several writes, and the first one clears the session.
    if (action === "resetAll" || (action === "resetWorkouts" && !isLive(model))) {
      remember(idle(model.done));
    }
    trainer.actions[action](argument);
    if (isDouble) trainer.actions[action](argument);
    model = MODEL[action](model, argument);
  }

  remember(model);
  for (const next of steps) {
    if ("action" in next) press(next);
    if ("closedForMs" in next) await relaunch(next);
    if ("writesLeft" in next) phone.storage.writesLeft = next.writesLeft;
    if ("clockMs" in next) {
      phone.moveClock(next.clockMs);
      trainer.actions.tick();
      // A clock set back by up to 2 s cannot be told from drift.
      if (next.clockMs >= -2000) model = after(model, next.clockMs);
    }
    remember(model);
    // Leaving the app retries whatever is unsaved.
    phone.lock();
    phone.unlock();
    await phone.pass(437);
    trainer.actions.tick();
    await phone.pass(0);
    model = after(model, 437);
    expect(observe(trainer)).toEqual(model);
    if (phone.storage.writesLeft > 0) maybeSaved = [];
    remember(model);
  }
}

test("no saved checkmark is lost, none is unearned, and elapsed time matches a stopwatch", () =>
  fc.assert(fc.asyncProperty(fc.array(step, { minLength: 20, maxLength: 50 }), play), {
    seed: 10_000,
    numRuns: 100,
  }));
