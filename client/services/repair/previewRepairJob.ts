import { buildThumbnail } from "@/lib/drawing/thumbnail";
import { getNextJobState } from "@/lib/repair/jobState";
import type { TaskOptions } from "@/lib/task";
import type { Workout } from "@/lib/workout/model";
import { trackEvent } from "../analytics/trackEvent";
import { selectJob, updateJobRow } from "../database/jobTable";
import { scaleProgress } from "../scaleProgress";
import type { Services } from "../services";
import { findPossiblyHiddenData } from "./hiddenData";
import { isJobEditable, type JobWarning, type RepairJob } from "./model";
import { findOmittedMetrics } from "./omittedData";
import { computeFingerprint, planRepair, type PlannedRepair } from "./planRepair";
import { findDuplicates, isReplacement } from "./writeConflict";

export interface RepairPreview extends PlannedRepair {
  job: RepairJob;
  /** Another job has written this activity, so the write would be refused. */
  hasReplacement: boolean;
}

/**
 * Builds the plan and records it as the one to write. A draft becomes `previewed`; every other
 * state stays, so repeating the call is harmless.
 */
export async function previewRepairJob(
  services: Services,
  jobId: string,
  options?: TaskOptions,
): Promise<RepairPreview> {
  const storedJob = await selectJob(services.database, jobId);
  const planned = await planRepair(services, storedJob, scaleProgress(options, 0, 0.8));
  options?.onProgress?.(0.8);
  const readyPlan = planned.plan.status === "ready" ? planned.plan : null;
  const route = readyPlan?.draft.route;
  const thumbnail = route ? await buildThumbnail(route, [], services.createTask(options)) : null;
  const duplicates = readyPlan ? await findDuplicates(services, readyPlan.draft) : [];
  const warnings = await collectWarnings(services, storedJob, planned, duplicates);

  const job = await services.database.runTransaction(async (connection) => {
    const currentJob = await selectJob(connection, jobId);
    if (!isJobEditable(currentJob)) return currentJob;
    const isDraft = currentJob.state === "draft";
    await updateJobRow(connection, jobId, {
      state: isDraft ? getNextJobState(currentJob.state, "preview") : currentJob.state,
      thumbnail: readyPlan ? thumbnail : currentJob.thumbnail,
      warnings,
      previewFingerprint: computeFingerprint(planned),
    });
    if (isDraft) trackEvent(services, "repairPreviewed");
    return selectJob(connection, jobId);
  });
  return { ...planned, job, hasReplacement: duplicates.some(isReplacement) };
}

async function collectWarnings(
  services: Services,
  job: RepairJob,
  planned: PlannedRepair,
  duplicates: Workout[],
): Promise<JobWarning[]> {
  const { plan } = planned;
  if (plan.status === "blocked") return [];
  const warnings: JobWarning[] = [...plan.warnings];

  const omittedMetrics = findOmittedMetrics(planned, job.options.metricSources);
  if (omittedMetrics.length > 0) warnings.push({ code: "omittedData", items: omittedMetrics });

  const hiddenMetrics = await findPossiblyHiddenData(services, planned);
  if (hiddenMetrics.length > 0) warnings.push({ code: "possiblyHiddenData", items: hiddenMetrics });

  const recorded = duplicates.find((workout) => !isReplacement(workout));
  if (recorded && job.targetWorkoutUuid === null)
    warnings.push({ code: "overlappingWorkout", sourceName: recorded.sourceName });
  return warnings;
}
