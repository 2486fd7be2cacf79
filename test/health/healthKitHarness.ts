import { getActiveDurationSec, type SampleType, type WorkoutRecording } from "@/lib/workout/model";
import { createHealthKitStore } from "@/services/health/healthKit/createHealthKitStore";

import {
  createHealthKitDatabase,
  OWN_SOURCE,
  ROUTE,
  toQuantityType,
  WORKOUT,
} from "./healthKitDatabase";
import { simulateHealthKitExtras } from "./healthKitExtrasSimulator";
import { simulateHealthKitLibrary } from "./healthKitLibrarySimulator";
import { createNativeCalls } from "./nativeCalls";
import { listPoints, listSamples } from "./recordings";

export const WATCH_SOURCE = { name: "Apple Watch", bundleIdentifier: "com.apple.health.watch" };

const ACTIVITY_TYPES: Record<string, number> = { run: 37, ride: 13, walk: 52, hike: 24, swim: 46 };

function getQuantityName(type: SampleType, sport: string) {
  const names: Partial<Record<SampleType, string>> = {
    heartRate: "HeartRate",
    energy: "ActiveEnergyBurned",
    basalEnergy: "BasalEnergyBurned",
    steps: "StepCount",
    distance: sport === "ride" ? "DistanceCycling" : "DistanceWalkingRunning",
    power: sport === "ride" ? "CyclingPower" : "RunningPower",
    strideLength: "RunningStrideLength",
  };
  return names[type]!;
}

export function createEvent(type: number, startMs: number, endMs = startMs, metadata = {}) {
  return { type, startDate: new Date(startMs), endDate: new Date(endMs), metadata };
}

export function createHealthKitHarness() {
  const database = createHealthKitDatabase();
  const calls = createNativeCalls();
  const { healthKit, openProxies } = simulateHealthKitLibrary(database, calls);
  const extras = simulateHealthKitExtras(database, calls);

  /** Stores the recording as a watch would, with each sample type condensed into one series. */
  function addRecording({ workout, route, samples }: WorkoutRecording) {
    const common = { source: WATCH_SOURCE, startMs: workout.startMs, endMs: workout.endMs };
    const toQuantity = (quantity: number | null, unit: string) =>
      quantity === null ? undefined : { quantity, unit };
    const { uuid: workoutUuid } = database.add({
      ...common,
      type: WORKOUT,
      metadata: { HKIndoorWorkout: workout.isIndoor },
      workoutFields: {
        workoutActivityType: ACTIVITY_TYPES[workout.sport],
        duration: toQuantity(getActiveDurationSec(workout), "s"),
        totalDistance: toQuantity(workout.distanceM, "meters"),
        totalEnergyBurned: toQuantity(workout.energyKcal, "kcal"),
        events: [
          ...workout.pauses.flatMap(({ startMs, endMs }) => [
            createEvent(1, startMs),
            createEvent(2, endMs),
          ]),
          ...workout.laps.map(({ startMs, endMs }) => createEvent(3, startMs, endMs)),
        ],
      },
    });
    if (route) {
      const locations = listPoints(route).map(({ timeMs, elevationM, ...position }) => ({
        ...position,
        date: new Date(timeMs),
        altitude: elevationM || 0,
        verticalAccuracy: Number.isNaN(elevationM) ? -1 : 3,
      }));
      database.add({ ...common, type: ROUTE, workoutUuid, locations });
    }
    for (const [sampleType, series] of Object.entries(samples)) {
      const type = toQuantityType(getQuantityName(sampleType as SampleType, workout.sport));
      database.add({ ...common, type, workoutUuid, quantities: listSamples(series) });
    }
    return workoutUuid;
  }

  return {
    store: createHealthKitStore({ healthKit, extras, openUrl: async () => {} }),
    database,
    calls,
    openProxies,
    addRecording,
    getObject: (uuid: string) => database.objects.find((object) => object.uuid === uuid)!,
    removeWorkout(uuid: string) {
      database.objects = database.objects.filter(
        (object) => (object.type === ROUTE ? object.workoutUuid : object.uuid) !== uuid,
      );
    },
    countOwnObjects: () => database.objects.filter(({ source }) => source === OWN_SOURCE).length,
    refuseRouteAndHeartRate() {
      database.shareAnswers.set(ROUTE, false).set(toQuantityType("HeartRate"), false);
    },
    makeUnavailable() {
      database.isAvailable = false;
    },
  };
}
