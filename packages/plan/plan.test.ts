import {
  describeMainBlock,
  describeInterval,
  earliestIncomplete,
  formatDuration,
  isProgrammeComplete,
  percentComplete,
  PLAN,
  positionAfter,
  runningSeconds,
  totalSeconds,
  weekToComeBackTo,
  workoutAt,
  workoutById,
  workoutsOfWeek,
} from ".";

const done = (...ids) => Object.fromEntries(ids.map((id) => [id, { workoutId: id }]));
const allBut = (...ids) => done(...PLAN.map(({ id }) => id).filter((id) => !ids.includes(id)));
const sum = (measure) => PLAN.reduce((total, workout) => total + measure(workout), 0);

describe("the plan", () => {
  test("has 36 workouts, 250 intervals and 88,050 s, of which 57,180 s are running", () => {
    expect(new Set(PLAN.map(({ id }) => id)).size).toBe(36);
    expect(sum((workout) => workout.intervals.length)).toBe(250);
    expect(sum(totalSeconds)).toBe(88_050);
    expect(sum(runningSeconds)).toBe(57_180);
  });

  test.each([
    [1, Array(3).fill("1/1.5/1/1.5/1/1.5/1/1.5/1/1.5/1/1.5/1/1.5/1/1.5")],
    [2, Array(3).fill("1.5/2/1.5/2/1.5/2/1.5/2/1.5/2/1.5/2")],
    [3, Array(3).fill("1.5/1.5/3/3/1.5/1.5/3/3")],
    [4, Array(3).fill("3/1.5/5/2.5/3/1.5/5")],
    [5, ["5/3/5/3/5/3", "8/5/8", "20"]],
    [6, ["5/3/8/3/5", "10/3/10", "25"]],
    [7, ["25", "28", "30"]],
    [8, ["30", "15/2/15/2", "35"]],
    [9, ["35", "18/2/18/2", "40"]],
    [10, ["40", "22/2/22/2", "45"]],
    [11, ["45", "25/2/25/2", "50"]],
    [12, ["50", "30", "70"]],
  ])("week %i has its minutes between a warm-up and a cool-down", (week, blocks) => {
    const minutes = workoutsOfWeek(week).map(({ intervals }) =>
      intervals.map(({ seconds }) => seconds / 60).join("/"),
    );
    expect(minutes).toEqual(blocks.map((block) => `5/${block}/5`));
  });

  test("every main block starts with a run and alternates", () => {
    for (const { intervals } of PLAN) {
      const kinds = intervals.map(({ kind }) => kind).join(" ");
      expect(kinds).toMatch(/^warmup run( walk run)*( walk)? cooldown$/);
    }
  });

  test("only the last workout is the event, and it lasts 80:00", () => {
    const [event, ...others] = PLAN.filter(({ isEvent }) => isEvent);
    expect([event.id, others]).toEqual(["w12d3", []]);
    expect(formatDuration(totalSeconds(event))).toBe("80:00");
    expect(event.intervals.map((interval) => describeInterval(event, interval))).toEqual([
      "Warm-up walk 5:00",
      "10K Event 70:00",
      "Cool-down walk 5:00",
    ]);
  });

  test("an unknown workout is refused by name", () => {
    expect(() => workoutById("w13d1")).toThrow('The plan has no workout "w13d1"');
  });
});

describe("the position", () => {
  test.each([
    ["moves to the next day", "w01d1", done("w01d1"), "w01d2"],
    ["follows a workout done out of order", "w03d1", done("w03d1"), "w03d2"],
    ["steps over completed workouts", "w01d2", done("w01d2", "w01d3", "w02d1"), "w02d2"],
    ["never goes back to one left out", "w09d1", allBut("w02d2"), "w12d3"],
    ["stays on the event after the event", "w12d3", done("w12d3"), "w12d3"],
    ["rests on the event when nothing is left", "w05d1", allBut(), "w12d3"],
  ])("%s", (_, justDone, completions, expected) => {
    expect(workoutAt(positionAfter(workoutById(justDone), completions)).id).toBe(expected);
  });

  test("after a reset is the earliest incomplete workout", () => {
    expect(workoutAt(earliestIncomplete(done("w01d1", "w01d3"))).id).toBe("w01d2");
  });

  test("means Programme complete only on a completed event", () => {
    const event = { currentWeek: 12, currentDay: 3 };
    expect(isProgrammeComplete(event, done("w12d3"))).toBe(true);
    expect(isProgrammeComplete(event, allBut("w12d3"))).toBe(false);
    expect(isProgrammeComplete({ currentWeek: 2, currentDay: 1 }, allBut("w02d1"))).toBe(false);
  });
});

test.each([
  ["w06d3", 13.99, null],
  ["w06d3", 14, 5],
  ["w06d1", 30, 4],
  ["w06d3", 400, 1],
  ["w01d2", 14, 1],
  ["w06d3", -30, null],
])("after %s and %d days away, the week to come back to is %s", (workoutId, days, week) => {
  const completions = {
    w09d1: { workoutId: "w09d1", completedAt: "2026-01-01T07:00:00.000Z" },
    [workoutId]: { workoutId, completedAt: "2027-01-01T07:00:00.000Z" },
    w10d1: { workoutId: "w10d1" },
  };
  const now = Date.parse("2027-01-01T07:00:00Z") + days * 86_400_000;
  expect(weekToComeBackTo(completions, now)).toBe(week);
});

test("with no dated workout, there is no week to come back to", () => {
  expect([{}, done("w03d1")].map((completions) => weekToComeBackTo(completions, 2e12))).toEqual([
    null,
    null,
  ]);
});

test("percentages round down", () => {
  expect(percentComplete(PLAN, done("w01d1"))).toBe(2);
  expect(percentComplete(PLAN, allBut("w01d1"))).toBe(97);
  expect(percentComplete(PLAN, allBut())).toBe(100);
  expect(percentComplete(workoutsOfWeek(1), done("w01d1", "w01d3", "w02d1"))).toBe(66);
});

test.each([
  ["w01d1", "8 × run 1:00, walk 1:30"],
  ["w03d1", "2 × run 1:30, walk 1:30, run 3:00, walk 3:00"],
  ["w05d2", "Run 8:00, walk 5:00, run 8:00"],
  ["w12d3", "Run 70:00"],
])("%s in a line is %s, and no line can break before a time", (id, line) =>
  expect(describeMainBlock(workoutById(id))).toBe(line.replace(/ (?=\d+:)/g, "\u00A0")),
);
