import type { TimeRange } from "../ranges";
import type { ActivityType, Track } from "../track/model";

/** Each value is the amount accumulated over the sample's interval. */
const CUMULATIVE_SAMPLE_TYPES = [
  "distance", // m
  "energy", // kcal, active
  "basalEnergy", // kcal
  "totalEnergy", // kcal, active and basal; Health Connect only
  "steps", // count; pushes in a wheelchair
  "swimmingStrokes", // count; Apple Health only
] as const;

/** Each value is a reading. */
const DISCRETE_SAMPLE_TYPES = [
  "heartRate", // beats per minute
  "power", // W
  "cadence", // revolutions per minute; steps per minute on foot
  "speed", // m/s
  "strideLength", // m
  "verticalOscillation", // cm
  "groundContactTime", // ms
] as const;

export const SAMPLE_TYPES = [...CUMULATIVE_SAMPLE_TYPES, ...DISCRETE_SAMPLE_TYPES] as const;
export type SampleType = (typeof SAMPLE_TYPES)[number];

/** Columns of equal length, ascending by `startMs`, with finite values only. */
export interface SampleSeries {
  startMs: Float64Array;
  endMs: Float64Array;
  values: Float64Array;
}

/** A type without samples is absent. */
export type WorkoutSamples = Partial<Record<SampleType, SampleSeries>>;

/** The activity as the athlete names it; finer than ActivityType, which selects thresholds. */
export type Sport = ActivityType | "hike" | "swim" | "row" | "ski" | "skate" | "paddle";

export type JsonValue = string | number | boolean | null | JsonValue[] | JsonObject;
export type JsonObject = { [key: string]: JsonValue };

/** What a replacement shares with a stored workout. */
export interface WorkoutAttributes extends TimeRange {
  activityType: ActivityType;
  sport: Sport;
  isIndoor: boolean;
  /** Ascending, disjoint and within the workout's bounds. */
  pauses: TimeRange[];
  laps: TimeRange[];
  distanceM: number | null;
  energyKcal: number | null;
  elevationGainM: number | null;
  /**
   * The native activity type, time zone, metadata and other events. Only the adapter that read
   * them interprets them; a replacement carries them unchanged. Null for a workout from a file.
   */
  storeAttributes: JsonObject | null;
}

export interface Workout extends WorkoutAttributes {
  uuid: string;
  sourceName: string;
  /** Set on a workout that this app wrote. */
  repairJobId: string | null;
  /** Set on a workout that this app wrote as a replacement. */
  originalUuid: string | null;
}

/** A stored workout with everything that a repair reads. */
export interface WorkoutRecording {
  workout: Workout;
  route: Track | null;
  samples: WorkoutSamples;
}

/** Exactly what Preview shows and the health store receives. */
export interface WorkoutDraft extends WorkoutAttributes {
  repairJobId: string;
  originalUuid: string | null;
  /** Every record has a position and a unique, increasing, integer time in [startMs, endMs). */
  route: Track | null;
  /** Within the workout's bounds. Distance and energy samples sum to the totals. */
  samples: WorkoutSamples;
}

/**
 * A part of an original that its store cannot copy. "pauses" is a duration shorter than the elapsed
 * time, with no events that say when the athlete paused.
 */
export type WorkoutDetail = "pauses" | "multisportLegs";

/** What a health store can write for one workout on this OS version. */
export interface StoreCapabilities {
  sampleTypes: readonly SampleType[];
  maxRoutePointCount: number | null;
  /** Parts that this workout has and that its replacement cannot keep. */
  unsupportedDetails: readonly WorkoutDetail[];
}

/** Elapsed time minus pauses. */
export function getActiveDurationSec(workout: TimeRange & { pauses: TimeRange[] }): number {
  const pausedMs = workout.pauses.reduce((sum, pause) => sum + pause.endMs - pause.startMs, 0);
  return (workout.endMs - workout.startMs - pausedMs) / 1000;
}

/** On foot, cadence is in steps per minute and is stored as `steps`. */
export function isOnFoot(activityType: ActivityType): boolean {
  return activityType === "run" || activityType === "walk";
}
