import { start } from "@couch-10k/timer";

import { stretchOf } from "./stretch";
import { postedNotification, wantedNotifications } from "./wanted-notifications";

// W5D3 changes to a run at 300 s and a walk at 1,500 s, and ends at 1,800 s.
const stretch = stretchOf(start("w05d3", 0));
const posted = postedNotification(stretch, stretch.boundaries[0], "quiet");
const ALL = "300 tone, 1500 tone, 1800 tone";

test.each([
  ["at the start", 0, {}, ALL],
  ["with the sound off", 0, { soundOn: false }, "300 vibration, 1500 vibration, 1800 vibration"],
  ["near a boundary that the app cannot promise", 299, {}, ALL],
  ["near one that it can", 299, { withdrawnMs: 300_000 }, "1500 tone, 1800 tone"],
  ["after the app's cue", 301, { withdrawnMs: 300_000, posted }, "now quiet, 1500 tone, 1800 tone"],
  ["after the notification's cue", 1497, {}, ALL],
  ["near the next boundary", 1498, { withdrawnMs: 300_000, posted }, "1500 tone, 1800 tone"],
  ["long after the finish", 9000, {}, "1800 tone"],
])("wanted %s", (_, elapsedSec, change, expected) => {
  const situation = { soundOn: true, withdrawnMs: null, posted: null, ...change };
  const wanted = wantedNotifications(stretch, { ...situation, elapsedMs: elapsedSec * 1000 });
  const listed = wanted.map(
    ({ fireAt, loudness }) => `${fireAt ? fireAt / 1000 : "now"} ${loudness}`,
  );
  expect(listed.join(", ")).toBe(expected);
});
