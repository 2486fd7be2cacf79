import type { WorkoutRecording } from "@/lib/workout/model";
import type { HealthStore } from "@/services/health/healthStore";
import { createFakeHealthStore } from "@dev/fakeHealthStore";

import { createHealthConnectHarness } from "./healthConnectHarness";
import { createHealthKitHarness } from "./healthKitHarness";
import type { NativeCalls } from "./nativeCalls";

/** A health store on a fresh install, whose user allows every prompt. */
export interface StoreHarness {
  store: HealthStore;
  /** Stores a workout of another app and returns its uuid. */
  addRecording(recording: WorkoutRecording): string;
  countOwnObjects(): number;
  /** For writing. */
  refuseRouteAndHeartRate(): void;
  makeUnavailable(): void;
}

function createFakeHarness(): StoreHarness {
  let store = createFakeHealthStore();
  return {
    get store() {
      return store;
    },
    addRecording(recording) {
      const uuid = `watch-${store.getStoredWorkouts().length}`;
      void store.addRecording({ ...recording, workout: { ...recording.workout, uuid } });
      return uuid;
    },
    countOwnObjects: () =>
      store.getStoredWorkouts().filter(({ repairJobId }) => repairJobId).length,
    refuseRouteAndHeartRate: () => store.setBehavior("denyPartial"),
    makeUnavailable() {
      store = createFakeHealthStore({ availability: "unavailable" });
    },
  };
}

interface AdapterHarness extends StoreHarness {
  calls: NativeCalls;
  /** Deletes a workout and its route but not its samples, as the user can in the system's app. */
  removeWorkout(uuid: string): void;
}

export const ADAPTER_HARNESSES: [string, () => AdapterHarness][] = [
  ["HealthKit", createHealthKitHarness],
  ["Health Connect", createHealthConnectHarness],
];

export const STORE_HARNESSES: [string, () => StoreHarness][] = [
  ["the fake", createFakeHarness],
  ...ADAPTER_HARNESSES,
];
