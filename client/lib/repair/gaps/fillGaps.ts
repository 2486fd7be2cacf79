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
import { findRouteGaps, countSignalLosses } from "./routeGaps";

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

/** Both tracks are sorted by time and hold only points in active time. */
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
  let standstillCount = 0;
  let startIndex = 0;
  for (const gap of await findRouteGaps(route, activityType, clock, task)) {
    // A planned route is no evidence of movement, so it cannot tell a stop from a loop.
    if (file.hasEstimatedTimes && !gap.isSignalLoss) continue;
    const patch = await buildPatch(route, gap, source, clock, task);
    if (patch === "standstill" && gap.isSignalLoss) standstillCount++;
    if (patch === null || patch === "standstill") continue;

    const endIndex = gap.toIndex ?? getRecordCount(route);
    parts.push(sliceTrack(route, { startIndex, endIndex }), patch);
    filledTimeRanges.push(getSortedTimeRange(patch));
    startIndex = endIndex;
  }
  parts.push(sliceTrack(route, { startIndex, endIndex: getRecordCount(route) }));
  const points = await joinParts(parts, task);
  const unfilledCount =
    (await countSignalLosses(points, activityType, clock, task)) - standstillCount;
  return { points, filledTimeRanges, unfilledCount };
}

/** Each part continues the segment of the part before it. */
async function joinParts(parts: Track[], task: TaskContext): Promise<Track> {
  const recordCount = parts.reduce((sum, part) => sum + getRecordCount(part), 0);
  const joined: Track = { ...allocateTrack(0), segmentStartIndexes: recordCount > 0 ? [0] : [] };
  for (const column of TRACK_COLUMNS) {
    joined[column] = new Float64Array(recordCount);
    await task.yieldIfDue();
  }
  let offset = 0;
  for (const part of parts) {
    for (const column of TRACK_COLUMNS) {
      joined[column].set(part[column], offset);
      await task.yieldIfDue();
    }
    for (const index of part.segmentStartIndexes.slice(1))
      joined.segmentStartIndexes.push(offset + index);
    offset += getRecordCount(part);
  }
  return joined;
}
