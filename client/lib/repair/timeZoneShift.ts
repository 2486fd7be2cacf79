import minBy from "lodash/minBy";
import range from "lodash/range";

import { shiftTimeRange, type TimeRange } from "../ranges";
import { getContainedFraction } from "./overlap";
import { getMismatchMs, isTimeMatch } from "./timeMatch";

const FRACTIONAL_ZONE_HOURS = [2.5, 3.5, 4.5, 5.5, 5.75, 6.5, 8.75, 9.5, 10.5, 12.75, 13.75];
/** Both signs, because a producer may omit the conversion to UTC or apply it twice. */
const ZONE_SHIFTS_SEC = [...range(1, 15), ...FRACTIONAL_ZONE_HOURS].flatMap((hours) => [
  hours * 3600,
  -hours * 3600,
]);
/** Two recordings of one activity start or end within this time of each other. */
const MAX_EDGE_DISTANCE_MS = 15 * 60_000;
const MIN_CONTAINED_FRACTION = 0.95;

/**
 * Returns the zone offset in seconds that, added to the file's times, makes it fit the workout.
 * Returns null if the file fits as it is, or fits after no such shift.
 */
export function findTimeZoneShift(fileRange: TimeRange, workoutRange: TimeRange): number | null {
  const isContained = getContainedFraction(fileRange, workoutRange) >= MIN_CONTAINED_FRACTION;
  if (isContained || doesFit(fileRange, workoutRange)) return null;
  const fittingShiftsSec = ZONE_SHIFTS_SEC.filter((shiftSec) =>
    doesFit(shiftTimeRange(fileRange, shiftSec), workoutRange),
  );
  const bestShiftSec = minBy(fittingShiftsSec, (shiftSec) =>
    getMismatchMs(shiftTimeRange(fileRange, shiftSec), workoutRange),
  );
  return bestShiftSec ?? null;
}

function doesFit(fileRange: TimeRange, workoutRange: TimeRange): boolean {
  const edgeDistanceMs = Math.min(
    Math.abs(fileRange.startMs - workoutRange.startMs),
    Math.abs(fileRange.endMs - workoutRange.endMs),
  );
  return edgeDistanceMs <= MAX_EDGE_DISTANCE_MS && isTimeMatch(fileRange, workoutRange);
}
