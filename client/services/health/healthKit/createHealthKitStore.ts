import { SAMPLE_TYPES, type WorkoutDraft } from "@/lib/workout/model";

import type { HealthStore, WritePermission } from "../healthStore";
import { listDraftContents } from "../repairTag";
import { createHealthStore } from "../storeAdapter";
import { findAvailableType, findUnwritableContents, getAccess, listAvailableTypes } from "./access";
import { deleteRepair } from "./deleteRepair";
import { classifyError } from "./errors";
import type { HealthKitDependencies } from "./nativeTypes";
import { readSamples } from "./readSamples";
import { readRoute } from "./route";
import { getStoreAttributes } from "./workoutMapping";
import { findWorkout, listWorkouts, mapWorkoutProxy } from "./workoutQueries";
import { writeDraft } from "./writeDraft";

const HEALTH_APP_URL = "x-apple-health://";

export function createHealthKitStore(dependencies: HealthKitDependencies): HealthStore {
  const { healthKit, openUrl } = dependencies;

  async function findMissingPermissions(draft: WorkoutDraft): Promise<WritePermission[]> {
    const { nativeType } = getStoreAttributes(draft);
    return findUnwritableContents(healthKit, nativeType, listDraftContents(draft));
  }

  return createHealthStore({
    name: "appleHealth",
    classifyError,
    isSampleValid: () => true,

    getAccess: () => getAccess(healthKit),
    async requestRead() {
      await healthKit.requestAuthorization({ toRead: listAvailableTypes(healthKit) });
    },
    async requestWrite(draft) {
      const { nativeType } = getStoreAttributes(draft);
      const objectTypes = listDraftContents(draft).flatMap(
        (content) => findAvailableType(healthKit, nativeType, content) ?? [],
      );
      // The write is read back, and HealthKit refuses a query for a type that was never requested.
      await healthKit.requestAuthorization({ toShare: objectTypes, toRead: objectTypes });
      return findMissingPermissions(draft);
    },
    findMissingPermissions,
    getCapabilities(workout) {
      const { nativeType, unsupportedDetails } = getStoreAttributes(workout);
      return {
        sampleTypes: SAMPLE_TYPES.filter((type) => findAvailableType(healthKit, nativeType, type)),
        maxRoutePointCount: null,
        unsupportedDetails,
      };
    },

    listWorkouts: (fromMs, toMs, pageToken) => listWorkouts(healthKit, fromMs, toMs, pageToken),
    getWorkout: (uuid) => findWorkout(healthKit, uuid),
    getRoute: (uuid, task) => mapWorkoutProxy(healthKit, uuid, (stored) => readRoute(stored, task)),
    // The read permission covers every route.
    requestRouteConsent: () => Promise.resolve(),
    getSamples: (uuid, type, task) =>
      mapWorkoutProxy(healthKit, uuid, (stored) => readSamples(dependencies, stored, type, task)),

    writeDraft: (draft, task) => writeDraft(dependencies, draft, task),
    deleteRepair: (repairJobId) => deleteRepair(healthKit, repairJobId),

    openHealthApp: () => openUrl(HEALTH_APP_URL),
    // An app's own page in Settings has no Health switches; they are in the Health app.
    openAccessSettings: () => openUrl(HEALTH_APP_URL),
  });
}
