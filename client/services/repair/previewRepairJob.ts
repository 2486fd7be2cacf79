import { buildThumbnail } from "@/lib/drawing/thumbnail";
import { getNextJobState } from "@/lib/repair/jobState";
import type { TaskOptions } from "@/lib/task";
import { trackEvent } from "../analytics/trackEvent";
import { selectJob, updateJobRow } from "../database/jobTable";
import { scaleProgress } from "../scaleProgress";
import type { Services } from "../services";
import { findPossiblyHiddenData, type HiddenDataKind } from "./hiddenData";
import { isJobEditable, type RepairJob } from "./model";
import { computeFingerprint, planRepair, type PlannedRepair } from "./planRepair";
import { doesReplacementExist } from "./writeConflict";

export interface RepairPreview extends PlannedRepair {
  job: RepairJob;
  /** Another job has written this activity, so the write would be refused. */
  hasReplacement: boolean;
  /** What the draft lacks and the original may have, if the store hides a refused read. */
  possiblyHiddenData: HiddenDataKind[];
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
  const planned = await planRepair(
    services,
    await selectJob(services.database, jobId),
    scaleProgress(options, 0, 0.8),
  );
  options?.onProgress?.(0.8);
  const readyPlan = planned.plan.status === "ready" ? planned.plan : null;
  const route = readyPlan?.draft.route;
  const thumbnail = route ? await buildThumbnail(route, [], services.createTask(options)) : null;
  const hasReplacement =
    readyPlan !== null && (await doesReplacementExist(services, readyPlan.draft));
  const possiblyHiddenData = await findPossiblyHiddenData(services, planned);

  const job = await services.database.runTransaction(async (connection) => {
    const currentJob = await selectJob(connection, jobId);
    if (!isJobEditable(currentJob)) return currentJob;
    const isDraft = currentJob.state === "draft";
    await updateJobRow(connection, jobId, {
      state: isDraft ? getNextJobState(currentJob.state, "preview") : currentJob.state,
      thumbnail: readyPlan ? thumbnail : currentJob.thumbnail,
      warnings: readyPlan?.warnings ?? [],
      previewFingerprint: computeFingerprint(planned),
    });
    if (isDraft) trackEvent(services, "repairPreviewed");
    return selectJob(connection, jobId);
  });
  return { ...planned, job, hasReplacement, possiblyHiddenData };
}
