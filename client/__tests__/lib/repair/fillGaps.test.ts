import { computeStepDistanceM } from "@/lib/track/distance";
import type { Track } from "@/lib/track/model";
import { buildTrack, displacePoints, removeRecords } from "@test/trackBuilders";
import {
  buildPlan,
  buildReadyPlan,
  buildRecording,
  buildTimeRange,
  buildWorkoutTrack,
  type PlanOptions,
} from "@test/workoutBuilders";

/** 900 m north, then 900 m east. */
const CORNER = {
  northM: (index: number) => 3 * Math.min(index, 300),
  eastM: (index: number) => 3 * Math.max(0, index - 300),
};
const ALL_POINTS = { startIndex: 0, endIndex: 601 };
const intact = buildWorkoutTrack({ ...CORNER, elevationM: 100 });
const route = removeRecords(intact, { startIndex: 200, endIndex: 400 });

function createOptions(watchRoute: Track, track: Track = intact): PlanOptions {
  return { track, recording: buildRecording({ route: watchRoute }) };
}

function findLongestStepM(track: Track): number {
  return Math.max(
    ...track.timeMs.slice(1).map((_, index) => computeStepDistanceM(track, index, index + 1)),
  );
}

test("takes only the missing stretch from the file", async () => {
  const plan = await buildReadyPlan("fillGaps", createOptions(route));
  expect(plan).toMatchObject({
    filledRanges: [{ startIndex: 200, endIndex: 400 }],
    draft: { distanceM: expect.closeTo(1800, 0) },
    notes: [{ code: "filledGaps", count: 1 }],
    warnings: [],
  });
});

test("blends a position difference so that no step appears", async () => {
  const { draft } = await buildReadyPlan(
    "fillGaps",
    createOptions(route, displacePoints(intact, ALL_POINTS, 20, 20)),
  );
  expect(findLongestStepM(draft.route!)).toBeLessThan(3.5);
});

test("removes the bias between two altimeters", async () => {
  const { draft } = await buildReadyPlan(
    "fillGaps",
    createOptions(route, buildWorkoutTrack({ ...CORNER, elevationM: 135 })),
  );
  expect(new Set(draft.route?.elevationM)).toEqual(new Set([100]));
});

test("joins by position when the file's clock is off by 25 s", async () => {
  const { draft } = await buildReadyPlan("fillGaps", { ...createOptions(route), offsetSec: 25 });
  expect(draft.route?.latitude[300]).toBeCloseTo(intact.latitude[300], 6);
  expect(draft.route?.longitude[300]).toBeCloseTo(intact.longitude[300], 6);
});

test.each([
  ["start", { startIndex: 0, endIndex: 150 }],
  ["end", { startIndex: 450, endIndex: 601 }],
])("fills a missing %s", async (_, range) => {
  const { filledRanges } = await buildReadyPlan(
    "fillGaps",
    createOptions(removeRecords(intact, range)),
  );
  expect(filledRanges).toEqual([range]);
});

test("fills across the antimeridian", async () => {
  const longitude = (index: number) => ((359.988 + index * 0.00004) % 360) - 180;
  const track = buildWorkoutTrack({ northM: 0, longitude });
  const { draft } = await buildReadyPlan(
    "fillGaps",
    createOptions(removeRecords(track, { startIndex: 200, endIndex: 400 }), track),
  );
  expect(findLongestStepM(draft.route!)).toBeLessThan(3.1);
});

test("fills an unrecorded loop that looks like a stop", async () => {
  const track = buildWorkoutTrack({ northM: (index) => 900 - 3 * Math.abs(index - 300) });
  const { draft } = await buildReadyPlan(
    "fillGaps",
    createOptions(removeRecords(track, { startIndex: 200, endIndex: 401 }), track),
  );
  expect(draft.distanceM).toBeCloseTo(1800, 0);
});

test("counts the distance of a filled segment break", async () => {
  const { draft } = await buildReadyPlan(
    "fillGaps",
    createOptions({ ...route, segmentStartIndexes: [0, 200] }),
  );
  expect(draft.distanceM).toBeCloseTo(1800, 0);
});

test("does not fill a pause", async () => {
  const recording = buildRecording({ route, pauses: [buildTimeRange(199, 400)] });
  expect(await buildPlan("fillGaps", { track: intact, recording })).toMatchObject({
    blocker: "noGapsToFill",
  });
});

test("does not fill a stop during which the file stands still", async () => {
  const track = buildWorkoutTrack({
    northM: (index) => 3 * (Math.min(index, 200) + Math.max(0, index - 400)),
    eastM: (index) => index % 2,
  });
  const options = createOptions(removeRecords(track, { startIndex: 201, endIndex: 400 }), track);
  expect(await buildPlan("fillGaps", options)).toMatchObject({ blocker: "noGapsToFill" });
});

test("does not fill from a file that was recorded elsewhere", async () => {
  const options = createOptions(route, displacePoints(intact, ALL_POINTS, 5000, 5000));
  expect(await buildPlan("fillGaps", options)).toMatchObject({ blocker: "fileDoesNotCoverGaps" });
});

test.each([
  ["ends", { startIndex: 320, endIndex: 601 }],
  ["has its own dropout", { startIndex: 250, endIndex: 350 }],
])("warns when the file %s inside the gap", async (_, range) => {
  const { warnings } = await buildReadyPlan(
    "fillGaps",
    createOptions(route, removeRecords(intact, range)),
  );
  expect(warnings).toEqual([{ code: "unfilledGaps", count: 1 }]);
});

test("fills the rest of the route when the workout is extended", async () => {
  const options = createOptions(buildWorkoutTrack(), buildTrack({ recordCount: 1201 }));
  const { draft } = await buildReadyPlan("fillGaps", { ...options, shouldExtendToFile: true });
  expect(draft.distanceM).toBeCloseTo(3600, 0);
});

describe("from a planned route", () => {
  test("times the points between the gap's ends", async () => {
    const plan = buildTrack({ timeMs: NaN, northM: [0, 900, 900], eastM: [0, 0, 900] });
    const { draft, notes } = await buildReadyPlan("fillGaps", createOptions(route, plan));
    const cornerIndex = draft.route!.latitude.findIndex((value) => value > intact.latitude[299]);
    expect(draft.route?.timeMs[cornerIndex]).toBeCloseTo(intact.timeMs[300], -2);
    expect(draft.distanceM).toBeCloseTo(1800, 0);
    expect(notes).toContainEqual({ code: "estimatedTimes" });
  });

  test("warns when the filled route is far longer than the workout", async () => {
    const track = buildTrack({ timeMs: NaN, northM: [0, 900, 900], eastM: [0, 0, 900] });
    const recording = buildRecording({ route, distanceM: 1500 });
    const { warnings } = await buildReadyPlan("fillGaps", { track, recording });
    expect(warnings).toMatchObject([{ code: "routeLengthMismatch", workoutDistanceM: 1500 }]);
  });

  test("tells the way out from the way back", async () => {
    const outAndBack = buildWorkoutTrack({ northM: (index) => 900 - 3 * Math.abs(index - 300) });
    const plan = buildTrack({ timeMs: NaN, northM: [0, 900, 0] });
    const { draft } = await buildReadyPlan(
      "fillGaps",
      createOptions(removeRecords(outAndBack, { startIndex: 280, endIndex: 420 }), plan),
    );
    expect(draft.distanceM).toBeCloseTo(1800, 0);
  });

  test("fills a gap on a straight leg", async () => {
    const plan = buildTrack({ timeMs: NaN, northM: [0, 900, 900], eastM: [0, 0, 900] });
    const twoGaps = removeRecords(route, { startIndex: 40, endIndex: 120 });
    expect((await buildReadyPlan("fillGaps", createOptions(twoGaps, plan))).warnings).toEqual([]);
  });
});
