import { findGaps } from "@/lib/track/gaps";
import type { ActivityType } from "@/lib/track/model";
import { task } from "@test/task";
import { buildTrack, type TrackOptions } from "@test/trackBuilders";

function findFor(options: TrackOptions, activityType: ActivityType = "run") {
  return findGaps(buildTrack(options), activityType, task);
}

test("a time gap is an interval over 10 s", async () => {
  expect(await findFor({ elapsedSec: [0, 10, 21] })).toMatchObject([
    { kind: "timeGap", fromIndex: 1, toIndex: 2, seconds: 11 },
  ]);
});

test.each<[ActivityType, number, number]>([
  ["run", 29, 0],
  ["run", 31, 1],
  ["walk", 31, 1],
  ["ride", 39, 0],
  ["ride", 41, 1],
  ["other", 39, 0],
])("a %s step at %d m/s gives %d jumps", async (activityType, speedMps, expectedCount) => {
  expect(await findFor({ recordCount: 2, speedMps }, activityType)).toHaveLength(expectedCount);
});

test("both steps beside a spike are jumps", async () => {
  expect(await findFor({ eastM: [0, 0, 900, 0, 0] })).toMatchObject([
    { kind: "jump", toIndex: 2 },
    { kind: "jump", toIndex: 3 },
  ]);
});

test("a duplicate timestamp is a jump only over a long step", async () => {
  const gaps = await findFor({ elapsedSec: [0, 1, 1, 2, 2], northM: [0, 3, 6, 9, 300] });
  expect(gaps).toMatchObject([{ kind: "jump", toIndex: 4 }]);
});

test("crossing the antimeridian is no jump", async () => {
  expect(await findFor({ latitude: 0, longitude: [179.9999, -179.9999] })).toEqual([]);
});

test("consecutive untimed points are one gap", async () => {
  expect(await findFor({ elapsedSec: [0, NaN, NaN, NaN, 4] })).toMatchObject([
    { kind: "noTime", fromIndex: 1, toIndex: 3 },
  ]);
});

test("a segment boundary is only a segment break", async () => {
  const gaps = await findFor({
    elapsedSec: [0, 1, 61],
    northM: [0, 3, 9000],
    segmentStartIndexes: [0, 2],
  });
  expect(gaps).toMatchObject([{ kind: "segmentBreak", fromIndex: 1, seconds: 60 }]);
});

test.each([
  [1200, 120, "stop"],
  [40, 45, "stop"],
  [36_000, 2000, "stop"],
  [1200, 600, "signalLoss"],
  [25, 75, "sparseRecording"],
  [60, 180, "signalLoss"],
])("a gap of %d s and %d m is a %s", async (seconds, meters, cause) => {
  const gaps = await findFor({
    elapsedSec: [0, 1, 2, 3, 3 + seconds],
    northM: [0, 3, 6, 9, 9 + meters],
  });
  expect(gaps).toMatchObject([{ kind: "timeGap", cause }]);
});

test("a short step at the usual slow speed is no stop", async () => {
  const gaps = await findFor({ elapsedSec: [0, 1, 2, 3, 43], northM: [0, 1, 2, 3, 43] }, "walk");
  expect(gaps).toMatchObject([{ cause: "sparseRecording" }]);
});
