import type { TaskContext } from "../task";
import { computeStepDistanceM } from "../track/distance";
import { getRecordCount, type Track } from "../track/model";
import { sortByTime } from "../track/timeOrder";
import type { ActiveClock } from "../workout/activeClock";
import { computeColumn, selectPoints } from "./records";
import { interpolateValue, type RunningTotal } from "./runningTotal";
import { subdivideRoute } from "./subdivideRoute";

/** A plan has no points on a straight leg, which would read as a signal loss once it is timed. */
const MAX_MEAN_STEP_MS = 20_000;
const MAX_INSERTED_POINT_COUNT = 20_000;

/**
 * Times a planned route so that it has covered the same fraction of its length as `progress` at
 * each moment. Without `progress` the speed is constant over the active time.
 */
export async function estimateTimes(
  plannedRoute: Track,
  progress: RunningTotal | null,
  clock: ActiveClock,
  task: TaskContext,
): Promise<Track> {
  const corners = await selectPoints(plannedRoute, task);
  const lengthM = (await accumulateLengthM(corners, task))[getRecordCount(corners) - 1];
  const minStepCount = Math.min(clock.durationMs / MAX_MEAN_STEP_MS, MAX_INSERTED_POINT_COUNT);
  const points = await subdivideRoute(corners, lengthM / minStepCount, task);
  const distancesM = await accumulateLengthM(points, task);
  const pointCount = distancesM.length;

  const { activeMs, totals } = progress ?? {
    activeMs: Float64Array.of(0, clock.durationMs),
    totals: Float64Array.of(0, 1),
  };
  const scale = totals[totals.length - 1] / distancesM[pointCount - 1];
  const estimateTimeMs = (index: number): number =>
    Math.round(clock.toTimeMs(interpolateValue(totals, activeMs, distancesM[index] * scale)));
  const timeMs = await computeColumn(pointCount, estimateTimeMs, task);
  // Repeated points get the same time, and are dropped here.
  return sortByTime({ ...points, timeMs }, task);
}

function accumulateLengthM(points: Track, task: TaskContext): Promise<Float64Array> {
  let lengthM = 0;
  const addStep = (index: number): number =>
    index === 0 ? 0 : (lengthM += computeStepDistanceM(points, index - 1, index));
  return computeColumn(getRecordCount(points), addStep, task);
}
