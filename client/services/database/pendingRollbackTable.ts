import type { SqlConnection } from "./database";
import { defineTable } from "./table";

/**
 * Exists from just before a write until that write is verified or rolled back. It has no foreign
 * key, so deleting the job cannot orphan objects in the health store.
 */
export interface PendingRollback {
  repairJobId: string;
  originalUuid: string | null;
  /** Start of the workout being written. */
  startMs: number;
}

const pendingRollbacks = defineTable<PendingRollback>("pendingRollbacks");

export const insertPendingRollback = pendingRollbacks.insert;

export function selectPendingRollbacks(connection: SqlConnection): Promise<PendingRollback[]> {
  return pendingRollbacks.select(connection, "", []);
}

export async function selectPendingRollback(
  connection: SqlConnection,
  repairJobId: string,
): Promise<PendingRollback | null> {
  const [pending] = await pendingRollbacks.select(connection, "WHERE repairJobId = ?", [
    repairJobId,
  ]);
  return pending ?? null;
}

export async function deletePendingRollback(
  connection: SqlConnection,
  repairJobId: string,
): Promise<void> {
  await connection.runAsync("DELETE FROM pendingRollbacks WHERE repairJobId = ?", [repairJobId]);
}
