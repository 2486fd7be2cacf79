import sortedIndex from "lodash/sortedIndex";
import sortedIndexBy from "lodash/sortedIndexBy";

import { getDurationSec, type IndexRange, type TimeRange } from "../ranges";
import type { TaskContext } from "../task";
import { discardPositions, discardValues, getExcludedRanges } from "./edits";
import { measureElevationGain } from "./elevation";
import { getRecordCount, TRACK_COLUMNS, type ActivityType, type Track } from "./model";
import { measureMovingTime } from "./movingTime";
import { findPresentIndexes } from "./selection";
import { accumulateValues, hasSpeed, measureSteps } from "./steps";
import { findIncreasingTimes } from "./timeOrder";
import type { TrackEdits } from "./types";

/** Running totals that answer range queries in O(log n). Indexes refer to the unedited track. */
export interface TrackProfile {
  recordCount: number;
  hasPositions: boolean;
  /** The extent of a time slider; null if time never advances, where distance takes its role. */
  durationSec: number | null;
  totalDistanceM: number;
  timeMs: Float64Array;
  /** The records whose times increase. */
  timedIndexes: Uint32Array;
  /** The record index of each entry of the running totals below. */
  pointIndexes: Uint32Array;
  distanceM: Float64Array;
  movingTimeSec: Float64Array | null;
  elevationGainM: Float64Array | null;
}

export interface RangeStatistics {
  pointCount: number;
  distanceM: number;
  timeRange: TimeRange | null;
  movingTimeSec: number | null;
  elevationGainM: number | null;
}

/** Leaves out excluded segments and removed spikes. `edits.trim` is ignored: it is the query. */
export async function buildTrackProfile(
  track: Track,
  activityType: ActivityType,
  edits: TrackEdits,
  task: TaskContext,
): Promise<TrackProfile> {
  const excludedRanges = getExcludedRanges(track, { ...edits, trim: null });
  const despikedTrack = await discardPositions(track, edits.removedSpikes, task);
  const editedTrack = await discardValues(despikedTrack, TRACK_COLUMNS, excludedRanges, task);
  const { timeMs } = editedTrack;
  const steps = await measureSteps(editedTrack, task);
  const timedIndexes = await findIncreasingTimes(
    editedTrack,
    await findPresentIndexes(timeMs, task),
    task,
  );
  const distanceM = await accumulateValues(steps.distanceM, task);
  const movingSec = hasSpeed(steps) ? await measureMovingTime(steps, activityType, task) : null;
  const gainM = await measureElevationGain(steps, task);
  const durationMs = timeMs[timedIndexes[timedIndexes.length - 1]] - timeMs[timedIndexes[0]];
  return {
    recordCount: getRecordCount(track),
    hasPositions: steps.hasPositions,
    durationSec: durationMs > 0 ? durationMs / 1000 : null,
    totalDistanceM: distanceM[distanceM.length - 1] ?? 0,
    timeMs,
    timedIndexes,
    pointIndexes: steps.recordIndexes,
    distanceM,
    movingTimeSec: movingSec && (await accumulateValues(movingSec, task)),
    elevationGainM: gainM && (await accumulateValues(gainM, task)),
  };
}

export function getRangeStatistics(profile: TrackProfile, range: IndexRange): RangeStatistics {
  const { timeMs, movingTimeSec, elevationGainM } = profile;
  const [firstPoint, lastPoint] = findBounds(profile.pointIndexes, range);
  const [firstTimed, lastTimed] = findBounds(profile.timedIndexes, range);
  const getIncrease = (totals: Float64Array): number =>
    firstPoint < lastPoint ? totals[lastPoint] - totals[firstPoint] : 0;
  const startMs = timeMs[profile.timedIndexes[firstTimed]];
  const endMs = timeMs[profile.timedIndexes[lastTimed]];
  return {
    pointCount: profile.hasPositions ? Math.max(0, lastPoint - firstPoint + 1) : 0,
    distanceM: getIncrease(profile.distanceM),
    timeRange: firstTimed <= lastTimed ? { startMs, endMs } : null,
    movingTimeSec: movingTimeSec && getIncrease(movingTimeSec),
    elevationGainM: elevationGainM && getIncrease(elevationGainM),
  };
}

/** The first record at or after `elapsedSec`. The ends of the slider give the track's ends. */
export function findIndexAtElapsedSec(profile: TrackProfile, elapsedSec: number): number {
  const { timeMs, timedIndexes, durationSec } = profile;
  if (elapsedSec <= 0) return 0;
  if (durationSec === null || elapsedSec >= durationSec) return profile.recordCount - 1;
  const targetMs = timeMs[timedIndexes[0]] + Math.round(elapsedSec * 1000);
  // sortedIndexBy applies the iteratee to the search value too; -1 stands for the target.
  return timedIndexes[sortedIndexBy(timedIndexes, -1, (index) => timeMs[index] ?? targetMs)];
}

/** The first point at or after `distanceM`. The ends of the slider give the track's ends. */
export function findIndexAtDistanceM(profile: TrackProfile, distanceM: number): number {
  if (distanceM <= 0) return 0;
  if (distanceM >= profile.totalDistanceM) return profile.recordCount - 1;
  return profile.pointIndexes[sortedIndex(profile.distanceM, distanceM)];
}

/** The slider value of a record; 0 for a track without times. */
export function getElapsedSecAtIndex(profile: TrackProfile, index: number): number {
  const { timeRange } = getRangeStatistics(profile, { startIndex: 0, endIndex: index + 1 });
  return timeRange ? getDurationSec(timeRange) : 0;
}

export function getDistanceMAtIndex(profile: TrackProfile, index: number): number {
  return getRangeStatistics(profile, { startIndex: 0, endIndex: index + 1 }).distanceM;
}

/** The first and last offset in ascending `indexes` whose value lies in `range`. */
function findBounds(indexes: Uint32Array, range: IndexRange): [number, number] {
  return [sortedIndex(indexes, range.startIndex), sortedIndex(indexes, range.endIndex) - 1];
}
