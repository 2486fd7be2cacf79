import type { TimeRange } from "@/lib/ranges";

import { getJobPrefix } from "../repairTag";
import { isRecordNotFound } from "./errors";
import { toInterval } from "./intervals";
import type {
  DataRecordType,
  HealthConnectDependencies,
  HealthConnectLibrary,
  RecordType,
  StoredDataRecord,
  StoredRecord,
  StoredSession,
} from "./nativeTypes";
import { RECORD_FORMATS } from "./recordTypes";
import { toSession, type Session } from "./sessionMapping";

const MAX_PAGE_SIZE = 1000;
/** This app's series records are full, and a page is converted on the JavaScript thread at once. */
const OWN_SERIES_PAGE_SIZE = 5;
const ALL_TIME: TimeRange = { startMs: 0, endMs: Date.UTC(2200, 0) };
/** Records are selected by their start. Some apps write one series record for a whole day. */
const SERIES_LOOKBACK_MS = 24 * 3_600_000;
const INTERVAL_LOOKBACK_MS = 15 * 60_000;

/** The end is exclusive, and a reading can be at the workout's last millisecond. */
function toQueryRange({ startMs, endMs }: TimeRange, lookbackMs: number): TimeRange {
  return { startMs: startMs - lookbackMs, endMs: endMs + 1 };
}

async function readAllPages<Type extends RecordType>(
  healthConnect: HealthConnectLibrary,
  recordType: Type,
  query: { range: TimeRange; dataOrigin: string; pageSize: number },
): Promise<StoredRecord<Type>[]> {
  const pages: StoredRecord<Type>[][] = [];
  let pageToken: string | null = null;
  do {
    const page: { records: StoredRecord<Type>[]; pageToken: string | null } =
      await healthConnect.readRecords(recordType, {
        timeRangeFilter: { operator: "between", ...toInterval(query.range) },
        dataOriginFilter: [query.dataOrigin],
        pageSize: query.pageSize,
        ...(pageToken ? { pageToken } : {}),
      });
    pages.push(page.records);
    pageToken = page.pageToken;
  } while (pageToken);
  return pages.flat();
}

/** Includes the route's points. Returns null if the store has no such session. */
export async function findStoredSession(
  healthConnect: HealthConnectLibrary,
  uuid: string,
): Promise<StoredSession | null> {
  try {
    return await healthConnect.readRecord("ExerciseSession", uuid);
  } catch (error) {
    if (isRecordNotFound(error)) return null;
    throw error;
  }
}

export async function findJobSessions(
  { healthConnect, packageName }: HealthConnectDependencies,
  repairJobId: string,
): Promise<Session[]> {
  const query = { range: ALL_TIME, dataOrigin: packageName, pageSize: MAX_PAGE_SIZE };
  const storedSessions = await readAllPages(healthConnect, "ExerciseSession", query);
  return storedSessions
    .map((stored) => toSession(stored, packageName))
    .filter(({ tag }) => tag?.repairJobId === repairJobId);
}

/** Where the records of one job are. `dataOrigin` is this app's package name. */
export interface JobScope {
  repairJobId: string;
  dataOrigin: string;
  range: TimeRange;
}

export async function readJobRecords(
  healthConnect: HealthConnectLibrary,
  { repairJobId, dataOrigin, range }: JobScope,
  recordType: DataRecordType,
): Promise<StoredDataRecord[]> {
  const records = await readAllPages(healthConnect, recordType, {
    range: toQueryRange(range, 0),
    dataOrigin,
    pageSize: RECORD_FORMATS[recordType].isSeries ? OWN_SERIES_PAGE_SIZE : MAX_PAGE_SIZE,
  });
  const prefix = getJobPrefix(repairJobId);
  return records.filter(({ metadata }) => metadata.clientRecordId?.startsWith(prefix));
}

/**
 * Health Connect does not link records to a session. For this app's session, returns the job's
 * records. Otherwise returns those of the same app, and of the same device if it has any.
 */
export async function readSessionRecords(
  healthConnect: HealthConnectLibrary,
  { workout, tag, dataOrigin, device }: Session,
  recordType: DataRecordType,
): Promise<StoredDataRecord[]> {
  if (tag) {
    const scope = { repairJobId: tag.repairJobId, dataOrigin, range: workout };
    return readJobRecords(healthConnect, scope, recordType);
  }
  const { isSeries } = RECORD_FORMATS[recordType];
  const records = await readAllPages(healthConnect, recordType, {
    range: toQueryRange(workout, isSeries ? SERIES_LOOKBACK_MS : INTERVAL_LOOKBACK_MS),
    dataOrigin,
    pageSize: MAX_PAGE_SIZE,
  });
  const overlapping = records.filter(({ endTime }) => Date.parse(endTime) >= workout.startMs);
  const sameDevice = overlapping.filter(
    ({ metadata }) =>
      metadata.device?.type === device?.type && metadata.device?.model === device?.model,
  );
  return sameDevice.length > 0 ? sameDevice : overlapping;
}
