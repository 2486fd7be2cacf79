import type { TimeRange } from "../ranges";

/** A very short range keeps this fraction of the width, so that it stays visible. */
const MIN_BAR_FRACTION = 0.03;
/** The time between disjoint ranges is compressed to at most this multiple of their durations. */
const MAX_SEPARATION_FACTOR = 0.5;

/** Fractions of the available width. */
export interface TimelineBar {
  left: number;
  width: number;
}

export interface TimelineLayout {
  bars: TimelineBar[];
  overlap: TimelineBar | null;
  /** Seconds between disjoint ranges, else null. */
  separationSec: number | null;
}

/** Lays out one or two `ranges` on a shared time axis; `bars` follows their order. */
export function layoutTimelines(ranges: TimeRange[]): TimelineLayout {
  const startsMs = ranges.map((range) => range.startMs);
  const endsMs = ranges.map((range) => range.endMs);
  const overlap = { startMs: Math.max(...startsMs), endMs: Math.min(...endsMs) };
  const separationMs = overlap.startMs - overlap.endMs;
  const durationsMs = ranges.reduce((sum, range) => sum + range.endMs - range.startMs, 0);
  const omittedMs = Math.max(0, separationMs - Math.max(1, durationsMs) * MAX_SEPARATION_FACTOR);
  const axisStartMs = Math.min(...startsMs);
  const axisLengthMs = Math.max(...endsMs) - axisStartMs - omittedMs || 1;

  function layoutBar({ startMs, endMs }: TimeRange): TimelineBar {
    const offsetMs = startMs === axisStartMs ? 0 : startMs - axisStartMs - omittedMs;
    const width = Math.max(MIN_BAR_FRACTION, (endMs - startMs) / axisLengthMs);
    return { left: Math.min(1 - width, offsetMs / axisLengthMs), width };
  }

  return {
    bars: ranges.map(layoutBar),
    overlap: ranges.length > 1 && separationMs < 0 ? layoutBar(overlap) : null,
    separationSec: ranges.length > 1 && separationMs > 0 ? separationMs / 1000 : null,
  };
}
