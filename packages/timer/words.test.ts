import { EVENT_ID, PLAN, totalSeconds, workoutById } from "@couch-10k/plan";

import { cueTimeline, intervalCaption, intervalCue, placeIntervals } from ".";

const scriptOf = (workout) =>
  [intervalCue(workout, 0), ...cueTimeline(workout)].flatMap(({ atMs, phrases }) =>
    phrases.map((phrase) => ({ sec: atMs / 1000, phrase })),
  );
const secondsOf = (workout, words) =>
  scriptOf(workout).flatMap(({ sec, phrase }) => (words.test(phrase) ? sec : []));
const workoutsSaying = (words) =>
  PLAN.filter((workout) => secondsOf(workout, words).length > 0).map(({ id }) => id);

test.each(PLAN)("$id gives the pace, the last minute of each long run, and praise", (workout) => {
  const longRuns = placeIntervals(workout).filter(
    ({ kind, seconds }) => kind === "run" && seconds >= 300,
  );
  expect(secondsOf(workout, /brisk/)).toEqual([0]);
  expect(secondsOf(workout, /slow enough to talk/)).toEqual([300]);
  expect(secondsOf(workout, /one more minute/i)).toEqual(longRuns.map(({ endSec }) => endSec - 60));
  expect(secondsOf(workout, /^(Well done|Congratulations)/)).toEqual([totalSeconds(workout)]);
});

test("a walk after the last run says that the running is over, in words and in its caption", () => {
  const ids = workoutsSaying(/running is done/);
  expect(ids).toHaveLength(14);
  for (const workout of ids.map(workoutById)) {
    const walk = placeIntervals(workout).at(-2);
    expect([walk.kind, intervalCaption(workout, walk)]).toEqual(["walk", "The running is done"]);
    expect(secondsOf(workout, /running is done/)).toEqual([walk.startSec]);
  }
});

test.each([
  [/first non-stop run/, "w05d3"],
  [/easy run/, "w12d2"],
  [/Today is your 10K/, EVENT_ID],
])("%s is said in %s alone", (words, id) => expect(workoutsSaying(words)).toEqual([id]));

test("a runner who goes on past the 10K's 70 minutes is never contradicted", () => {
  const event = workoutById(EVENT_ID);
  const coolDown = placeIntervals(event).at(-1);
  expect(secondsOf(event, /keep going/)).toEqual([coolDown.startSec - 60, coolDown.startSec]);
  expect(secondsOf(event, /cool-down/i)).toEqual([coolDown.startSec]);
  expect(intervalCaption(event, coolDown)).toBe("Not at 10 km? Keep going");
  // As after a Resume.
  expect(intervalCue(event, 78 * 60_000).phrases.at(-1)).toBe("Or keep going to 10K");
});
