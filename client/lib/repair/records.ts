import sortedIndex from "lodash/sortedIndex";
import sortedLastIndex from "lodash/sortedLastIndex";

import type { IndexRange, TimeRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import { getRecordCount, hasPosition, type Track } from "../track/model";
import { findPresentIndexes, selectRecords, sliceTrack } from "../track/selection";

/** Returns `track` itself if `shouldKeep` accepts every record. */
export async function filterRecords(
  track: Track,
  shouldKeep: (index: number) => boolean,
  task: TaskContext,
): Promise<Track> {
  const indexes = new Uint32Array(getRecordCount(track));
  let count = 0;
  await forEachChunk(task, indexes.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (shouldKeep(index)) indexes[count++] = index;
    }
  });
  return count === indexes.length ? track : selectRecords(track, indexes.subarray(0, count), task);
}

export function selectPoints(track: Track, task: TaskContext): Promise<Track> {
  return filterRecords(track, (index) => hasPosition(track, index), task);
}

/** Calls `getValue` in index order. */
export async function computeColumn(
  count: number,
  getValue: (index: number) => number,
  task: TaskContext,
): Promise<Float64Array> {
  const column = new Float64Array(count);
  await forEachChunk(task, count, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) column[index] = getValue(index);
  });
  return column;
}

export async function countPoints(track: Track, task: TaskContext): Promise<number> {
  return (await findPresentIndexes(track.latitude, task)).length;
}

/** `track` is sorted by time and not empty. */
export function getSortedTimeRange({ timeMs }: Track): TimeRange {
  return { startMs: timeMs[0], endMs: timeMs[timeMs.length - 1] };
}

export async function hasMatchingIndex(
  count: number,
  predicate: (index: number) => boolean,
  task: TaskContext,
): Promise<boolean> {
  let isFound = false;
  await forEachChunk(task, count, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex && !isFound; index++) isFound = predicate(index);
  });
  return isFound;
}

/** Returns the records of `track`, which is sorted by time, from `startMs` to `endMs` inclusive. */
export function findIndexRange({ timeMs }: Track, { startMs, endMs }: TimeRange): IndexRange {
  return { startIndex: sortedIndex(timeMs, startMs), endIndex: sortedLastIndex(timeMs, endMs) };
}

export function sliceByTime(track: Track, range: TimeRange): Track {
  return sliceTrack(track, findIndexRange(track, range));
}
