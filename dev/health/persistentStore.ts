import type { SqlDatabase } from "@/services/database/sqlDatabase";

import {
  createFakeHealthStore,
  type FakeHealthStore,
  type FakeHealthStoreOptions,
} from "../fakeHealthStore";
import { openChangeLog } from "./changeLog";
import { toLazyRecording, type LazyRecording } from "./workoutTable";

/** Returns a fake store that holds `generatedRecordings` and every change made in earlier runs. */
export async function openPersistentStore(
  database: SqlDatabase,
  generatedRecordings: LazyRecording[],
  options: FakeHealthStoreOptions = {},
): Promise<FakeHealthStore> {
  const changeLog = await openChangeLog(database);
  const recordings = new Map(generatedRecordings.map((entry) => [entry.workout.uuid, entry]));
  let { permissions } = options;
  for (const change of await changeLog.readAll()) {
    if (change.type === "permissions") permissions = change.permissions;
    else if (change.type === "removed") recordings.delete(change.uuid);
    else recordings.set(change.recording.workout.uuid, toLazyRecording(change.recording));
  }
  const store = createFakeHealthStore({ ...options, permissions, onChange: changeLog.save });
  store.addLazyRecordings([...recordings.values()]);
  return store;
}
