import type { SqlDatabase } from "./sqlDatabase";
import { StorageError } from "./storageError";

/** Entry N upgrades `user_version` N to N + 1. Append only: a released entry never changes. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE files (
    id TEXT PRIMARY KEY,
    sha256 TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    originalFilename TEXT NOT NULL,
    format TEXT NOT NULL,
    creator TEXT,
    activityType TEXT NOT NULL,
    importedAtMs INTEGER NOT NULL,
    recordCount INTEGER NOT NULL,
    warnings TEXT NOT NULL,
    summary TEXT NOT NULL,
    edits TEXT NOT NULL
  );

  CREATE TABLE trackChunks (
    fileId TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    startIndex INTEGER NOT NULL,
    recordCount INTEGER NOT NULL,
    segmentStartIndexes BLOB,
    latitude BLOB,
    longitude BLOB,
    elevationM BLOB,
    timeMs BLOB,
    heartRate BLOB,
    cadence BLOB,
    power BLOB,
    recordedDistanceM BLOB,
    PRIMARY KEY (fileId, startIndex)
  );

  CREATE TABLE sourceChunks (
    fileId TEXT NOT NULL REFERENCES files (id) ON DELETE CASCADE,
    byteOffset INTEGER NOT NULL,
    bytes BLOB NOT NULL,
    PRIMARY KEY (fileId, byteOffset)
  );

  CREATE TABLE workoutRefs (
    uuid TEXT PRIMARY KEY,
    activityType TEXT NOT NULL,
    startMs REAL NOT NULL,
    endMs REAL NOT NULL,
    distanceM REAL,
    energyKcal REAL,
    sourceName TEXT NOT NULL,
    originalUuid TEXT,
    routeSummary TEXT,
    routeExpiresAtMs INTEGER
  );
  CREATE INDEX workoutRefsByStart ON workoutRefs (startMs);
  CREATE INDEX workoutRefsByOriginal ON workoutRefs (originalUuid);

  CREATE TABLE repairJobs (
    id TEXT PRIMARY KEY,
    fileId TEXT REFERENCES files (id) ON DELETE SET NULL,
    targetWorkoutUuid TEXT,
    options TEXT NOT NULL,
    state TEXT NOT NULL,
    title TEXT,
    subject TEXT,
    thumbnail TEXT,
    warnings TEXT NOT NULL,
    previewFingerprint TEXT,
    resultSummary TEXT,
    resultWorkoutUuid TEXT,
    error TEXT,
    createdAtMs INTEGER NOT NULL,
    updatedAtMs INTEGER NOT NULL
  );
  CREATE INDEX repairJobsByFile ON repairJobs (fileId);

  CREATE TABLE pendingRollbacks (
    repairJobId TEXT PRIMARY KEY,
    originalUuid TEXT,
    startMs REAL NOT NULL
  );
  `,
];

/** `auto_vacuum` takes effect only before the first table is created; the others per connection. */
const PRAGMAS = "PRAGMA auto_vacuum = FULL; PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;";

/** Configures the connection and applies each missing migration in its own transaction. */
export async function migrateDatabase(
  database: SqlDatabase,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const [{ user_version: storedVersion }] = await database.getAllAsync<{ user_version: number }>(
    "PRAGMA user_version",
    [],
  );
  if (storedVersion > migrations.length) {
    throw new StorageError(
      "newerDatabase",
      `user_version ${storedVersion} exceeds the supported version ${migrations.length}.`,
    );
  }

  await database.execAsync(PRAGMAS);
  for (let version = storedVersion; version < migrations.length; version++) {
    await database.withTransactionAsync(() =>
      database.execAsync(`${migrations[version]}; PRAGMA user_version = ${version + 1};`),
    );
  }
}
