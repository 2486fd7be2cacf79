import sortBy from "lodash/sortBy";

import { getDurationSec, type TimeRange } from "@/lib/ranges";
import type { Workout, WorkoutDetail, WorkoutDraft } from "@/lib/workout/model";

import type { HealthStore } from "../healthStore";
import { formatRepairTag, listDraftContents, type RepairTag } from "../repairTag";
import { getActivityType, normalizeRanges } from "../workoutAttributes";
import { buildEvents, findLaps, findPauses, selectCopiedEvents } from "./events";
import {
  DISTANCE_DEPENDENT_KEYS,
  ELEVATION_DEPENDENT_KEYS,
  ELEVATION_GAIN_KEY,
  INDOOR_KEY,
  JOB_ID_KEY,
  REPAIR_TAG_KEY,
  selectCopiedMetadata,
} from "./metadata";
import type { MetadataEntry, NativeEvent, NativeWorkout, WorkoutSnapshot } from "./nativeTypes";
import { getDefaultNativeType, getSport } from "./objectTypes";

/** Apps round the duration that they record. */
const DURATION_TOLERANCE_SEC = 5;
/** A total that moves by less has only been summed again. */
const TOTAL_TOLERANCE_M = 1;

type PartialAttributes = Parameters<HealthStore["getCapabilities"]>[0];

/** `storeAttributes` of a HealthKit workout. */
type HealthKitAttributes = {
  nativeType: number;
  metadata: MetadataEntry[];
  events: NativeEvent[];
  unsupportedDetails: WorkoutDetail[];
  /** The totals that `metadata` describes. */
  distanceM: number | null;
  elevationGainM: number | null;
};

export function getStoreAttributes(workout: PartialAttributes): HealthKitAttributes {
  return {
    nativeType: getDefaultNativeType(workout.sport ?? workout.activityType),
    metadata: [],
    events: [],
    unsupportedDetails: [],
    distanceM: null,
    elevationGainM: null,
    ...workout.storeAttributes,
  };
}

function toTimeRange(sample: { startDate: Date; endDate: Date }): TimeRange {
  return { startMs: sample.startDate.getTime(), endMs: sample.endDate.getTime() };
}

function findUnsupportedDetails(snapshot: WorkoutSnapshot, pauses: TimeRange[]): WorkoutDetail[] {
  const details: WorkoutDetail[] = [];
  // Some apps record a shorter duration without the events that say when they paused.
  const pausedSec = getDurationSec(toTimeRange(snapshot)) - snapshot.duration.quantity;
  if (pauses.length === 0 && pausedSec > DURATION_TOLERANCE_SEC) details.push("pauses");
  const legTypes = new Set(snapshot.activities?.map(({ activityType }) => activityType));
  if (legTypes.size > 1) details.push("multisportLegs");
  return details;
}

function findLapsOrIntervals(snapshot: WorkoutSnapshot, events: NativeEvent[]): TimeRange[] {
  const bounds = toTimeRange(snapshot);
  const laps = findLaps(events, bounds);
  // The watch records the intervals of a custom workout as activities.
  const intervals = snapshot.activities?.map(toTimeRange) ?? [];
  return laps.length === 0 && intervals.length > 1 ? normalizeRanges(intervals, bounds) : laps;
}

export function toWorkout(snapshot: WorkoutSnapshot, tag: RepairTag | null): Workout {
  const bounds = toTimeRange(snapshot);
  const events = sortBy(snapshot.events, "startDate").map((event) => ({
    ...toTimeRange(event),
    type: event.type,
    metadata: selectCopiedMetadata(event.metadata),
  }));
  const pauses = findPauses(events, bounds, snapshot.duration.quantity);
  const sport = getSport(snapshot.workoutActivityType);
  // The library returns every length in meters.
  const distanceM = snapshot.totalDistance?.quantity ?? null;
  const elevationGainM = snapshot.metadata[ELEVATION_GAIN_KEY]?.quantity ?? null;
  const storeAttributes: HealthKitAttributes = {
    nativeType: snapshot.workoutActivityType,
    metadata: selectCopiedMetadata(snapshot.metadata),
    events: selectCopiedEvents(events),
    unsupportedDetails: findUnsupportedDetails(snapshot, pauses),
    distanceM,
    elevationGainM,
  };
  return {
    ...bounds,
    uuid: snapshot.uuid,
    sourceName: snapshot.sourceRevision.source.name,
    repairJobId: tag?.repairJobId ?? null,
    originalUuid: tag?.originalUuid ?? null,
    activityType: getActivityType(sport),
    sport,
    isIndoor: snapshot.metadata[INDOOR_KEY] === true,
    pauses,
    laps: findLapsOrIntervals(snapshot, events),
    distanceM,
    energyKcal: snapshot.totalEnergyBurned?.quantity ?? null,
    elevationGainM,
    storeAttributes,
  };
}

function hasTotalChanged(originalM: number | null, draftM: number | null): boolean {
  return Math.abs((originalM ?? 0) - (draftM ?? 0)) > TOTAL_TOLERANCE_M;
}

export function toNativeWorkout(draft: WorkoutDraft): NativeWorkout {
  const original = getStoreAttributes(draft);
  const staleKeys = [
    ...(hasTotalChanged(original.distanceM, draft.distanceM) ? DISTANCE_DEPENDENT_KEYS : []),
    ...(hasTotalChanged(original.elevationGainM, draft.elevationGainM)
      ? ELEVATION_DEPENDENT_KEYS
      : []),
  ];
  // Fitness may hide the map of an indoor workout.
  const isIndoor = draft.isIndoor && !draft.route;
  const tag = formatRepairTag({ ...draft, contents: listDraftContents(draft) });
  const metadata: MetadataEntry[] = [
    ...original.metadata.filter(({ key }) => !staleKeys.includes(key)),
    { key: JOB_ID_KEY, stringValue: draft.repairJobId },
    { key: REPAIR_TAG_KEY, stringValue: tag },
    { key: INDOOR_KEY, booleanValue: isIndoor },
  ];
  if (draft.elevationGainM !== null) {
    metadata.push({ key: ELEVATION_GAIN_KEY, numberValue: draft.elevationGainM, unit: "m" });
  }
  return {
    activityType: original.nativeType,
    isIndoor,
    startMs: draft.startMs,
    events: buildEvents(draft, original.events),
    metadata,
  };
}
