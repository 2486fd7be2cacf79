import { getOverlapSec, type TimeRange } from "../../ranges";
import { forEachChunk, type TaskContext } from "../../task";
import type { Problem, ProblemKind, Segment } from "../types";
import { createProblem, type ProblemContext } from "./context";

/** Adjacent segments may share their boundary, give or take a rounded second. */
const MAX_SEGMENT_OVERLAP_SEC = 1;
const SEGMENT_CHUNK_SIZE = 512;

/** Returns at most one `missingTimes` and one `backwardsTime` problem. */
export async function findTimestampProblems(
  context: ProblemContext,
  task: TaskContext,
): Promise<Problem[]> {
  const { track, recordIndexes, durationSec, medianIntervalSec } = context.despikedSteps;
  // Route planners give every point the time of the export.
  const hasConstantTime = Number.isNaN(medianIntervalSec) && durationSec[1] === 0;
  const isUntimed = (index: number): boolean =>
    hasConstantTime || Number.isNaN(track.timeMs[recordIndexes[index]]);
  const problems = [
    await summarizePoints(context, "missingTimes", isUntimed, task),
    await summarizePoints(context, "backwardsTime", (index) => durationSec[index] < 0, task),
  ];
  return problems.filter((problem) => problem !== null);
}

/** Of two segments that overlap in time, proposes to exclude the one with fewer records. */
export async function findOverlappingSegments(
  context: ProblemContext,
  segments: Segment[],
  task: TaskContext,
): Promise<Problem[]> {
  const problems: Problem[] = [];
  const { timeMs } = context.steps.track;
  // The first and last time, unlike the minimum and maximum, ignore a wrong time in between.
  const getSpan = (segment: Segment): TimeRange => ({
    startMs: timeMs[segment.startIndex],
    endMs: timeMs[segment.endIndex - 1],
  });
  const getLength = (segment: Segment): number => segment.endIndex - segment.startIndex;
  let latest = segments[0];

  const appendProblems = (startIndex: number, endIndex: number): void => {
    for (const segment of segments.slice(Math.max(1, startIndex), endIndex)) {
      const seconds = getOverlapSec(getSpan(latest), getSpan(segment));
      if (seconds > MAX_SEGMENT_OVERLAP_SEC) {
        const [shorter, longer] =
          getLength(latest) < getLength(segment) ? [latest, segment] : [segment, latest];
        const details = { seconds, meters: shorter.distanceM, segmentIndex: shorter.index };
        problems.push(createProblem(context, "overlappingSegments", shorter, details));
        latest = longer;
      } else if (segment.timeRange && !(getSpan(segment).endMs < getSpan(latest).endMs)) {
        latest = segment;
      }
    }
  };
  await forEachChunk(task, segments.length, appendProblems, SEGMENT_CHUNK_SIZE);
  return problems;
}

/** One problem from the first to the last affected point; null if there is none. */
async function summarizePoints(
  context: ProblemContext,
  kind: ProblemKind,
  isAffected: (pointIndex: number) => boolean,
  task: TaskContext,
): Promise<Problem | null> {
  const { recordIndexes, distanceM } = context.despikedSteps;
  const range = { startIndex: 0, endIndex: 0 };
  let count = 0;
  let meters = 0;
  await forEachChunk(task, recordIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (!isAffected(index)) continue;
      if (count++ === 0) range.startIndex = recordIndexes[index];
      range.endIndex = recordIndexes[index] + 1;
      meters += distanceM[index] || 0;
    }
  });
  return count > 0 ? createProblem(context, kind, range, { count, meters }) : null;
}
