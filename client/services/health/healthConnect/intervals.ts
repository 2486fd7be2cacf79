import type { TimeRange } from "@/lib/ranges";

import type { Interval } from "./nativeTypes";

export function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

export function toInterval({ startMs, endMs }: TimeRange): Interval {
  return { startTime: formatTime(startMs), endTime: formatTime(endMs) };
}

export function toTimeRange({ startTime, endTime }: Interval): TimeRange {
  return { startMs: Date.parse(startTime), endMs: Date.parse(endTime) };
}
