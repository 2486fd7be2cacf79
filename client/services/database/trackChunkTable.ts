import sortedIndex from "lodash/sortedIndex";
import type { IndexRange } from "@/lib/ranges";
import type { TaskContext } from "@/lib/task";
import {
  allocateTrack,
  getRecordCount,
  TRACK_COLUMNS,
  type Track,
  type TrackColumn,
} from "@/lib/track/model";
import type { SqlConnection } from "./database";
import { StorageError } from "./storageError";
import { defineTable } from "./table";

/** At most 1 MiB a row. Readers take each chunk's size from its row, so this value can change. */
const CHUNK_RECORD_COUNT = 16_384;

/** Columns are little-endian Float64 arrays, or null where every value of the chunk is missing. */
interface TrackChunk extends Record<TrackColumn, Uint8Array | null> {
  fileId: string;
  startIndex: number;
  recordCount: number;
  /** Little-endian Uint32 array, or null if no segment starts in the chunk. */
  segmentStartIndexes: Uint8Array | null;
}

const trackChunks = defineTable<TrackChunk>("trackChunks");

export async function insertTrack(
  connection: SqlConnection,
  fileId: string,
  track: Track,
  task: TaskContext,
): Promise<void> {
  const recordCount = getRecordCount(track);
  for (let startIndex = 0; startIndex < recordCount; startIndex += CHUNK_RECORD_COUNT) {
    const endIndex = Math.min(recordCount, startIndex + CHUNK_RECORD_COUNT);
    await trackChunks.insert(connection, encodeChunk(fileId, track, { startIndex, endIndex }));
    task.reportProgress(endIndex / recordCount);
    await task.yieldIfDue();
  }
}

export async function selectTrack(
  connection: SqlConnection,
  file: { id: string; recordCount: number },
  task: TaskContext,
): Promise<Track> {
  const track: Track = { ...allocateTrack(file.recordCount), segmentStartIndexes: [] };
  let startIndex = 0;
  while (startIndex < file.recordCount) {
    await task.yieldIfDue();
    const clause = "WHERE fileId = ? AND startIndex = ?";
    const [chunk] = await trackChunks.select(connection, clause, [file.id, startIndex]);
    if (!chunk) {
      throw new StorageError("fileNotFound", `File ${file.id} has no chunk at ${startIndex}.`);
    }
    decodeChunk(chunk, track);
    startIndex += chunk.recordCount;
    task.reportProgress(startIndex / file.recordCount);
  }
  return track;
}

function encodeChunk(fileId: string, track: Track, range: IndexRange): TrackChunk {
  const { startIndex, endIndex } = range;
  const columns = TRACK_COLUMNS.map((name) => {
    const values = track[name].slice(startIndex, endIndex);
    return [name, values.every(Number.isNaN) ? null : new Uint8Array(values.buffer)];
  });
  const segmentStarts = track.segmentStartIndexes.slice(
    sortedIndex(track.segmentStartIndexes, startIndex),
    sortedIndex(track.segmentStartIndexes, endIndex),
  );
  return {
    fileId,
    startIndex,
    recordCount: endIndex - startIndex,
    segmentStartIndexes:
      segmentStarts.length > 0 ? new Uint8Array(new Uint32Array(segmentStarts).buffer) : null,
    ...(Object.fromEntries(columns) as Record<TrackColumn, Uint8Array | null>),
  };
}

function decodeChunk(chunk: TrackChunk, track: Track): void {
  const byteOffset = chunk.startIndex * Float64Array.BYTES_PER_ELEMENT;
  for (const name of TRACK_COLUMNS) {
    const bytes = chunk[name];
    // Copies bytes, because a BLOB's offset in its buffer need not be aligned for a Float64Array.
    if (bytes) new Uint8Array(track[name].buffer).set(bytes, byteOffset);
  }
  if (chunk.segmentStartIndexes) {
    const segmentStarts = new Uint32Array(chunk.segmentStartIndexes.slice().buffer);
    segmentStarts.forEach((index) => track.segmentStartIndexes.push(index));
  }
}
