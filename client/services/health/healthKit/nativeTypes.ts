import type HealthKit from "@kingstinct/react-native-healthkit";

export type HealthKitLibrary = Pick<
  typeof HealthKit,
  | "isHealthDataAvailable"
  | "isObjectTypeAvailable"
  | "currentAppSource"
  | "authorizationStatusFor"
  | "getRequestStatusForAuthorization"
  | "requestAuthorization"
  | "queryWorkoutSamples"
  | "deleteObjects"
>;

export type WorkoutProxy = Awaited<ReturnType<HealthKitLibrary["queryWorkoutSamples"]>>[number];
export type WorkoutSnapshot = ReturnType<WorkoutProxy["toJSON"]>;

/** Has one of the three values. `numberValue` with `unit` is an HKQuantity. */
export type MetadataEntry = {
  key: string;
  stringValue?: string;
  booleanValue?: boolean;
  numberValue?: number;
  unit?: string;
};

export type NativeEvent = {
  /** An HKWorkoutEventType. Only laps and segments have a duration. */
  type: number;
  startMs: number;
  endMs: number;
  metadata: MetadataEntry[];
};

export interface NativeWorkout {
  /** An HKWorkoutActivityType. */
  activityType: number;
  isIndoor: boolean;
  startMs: number;
  /** Ascending by `startMs`. */
  events: NativeEvent[];
  metadata: MetadataEntry[];
}

export interface NativeSampleBatch {
  typeIdentifier: string;
  unit: string;
  startMs: number[];
  endMs: number[];
  values: number[];
  /** Set on every sample. */
  metadata: MetadataEntry[];
}

export interface NativeSeriesQuery {
  workoutUuid: string;
  typeIdentifier: string;
  unit: string;
  /** "workout": associated with it. "source": from its source, and overlapping it in time. */
  scope: "workout" | "source";
}

/** The Swift module in modules/healthkit-extras. It builds one workout at a time. */
export interface HealthKitExtras {
  beginWorkout(workout: NativeWorkout): Promise<void>;
  addSamples(batch: NativeSampleBatch): Promise<void>;
  /** Returns the uuid. HealthKit sums the totals from the samples. */
  finishWorkout(endMs: number): Promise<string>;
  /** Samples that were already added stay in the store. */
  discardWorkout(): Promise<void>;
  /** Returns (startMs, endMs, value) triples as Float64 bytes, with series expanded. */
  readQuantitySeries(query: NativeSeriesQuery): Promise<Uint8Array>;
  excludeDataFromBackup(): Promise<void>;
}

export interface HealthKitDependencies {
  healthKit: HealthKitLibrary;
  extras: HealthKitExtras;
  openUrl(url: string): Promise<void>;
}
