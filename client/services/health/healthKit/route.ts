import type { LocationForSaving, WorkoutRouteLocation } from "@kingstinct/react-native-healthkit";

import type { TaskContext } from "@/lib/task";
import type { Track } from "@/lib/track/model";

import type { RouteResult } from "../healthStore";
import { mapRoutePoints, toRouteResult, type LocationReader } from "../routeConversion";
import type { WorkoutProxy } from "./nativeTypes";
import type { StoredWorkout } from "./workoutQueries";

/** CLLocation's marker for an unknown speed, course or altitude. */
const UNKNOWN = -1;
/** Files record no accuracy, and Apple advises against points above 50 m. */
const NOMINAL_ACCURACY_M = 5;

const LOCATION_READER: LocationReader<WorkoutRouteLocation> = {
  getTimeMs: ({ date }) => date.getTime(),
  getElevationM: ({ altitude, verticalAccuracy }) => (verticalAccuracy < 0 ? NaN : altitude),
};

export async function readRoute(
  { proxy, tag }: StoredWorkout,
  task: TaskContext,
): Promise<RouteResult> {
  if (tag && !tag.contents.includes("route")) return { status: "none" };
  const routes = (await proxy.getWorkoutRoutes()).map(({ locations }) => locations);
  return toRouteResult(routes, LOCATION_READER, task);
}

function createLocation(route: Track, index: number): LocationForSaving {
  const hasElevation = Number.isFinite(route.elevationM[index]);
  return {
    date: new Date(route.timeMs[index]),
    latitude: route.latitude[index],
    longitude: route.longitude[index],
    altitude: hasElevation ? route.elevationM[index] : 0,
    horizontalAccuracy: NOMINAL_ACCURACY_M,
    verticalAccuracy: hasElevation ? NOMINAL_ACCURACY_M : UNKNOWN,
    speed: UNKNOWN,
    course: UNKNOWN,
  };
}

/** One call, because the library makes a separate route of each. */
export async function writeRoute(
  proxy: WorkoutProxy,
  route: Track,
  task: TaskContext,
): Promise<void> {
  await proxy.saveWorkoutRoute(await mapRoutePoints(route, createLocation, task));
}
