import type { IndexRange } from "../../ranges";
import { forEachChunk, type TaskContext } from "../../task";
import { computeDistanceM } from "../distance";
import type { Steps } from "../steps";

/** A route with an adjacent point this close really passes through latitude 0, longitude 0. */
const MAX_NEIGHBOUR_DISTANCE_M = 50_000;

/** Returns the runs of 0/0 points, which devices write without a fix, as point index ranges. */
export async function findZeroPositions(steps: Steps, task: TaskContext): Promise<IndexRange[]> {
  const { recordIndexes } = steps;
  const { latitude, longitude } = steps.track;
  const isZero = (index: number): boolean =>
    latitude[recordIndexes[index]] === 0 && longitude[recordIndexes[index]] === 0;
  const isNearZero = (index: number): boolean =>
    computeDistanceM(latitude[recordIndexes[index]], longitude[recordIndexes[index]], 0, 0) <=
    MAX_NEIGHBOUR_DISTANCE_M;

  const runs: IndexRange[] = [];
  let runStartIndex = 0;
  await forEachChunk(task, recordIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (!isZero(index)) {
        runStartIndex = index + 1;
      } else if (!isZero(index + 1) && !isNearZero(runStartIndex - 1) && !isNearZero(index + 1)) {
        runs.push({ startIndex: runStartIndex, endIndex: index + 1 });
      }
    }
  });
  return runs;
}
