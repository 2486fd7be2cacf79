import type { IndexRange } from "../../ranges";
import type { TaskContext } from "../../task";
import { computeStepDistanceM } from "../distance";
import type { ActivityType } from "../model";
import type { Steps } from "../steps";
import { findEdges, MIN_DISPLACEMENT_M, type Edge } from "./edges";
import { addResidual, getIntervalSec, getLengthM, mayContainStop, ZERO_VECTOR } from "./motion";

const MAX_BURST_POINT_COUNT = 60;
/** For a burst without two sharp edges, which is weaker evidence. */
const MAX_SHORT_BURST_POINT_COUNT = 10;
/** The share of its displacement that may remain when a burst is back on the route. */
const MAX_REMAINING_RATIO = 0.45;
/** Over many points, the edges of two unrelated defects are more likely to cancel by chance. */
const MAX_LONG_BURST_REMAINING_RATIO = 0.2;
/** The step that cancels an edge must itself deviate by this share of the edge's displacement. */
const MIN_COUNTERPART_RATIO = 0.6;
/** The direct path past a burst is at most this much faster than the athlete, plus GPS error. */
const MAX_BRIDGE_SPEED_RATIO = 2;
/** A point that is only early or late along the route adds no distance, and is no spike. */
const MIN_ADDED_DISTANCE_M = 10;
/** A planned route may begin or end with one long leg. */
const MIN_UNTIMED_END_DISPLACEMENT_M = 10_000;

/** Returns the displaced points as ascending, disjoint ranges of point indexes. */
export async function findBursts(
  steps: Steps,
  activityType: ActivityType,
  task: TaskContext,
): Promise<IndexRange[]> {
  const edges = await findEdges(steps, activityType, task);
  const bursts: IndexRange[] = [];
  // The first point that can start a burst: a good point lies between it and the previous burst.
  let minIndex = 0;
  for (let edgeIndex = 0; edgeIndex < edges.length; edgeIndex++) {
    const edge = edges[edgeIndex];
    if (edge.index < minIndex) continue;
    const laterEdges = edges.slice(edgeIndex + 1, edgeIndex + 1 + MAX_BURST_POINT_COUNT);
    const burst =
      findBurstBetweenEdges(steps, edge, laterEdges) ??
      findShortBurst(steps, edge, minIndex) ??
      findBurstAtSegmentEnd(steps, edge, minIndex);
    if (burst) {
      bursts.push(burst);
      minIndex = burst.endIndex + 1;
    }
    await task.yieldIfDue();
  }
  return bursts;
}

/**
 * Follows the displacement from a sharp `entry` until a later sharp edge cancels it. A scattered
 * burst returns in several hops, so each further edge that cancels the rest extends the burst.
 */
function findBurstBetweenEdges(steps: Steps, entry: Edge, laterEdges: Edge[]): IndexRange | null {
  if (!entry.isSharp) return null;
  let offset = entry.offset;
  let burst: IndexRange | null = null;
  for (const exit of laterEdges) {
    if (exit.index - entry.index > MAX_BURST_POINT_COUNT) break;
    if (!exit.isSharp) continue;
    offset = addResidual(steps, exit.index, offset, exit.speedMps);
    const range = { startIndex: entry.index, endIndex: exit.index };
    const remainingM = getLengthM(offset);
    const isShort = exit.index - entry.index <= MAX_SHORT_BURST_POINT_COUNT;
    const maxRatio = isShort ? MAX_REMAINING_RATIO : MAX_LONG_BURST_REMAINING_RATIO;
    const isCancelled = remainingM <= maxRatio * Math.min(entry.offsetM, exit.offsetM);
    if (isCancelled && isDetour(steps, range, entry)) burst = range;
    else if (burst) break;
    if (burst && remainingM < MIN_DISPLACEMENT_M) break;
  }
  return burst;
}

/**
 * Looks on both sides for the step that best cancels `edge`. That step need not be fast: it may
 * span a pause, or lead against the direction of travel.
 */
function findShortBurst(steps: Steps, edge: Edge, minIndex: number): IndexRange | null {
  let bestBurst: IndexRange | null = null;
  let minRemainingM = MAX_REMAINING_RATIO * edge.offsetM;
  const firstIndex = Math.max(minIndex, edge.index - MAX_SHORT_BURST_POINT_COUNT);
  for (let index = firstIndex; index <= edge.index + MAX_SHORT_BURST_POINT_COUNT; index++) {
    if (index === edge.index || !canBeCounterpart(steps, index, edge)) continue;
    const remainingM = getLengthM(addResidual(steps, index, edge.offset, edge.speedMps));
    const burst = {
      startIndex: Math.min(index, edge.index),
      endIndex: Math.max(index, edge.index),
    };
    if (remainingM < minRemainingM && isDetour(steps, burst, edge)) {
      bestBurst = burst;
      minRemainingM = remainingM;
    }
  }
  return bestBurst;
}

function canBeCounterpart(steps: Steps, index: number, edge: Edge): boolean {
  if (!hasStep(steps, index)) return false;
  if (mayContainStop(steps, index)) return true;
  const residualM = getLengthM(addResidual(steps, index, ZERO_VECTOR, edge.speedMps));
  return residualM >= MIN_COUNTERPART_RATIO * edge.offsetM;
}

/** A bad first or last fix has one edge only, with few points between it and the segment's end. */
function findBurstAtSegmentEnd(steps: Steps, edge: Edge, minIndex: number): IndexRange | null {
  if (!edge.isSharp || (!edge.isTimed && edge.offsetM < MIN_UNTIMED_END_DISPLACEMENT_M))
    return null;
  const beforeCount = countPointsToSegmentEnd(steps, edge, -1);
  const afterCount = countPointsToSegmentEnd(steps, edge, 1);
  if (afterCount < beforeCount)
    return { startIndex: edge.index, endIndex: edge.index + afterCount };
  const startIndex = edge.index - beforeCount;
  return beforeCount < afterCount && startIndex >= minIndex
    ? { startIndex, endIndex: edge.index }
    : null;
}

/** Infinity if there are more points than a short burst has. */
function countPointsToSegmentEnd(steps: Steps, edge: Edge, direction: 1 | -1): number {
  for (let count = 1; count <= MAX_SHORT_BURST_POINT_COUNT; count++) {
    if (!hasStep(steps, edge.index + count * direction)) return count;
  }
  return Infinity;
}

/** False at the start of a segment and outside the track. */
function hasStep(steps: Steps, index: number): boolean {
  return steps.distanceM[index] >= 0;
}

/** Whether the direct path past `burst` is both shorter and plausible. False across segments. */
function isDetour(steps: Steps, burst: IndexRange, edge: Edge): boolean {
  const { track, recordIndexes } = steps;
  let pathM = 0;
  let seconds = 0;
  for (let index = burst.startIndex; index <= burst.endIndex; index++) {
    pathM += steps.distanceM[index];
    seconds += getIntervalSec(steps, index);
  }
  const bridgeM = computeStepDistanceM(
    track,
    recordIndexes[burst.startIndex - 1],
    recordIndexes[burst.endIndex],
  );
  const maxBridgeM = MAX_BRIDGE_SPEED_RATIO * edge.speedMps * seconds + MIN_DISPLACEMENT_M;
  return bridgeM <= maxBridgeM && pathM - bridgeM >= MIN_ADDED_DISTANCE_M;
}
