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

test.each(PLAN)("$id says once in its warm-up how many runs it has, and how long", (workout) => {
  const runs = workout.intervals.filter(({ kind }) => kind === "run");
  const previews = scriptOf(workout).filter(({ phrase }) => phrase.startsWith("After the warm-up"));
  expect(previews.map(({ sec }) => sec)).toEqual([20]);
  const [, count, length, unit] = /(\w+) runs?\b.* (\d+) (second|minute)/.exec(previews[0].phrase);
  expect(count === "one" ? 1 : Number(count)).toBe(runs.length);
  expect(length * (unit === "minute" ? 60 : 1)).toBe(Math.max(...runs.map((run) => run.seconds)));
});

test.each([
  ["w02d1", "6 runs of 90 seconds"],
  ["w04d1", "4 runs, the longest 5 minutes"],
  ["w07d2", "one run of 28 minutes"],
])("%s holds %s", (id, runs) => expect(workoutsSaying(new RegExp(`, ${runs}$`))).toContain(id));

test.each(PLAN.filter(({ isEvent }) => !isEvent))(
  "the end of $id's last run says that the running is done, with praise, and so does the caption",
  (workout) => {
    const intervals = placeIntervals(workout);
    const lastRun = intervals.findLast(({ kind }) => kind === "run");
    expect(secondsOf(workout, /running is done. Great work/)).toEqual([lastRun.endSec]);
    expect(intervalCaption(workout, intervals[lastRun.index + 1])).toBe("The running is done");
  },
);

test.each([
  [/first non-stop run/, "w05d3"],
  [/easy run/, "w12d2"],
  [/Today is your 10K/, EVENT_ID],
])("%s is said in %s alone", (words, id) => expect(workoutsSaying(words)).toEqual([id]));

test("a runner who goes on past the 10K's 70 minutes is never contradicted", () => {
  const event = workoutById(EVENT_ID);
  const coolDown = placeIntervals(event).at(-1);
  expect(secondsOf(event, /keep going/)).toEqual([coolDown.startSec - 60, coolDown.startSec]);
  expect(secondsOf(event, /running is done/)).toEqual([]);
  expect(secondsOf(event, /cool-down/i)).toEqual([coolDown.startSec]);
  expect(intervalCaption(event, coolDown)).toBe("Not at 10 km? Keep going");
  // As after a Resume.
  expect(intervalCue(event, 78 * 60_000).phrases.at(-1)).toBe("Or keep going to 10K");
});
