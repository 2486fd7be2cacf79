import { strFromU8, strToU8 } from "fflate";

import type { SqlDatabase } from "@/services/database/sqlDatabase";

import type { FakeStoreChange } from "../fakeHealthStore";

/** Persists the last change to each workout of a fake store, and to its permissions. */
export interface ChangeLog {
  save(change: FakeStoreChange): Promise<void>;
  readAll(): Promise<FakeStoreChange[]>;
}

function getKey(change: FakeStoreChange): string {
  if (change.type === "permissions") return "permissions";
  return `workout:${change.type === "added" ? change.recording.workout.uuid : change.uuid}`;
}

function encodeColumn(_key: string, value: unknown): unknown {
  return value instanceof Float64Array ? { float64: Array.from(value) } : value;
}

/** JSON stores NaN as null. */
function decodeColumn(_key: string, value: { float64?: (number | null)[] } | null): unknown {
  return value?.float64 ? Float64Array.from(value.float64, (element) => element ?? NaN) : value;
}

/** In a browser, expo-sqlite returns corrupt BLOBs in every row after a query's first. */
async function readChange(database: SqlDatabase, key: string): Promise<FakeStoreChange> {
  const source = "SELECT json FROM changes WHERE key = ?";
  const [{ json }] = await database.getAllAsync<{ json: Uint8Array }>(source, [key]);
  return JSON.parse(strFromU8(json), decodeColumn);
}

export async function openChangeLog(database: SqlDatabase): Promise<ChangeLog> {
  // A BLOB, because expo-sqlite transfers long text slowly in a browser.
  await database.execAsync("CREATE TABLE IF NOT EXISTS changes (key TEXT PRIMARY KEY, json BLOB)");
  return {
    async save(change) {
      const json = strToU8(JSON.stringify(change, encodeColumn));
      await database.runAsync("REPLACE INTO changes VALUES (?, ?)", [getKey(change), json]);
    },
    async readAll() {
      const rows = await database.getAllAsync<{ key: string }>("SELECT key FROM changes", []);
      return Promise.all(rows.map(({ key }) => readChange(database, key)));
    },
  };
}
