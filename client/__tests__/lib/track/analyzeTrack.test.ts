import * as fc from "fast-check";

import { analyzeTrack } from "@/lib/track/analyzeTrack";
import type { Track } from "@/lib/track/model";
import type { Problem, WorkoutTimes } from "@/lib/track/types";
import { task } from "@test/task";
import {
  buildTrack,
  displacePoints,
  removeRecords,
  START_MS,
  type TrackOptions,
} from "@test/trackBuilders";

async function findProblems(track: Track, workout?: WorkoutTimes): Promise<Problem[]> {
  return (await analyzeTrack(track, "run", task, workout)).problems;
}

function buildRange(startSec: number, endSec: number) {
  return { startMs: START_MS + startSec * 1000, endMs: START_MS + endSec * 1000 };
}

const dropoutTrack = removeRecords(buildTrack({ recordCount: 401 }), {
  startIndex: 100,
  endIndex: 200,
});

test.each<[string, Track]>([
  ["an intact recording", buildTrack()],
  ["an empty track", buildTrack({ recordCount: 0 })],
  ["a single point", buildTrack({ recordCount: 1 })],
  ["a trainer file", buildTrack({ northM: NaN, power: 200 })],
  ["a long stop", buildTrack({ elapsedSec: (index) => (index < 50 ? index : index + 1800) })],
  ["sparse recording", buildTrack({ intervalSec: 60 })],
  ["a segment break", { ...dropoutTrack, segmentStartIndexes: [0, 100] }],
])("%s has no problem", async (_, track) => {
  expect(await findProblems(track)).toEqual([]);
});

test.each<[string, TrackOptions, Partial<Problem>]>([
  [
    "a spike, without its two jumps",
    { eastM: [0, 0, 0, 500, 0, 0] },
    { kind: "spike", elapsedSec: 3 },
  ],
  [
    "a burst, without the gap that its removal opens",
    { intervalSec: 6, eastM: (index) => (index > 40 && index < 49 ? 900 : 0) },
    { kind: "spike" },
  ],
  [
    "a spike, without its backwards time",
    { elapsedSec: [5, 6, 7, 0, 9, 10], eastM: [0, 0, 0, 500, 0, 0] },
    { kind: "spike" },
  ],
  [
    "a long jump, without a signal loss",
    {
      elapsedSec: (index) => (index < 50 ? index : index + 60),
      eastM: (index) => (index < 50 ? 0 : 9000),
    },
    { kind: "jump" },
  ],
  [
    "consecutive jumps as one",
    { eastM: (index) => 200 * Math.min(3, Math.max(0, index - 50)) },
    { kind: "jump", count: 3 },
  ],
  ["missing times", { elapsedSec: [0, NaN, 2, NaN, 4] }, { kind: "missingTimes", count: 2 }],
  ["a constant time as missing times", { elapsedSec: 0 }, { kind: "missingTimes", count: 100 }],
  ["backwards times", { elapsedSec: [0, 2, 1, 3, 5, 4] }, { kind: "backwardsTime", count: 2 }],
  [
    "the shorter of two overlapping segments",
    { elapsedSec: [0, 3, 6, 0, 3, 6, 9], segmentStartIndexes: [0, 3] },
    { kind: "overlappingSegments", segmentIndex: 0, seconds: 6 },
  ],
])("reports %s", async (_, options, expected) => {
  expect(await findProblems(buildTrack(options))).toMatchObject([expected]);
});

test("reports a signal loss with its time and extent", async () => {
  expect(await findProblems(dropoutTrack)).toMatchObject([
    { kind: "signalLoss", elapsedSec: 99, seconds: 101, meters: expect.closeTo(303) },
  ]);
});

test("lists the worst problem first", async () => {
  const track = displacePoints(
    displacePoints(dropoutTrack, { startIndex: 20, endIndex: 21 }, 80),
    { startIndex: 250, endIndex: 251 },
    900,
  );
  expect((await findProblems(track)).map((problem) => problem.startIndex)).toEqual([250, 99, 20]);
});

test("reports a signal loss that ends in a bad fix", async () => {
  const track = displacePoints(dropoutTrack, { startIndex: 100, endIndex: 101 }, 900);
  expect(await findProblems(track)).toMatchObject([{ kind: "spike" }, { kind: "signalLoss" }]);
});

test("reports each of 10,000 signal losses", async () => {
  const getSeconds = (index: number) => index + 60 * Math.floor(index / 4);
  const track = buildTrack({
    recordCount: 40_001,
    elapsedSec: getSeconds,
    northM: (index) => getSeconds(index) * 2,
  });
  expect(await findProblems(track)).toHaveLength(10_000);
});

describe("for a workout", () => {
  test("a gap inside a pause is no problem", async () => {
    expect(
      await findProblems(dropoutTrack, { ...buildRange(0, 400), pauses: [buildRange(102, 195)] }),
    ).toEqual([]);
  });

  test("a segment break outside a pause is a signal loss", async () => {
    const track = { ...dropoutTrack, segmentStartIndexes: [0, 100] };
    expect(await findProblems(track, { ...buildRange(0, 400), pauses: [] })).toMatchObject([
      { kind: "signalLoss" },
    ]);
  });

  test("a route that starts late and ends early has missing ends", async () => {
    expect(
      await findProblems(buildTrack(), { ...buildRange(-120, 699), pauses: [] }),
    ).toMatchObject([
      { kind: "missingEnd", seconds: 600 },
      { kind: "missingStart", seconds: 120 },
    ]);
  });

  test("a final pause is no missing end", async () => {
    expect(
      await findProblems(buildTrack(), { ...buildRange(-10, 699), pauses: [buildRange(100, 699)] }),
    ).toEqual([]);
  });
});

test("no analysis contains NaN or Infinity", async () => {
  const valueArbitrary = fc.constantFrom(NaN, 0, 0, 1, 2, 47, -80);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(valueArbitrary, valueArbitrary, valueArbitrary)),
      async (rows) => {
        const [latitude, elapsedSec, values] = [0, 1, 2].map((column) =>
          rows.map((row) => row[column]),
        );
        const track = buildTrack({
          latitude,
          longitude: 0,
          elapsedSec,
          elevationM: values,
          recordedDistanceM: values,
        });
        const analysis = await analyzeTrack(track, "run", task);
        expect(JSON.parse(JSON.stringify(analysis))).toEqual(analysis);
      },
    ),
  );
});
