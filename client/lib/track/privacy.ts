import union from "lodash/union";

import { forEachChunk, type TaskContext } from "../task";
import { computeStepDistanceM } from "./distance";
import { discardPositions } from "./edits";
import type { Track } from "./model";
import { findPresentIndexes, findSegmentStarts, selectRecords } from "./selection";
import { findSpikes } from "./spikes";

const POINT_CHUNK_SIZE = 512;

/**
 * Returns the points that lie at least `distanceM`, in a straight line, from both the start and
 * the finish. The result may be empty. A pass through either zone in mid-route is hidden too, and
 * becomes a segment break. Spikes are left out; where one is the first or last
 * point, both it and the nearest good point have a zone, because either may be the home.
 */
export async function hideRouteEnds(
  track: Track,
  distanceM: number,
  task: TaskContext,
): Promise<Track> {
  const despikedTrack = await discardPositions(track, await findSpikes(track, "other", task), task);
  const pointIndexes = await findPresentIndexes(despikedTrack.latitude, task);
  const endIndexes = getEnds(pointIndexes);
  const zoneIndexes = union(endIndexes, getEnds(await findPresentIndexes(track.latitude, task)));
  const isInZone = (index: number): boolean => {
    for (const zoneIndex of zoneIndexes) {
      if (computeStepDistanceM(track, zoneIndex, index) < distanceM) return true;
    }
    return false;
  };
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
      const isHidden = isInZone(index);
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

function getEnds(indexes: Uint32Array): number[] {
  return [indexes[0], indexes[indexes.length - 1]];
}
