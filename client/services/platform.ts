import type { SqlDatabase } from "./database/sqlDatabase";
import type { FileAccess } from "./files/fileAccess";
import type { HealthStore } from "./health/healthStore";

/** The subset of AsyncStorage that settings and analytics use. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Everything that an entry point supplies. `createServices` builds the rest on top of it. */
export interface PlatformServices {
  database: SqlDatabase;
  keyValueStore: KeyValueStore;
  fileAccess: FileAccess;
  healthStore: HealthStore;
  createUuid(): string;
  computeSha256(bytes: Uint8Array): Promise<ArrayBuffer>;
  /** Resolves in a later macrotask, after pending input and rendering. */
  yieldToEventLoop(): Promise<void>;
}
