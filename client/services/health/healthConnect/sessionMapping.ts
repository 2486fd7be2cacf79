import sortBy from "lodash/sortBy";

import { getOverlapSec, type TimeRange } from "@/lib/ranges";
import type { Workout, WorkoutDraft } from "@/lib/workout/model";

import type { WritePermission } from "../healthStore";
import { formatRepairTag, listDraftContents, parseRepairTag, type RepairTag } from "../repairTag";
import { getActivityType, normalizeRanges } from "../workoutAttributes";
import { getDefaultExerciseType, getExercise } from "./exerciseTypes";
import { toInterval, toTimeRange } from "./intervals";
import type { Device, NewRecord, Segment, StoredSession, ZoneOffset } from "./nativeTypes";

const PAUSE_SEGMENT_TYPE = 39;
const UNKNOWN_RECORDING_METHOD = 0;
const OWN_SOURCE_NAME = "Routemend";

/** Health Connect gives only the package name of the app that wrote a record. */
const SOURCE_NAMES: Record<string, string | undefined> = {
  "com.fitbit.FitbitMobile": "Fitbit",
  "com.garmin.android.apps.connectmobile": "Garmin Connect",
  "com.google.android.apps.fitness": "Google Fit",
  "com.sec.android.app.shealth": "Samsung Health",
  "com.strava": "Strava",
  "fi.polar.polarflow": "Polar Flow",
};

/** `storeAttributes` of a Health Connect workout. */
type SessionAttributes = {
  exerciseType: number;
  title: string | null;
  notes: string | null;
  startZoneOffset: ZoneOffset | null;
  endZoneOffset: ZoneOffset | null;
  device: Device | null;
  recordingMethod: number;
  /** Other than pauses. */
  segments: Segment[];
  lapLengths: { endMs: number; lengthM: number }[];
};

/** A session without its route and totals, which are separate reads. */
export interface Session {
  workout: Workout;
  /** Null unless this app wrote the session. */
  tag: RepairTag | null;
  dataOrigin: string;
  device: Device | null;
}

function isPause({ segmentType }: Segment): boolean {
  return segmentType === PAUSE_SEGMENT_TYPE;
}

function toStoreAttributes(stored: StoredSession): SessionAttributes {
  const { exerciseType, title, notes, startZoneOffset, endZoneOffset, metadata } = stored;
  return {
    exerciseType,
    title,
    notes,
    startZoneOffset,
    endZoneOffset,
    device: metadata.device,
    recordingMethod: metadata.recordingMethod,
    segments: stored.segments.filter((segment) => !isPause(segment)),
    lapLengths: stored.laps.flatMap((lap) =>
      lap.length ? { endMs: toTimeRange(lap).endMs, lengthM: lap.length.inMeters } : [],
    ),
  };
}

export function toSession(stored: StoredSession, ownPackageName: string): Session {
  const { id, clientRecordId, dataOrigin, device } = stored.metadata;
  const isOwn = dataOrigin === ownPackageName;
  const tag = isOwn ? parseRepairTag(clientRecordId) : null;
  const bounds = toTimeRange(stored);
  const { sport, isIndoor } = getExercise(stored.exerciseType);
  const workout: Workout = {
    ...bounds,
    uuid: id,
    sourceName: isOwn ? OWN_SOURCE_NAME : SOURCE_NAMES[dataOrigin] || device?.model || dataOrigin,
    repairJobId: tag?.repairJobId ?? null,
    originalUuid: tag?.originalUuid ?? null,
    activityType: getActivityType(sport),
    sport,
    isIndoor,
    pauses: normalizeRanges(stored.segments.filter(isPause).map(toTimeRange), bounds),
    laps: normalizeRanges(stored.laps.map(toTimeRange), bounds),
    distanceM: null,
    energyKcal: null,
    elevationGainM: null,
    storeAttributes: toStoreAttributes(stored),
  };
  return { workout, tag, dataOrigin, device };
}

/** Elevation gain is a record of its own here. */
export function listSessionContents(draft: WorkoutDraft): WritePermission[] {
  const contents = listDraftContents(draft);
  return draft.elevationGainM === null ? contents : [...contents, "elevationGain"];
}

/** Health Connect refuses segments that overlap. */
function buildSegments(pauses: TimeRange[], copiedSegments: Segment[]): Segment[] {
  const pauseSegments = pauses.map((pause) => ({
    ...toInterval(pause),
    segmentType: PAUSE_SEGMENT_TYPE,
    repetitions: 0,
  }));
  const otherSegments = copiedSegments.filter((segment) =>
    pauses.every((pause) => getOverlapSec(pause, toTimeRange(segment)) === 0),
  );
  return sortBy([...pauseSegments, ...otherSegments], ({ startTime }) => Date.parse(startTime));
}

export function toSessionRecord(draft: WorkoutDraft): NewRecord {
  const { device, recordingMethod, segments, lapLengths, ...copiedFields }: SessionAttributes = {
    exerciseType: getDefaultExerciseType(draft.sport, draft.isIndoor),
    title: null,
    notes: null,
    startZoneOffset: null,
    endZoneOffset: null,
    device: null,
    recordingMethod: UNKNOWN_RECORDING_METHOD,
    segments: [],
    lapLengths: [],
    ...draft.storeAttributes,
  };
  const lengths = new Map(
    lapLengths.map(({ endMs, lengthM }) => [endMs, { value: lengthM, unit: "meters" }]),
  );
  const clientRecordId = formatRepairTag({ ...draft, contents: listSessionContents(draft) });
  return {
    recordType: "ExerciseSession",
    ...toInterval(draft),
    ...copiedFields,
    segments: buildSegments(draft.pauses, segments),
    laps: draft.laps.map((lap) => ({ ...toInterval(lap), length: lengths.get(lap.endMs) ?? null })),
    metadata: { clientRecordId, recordingMethod, device },
  };
}
