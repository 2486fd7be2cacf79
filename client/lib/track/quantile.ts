import { forEachChunk, type TaskContext } from "../task";

/** Bounds the sort, which cannot yield. */
const MAX_SAMPLE_COUNT = 2000;

/** The lower quantile of ascending `sortedValues`; NaN if it is empty. */
export function getQuantile(sortedValues: Float64Array, fraction: number): number {
  if (sortedValues.length === 0) return NaN;
  return sortedValues[Math.floor((sortedValues.length - 1) * fraction)];
}

/** Returns an evenly spaced sample of the positive `values`, in ascending order. */
export async function samplePositiveValues(
  values: Float64Array,
  task: TaskContext,
): Promise<Float64Array> {
  const positiveValues = new Float64Array(values.length);
  let count = 0;
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (values[index] > 0) positiveValues[count++] = values[index];
    }
  });
  const sampleCount = Math.min(count, MAX_SAMPLE_COUNT);
  return new Float64Array(sampleCount)
    .map((_, index) => positiveValues[Math.floor((index * count) / sampleCount)])
    .sort();
}

/** The median of the positive `values`; NaN if there is none. */
export async function estimatePositiveMedian(
  values: Float64Array,
  task: TaskContext,
): Promise<number> {
  return getQuantile(await samplePositiveValues(values, task), 0.5);
}
