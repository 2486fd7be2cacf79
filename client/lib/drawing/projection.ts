import type { IndexRange } from "../ranges";
import { forEachChunk, type TaskContext } from "../task";
import { METERS_PER_DEGREE, RADIANS_PER_DEGREE, wrapLongitude } from "../track/distance";
import { getRecordCount, hasPosition, type Track } from "../track/model";

/** Excluded parts leave the frame when they would shrink the rest by more than this factor. */
const MAX_EXCLUDED_SHRINK_FACTOR = 10;

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular projection in meters from the frame's center; y increases southward. */
export interface Projection {
  /** One entry per record; NaN without a position. */
  x: Float32Array;
  y: Float32Array;
  /** Ascending indexes of the records that have a position and are not spikes. Never empty. */
  pointIndexes: Uint32Array;
  frameM: Size;
}

interface Frame {
  centerLatitude: number;
  centerLongitude: number;
  metersPerDegreeLongitude: number;
  sizeM: Size;
}

async function findPointIndexes(
  track: Track,
  omittedRangeLists: (readonly IndexRange[])[],
  task: TaskContext,
): Promise<Uint32Array> {
  const isOmitted = new Uint8Array(getRecordCount(track));
  for (const ranges of omittedRangeLists) {
    await forEachChunk(task, ranges.length, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) {
        isOmitted.fill(1, ranges[index].startIndex, ranges[index].endIndex);
      }
    });
  }
  const pointIndexes = new Uint32Array(isOmitted.length);
  let pointCount = 0;
  await forEachChunk(task, isOmitted.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      if (!isOmitted[index] && hasPosition(track, index)) pointIndexes[pointCount++] = index;
    }
  });
  return pointIndexes.subarray(0, pointCount);
}

async function computeFrame(
  { latitude, longitude }: Track,
  pointIndexes: Uint32Array,
  task: TaskContext,
): Promise<Frame> {
  let [south, north, west, east] = [Infinity, -Infinity, Infinity, -Infinity];
  let unwrappedLongitude = 0;
  await forEachChunk(task, pointIndexes.length, (startIndex, endIndex) => {
    for (let position = startIndex; position < endIndex; position++) {
      const index = pointIndexes[position];
      unwrappedLongitude += wrapLongitude(longitude[index] - unwrappedLongitude);
      west = Math.min(west, unwrappedLongitude);
      east = Math.max(east, unwrappedLongitude);
      south = Math.min(south, latitude[index]);
      north = Math.max(north, latitude[index]);
    }
  });
  const centerLatitude = (south + north) / 2;
  const metersPerDegreeLongitude =
    METERS_PER_DEGREE * Math.cos(centerLatitude * RADIANS_PER_DEGREE);
  return {
    centerLatitude,
    centerLongitude: (west + east) / 2,
    metersPerDegreeLongitude,
    sizeM: {
      width: Math.min(360, east - west) * metersPerDegreeLongitude,
      height: (north - south) * METERS_PER_DEGREE,
    },
  };
}

export function getExtent(size: Size): number {
  return Math.max(size.width, size.height);
}

/** Returns null for a track with no position outside `spikes`. Spikes never affect the frame. */
export async function projectTrack(
  track: Track,
  spikes: readonly IndexRange[],
  excludedRanges: readonly IndexRange[],
  task: TaskContext,
): Promise<Projection | null> {
  const pointIndexes = await findPointIndexes(track, [spikes], task);
  if (pointIndexes.length === 0) return null;

  let frame = await computeFrame(track, pointIndexes, task);
  if (excludedRanges.length > 0) {
    const includedIndexes = await findPointIndexes(track, [spikes, excludedRanges], task);
    const includedFrame = await computeFrame(track, includedIndexes, task);
    const maxExtentM = getExtent(includedFrame.sizeM) * MAX_EXCLUDED_SHRINK_FACTOR;
    if (includedIndexes.length > 1 && getExtent(frame.sizeM) > maxExtentM) frame = includedFrame;
  }

  const { centerLatitude, centerLongitude, metersPerDegreeLongitude } = frame;
  const x = new Float32Array(getRecordCount(track));
  const y = new Float32Array(x.length);
  await forEachChunk(task, x.length, (startIndex, endIndex) => {
    for (let index = startIndex; index < endIndex; index++) {
      x[index] = wrapLongitude(track.longitude[index] - centerLongitude) * metersPerDegreeLongitude;
      y[index] = (centerLatitude - track.latitude[index]) * METERS_PER_DEGREE;
    }
  });
  return { x, y, pointIndexes, frameM: frame.sizeM };
}
