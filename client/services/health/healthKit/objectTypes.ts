import type { QuantityTypeIdentifierWriteable } from "@kingstinct/react-native-healthkit";

import type { SampleType, Sport } from "@/lib/workout/model";

import type { WritePermission } from "../healthStore";

export const WORKOUT_TYPE = "HKWorkoutTypeIdentifier";
export const ROUTE_TYPE = "HKWorkoutRouteTypeIdentifier";

export type ObjectType = typeof WORKOUT_TYPE | typeof ROUTE_TYPE | QuantityTypeIdentifierWriteable;
type QuantityTypes = Partial<Record<SampleType, QuantityTypeIdentifierWriteable>>;

export const UNITS: Record<SampleType, string> = {
  distance: "m",
  energy: "kcal",
  basalEnergy: "kcal",
  totalEnergy: "kcal",
  steps: "count",
  swimmingStrokes: "count",
  heartRate: "count/min",
  power: "W",
  cadence: "count/min",
  speed: "m/s",
  strideLength: "m",
  verticalOscillation: "cm",
  groundContactTime: "ms",
};

const COMMON_TYPES: QuantityTypes = {
  heartRate: "HKQuantityTypeIdentifierHeartRate",
  energy: "HKQuantityTypeIdentifierActiveEnergyBurned",
  basalEnergy: "HKQuantityTypeIdentifierBasalEnergyBurned",
};
const FOOT_TYPES: QuantityTypes = {
  distance: "HKQuantityTypeIdentifierDistanceWalkingRunning",
  steps: "HKQuantityTypeIdentifierStepCount",
};
const RUNNING_TYPES: QuantityTypes = {
  ...FOOT_TYPES,
  power: "HKQuantityTypeIdentifierRunningPower",
  speed: "HKQuantityTypeIdentifierRunningSpeed",
  strideLength: "HKQuantityTypeIdentifierRunningStrideLength",
  verticalOscillation: "HKQuantityTypeIdentifierRunningVerticalOscillation",
  groundContactTime: "HKQuantityTypeIdentifierRunningGroundContactTime",
};
const CYCLING_TYPES: QuantityTypes = {
  distance: "HKQuantityTypeIdentifierDistanceCycling",
  power: "HKQuantityTypeIdentifierCyclingPower",
  cadence: "HKQuantityTypeIdentifierCyclingCadence",
  speed: "HKQuantityTypeIdentifierCyclingSpeed",
};
const SWIMMING_TYPES: QuantityTypes = {
  distance: "HKQuantityTypeIdentifierDistanceSwimming",
  swimmingStrokes: "HKQuantityTypeIdentifierSwimmingStrokeCount",
};
const ROWING_TYPES: QuantityTypes = {
  distance: "HKQuantityTypeIdentifierDistanceRowing",
  speed: "HKQuantityTypeIdentifierRowingSpeed",
};
const PADDLING_TYPES: QuantityTypes = {
  distance: "HKQuantityTypeIdentifierDistancePaddleSports",
  speed: "HKQuantityTypeIdentifierPaddleSportsSpeed",
};
const CROSS_COUNTRY_TYPES: QuantityTypes = {
  distance: "HKQuantityTypeIdentifierDistanceCrossCountrySkiing",
  speed: "HKQuantityTypeIdentifierCrossCountrySkiingSpeed",
};
const WHEELCHAIR_TYPES: QuantityTypes = {
  distance: "HKQuantityTypeIdentifierDistanceWheelchair",
  steps: "HKQuantityTypeIdentifierPushCount",
};
const SKATING_TYPES: QuantityTypes = { distance: "HKQuantityTypeIdentifierDistanceSkatingSports" };
const DOWNHILL_TYPES: QuantityTypes = {
  distance: "HKQuantityTypeIdentifierDistanceDownhillSnowSports",
};

interface Activity {
  /** An HKWorkoutActivityType. */
  nativeType: number;
  sport: Sport;
  quantityTypes: QuantityTypes;
}

const OTHER_ACTIVITY: Activity = { nativeType: 3000, sport: "other", quantityTypes: FOOT_TYPES };

/** The first entry of a sport is used for a workout from a file. */
const ACTIVITIES: Activity[] = [
  OTHER_ACTIVITY,
  { nativeType: 37, sport: "run", quantityTypes: RUNNING_TYPES },
  { nativeType: 13, sport: "ride", quantityTypes: CYCLING_TYPES },
  { nativeType: 74, sport: "ride", quantityTypes: CYCLING_TYPES }, // handCycling
  { nativeType: 52, sport: "walk", quantityTypes: FOOT_TYPES },
  { nativeType: 24, sport: "hike", quantityTypes: FOOT_TYPES },
  { nativeType: 46, sport: "swim", quantityTypes: SWIMMING_TYPES },
  { nativeType: 35, sport: "row", quantityTypes: ROWING_TYPES },
  { nativeType: 31, sport: "paddle", quantityTypes: PADDLING_TYPES },
  { nativeType: 39, sport: "skate", quantityTypes: SKATING_TYPES },
  { nativeType: 60, sport: "ski", quantityTypes: CROSS_COUNTRY_TYPES },
  { nativeType: 61, sport: "ski", quantityTypes: DOWNHILL_TYPES },
  { nativeType: 67, sport: "other", quantityTypes: DOWNHILL_TYPES }, // snowboarding
  { nativeType: 70, sport: "other", quantityTypes: WHEELCHAIR_TYPES }, // wheelchairWalkPace
  { nativeType: 71, sport: "other", quantityTypes: WHEELCHAIR_TYPES }, // wheelchairRunPace
  { nativeType: 82, sport: "other", quantityTypes: {} }, // swimBikeRun: no one distance type fits
];

export const ALL_QUANTITY_TYPES = Array.from(
  new Set([
    ...Object.values(COMMON_TYPES),
    ...ACTIVITIES.flatMap(({ quantityTypes }) => Object.values(quantityTypes)),
  ]),
);

function getActivity(nativeType: number): Activity {
  return ACTIVITIES.find((activity) => activity.nativeType === nativeType) ?? OTHER_ACTIVITY;
}

export function getSport(nativeType: number): Sport {
  return getActivity(nativeType).sport;
}

export function getDefaultNativeType(sport: Sport): number {
  return (ACTIVITIES.find((activity) => activity.sport === sport) ?? OTHER_ACTIVITY).nativeType;
}

/** Returns undefined if HealthKit has no type for `content` in that activity. */
export function getObjectType(
  nativeType: number,
  content: WritePermission,
): ObjectType | undefined {
  const objectTypes: Partial<Record<WritePermission, ObjectType>> = {
    workout: WORKOUT_TYPE,
    route: ROUTE_TYPE,
    ...COMMON_TYPES,
    ...getActivity(nativeType).quantityTypes,
  };
  return objectTypes[content];
}
