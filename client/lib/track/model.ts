import type { IndexRange } from "../ranges";

export const ACTIVITY_TYPES = ["run", "ride", "walk", "other"] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

export const TRACK_COLUMNS = [
  "latitude",
  "longitude",
  "elevationM",
  "timeMs",
  "heartRate",
  "cadence",
  "power",
  "recordedDistanceM",
] as const;
export type TrackColumn = (typeof TRACK_COLUMNS)[number];

/**
 * The records of a file or a health store route, in document order, as columns of equal length.
 * NaN marks a missing value. A record with a position is a point; trainer files have records
 * without one. `cadence` is as recorded, and `recordedDistanceM` is the device's running total.
 * A track is not mutated after construction, so derived tracks can share columns.
 */
export interface Track extends Record<TrackColumn, Float64Array> {
  /** Index of the first record of each non-empty segment, ascending. */
  segmentStartIndexes: number[];
}

/** Returns a track of one segment in which every value is missing. */
export function allocateTrack(recordCount: number): Track {
  const columns = TRACK_COLUMNS.map((name) => [name, new Float64Array(recordCount).fill(NaN)]);
  return {
    ...(Object.fromEntries(columns) as Record<TrackColumn, Float64Array>),
    segmentStartIndexes: recordCount > 0 ? [0] : [],
  };
}

export function getRecordCount(track: Track): number {
  return track.timeMs.length;
}

export function hasPosition(track: Track, index: number): boolean {
  return !Number.isNaN(track.latitude[index]);
}

export function getSegmentRange(track: Track, segmentIndex: number): IndexRange {
  return {
    startIndex: track.segmentStartIndexes[segmentIndex],
    endIndex: track.segmentStartIndexes[segmentIndex + 1] ?? getRecordCount(track),
  };
}
