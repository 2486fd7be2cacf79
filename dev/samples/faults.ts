import type { IndexRange } from "@/lib/ranges";
import { METERS_PER_DEGREE } from "@/lib/track/distance";
import type { Track } from "@/lib/track/model";
import { selectRecords } from "@/lib/track/selection";

import { blockingTask } from "../blockingTask";
import type { Point } from "./geometry";
import { METERS_PER_DEGREE_EAST } from "./recording";

function isIndexInRange({ startIndex, endIndex }: IndexRange, index: number): boolean {
  return index >= startIndex && index < endIndex;
}

/** Moves the points of `range` by `offset`. */
export function addSpike(track: Track, range: IndexRange, offset: Point): Track {
  const shiftColumn = (column: Float64Array, degrees: number): Float64Array =>
    column.map((value, index) => (isIndexInRange(range, index) ? value + degrees : value));
  return {
    ...track,
    latitude: shiftColumn(track.latitude, offset.y / METERS_PER_DEGREE),
    longitude: shiftColumn(track.longitude, offset.x / METERS_PER_DEGREE_EAST),
  };
}

/** Removes the positions of `range` and keeps its sensor values, as a watch without GPS does. */
export function removePositions(track: Track, range: IndexRange): Track {
  const clearColumn = (column: Float64Array): Float64Array =>
    column.slice().fill(NaN, range.startIndex, range.endIndex);
  return {
    ...track,
    latitude: clearColumn(track.latitude),
    longitude: clearColumn(track.longitude),
  };
}

export function removeRecords(track: Track, range: IndexRange): Promise<Track> {
  const indexes = Uint32Array.from(track.timeMs.keys()).filter(
    (index) => !isIndexInRange(range, index),
  );
  return selectRecords(track, indexes, blockingTask);
}

/** Stops the recording for `durationSec` before the record at `index`, which starts a segment. */
export function insertPause(track: Track, index: number, durationSec: number): Track {
  return {
    ...track,
    timeMs: track.timeMs.map((timeMs, other) => timeMs + (other >= index ? durationSec * 1000 : 0)),
    segmentStartIndexes: [...track.segmentStartIndexes, index].sort((left, right) => left - right),
  };
}

export function removeTimes(track: Track): Track {
  return { ...track, timeMs: track.timeMs.map(() => NaN) };
}
