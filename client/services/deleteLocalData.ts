import { mapStorageErrors } from "./database/storageError";
import type { Services } from "./services";

/**
 * Chunks are deleted by cascade. `pendingRollbacks` stays, because nothing else could remove the
 * objects of an unfinished write from the health store.
 */
const USER_DATA_TABLES = ["repairJobs", "files", "workoutRefs"];

/** Keeps the settings, with a new `installId`. Never calls the health store. */
export async function deleteLocalData(services: Services): Promise<void> {
  // Waits for a write in progress, which needs its job to finish or roll back.
  await services.healthWriteQueue(() =>
    services.database.runTransaction(async (connection) => {
      for (const table of USER_DATA_TABLES) await connection.runAsync(`DELETE FROM ${table}`, []);
    }),
  );
  await services.settings.save({ installId: services.createUuid() });
  await services.analytics.clear();
  await mapStorageErrors(() => services.fileAccess.deleteTemporaryFiles());
}
