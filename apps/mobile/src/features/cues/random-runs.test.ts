import { workoutById } from "@couch-10k/plan";
import { cueTimeline, elapsedMs, isBoundary } from "@couch-10k/timer";
import * as fc from "fast-check";

import { launch, SECOND } from "@/test/launch";
import { phone, takeNewPhone } from "@/test/phone/phone";

const WORKOUT = "w03d1";
const BOUNDARIES = cueTimeline(workoutById(WORKOUT)).filter(isBoundary);
const SLOWEST_CALL_MS = 2000;

const step = fc.record({
  action: fc.constantFrom(
    ...["pause", "resume", "resume", "skip", "resetTimer", "markComplete", "start", "start"],
    ...["lock", "lock", "lock", "glance", "kill", "unplug", "voice"],
  ),
  // Most steps land within seconds of a boundary, where the races are.
  wait: fc.oneof(
    fc.record({ ms: fc.integer({ min: 450, max: 5000 }) }),
    fc.record({ aroundBoundaryMs: fc.integer({ min: -7000, max: 3000 }) }),
  ),
});

/** Plays the steps and notes when the workout ran, and what was cued by a tap. */
async function play(steps) {
  let trainer = await launch();
  const runs = [];
  const kills = [];
  const tapTones = new Set();

  function noteRun(from = performance.now()) {
    const { session } = trainer.state.getState();
    const zero =
      performance.now() - (Date.now() - session?.startedAt - session?.accumulatedPausedMs);
    const open = runs.find(({ to }) => to === Infinity);
    if (session?.state === "running" && open?.zero === zero) return;
    if (open) open.to = from;
    if (session?.state === "running") runs.push({ zero, from, to: Infinity });
  }

  async function perform(action) {
    if (action === "lock") return phone.lock();
    if (action === "unplug") return phone.audio.pauseAll();
    if (action === "kill") {
      kills.push({ from: performance.now(), to: Infinity });
      return phone.kill();
    }
    if (!phone.system.process) {
      const launchedAt = performance.now();
      trainer = await launch();
      noteRun(launchedAt);
      kills.forEach((kill) => (kill.to = Math.min(kill.to, performance.now())));
    }
    phone.unlock();
    trainer.actions.tick();
    noteRun();
    const before = phone.log("tone").length;
    if (action === "start") trainer.actions.closeSummary();
    if (action === "voice") trainer.actions.changeSettings({ voiceOn: runs.length % 2 === 0 });
    else trainer.actions[action]?.(WORKOUT);
    phone
      .log("tone")
      .slice(before)
      .forEach((tone) => tapTones.add(tone));
    noteRun();
  }

  for (const { action, wait } of [{ action: "start", wait: { ms: 5000 } }, ...steps]) {
    await perform(action);
    const { session } = trainer.state.getState();
    const elapsed = session?.state === "running" ? elapsedMs(session, Date.now()) : Infinity;
    const toBoundary = (BOUNDARIES.find(({ atMs }) => atMs > elapsed)?.atMs ?? -Infinity) - elapsed;
    await phone.pass(wait.ms ?? Math.max(toBoundary + wait.aroundBoundaryMs, 450));
  }
  await perform("discard");
  trainer.actions.closeSummary();
  await phone.pass(10 * SECOND);
  return { runs, kills, tones: phone.log("tone").filter((tone) => !tapTones.has(tone)) };
}

test("random actions, locks, kills and slow calls never double, misplace or leave a cue", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 8, maxLength: 20 }),
      fc.array(fc.constantFrom(0, 15, 700, SLOWEST_CALL_MS), { minLength: 1, maxLength: 7 }),
      async (steps, latencies) => {
        takeNewPhone();
        let callCount = 0;
        phone.system.latencyMs = () => latencies[callCount++ % latencies.length];
        const { runs, kills, tones } = await play(steps);

        // A kill can overtake the calls of the last action; the next launch then clears up.
        const nearKill = (at) =>
          kills.some(({ from, to }) => at > from - 10 * SECOND && at < to + 10 * SECOND);
        const due = runs.flatMap(({ zero, from, to }) =>
          BOUNDARIES.map(({ atMs, signal }) => ({ at: zero + atMs, signal, to })).filter(
            ({ at }) => at > from && at <= to,
          ),
        );
        const isFor = (boundary, { at, what }) =>
          what === boundary.signal && at >= boundary.at && at <= boundary.at + 3 * SECOND;

        for (const boundary of due) {
          const count = tones.filter((tone) => isFor(boundary, tone)).length;
          expect(count).toBeLessThanOrEqual(1);
          if (!nearKill(boundary.at) && boundary.to > boundary.at + 300) expect(count).toBe(1);
        }
        const strays = tones.filter((tone) => !due.some((boundary) => isFor(boundary, tone)));
        expect(strays.filter(({ at, from }) => from === "app" || !nearKill(at))).toEqual([]);
        expect(phone.leftovers).toEqual([]);
        expect(phone.audio.wasMusicDisturbed).toBe(false);
      },
    ),
    { seed: 10_000, numRuns: 100 },
  ));
