import type { TimeRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import { getRecordCount, getSegmentRange } from "./model";
import type { Steps } from "./steps";
import type { Segment } from "./types";

export async function summarizeSegments(steps: Steps, task: TaskContext): Promise<Segment[]> {
  const { track, recordIndexes, distanceM, hasPositions } = steps;
  const segments: Segment[] = [];
  let pointIndex = 0;

  await forEachChunk(task, getRecordCount(track), (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (index === track.segmentStartIndexes[segments.length]) {
        const range = getSegmentRange(track, segments.length);
        segments.push({
          index: segments.length,
          ...range,
          timeRange: null,
          pointCount: 0,
          distanceM: 0,
        });
      }
      const segment = segments[segments.length - 1];
      segment.timeRange = extendTimeRange(segment.timeRange, track.timeMs[index]);
      if (recordIndexes[pointIndex] !== index) continue;
      segment.distanceM += distanceM[pointIndex++] || 0;
      if (hasPositions) segment.pointCount++;
    }
  });
  return segments;
}

/** Mutates `range` to include `timeMs`, unless that is NaN. */
export function extendTimeRange(range: TimeRange | null, timeMs: number): TimeRange | null {
  if (Number.isNaN(timeMs)) return range;
  if (range === null) return { startMs: timeMs, endMs: timeMs };
  if (timeMs < range.startMs) range.startMs = timeMs;
  if (timeMs > range.endMs) range.endMs = timeMs;
  return range;
}
