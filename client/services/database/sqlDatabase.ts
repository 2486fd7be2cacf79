export type SqlValue = string | number | null | Uint8Array;

/** The subset of expo-sqlite's SQLiteDatabase that the repositories use. */
export interface SqlDatabase {
  execAsync(source: string): Promise<void>;
  runAsync(source: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(source: string, parameters: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(runStatements: () => Promise<void>): Promise<void>;
}
