import { forEachChunk, type TaskContext } from "../task";
import { estimatePositiveMedian } from "../track/quantile";

/** Each bucket contributes its minimum and maximum, so about one point per display point. */
export const BUCKET_COUNT = 150;
/** A step is a gap when it is this many times longer than the median step. */
const GAP_MEDIAN_FACTOR = 5;
/** A step of up to this length is sparse recording, not a gap. */
export const MIN_GAP_SEC = 30;

export interface ChartPoint {
  /** Seconds or meters from the start of the axis. */
  x: number;
  value: number;
  recordIndex: number;
}

/** Columns of equal length in any order. A record with NaN in either is skipped. */
export interface ChartColumns {
  x: Float64Array;
  values: Float64Array;
}

interface Bucket {
  minIndex: number;
  maxIndex: number;
  startX: number;
  endX: number;
}

/** Returns the step above which two records are not connected. `medianStep` may be NaN. */
export function getGapLength(minGapLength: number, medianStep: number): number {
  return Math.max(minGapLength, GAP_MEDIAN_FACTOR * medianStep || 0);
}

async function findMedianStep({ x, values }: ChartColumns, task: TaskContext): Promise<number> {
  const steps = new Float64Array(x.length);
  let previousX = NaN;
  await forEachChunk(task, x.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (Number.isNaN(x[index] + values[index])) continue;
      steps[index] = x[index] - previousX;
      previousX = x[index];
    }
  });
  return estimatePositiveMedian(steps, task);
}

async function fillBuckets(
  { x, values }: ChartColumns,
  axisLength: number,
  task: TaskContext,
): Promise<Bucket[]> {
  const buckets = new Array<Bucket | null>(BUCKET_COUNT + 1).fill(null);
  await forEachChunk(task, x.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (!(x[index] >= 0 && x[index] <= axisLength) || Number.isNaN(values[index])) continue;
      const bucketIndex = Math.round((x[index] / axisLength) * BUCKET_COUNT);
      buckets[bucketIndex] ??= { minIndex: index, maxIndex: index, startX: Infinity, endX: 0 };
      const bucket = buckets[bucketIndex];
      if (values[index] < values[bucket.minIndex]) bucket.minIndex = index;
      if (values[index] >= values[bucket.maxIndex]) bucket.maxIndex = index;
      bucket.startX = Math.min(bucket.startX, x[index]);
      bucket.endX = Math.max(bucket.endX, x[index]);
    }
  });
  return buckets.filter((bucket) => bucket !== null);
}

/**
 * Returns the lines between gaps, ascending by `x` within [0, `axisLength`]. Every local extreme
 * that a screen can resolve is kept. `axisLength` must be positive.
 */
export async function downsample(
  columns: ChartColumns,
  axisLength: number,
  minGapLength: number,
  task: TaskContext,
): Promise<ChartPoint[][]> {
  const { x, values } = columns;
  const minVisibleLength = axisLength / BUCKET_COUNT / 2;
  const gapLength = getGapLength(
    Math.max(minGapLength, minVisibleLength),
    await findMedianStep(columns, task),
  );
  const lines: ChartPoint[][] = [];
  let previousEndX = -Infinity;
  for (const { minIndex, maxIndex, startX, endX } of await fillBuckets(columns, axisLength, task)) {
    if (startX - previousEndX > gapLength) lines.push([]);
    previousEndX = endX;
    const indexes = [...new Set([minIndex, maxIndex])].sort(
      (first, second) => x[first] - x[second],
    );
    for (const index of indexes) {
      lines[lines.length - 1].push({ x: x[index], value: values[index], recordIndex: index });
    }
  }
  return lines;
}
