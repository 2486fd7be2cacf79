import clamp from "lodash/clamp";

import { getDurationSec, getOverlapSec, shiftTimeRange, type TimeRange } from "../ranges";
import { MAX_OFFSET_SEC } from "./types";

/** Two devices are rarely stopped within a few minutes of each other. */
const MIN_OVERRUN_SEC = 300;

/** Of the offsets that give the largest overlap, returns the one closest to 0. */
export function findBestOverlapOffset(fileRange: TimeRange, workoutRange: TimeRange): number {
  // The overlap is largest for every offset between aligned starts and aligned ends.
  const startOffsetSec = (workoutRange.startMs - fileRange.startMs) / 1000;
  const endOffsetSec = (workoutRange.endMs - fileRange.endMs) / 1000;
  const offsetSec = clamp(
    0,
    Math.min(startOffsetSec, endOffsetSec),
    Math.max(startOffsetSec, endOffsetSec),
  );
  const allowedOffsetSec = clamp(Math.round(offsetSec), -MAX_OFFSET_SEC, MAX_OFFSET_SEC);
  const overlapSec = getOverlapSec(shiftTimeRange(fileRange, allowedOffsetSec), workoutRange);
  // Without any overlap all offsets tie. `|| 0` turns -0 into 0.
  return overlapSec > 0 ? allowedOffsetSec || 0 : 0;
}

/** Returns the overlap as a fraction of the shorter range. */
export function getContainedFraction(first: TimeRange, second: TimeRange): number {
  const overlapSec = getOverlapSec(first, second);
  return overlapSec && overlapSec / Math.min(getDurationSec(first), getDurationSec(second));
}

/**
 * Returns how long the file, after its offset, runs past the end of the workout. Returns 0 if that
 * is too short to offer `shouldExtendToFile`, or if the two do not overlap.
 */
export function getFileOverrunSec(fileRange: TimeRange, workoutRange: TimeRange): number {
  const overrunSec = (fileRange.endMs - workoutRange.endMs) / 1000;
  return overrunSec >= MIN_OVERRUN_SEC && getOverlapSec(fileRange, workoutRange) > 0
    ? overrunSec
    : 0;
}

/** Returns the non-empty parts of `ranges` that are within `bounds`. */
export function intersectRanges(ranges: TimeRange[], bounds: TimeRange): TimeRange[] {
  return ranges
    .map(({ startMs, endMs }) => ({
      startMs: Math.max(startMs, bounds.startMs),
      endMs: Math.min(endMs, bounds.endMs),
    }))
    .filter(({ startMs, endMs }) => startMs < endMs);
}
