import pLimit from "p-limit";
import { migrateDatabase } from "./migrations";
import type { SqlDatabase } from "./sqlDatabase";
import { mapStorageErrors } from "./storageError";

/** What a table module needs: either the Database or the connection of an open transaction. */
export type SqlConnection = Pick<SqlDatabase, "runAsync" | "getAllAsync">;

/** Runs one statement or transaction at a time. Rejects with StorageError. */
export interface Database extends SqlConnection {
  /** `runStatements` must use its `connection`; a call on the Database would deadlock. */
  runTransaction<Result>(
    runStatements: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result>;
}

export async function openDatabase(sqlDatabase: SqlDatabase): Promise<Database> {
  await mapStorageErrors(() => migrateDatabase(sqlDatabase));

  // withTransactionAsync includes every statement that reaches the connection while it is open.
  const queue = pLimit(1);
  function runSerially<Result>(access: () => Promise<Result>): Promise<Result> {
    return queue(() => mapStorageErrors(access));
  }

  return {
    runAsync: (source, parameters) => runSerially(() => sqlDatabase.runAsync(source, parameters)),
    getAllAsync: (source, parameters) =>
      runSerially(() => sqlDatabase.getAllAsync(source, parameters)),
    runTransaction: (runStatements) =>
      runSerially(async () => {
        let result!: Awaited<ReturnType<typeof runStatements>>;
        await sqlDatabase.withTransactionAsync(async () => {
          result = await runStatements(sqlDatabase);
        });
        return result;
      }),
  };
}
