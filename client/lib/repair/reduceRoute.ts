import { forEachChunk, type TaskContext } from "../task";
import { computeStepDistanceM } from "../track/distance";
import { getRecordCount, type Track } from "../track/model";
import { selectRecords } from "../track/selection";

const BUCKET_CHUNK_SIZE = 32;

/**
 * Keeps the first and last point and, of each run of consecutive points, the one that deviates
 * most from a straight line. Corners survive, and the points stay evenly spread over time.
 */
export async function reduceRoute(
  route: Track,
  maxPointCount: number,
  task: TaskContext,
): Promise<Track> {
  const pointCount = getRecordCount(route);
  if (pointCount <= maxPointCount) return route;
  const bucketCount = maxPointCount - 2;
  const getBucketStart = (bucket: number): number =>
    1 + Math.floor((bucket * (pointCount - 2)) / bucketCount);

  const indexes = new Uint32Array(maxPointCount);
  indexes[maxPointCount - 1] = pointCount - 1;
  const selectPointsOfBuckets = (startBucket: number, endBucket: number): void => {
    for (let bucket = startBucket; bucket < endBucket; bucket++) {
      indexes[bucket + 1] = findFarthestPoint(
        route,
        indexes[bucket],
        getBucketStart(bucket),
        getBucketStart(bucket + 1),
      );
    }
  };
  await forEachChunk(task, bucketCount, selectPointsOfBuckets, BUCKET_CHUNK_SIZE);
  return selectRecords(route, indexes, task);
}

/** Searches [startIndex, endIndex) for the longest detour from `previousIndex` to `endIndex`. */
function findFarthestPoint(
  route: Track,
  previousIndex: number,
  startIndex: number,
  endIndex: number,
): number {
  let farthestIndex = startIndex;
  let maxLengthM = 0;
  for (let index = startIndex; index < endIndex; index++) {
    const lengthM =
      computeStepDistanceM(route, previousIndex, index) +
      computeStepDistanceM(route, index, endIndex);
    if (lengthM > maxLengthM) {
      maxLengthM = lengthM;
      farthestIndex = index;
    }
  }
  return farthestIndex;
}
