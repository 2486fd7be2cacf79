import type { IndexRange } from "@/lib/ranges";
import { METERS_PER_DEGREE } from "@/lib/track/distance";
import type { Track } from "@/lib/track/model";
import { selectRecords } from "@/lib/track/selection";

import { blockingTask } from "../blockingTask";

function contains({ startIndex, endIndex }: IndexRange, index: number): boolean {
  return index >= startIndex && index < endIndex;
}

/** Moves the points of `range` north by `northM`. */
export function addSpike(track: Track, range: IndexRange, northM: number): Track {
  const latitude = track.latitude.map((value, index) =>
    contains(range, index) ? value + northM / METERS_PER_DEGREE : value,
  );
  return { ...track, latitude };
}

/** Removes the positions of `range` and keeps its sensor values, as a watch without GPS does. */
export function removePositions(track: Track, range: IndexRange): Track {
  const clear = (column: Float64Array): Float64Array =>
    column.slice().fill(NaN, range.startIndex, range.endIndex);
  return { ...track, latitude: clear(track.latitude), longitude: clear(track.longitude) };
}

export function removeRecords(track: Track, range: IndexRange): Promise<Track> {
  const indexes = Uint32Array.from(track.timeMs.keys()).filter((index) => !contains(range, index));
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
