import { pause, skip, start } from "@couch-10k/timer";

import { cuesOfMove, dueCues } from "./due-cues";
import { stretchOf } from "./stretch";

// W1D1 has "Get ready" at 290 s, a run at 300 s, a walk at 360 s, and a run and halfway at 900 s.
const running = start("w01d1", 0);
const stretch = stretchOf(running);
const said = (cues) => cues.flatMap(({ phrases }) => phrases).join(" | ");
const RUN = "Start running | Run 1 of 8, 1 minute | Go slow enough to talk";
const FINISH = "Workout complete | Well done";

test.each([
  ["nothing has passed", 291, 299.999, {}, ""],
  ["a boundary, on the moment", 299, 300, {}, RUN],
  ["a boundary already given", 300, 301, { wasInFront: true }, ""],
  ["one passed in the background, at its notification's moment", 299, 300.5, {}, RUN],
  ["one passed while asleep", 359, 360.501, {}, ""],
  ["one passed in front", 299, 303, { wasInFront: true }, RUN],
  ["one withdrawn", 299, 303, { withdrawnMs: 300_000 }, RUN],
  [
    "one withdrawn, very late",
    299,
    340,
    { withdrawnMs: 300_000 },
    "Start running | Run 1 of 8, 20 seconds left",
  ],
  ["one withdrawn, whose interval is over", 299, 370, { withdrawnMs: 300_000 }, ""],
  ["two passed in front", 299, 360, { wasInFront: true }, "Start walking | 90 seconds"],
  ["the finish withdrawn, very late", 1799, 1900, { withdrawnMs: 1_800_000 }, FINISH],
  ["a remark 3 s old", 280, 293, {}, "Get ready to run"],
  ["a stale remark", 280, 293.001, { wasInFront: true }, ""],
  [
    "a remark with a boundary",
    899,
    900,
    {},
    "Start running | Run 5 of 8, 1 minute | Halfway through the workout",
  ],
])("due: %s", (_, fromSec, toSec, taken, expected) => {
  const span = { fromMs: Math.round(fromSec * 1000), toMs: Math.round(toSec * 1000) };
  const look = { ...span, wasInFront: false, withdrawnMs: null, ...taken };
  expect(said(dueCues(stretch, look))).toBe(expected);
});

const inCoolDown = start("w01d1", -1_600_000);

test.each([
  ["start", running, "Start walking | Warm-up, 5 minutes | Walk briskly"],
  ["skip", skip(running, 0), RUN],
  ["resume", inCoolDown, "Start walking | Cool-down, 3 minutes 20 seconds left"],
  ["skip", skip(pause(running, 0), 0), ""],
  ["skip", skip(inCoolDown, 0), FINISH],
  ["skip", skip(pause(inCoolDown, 0), 0), FINISH],
  ["clock", running, ""],
  ["stop", null, ""],
])("a %s move, case %#", (kind, session, expected) => {
  expect(said(cuesOfMove({ kind, at: 0, session }, stretchOf(session)))).toBe(expected);
});
