import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "../../track/distance";
import { MAX_OFFSET_SEC } from "../types";

/** One wrong stretch must not outweigh the rest of the route. */
const MAX_POSITION_ERROR_M = 150;
/** Below this a signal is constant, and what remains is rounding error. */
const MIN_VARIANCE = 1e-6;

/** How well two signals agree at one offset. */
export interface Fit {
  /** The unexplained variance: 0 for a perfect match, 1 for none. */
  residual: number;
  overlapSec: number;
}

/** Compares the signals at no more than `sampleCount` evenly spaced seconds. */
export type MeasureFit = (offsetSec: number, sampleCount: number) => Fit;

export interface FitMeasures {
  /** Tells a match from chance among all offsets. */
  measureRobustFit: MeasureFit;
  /** Locates a match to the second. */
  measurePreciseFit: MeasureFit;
}

/**
 * Signals have one value a second. The file's starts MAX_OFFSET_SEC before the workout's and ends
 * as much after it, so that every offset has a counterpart for each of the workout's values.
 */
export function createCorrelationFit(file: Float64Array, workout: Float64Array): MeasureFit {
  return (offsetSec, sampleCount) => {
    const strideSec = Math.ceil(workout.length / sampleCount);
    const shift = MAX_OFFSET_SEC - offsetSec;
    let count = 0;
    let fileSum = 0;
    let workoutSum = 0;
    let fileSquares = 0;
    let workoutSquares = 0;
    let products = 0;
    for (let index = 0; index < workout.length; index += strideSec) {
      const fileValue = file[index + shift];
      const workoutValue = workout[index];
      const product = fileValue * workoutValue;
      if (Number.isNaN(product)) continue;
      count++;
      fileSum += fileValue;
      workoutSum += workoutValue;
      fileSquares += fileValue * fileValue;
      workoutSquares += workoutValue * workoutValue;
      products += product;
    }
    const covariance = products - (fileSum * workoutSum) / count;
    const fileVariance = fileSquares - fileSum ** 2 / count;
    const workoutVariance = workoutSquares - workoutSum ** 2 / count;
    const isCorrelated =
      covariance > 0 && Math.min(fileVariance, workoutVariance) > MIN_VARIANCE * count;
    const residual = isCorrelated ? 1 - covariance ** 2 / (fileVariance * workoutVariance) : 1;
    return { residual: Math.max(0, residual), overlapSec: count * strideSec };
  };
}

export interface PositionSignal {
  latitude: Float64Array;
  /** Relative to a longitude that both signals share. */
  longitude: Float64Array;
}

/** The residual is the mean distance as a fraction of MAX_POSITION_ERROR_M, squared. */
export function createPositionFit(
  file: PositionSignal,
  workout: PositionSignal,
  originLatitude: number,
): MeasureFit {
  const longitudeScale = Math.cos(originLatitude * RADIANS_PER_DEGREE);
  const maxErrorDegrees = MAX_POSITION_ERROR_M / METERS_PER_DEGREE;
  return (offsetSec, sampleCount) => {
    const strideSec = Math.ceil(workout.latitude.length / sampleCount);
    const shift = MAX_OFFSET_SEC - offsetSec;
    let count = 0;
    let errorSum = 0;
    for (let index = 0; index < workout.latitude.length; index += strideSec) {
      const north = file.latitude[index + shift] - workout.latitude[index];
      if (Number.isNaN(north)) continue;
      const east = (file.longitude[index + shift] - workout.longitude[index]) * longitudeScale;
      count++;
      errorSum += Math.min(maxErrorDegrees, Math.sqrt(north * north + east * east));
    }
    const residual = count > 0 ? (errorSum / count / maxErrorDegrees) ** 2 : 1;
    return { residual, overlapSec: count * strideSec };
  };
}
