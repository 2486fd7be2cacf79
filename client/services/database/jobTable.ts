import type { RepairJob } from "../repair/model";
import type { SqlConnection } from "./database";
import { StorageError } from "./storageError";
import { defineTable } from "./table";

const repairJobs = defineTable<RepairJob>("repairJobs", [
  "options",
  "subject",
  "warnings",
  "resultSummary",
  "error",
]);

export const insertJob = repairJobs.insert;

/** Most recently changed first. */
export function selectJobs(connection: SqlConnection): Promise<RepairJob[]> {
  return repairJobs.select(connection, "ORDER BY updatedAtMs DESC, rowid DESC", []);
}

export function selectJobsByFile(connection: SqlConnection, fileId: string): Promise<RepairJob[]> {
  return repairJobs.select(connection, "WHERE fileId = ?", [fileId]);
}

export function selectJobsByState(
  connection: SqlConnection,
  state: RepairJob["state"],
): Promise<RepairJob[]> {
  return repairJobs.select(connection, "WHERE state = ?", [state]);
}

export async function selectJob(connection: SqlConnection, jobId: string): Promise<RepairJob> {
  const [job] = await repairJobs.select(connection, "WHERE id = ?", [jobId]);
  if (!job) throw new StorageError("jobNotFound", `No repair job has id ${jobId}.`);
  return job;
}

/** Does nothing if the job was deleted. */
export function updateJobRow(
  connection: SqlConnection,
  jobId: string,
  changes: Partial<RepairJob>,
): Promise<void> {
  const datedChanges = { ...changes, updatedAtMs: Date.now() };
  return repairJobs.update(connection, datedChanges, "WHERE id = ?", [jobId]);
}

export function updateJobTitles(
  connection: SqlConnection,
  fileId: string,
  title: string,
): Promise<void> {
  return repairJobs.update(connection, { title }, "WHERE fileId = ?", [fileId]);
}

export async function deleteJobRow(connection: SqlConnection, jobId: string): Promise<void> {
  await connection.runAsync("DELETE FROM repairJobs WHERE id = ?", [jobId]);
}
