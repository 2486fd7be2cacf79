import sortBy from "lodash/sortBy";

import type { TimeRange } from "@/lib/ranges";
import type { ActivityType } from "@/lib/track/model";
import type { Sport } from "@/lib/workout/model";

export function getActivityType(sport: Sport): ActivityType {
  if (sport === "run" || sport === "ride" || sport === "walk") return sport;
  return sport === "hike" ? "walk" : "other";
}

/** Trims `ranges` until they are ascending, disjoint, non-empty and within `bounds`. */
export function normalizeRanges(ranges: readonly TimeRange[], bounds: TimeRange): TimeRange[] {
  const normalized: TimeRange[] = [];
  for (const range of sortBy(ranges, "startMs")) {
    const earliestMs = normalized[normalized.length - 1]?.endMs ?? bounds.startMs;
    const startMs = Math.max(range.startMs, earliestMs);
    const endMs = Math.min(range.endMs, bounds.endMs);
    if (startMs < endMs) normalized.push({ startMs, endMs });
  }
  return normalized;
}

export function isWithin(range: TimeRange, bounds: TimeRange): boolean {
  return bounds.startMs <= range.startMs && range.endMs <= bounds.endMs;
}
