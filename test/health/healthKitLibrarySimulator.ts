import type { HealthKitLibrary } from "@/services/health/healthKit/nativeTypes";

import {
  createHealthKitError,
  OWN_SOURCE,
  ROUTE,
  WORKOUT,
  type HealthKitDatabase,
  type HealthKitObject,
} from "./healthKitDatabase";
import { requireThat, type NativeCalls } from "./nativeCalls";

const LOCATION_NUMBERS = [
  "latitude",
  "longitude",
  "altitude",
  "speed",
  "course",
  "horizontalAccuracy",
  "verticalAccuracy",
];

interface Filter {
  uuids?: string[];
  date?: { startDate: Date; endDate: Date; strictStartDate?: boolean };
  metadata?: { withMetadataKey: string; value: unknown };
  workout?: { uuid: string };
}

interface AuthorizationRequest {
  toRead?: string[];
  toShare?: string[];
}

function matchesFilter(object: HealthKitObject, { uuids, date, metadata, workout }: Filter) {
  const comparedMs = date?.strictStartDate ? object.startMs : object.endMs;
  return (
    (!uuids || uuids.includes(object.uuid)) &&
    (!date || (comparedMs >= +date.startDate && object.startMs < +date.endDate)) &&
    (!metadata || object.metadata[metadata.withMetadataKey] === metadata.value) &&
    (!workout || object.workoutUuid === workout.uuid)
  );
}

/** Simulates @kingstinct/react-native-healthkit 16.2.0. */
export function simulateHealthKitLibrary(database: HealthKitDatabase, calls: NativeCalls) {
  const openProxies = new Set<object>();

  function createProxy(workout: HealthKitObject) {
    const { uuid, source, startMs, endMs, metadata, workoutFields } = workout;
    const requireOpen = () => requireThat(openProxies.has(proxy), () => new Error("Disposed."));
    const proxy = {
      uuid,
      toJSON: () => ({
        uuid,
        startDate: new Date(startMs),
        endDate: new Date(endMs),
        sourceRevision: { source },
        metadata,
        ...workoutFields,
      }),
      dispose: () => openProxies.delete(proxy),
      ...calls.intercept({
        getWorkoutRoutes() {
          requireOpen();
          const routes = database.query(ROUTE).filter(({ workoutUuid }) => workoutUuid === uuid);
          return routes.map(({ locations }) => ({ locations }));
        },
        saveWorkoutRoute(locations: Record<string, unknown>[]) {
          requireOpen();
          database.requireSharing(ROUTE);
          const isComplete = (location: Record<string, unknown>) =>
            location.date instanceof Date &&
            LOCATION_NUMBERS.every((key) => Number.isFinite(location[key]));
          requireThat(locations.length > 0 && locations.every(isComplete), () =>
            createHealthKitError(3),
          );
          database.add({
            type: ROUTE,
            source: OWN_SOURCE,
            startMs,
            endMs,
            workoutUuid: uuid,
            locations,
          });
          return true;
        },
      }),
    };
    openProxies.add(proxy);
    return proxy;
  }

  function recordAnswers(access: "read" | "share", types: string[] = []) {
    const answers = access === "read" ? database.readAnswers : database.shareAnswers;
    for (const type of types) {
      if (!answers.has(type)) answers.set(type, database.answerPrompt(access, type));
    }
  }

  const library = {
    isHealthDataAvailable: () => database.isAvailable,
    isObjectTypeAvailable: database.isTypeAvailable,
    currentAppSource: () => OWN_SOURCE,
    authorizationStatusFor(type: string) {
      database.requireType(type);
      return database.shareAnswers.has(type) ? 1 + Number(database.shareAnswers.get(type)) : 0;
    },
    ...calls.intercept({
      getRequestStatusForAuthorization: ({ toRead = [] }: AuthorizationRequest) =>
        toRead.every((type) => database.readAnswers.has(type)) ? 2 : 1,
      requestAuthorization({ toRead, toShare }: AuthorizationRequest) {
        requireThat(database.isAvailable, () => createHealthKitError(1));
        recordAnswers("read", toRead);
        recordAnswers("share", toShare);
        return true;
      },
      queryWorkoutSamples: ({ limit, filter = {} }: { limit: number; filter?: Filter }) =>
        database
          .query(WORKOUT)
          .filter((object) => matchesFilter(object, filter))
          .sort((first, second) => second.startMs - first.startMs)
          .slice(0, limit > 0 ? limit : undefined)
          .map(createProxy),
      // Deleting a workout leaves its samples and its route.
      deleteObjects(type: string, filter: Filter) {
        requireThat(Object.keys(filter).length > 0, () => new Error("Unable to create predicate"));
        requireThat(
          !filter.workout || openProxies.has(filter.workout),
          () => new Error("Disposed."),
        );
        database.requireType(type);
        database.requireSharing(type);
        const previousCount = database.objects.length;
        database.objects = database.objects.filter(
          (object) =>
            !(
              object.type === type &&
              object.source === OWN_SOURCE &&
              matchesFilter(object, filter)
            ),
        );
        return previousCount - database.objects.length;
      },
    }),
  };
  return { healthKit: library as unknown as HealthKitLibrary, openProxies };
}
