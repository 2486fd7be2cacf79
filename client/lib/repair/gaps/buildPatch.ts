import sortedIndex from "lodash/sortedIndex";
import sortedLastIndex from "lodash/sortedLastIndex";

import type { TaskContext } from "../../task";
import { computeStepDistanceM } from "../../track/distance";
import { getRecordCount, type Track } from "../../track/model";
import { sliceTrack } from "../../track/selection";
import type { ActiveClock } from "../../workout/activeClock";
import { filterRecords, hasMatchingIndex } from "../records";
import { blendPoints, type PatchEnd } from "./blendPoints";
import { findJoin, type FillSource, type Join } from "./findJoin";
import type { RouteGap } from "./routeGaps";

/** A file point this close to a join would duplicate the watch's point. */
const JOIN_CLEARANCE_MS = 250;
/** Position noise while standing still stays within this radius. */
const STANDSTILL_RADIUS_M = 50;

/**
 * Returns the file's points for `gap`, adjusted in time and position to meet the route. Returns
 * "standstill" if the file shows that the athlete did not move, and null if it misses the gap.
 */
export async function buildPatch(
  route: Track,
  gap: RouteGap,
  source: FillSource,
  clock: ActiveClock,
  task: TaskContext,
): Promise<Track | "standstill" | null> {
  const ends = await findPatchEnds(route, gap, source, task);
  if (!ends) return null;
  const [start, end] = ends;
  const range = {
    startIndex: sortedIndex(source.activeMs, start.activeMs + start.clearanceMs),
    endIndex: sortedLastIndex(source.activeMs, end.activeMs - end.clearanceMs),
  };
  if (range.startIndex >= range.endIndex) return null;
  const points = sliceTrack(source.points, range);
  const isInnerSignalLoss = gap.isSignalLoss && gap.fromIndex !== null && gap.toIndex !== null;
  if (!isInnerSignalLoss && !(await doesLeaveStart(points, task))) return "standstill";

  const activeMs = source.activeMs.subarray(range.startIndex, range.endIndex);
  const patch = await blendPoints(points, activeMs, ends, clock, task);
  const afterMs = gap.fromIndex === null ? -Infinity : route.timeMs[gap.fromIndex];
  const beforeMs = gap.toIndex === null ? Infinity : route.timeMs[gap.toIndex];
  const hasOwnTime = (index: number): boolean =>
    patch.timeMs[index] > (index === 0 ? afterMs : patch.timeMs[index - 1]) &&
    patch.timeMs[index] < beforeMs;
  const timedPatch = await filterRecords(patch, hasOwnTime, task);
  return getRecordCount(timedPatch) > 0 ? timedPatch : null;
}

/** An end has no join where the route has no point, or where the file starts or ends in the gap. */
async function findPatchEnds(
  route: Track,
  gap: RouteGap,
  source: FillSource,
  task: TaskContext,
): Promise<[PatchEnd, PatchEnd] | null> {
  const fileStartMs = source.activeMs[0];
  const fileEndMs = source.activeMs[source.activeMs.length - 1];
  const startJoin =
    gap.fromIndex === null ? null : await findJoin(route, gap.fromIndex, source, gap.startMs, task);
  const expectedEndMs = gap.endMs + (startJoin ? startJoin.activeMs - gap.startMs : 0);
  const endJoin =
    gap.toIndex === null ? null : await findJoin(route, gap.toIndex, source, expectedEndMs, task);

  const isStartOpen = gap.fromIndex === null || (!startJoin && fileStartMs > gap.startMs);
  const isEndOpen = gap.toIndex === null || (!endJoin && fileEndMs < gap.endMs);
  if (!(startJoin || isStartOpen) || !(endJoin || isEndOpen) || !(startJoin || endJoin))
    return null;
  const start = startJoin ? createJoinedEnd(startJoin, gap.startMs) : createOpenEnd(fileStartMs);
  const end = endJoin ? createJoinedEnd(endJoin, gap.endMs) : createOpenEnd(fileEndMs);
  return start.activeMs < end.activeMs && start.targetMs < end.targetMs ? [start, end] : null;
}

function createJoinedEnd(join: Join, targetMs: number): PatchEnd {
  return { ...join, targetMs, clearanceMs: JOIN_CLEARANCE_MS };
}

function createOpenEnd(activeMs: number): PatchEnd {
  return {
    activeMs,
    targetMs: activeMs,
    clearanceMs: 0,
    latitudeOffset: 0,
    longitudeOffset: 0,
    elevationOffsetM: NaN,
  };
}

async function doesLeaveStart(points: Track, task: TaskContext): Promise<boolean> {
  const isAway = (index: number): boolean =>
    computeStepDistanceM(points, 0, index) > STANDSTILL_RADIUS_M;
  return hasMatchingIndex(getRecordCount(points), isAway, task);
}
