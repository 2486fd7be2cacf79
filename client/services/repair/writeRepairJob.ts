import { CancellationError, CodedError } from "@/lib/errors";
import { getNextJobState } from "@/lib/repair/jobState";
import type { ReadyRepair } from "@/lib/repair/types";
import { createSubtask, type TaskOptions } from "@/lib/task";
import { compareWithDraft } from "@/lib/workout/compareWithDraft";
import type { Workout, WorkoutDraft } from "@/lib/workout/model";
import { trackEvent } from "../analytics/trackEvent";
import { selectJob, updateJobRow } from "../database/jobTable";
import { deletePendingRollback, insertPendingRollback } from "../database/pendingRollbackTable";
import { upsertWorkoutRefs } from "../database/workoutRefTable";
import { assertWriteGranted } from "../health/repairTag";
import { scaleProgress } from "../scaleProgress";
import type { Services } from "../services";
import { loadRecording } from "../workouts/readWorkout";
import { RepairError, type JobError, type RepairJob } from "./model";
import { rollBackJob, runPendingRollbacks } from "./rollback";
import { checkWrite } from "./writeConflict";

/**
 * Writes a previewed job, or retries a failed one, and resolves to the job in its final state:
 * `written`, `failed` with its `error`, or `previewed` after a cancellation. A call during the
 * job's write joins that write, and a call after its success writes nothing.
 */
export function writeRepairJob(
  services: Services,
  jobId: string,
  options: TaskOptions = {},
): Promise<RepairJob> {
  const { activeWrites, healthWriteQueue } = services;
  const write =
    activeWrites.get(jobId) ??
    healthWriteQueue(runWrite, services, jobId, options).finally(() => activeWrites.delete(jobId));
  activeWrites.set(jobId, write);
  return write;
}

async function runWrite(
  services: Services,
  jobId: string,
  options: TaskOptions,
): Promise<RepairJob> {
  const job = await beginWrite(services, jobId);
  if (job.state !== "writing") return job;
  try {
    // What an earlier attempt left could be the only copy, which saving would replace.
    await rollBackJob(services, jobId);
    // What another job left would count as an existing replacement.
    await runPendingRollbacks(services);
    if (!(await hasStoredWorkout(services, jobId))) {
      const plan = await prepareWrite(services, job, scaleProgress(options, 0, 0.3));
      const workout = await saveDraft(services, plan.draft, scaleProgress(options, 0.3, 1));
      await commitWrite(services, job, plan, workout);
    }
  } catch (error) {
    await abortWrite(services, job, error);
  }
  return selectJob(services.database, jobId);
}

/** Returns the job in `writing`, or unchanged if the health store keeps a workout of it. */
function beginWrite(services: Services, jobId: string): Promise<RepairJob> {
  return services.database.runTransaction(async (connection) => {
    const job = await selectJob(connection, jobId);
    if (job.resultWorkoutUuid !== null) return job;
    const changes = { state: getNextJobState(job.state, "write"), error: null };
    await updateJobRow(connection, jobId, changes);
    return { ...job, ...changes };
  });
}

async function prepareWrite(
  services: Services,
  job: RepairJob,
  options: TaskOptions,
): Promise<ReadyRepair> {
  const outcome = await checkWrite(services, job, options);
  if (typeof outcome === "string") {
    throw new RepairError(outcome, `Job ${job.id} has the write conflict ${outcome}.`);
  }
  assertWriteGranted(await services.healthStore.requestWrite(outcome.draft));
  return outcome;
}

/** Saves `draft`, reads it back and returns the stored workout if both agree. */
async function saveDraft(
  services: Services,
  draft: WorkoutDraft,
  options: TaskOptions,
): Promise<Workout> {
  const task = services.createTask(options);
  await task.yieldIfDue();
  const { repairJobId, originalUuid, startMs } = draft;
  await insertPendingRollback(services.database, { repairJobId, originalUuid, startMs });
  const uuid = await services.healthStore.saveWorkout(draft, createSubtask(task, 0, 0.8));

  const recording = await loadRecording(services, uuid, scaleProgress(options, 0.8, 0.95));
  const mismatches = await compareWithDraft(draft, recording, createSubtask(task, 0.95, 1));
  if (mismatches.length > 0) {
    throw new RepairError("verificationFailed", `Workout ${uuid} differs: ${mismatches}.`, {
      details: { mismatches },
    });
  }
  task.reportProgress(1);
  return recording.workout;
}

async function commitWrite(
  services: Services,
  job: RepairJob,
  plan: ReadyRepair,
  workout: Workout,
): Promise<void> {
  await services.database.runTransaction(async (connection) => {
    await updateJobRow(connection, job.id, {
      state: getNextJobState(job.state, "succeed"),
      resultWorkoutUuid: workout.uuid,
      resultSummary: plan.after,
    });
    await upsertWorkoutRefs(connection, [workout]);
    await deletePendingRollback(connection, job.id);
  });
  trackEvent(services, "repairWritten");
}

async function abortWrite(services: Services, job: RepairJob, error: unknown): Promise<void> {
  const isRolledBack = await rollBackJob(services, job.id).then(
    () => true,
    () => false,
  );
  if (await hasStoredWorkout(services, job.id)) return;

  // A cancellation that left objects behind is a failure that the user must hear about.
  if (error instanceof CancellationError && isRolledBack) {
    await updateJobRow(services.database, job.id, { state: getNextJobState(job.state, "cancel") });
    trackEvent(services, "repairCancelled");
    return;
  }

  await updateJobRow(services.database, job.id, {
    state: getNextJobState(job.state, "fail"),
    error: toJobError(error),
  });
  trackEvent(services, "repairFailed");
}

/** True after a rollback that kept the replacement as the only copy, which also fails the job. */
async function hasStoredWorkout(services: Services, jobId: string): Promise<boolean> {
  return (await selectJob(services.database, jobId)).resultWorkoutUuid !== null;
}

function toJobError(error: unknown): JobError {
  if (error instanceof CancellationError) return { code: "writeInterrupted", details: {} };
  if (error instanceof CodedError) return { code: error.code, details: error.details };
  return { code: "unexpectedError", details: { message: String(error) } };
}
