import sortedUniqBy from "lodash/sortedUniqBy";

import type { TimeRange } from "../../ranges";
import type { TaskContext } from "../../task";
import { findGaps } from "../../track/gaps";
import { getRecordCount, type ActivityType, type Track } from "../../track/model";
import type { ActiveClock } from "../../workout/activeClock";

/** A shorter gap is normal for sparse recording, or for the first fix after a start or pause. */
export const MIN_GAP_MS = 30_000;

/** Active time without route points. The time range is in active time. */
export interface RouteGap extends TimeRange {
  /** The last point before the gap; null for a missing start. */
  fromIndex: number | null;
  /** The first point after the gap; null for a missing end. */
  toIndex: number | null;
  /** False where the route resumes nearby, which is either a stop or an unrecorded loop. */
  isSignalLoss: boolean;
}

/** `points` is sorted by time, not empty, and every record has a position. */
export async function findRouteGaps(
  points: Track,
  activityType: ActivityType,
  clock: ActiveClock,
  task: TaskContext,
): Promise<RouteGap[]> {
  const createGap = (
    fromIndex: number | null,
    toIndex: number | null,
    isSignalLoss: boolean,
  ): RouteGap => ({
    startMs: fromIndex === null ? 0 : clock.toActiveMs(points.timeMs[fromIndex]),
    endMs: toIndex === null ? clock.durationMs : clock.toActiveMs(points.timeMs[toIndex]),
    fromIndex,
    toIndex,
    isSignalLoss,
  });
  const timeGaps = (await findGaps(points, activityType, task)).filter(
    ({ cause }) => cause === "signalLoss" || cause === "stop",
  );
  const innerGaps = sortedUniqBy(timeGaps, (gap) => gap.fromIndex).map((gap) =>
    createGap(gap.fromIndex, gap.toIndex, gap.cause === "signalLoss"),
  );
  return [createGap(null, 0, true)]
    .concat(innerGaps, createGap(getRecordCount(points) - 1, null, true))
    .filter((gap) => gap.endMs - gap.startMs > MIN_GAP_MS);
}
