import sortedLastIndexBy from "lodash/sortedLastIndexBy";

import { getDurationSec, getOverlapSec, type IndexRange, type TimeRange } from "../../ranges";
import type { Steps } from "../steps";
import type { Problem, ProblemKind, WorkoutTimes } from "../types";

export interface ProblemContext {
  steps: Steps;
  /** Other defects are judged without the spikes, so that a spike is reported only as a spike. */
  despikedSteps: Steps;
  workout: WorkoutTimes | null;
  /** The origin of `elapsedSec`; NaN for a recording without times. */
  startMs: number;
}

export function createProblem(
  context: ProblemContext,
  kind: ProblemKind,
  range: IndexRange,
  details: Partial<Problem>,
): Problem {
  const elapsedSec = (context.steps.track.timeMs[range.startIndex] - context.startMs) / 1000;
  return {
    kind,
    startIndex: range.startIndex,
    endIndex: range.endIndex,
    elapsedSec: Number.isNaN(elapsedSec) ? null : Math.max(0, elapsedSec),
    seconds: null,
    meters: null,
    count: 1,
    segmentIndex: null,
    ...details,
  };
}

/** The seconds of `range` outside the workout's pauses. */
export function getUnpausedSec(range: TimeRange, { pauses }: WorkoutTimes): number {
  let seconds = getDurationSec(range);
  const firstIndex = Math.max(0, sortedLastIndexBy(pauses, range, "startMs") - 1);
  for (let index = firstIndex; pauses[index]?.startMs < range.endMs; index++) {
    seconds -= getOverlapSec(range, pauses[index]);
  }
  return seconds;
}
