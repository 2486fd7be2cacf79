import { randomUUID } from "node:crypto";

import { requireThat } from "./nativeCalls";

export const OWN_SOURCE = { name: "Routemend", bundleIdentifier: "app.routemend" };
export const WORKOUT = "HKWorkoutTypeIdentifier";
export const ROUTE = "HKWorkoutRouteTypeIdentifier";

export type Metadata = Record<string, unknown>;

export interface HealthKitEvent {
  type: number;
  startDate: Date;
  endDate: Date;
  metadata?: Metadata;
}

export interface HealthKitObject {
  uuid: string;
  type: string;
  source: typeof OWN_SOURCE;
  startMs: number;
  endMs: number;
  metadata: Metadata;
  /** The associated workout. */
  workoutUuid?: string;
  /** Of a quantity sample: (startMs, endMs, value). A condensed sample has several. */
  quantities?: number[][];
  /** Of a route. */
  locations?: object[];
  /** Of a workout: what the library serializes besides the common fields. */
  workoutFields?: { events?: HealthKitEvent[] } & Record<string, unknown>;
}

const UNIT_PATTERNS: [RegExp, string][] = [
  [/Distance|StrideLength/, "m"],
  [/Energy/, "kcal"],
  [/Count$/, "count"],
  [/HeartRate|Cadence/, "count/min"],
  [/Power/, "W"],
  [/Speed/, "m/s"],
  [/Oscillation/, "cm"],
  [/ContactTime/, "ms"],
];

export function toQuantityType(name: string) {
  return `HKQuantityTypeIdentifier${name}`;
}

/** The text that reaches JavaScript for an HKError. */
export function createHealthKitError(code: number) {
  return new Error(`Error Domain=com.apple.healthkit Code=${code} "Simulated"`);
}

export type HealthKitDatabase = ReturnType<typeof createHealthKitDatabase>;

/** The objects and authorization state that the library and the Swift module share. */
export function createHealthKitDatabase() {
  const database = {
    objects: [] as HealthKitObject[],
    iosVersion: 18,
    isAvailable: true,
    isLocked: false,
    readAnswers: new Map<string, boolean>(),
    shareAnswers: new Map<string, boolean>(),
    /** How the user answers each switch of the prompt. */
    answerPrompt: (_access: "read" | "share", _type: string) => true,

    isTypeAvailable(type: string) {
      if (/Rowing|Paddle|CrossCountry|Skating/.test(type)) return database.iosVersion >= 18;
      return /Cycling(Power|Cadence|Speed)/.test(type) ? database.iosVersion >= 17 : true;
    },
    requireType(type: string, unit?: string) {
      requireThat(database.isTypeAvailable(type), () => new Error(`${type} is unavailable.`));
      const expectedUnit = UNIT_PATTERNS.find(([pattern]) => pattern.test(type))?.[1];
      requireThat(!unit || unit === expectedUnit, () => new Error(`${unit} does not fit ${type}.`));
    },
    requireSharing(type: string) {
      const answer = database.shareAnswers.get(type);
      requireThat(answer, () => createHealthKitError(answer === undefined ? 5 : 4));
    },
    /** A refused read is not reported; it only hides other sources. */
    query(type: string) {
      requireThat(database.isAvailable, () => createHealthKitError(1));
      requireThat(!database.isLocked, () => createHealthKitError(6));
      requireThat(database.readAnswers.has(type), () => createHealthKitError(5));
      const canReadOthers = database.readAnswers.get(type);
      return database.objects.filter(
        (object) => object.type === type && (canReadOthers || object.source === OWN_SOURCE),
      );
    },
    add(fields: Omit<HealthKitObject, "uuid" | "metadata"> & { metadata?: Metadata }) {
      const object = { uuid: randomUUID().toUpperCase(), metadata: {}, ...fields };
      database.objects.push(object);
      return object;
    },
  };
  return database;
}
