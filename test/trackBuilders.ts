import type { IndexRange } from "@/lib/ranges";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE } from "@/lib/track/distance";
import {
  allocateTrack,
  getRecordCount,
  TRACK_COLUMNS,
  type Track,
  type TrackColumn,
} from "@/lib/track/model";

export const START_MS = Date.UTC(2024, 5, 1, 10);
export const ORIGIN = { latitude: 47, longitude: 8 };

const METERS_PER_LONGITUDE_DEGREE =
  METERS_PER_DEGREE * Math.cos(ORIGIN.latitude * RADIANS_PER_DEGREE);

/** A constant, the values by index, or a function of the index. NaN is a missing value. */
export type ColumnValues = number | number[] | ((index: number) => number);

export interface TrackOptions extends Partial<Record<TrackColumn, ColumnValues>> {
  recordCount?: number;
  startMs?: number;
  intervalSec?: number;
  speedMps?: number;
  /** Seconds from `startMs`, instead of `intervalSec`. */
  elapsedSec?: ColumnValues;
  /** Meters from ORIGIN, instead of `speedMps`. */
  northM?: ColumnValues;
  eastM?: ColumnValues;
  segmentStartIndexes?: number[];
}

function getValue(values: ColumnValues, index: number): number {
  if (typeof values === "function") return values(index);
  return typeof values === "number" ? values : values[index];
}

/** By default 100 points, 1 s apart, due north at 3 m/s. An array option sets the record count. */
export function buildTrack(options: TrackOptions = {}): Track {
  const { segmentStartIndexes, ...values } = options;
  const {
    recordCount = Object.values(values).find((value) => Array.isArray(value))?.length ?? 100,
    startMs = START_MS,
    intervalSec = 1,
    speedMps = 3,
    elapsedSec = (index: number) => index * intervalSec,
    northM = (index: number) => index * intervalSec * speedMps,
    eastM = 0,
  } = values;
  const columns: Partial<Record<TrackColumn, ColumnValues>> = {
    timeMs: (index) => startMs + getValue(elapsedSec, index) * 1000,
    latitude: (index) => ORIGIN.latitude + getValue(northM, index) / METERS_PER_DEGREE,
    longitude: (index) => ORIGIN.longitude + getValue(eastM, index) / METERS_PER_LONGITUDE_DEGREE,
    ...values,
  };
  const track = allocateTrack(recordCount);
  for (const name of TRACK_COLUMNS) {
    track[name] = track[name].map((_, index) => getValue(columns[name] ?? NaN, index));
  }
  track.longitude = track.longitude.map((value, index) =>
    Number.isNaN(track.latitude[index]) ? NaN : value,
  );
  return { ...track, segmentStartIndexes: segmentStartIndexes ?? track.segmentStartIndexes };
}

/** Returns a copy in which the points in `range` are moved. */
export function displacePoints(
  track: Track,
  range: IndexRange,
  eastM: number,
  northM: number = 0,
): Track {
  const shiftColumn = (values: Float64Array, degrees: number): Float64Array =>
    values.map((value, index) =>
      index >= range.startIndex && index < range.endIndex ? value + degrees : value,
    );
  return {
    ...track,
    latitude: shiftColumn(track.latitude, northM / METERS_PER_DEGREE),
    longitude: shiftColumn(track.longitude, eastM / METERS_PER_LONGITUDE_DEGREE),
  };
}

/** Returns a copy without the records in `range`, as one segment, as signal loss leaves it. */
export function removeRecords(track: Track, range: IndexRange): Track {
  const result = allocateTrack(getRecordCount(track) - (range.endIndex - range.startIndex));
  for (const name of TRACK_COLUMNS) {
    result[name].set(track[name].subarray(0, range.startIndex));
    result[name].set(track[name].subarray(range.endIndex), range.startIndex);
  }
  return result;
}

export function getElapsedSeconds(track: Track): number[] {
  return Array.from(track.timeMs, (timeMs) => (timeMs - START_MS) / 1000);
}
