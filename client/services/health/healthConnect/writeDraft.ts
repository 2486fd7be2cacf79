import { createSubtask, type TaskContext } from "@/lib/task";
import type { WorkoutDraft } from "@/lib/workout/model";

import { HealthError } from "../healthStore";
import { getJobPrefix } from "../repairTag";
import { writeSampleBatches, type SampleBatch } from "../sampleBatches";
import { formatTime, toInterval } from "./intervals";
import type { DataRecordType, HealthConnectDependencies, Interval, NewRecord } from "./nativeTypes";
import { findJobSessions } from "./recordQueries";
import { encodeValue, getDataRecordType, RECORD_FORMATS } from "./recordTypes";
import { encodeRoute } from "./route";
import { toSessionRecord } from "./sessionMapping";

/** Google's limit both for the records of one call and for the samples of one series record. */
const SAMPLE_BATCH_SIZE = 1000;
const PROGRESS_AFTER_SESSION = 0.2;

function createRecord(
  repairJobId: string,
  recordType: DataRecordType,
  index: number,
  fields: Interval & Partial<NewRecord>,
): NewRecord {
  const clientRecordId = `${getJobPrefix(repairJobId)}${recordType}/${index}`;
  return { ...fields, recordType, metadata: { clientRecordId } };
}

function createRecords(draft: WorkoutDraft, batch: SampleBatch): NewRecord[] {
  // Validation has checked that the type exists.
  const recordType = getDataRecordType(draft.activityType, batch.type)!;
  const { startIndex, startMs, endMs, values } = batch;
  if (!RECORD_FORMATS[recordType].isSeries) {
    return Array.from(values, (value, index) =>
      createRecord(draft.repairJobId, recordType, startIndex + index, {
        ...toInterval({ startMs: startMs[index], endMs: endMs[index] }),
        ...encodeValue(recordType, value),
      }),
    );
  }
  const samples = Array.from(values, (value, index) => ({
    time: formatTime(startMs[index]),
    ...encodeValue(recordType, value),
  }));
  const interval = toInterval({ startMs: startMs[0], endMs: startMs[values.length - 1] + 1 });
  return [createRecord(draft.repairJobId, recordType, startIndex, { ...interval, samples })];
}

async function writeSession(
  dependencies: HealthConnectDependencies,
  draft: WorkoutDraft,
  task: TaskContext,
): Promise<string> {
  const { healthConnect } = dependencies;
  const exerciseRoute = draft.route && { route: await encodeRoute(draft.route, task) };
  const [uuid] = await healthConnect.insertRecords([{ ...toSessionRecord(draft), exerciseRoute }]);

  // Without the history permission, Android 13 and earlier hide an app's own old records, which
  // could then be neither verified nor rolled back.
  if ((await findJobSessions(dependencies, draft.repairJobId)).length === 0) {
    await healthConnect.deleteRecordsByUuids("ExerciseSession", [uuid], []);
    throw new HealthError("readDenied", `startMs ${draft.startMs} is before the readable history.`);
  }
  return uuid;
}

/** The session goes first, because `deleteRepair` finds the other records through it. */
export async function writeDraft(
  dependencies: HealthConnectDependencies,
  draft: WorkoutDraft,
  task: TaskContext,
): Promise<string> {
  const { healthConnect } = dependencies;
  const uuid = await writeSession(dependencies, draft, task);
  if (draft.elevationGainM !== null) {
    const fields = {
      ...toInterval(draft),
      ...encodeValue("ElevationGained", draft.elevationGainM),
    };
    await healthConnect.insertRecords([
      createRecord(draft.repairJobId, "ElevationGained", 0, fields),
    ]);
  }
  await writeSampleBatches(
    draft.samples,
    SAMPLE_BATCH_SIZE,
    (batch) => healthConnect.insertRecords(createRecords(draft, batch)),
    createSubtask(task, PROGRESS_AFTER_SESSION, 1),
  );
  return uuid;
}
