import { forEachChunk, type TaskContext } from "../../task";
import type { Problem } from "../types";

/** Severities within about 1% share a bucket and keep their order. */
const BUCKETS_PER_DOUBLING = 64;
const DEFAULT_SPEED_MPS = 3;

/**
 * Orders problems by the meters of route that they affect, worst first. A bucket sort, because a
 * comparison sort of thousands of problems cannot yield.
 */
export async function sortBySeverity(
  problems: Problem[],
  medianSpeedMps: number,
  task: TaskContext,
): Promise<Problem[]> {
  const speedMps = medianSpeedMps || DEFAULT_SPEED_MPS;
  const buckets: Problem[][] = [];
  await forEachChunk(task, problems.length, (startIndex, endIndex) => {
    for (const problem of problems.slice(startIndex, endIndex)) {
      const affectedM = problem.meters ?? (problem.seconds ?? 0) * speedMps;
      (buckets[Math.round(Math.log2(1 + affectedM) * BUCKETS_PER_DOUBLING)] ??= []).push(problem);
    }
  });
  return buckets.reverse().flat();
}
