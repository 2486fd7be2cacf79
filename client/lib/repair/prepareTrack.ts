import type { TimeRange } from "../ranges";
import type { TaskContext } from "../task";
import { discardPositions } from "../track/edits";
import { getRecordCount, hasPosition, type ActivityType, type Track } from "../track/model";
import { findSpikes } from "../track/spikes";
import { sortByTime } from "../track/timeOrder";
import type { Spike } from "../track/types";
import { computeColumn, filterRecords, getSortedTimeRange } from "./records";
import type { RepairOptions, RepairSources } from "./types";
import { measureUntimedPoints, NO_UNTIMED_POINTS, type UntimedPoints } from "./untimedPoints";

export interface PreparedTrack {
  /** Sorted by time; in document order if `timeRange` is null. */
  track: Track;
  /** Null for a planned route: a track with fewer than two distinct times. */
  timeRange: TimeRange | null;
  removedSpikes: Spike[];
  untimed: UntimedPoints;
}

interface Preparation {
  activityType: ActivityType;
  shouldRemoveSpikes: boolean;
  shiftSec: number;
}

/** Judges spikes by the workout's activity type, which unlike the file's is never a guess. */
export async function prepareFile(
  { file, recording }: RepairSources,
  options: Pick<RepairOptions, "offsetSec" | "timeZoneShiftSec" | "shouldRemoveSpikes">,
  task: TaskContext,
): Promise<PreparedTrack | null> {
  if (!file) return null;
  const preparation = {
    activityType: recording?.workout.activityType ?? file.activityType,
    shouldRemoveSpikes: options.shouldRemoveSpikes,
    shiftSec: options.offsetSec + options.timeZoneShiftSec,
  };
  return prepareTrack(file.track, preparation, task);
}

/** Removes spikes, puts the records in time order and shifts their times. */
export async function prepareTrack(
  source: Track,
  { activityType, shouldRemoveSpikes, shiftSec }: Preparation,
  task: TaskContext,
): Promise<PreparedTrack> {
  const removedSpikes = shouldRemoveSpikes ? await findSpikes(source, activityType, task) : [];
  const cleaned = await discardPositions(source, removedSpikes, task);
  // The time of a removed spike that has no sensor value must not widen the time range.
  const records = await filterRecords(cleaned, (index) => hasData(cleaned, index), task);
  const sorted = await sortByTime(records, task);
  const recordCount = getRecordCount(sorted);
  if (recordCount < 2)
    return { track: records, timeRange: null, removedSpikes, untimed: NO_UNTIMED_POINTS };

  const timeMs = await computeColumn(
    recordCount,
    (index) => sorted.timeMs[index] + shiftSec * 1000,
    task,
  );
  const track = { ...sorted, timeMs };
  const untimed =
    recordCount < getRecordCount(records)
      ? await measureUntimedPoints(records, task)
      : NO_UNTIMED_POINTS;
  return { track, timeRange: getSortedTimeRange(track), removedSpikes, untimed };
}

function hasData(track: Track, index: number): boolean {
  return (
    hasPosition(track, index) ||
    !Number.isNaN(track.heartRate[index]) ||
    !Number.isNaN(track.power[index]) ||
    !Number.isNaN(track.cadence[index]) ||
    !Number.isNaN(track.recordedDistanceM[index])
  );
}
