import type { TimeRange } from "@/lib/ranges";
import { forEachChunk, type TaskContext } from "@/lib/task";
import { getRecordCount, type Track } from "@/lib/track/model";
import {
  SAMPLE_TYPES,
  type SampleSeries,
  type SampleType,
  type StoreCapabilities,
  type WorkoutDraft,
} from "@/lib/workout/model";

import { HealthError } from "./healthStore";

/** A store's own limits on a finite, non-negative sample. */
export type SampleValidator = (type: SampleType, value: number, durationMs: number) => boolean;

/** Rejects with "invalidDraft" where a store would raise a native exception or drop data. */
export async function validateDraft(
  draft: WorkoutDraft,
  capabilities: StoreCapabilities,
  isSampleValid: SampleValidator,
  task: TaskContext,
): Promise<void> {
  if (!(draft.startMs < draft.endMs)) {
    rejectDraft(`startMs ${draft.startMs} is not before endMs ${draft.endMs}.`);
  }
  validateRanges("pauses", draft.pauses, draft);
  validateRanges("laps", draft.laps, draft);
  if (draft.route) await validateRoute(draft.route, draft, capabilities.maxRoutePointCount, task);
  for (const type of SAMPLE_TYPES) {
    const series = draft.samples[type];
    if (!series) continue;
    if (!capabilities.sampleTypes.includes(type)) rejectDraft(`The store cannot take ${type}.`);
    await validateSeries(type, series, draft, isSampleValid, task);
  }
}

function rejectDraft(message: string): never {
  throw new HealthError("invalidDraft", message);
}

function validateRanges(name: string, ranges: TimeRange[], bounds: TimeRange): void {
  ranges.forEach(({ startMs, endMs }, index) => {
    const earliestMs = ranges[index - 1]?.endMs ?? bounds.startMs;
    if (!(earliestMs <= startMs && startMs < endMs && endMs <= bounds.endMs)) {
      rejectDraft(`${name}[${index}] is empty, out of order or outside the workout.`);
    }
  });
}

async function validateRoute(
  route: Track,
  bounds: TimeRange,
  maxPointCount: number | null,
  task: TaskContext,
): Promise<void> {
  const pointCount = getRecordCount(route);
  if (pointCount === 0 || pointCount > (maxPointCount ?? Infinity)) {
    rejectDraft(`route has ${pointCount} points; maxRoutePointCount is ${maxPointCount}.`);
  }
  const { latitude, longitude, timeMs } = route;
  await forEachChunk(task, pointCount, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (!(Math.abs(latitude[index]) <= 90 && Math.abs(longitude[index]) <= 180)) {
        rejectDraft(`Route point ${index} has no valid position.`);
      }
      const earliestMs = index === 0 ? bounds.startMs : timeMs[index - 1] + 1;
      if (!(earliestMs <= timeMs[index] && timeMs[index] < bounds.endMs)) {
        rejectDraft(`Route point ${index} is out of order or outside the workout.`);
      }
    }
  });
}

async function validateSeries(
  type: SampleType,
  { startMs, endMs, values }: SampleSeries,
  bounds: TimeRange,
  isSampleValid: SampleValidator,
  task: TaskContext,
): Promise<void> {
  if (values.length === 0) rejectDraft(`samples.${type} is empty.`);
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const value = values[index];
      const durationMs = endMs[index] - startMs[index];
      if (!(value >= 0 && value < Infinity && isSampleValid(type, value, durationMs))) {
        rejectDraft(`${type} sample ${index} has the value ${value} over ${durationMs} ms.`);
      }
      const earliestMs = index === 0 ? bounds.startMs : startMs[index - 1];
      const isInOrder = earliestMs <= startMs[index] && startMs[index] <= endMs[index];
      if (!(isInOrder && endMs[index] <= bounds.endMs)) {
        rejectDraft(`${type} sample ${index} is out of order or outside the workout.`);
      }
    }
  });
}
