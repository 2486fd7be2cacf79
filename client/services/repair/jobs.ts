import { getNextJobState, JobStateError } from "@/lib/repair/jobState";
import { doesModeNeedFile, doesModeNeedWorkout } from "@/lib/repair/options";
import { MAX_OFFSET_SEC } from "@/lib/repair/types";
import type { Workout } from "@/lib/workout/model";
import { trackEvent } from "../analytics/trackEvent";
import type { SqlConnection } from "../database/database";
import { deleteJobRow, insertJob, selectJob, selectJobs, updateJobRow } from "../database/jobTable";
import type { StoredFile } from "../files/model";
import { getFile } from "../files/readFiles";
import type { Services } from "../services";
import { getWorkout } from "../workouts/readWorkout";
import {
  isJobEditable,
  RepairError,
  type JobSubject,
  type RepairJob,
  type RepairJobSetup,
} from "./model";
import { retryPendingRollbacks } from "./rollback";

type JobDescription = RepairJobSetup & Pick<RepairJob, "title" | "subject" | "thumbnail">;

/** The fields that a preview or a write sets, as they are in a draft. */
export function getDraftFields(): Omit<
  RepairJob,
  keyof JobDescription | "id" | "state" | "createdAtMs" | "updatedAtMs"
> {
  return {
    warnings: [],
    previewFingerprint: null,
    resultSummary: null,
    resultWorkoutUuid: null,
    error: null,
  };
}

/** Most recently changed first. */
export function listRepairJobs(services: Services): Promise<RepairJob[]> {
  return selectJobs(services.database);
}

/** Rejects with `jobNotFound` for an unknown `jobId`. */
export function getRepairJob(services: Services, jobId: string): Promise<RepairJob> {
  return selectJob(services.database, jobId);
}

export async function createRepairJob(
  services: Services,
  setup: RepairJobSetup,
): Promise<RepairJob> {
  const job: RepairJob = {
    ...(await describeJob(services, setup)),
    ...getDraftFields(),
    id: services.createUuid(),
    state: "draft",
    createdAtMs: Date.now(),
    updatedAtMs: Date.now(),
  };
  await insertJob(services.database, job);
  trackEvent(services, "repairCreated");
  return job;
}

/** Updates the editable job that has the same mode and sources, or else creates one. */
export async function upsertRepairJob(
  services: Services,
  setup: RepairJobSetup,
): Promise<RepairJob> {
  const { fileId, targetWorkoutUuid } = dropUnusedSources(setup);
  const existingJob = (await listRepairJobs(services)).find(
    (job) =>
      isJobEditable(job) &&
      job.options.mode === setup.options.mode &&
      job.fileId === fileId &&
      job.targetWorkoutUuid === targetWorkoutUuid,
  );
  return existingJob
    ? updateRepairJob(services, existingJob.id, setup)
    : createRepairJob(services, setup);
}

/** Replaces the job's setup and returns it to `draft`. */
export async function updateRepairJob(
  services: Services,
  jobId: string,
  setup: RepairJobSetup,
): Promise<RepairJob> {
  const description = await describeJob(services, setup);
  return services.database.runTransaction(async (connection) => {
    await resetJob(connection, await selectEditableJob(connection, jobId), description);
    return selectJob(connection, jobId);
  });
}

/** Deletes a draft, previewed or failed job. What a failed write left behind is still removed. */
export async function deleteRepairJob(services: Services, jobId: string): Promise<void> {
  await services.database.runTransaction(async (connection) => {
    await selectEditableJob(connection, jobId);
    await deleteJobRow(connection, jobId);
  });
  void retryPendingRollbacks(services);
}

/** Applies `changes` to an editable job and discards its preview and error. */
export function resetJob(
  connection: SqlConnection,
  job: RepairJob,
  changes: Partial<JobDescription>,
): Promise<void> {
  const state = getNextJobState(job.state, "edit");
  return updateJobRow(connection, job.id, { ...changes, ...getDraftFields(), state });
}

async function selectEditableJob(connection: SqlConnection, jobId: string): Promise<RepairJob> {
  const job = await selectJob(connection, jobId);
  if (!isJobEditable(job)) {
    throw new JobStateError(
      "invalidJobState",
      `Job ${jobId} in state ${job.state} is not editable.`,
    );
  }
  return job;
}

/** Drops a source that the mode does not use, so that its deletion cannot affect the job. */
function dropUnusedSources({ fileId, targetWorkoutUuid, options }: RepairJobSetup): RepairJobSetup {
  return {
    fileId: doesModeNeedFile(options.mode) ? fileId : null,
    targetWorkoutUuid: doesModeNeedWorkout(options.mode) ? targetWorkoutUuid : null,
    options,
  };
}

async function describeJob(services: Services, setup: RepairJobSetup): Promise<JobDescription> {
  const { fileId, targetWorkoutUuid, options } = dropUnusedSources(setup);
  if (!(Math.abs(options.offsetSec) <= MAX_OFFSET_SEC)) {
    const message = `offsetSec ${options.offsetSec} is not within ±${MAX_OFFSET_SEC}.`;
    throw new RepairError("invalidOffset", message);
  }
  const file = fileId === null ? null : await getFile(services, fileId);
  const workout = targetWorkoutUuid === null ? null : await getWorkout(services, targetWorkoutUuid);
  return {
    fileId,
    targetWorkoutUuid,
    options,
    title: file?.name ?? null,
    subject: workout ? describeWorkout(workout) : file && describeFile(file),
    thumbnail: file?.summary.thumbnail ?? null,
  };
}

function describeWorkout({ startMs, sport, isIndoor, sourceName }: Workout): JobSubject {
  return { startMs, sport, isIndoor, sourceName };
}

export function describeFile(file: StoredFile): JobSubject {
  const startMs = file.summary.timeRange?.startMs ?? null;
  return { startMs, sport: file.activityType, isIndoor: false, sourceName: null };
}
