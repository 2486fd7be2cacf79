import { forEachChunk, type TaskContext } from "../task";
import { getCadenceFactor } from "../track/cadence";
import { computeStepDistanceM } from "../track/distance";
import { getRecordCount, type ActivityType, type Track } from "../track/model";
import type { ActiveClock } from "../workout/activeClock";
import { isOnFoot, type SampleSeries, type WorkoutSamples } from "../workout/model";
import { createSeriesBuilder, mapSeries } from "../workout/series";
import { filterRecords, findIndexRange } from "./records";
import {
  accumulateSteps,
  sampleRunningTotal,
  type RunningTotal,
  type Sampling,
} from "./runningTotal";
import { MIN_ROUTE_POINT_COUNT } from "./sourceContents";

/** No steps are counted between two cadence readings that are farther apart. */
const MAX_CADENCE_INTERVAL_MS = 60_000;

/** Returns one sample for each value of `column` in the sampled intervals. */
export async function buildReadings(
  track: Track,
  column: "heartRate" | "power" | "cadence" | "latitude" | "longitude",
  { intervals }: Pick<Sampling, "intervals">,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  const { timeMs, [column]: values } = track;
  const builder = createSeriesBuilder(timeMs.length);
  let nextIndex = 0;
  for (const interval of intervals) {
    const range = findIndexRange(track, interval);
    const firstIndex = Math.max(nextIndex, range.startIndex);
    nextIndex = range.endIndex;
    await forEachChunk(task, nextIndex - firstIndex, (startIndex, endIndex) => {
      for (let index = firstIndex + startIndex; index < firstIndex + endIndex; index++) {
        if (!Number.isNaN(values[index]))
          builder.append(timeMs[index], timeMs[index], values[index]);
      }
    });
  }
  return builder.build();
}

/** Returns the normalized cadence and, on foot, the steps that it amounts to. */
export async function buildCadenceSamples(
  track: Track,
  activityType: ActivityType,
  sampling: Sampling,
  task: TaskContext,
): Promise<Pick<WorkoutSamples, "cadence" | "steps">> {
  const factor = await getCadenceFactor(track, activityType, task);
  const readings = await buildReadings(track, "cadence", sampling, task);
  const cadence = await mapSeries(readings, (value) => value * factor, task);
  if (!cadence || !isOnFoot(activityType)) return { cadence };

  const { startMs, values } = cadence;
  const countSteps = (index: number): number => {
    const intervalMs = startMs[index] - startMs[index - 1];
    const stepsPerMinute = (values[index - 1] + values[index]) / 2;
    return intervalMs > MAX_CADENCE_INTERVAL_MS ? 0 : (stepsPerMinute * intervalMs) / 60_000;
  };
  const stepTotal = await accumulateSteps(startMs, countSteps, sampling.clock, task);
  const steps = await sampleRunningTotal(stepTotal, { ...sampling, shouldRound: true }, task);
  return { cadence, steps };
}

/** Sums within segments. `points` is sorted by time, and every record has a position. */
export function accumulateRouteDistance(
  points: Track,
  clock: ActiveClock,
  task: TaskContext,
): Promise<RunningTotal> {
  const segmentStarts = new Set(points.segmentStartIndexes);
  const getStepM = (index: number): number =>
    segmentStarts.has(index) ? 0 : computeStepDistanceM(points, index - 1, index);
  return accumulateSteps(points.timeMs, getStepM, clock, task);
}

/** Measures along `points`, or reads the distance recorded in `track` if there is no route. */
export async function accumulateFileDistance(
  points: Track,
  track: Track,
  clock: ActiveClock,
  task: TaskContext,
): Promise<RunningTotal> {
  if (getRecordCount(points) >= MIN_ROUTE_POINT_COUNT)
    return accumulateRouteDistance(points, clock, task);
  const hasActiveDistance = (index: number): boolean =>
    !Number.isNaN(track.recordedDistanceM[index]) && clock.isActive(track.timeMs[index]);
  const { timeMs, recordedDistanceM } = await filterRecords(track, hasActiveDistance, task);
  // A device may restart its running total, as after a pause.
  const getStepM = (index: number): number =>
    Math.max(0, recordedDistanceM[index] - recordedDistanceM[index - 1]);
  return accumulateSteps(timeMs, getStepM, clock, task);
}
