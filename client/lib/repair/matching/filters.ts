import type { TaskContext } from "../../task";
import { computeColumn } from "../records";

/** Heart rate follows a change of effort like a first-order system with about this time constant. */
const HEART_RATE_TIME_CONSTANT_SEC = 35;

/** Replaces each value by the mean of the values within `radiusSec`. Missing values stay missing. */
export function smoothSignal(
  signal: Float64Array,
  radiusSec: number,
  task: TaskContext,
): Promise<Float64Array> {
  let sum = 0;
  let count = 0;
  const addValue = (index: number, weight: 1 | -1): void => {
    if (index < 0 || index >= signal.length || Number.isNaN(signal[index])) return;
    sum += weight * signal[index];
    count += weight;
  };
  for (let index = 0; index < radiusSec; index++) addValue(index, 1);
  const getMean = (index: number): number => {
    addValue(index + radiusSec, 1);
    addValue(index - radiusSec - 1, -1);
    return Number.isNaN(signal[index]) ? NaN : sum / count;
  };
  return computeColumn(signal.length, getMean, task);
}

/** Removes changes slower than `radiusSec`, such as warm-up and cardiac drift. */
export async function removeTrend(
  signal: Float64Array,
  radiusSec: number,
  task: TaskContext,
): Promise<Float64Array> {
  const trend = await smoothSignal(signal, radiusSec, task);
  return computeColumn(signal.length, (index) => signal[index] - trend[index], task);
}

/** Returns the course that heart rate would take under `power`. Missing power counts as rest. */
export function modelHeartRateResponse(
  power: Float64Array,
  task: TaskContext,
): Promise<Float64Array> {
  let response = 0;
  const advanceResponse = (index: number): number => {
    response += ((power[index] || 0) - response) / HEART_RATE_TIME_CONSTANT_SEC;
    return Number.isNaN(power[index]) ? NaN : response;
  };
  return computeColumn(power.length, advanceResponse, task);
}
