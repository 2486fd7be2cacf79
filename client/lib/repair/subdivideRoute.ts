import { forEachChunk, type TaskContext } from "../task";
import { computeStepDistanceM, wrapLongitude } from "../track/distance";
import { getRecordCount, type Track } from "../track/model";
import { selectRecords } from "../track/selection";
import { computeColumn } from "./records";

/** Inserts evenly spaced points into each step within a segment that is longer than `maxStepM`. */
export async function subdivideRoute(
  points: Track,
  maxStepM: number,
  task: TaskContext,
): Promise<Track> {
  const pointCount = getRecordCount(points);
  const segmentStarts = new Set(points.segmentStartIndexes);
  let resultCount = 0;
  const countParts = (index: number): number => {
    const isSegmentEnd = index === pointCount - 1 || segmentStarts.has(index + 1);
    const partCount = isSegmentEnd
      ? 1
      : Math.ceil(computeStepDistanceM(points, index, index + 1) / maxStepM) || 1;
    resultCount += partCount;
    return partCount;
  };
  const partCounts = await computeColumn(pointCount, countParts, task);

  const sourceIndexes = new Uint32Array(resultCount);
  const fractions = new Float64Array(resultCount);
  let resultIndex = 0;
  await forEachChunk(task, pointCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      for (let part = 0; part < partCounts[index]; part++) {
        sourceIndexes[resultIndex] = index;
        fractions[resultIndex++] = part / partCounts[index];
      }
    }
  });

  const result = await selectRecords(points, sourceIndexes, task);
  const { latitude, longitude, elevationM } = points;
  await forEachChunk(task, resultCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const fraction = fractions[index];
      if (fraction === 0) continue;
      const from = sourceIndexes[index];
      const longitudeStep = wrapLongitude(longitude[from + 1] - longitude[from]);
      result.latitude[index] += fraction * (latitude[from + 1] - latitude[from]);
      result.longitude[index] = wrapLongitude(longitude[from] + fraction * longitudeStep);
      result.elevationM[index] += fraction * (elevationM[from + 1] - elevationM[from]);
    }
  });
  return result;
}
