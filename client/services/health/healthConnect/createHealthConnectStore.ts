import { SAMPLE_TYPES, type WorkoutDraft } from "@/lib/workout/model";

import type { HealthStore, WritePermission } from "../healthStore";
import { createHealthStore } from "../storeAdapter";
import {
  initializeClient,
  findUnwritableContents,
  getAccess,
  getAvailability,
  requestAccess,
} from "./access";
import { deleteRepair } from "./deleteRepair";
import { classifyError } from "./errors";
import type { HealthConnectDependencies } from "./nativeTypes";
import { getDataRecordType, isSampleValid } from "./recordTypes";
import { MAX_ROUTE_POINT_COUNT } from "./route";
import { listSessionContents } from "./sessionMapping";
import { createWorkoutReader } from "./workoutReader";
import { writeDraft } from "./writeDraft";

const INSTALL_URL = "market://details?id=com.google.android.apps.healthdata";

export function createHealthConnectStore(dependencies: HealthConnectDependencies): HealthStore {
  const { healthConnect, openUrl } = dependencies;
  const { clearCache, ...readMethods } = createWorkoutReader(dependencies);

  async function findMissingPermissions(draft: WorkoutDraft): Promise<WritePermission[]> {
    const grants = await initializeClient(healthConnect);
    return findUnwritableContents(grants, draft.activityType, listSessionContents(draft));
  }

  /** The library crashes the app if it opens a screen that is not installed. */
  async function openScreen(open: () => void): Promise<void> {
    if ((await getAvailability(healthConnect)) === "installRequired") return openUrl(INSTALL_URL);
    await initializeClient(healthConnect);
    open();
  }

  return createHealthStore({
    name: "healthConnect",
    classifyError,
    isSampleValid,

    getAccess: () => getAccess(dependencies),
    requestRead: () => requestAccess(dependencies, "read"),
    async requestWrite(draft) {
      if ((await findMissingPermissions(draft)).length === 0) return [];
      await requestAccess(dependencies, "write");
      return findMissingPermissions(draft);
    },
    findMissingPermissions,
    getCapabilities: ({ activityType }) => ({
      sampleTypes: SAMPLE_TYPES.filter((type) => getDataRecordType(activityType, type)),
      maxRoutePointCount: MAX_ROUTE_POINT_COUNT,
      unsupportedDetails: [],
    }),

    ...readMethods,

    writeDraft: (draft, task) => writeDraft(dependencies, draft, task),
    deleteRepair: (repairJobId, writtenRange) =>
      deleteRepair(dependencies, repairJobId, writtenRange).finally(clearCache),

    openHealthApp: () => openScreen(() => healthConnect.openHealthConnectDataManagement()),
    openAccessSettings: () => openScreen(() => healthConnect.openHealthConnectSettings()),
  });
}
