import noop from "lodash/noop";
import { getNextJobState } from "@/lib/repair/jobState";
import type { Workout } from "@/lib/workout/model";
import { selectJobsByState, updateJobRow } from "../database/jobTable";
import {
  deletePendingRollback,
  selectPendingRollback,
  selectPendingRollbacks,
  type PendingRollback,
} from "../database/pendingRollbackTable";
import type { Services } from "../services";
import { getNearbyPeriod, readAllWorkouts } from "../workouts/listWorkouts";

/**
 * Marks the jobs found in `writing` at launch as failed. Their rollback runs in the background,
 * so a slow, locked or refusing health store does not delay the launch.
 */
export async function recoverInterruptedJobs(services: Services): Promise<void> {
  for (const job of await selectJobsByState(services.database, "writing")) {
    await updateJobRow(services.database, job.id, {
      state: getNextJobState(job.state, "fail"),
      error: { code: "writeInterrupted", details: {} },
    });
  }
  void retryPendingRollbacks(services);
}

/** Never rejects. Call it when the app returns to the foreground, where the store is unlocked. */
export function retryPendingRollbacks(services: Services): Promise<void> {
  return services.healthWriteQueue(runPendingRollbacks, services).catch(noop);
}

/** A rollback that fails stays pending. The caller holds `healthWriteQueue`. */
export async function runPendingRollbacks(services: Services): Promise<void> {
  for (const pending of await selectPendingRollbacks(services.database)) {
    await runRollback(services, pending).catch(noop);
  }
}

/** Whether the health store may still hold part of a failed write of the job. */
export async function isRollbackPending(services: Services, jobId: string): Promise<boolean> {
  return (await selectPendingRollback(services.database, jobId)) !== null;
}

/** Runs the job's pending rollback, if it has one. The caller holds `healthWriteQueue`. */
export async function rollBackJob(services: Services, jobId: string): Promise<void> {
  const pending = await selectPendingRollback(services.database, jobId);
  if (pending) await runRollback(services, pending);
}

async function runRollback(services: Services, pending: PendingRollback): Promise<void> {
  const onlyCopy = await findOnlyCopy(services, pending);
  if (onlyCopy) {
    await updateJobRow(services.database, pending.repairJobId, {
      state: "failed",
      error: { code: "replacementIsOnlyCopy", details: {} },
      resultWorkoutUuid: onlyCopy.uuid,
    });
  } else {
    await services.healthStore.deleteRepair(pending.repairJobId);
  }
  await deletePendingRollback(services.database, pending.repairJobId);
}

/** The user may have seen the replacement in the system's app and deleted the original since. */
async function findOnlyCopy(
  services: Services,
  { repairJobId, originalUuid, startMs }: PendingRollback,
): Promise<Workout | null> {
  const { healthStore } = services;
  if (originalUuid === null || (await healthStore.getWorkout(originalUuid))) return null;
  const period = getNearbyPeriod({ startMs, endMs: startMs });
  const workouts = await readAllWorkouts(healthStore, period, services.createTask());
  return workouts.find((workout) => workout.repairJobId === repairJobId) ?? null;
}
