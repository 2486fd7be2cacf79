import { forEachChunk, type TaskContext } from "../task";
import { allocateTrack, TRACK_COLUMNS, type Track, type TrackColumn } from "../track/model";
import { ImportError, MAX_RECORD_COUNT } from "./types";
import { validateValue } from "./values";

const BLOCK_RECORD_COUNT = 4096;

/** One record as a file states it. NaN marks a missing value. */
export type FileRecord = Record<TrackColumn, number>;

export function createEmptyRecord(): FileRecord {
  return {
    latitude: NaN,
    longitude: NaN,
    elevationM: NaN,
    timeMs: NaN,
    heartRate: NaN,
    cadence: NaN,
    power: NaN,
    recordedDistanceM: NaN,
  };
}

/** Validates records and collects them in blocks, since their count is not known in advance. */
export class TrackBuilder {
  recordCount = 0;
  droppedPointCount = 0;
  private readonly blocks: Track[] = [];
  private readonly segmentStartIndexes: number[] = [];
  private isAtSegmentStart = true;

  /** The next record starts a segment, so empty segments never appear. */
  breakSegment(): void {
    this.isAtSegmentStart = true;
  }

  /** Drops and counts `record` unless it has a valid position. */
  addPoint(record: FileRecord): void {
    if (hasValidPosition(record)) this.storeRecord(record);
    else this.droppedPointCount++;
  }

  /** Without a valid position, `record` is still kept if it has a sensor value or a distance. */
  addRecord(record: FileRecord): void {
    if (hasValidPosition(record)) return this.storeRecord(record);
    if (!Number.isNaN(record.latitude) || !Number.isNaN(record.longitude)) this.droppedPointCount++;
    if (hasMeasurement(record)) this.storeRecord({ ...record, latitude: NaN, longitude: NaN });
  }

  async buildTrack(task: TaskContext): Promise<Track> {
    const track = { ...allocateTrack(0), segmentStartIndexes: this.segmentStartIndexes };
    for (const column of TRACK_COLUMNS) track[column] = await this.joinColumn(column, task);
    // A series of only zeros comes from a device with no such sensor.
    for (const column of ["cadence", "power", "recordedDistanceM"] as const) {
      if (!(await hasNonZeroValue(track[column], task))) await clearColumn(track[column], task);
    }
    return track;
  }

  private storeRecord(record: FileRecord): void {
    if (this.recordCount === MAX_RECORD_COUNT) {
      throw new ImportError("tooManyPoints", `The file has over ${MAX_RECORD_COUNT} records.`);
    }
    if (this.isAtSegmentStart) this.segmentStartIndexes.push(this.recordCount);
    this.isAtSegmentStart = false;

    const index = this.recordCount++ % BLOCK_RECORD_COUNT;
    if (index === 0) this.blocks.push(allocateTrack(BLOCK_RECORD_COUNT));
    const block = this.blocks[this.blocks.length - 1];
    block.latitude[index] = record.latitude;
    block.longitude[index] = record.longitude;
    block.elevationM[index] = validateValue("elevationM", record.elevationM);
    block.timeMs[index] = validateValue("timeMs", record.timeMs);
    block.heartRate[index] = validateValue("heartRate", Math.round(record.heartRate));
    block.cadence[index] = validateValue("cadence", Math.round(record.cadence));
    block.power[index] = validateValue("power", Math.round(record.power));
    block.recordedDistanceM[index] = validateValue("recordedDistanceM", record.recordedDistanceM);
  }

  private async joinColumn(column: TrackColumn, task: TaskContext): Promise<Float64Array> {
    const values = new Float64Array(this.recordCount);
    const copyBlock = (startIndex: number, endIndex: number): void => {
      const block = this.blocks[startIndex / BLOCK_RECORD_COUNT];
      values.set(block[column].subarray(0, endIndex - startIndex), startIndex);
    };
    await forEachChunk(task, this.recordCount, copyBlock, BLOCK_RECORD_COUNT);
    return values;
  }
}

function hasValidPosition({ latitude, longitude }: FileRecord): boolean {
  return !Number.isNaN(validateValue("latitude", latitude) + validateValue("longitude", longitude));
}

function hasMeasurement(record: FileRecord): boolean {
  return (
    record.heartRate > 0 ||
    record.cadence >= 0 ||
    record.power >= 0 ||
    record.recordedDistanceM >= 0
  );
}

/** NaN counts as zero. */
export async function hasNonZeroValue(values: Float64Array, task: TaskContext): Promise<boolean> {
  let isFound = false;
  await forEachChunk(task, values.length, (startIndex, endIndex) => {
    isFound ||= values.subarray(startIndex, endIndex).some(Boolean);
  });
  return isFound;
}

export function clearColumn(values: Float64Array, task: TaskContext): Promise<void> {
  return forEachChunk(task, values.length, (startIndex, endIndex) => {
    values.fill(NaN, startIndex, endIndex);
  });
}
