import initSqlJs from "sql.js";
import type { SqlDatabase, SqlValue } from "@/services/database/sqlDatabase";

export interface SqlJsDatabase extends SqlDatabase {
  /** Returns the database file. sql.js reopens the connection, which resets its PRAGMAs. */
  exportBytes(): Uint8Array;
}

/** Real SQLite in memory for Node, empty or loaded from the database file `bytes`. */
export async function createSqlJsDatabase(bytes?: Uint8Array): Promise<SqlJsDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database(bytes);

  return {
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, parameters) {
      database.run(source, parameters);
    },
    async getAllAsync<Row>(source: string, parameters: SqlValue[]) {
      const statement = database.prepare(source, parameters);
      try {
        const rows: Row[] = [];
        while (statement.step()) rows.push(statement.getAsObject() as Row);
        return rows;
      } finally {
        statement.free();
      }
    },
    // As in expo-sqlite, an error of ROLLBACK replaces the error that caused it.
    async withTransactionAsync(runStatements) {
      try {
        database.exec("BEGIN");
        await runStatements();
        database.exec("COMMIT");
      } catch (error) {
        database.exec("ROLLBACK");
        throw error;
      }
    },
    exportBytes: () => database.export(),
  };
}
