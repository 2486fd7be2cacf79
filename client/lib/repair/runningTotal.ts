import sortedLastIndex from "lodash/sortedLastIndex";

import type { TimeRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import type { ActiveClock } from "../workout/activeClock";
import type { SampleSeries } from "../workout/model";
import { createSeriesBuilder } from "../workout/series";
import { computeColumn } from "./records";

/** Short enough for splits and pace charts, and a tenth of the writes of one sample a second. */
const SAMPLE_DURATION_MS = 10_000;
/** Samples get longer in a workout of more than about five days. */
const MAX_SAMPLE_COUNT = 50_000;
/** Each sample needs a binary search. */
const SAMPLE_CHUNK_SIZE = 512;

/** An amount, such as distance, against active time. Both columns are non-decreasing. */
export interface RunningTotal {
  activeMs: Float64Array;
  totals: Float64Array;
}

/** Interpolates linearly over the non-decreasing `inputs`, and holds the values at their ends. */
export function interpolateValue(
  inputs: Float64Array,
  outputs: Float64Array,
  input: number,
): number {
  const nextIndex = sortedLastIndex(inputs, input);
  if (nextIndex === 0) return outputs[0];
  const index = nextIndex - 1;
  if (nextIndex === inputs.length) return outputs[index];
  const fraction = (input - inputs[index]) / (inputs[nextIndex] - inputs[index]);
  return outputs[index] + fraction * (outputs[nextIndex] - outputs[index]);
}

/**
 * Sums `getStepAmount(index)`, the amount between `timeMs[index - 1]` and `timeMs[index]`. A step
 * that spans a pause counts no more than the previous step's rate gives for its active time.
 */
export async function accumulateSteps(
  timeMs: Float64Array,
  getStepAmount: (index: number) => number,
  clock: ActiveClock,
  task: TaskContext,
): Promise<RunningTotal> {
  const activeMs = await computeColumn(
    timeMs.length,
    (index) => clock.toActiveMs(timeMs[index]),
    task,
  );
  let total = 0;
  let amountPerMs = 0;
  const addStep = (index: number): number => {
    if (index === 0) return total;
    const amount = getStepAmount(index);
    const stepActiveMs = activeMs[index] - activeMs[index - 1];
    const spansPause = timeMs[index] - timeMs[index - 1] - stepActiveMs >= 1;
    if (spansPause) return (total += Math.min(amount, amountPerMs * stepActiveMs));
    amountPerMs = amount / stepActiveMs;
    return (total += amount);
  };
  return { activeMs, totals: await computeColumn(timeMs.length, addStep, task) };
}

/** Treats the amount of each sample of a cumulative series as spread evenly over its interval. */
export async function accumulateSamples(
  { startMs, endMs, values }: SampleSeries,
  clock: ActiveClock,
  task: TaskContext,
): Promise<RunningTotal> {
  const activeMs = new Float64Array(2 * values.length);
  const totals = new Float64Array(2 * values.length);
  let latestMs = 0;
  let total = 0;
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      activeMs[2 * index] = latestMs = Math.max(latestMs, clock.toActiveMs(startMs[index]));
      totals[2 * index] = total;
      activeMs[2 * index + 1] = latestMs = Math.max(latestMs, clock.toActiveMs(endMs[index]));
      totals[2 * index + 1] = total += values[index];
    }
  });
  return { activeMs, totals };
}

export interface Sampling {
  /** Active intervals of `clock`, or parts of them. */
  intervals: TimeRange[];
  clock: ActiveClock;
  /** Makes every value an integer, without accumulating rounding errors. */
  shouldRound?: boolean;
}

/** Returns the increase of a running total as samples. Time without an increase gets no sample. */
export async function sampleRunningTotal(
  { activeMs, totals }: RunningTotal,
  { intervals, clock, shouldRound }: Sampling,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  const getTotal = (timeMs: number): number => {
    const total = interpolateValue(activeMs, totals, clock.toActiveMs(timeMs));
    return shouldRound ? Math.round(total) : total;
  };
  const durationMs = Math.max(SAMPLE_DURATION_MS, Math.ceil(clock.durationMs / MAX_SAMPLE_COUNT));
  const builder = createSeriesBuilder(Math.ceil(clock.durationMs / durationMs) + intervals.length);
  for (const interval of intervals) {
    const sampleCount = Math.ceil((interval.endMs - interval.startMs) / durationMs);
    let startTotal = getTotal(interval.startMs);
    const appendSamples = (startIndex: number, endIndex: number): void => {
      for (let index = startIndex; index < endIndex; index++) {
        const startMs = interval.startMs + index * durationMs;
        const endMs = Math.min(startMs + durationMs, interval.endMs);
        const endTotal = getTotal(endMs);
        if (endTotal > startTotal) builder.append(startMs, endMs, endTotal - startTotal);
        startTotal = endTotal;
      }
    };
    await forEachChunk(task, sampleCount, appendSamples, SAMPLE_CHUNK_SIZE);
  }
  return builder.build();
}
