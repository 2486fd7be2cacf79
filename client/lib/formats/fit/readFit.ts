import startCase from "lodash/startCase";

import { createSubtask, type TaskContext } from "../../task";
import type { ActivityType } from "../../track/model";
import { parseActivityType } from "../activityType";
import type { FileContent } from "../fileContent";
import { TrackBuilder, type FileRecord } from "../trackBuilder";
import { decodeMessages, type FitBatch } from "./decodeMessages";

const DEFAULT_BATCH_SIZE_BYTES = 1024;
const SUMMARY_PROGRESS_SHARE = 0.1;
/** A FIT timestamp below 0x10000000 counts seconds since the device was switched on. */
const MIN_ABSOLUTE_TIME_MS = Date.UTC(1989, 11, 31) + 0x10000000 * 1000;

const MESSAGE_NUMBERS = { fileId: 0, sport: 12, session: 18, record: 20, event: 21, course: 31 };
const { record: RECORD_MESSAGE_NUMBER, ...SUMMARY_MESSAGE_NUMBERS } = MESSAGE_NUMBERS;

/** A producer can define any field with any type, so each value is checked where it is read. */
type Fields = Record<string, unknown>;

interface Summary {
  name: string | null;
  creator: string | null;
  activityTypes: Set<ActivityType>;
  /** When the timer restarted after a stop, in document order. */
  resumeTimesMs: number[];
  stopTimeMs: number;
}

/** Reads a FIT activity or course. Each timer stop ends a segment. */
export async function readFit(
  bytes: Uint8Array,
  task: TaskContext,
  batchSizeBytes: number = DEFAULT_BATCH_SIZE_BYTES,
): Promise<FileContent> {
  // A separate pass, because some producers write all timer events after the records.
  const summaryTask = createSubtask(task, 0, SUMMARY_PROGRESS_SHARE);
  const summary = await readSummary(bytes, batchSizeBytes, summaryTask);

  const records = new TrackBuilder();
  let resumeIndex = 0;
  const addRecords = (batch: FitBatch): void => {
    for (const record of getMessages(batch, "record").map(convertRecord)) {
      for (; record.timeMs >= summary.resumeTimesMs[resumeIndex]; resumeIndex++) {
        records.breakSegment();
      }
      records.addRecord(record);
    }
  };
  const { isTruncated } = await decodeMessages(
    bytes,
    { messageNumbers: [RECORD_MESSAGE_NUMBER], batchSizeBytes, onBatch: addRecords },
    createSubtask(task, SUMMARY_PROGRESS_SHARE, 1),
  );

  const { name, creator, activityTypes } = summary;
  const activityType = activityTypes.size > 1 ? "other" : ([...activityTypes][0] ?? null);
  return { format: "fit", name, creator, activityType, records, waypointCount: 0, isTruncated };
}

async function readSummary(
  bytes: Uint8Array,
  batchSizeBytes: number,
  task: TaskContext,
): Promise<Summary> {
  const summary: Summary = {
    name: null,
    creator: null,
    activityTypes: new Set(),
    resumeTimesMs: [],
    stopTimeMs: NaN,
  };
  const messageNumbers = Object.values(SUMMARY_MESSAGE_NUMBERS);
  const onBatch = (batch: FitBatch): void => updateSummary(summary, batch);
  await decodeMessages(bytes, { messageNumbers, batchSizeBytes, onBatch }, task);
  return summary;
}

function updateSummary(summary: Summary, batch: FitBatch): void {
  for (const fileId of getMessages(batch, "file_id")) {
    summary.creator ??=
      getText(fileId.product_name) || startCase(getText(fileId.manufacturer)) || null;
  }
  for (const course of getMessages(batch, "course")) summary.name ??= getText(course.name) || null;
  for (const message of ["sport", "session", "course"].flatMap((name) =>
    getMessages(batch, name),
  )) {
    const activityType = getActivityType(message);
    if (activityType) summary.activityTypes.add(activityType);
  }
  for (const event of getMessages(batch, "event")) {
    if (event.event === "timer") addTimerEvent(summary, event);
  }
}

function addTimerEvent(summary: Summary, event: Fields): void {
  const timeMs = getTimeMs(event.timestamp);
  if (getText(event.event_type).startsWith("stop")) summary.stopTimeMs ||= timeMs;
  if (event.event_type === "start") {
    if (timeMs > summary.stopTimeMs) summary.resumeTimesMs.push(timeMs);
    summary.stopTimeMs = NaN;
  }
}

/** A treadmill or indoor bike can be the sub-sport of "fitness_equipment". */
function getActivityType(message: Fields): ActivityType | null {
  const sport = getText(message.sport);
  const activityType = parseActivityType(sport) ?? parseActivityType(getText(message.sub_sport));
  return activityType ?? (sport === "" || sport === "generic" ? null : "other");
}

function convertRecord(fields: Fields): FileRecord {
  return {
    latitude: getNumber(fields.position_lat),
    longitude: getNumber(fields.position_long),
    elevationM: getNumber(fields.enhanced_altitude ?? fields.altitude),
    timeMs: getTimeMs(fields.timestamp),
    heartRate: getNumber(fields.heart_rate),
    cadence: getNumber(fields.cadence),
    // The developer fields are those of Stryd and of Garmin's Running Power app.
    power: getNumber(fields.power ?? fields.Power ?? fields.RP_Power),
    recordedDistanceM: getNumber(fields.distance),
  };
}

function getMessages(batch: FitBatch, messageName: string): Fields[] {
  return (batch.messages as Record<string, Fields[] | undefined>)[messageName] ?? [];
}

function getTimeMs(value: unknown): number {
  return value instanceof Date && value.getTime() >= MIN_ABSOLUTE_TIME_MS ? value.getTime() : NaN;
}

function getNumber(value: unknown): number {
  return typeof value === "number" ? value : NaN;
}

function getText(value: unknown): string {
  return typeof value === "string" ? value.trim() : "";
}
