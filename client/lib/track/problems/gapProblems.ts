import sortedIndex from "lodash/sortedIndex";

import { forEachChunk, type TaskContext } from "../../task";
import { isSparseInterval, MAX_UNRECORDED_END_SEC } from "../gaps";
import { MIN_DISPLACEMENT_M } from "../spikes/edges";
import type { Gap, Problem } from "../types";
import { createProblem, getUnpausedSec, type ProblemContext } from "./context";

const GAP_CHUNK_SIZE = 256;

/** Returns the signal losses and jumps among the `gaps` of the despiked track. */
export async function findGapProblems(
  context: ProblemContext,
  gaps: Gap[],
  task: TaskContext,
): Promise<Problem[]> {
  const problems: Problem[] = [];
  const appendProblems = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index++) {
      const gap = gaps[index];
      const next = gaps[index + 1];
      const isAlsoJump = next?.kind === "jump" && next.fromIndex === gap.fromIndex;
      if (gap.kind === "jump") appendJump(context, gap, problems);
      else if (!isAlsoJump && isSignalLoss(context, gap))
        problems.push(createGapProblem(context, "signalLoss", gap));
    }
  };
  await forEachChunk(task, gaps.length, appendProblems, GAP_CHUNK_SIZE);
  return problems;
}

/** Reports a route that starts well after, or ends well before, its workout. */
export function findMissingEnds(context: ProblemContext): Problem[] {
  const { workout } = context;
  if (!workout) return [];
  const { track, recordIndexes } = context.steps;
  const firstIndex = recordIndexes[0];
  const lastIndex = recordIndexes[recordIndexes.length - 1];
  const startSec = getUnpausedSec(
    { startMs: workout.startMs, endMs: track.timeMs[firstIndex] },
    workout,
  );
  const endSec = getUnpausedSec(
    { startMs: track.timeMs[lastIndex], endMs: workout.endMs },
    workout,
  );

  const problems: Problem[] = [];
  if (startSec > MAX_UNRECORDED_END_SEC) {
    const range = { startIndex: firstIndex, endIndex: firstIndex + 1 };
    problems.push(
      createProblem(context, "missingStart", range, { elapsedSec: 0, seconds: startSec }),
    );
  }
  if (endSec > MAX_UNRECORDED_END_SEC) {
    const range = { startIndex: lastIndex, endIndex: lastIndex + 1 };
    problems.push(createProblem(context, "missingEnd", range, { seconds: endSec }));
  }
  return problems;
}

/** Consecutive jumps are one problem. One within GPS error comes from a coarse clock. */
function appendJump(context: ProblemContext, gap: Gap, problems: Problem[]): void {
  const meters = gap.meters ?? 0;
  if (meters < MIN_DISPLACEMENT_M) return;
  const previous = problems[problems.length - 1];
  if (previous?.kind !== "jump" || previous.endIndex !== gap.fromIndex + 1) {
    problems.push(createGapProblem(context, "jump", gap));
    return;
  }
  previous.endIndex = gap.toIndex + 1;
  previous.meters = (previous.meters ?? 0) + meters;
  previous.seconds = (previous.seconds ?? 0) + (gap.seconds ?? 0);
  previous.count++;
}

function isSignalLoss(context: ProblemContext, gap: Gap): boolean {
  const { steps, workout } = context;
  if (gap.cause !== "signalLoss" || !hasLongStep(context, gap)) return false;
  // A segment break in a file is deliberate; in a workout, only a pause explains one.
  if (!workout) return gap.kind === "timeGap";
  const { timeMs } = steps.track;
  const range = { startMs: timeMs[gap.fromIndex], endMs: timeMs[gap.toIndex] };
  return !isSparseInterval(steps, getUnpausedSec(range, workout));
}

/** False for a gap that only the removal of a spike opens. */
function hasLongStep({ steps }: ProblemContext, gap: Gap): boolean {
  const { recordIndexes, track } = steps;
  for (
    let index = sortedIndex(recordIndexes, gap.fromIndex);
    recordIndexes[index] < gap.toIndex;
    index++
  ) {
    const durationMs = track.timeMs[recordIndexes[index + 1]] - track.timeMs[recordIndexes[index]];
    if (!isSparseInterval(steps, durationMs / 1000)) return true;
  }
  return false;
}

function createGapProblem(context: ProblemContext, kind: "signalLoss" | "jump", gap: Gap): Problem {
  const range = { startIndex: gap.fromIndex, endIndex: gap.toIndex + 1 };
  return createProblem(context, kind, range, { seconds: gap.seconds, meters: gap.meters });
}
