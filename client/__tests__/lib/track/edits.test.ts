import { applyEdits, getExcludedRanges } from "@/lib/track/edits";
import { sliceTrack } from "@/lib/track/selection";
import { NO_EDITS } from "@/lib/track/types";
import { task } from "@test/task";
import { buildTrack, getElapsedSeconds } from "@test/trackBuilders";

const track = buildTrack({ recordCount: 9, heartRate: 140, segmentStartIndexes: [0, 3, 6] });
const edits = { ...NO_EDITS, trim: { startIndex: 1, endIndex: 8 }, excludedSegmentIndexes: [1] };

test("trimmed and excluded records are dropped", async () => {
  expect(getElapsedSeconds(await applyEdits(track, edits, task))).toEqual([1, 2, 6, 7]);
});

test("the remaining records keep their segments", async () => {
  expect((await applyEdits(track, edits, task)).segmentStartIndexes).toEqual([0, 2]);
});

test("a removed spike loses its position and keeps its heart rate", async () => {
  const edited = await applyEdits(
    track,
    { ...NO_EDITS, removedSpikes: [{ startIndex: 4, endIndex: 5 }] },
    task,
  );
  expect([edited.latitude[4], edited.longitude[4], edited.heartRate[4]]).toEqual([NaN, NaN, 140]);
});

test("the source track is not mutated", async () => {
  await applyEdits(track, { ...edits, removedSpikes: [{ startIndex: 0, endIndex: 9 }] }, task);
  expect(track.latitude).toEqual(buildTrack({ recordCount: 9 }).latitude);
});

test("overlapping excluded ranges are merged", () => {
  const ranges = getExcludedRanges(track, { ...edits, trim: { startIndex: 4, endIndex: 9 } });
  expect(ranges).toEqual([{ startIndex: 0, endIndex: 6 }]);
});

test("a slice has segment starts relative to its first record", () => {
  expect(sliceTrack(track, { startIndex: 2, endIndex: 6 }).segmentStartIndexes).toEqual([0, 1]);
});
