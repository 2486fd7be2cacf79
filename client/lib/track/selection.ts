import sortedIndex from "lodash/sortedIndex";
import sortedLastIndex from "lodash/sortedLastIndex";

import type { IndexRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import { allocateTrack, TRACK_COLUMNS, type Track } from "./model";

/** Returns the ascending indexes at which `values` is not NaN. */
export async function findPresentIndexes(
  values: Float64Array,
  task: TaskContext,
): Promise<Uint32Array> {
  const indexes = new Uint32Array(values.length);
  let count = 0;
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (!Number.isNaN(values[index])) indexes[count++] = index;
    }
  });
  return indexes.subarray(0, count);
}

export function findSegmentIndex(track: Track, recordIndex: number): number {
  return sortedLastIndex(track.segmentStartIndexes, recordIndex) - 1;
}

/** Returns the offsets in `indexes` at which the source segment changes, starting with 0. */
export async function findSegmentStarts(
  track: Track,
  indexes: Uint32Array,
  task: TaskContext,
): Promise<number[]> {
  const segmentStarts: number[] = [];
  let segmentStartIndex = 0;
  let segmentEndIndex = 0;
  await forEachChunk(task, indexes.length, (startOffset, endOffset) => {
    for (let offset = startOffset; offset < endOffset; offset++) {
      const index = indexes[offset];
      if (index >= segmentStartIndex && index < segmentEndIndex) continue;
      const segmentIndex = findSegmentIndex(track, index);
      segmentStartIndex = track.segmentStartIndexes[segmentIndex];
      segmentEndIndex = track.segmentStartIndexes[segmentIndex + 1] ?? Infinity;
      segmentStarts.push(offset);
    }
  });
  return segmentStarts;
}

/** Copies the records at `indexes`, in that order. Records keep their segments. */
export async function selectRecords(
  track: Track,
  indexes: Uint32Array,
  task: TaskContext,
): Promise<Track> {
  const selection = allocateTrack(0);
  for (const column of TRACK_COLUMNS) {
    const source = track[column];
    const target = new Float64Array(indexes.length);
    await forEachChunk(task, indexes.length, (startOffset, endOffset) => {
      for (let offset = startOffset; offset < endOffset; offset++) {
        target[offset] = source[indexes[offset]];
      }
    });
    selection[column] = target;
  }
  selection.segmentStartIndexes = await findSegmentStarts(track, indexes, task);
  return selection;
}

/** Returns the records in `range` as views of the columns of `track`. */
export function sliceTrack(track: Track, { startIndex, endIndex }: IndexRange): Track {
  const slice = allocateTrack(0);
  for (const column of TRACK_COLUMNS) slice[column] = track[column].subarray(startIndex, endIndex);
  if (slice.timeMs.length === 0) return slice;

  const starts = track.segmentStartIndexes;
  slice.segmentStartIndexes = starts
    .slice(findSegmentIndex(track, startIndex), sortedIndex(starts, endIndex))
    .map((index) => Math.max(0, index - startIndex));
  return slice;
}
