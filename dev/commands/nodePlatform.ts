import { createHash, randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import type { PlatformServices } from "@/services/platform";
import { createFakeHealthStore } from "../fakeHealthStore";
import { createMemoryKeyValueStore } from "../memoryKeyValueStore";
import { createSqlJsDatabase, type SqlJsDatabase } from "../sqlJsDatabase";
import { createMemoryFileAccess, type MemoryFileAccess } from "./memoryFileAccess";

export interface NodePlatform extends PlatformServices {
  database: SqlJsDatabase;
  fileAccess: MemoryFileAccess;
  healthStore: ReturnType<typeof createFakeHealthStore>;
}

/** An empty device in memory: real SQLite and the fake health store. */
export async function createNodePlatform(): Promise<NodePlatform> {
  return {
    database: await createSqlJsDatabase(),
    keyValueStore: createMemoryKeyValueStore(),
    fileAccess: createMemoryFileAccess(),
    healthStore: createFakeHealthStore(),
    createUuid: () => randomUUID(),
    computeSha256: async (bytes) =>
      new Uint8Array(createHash("sha256").update(bytes).digest()).buffer,
    yieldToEventLoop: () => setImmediate(),
  };
}
