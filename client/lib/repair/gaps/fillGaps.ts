import type { TimeRange } from "../../ranges";
import type { TaskContext } from "../../task";
import {
  allocateTrack,
  getRecordCount,
  TRACK_COLUMNS,
  type ActivityType,
  type Track,
} from "../../track/model";
import { sliceTrack } from "../../track/selection";
import type { ActiveClock } from "../../workout/activeClock";
import { computeColumn, getSortedTimeRange } from "../records";
import { buildPatch } from "./buildPatch";
import type { FillSource } from "./findJoin";
import { findRouteGaps, MIN_GAP_MS } from "./routeGaps";

/** A recording's clock is trusted to about a minute; within that, position decides. */
const RECORDED_TIME_TOLERANCE_MS = 60_000;
/** Estimated times assume a constant speed. */
const ESTIMATED_TIME_TOLERANCE_FRACTION = 0.3;

export interface FilledRoute {
  points: Track;
  /** The times of the first and last point of each part taken from the file. */
  filledTimeRanges: TimeRange[];
  unfilledCount: number;
}

/** Both tracks are sorted by time, not empty, and hold only points in active time. */
export async function fillGaps(
  route: Track,
  file: { points: Track; hasEstimatedTimes: boolean },
  { activityType, clock }: { activityType: ActivityType; clock: ActiveClock },
  task: TaskContext,
): Promise<FilledRoute> {
  const { timeMs } = file.points;
  const source: FillSource = {
    points: file.points,
    activeMs: await computeColumn(timeMs.length, (index) => clock.toActiveMs(timeMs[index]), task),
    timeToleranceMs: file.hasEstimatedTimes
      ? clock.durationMs * ESTIMATED_TIME_TOLERANCE_FRACTION
      : RECORDED_TIME_TOLERANCE_MS,
  };
  const parts: Track[] = [];
  const filledTimeRanges: TimeRange[] = [];
  let unfilledCount = 0;
  let startIndex = 0;
  for (const gap of await findRouteGaps(route, activityType, clock, task)) {
    // A planned route is no evidence of movement, so it cannot tell a stop from a loop.
    if (file.hasEstimatedTimes && !gap.isSignalLoss) continue;
    const patch = await buildPatch(route, gap, source, clock, task);
    if (patch === null && gap.isSignalLoss) unfilledCount++;
    if (patch === null || patch === "standstill") continue;

    const endIndex = gap.toIndex ?? getRecordCount(route);
    const patchRange = getSortedTimeRange(patch);
    const missingMs =
      gap.endMs -
      gap.startMs -
      (clock.toActiveMs(patchRange.endMs) - clock.toActiveMs(patchRange.startMs));
    if (!file.hasEstimatedTimes && missingMs > 2 * MIN_GAP_MS) unfilledCount++;
    parts.push(sliceTrack(route, { startIndex, endIndex }), patch);
    filledTimeRanges.push(patchRange);
    startIndex = endIndex;
  }
  parts.push(sliceTrack(route, { startIndex, endIndex: getRecordCount(route) }));
  return { points: await joinParts(parts, task), filledTimeRanges, unfilledCount };
}

/** Each part continues the segment of the part before it. */
async function joinParts(parts: Track[], task: TaskContext): Promise<Track> {
  const joined = allocateTrack(parts.reduce((sum, part) => sum + getRecordCount(part), 0));
  let offset = 0;
  for (const part of parts) {
    for (const column of TRACK_COLUMNS) joined[column].set(part[column], offset);
    for (const index of part.segmentStartIndexes.slice(1))
      joined.segmentStartIndexes.push(offset + index);
    offset += getRecordCount(part);
    await task.yieldIfDue();
  }
  return joined;
}
