import clamp from "lodash/clamp";
import sortedIndex from "lodash/sortedIndex";

import { forEachChunk, type TaskContext } from "../../task";
import { computeEastM, computeNorthM, wrapLongitude } from "../../track/distance";
import type { Track } from "../../track/model";

/** The last fix before a signal loss is often poor; beyond this the file is on another road. */
const MAX_JOIN_DISTANCE_M = 200;
/** Separates the two directions of an out-and-back route. */
const OPPOSITE_DIRECTION_PENALTY_M = 40;
/** Separates laps: a join at the edge of the time tolerance counts as this much farther away. */
const TIME_PENALTY_M = 30;
const DIRECTION_POINT_COUNT = 5;

/** The file's points, which gaps are filled from. */
export interface FillSource {
  points: Track;
  /** The active time of each point. */
  activeMs: Float64Array;
  /** How far from its expected time a join is searched for. */
  timeToleranceMs: number;
}

/** Where the file passes a point of the watch, and what to add to the file to meet that point. */
export interface Join {
  activeMs: number;
  latitudeOffset: number;
  longitudeOffset: number;
  /** NaN if either has no elevation. */
  elevationOffsetM: number;
}

/** Returns null if the file is not near the route's point at `anchorIndex` around `expectedMs`. */
export async function findJoin(
  route: Track,
  anchorIndex: number,
  source: FillSource,
  expectedMs: number,
  task: TaskContext,
): Promise<Join | null> {
  const { points, activeMs, timeToleranceMs } = source;
  const latitude = route.latitude[anchorIndex];
  const longitude = route.longitude[anchorIndex];
  const direction = getDirection(route, anchorIndex);
  const firstIndex = Math.max(1, sortedIndex(activeMs, expectedMs - timeToleranceMs));
  const lastIndex = Math.min(
    activeMs.length - 1,
    sortedIndex(activeMs, expectedMs + timeToleranceMs),
  );
  let join: Join | null = null;
  let minCostM = Infinity;

  const considerStep = (index: number): void => {
    const eastM = computeEastM(points.longitude[index - 1], longitude, latitude);
    const northM = computeNorthM(points.latitude[index - 1], latitude);
    const stepEastM = computeEastM(points.longitude[index], longitude, latitude) - eastM;
    const stepNorthM = computeNorthM(points.latitude[index], latitude) - northM;
    const projection =
      -(eastM * stepEastM + northM * stepNorthM) / (stepEastM ** 2 + stepNorthM ** 2);
    const fraction = clamp(projection || 0, 0, 1);
    const distanceM = Math.hypot(eastM + fraction * stepEastM, northM + fraction * stepNorthM);
    const joinMs = interpolateStep(activeMs, index, fraction);
    const timeError = Math.abs(joinMs - expectedMs) / timeToleranceMs;
    const isOpposite = stepEastM * direction.eastM + stepNorthM * direction.northM < 0;
    const costM =
      distanceM + timeError * TIME_PENALTY_M + (isOpposite ? OPPOSITE_DIRECTION_PENALTY_M : 0);
    if (distanceM > MAX_JOIN_DISTANCE_M || timeError > 1 || costM >= minCostM) return;

    const stepLongitude = wrapLongitude(points.longitude[index] - points.longitude[index - 1]);
    minCostM = costM;
    join = {
      activeMs: joinMs,
      latitudeOffset: latitude - interpolateStep(points.latitude, index, fraction),
      longitudeOffset: wrapLongitude(
        longitude - points.longitude[index - 1] - fraction * stepLongitude,
      ),
      elevationOffsetM:
        route.elevationM[anchorIndex] - interpolateStep(points.elevationM, index, fraction),
    };
  };
  await forEachChunk(task, lastIndex - firstIndex + 1, (startOffset, endOffset) => {
    for (let offset = startOffset; offset < endOffset; offset++) considerStep(firstIndex + offset);
  });
  return join;
}

function interpolateStep(values: Float64Array, index: number, fraction: number): number {
  return values[index - 1] + fraction * (values[index] - values[index - 1]);
}

/** Returns the direction of travel, from the side of `index` that has no gap. */
function getDirection(route: Track, index: number): { eastM: number; northM: number } {
  const { latitude, longitude, timeMs } = route;
  const beforeIndex = index - DIRECTION_POINT_COUNT;
  const afterIndex = index + DIRECTION_POINT_COUNT;
  const isAfterShorter = timeMs[afterIndex] - timeMs[index] < timeMs[index] - timeMs[beforeIndex];
  const [startIndex, endIndex] =
    beforeIndex < 0 || isAfterShorter
      ? [index, Math.min(afterIndex, timeMs.length - 1)]
      : [beforeIndex, index];
  return {
    eastM: computeEastM(longitude[endIndex], longitude[startIndex], latitude[index]),
    northM: computeNorthM(latitude[endIndex], latitude[startIndex]),
  };
}
