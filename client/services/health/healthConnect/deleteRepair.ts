import chunk from "lodash/chunk";

import type { TimeRange } from "@/lib/ranges";

import { assertWriteGranted } from "../repairTag";
import { initializeClient, findUnwritableContents, type Grants } from "./access";
import type { DataRecordType, HealthConnectDependencies } from "./nativeTypes";
import { findJobSessions, readJobRecords, type JobScope } from "./recordQueries";
import { DATA_RECORD_TYPES, getDataRecordType } from "./recordTypes";
import type { Session } from "./sessionMapping";

const MAX_IDS_PER_CALL = 1000;

/** Deletes the ids that a read finds, because Android 13 fails a whole call for one unknown id. */
async function deleteDataRecords(
  { healthConnect }: HealthConnectDependencies,
  scope: JobScope,
  recordTypes: DataRecordType[],
): Promise<void> {
  for (const recordType of recordTypes) {
    const records = await readJobRecords(healthConnect, scope, recordType);
    const ids = records.map(({ metadata }) => metadata.id);
    for (const batch of chunk(ids, MAX_IDS_PER_CALL)) {
      await healthConnect.deleteRecordsByUuids(recordType, batch, []);
    }
  }
}

/** Throws `writeDenied` unless every returned type can be deleted. */
function listDeletableTypes(grants: Grants, { workout, tag }: Session): DataRecordType[] {
  // The route is part of the session and needs no permission to be deleted with it.
  const contents = (tag?.contents ?? []).filter((content) => content !== "route");
  assertWriteGranted(findUnwritableContents(grants, workout.activityType, contents));
  return contents.flatMap((content) => getDataRecordType(workout.activityType, content) ?? []);
}

/** The session goes last, so that an interrupted deletion can be repeated. */
export async function deleteRepair(
  dependencies: HealthConnectDependencies,
  repairJobId: string,
  writtenRange?: TimeRange,
): Promise<void> {
  const { healthConnect, packageName: dataOrigin } = dependencies;
  const grants = await initializeClient(healthConnect);
  assertWriteGranted(findUnwritableContents(grants, "other", ["workout"]));

  const sessions = await findJobSessions(dependencies, repairJobId);
  for (const session of sessions) {
    const scope = { repairJobId, dataOrigin, range: session.workout };
    await deleteDataRecords(dependencies, scope, listDeletableTypes(grants, session));
    await healthConnect.deleteRecordsByUuids("ExerciseSession", [session.workout.uuid], []);
  }

  // A session that the user deleted in Health Connect leaves its other records behind.
  if (sessions.length === 0 && writtenRange) {
    const scope = { repairJobId, dataOrigin, range: writtenRange };
    const writableTypes = DATA_RECORD_TYPES.filter((type) => grants.write.has(type));
    await deleteDataRecords(dependencies, scope, writableTypes);
  }
}
