import { forEachChunk, type TaskContext } from "@/lib/task";
import { allocateTrack, getRecordCount, type Track } from "@/lib/track/model";

import type { RouteResult } from "./healthStore";

/** Smaller than the default, because each point allocates a Date or parses a time. */
const POINT_CHUNK_SIZE = 512;

interface Position {
  latitude: number;
  longitude: number;
}

export interface LocationReader<Location> {
  getTimeMs(location: Location): number;
  /** NaN if unknown. */
  getElevationM(location: Location): number;
}

/** Joins `routes` in time order; each becomes a segment, and no point is dropped. */
export async function toRouteResult<Location extends Position>(
  routes: readonly (readonly Location[])[],
  reader: LocationReader<Location>,
  task: TaskContext,
): Promise<RouteResult> {
  const segments = routes
    .filter((locations) => locations.length > 0)
    .sort(([first], [second]) => reader.getTimeMs(first) - reader.getTimeMs(second));
  if (segments.length === 0) return { status: "none" };

  const track = allocateTrack(segments.reduce((count, { length }) => count + length, 0));
  const segmentStartIndexes: number[] = [];
  let pointIndex = 0;
  for (const locations of segments) {
    segmentStartIndexes.push(pointIndex);
    const copyLocations = (startIndex: number, endIndex: number): void => {
      for (let index = startIndex; index < endIndex; index++, pointIndex++) {
        const location = locations[index];
        track.latitude[pointIndex] = location.latitude;
        track.longitude[pointIndex] = location.longitude;
        track.elevationM[pointIndex] = reader.getElevationM(location);
        track.timeMs[pointIndex] = reader.getTimeMs(location);
      }
    };
    await forEachChunk(task, locations.length, copyLocations, POINT_CHUNK_SIZE);
  }
  return { status: "available", track: { ...track, segmentStartIndexes } };
}

export async function mapRoutePoints<Location>(
  route: Track,
  createLocation: (route: Track, index: number) => Location,
  task: TaskContext,
): Promise<Location[]> {
  const locations: Location[] = [];
  const appendLocations = (startIndex: number, endIndex: number): void => {
    for (let index = startIndex; index < endIndex; index++) {
      locations.push(createLocation(route, index));
    }
  };
  await forEachChunk(task, getRecordCount(route), appendLocations, POINT_CHUNK_SIZE);
  return locations;
}
