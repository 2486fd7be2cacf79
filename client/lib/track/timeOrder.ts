import sortedIndex from "lodash/sortedIndex";

import { forEachChunk, type TaskContext } from "../task";
import { getRecordCount, getSegmentRange, type Track } from "./model";
import {
  findPresentIndexes,
  findSegmentIndex,
  findSegmentStarts,
  selectRecords,
} from "./selection";

/** A first or last record this far from its neighbour was stamped by an unset clock. */
const MAX_END_INTERVAL_MS = 24 * 60 * 60 * 1000;
const ORDER_SAMPLE_FRACTIONS = [0, 0.25, 0.5, 0.75, 1];
const SEGMENT_CHUNK_SIZE = 128;
const SEARCH_CHUNK_SIZE = 1024;

/**
 * Returns the timed records with unique, increasing, integer times. Whole segments are put in time
 * order. Within a segment, a record whose time contradicts its neighbours is dropped and not
 * moved, because moving it would make the route double back.
 */
export async function sortByTime(track: Track, task: TaskContext): Promise<Track> {
  const indexes = await findTimeOrder(track, task);
  const timeMs = new Float64Array(indexes.length);
  let isInOrder = indexes.length === getRecordCount(track);
  await forEachChunk(task, indexes.length, (startOffset, endOffset) => {
    for (let offset = startOffset; offset < endOffset; offset++) {
      timeMs[offset] = Math.floor(track.timeMs[indexes[offset]]);
      isInOrder &&= indexes[offset] === offset;
    }
  });
  return { ...(isInOrder ? track : await selectRecords(track, indexes, task)), timeMs };
}

/** Returns the indexes of the records that `sortByTime` keeps, in its order. */
export async function findTimeOrder(track: Track, task: TaskContext): Promise<Uint32Array> {
  const timedIndexes = await findPresentIndexes(track.timeMs, task);
  return findIncreasingTimes(track, await sortSegments(track, timedIndexes, task), task);
}

/** Returns the longest subsequence of `timedIndexes` whose times, in whole ms, strictly increase. */
export async function findIncreasingTimes(
  track: Track,
  timedIndexes: Uint32Array,
  task: TaskContext,
): Promise<Uint32Array> {
  // The tail at `rank` is the earliest record that ends a subsequence of `rank + 1` records.
  const tailIndexes = new Uint32Array(timedIndexes.length);
  const tailTimesMs = new Float64Array(timedIndexes.length);
  const predecessors = new Uint32Array(track.timeMs.length);
  let length = 0;

  const extendTails = (startOffset: number, endOffset: number): void => {
    for (let offset = startOffset; offset < endOffset; offset++) {
      const index = timedIndexes[offset];
      const timeMs = Math.floor(track.timeMs[index]);
      const isLatest = length === 0 || timeMs > tailTimesMs[length - 1];
      const rank = isLatest ? length++ : sortedIndex(tailTimesMs.subarray(0, length), timeMs);
      const isDuplicate = !isLatest && tailTimesMs[rank] === timeMs;
      if (
        isDuplicate &&
        getSegmentLength(track, index) <= getSegmentLength(track, tailIndexes[rank])
      )
        continue;
      tailIndexes[rank] = index;
      tailTimesMs[rank] = timeMs;
      if (rank > 0) predecessors[index] = tailIndexes[rank - 1];
    }
  };
  await forEachChunk(task, timedIndexes.length, extendTails, SEARCH_CHUNK_SIZE);

  const indexes = tailIndexes.subarray(0, length);
  await forEachChunk(task, length - 1, (startOffset, endOffset) => {
    for (let rank = length - 1 - startOffset; rank > length - 1 - endOffset; rank--) {
      indexes[rank - 1] = predecessors[indexes[rank]];
    }
  });
  return dropIsolatedEnds(track, indexes);
}

function dropIsolatedEnds({ timeMs }: Track, indexes: Uint32Array): Uint32Array {
  const { length } = indexes;
  if (length < 3) return indexes;
  const isLongInterval = (offset: number): boolean =>
    timeMs[indexes[offset]] - timeMs[indexes[offset - 1]] > MAX_END_INTERVAL_MS;
  return indexes.subarray(
    isLongInterval(1) ? 1 : 0,
    isLongInterval(length - 1) ? length - 1 : length,
  );
}

/** Whether a segment lists its newest record first. */
function isReversed({ timeMs }: Track, indexes: Uint32Array): boolean {
  const timesMs = ORDER_SAMPLE_FRACTIONS.map(
    (fraction) => timeMs[indexes[Math.floor((indexes.length - 1) * fraction)]],
  );
  return timesMs.every((sampleMs, index) => index === 0 || sampleMs < timesMs[index - 1]);
}

function getSegmentLength(track: Track, recordIndex: number): number {
  const { startIndex, endIndex } = getSegmentRange(track, findSegmentIndex(track, recordIndex));
  return endIndex - startIndex;
}

/**
 * Orders segments by their middle record, which a wrong first or last time does not affect.
 * A newest-first segment is reversed in `timedIndexes`.
 */
async function sortSegments(
  track: Track,
  timedIndexes: Uint32Array,
  task: TaskContext,
): Promise<Uint32Array> {
  const starts = await findSegmentStarts(track, timedIndexes, task);
  const segments: { indexes: Uint32Array; middleMs: number }[] = [];
  let isSorted = true;
  const appendSegments = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index++) {
      const indexes = timedIndexes.subarray(starts[index], starts[index + 1]);
      if (isReversed(track, indexes)) indexes.reverse();
      const middleMs = track.timeMs[indexes[Math.floor(indexes.length / 2)]];
      if (index > 0 && middleMs < segments[index - 1].middleMs) isSorted = false;
      segments.push({ indexes, middleMs });
    }
  };
  await forEachChunk(task, starts.length, appendSegments, SEGMENT_CHUNK_SIZE);
  if (isSorted) return timedIndexes;

  const sortedIndexes = new Uint32Array(timedIndexes.length);
  let offset = 0;
  for (const { indexes } of segments.sort((first, second) => first.middleMs - second.middleMs)) {
    sortedIndexes.set(indexes, offset);
    offset += indexes.length;
  }
  return sortedIndexes;
}
