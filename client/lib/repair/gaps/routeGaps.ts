import sortedUniqBy from "lodash/sortedUniqBy";

import { getDurationSec, type TimeRange } from "../../ranges";
import type { TaskContext } from "../../task";
import { findGaps, MAX_UNRECORDED_END_SEC } from "../../track/gaps";
import { getRecordCount, type ActivityType, type Track } from "../../track/model";
import type { ActiveClock } from "../../workout/activeClock";

/** A shorter gap is normal for sparse recording, or for the first fix after a start or pause. */
const MIN_GAP_SEC = 30;

/** Active time without route points. The time range is in active time. */
export interface RouteGap extends TimeRange {
  /** The last point before the gap; null for a missing start. */
  fromIndex: number | null;
  /** The first point after the gap; null for a missing end. */
  toIndex: number | null;
  /** False where only a file can tell whether the athlete stood still or moved. */
  isSignalLoss: boolean;
}

/** `points` is sorted by time, and every record has a position. */
export async function findRouteGaps(
  points: Track,
  activityType: ActivityType,
  clock: ActiveClock,
  task: TaskContext,
): Promise<RouteGap[]> {
  if (getRecordCount(points) === 0) return [];
  const getActiveMs = (index: number): number => clock.toActiveMs(points.timeMs[index]);
  const timeGaps = (await findGaps(points, activityType, task)).filter(
    ({ cause }) => cause === "signalLoss" || cause === "stop",
  );
  const innerGaps = sortedUniqBy(timeGaps, (gap) => gap.fromIndex).map(
    ({ fromIndex, toIndex, cause }): RouteGap => ({
      startMs: getActiveMs(fromIndex),
      endMs: getActiveMs(toIndex),
      fromIndex,
      toIndex,
      isSignalLoss: cause === "signalLoss",
    }),
  );
  const lastIndex = getRecordCount(points) - 1;
  const missingStart = createEndGap({
    startMs: 0,
    endMs: getActiveMs(0),
    fromIndex: null,
    toIndex: 0,
  });
  const missingEnd = createEndGap({
    startMs: getActiveMs(lastIndex),
    endMs: clock.durationMs,
    fromIndex: lastIndex,
    toIndex: null,
  });
  return [missingStart, innerGaps, missingEnd]
    .flat()
    .filter((gap) => getDurationSec(gap) > MIN_GAP_SEC);
}

export async function countSignalLosses(
  points: Track,
  activityType: ActivityType,
  clock: ActiveClock,
  task: TaskContext,
): Promise<number> {
  const gaps = await findRouteGaps(points, activityType, clock, task);
  return gaps.filter((gap) => gap.isSignalLoss).length;
}

function createEndGap(gap: Omit<RouteGap, "isSignalLoss">): RouteGap {
  return { ...gap, isSignalLoss: getDurationSec(gap) > MAX_UNRECORDED_END_SEC };
}
