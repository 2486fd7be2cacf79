import sortedIndexOf from "lodash/sortedIndexOf";

import type { TimeRange } from "../ranges";
import type { TaskContext } from "../task";
import { getRecordCount, type Track } from "../track/model";
import type { ActiveClock } from "../workout/activeClock";
import { filterRecords, selectPoints } from "./records";

export interface ClippedRoute {
  points: Track;
  clippedCount: number;
  pausedCount: number;
}

/** Keeps the points of `track`, which is sorted by time, in [startMs, endMs) and outside pauses. */
export async function clipRoute(
  track: Track,
  bounds: TimeRange,
  clock: ActiveClock,
  task: TaskContext,
): Promise<ClippedRoute> {
  const all = moveEndPointInside(await selectPoints(track, task), bounds.endMs);
  const isInBounds = (index: number): boolean =>
    all.timeMs[index] >= bounds.startMs && all.timeMs[index] < bounds.endMs;
  const inBounds = await filterRecords(all, isInBounds, task);
  const points = await filterRecords(
    inBounds,
    (index) => clock.isActive(inBounds.timeMs[index]),
    task,
  );
  return {
    points,
    clippedCount: getRecordCount(all) - getRecordCount(inBounds),
    pausedCount: getRecordCount(inBounds) - getRecordCount(points),
  };
}

/** Health Connect rejects a point at exactly `endMs`; 1 ms earlier, the finish is kept. */
function moveEndPointInside(points: Track, endMs: number): Track {
  const index = sortedIndexOf(points.timeMs, endMs);
  if (index < 0 || points.timeMs[index - 1] === endMs - 1) return points;
  const timeMs = points.timeMs.slice();
  timeMs[index] = endMs - 1;
  return { ...points, timeMs };
}
