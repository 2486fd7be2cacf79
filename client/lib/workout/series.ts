import type { TimeRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import type { SampleSeries } from "./model";

export interface SeriesBuilder {
  append(startMs: number, endMs: number, value: number): void;
  /** Returns undefined if nothing was appended, as WorkoutSamples has no empty series. */
  build(): SampleSeries | undefined;
}

/** `capacity` is an upper bound of the number of samples. */
export function createSeriesBuilder(capacity: number): SeriesBuilder {
  const startTimesMs = new Float64Array(capacity);
  const endTimesMs = new Float64Array(capacity);
  const values = new Float64Array(capacity);
  let count = 0;
  return {
    append(startMs, endMs, value) {
      startTimesMs[count] = startMs;
      endTimesMs[count] = endMs;
      values[count++] = value;
    },
    build() {
      if (count === 0) return undefined;
      return {
        startMs: startTimesMs.slice(0, count),
        endMs: endTimesMs.slice(0, count),
        values: values.slice(0, count),
      };
    },
  };
}

export function getSampleCount(series: SampleSeries | undefined): number {
  return series?.values.length ?? 0;
}

export async function forEachSample(
  series: SampleSeries | undefined,
  visitSample: SeriesBuilder["append"],
  task: TaskContext,
): Promise<void> {
  if (!series) return;
  const { startMs, endMs, values } = series;
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      visitSample(startMs[index], endMs[index], values[index]);
    }
  });
}

export async function sumSeries(
  series: SampleSeries | undefined,
  task: TaskContext,
): Promise<number> {
  let sum = 0;
  await forEachSample(series, (_startMs, _endMs, value) => (sum += value), task);
  return sum;
}

/** Omits the samples for which `mapValue` returns NaN or an infinite value. */
export async function mapSeries(
  series: SampleSeries | undefined,
  mapValue: (value: number, durationMs: number) => number,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  const builder = createSeriesBuilder(getSampleCount(series));
  const appendMapped: SeriesBuilder["append"] = (startMs, endMs, value) => {
    const mappedValue = mapValue(value, endMs - startMs);
    if (Number.isFinite(mappedValue)) builder.append(startMs, endMs, mappedValue);
  };
  await forEachSample(series, appendMapped, task);
  return builder.build();
}

/** Converts the amounts of a cumulative series to amounts per `periodMs`. */
export function convertToRate(
  series: SampleSeries | undefined,
  periodMs: number,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  return mapSeries(series, (value, durationMs) => (value * periodMs) / durationMs, task);
}

/** Shortens the samples that cross `bounds` without changing their values, and omits the rest. */
export async function clipSeries(
  series: SampleSeries | undefined,
  bounds: TimeRange,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  const builder = createSeriesBuilder(getSampleCount(series));
  const appendClipped: SeriesBuilder["append"] = (startMs, endMs, value) => {
    const clippedStartMs = Math.max(startMs, bounds.startMs);
    const clippedEndMs = Math.min(endMs, bounds.endMs);
    const isInside =
      startMs === endMs ? clippedStartMs === clippedEndMs : clippedStartMs < clippedEndMs;
    if (isInside) builder.append(clippedStartMs, clippedEndMs, value);
  };
  await forEachSample(series, appendClipped, task);
  return builder.build();
}

/** Like `clipSeries`, but a shortened sample keeps only its share of an integer count. */
export async function clipCounts(
  series: SampleSeries | undefined,
  bounds: TimeRange,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  const builder = createSeriesBuilder(getSampleCount(series));
  const appendShare: SeriesBuilder["append"] = (startMs, endMs, count) => {
    const clippedStartMs = Math.max(startMs, bounds.startMs);
    const clippedEndMs = Math.min(endMs, bounds.endMs);
    if (clippedStartMs > clippedEndMs) return;
    const fraction = startMs === endMs ? 1 : (clippedEndMs - clippedStartMs) / (endMs - startMs);
    const share = Math.round(count * fraction);
    if (share > 0) builder.append(clippedStartMs, clippedEndMs, share);
  };
  await forEachSample(series, appendShare, task);
  return builder.build();
}

/** `parts` are in time order. */
export async function concatSeries(
  parts: (SampleSeries | undefined)[],
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  const builder = createSeriesBuilder(parts.reduce((sum, part) => sum + getSampleCount(part), 0));
  for (const part of parts) await forEachSample(part, builder.append, task);
  return builder.build();
}
