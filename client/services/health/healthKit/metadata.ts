import type { MetadataEntry } from "./nativeTypes";

/** On the workout and on every sample; deletion filters by it. */
export const JOB_ID_KEY = "RepairJobId";
/** On the workout; the value comes from `formatRepairTag`. */
export const REPAIR_TAG_KEY = "RepairTag";
export const INDOOR_KEY = "HKIndoorWorkout";
export const ELEVATION_GAIN_KEY = "HKElevationAscended";

/** Wrong once the distance changes. */
export const DISTANCE_DEPENDENT_KEYS = ["HKAverageSpeed", "HKMaximumSpeed"];
/** Wrong once the elevation gain changes. */
export const ELEVATION_DEPENDENT_KEYS = ["HKElevationDescended", "HKAlpineSlopeGrade"];

/**
 * HealthKit checks the value of each of its own keys, refuses its private keys, and replaces an
 * object that shares a sync identifier, so only these of its keys are copied.
 */
const COPIED_SYSTEM_KEYS = new Set([
  ...DISTANCE_DEPENDENT_KEYS,
  ...ELEVATION_DEPENDENT_KEYS,
  "HKAverageMETs",
  "HKBarometricPressure",
  "HKCoachedWorkout",
  "HKCrossTrainerDistance",
  "HKDeviceManufacturerName",
  "HKDeviceName",
  "HKFitnessMachineDuration",
  "HKGroupFitness",
  "HKIndoorBikeDistance",
  "HKLapLength",
  "HKSWOLFScore",
  "HKSwimmingLocationType",
  "HKSwimmingStrokeStyle",
  "HKTimeZone",
  "HKWasUserEntered",
  "HKWaterSalinity",
  "HKWeatherCondition",
  "HKWeatherHumidity",
  "HKWeatherTemperature",
  "HKWorkoutBrandName",
]);

function isCopiedKey(key: string): boolean {
  if (key === JOB_ID_KEY || key === REPAIR_TAG_KEY) return false;
  return COPIED_SYSTEM_KEYS.has(key) || !/^(_|HK)/.test(key);
}

function toEntry(key: string, value: unknown): MetadataEntry {
  if (typeof value === "string") return { key, stringValue: value };
  if (typeof value === "boolean") return { key, booleanValue: value };
  if (typeof value === "number") return { key, numberValue: value };
  const { quantity, unit } = value as { quantity: number; unit: string };
  return { key, numberValue: quantity, unit };
}

/** Returns what a replacement copies, sorted by key because HealthKit's order varies. */
export function selectCopiedMetadata(metadata: Record<string, unknown> = {}): MetadataEntry[] {
  const keys = Object.keys(metadata).filter(isCopiedKey).sort();
  return keys.map((key) => toEntry(key, metadata[key]));
}
