import { forEachChunk, type TaskContext } from "../task";
import { computeStepDistanceM } from "./distance";
import { discardPositions } from "./edits";
import type { Track } from "./model";
import { findPresentIndexes, findSegmentStarts, selectRecords } from "./selection";
import { findSpikes } from "./spikes";

const POINT_CHUNK_SIZE = 1024;

/**
 * Returns the points that lie at least `distanceM`, in a straight line, from both the start and
 * the finish. The result may be empty. A pass through either zone in mid-route is hidden too, and
 * becomes a segment break. Spikes are left out, and do not count as the start or the finish.
 */
export async function hideRouteEnds(
  track: Track,
  distanceM: number,
  task: TaskContext,
): Promise<Track> {
  const despikedTrack = await discardPositions(track, await findSpikes(track, "other", task), task);
  const pointIndexes = await findPresentIndexes(despikedTrack.latitude, task);
  const firstIndex = pointIndexes[0];
  const lastIndex = pointIndexes[pointIndexes.length - 1];
  const sourceSegmentStarts = await findSegmentStarts(track, pointIndexes, task);
  const visibleIndexes = new Uint32Array(pointIndexes.length);
  const segmentStartIndexes: number[] = [];
  let visibleCount = 0;
  let nextSegmentIndex = 0;
  let isAfterBreak = true;

  const appendVisiblePoints = (startOffset: number, endOffset: number): void => {
    for (let offset = startOffset; offset < endOffset; offset++) {
      if (offset === sourceSegmentStarts[nextSegmentIndex]) {
        nextSegmentIndex++;
        isAfterBreak = true;
      }
      const index = pointIndexes[offset];
      const isHidden =
        computeStepDistanceM(track, firstIndex, index) < distanceM ||
        computeStepDistanceM(track, lastIndex, index) < distanceM;
      if (!isHidden) {
        if (isAfterBreak) segmentStartIndexes.push(visibleCount);
        visibleIndexes[visibleCount++] = index;
      }
      isAfterBreak = isHidden;
    }
  };
  await forEachChunk(task, pointIndexes.length, appendVisiblePoints, POINT_CHUNK_SIZE);
  const visibleTrack = await selectRecords(track, visibleIndexes.subarray(0, visibleCount), task);
  return { ...visibleTrack, segmentStartIndexes };
}
