import sortedIndex from "lodash/sortedIndex";

import { forEachChunk, type TaskContext } from "../task";
import type { Track } from "../track/model";
import type { Gap } from "../track/types";
import type { Projection } from "./projection";
import { selectLargest } from "./selectLargest";

/** Ascending priority. A `segmentBreak` is left open; the gaps are dashed. */
const BREAK_KINDS = ["segmentBreak", "minorGap", "problemGap"] as const;
export type BreakKind = (typeof BREAK_KINDS)[number];

/** When breaks exceed their limit, a problem gap counts as this many times its length. */
const PROBLEM_GAP_WEIGHT = 100;

/** A step between two consecutive points that the solid line omits. */
export interface RouteBreak {
  kind: BreakKind;
  fromIndex: number;
  toIndex: number;
}

function getBreakKind(gap: Gap): BreakKind | null {
  if (gap.kind === "jump" || gap.cause === "signalLoss") return "problemGap";
  return gap.kind === "timeGap" ? "minorGap" : null;
}

/** Returns the `maxCount` longest breaks in document order; shorter ones are drawn solid. */
export async function findBreaks(
  { segmentStartIndexes }: Track,
  gaps: readonly Gap[],
  { x, y, pointIndexes }: Projection,
  maxCount: number,
  task: TaskContext,
): Promise<RouteBreak[]> {
  // Both arrays are indexed by the position in `pointIndexes` at which the step ends.
  const priorities = new Uint8Array(pointIndexes.length);
  const weights = new Float32Array(pointIndexes.length);

  function markStep(position: number, kind: BreakKind): void {
    const priority = BREAK_KINDS.indexOf(kind);
    if (position === 0 || position === pointIndexes.length) return;
    if (priority < priorities[position]) return;
    const from = pointIndexes[position - 1];
    const to = pointIndexes[position];
    const lengthM = Math.hypot(x[to] - x[from], y[to] - y[from]);
    priorities[position] = priority;
    weights[position] = kind === "problemGap" ? lengthM * PROBLEM_GAP_WEIGHT : lengthM;
  }

  function markGap(gap: Gap): void {
    const kind = getBreakKind(gap);
    if (!kind) return;
    const position = sortedIndex(pointIndexes, gap.toIndex);
    const touchesSpike =
      pointIndexes[position] !== gap.toIndex || pointIndexes[position - 1] !== gap.fromIndex;
    if (gap.kind !== "jump" || !touchesSpike) markStep(position, kind);
  }

  await forEachChunk(task, segmentStartIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      markStep(sortedIndex(pointIndexes, segmentStartIndexes[index]), "segmentBreak");
    }
  });
  await forEachChunk(task, gaps.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) markGap(gaps[index]);
  });

  return (await selectLargest(weights, maxCount, task)).map((position) => ({
    kind: BREAK_KINDS[priorities[position]],
    fromIndex: pointIndexes[position - 1],
    toIndex: pointIndexes[position],
  }));
}
