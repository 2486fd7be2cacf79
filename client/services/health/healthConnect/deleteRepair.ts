import chunk from "lodash/chunk";

import { assertWriteGranted } from "../repairTag";
import { connect, findUnwritableContents } from "./access";
import type { HealthConnectDependencies } from "./nativeTypes";
import { findJobSessions, readSessionRecords } from "./recordQueries";
import { getDataRecordType } from "./recordTypes";

const MAX_IDS_PER_CALL = 1000;

/**
 * Deletes the ids that a read finds, because Android 13 and earlier fail a whole call for one
 * unknown id. The session goes last, so that an interrupted deletion can be repeated.
 */
export async function deleteRepair(
  dependencies: HealthConnectDependencies,
  repairJobId: string,
): Promise<void> {
  const { healthConnect } = dependencies;
  const grants = await connect(healthConnect);
  assertWriteGranted(findUnwritableContents(grants, "other", ["workout"]));

  for (const session of await findJobSessions(dependencies, repairJobId)) {
    const { activityType, uuid } = session.workout;
    // The route is part of the session and needs no permission to be deleted with it.
    const contents = (session.tag?.contents ?? []).filter((content) => content !== "route");
    assertWriteGranted(findUnwritableContents(grants, activityType, contents));
    for (const recordType of contents.flatMap(
      (content) => getDataRecordType(activityType, content) ?? [],
    )) {
      const records = await readSessionRecords(healthConnect, session, recordType);
      for (const batch of chunk(records, MAX_IDS_PER_CALL)) {
        await healthConnect.deleteRecordsByUuids(
          recordType,
          batch.map(({ metadata }) => metadata.id),
          [],
        );
      }
    }
    await healthConnect.deleteRecordsByUuids("ExerciseSession", [uuid], []);
  }
}
