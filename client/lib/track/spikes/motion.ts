import { computeEastM, computeNorthM } from "../distance";
import { getQuantile } from "../quantile";
import type { Steps } from "../steps";

/** Steps on each side that give the local speed. */
const SPEED_WINDOW_RADIUS = 10;
const LOCAL_SPEED_QUANTILE = 0.75;
const MAX_LOCAL_TO_MEDIAN_SPEED_RATIO = 3;
/** Steps on each side whose velocity a step may continue. */
const VELOCITY_WINDOW_RADIUS = 2;
/** A faster neighbour is itself a suspect, and predicts nothing. */
const MAX_NEIGHBOUR_SPEED_RATIO = 2;
/** A step this much longer than the median interval may contain a stop. */
const MIN_STOP_INTERVAL_RATIO = 3;

export interface Vector {
  eastM: number;
  northM: number;
}

export const ZERO_VECTOR: Vector = { eastM: 0, northM: 0 };

export function getLengthM(vector: Vector): number {
  return Math.hypot(vector.eastM, vector.northM);
}

function addVectors(first: Vector, second: Vector, secondScale: number = 1): Vector {
  return {
    eastM: first.eastM + second.eastM * secondScale,
    northM: first.northM + second.northM * secondScale,
  };
}

/** A missing, duplicate or backwards time counts as the median interval, or as 1 s without one. */
export function getIntervalSec(steps: Steps, index: number): number {
  const durationSec = steps.durationSec[index];
  return durationSec > 0 ? durationSec : steps.medianIntervalSec || 1;
}

export function mayContainStop(steps: Steps, index: number): boolean {
  return steps.durationSec[index] > MIN_STOP_INTERVAL_RATIO * steps.medianIntervalSec;
}

/** NaN at the start of a segment and outside the track. */
export function getSpeedMps(steps: Steps, index: number): number {
  return steps.distanceM[index] / getIntervalSec(steps, index);
}

/**
 * The speed that the athlete reaches around step `index`. An upper quantile allows for stop-and-go
 * movement; the median caps it where a scattered burst fills much of the window.
 */
export function getLocalSpeedMps(steps: Steps, index: number): number {
  const speedsMps = new Float64Array(2 * SPEED_WINDOW_RADIUS + 1);
  let count = 0;
  for (let other = index - SPEED_WINDOW_RADIUS; other <= index + SPEED_WINDOW_RADIUS; other++) {
    const speedMps = getSpeedMps(steps, other);
    if (speedMps >= 0) speedsMps[count++] = speedMps;
  }
  const sortedMps = speedsMps.subarray(0, count).sort();
  return Math.min(
    getQuantile(sortedMps, LOCAL_SPEED_QUANTILE),
    MAX_LOCAL_TO_MEDIAN_SPEED_RATIO * getQuantile(sortedMps, 0.5),
  );
}

function getStepVector({ track, recordIndexes }: Steps, index: number): Vector {
  const { latitude, longitude } = track;
  const fromIndex = recordIndexes[index - 1];
  const toIndex = recordIndexes[index];
  const middleLatitude = (latitude[fromIndex] + latitude[toIndex]) / 2;
  return {
    eastM: computeEastM(longitude[toIndex], longitude[fromIndex], middleLatitude),
    northM: computeNorthM(latitude[toIndex], latitude[fromIndex]),
  };
}

/**
 * Adds to `offset` the part of step `index` that the athlete's movement does not explain. The
 * athlete kept the velocity of a nearby step, or stopped, whichever leaves the smallest sum.
 */
export function addResidual(steps: Steps, index: number, offset: Vector, speedMps: number): Vector {
  const sum = addVectors(offset, getStepVector(steps, index));
  const intervalSec = getIntervalSec(steps, index);
  let smallest = mayContainStop(steps, index) ? sum : null;
  for (
    let other = index - VELOCITY_WINDOW_RADIUS;
    other <= index + VELOCITY_WINDOW_RADIUS;
    other++
  ) {
    if (other === index || !(getSpeedMps(steps, other) <= MAX_NEIGHBOUR_SPEED_RATIO * speedMps))
      continue;
    const candidate = addVectors(
      sum,
      getStepVector(steps, other),
      -intervalSec / getIntervalSec(steps, other),
    );
    if (!smallest || getLengthM(candidate) < getLengthM(smallest)) smallest = candidate;
  }
  return smallest ?? sum;
}
