import { findHarmlessGaps } from "@/lib/inspection/findHarmlessGaps";
import { inspectForTrim } from "@/lib/inspection/inspectForTrim";
import { inspectSegment } from "@/lib/inspection/inspectSegment";
import { inspectTrack } from "@/lib/inspection/inspectTrack";
import { NO_EDITS } from "@/lib/track/types";
import { task } from "@test/task";
import { buildTrack, displacePoints, removeRecords } from "@test/trackBuilders";

const SPIKE = { startIndex: 70, endIndex: 71 };
const TRACK = displacePoints(buildTrack({ segmentStartIndexes: [0, 50] }), SPIKE, 300);
const TRIM = { startIndex: 60, endIndex: 100 };

test("after a trim, a spike keeps its index in the imported track", async () => {
  const { spikes } = await inspectTrack(TRACK, "run", { ...NO_EDITS, trim: TRIM }, task);
  expect(spikes).toMatchObject([SPIKE]);
});

test("an excluded segment adds neither distance nor problems", async () => {
  const edits = { ...NO_EDITS, excludedSegmentIndexes: [1] };
  expect(await inspectTrack(TRACK, "run", edits, task)).toMatchObject({
    statistics: { distanceM: expect.closeTo(147, 1) },
    problems: [],
    excludedRanges: [{ startIndex: 50, endIndex: 100 }],
  });
});

test("the trim editor sees the whole track despite a saved trim", async () => {
  const { statistics } = await inspectForTrim(TRACK, "run", { ...NO_EDITS, trim: TRIM }, task);
  expect(statistics.pointCount).toBe(100);
});

test("an excluded segment can be inspected, without its removed spikes", async () => {
  const edits = { trim: null, excludedSegmentIndexes: [1], removedSpikes: [SPIKE] };
  expect(await inspectSegment(TRACK, 1, "run", edits, task)).toMatchObject({
    statistics: { pointCount: 49, distanceM: expect.closeTo(147, 1) },
    segmentCount: 2,
  });
});

test("a stop is a harmless gap", async () => {
  const track = buildTrack({ elapsedSec: (index) => (index < 50 ? index : index + 60) });
  const inspection = await inspectTrack(track, "run", NO_EDITS, task);
  expect(findHarmlessGaps(inspection)).toMatchObject([{ cause: "stop", fromIndex: 49 }]);
});

test("a lost signal is not a harmless gap", async () => {
  const track = removeRecords(buildTrack(), { startIndex: 21, endIndex: 80 });
  expect(findHarmlessGaps(await inspectTrack(track, "run", NO_EDITS, task))).toEqual([]);
});
