import { trackEvent } from "../analytics/trackEvent";
import type { SqlConnection } from "../database/database";
import { deleteFileRow } from "../database/fileTable";
import { deleteJobRow, selectJobsByFile } from "../database/jobTable";
import { isJobEditable, type RepairJob } from "../repair/model";
import type { Services } from "../services";

/** Counts the jobs that `deleteFile` would delete with the file. */
export async function countDraftsUsingFile(services: Services, fileId: string): Promise<number> {
  return (await selectDrafts(services.database, fileId)).length;
}

/** Deletes the file and its draft, previewed and failed jobs. Written jobs stay. */
export async function deleteFile(services: Services, fileId: string): Promise<void> {
  await services.database.runTransaction(async (connection) => {
    for (const job of await selectDrafts(connection, fileId))
      await deleteJobRow(connection, job.id);
    await deleteFileRow(connection, fileId);
  });
  trackEvent(services, "fileDeleted");
}

async function selectDrafts(connection: SqlConnection, fileId: string): Promise<RepairJob[]> {
  return (await selectJobsByFile(connection, fileId)).filter(isJobEditable);
}
