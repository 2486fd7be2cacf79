import type { TaskContext } from "@/lib/task";
import type { Track } from "@/lib/track/model";

import type { RouteResult } from "../healthStore";
import { mapRoutePoints, toRouteResult, type LocationReader } from "../routeConversion";
import { formatTime } from "./intervals";
import type { StoredLocation, ValueFields } from "./nativeTypes";

/** A session with its route must fit in 1,000,000 bytes; this allows about 80 for each point. */
export const MAX_ROUTE_POINT_COUNT = 12_000;

const LOCATION_READER: LocationReader<StoredLocation> = {
  getTimeMs: ({ time }) => Date.parse(time),
  getElevationM: ({ altitude }) => altitude?.inMeters ?? NaN,
};

export function decodeRoute(locations: StoredLocation[], task: TaskContext): Promise<RouteResult> {
  return toRouteResult([locations], LOCATION_READER, task);
}

function createLocation(route: Track, index: number): ValueFields {
  const elevationM = route.elevationM[index];
  return {
    time: formatTime(route.timeMs[index]),
    latitude: route.latitude[index],
    longitude: route.longitude[index],
    altitude: Number.isFinite(elevationM) ? { value: elevationM, unit: "meters" } : null,
  };
}

export function encodeRoute(route: Track, task: TaskContext): Promise<ValueFields[]> {
  return mapRoutePoints(route, createLocation, task);
}
