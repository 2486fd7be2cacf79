import sortBy from "lodash/sortBy";
import sumBy from "lodash/sumBy";

import { getDurationSec, getOverlapSec, type TimeRange } from "@/lib/ranges";
import { forEachChunk, type TaskContext } from "@/lib/task";
import type { SampleSeries, SampleType } from "@/lib/workout/model";
import { createSeriesBuilder } from "@/lib/workout/series";

import { HealthError, type WritePermission } from "../healthStore";
import { sortSeries } from "../sortSeries";
import type { Grants } from "./access";
import { toTimeRange } from "./intervals";
import type { DataRecordType, HealthConnectLibrary, StoredDataRecord } from "./nativeTypes";
import { readSessionRecords } from "./recordQueries";
import { decodeValue, getDataRecordType, RECORD_FORMATS } from "./recordTypes";
import type { Session } from "./sessionMapping";

/** A record with less of its duration in the workout is all-day data, not the workout's. */
const MIN_OVERLAP_FRACTION = 0.5;

interface Amount extends TimeRange {
  value: number;
}

/** Returns undefined if the session cannot have `content`, so that no read is needed. */
function findRecordType(
  { workout, tag }: Session,
  content: WritePermission,
): DataRecordType | undefined {
  if (tag && !tag.contents.includes(content)) return undefined;
  return getDataRecordType(workout.activityType, content);
}

/** The write permission lets an app read its own records, and silently hides the others. */
function canRead(grants: Grants, { tag }: Session, recordType: DataRecordType): boolean {
  return grants.read.has(recordType) || (tag !== null && grants.write.has(recordType));
}

/** Some apps write a total beside the amounts that it covers; only the longer record counts. */
function selectAmounts(
  recordType: DataRecordType,
  records: StoredDataRecord[],
  { workout, tag }: Session,
): Amount[] {
  const amounts = records.map((record) => ({
    ...toTimeRange(record),
    value: decodeValue(recordType, record),
  }));
  if (tag) return amounts;

  const selected: Amount[] = [];
  for (const amount of sortBy(amounts, ["startMs", ({ endMs }) => -endMs])) {
    const overlapFraction = getOverlapSec(amount, workout) / getDurationSec(amount);
    const coveredUntilMs = selected[selected.length - 1]?.endMs ?? -Infinity;
    const isCovered = (amount.startMs + amount.endMs) / 2 < coveredUntilMs;
    if (overlapFraction >= MIN_OVERLAP_FRACTION && !isCovered) selected.push(amount);
  }
  return selected;
}

async function toAmountSeries(
  amounts: Amount[],
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  const builder = createSeriesBuilder(amounts.length);
  await forEachChunk(task, amounts.length, (startIndex, endIndex) => {
    for (const { startMs, endMs, value } of amounts.slice(startIndex, endIndex)) {
      builder.append(startMs, endMs, value);
    }
  });
  return builder.build();
}

async function toReadingSeries(
  recordType: DataRecordType,
  records: StoredDataRecord[],
  bounds: TimeRange,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  const builder = createSeriesBuilder(sumBy(records, ({ samples = [] }) => samples.length));
  // Overlapping records repeat a time, and a new record may keep only one reading for each time.
  const appendedTimesMs = new Set<number>();
  for (const { samples = [] } of records) {
    await forEachChunk(task, samples.length, (startIndex, endIndex) => {
      for (let index = startIndex; index < endIndex; index++) {
        const timeMs = Date.parse(samples[index].time);
        if (timeMs < bounds.startMs || timeMs > bounds.endMs) continue;
        if (appendedTimesMs.has(timeMs)) continue;
        appendedTimesMs.add(timeMs);
        builder.append(timeMs, timeMs, decodeValue(recordType, samples[index]));
      }
    });
  }
  return builder.build();
}

export async function readSamples(
  healthConnect: HealthConnectLibrary,
  grants: Grants,
  session: Session,
  type: SampleType,
  task: TaskContext,
): Promise<SampleSeries | null> {
  const recordType = findRecordType(session, type);
  if (!recordType) return null;
  if (!canRead(grants, session, recordType)) {
    throw new HealthError("readDenied", `The read permission for ${recordType} is missing.`, {
      details: { missingPermissions: [type] },
    });
  }
  const records = await readSessionRecords(healthConnect, session, recordType);
  const series = RECORD_FORMATS[recordType].isSeries
    ? await toReadingSeries(recordType, records, session.workout, task)
    : await toAmountSeries(selectAmounts(recordType, records, session), task);
  return sortSeries(series, task);
}

/** Returns null if the session has no such records or they may not be read. */
export async function readTotal(
  healthConnect: HealthConnectLibrary,
  grants: Grants,
  session: Session,
  content: "distance" | "energy" | "elevationGain",
): Promise<number | null> {
  const recordType = findRecordType(session, content);
  if (!recordType || !canRead(grants, session, recordType)) return null;
  const records = await readSessionRecords(healthConnect, session, recordType);
  const amounts = selectAmounts(recordType, records, session);
  return amounts.length === 0 ? null : sumBy(amounts, "value");
}
