import sortedIndex from "lodash/sortedIndex";
import sortedLastIndex from "lodash/sortedLastIndex";

import type { TaskContext } from "../../task";
import { computeStepDistanceM } from "../../track/distance";
import { allocateTrack, getRecordCount, type Track } from "../../track/model";
import { sliceTrack } from "../../track/selection";
import type { ActiveClock } from "../../workout/activeClock";
import { wrapLongitude } from "../localPlane";
import { computeColumn, filterRecords, someIndex } from "../records";
import { findJoin, type FillSource, type Join } from "./findJoin";
import type { RouteGap } from "./routeGaps";

/** The position difference at a join fades out over this time. */
const BLEND_DURATION_MS = 60_000;
/** A file point this close to a join would duplicate the watch's point. */
const JOIN_CLEARANCE_MS = 250;
/** Position noise while standing still stays within this radius. */
const STANDSTILL_RADIUS_M = 50;

/** One end of a patch: the file's active time `activeMs` becomes `targetMs`. */
interface PatchEnd extends Join {
  targetMs: number;
}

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
    startIndex: sortedLastIndex(
      source.activeMs,
      start.activeMs + (gap.fromIndex === null ? -1 : JOIN_CLEARANCE_MS),
    ),
    endIndex: sortedIndex(
      source.activeMs,
      end.activeMs - (gap.toIndex === null ? -1 : JOIN_CLEARANCE_MS),
    ),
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
  const start = startJoin ? { ...startJoin, targetMs: gap.startMs } : createOpenEnd(fileStartMs);
  const end = endJoin ? { ...endJoin, targetMs: gap.endMs } : createOpenEnd(fileEndMs);
  return start.activeMs < end.activeMs && start.targetMs < end.targetMs ? [start, end] : null;
}

function createOpenEnd(activeMs: number): PatchEnd {
  return {
    activeMs,
    targetMs: activeMs,
    latitudeOffset: 0,
    longitudeOffset: 0,
    elevationOffsetM: NaN,
  };
}

async function doesLeaveStart(points: Track, task: TaskContext): Promise<boolean> {
  const isAway = (index: number): boolean =>
    computeStepDistanceM(points, 0, index) > STANDSTILL_RADIUS_M;
  return someIndex(getRecordCount(points), isAway, task);
}

async function blendPoints(
  points: Track,
  activeMs: Float64Array,
  [start, end]: [PatchEnd, PatchEnd],
  clock: ActiveClock,
  task: TaskContext,
): Promise<Track> {
  const durationMs = end.activeMs - start.activeMs;
  const blendFraction = Math.min(1, BLEND_DURATION_MS / durationMs);
  const getFraction = (index: number): number => (activeMs[index] - start.activeMs) / durationMs;
  const fadeOffsets = (index: number, startOffset: number, endOffset: number): number =>
    startOffset * Math.max(0, 1 - getFraction(index) / blendFraction) +
    endOffset * Math.max(0, 1 - (1 - getFraction(index)) / blendFraction);
  const interpolateEnds = (index: number, startValue: number, endValue: number): number =>
    startValue + getFraction(index) * (endValue - startValue);
  // Two altimeters differ by a bias that lasts, so the elevation offset does not fade.
  const offsetsM = [start.elevationOffsetM, end.elevationOffsetM].filter(Number.isFinite);
  const startOffsetM = offsetsM[0] ?? 0;
  const endOffsetM = offsetsM[1] ?? startOffsetM;

  const count = activeMs.length;
  const buildColumn = (getValue: (index: number) => number): Promise<Float64Array> =>
    computeColumn(count, getValue, task);
  return {
    ...allocateTrack(count),
    latitude: await buildColumn(
      (index) =>
        points.latitude[index] + fadeOffsets(index, start.latitudeOffset, end.latitudeOffset),
    ),
    longitude: await buildColumn((index) =>
      wrapLongitude(
        points.longitude[index] + fadeOffsets(index, start.longitudeOffset, end.longitudeOffset),
      ),
    ),
    elevationM: await buildColumn(
      (index) => points.elevationM[index] + interpolateEnds(index, startOffsetM, endOffsetM),
    ),
    timeMs: await buildColumn((index) =>
      Math.round(clock.toTimeMs(interpolateEnds(index, start.targetMs, end.targetMs))),
    ),
  };
}
