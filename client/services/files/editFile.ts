import { createSubtask, type TaskOptions } from "@/lib/task";
import type { ActivityType } from "@/lib/track/model";
import type { TrackEdits } from "@/lib/track/types";
import { trackEvent } from "../analytics/trackEvent";
import { updateFileRow } from "../database/fileTable";
import { selectJobsByFile, updateJobTitles } from "../database/jobTable";
import { describeFile, resetJob } from "../repair/jobs";
import { isJobEditable } from "../repair/model";
import type { Services } from "../services";
import type { StoredFile } from "./model";
import { getFile, loadEditedTrack } from "./readFiles";
import { summarizeFile } from "./summarizeFile";

/** Trims `name`. A blank name keeps the current one. */
export async function renameFile(
  services: Services,
  fileId: string,
  name: string,
): Promise<StoredFile> {
  const trimmedName = name.trim();
  if (trimmedName === "") return getFile(services, fileId);
  return services.database.runTransaction(async (connection) => {
    await updateJobTitles(connection, fileId, trimmedName);
    return updateFileRow(connection, fileId, { name: trimmedName });
  });
}

export function setFileActivityType(
  services: Services,
  fileId: string,
  activityType: ActivityType,
  options?: TaskOptions,
): Promise<StoredFile> {
  return services.fileEditQueue(reviseFile, services, fileId, { activityType }, options);
}

/** Replaces all edits; NO_EDITS restores the track as imported. */
export function saveFileEdits(
  services: Services,
  fileId: string,
  edits: TrackEdits,
  options?: TaskOptions,
): Promise<StoredFile> {
  return services.fileEditQueue(reviseFile, services, fileId, { edits }, options);
}

/** Stores a change that affects the summary, and returns the file's unwritten jobs to `draft`. */
async function reviseFile(
  services: Services,
  fileId: string,
  changes: Partial<Pick<StoredFile, "activityType" | "edits">>,
  options: TaskOptions | undefined,
): Promise<StoredFile> {
  const task = services.createTask(options);
  const changedFile = { ...(await getFile(services, fileId)), ...changes };
  const track = await loadEditedTrack(services, changedFile, createSubtask(task, 0, 0.3));
  const summary = await summarizeFile(track, changedFile.activityType, createSubtask(task, 0.3, 1));

  const revisedFile = await services.database.runTransaction(async (connection) => {
    const file = await updateFileRow(connection, fileId, { ...changes, summary });
    for (const job of (await selectJobsByFile(connection, fileId)).filter(isJobEditable)) {
      const subject = job.targetWorkoutUuid === null ? describeFile(file) : job.subject;
      await resetJob(connection, job, { subject, thumbnail: summary.thumbnail });
    }
    return file;
  });
  trackEvent(services, "fileEdited");
  return revisedFile;
}
