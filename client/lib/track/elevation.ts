import { forEachChunk, type TaskContext } from "../task";
import { isSegmentStart, type Steps } from "./steps";

/** A change of direction smaller than this is noise. */
const HYSTERESIS_M = 3;

/** Returns the elevation gained in each step; null if no point has an elevation. */
export async function measureElevationGain(
  steps: Steps,
  task: TaskContext,
): Promise<Float64Array | null> {
  const { track, recordIndexes } = steps;
  const gainM = new Float64Array(recordIndexes.length);
  let hasElevation = false;
  let extremumM = NaN;
  let isClimbing = false;
  await forEachChunk(task, recordIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (isSegmentStart(steps, index)) {
        extremumM = NaN;
        isClimbing = false;
      }
      const elevationM = track.elevationM[recordIndexes[index]];
      if (Number.isNaN(elevationM)) continue;
      hasElevation = true;
      const changeM = elevationM - extremumM;
      if (Math.abs(changeM) > HYSTERESIS_M) isClimbing = changeM > 0;
      if (isClimbing ? changeM < 0 : changeM > 0) continue;
      if (isClimbing) gainM[index] = changeM;
      extremumM = elevationM;
    }
  });
  return hasElevation ? gainM : null;
}
