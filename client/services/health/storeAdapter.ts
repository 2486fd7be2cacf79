import pLimit from "p-limit";

import { CodedError } from "@/lib/errors";
import type { TaskContext } from "@/lib/task";
import type { WorkoutDraft } from "@/lib/workout/model";

import {
  HealthError,
  type HealthErrorCode,
  type HealthStore,
  type WritePermission,
} from "./healthStore";
import { assertWriteGranted } from "./repairTag";
import { validateDraft, type SampleValidator } from "./validateDraft";

type AccessKind = "read" | "write";

/** What differs between stores. Methods may reject with the native library's own errors. */
export interface StoreAdapter extends Omit<HealthStore, "saveWorkout"> {
  isSampleValid: SampleValidator;
  /** Never shows a prompt. */
  findMissingPermissions(draft: WorkoutDraft): Promise<WritePermission[]>;
  /** Returns the workout's uuid. Wherever it stops, `deleteRepair` must find what it wrote. */
  writeDraft(draft: WorkoutDraft, task: TaskContext): Promise<string>;
  classifyError(nativeError: unknown): HealthErrorCode | "accessDenied";
}

/** Adds what both stores share: typed errors, validation, one write at a time, and rollback. */
export function createHealthStore(adapter: StoreAdapter): HealthStore {
  const enqueueWrite = pLimit(1);

  function toCodedError(error: unknown, accessKind: AccessKind): CodedError {
    if (error instanceof CodedError) return error;
    const code = adapter.classifyError(error);
    const deniedCode = accessKind === "read" ? "readDenied" : "writeDenied";
    return new HealthError(code === "accessDenied" ? deniedCode : code, String(error), {
      cause: error,
    });
  }

  function mapErrors<Arguments extends unknown[], Result>(
    accessKind: AccessKind,
    method: (...methodArguments: Arguments) => Promise<Result>,
  ): (...methodArguments: Arguments) => Promise<Result> {
    return (...methodArguments) =>
      method(...methodArguments).catch((error: unknown) => {
        throw toCodedError(error, accessKind);
      });
  }

  /** A write is suspended in the background, where the user can see it and delete the original. */
  async function rollBackDraft({ repairJobId, originalUuid }: WorkoutDraft): Promise<void> {
    const isOnlyCopy = originalUuid !== null && !(await adapter.getWorkout(originalUuid));
    if (!isOnlyCopy) await adapter.deleteRepair(repairJobId);
  }

  async function saveWorkout(draft: WorkoutDraft, task: TaskContext): Promise<string> {
    await validateDraft(draft, adapter.getCapabilities(draft), adapter.isSampleValid, task);
    assertWriteGranted(await adapter.findMissingPermissions(draft));
    await adapter.deleteRepair(draft.repairJobId);
    try {
      const uuid = await adapter.writeDraft(draft, task);
      // Native calls cannot be interrupted, so a cancellation during the last one is seen here.
      await task.yieldIfDue();
      task.reportProgress(1);
      return uuid;
    } catch (error) {
      // A failed rollback replaces the error: a cancellation must not hide leftover objects.
      await rollBackDraft(draft);
      throw error;
    }
  }

  return {
    name: adapter.name,
    getCapabilities: adapter.getCapabilities,
    getAccess: mapErrors("read", adapter.getAccess),
    requestRead: mapErrors("read", adapter.requestRead),
    requestWrite: mapErrors("write", adapter.requestWrite),
    listWorkouts: mapErrors("read", adapter.listWorkouts),
    getWorkout: mapErrors("read", adapter.getWorkout),
    getRoute: mapErrors("read", adapter.getRoute),
    requestRouteConsent: mapErrors("read", adapter.requestRouteConsent),
    getSamples: mapErrors("read", adapter.getSamples),
    saveWorkout: mapErrors("write", (draft, task) => enqueueWrite(saveWorkout, draft, task)),
    deleteRepair: mapErrors("write", (repairJobId, writtenRange?) =>
      enqueueWrite(adapter.deleteRepair, repairJobId, writtenRange),
    ),
    openHealthApp: mapErrors("read", adapter.openHealthApp),
    openAccessSettings: mapErrors("read", adapter.openAccessSettings),
  };
}

export function createNotFoundError(uuid: string): HealthError {
  return new HealthError("workoutNotFound", `No workout has the uuid ${uuid}.`);
}
