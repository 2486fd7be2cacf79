import { applyEdits } from "@/lib/track/edits";
import {
  buildTrackProfile,
  findIndexAtDistanceM,
  findIndexAtElapsedSec,
  getDistanceMAtIndex,
  getElapsedSecAtIndex,
  getRangeStatistics,
} from "@/lib/track/profile";
import { computeStatistics } from "@/lib/track/statistics";
import { NO_EDITS } from "@/lib/track/types";
import { task } from "@test/task";
import { buildTrack, displacePoints, type TrackOptions } from "@test/trackBuilders";

function buildFor(options: TrackOptions) {
  return buildTrackProfile(buildTrack(options), "run", NO_EDITS, task);
}

test("range statistics equal those of the edited track", async () => {
  const spike = { startIndex: 10, endIndex: 12 };
  const track = displacePoints(buildTrack({ segmentStartIndexes: [0, 30, 60] }), spike, 500);
  const edits = {
    trim: { startIndex: 5, endIndex: 80 },
    excludedSegmentIndexes: [1],
    removedSpikes: [spike],
  };
  const expected = await computeStatistics(await applyEdits(track, edits, task), "run", task);

  const profile = await buildTrackProfile(track, "run", edits, task);

  expect(expected).toMatchObject({
    ...getRangeStatistics(profile, edits.trim),
    distanceM: expect.anything(),
  });
  expect(getRangeStatistics(profile, edits.trim).distanceM).toBeCloseTo(expected.distanceM);
});

test("a range without points has no distance and no time", async () => {
  const statistics = getRangeStatistics(await buildFor({}), { startIndex: 5, endIndex: 5 });
  expect(statistics).toMatchObject({ pointCount: 0, distanceM: 0, timeRange: null });
});

test.each([
  [0, 0],
  [4, 3],
  [5, 4],
  [8, 6],
])("%d s selects record %d despite wrong times", async (elapsedSec, expected) => {
  const profile = await buildFor({ elapsedSec: [0, 2, -50, 4, 6, 8, 8] });
  expect(findIndexAtElapsedSec(profile, elapsedSec)).toBe(expected);
});

test("a record maps to its slider values", async () => {
  const profile = await buildFor({ intervalSec: 2 });
  expect([getElapsedSecAtIndex(profile, 10), getDistanceMAtIndex(profile, 10)]).toEqual([
    20,
    expect.closeTo(60),
  ]);
});

test("a track without times is indexed by distance", async () => {
  const profile = await buildFor({ elapsedSec: NaN });
  expect([profile.durationSec, findIndexAtDistanceM(profile, 29)]).toEqual([null, 10]);
});
