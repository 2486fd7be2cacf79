import type { TaskContext } from "@/lib/task";
import {
  SAMPLE_TYPES,
  type StoreCapabilities,
  type Workout,
  type WorkoutDraft,
  type WorkoutRecording,
} from "@/lib/workout/model";
import {
  HealthError,
  type HealthAvailability,
  type HealthStore,
  type HealthStoreName,
  type WritePermission,
} from "@/services/health/healthStore";
import { createHealthStore, createNotFoundError } from "@/services/health/storeAdapter";

import { PERMISSION_OVERRIDES, type FakeBehavior } from "./health/fakeBehavior";
import {
  findMissingPermissions,
  getReportedReadAccess,
  UNREQUESTED_PERMISSIONS,
  type FakePermissions,
  type PromptKind,
} from "./health/fakePermissions";
import { selectPage, toLazyRecording, type LazyRecording } from "./health/workoutTable";

export { GRANTED_PERMISSIONS } from "./health/fakePermissions";

export type FakeStoreChange =
  | { type: "added"; recording: WorkoutRecording }
  | { type: "removed"; uuid: string }
  | { type: "permissions"; permissions: FakePermissions };

export interface FakeHealthStoreOptions {
  name?: HealthStoreName;
  availability?: HealthAvailability;
  capabilities?: Partial<StoreCapabilities>;
  /** Defaults to never requested, as on a fresh install. Tests can pass GRANTED_PERMISSIONS. */
  permissions?: FakePermissions;
  /** Whether another app's route needs `requestRouteConsent`, as in Health Connect. */
  requiresRouteConsent?: boolean;
  pageSize?: number;
  /** Duration of each call under the "delay" behavior. */
  delayMs?: number;
  /** Stands in for the system prompt; resolves to true for Allow, which is the default. */
  showPrompt?: (kind: PromptKind) => Promise<boolean>;
  /** Stands in for leaving the app. */
  openSystemScreen?: (screen: "healthApp" | "accessSettings") => Promise<void>;
  /** Awaited after each change, so that a caller can persist it. */
  onChange?: (change: FakeStoreChange) => Promise<void>;
}

export interface FakeHealthStore extends HealthStore {
  /** Adds a workout as a watch would. It can be read at once; the promise is that of `onChange`. */
  addRecording(recording: WorkoutRecording): Promise<void>;
  /** Adds generated or already persisted workouts, without calling `onChange`. */
  addLazyRecordings(recordings: LazyRecording[]): void;
  /** Deletes a workout as the user would in the system's Health app. */
  removeWorkout(uuid: string): Promise<void>;
  /** Every stored workout, regardless of permissions and behavior. */
  getStoredWorkouts(): Workout[];
  getStoredRecording(uuid: string): Promise<WorkoutRecording | null>;
  setBehavior(behavior: FakeBehavior): void;
  /** Changes access as the user would in the system's settings. */
  setPermissions(permissions: Partial<FakePermissions>): Promise<void>;
}

const WRITE_STEP_COUNT = 10;

const FULL_CAPABILITIES: StoreCapabilities = {
  sampleTypes: SAMPLE_TYPES,
  maxRoutePointCount: null,
  unsupportedDetails: [],
};

function toRecording({ route, samples, ...attributes }: WorkoutDraft): WorkoutRecording {
  // As in a real store, each save has a new uuid.
  const uuid = `${attributes.repairJobId}-${Math.random().toString(36).slice(2)}`;
  return { workout: { ...attributes, uuid, sourceName: "Routemend" }, route, samples };
}

export function createFakeHealthStore({
  name = "appleHealth",
  availability = "available",
  capabilities,
  permissions = UNREQUESTED_PERMISSIONS,
  requiresRouteConsent = false,
  pageSize = 20,
  delayMs = 3000,
  showPrompt = async () => true,
  openSystemScreen = async () => {},
  onChange = async () => {},
}: FakeHealthStoreOptions = {}): FakeHealthStore {
  const recordings = new Map<string, LazyRecording>();
  let behavior: FakeBehavior = "normal";

  function getPermissions(): FakePermissions {
    return { ...permissions, ...PERMISSION_OVERRIDES[behavior] };
  }

  function setPermissions(changes: Partial<FakePermissions>): Promise<void> {
    permissions = { ...permissions, ...changes };
    return onChange({ type: "permissions", permissions });
  }

  function getStoredWorkouts(): Workout[] {
    return Array.from(recordings.values(), ({ workout }) => workout);
  }

  function addRecording(recording: WorkoutRecording): Promise<void> {
    recordings.set(recording.workout.uuid, toLazyRecording(recording));
    return onChange({ type: "added", recording });
  }

  function removeWorkout(uuid: string): Promise<void> {
    recordings.delete(uuid);
    return onChange({ type: "removed", uuid });
  }

  function assertAvailable(): void {
    if (availability !== "available") {
      throw new HealthError("healthUnavailable", `availability is "${availability}".`);
    }
  }

  async function simulateCall(durationMs: number = delayMs): Promise<void> {
    assertAvailable();
    if (behavior === "delay") await new Promise((resolve) => setTimeout(resolve, durationMs));
    if (behavior === "throw") throw new Error('behavior is "throw".');
  }

  /** Returns whether other apps' workouts are visible. Apple Health hides a denial. */
  async function beginRead(): Promise<boolean> {
    await simulateCall();
    const { read } = getPermissions();
    if (read === "granted") return behavior !== "empty";
    if (read === "denied" && name === "appleHealth") return false;
    throw new HealthError("readDenied", `The read permission is "${read}".`);
  }

  /** An app can always read what it wrote itself. */
  async function findRecording(uuid: string): Promise<LazyRecording | null> {
    const recording = recordings.get(uuid) ?? null;
    if (recording?.workout.repairJobId) {
      await simulateCall();
      return recording;
    }
    return (await beginRead()) ? recording : null;
  }

  async function loadRecording(uuid: string, task: TaskContext): Promise<WorkoutRecording> {
    const recording = await findRecording(uuid);
    if (!recording) throw createNotFoundError(uuid);
    await task.yieldIfDue();
    return recording.load();
  }

  /** As on a phone, the prompt appears only until it is answered. */
  async function requestPermission(kind: "read" | "write"): Promise<void> {
    assertAvailable();
    if (permissions[kind] !== "notRequested") return;
    await setPermissions({ [kind]: (await showPrompt(kind)) ? "granted" : "denied" });
  }

  async function listMissingPermissions(draft: WorkoutDraft): Promise<WritePermission[]> {
    assertAvailable();
    return findMissingPermissions(draft, getPermissions().write);
  }

  // Validation, error mapping and rollback are those of the real stores.
  const store = createHealthStore({
    name,

    async getAccess() {
      const { read, write } = getPermissions();
      return { availability, read: getReportedReadAccess(name, read), write };
    },
    requestRead: () => requestPermission("read"),
    async requestWrite(draft) {
      await requestPermission("write");
      return listMissingPermissions(draft);
    },
    getCapabilities: () => ({ ...FULL_CAPABILITIES, ...capabilities }),

    async listWorkouts(fromMs, toMs, pageToken) {
      const workouts = (await beginRead()) ? getStoredWorkouts() : [];
      return selectPage(workouts, { fromMs, toMs, pageToken, pageSize });
    },
    getWorkout: async (uuid) => (await findRecording(uuid))?.workout ?? null,
    async getRoute(uuid, task) {
      const { workout, route } = await loadRecording(uuid, task);
      if (!route) return { status: "none" };
      const isReleased = workout.repairJobId || permissions.consentedRouteUuids.includes(uuid);
      if (requiresRouteConsent && !isReleased) return { status: "consentRequired" };
      return { status: "available", track: route };
    },
    async requestRouteConsent(uuid) {
      if (!(await showPrompt("routeConsent"))) {
        throw new HealthError("routeConsentDenied", `Consent was denied for uuid ${uuid}.`);
      }
      await setPermissions({ consentedRouteUuids: [...permissions.consentedRouteUuids, uuid] });
    },
    getSamples: async (uuid, type, task) => (await loadRecording(uuid, task)).samples[type] ?? null,

    findMissingPermissions: listMissingPermissions,
    async writeDraft(draft, task) {
      const recording = toRecording(draft);
      await addRecording(recording);
      for (let step = 1; step <= WRITE_STEP_COUNT; step++) {
        await simulateCall(delayMs / WRITE_STEP_COUNT);
        await task.yieldIfDue();
        task.reportProgress(step / WRITE_STEP_COUNT);
      }
      if (behavior === "throwOnWrite") throw new Error('behavior is "throwOnWrite".');
      return recording.workout.uuid;
    },
    async deleteRepair(repairJobId) {
      await simulateCall(delayMs / WRITE_STEP_COUNT);
      const tagged = getStoredWorkouts().filter((workout) => workout.repairJobId === repairJobId);
      for (const { uuid } of tagged) await removeWorkout(uuid);
    },
    classifyError: () => "storeFailure",
    isSampleValid: () => true,

    openHealthApp: () => openSystemScreen("healthApp"),
    openAccessSettings: () => openSystemScreen("accessSettings"),
  });

  return {
    ...store,
    addRecording,
    addLazyRecordings(added) {
      for (const recording of added) recordings.set(recording.workout.uuid, recording);
    },
    removeWorkout,
    getStoredWorkouts,
    getStoredRecording: async (uuid) => (await recordings.get(uuid)?.load()) ?? null,
    setBehavior(nextBehavior) {
      behavior = nextBehavior;
    },
    setPermissions,
  };
}
