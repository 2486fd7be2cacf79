import { forEachChunk, type TaskContext } from "../task";
import { computeStepDistanceM } from "./distance";
import type { Track } from "./model";
import { estimatePositiveMedian } from "./quantile";
import { findPresentIndexes, findSegmentStarts } from "./selection";

/**
 * The movement between consecutive points, so that records without a position are bridged.
 * Step `i` leads from point `i - 1` to point `i`; its values are NaN at the start of a segment.
 * In a track without positions, the records with a recorded distance serve as points.
 */
export interface Steps {
  track: Track;
  hasPositions: boolean;
  /** The record index of each point. */
  recordIndexes: Uint32Array;
  /** The first point of each segment that has one. */
  segmentStarts: number[];
  distanceM: Float64Array;
  /** NaN if either time is missing; negative where time runs backwards. */
  durationSec: Float64Array;
  /** NaN if time never advances. */
  medianIntervalSec: number;
  /** Of the steps with movement. NaN if there is none, or time never advances. */
  medianSpeedMps: number;
}

export function isSegmentStart(steps: Steps, pointIndex: number): boolean {
  return Number.isNaN(steps.distanceM[pointIndex]);
}

export async function measureSteps(track: Track, task: TaskContext): Promise<Steps> {
  const pointIndexes = await findPresentIndexes(track.latitude, task);
  const hasPositions = pointIndexes.length > 0;
  const recordIndexes = hasPositions
    ? pointIndexes
    : await findPresentIndexes(track.recordedDistanceM, task);
  const segmentStarts = await findSegmentStarts(track, recordIndexes, task);

  const distanceM = new Float64Array(recordIndexes.length).fill(NaN);
  const durationSec = distanceM.slice();
  const speedMps = distanceM.slice();
  let nextSegmentIndex = 0;
  await forEachChunk(task, recordIndexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (index === segmentStarts[nextSegmentIndex]) {
        nextSegmentIndex++;
        continue;
      }
      const fromIndex = recordIndexes[index - 1];
      const toIndex = recordIndexes[index];
      distanceM[index] = measureDistanceM(track, hasPositions, fromIndex, toIndex);
      durationSec[index] = (track.timeMs[toIndex] - track.timeMs[fromIndex]) / 1000;
      if (durationSec[index] > 0) speedMps[index] = distanceM[index] / durationSec[index];
    }
  });

  const medianIntervalSec = await estimatePositiveMedian(durationSec, task);
  const medianSpeedMps = await estimatePositiveMedian(speedMps, task);
  return {
    track,
    hasPositions,
    recordIndexes,
    segmentStarts,
    distanceM,
    durationSec,
    medianIntervalSec,
    medianSpeedMps,
  };
}

/** Between two records: by position, or by the recorded total, to which a reset adds nothing. */
export function measureDistanceM(
  track: Track,
  hasPositions: boolean,
  fromIndex: number,
  toIndex: number,
): number {
  if (hasPositions) return computeStepDistanceM(track, fromIndex, toIndex);
  return Math.max(0, track.recordedDistanceM[toIndex] - track.recordedDistanceM[fromIndex]);
}

/** False without times, and for an indoor recording whose distance stays at 0. */
export function hasSpeed(steps: Steps): boolean {
  return steps.hasPositions ? steps.medianIntervalSec > 0 : steps.medianSpeedMps > 0;
}

/** NaN counts as 0. */
export async function sumValues(values: Float64Array, task: TaskContext): Promise<number> {
  let sum = 0;
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) sum += values[index] || 0;
  });
  return sum;
}

/** Returns the running total of `values`, in which NaN counts as 0. */
export async function accumulateValues(
  values: Float64Array,
  task: TaskContext,
): Promise<Float64Array> {
  const totals = new Float64Array(values.length);
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      totals[index] = (totals[index - 1] ?? 0) + (values[index] || 0);
    }
  });
  return totals;
}
