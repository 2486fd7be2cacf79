import type { TaskContext } from "../task";
import { computeStepDistanceM } from "../track/distance";
import { getRecordCount, type Track } from "../track/model";
import { sortByTime } from "../track/timeOrder";
import type { ActiveClock } from "../workout/activeClock";
import { computeColumn, selectPoints } from "./records";
import { interpolate, type RunningTotal } from "./runningTotal";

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
  const points = await selectPoints(plannedRoute, task);
  const pointCount = getRecordCount(points);
  let lengthM = 0;
  const addStep = (index: number): number =>
    index === 0 ? 0 : (lengthM += computeStepDistanceM(points, index - 1, index));
  const distancesM = await computeColumn(pointCount, addStep, task);

  const { activeMs, totals } = progress ?? {
    activeMs: Float64Array.of(0, clock.durationMs),
    totals: Float64Array.of(0, 1),
  };
  const scale = totals[totals.length - 1] / lengthM;
  const estimateTimeMs = (index: number): number =>
    Math.round(clock.toTimeMs(interpolate(totals, activeMs, distancesM[index] * scale)));
  const timeMs = await computeColumn(pointCount, estimateTimeMs, task);
  // Repeated points get the same time, and are dropped here.
  return sortByTime({ ...points, timeMs }, task);
}
