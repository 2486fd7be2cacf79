import type { TimeRange } from "@/lib/ranges";
import { forEachChunk, type TaskContext } from "@/lib/task";
import type { SampleSeries, SampleType, Workout } from "@/lib/workout/model";
import { createSeriesBuilder, sumSeries } from "@/lib/workout/series";

import { sortSeries } from "../sortSeries";
import { findAvailableType } from "./access";
import type { HealthKitDependencies } from "./nativeTypes";
import { UNITS } from "./objectTypes";
import { getStoreAttributes } from "./workoutMapping";
import type { StoredWorkout } from "./workoutQueries";

const NUMBERS_PER_SAMPLE = 3;
/** Unassociated samples that miss the workout's total by more are all-day data, not its own. */
const TOTAL_TOLERANCE_FRACTION = 0.02;

async function decodeSeries(
  bytes: Uint8Array,
  bounds: TimeRange | null,
  task: TaskContext,
): Promise<SampleSeries | null> {
  // The copy aligns the bytes for Float64Array.
  const numbers = new Float64Array(bytes.slice().buffer);
  const sampleCount = numbers.length / NUMBERS_PER_SAMPLE;
  const builder = createSeriesBuilder(sampleCount);
  await forEachChunk(task, sampleCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      // The library truncates the workout's own times in the same way.
      const startMs = Math.floor(numbers[index * NUMBERS_PER_SAMPLE]);
      const endMs = Math.floor(numbers[index * NUMBERS_PER_SAMPLE + 1]);
      if (bounds && (startMs < bounds.startMs || endMs > bounds.endMs)) continue;
      builder.append(startMs, endMs, numbers[index * NUMBERS_PER_SAMPLE + 2]);
    }
  });
  return sortSeries(builder.build(), task);
}

function getTotal(workout: Workout, type: SampleType): number | null {
  if (type === "distance") return workout.distanceM;
  return type === "energy" ? workout.energyKcal : null;
}

async function doesMatchTotal(
  series: SampleSeries,
  total: number | null,
  task: TaskContext,
): Promise<boolean> {
  if (!total) return true;
  return Math.abs((await sumSeries(series, task)) - total) <= total * TOTAL_TOLERANCE_FRACTION;
}

export async function readSamples(
  { healthKit, extras }: HealthKitDependencies,
  { workout, tag }: StoredWorkout,
  type: SampleType,
  task: TaskContext,
): Promise<SampleSeries | null> {
  if (tag && !tag.contents.includes(type)) return null;
  const typeIdentifier = findAvailableType(healthKit, getStoreAttributes(workout).nativeType, type);
  if (!typeIdentifier) return null;

  const query = { workoutUuid: workout.uuid, typeIdentifier, unit: UNITS[type] };
  const associatedBytes = await extras.readQuantitySeries({ ...query, scope: "workout" });
  const associated = await decodeSeries(associatedBytes, null, task);
  // This app's source also holds the copies that other jobs wrote, so it is never searched.
  if (associated || tag) return associated;

  const sourceBytes = await extras.readQuantitySeries({ ...query, scope: "source" });
  const unassociated = await decodeSeries(sourceBytes, workout, task);
  const isOwn = unassociated && (await doesMatchTotal(unassociated, getTotal(workout, type), task));
  return isOwn ? unassociated : null;
}
