import { forEachChunk, type TaskContext } from "../task";
import { getRecordCount, type Track } from "../track/model";
import { measureSteps } from "../track/steps";
import { findTimeOrder } from "../track/timeOrder";

/** Past a shorter run, such as fixes that share one second, the route keeps its course. */
const MIN_RUN_DISTANCE_M = 100;

/** The points that `sortByTime` drops, because they have no time of their own. */
export interface UntimedPoints {
  count: number;
  /** The total length of their runs of at least MIN_RUN_DISTANCE_M. */
  distanceM: number;
}

export const NO_UNTIMED_POINTS: UntimedPoints = { count: 0, distanceM: 0 };

export async function measureUntimedPoints(
  track: Track,
  task: TaskContext,
): Promise<UntimedPoints> {
  const { recordIndexes, distanceM, hasPositions } = await measureSteps(track, task);
  if (!hasPositions) return NO_UNTIMED_POINTS;
  const isTimed = await markTimedRecords(track, task);
  const untimed = { count: 0, distanceM: 0 };
  let runM = 0;
  const closeRun = (): void => {
    if (runM >= MIN_RUN_DISTANCE_M) untimed.distanceM += runM;
    runM = 0;
  };
  await forEachChunk(task, recordIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (isTimed[recordIndexes[index]]) {
        closeRun();
      } else {
        untimed.count++;
        if (!isTimed[recordIndexes[index - 1]]) runM += distanceM[index] || 0;
      }
    }
  });
  closeRun();
  return untimed;
}

async function markTimedRecords(track: Track, task: TaskContext): Promise<Uint8Array> {
  const indexes = await findTimeOrder(track, task);
  const isTimed = new Uint8Array(getRecordCount(track));
  await forEachChunk(task, indexes.length, (startOffset, endOffset) => {
    for (let offset = startOffset; offset < endOffset; offset++) isTimed[indexes[offset]] = 1;
  });
  return isTimed;
}
