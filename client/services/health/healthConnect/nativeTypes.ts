import type { KeyValueStore } from "../../platform";

// What the library's Kotlin takes and returns once patches/ is applied. Times are ISO 8601.

export type IntervalRecordType =
  "Distance" | "ActiveCaloriesBurned" | "TotalCaloriesBurned" | "Steps" | "ElevationGained";
export type SeriesRecordType =
  "HeartRate" | "Power" | "Speed" | "CyclingPedalingCadence" | "StepsCadence";
export type DataRecordType = IntervalRecordType | SeriesRecordType;
export type RecordType = DataRecordType | "ExerciseSession";

export interface Permission {
  accessType: "read" | "write";
  recordType: RecordType | "ExerciseRoute" | "ReadHealthDataHistory";
}

export type Interval = { startTime: string; endTime: string };
export type Segment = Interval & { segmentType: number; repetitions: number };
export type ZoneOffset = { totalSeconds: number };
export type Device = { type: number; manufacturer: string | null; model: string | null };

export interface StoredMetadata {
  id: string;
  clientRecordId: string | null;
  /** The package name of the app that wrote the record. */
  dataOrigin: string;
  device: Device | null;
  recordingMethod: number;
}

export interface StoredLocation {
  time: string;
  latitude: number;
  longitude: number;
  altitude: { inMeters: number } | null;
}

export interface StoredSession extends Interval {
  metadata: StoredMetadata;
  exerciseType: number;
  title: string | null;
  notes: string | null;
  startZoneOffset: ZoneOffset | null;
  endZoneOffset: ZoneOffset | null;
  segments: Segment[];
  laps: (Interval & { length: { inMeters: number } | null })[];
  /** `route` is filled by `readRecord` only. */
  exerciseRoute: { type: "DATA" | "NO_DATA" | "CONSENT_REQUIRED"; route: StoredLocation[] };
}

/** The value is in a field that depends on the record type; see recordTypes.ts. */
export type ValueFields = Record<string, unknown>;

export interface StoredDataRecord extends Interval, ValueFields {
  metadata: StoredMetadata;
  /** Of a series record. */
  samples?: ({ time: string } & ValueFields)[];
}

export type StoredRecord<Type extends RecordType> = Type extends "ExerciseSession"
  ? StoredSession
  : StoredDataRecord;

export interface NewRecord extends Interval, ValueFields {
  recordType: RecordType;
  metadata: { clientRecordId: string; recordingMethod?: number; device?: Device | null };
}

export interface ReadOptions {
  /** Selects the records that start in [startTime, endTime). */
  timeRangeFilter: { operator: "between" } & Interval;
  dataOriginFilter?: string[];
  ascendingOrder?: boolean;
  pageSize?: number;
  pageToken?: string;
}

export interface HealthConnectLibrary {
  getSdkStatus(): Promise<number>;
  initialize(): Promise<boolean>;
  getGrantedPermissions(): Promise<Permission[]>;
  requestPermission(permissions: Permission[]): Promise<Permission[]>;
  requestExerciseRoute(recordId: string): Promise<StoredLocation[]>;
  readRecord(recordType: "ExerciseSession", recordId: string): Promise<StoredSession>;
  readRecords<Type extends RecordType>(
    recordType: Type,
    options: ReadOptions,
  ): Promise<{ records: StoredRecord<Type>[]; pageToken: string | null }>;
  /** One transaction, of one record type. Returns the ids. */
  insertRecords(records: NewRecord[]): Promise<string[]>;
  deleteRecordsByUuids(
    recordType: RecordType,
    recordIds: string[],
    clientRecordIds: string[],
  ): Promise<unknown>;
  openHealthConnectSettings(): void;
  openHealthConnectDataManagement(): void;
}

/** The subset of React Native's AppState that the adapter uses. */
export interface AppStateSource {
  readonly currentState: string;
  addEventListener(type: "change", listener: (state: string) => void): { remove(): void };
}

export interface HealthConnectDependencies {
  healthConnect: HealthConnectLibrary;
  /** This app's. */
  packageName: string;
  /** Remembers which prompts were shown; Health Connect reports only what is granted. */
  keyValueStore: KeyValueStore;
  openUrl(url: string): Promise<void>;
}
