/** Record indexes from `startIndex` up to, but not including, `endIndex`. */
export interface IndexRange {
  startIndex: number;
  endIndex: number;
}

/** Milliseconds since the Unix epoch. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

export function getDurationSec(range: TimeRange): number {
  return (range.endMs - range.startMs) / 1000;
}

/** Returns 0 for disjoint ranges. */
export function getOverlapSec(first: TimeRange, second: TimeRange): number {
  const overlapMs = Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs);
  return Math.max(0, overlapMs / 1000);
}

export function shiftTimeRange(range: TimeRange, shiftSec: number): TimeRange {
  return { startMs: range.startMs + shiftSec * 1000, endMs: range.endMs + shiftSec * 1000 };
}
