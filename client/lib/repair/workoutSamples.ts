import type { TaskContext } from "../task";
import { createActiveClock } from "../workout/activeClock";
import {
  SAMPLE_TYPES,
  type SampleSeries,
  type WorkoutAttributes,
  type WorkoutRecording,
  type WorkoutSamples,
} from "../workout/model";
import { clipSeries, createSeriesBuilder, mapSeries, sumSeries } from "../workout/series";

const RELATIVE_SUM_TOLERANCE = 1e-9;

/** Copies the samples within the workout's bounds, with distance and energy matching its totals. */
export async function copyWorkoutSamples(
  { workout, samples }: WorkoutRecording,
  task: TaskContext,
): Promise<WorkoutSamples> {
  const copies: WorkoutSamples = {};
  for (const type of SAMPLE_TYPES) copies[type] = await clipSeries(samples[type], workout, task);
  copies.distance = await matchTotal(copies.distance, workout.distanceM, workout, task);
  copies.energy = await matchTotal(copies.energy, workout.energyKcal, workout, task);
  return copies;
}

/**
 * A store derives a new workout's totals from its samples, while an original may have a total with
 * no samples or with samples that sum to another value. The total is what the athlete saw.
 */
async function matchTotal(
  series: SampleSeries | undefined,
  total: number | null,
  workout: WorkoutAttributes,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  if (!total) return series;
  const sum = await sumSeries(series, task);
  if (sum === 0) return spreadTotal(total, workout);
  if (Math.abs(sum - total) <= total * RELATIVE_SUM_TOLERANCE) return series;
  return mapSeries(series, (value) => (value * total) / sum, task);
}

/** Returns one sample for each active interval. */
function spreadTotal(total: number, workout: WorkoutAttributes): SampleSeries | undefined {
  const { intervals, durationMs } = createActiveClock(workout);
  const builder = createSeriesBuilder(intervals.length);
  for (const { startMs, endMs } of intervals) {
    if (endMs > startMs) builder.append(startMs, endMs, (total * (endMs - startMs)) / durationMs);
  }
  return builder.build();
}
