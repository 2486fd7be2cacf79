import sortedLastIndex from "lodash/sortedLastIndex";

import { forEachChunk, type TaskContext } from "../task";
import { getRecordCount, type Track } from "../track/model";
import type { SampleSeries } from "./model";

/** Watches measure about every 5 s; a reading farther away says little about a point. */
const MAX_READING_DISTANCE_MS = 15_000;

/** Gives each record the nearest reading, or NaN where none is near. Nothing is interpolated. */
export async function joinHeartRate(
  route: Track,
  heartRate: SampleSeries | null | undefined,
  task: TaskContext,
): Promise<Track> {
  if (!heartRate) return route;
  const readings = new Float64Array(getRecordCount(route));
  await forEachChunk(task, readings.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      readings[index] = findNearestReading(heartRate, route.timeMs[index]);
    }
  });
  return { ...route, heartRate: readings };
}

function findNearestReading({ startMs, endMs, values }: SampleSeries, timeMs: number): number {
  const nextIndex = sortedLastIndex(startMs, timeMs);
  const sincePreviousMs = nextIndex > 0 ? timeMs - endMs[nextIndex - 1] : Infinity;
  const untilNextMs = nextIndex < values.length ? startMs[nextIndex] - timeMs : Infinity;
  const isNear = Math.min(sincePreviousMs, untilNextMs) <= MAX_READING_DISTANCE_MS;
  if (!isNear) return NaN;
  return values[sincePreviousMs <= untilNextMs ? nextIndex - 1 : nextIndex];
}
