import type { IndexRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import { getRecordCount, getSegmentRange, type Track, type TrackColumn } from "./model";
import { findPresentIndexes, selectRecords } from "./selection";
import type { TrackEdits } from "./types";

const RANGE_CHUNK_SIZE = 256;

/** Returns the track without its trimmed and excluded records and its removed spikes' positions. */
export async function applyEdits(
  track: Track,
  edits: TrackEdits,
  task: TaskContext,
): Promise<Track> {
  const despikedTrack = await discardPositions(track, edits.removedSpikes, task);
  const excludedRanges = getExcludedRanges(track, edits);
  if (excludedRanges.length === 0) return despikedTrack;

  const mask = new Float64Array(getRecordCount(track));
  await clearRanges(mask, excludedRanges, task);
  return selectRecords(despikedTrack, await findPresentIndexes(mask, task), task);
}

/** Returns a track with the same indexes, whose records in `ranges` have no position. */
export function discardPositions(
  track: Track,
  ranges: IndexRange[],
  task: TaskContext,
): Promise<Track> {
  return discardValues(track, ["latitude", "longitude"], ranges, task);
}

/** Returns a track with the same indexes, in which `columns` are NaN in `ranges`. */
export async function discardValues(
  track: Track,
  columns: readonly TrackColumn[],
  ranges: IndexRange[],
  task: TaskContext,
): Promise<Track> {
  if (ranges.length === 0) return track;
  const result = { ...track };
  for (const column of columns) {
    result[column] = track[column].slice();
    await clearRanges(result[column], ranges, task);
  }
  return result;
}

/** The records that trimming and segment exclusion drop, as ascending, disjoint ranges. */
export function getExcludedRanges(track: Track, edits: TrackEdits): IndexRange[] {
  const ranges = edits.excludedSegmentIndexes.map((index) => getSegmentRange(track, index));
  if (edits.trim) {
    ranges.push(
      { startIndex: 0, endIndex: edits.trim.startIndex },
      { startIndex: edits.trim.endIndex, endIndex: getRecordCount(track) },
    );
  }
  const nonEmptyRanges = ranges.filter((range) => range.startIndex < range.endIndex);
  const mergedRanges: IndexRange[] = [];
  for (const range of nonEmptyRanges.sort(
    (first, second) => first.startIndex - second.startIndex,
  )) {
    const previous = mergedRanges[mergedRanges.length - 1];
    if (previous && range.startIndex <= previous.endIndex) {
      previous.endIndex = Math.max(previous.endIndex, range.endIndex);
    } else {
      mergedRanges.push(range);
    }
  }
  return mergedRanges;
}

function clearRanges(values: Float64Array, ranges: IndexRange[], task: TaskContext): Promise<void> {
  const clearChunk = (startIndex: number, endIndex: number): void => {
    for (const range of ranges.slice(startIndex, endIndex)) {
      values.fill(NaN, range.startIndex, range.endIndex);
    }
  };
  return forEachChunk(task, ranges.length, clearChunk, RANGE_CHUNK_SIZE);
}
