import { getDurationSec, type TimeRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import { inferCadenceFactor } from "./cadence";
import { measureElevationGain } from "./elevation";
import { getRecordCount, type ActivityType, type Track } from "./model";
import { measureMovingTime } from "./movingTime";
import { extendTimeRange } from "./segments";
import { summarizeSensor } from "./sensorAverages";
import { hasSpeed, measureSteps, sumValues, type Steps } from "./steps";
import type { TrackStatistics } from "./types";

export async function computeStatistics(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
): Promise<TrackStatistics> {
  return summarizeSteps(await measureSteps(track, task), activityType, task);
}

export async function summarizeSteps(
  steps: Steps,
  activityType: ActivityType,
  task: TaskContext,
): Promise<TrackStatistics> {
  const timeRange = await findTimeRange(steps.track, task);
  const movingSec = await sumValues(await measureMovingTime(steps, activityType, task), task);
  const gainM = await measureElevationGain(steps, task);
  const heartRate = await summarizeSensor(steps, "heartRate", task);
  const power = await summarizeSensor(steps, "power", task);
  const cadence = await summarizeSensor(steps, "cadence", task);
  const cadenceFactor = await inferCadenceFactor(steps, activityType, task);
  return {
    pointCount: steps.hasPositions ? steps.recordIndexes.length : 0,
    distanceM: await sumValues(steps.distanceM, task),
    timeRange,
    // Segments that overlap in time would otherwise give more moving time than duration.
    movingTimeSec:
      timeRange && hasSpeed(steps) ? Math.min(movingSec, getDurationSec(timeRange)) : null,
    elevationGainM: gainM && (await sumValues(gainM, task)),
    averageHeartRate: heartRate.average,
    averagePowerW: power.average,
    averageCadence: cadence.average && cadence.average * cadenceFactor,
    heartRateCount: heartRate.readingCount,
    cadenceCount: cadence.readingCount,
    powerCount: power.readingCount,
  };
}

/** The minimum and maximum timestamp; null if `track` has none. */
async function findTimeRange(track: Track, task: TaskContext): Promise<TimeRange | null> {
  let range: TimeRange | null = null;
  await forEachChunk(task, getRecordCount(track), (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      range = extendTimeRange(range, track.timeMs[index]);
    }
  });
  return range;
}
