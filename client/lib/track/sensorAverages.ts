import { forEachChunk, type TaskContext } from "../task";
import type { Steps } from "./steps";

/** A longer interval is a pause, which a reading does not stand for. */
const MAX_READING_INTERVAL_SEC = 10;
const MAX_READING_INTERVAL_RATIO = 5;

export interface SensorSummary {
  readingCount: number;
  average: number | null;
}

/**
 * Averages a sensor column over time: a reading is weighted by the interval since the previous
 * one. Devices count zeros in average power, but not in average cadence or heart rate.
 */
export async function summarizeSensor(
  steps: Steps,
  column: "heartRate" | "cadence" | "power",
  task: TaskContext,
): Promise<SensorSummary> {
  const { timeMs, [column]: values } = steps.track;
  const typicalSec = steps.medianIntervalSec || 1;
  const maxSec = Math.max(MAX_READING_INTERVAL_SEC, MAX_READING_INTERVAL_RATIO * typicalSec);
  const includesZeros = column === "power";
  let readingCount = 0;
  let weightedSum = 0;
  let totalSec = 0;
  let previousMs = NaN;

  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      const value = values[index];
      if (Number.isNaN(value)) continue;
      readingCount++;
      const intervalSec = (timeMs[index] - previousMs) / 1000;
      previousMs = timeMs[index];
      if (value === 0 && !includesZeros) continue;
      const weightSec = intervalSec > 0 && intervalSec <= maxSec ? intervalSec : typicalSec;
      weightedSum += value * weightSec;
      totalSec += weightSec;
    }
  });
  return { readingCount, average: totalSec > 0 ? weightedSum / totalSec : null };
}
