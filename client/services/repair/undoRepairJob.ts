import { getNextJobState } from "@/lib/repair/jobState";
import { trackEvent } from "../analytics/trackEvent";
import { selectJob, updateJobRow } from "../database/jobTable";
import { deleteWorkoutRef } from "../database/workoutRefTable";
import type { Services } from "../services";
import { getDraftFields } from "./jobs";
import { RepairError, type RepairJob } from "./model";

/**
 * Whether what the repair was made from still exists: the original in the health store, or the
 * file of a workout that has no original. If not, the written workout is the only copy.
 */
export async function doesOriginalExist(services: Services, jobId: string): Promise<boolean> {
  const { targetWorkoutUuid, fileId } = await selectJob(services.database, jobId);
  if (targetWorkoutUuid === null) return fileId !== null;
  return (await services.healthStore.getWorkout(targetWorkoutUuid)) !== null;
}

/**
 * Deletes what the job wrote and returns it to `draft`. Rejects with `replacementIsOnlyCopy` if the
 * original is gone, unless the user has confirmed that with `shouldDeleteOnlyCopy`.
 */
export function undoRepairJob(
  services: Services,
  jobId: string,
  { shouldDeleteOnlyCopy = false }: { shouldDeleteOnlyCopy?: boolean } = {},
): Promise<RepairJob> {
  const { database, healthStore } = services;
  return services.healthWriteQueue(async () => {
    const job = await selectJob(database, jobId);
    const { resultWorkoutUuid } = job;
    if (resultWorkoutUuid === null) return job;
    if (!shouldDeleteOnlyCopy && !(await doesOriginalExist(services, jobId))) {
      throw new RepairError("replacementIsOnlyCopy", `The original of job ${jobId} is gone.`);
    }

    // Stays on the job if the deletion fails or the app stops during it.
    await updateJobRow(database, jobId, { error: { code: "undoIncomplete", details: {} } });
    await healthStore.deleteRepair(jobId, job.resultSummary ?? undefined);
    await database.runTransaction(async (connection) => {
      const state = getNextJobState(job.state, job.state === "written" ? "undo" : "edit");
      await updateJobRow(connection, jobId, { ...getDraftFields(), state });
      await deleteWorkoutRef(connection, resultWorkoutUuid);
    });
    trackEvent(services, "repairUndone");
    return selectJob(database, jobId);
  });
}
