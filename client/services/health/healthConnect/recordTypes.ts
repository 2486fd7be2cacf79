import type { ActivityType } from "@/lib/track/model";
import type { SampleType } from "@/lib/workout/model";

import type { WritePermission } from "../healthStore";
import type { DataRecordType, ValueFields } from "./nativeTypes";

interface RecordFormat {
  /** A series record holds readings; the others hold one amount for their interval. */
  isSeries: boolean;
  field: string;
  /** A measured value is written as `{ value, unit }` and read from `resultField`. */
  measure?: { unit: string; resultField: string };
  /** The library would truncate a fraction. */
  isInteger?: boolean;
  minValue?: number;
  maxValue: number;
}

const METERS = { unit: "meters", resultField: "inMeters" };
const KILOCALORIES = { unit: "kilocalories", resultField: "inKilocalories" };
const WATTS = { unit: "watts", resultField: "inWatts" };
const METERS_PER_SECOND = { unit: "metersPerSecond", resultField: "inMetersPerSecond" };

export const RECORD_FORMATS: Record<DataRecordType, RecordFormat> = {
  Distance: { isSeries: false, field: "distance", measure: METERS, maxValue: 1e6 },
  ElevationGained: { isSeries: false, field: "elevation", measure: METERS, maxValue: 1e6 },
  ActiveCaloriesBurned: { isSeries: false, field: "energy", measure: KILOCALORIES, maxValue: 1e6 },
  TotalCaloriesBurned: { isSeries: false, field: "energy", measure: KILOCALORIES, maxValue: 1e6 },
  Steps: { isSeries: false, field: "count", isInteger: true, minValue: 1, maxValue: 1e6 },
  HeartRate: {
    isSeries: true,
    field: "beatsPerMinute",
    isInteger: true,
    minValue: 1,
    maxValue: 300,
  },
  Power: { isSeries: true, field: "power", measure: WATTS, maxValue: 1e5 },
  Speed: { isSeries: true, field: "speed", measure: METERS_PER_SECOND, maxValue: 1e6 },
  CyclingPedalingCadence: { isSeries: true, field: "revolutionsPerMinute", maxValue: 1e4 },
  StepsCadence: { isSeries: true, field: "rate", maxValue: 1e4 },
};

export const DATA_RECORD_TYPES = Object.keys(RECORD_FORMATS) as DataRecordType[];

const COMMON_RECORD_TYPES: Partial<Record<WritePermission, DataRecordType>> = {
  distance: "Distance",
  elevationGain: "ElevationGained",
  energy: "ActiveCaloriesBurned",
  totalEnergy: "TotalCaloriesBurned",
  steps: "Steps",
  heartRate: "HeartRate",
  power: "Power",
  speed: "Speed",
};

const CADENCE_RECORD_TYPES: Partial<Record<ActivityType, DataRecordType>> = {
  ride: "CyclingPedalingCadence",
  run: "StepsCadence",
  walk: "StepsCadence",
};

/** Returns undefined if no data record holds `content` in that activity. */
export function getDataRecordType(
  activityType: ActivityType,
  content: WritePermission,
): DataRecordType | undefined {
  return content === "cadence" ? CADENCE_RECORD_TYPES[activityType] : COMMON_RECORD_TYPES[content];
}

export function isSampleValid(type: SampleType, value: number, durationMs: number): boolean {
  // Both cadence records have the same limits.
  const format = RECORD_FORMATS[COMMON_RECORD_TYPES[type] ?? "StepsCadence"];
  const storedValue = format.isInteger ? Math.round(value) : value;
  const isInRange = storedValue >= (format.minValue ?? 0) && storedValue <= format.maxValue;
  return isInRange && (format.isSeries || durationMs >= 1);
}

export function encodeValue(recordType: DataRecordType, value: number): ValueFields {
  const { field, measure, isInteger } = RECORD_FORMATS[recordType];
  if (measure) return { [field]: { value, unit: measure.unit } };
  return { [field]: isInteger ? Math.round(value) : value };
}

export function decodeValue(recordType: DataRecordType, fields: ValueFields): number {
  const { field, measure } = RECORD_FORMATS[recordType];
  return Number(measure ? (fields[field] as ValueFields)[measure.resultField] : fields[field]);
}
