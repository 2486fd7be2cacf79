import type { TimeRange } from "@/lib/ranges";
import { forEachChunk, type TaskContext } from "@/lib/task";
import type { SampleSeries, SampleType, Workout } from "@/lib/workout/model";

import { createSampleCollector, sumValues } from "../sampleCollector";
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
  const collector = createSampleCollector();
  await forEachChunk(task, numbers.length / NUMBERS_PER_SAMPLE, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      // The library truncates the workout's own times in the same way.
      const startMs = Math.floor(numbers[index * NUMBERS_PER_SAMPLE]);
      const endMs = Math.floor(numbers[index * NUMBERS_PER_SAMPLE + 1]);
      if (bounds && (startMs < bounds.startMs || endMs > bounds.endMs)) continue;
      collector.add(startMs, endMs, numbers[index * NUMBERS_PER_SAMPLE + 2]);
    }
  });
  return collector.toSeries(task);
}

function getTotal(workout: Workout, type: SampleType): number | null {
  if (type === "distance") return workout.distanceM;
  return type === "energy" ? workout.energyKcal : null;
}

/** Many apps save a total without samples. One sample then carries it into the replacement. */
async function reconcileWithTotal(
  series: SampleSeries | null,
  workout: Workout,
  type: SampleType,
  task: TaskContext,
): Promise<SampleSeries | null> {
  const total = getTotal(workout, type);
  if (!total) return series;
  const sum = series ? await sumValues(series, task) : 0;
  if (Math.abs(sum - total) <= total * TOTAL_TOLERANCE_FRACTION) return series;
  return {
    startMs: Float64Array.of(workout.startMs),
    endMs: Float64Array.of(workout.endMs),
    values: Float64Array.of(total),
  };
}

export async function readSamples(
  { healthKit, extras }: HealthKitDependencies,
  { workout, tag }: StoredWorkout,
  type: SampleType,
  task: TaskContext,
): Promise<SampleSeries | null> {
  if (tag && !tag.contents.includes(type)) return null;
  const typeIdentifier = findAvailableType(healthKit, getStoreAttributes(workout).nativeType, type);
  if (!typeIdentifier) return reconcileWithTotal(null, workout, type, task);

  const query = { workoutUuid: workout.uuid, typeIdentifier, unit: UNITS[type] };
  const associatedBytes = await extras.readQuantitySeries({ ...query, scope: "workout" });
  const associated = await decodeSeries(associatedBytes, null, task);
  // This app's source also holds the copies that other jobs wrote, so it is never searched.
  if (associated || tag) return associated;

  const sourceBytes = await extras.readQuantitySeries({ ...query, scope: "source" });
  return reconcileWithTotal(await decodeSeries(sourceBytes, workout, task), workout, type, task);
}
