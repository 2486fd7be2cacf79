import type { TaskContext } from "../../task";
import { computeColumn } from "../records";

/** Heart rate follows a change of effort like a first-order system with about this time constant. */
const HEART_RATE_TIME_CONSTANT_SEC = 35;
/** The delay before it starts to, plus the averaging of a heart-rate sensor. */
const HEART_RATE_DELAY_SEC = 10;
/** The time scale of the changes that are compared. */
const CHANGE_RADIUS_SEC = 16;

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

/**
 * Returns the change around each second, which is free of sensor bias and drift. The square root
 * keeps one large change, such as the warm-up that every workout has, from deciding a match alone.
 */
export async function extractChanges(
  signal: Float64Array,
  task: TaskContext,
): Promise<Float64Array> {
  const means = await smoothSignal(signal, CHANGE_RADIUS_SEC / 2, task);
  const getChange = (index: number): number => {
    if (index < CHANGE_RADIUS_SEC || index + CHANGE_RADIUS_SEC >= means.length) return NaN;
    const change = means[index + CHANGE_RADIUS_SEC] - means[index - CHANGE_RADIUS_SEC];
    return Math.sign(change) * Math.sqrt(Math.abs(change));
  };
  return computeColumn(signal.length, getChange, task);
}

/** Returns the course that heart rate would take under `power`. Missing power counts as rest. */
export function modelHeartRateResponse(
  power: Float64Array,
  task: TaskContext,
): Promise<Float64Array> {
  let response = 0;
  const advanceResponse = (index: number): number => {
    const delayedPower = power[Math.max(0, index - HEART_RATE_DELAY_SEC)] || 0;
    response += (delayedPower - response) / HEART_RATE_TIME_CONSTANT_SEC;
    return Number.isNaN(power[index]) ? NaN : response;
  };
  return computeColumn(power.length, advanceResponse, task);
}
