import maxBy from "lodash/maxBy";
import minBy from "lodash/minBy";

import { forEachChunk, type TaskContext } from "../task";
import { estimatePositiveMedian } from "../track/quantile";

/** About one bucket per two display points. */
export const BUCKET_COUNT = 150;
/** A value is a peak if no bucket within this many on either side exceeds it. */
const PEAK_RADIUS = 6;
/** A gap narrower than this many buckets would only fray the line. */
const MIN_GAP_BUCKETS = 1.5;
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
  firstIndex: number;
  minIndex: number;
  maxIndex: number;
  sum: number;
  count: number;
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

function createBucket(index: number): Bucket {
  return {
    firstIndex: index,
    minIndex: index,
    maxIndex: index,
    sum: 0,
    count: 0,
    startX: Infinity,
    endX: 0,
  };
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
      buckets[bucketIndex] ??= createBucket(index);
      const bucket = buckets[bucketIndex];
      if (values[index] < values[bucket.minIndex]) bucket.minIndex = index;
      if (values[index] > values[bucket.maxIndex]) bucket.maxIndex = index;
      bucket.sum += values[index];
      bucket.count++;
      bucket.startX = Math.min(bucket.startX, x[index]);
      bucket.endX = Math.max(bucket.endX, x[index]);
    }
  });
  return buckets.filter((bucket) => bucket !== null);
}

/** Returns the bucket's peak and trough if it has either, and otherwise its mean. */
function getBucketPoints(
  { x, values }: ChartColumns,
  buckets: Bucket[],
  position: number,
): ChartPoint[] {
  const { firstIndex, minIndex, maxIndex, sum, count } = buckets[position];
  const neighbors = buckets.slice(Math.max(0, position - PEAK_RADIUS), position + PEAK_RADIUS + 1);
  const extremeIndexes = new Set<number>();
  if (maxBy(neighbors, (bucket) => values[bucket.maxIndex]) === buckets[position]) {
    extremeIndexes.add(maxIndex);
  }
  if (minBy(neighbors, (bucket) => values[bucket.minIndex]) === buckets[position]) {
    extremeIndexes.add(minIndex);
  }
  if (extremeIndexes.size === 0) {
    return [{ x: x[firstIndex], value: sum / count, recordIndex: firstIndex }];
  }
  return [...extremeIndexes]
    .map((index) => ({ x: x[index], value: values[index], recordIndex: index }))
    .sort((first, second) => first.x - second.x);
}

/**
 * Returns the lines between gaps, ascending by `x` within [0, `axisLength`]. Noise is averaged,
 * and peaks keep their recorded value. `axisLength` must be positive.
 */
export async function downsampleColumns(
  columns: ChartColumns,
  axisLength: number,
  minGapLength: number,
  task: TaskContext,
): Promise<ChartPoint[][]> {
  const buckets = await fillBuckets(columns, axisLength, task);
  if (buckets.length === 0) return [];
  const gapLength = getGapLength(
    Math.max(minGapLength, (axisLength / BUCKET_COUNT) * MIN_GAP_BUCKETS),
    await findMedianStep(columns, task),
  );
  const lines: ChartPoint[][] = [];
  buckets.forEach(({ startX }, position) => {
    if (position === 0 || startX - buckets[position - 1].endX > gapLength) lines.push([]);
    lines[lines.length - 1].push(...getBucketPoints(columns, buckets, position));
  });
  return lines;
}
