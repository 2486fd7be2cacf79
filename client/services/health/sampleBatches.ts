import type { TaskContext } from "@/lib/task";
import {
  SAMPLE_TYPES,
  type SampleSeries,
  type SampleType,
  type WorkoutSamples,
} from "@/lib/workout/model";

export interface SampleBatch extends SampleSeries {
  type: SampleType;
  /** Of the batch's first sample, within its series. */
  startIndex: number;
}

/** Awaits `writeBatch` for each batch in turn, reporting progress and checking for cancellation. */
export async function writeSampleBatches(
  samples: WorkoutSamples,
  batchSize: number,
  writeBatch: (batch: SampleBatch) => Promise<unknown>,
  task: TaskContext,
): Promise<void> {
  const batches = SAMPLE_TYPES.flatMap((type) => splitSeries(type, samples[type], batchSize));
  for (const [batchIndex, batch] of batches.entries()) {
    await task.yieldIfDue();
    await writeBatch(batch);
    task.reportProgress((batchIndex + 1) / batches.length);
  }
}

function splitSeries(
  type: SampleType,
  series: SampleSeries | undefined,
  batchSize: number,
): SampleBatch[] {
  if (!series) return [];
  return Array.from({ length: Math.ceil(series.values.length / batchSize) }, (_, batchIndex) => {
    const startIndex = batchIndex * batchSize;
    return {
      type,
      startIndex,
      startMs: series.startMs.subarray(startIndex, startIndex + batchSize),
      endMs: series.endMs.subarray(startIndex, startIndex + batchSize),
      values: series.values.subarray(startIndex, startIndex + batchSize),
    };
  });
}
