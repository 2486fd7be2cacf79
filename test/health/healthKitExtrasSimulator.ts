import sumBy from "lodash/sumBy";

import type {
  HealthKitExtras,
  MetadataEntry,
  NativeEvent,
  NativeSampleBatch,
  NativeSeriesQuery,
  NativeWorkout,
} from "@/services/health/healthKit/nativeTypes";

import {
  createHealthKitError,
  OWN_SOURCE,
  WORKOUT,
  type HealthKitDatabase,
  type HealthKitObject,
} from "./healthKitDatabase";
import { requireThat, type NativeCalls } from "./nativeCalls";

const PAUSE = 1;
const RESUME = 2;
const EVENT_TYPES_WITH_DURATION = [3, 7];
const QUANTITY_KEYS = /^HK(Elevation|AverageMETs|AverageSpeed|WeatherTemperature|WeatherHumidity)/;

function requireArgument(condition: unknown): asserts condition {
  requireThat(condition, () => createHealthKitError(3));
}

function toMetadata(entries: MetadataEntry[]) {
  const pairs = entries.map(({ key, stringValue, booleanValue, numberValue, unit }) => {
    requireArgument(!key.startsWith("_HKPrivate") && (unit || !QUANTITY_KEYS.test(key)));
    const value = stringValue ?? booleanValue ?? numberValue;
    return [key, unit ? { quantity: numberValue, unit } : value];
  });
  return Object.fromEntries(pairs);
}

function toEvent({ type, startMs, endMs, metadata }: NativeEvent) {
  requireArgument(EVENT_TYPES_WITH_DURATION.includes(type) ? startMs <= endMs : startMs === endMs);
  return {
    type,
    startDate: new Date(startMs),
    endDate: new Date(endMs),
    metadata: toMetadata(metadata),
  };
}

function sumQuantities(samples: HealthKitObject[], typePattern: RegExp, unit: string) {
  const matches = samples.filter(({ type }) => typePattern.test(type));
  if (matches.length === 0) return undefined;
  return { quantity: sumBy(matches, ({ quantities }) => quantities![0][2]), unit };
}

function computeDurationSec({ startMs, events }: NativeWorkout, endMs: number) {
  const sumTimes = (type: number) =>
    sumBy(
      events.filter((event) => event.type === type),
      "startMs",
    );
  return (endMs - startMs - (sumTimes(RESUME) - sumTimes(PAUSE))) / 1000;
}

/** Simulates modules/healthkit-extras. Samples are stored as they are added, not at the finish. */
export function simulateHealthKitExtras(database: HealthKitDatabase, calls: NativeCalls) {
  let builder: { workout: NativeWorkout; samples: HealthKitObject[] } | null = null;

  const extras = calls.intercept({
    beginWorkout(workout: NativeWorkout) {
      database.requireSharing(WORKOUT);
      toMetadata(workout.metadata);
      workout.events.forEach((event, index) => {
        toEvent(event);
        requireArgument(event.startMs >= (workout.events[index - 1] ?? workout).startMs);
      });
      builder = { workout, samples: [] };
    },
    addSamples({
      typeIdentifier: type,
      unit,
      startMs,
      endMs,
      values,
      metadata,
    }: NativeSampleBatch) {
      requireArgument(builder && Array.isArray(values) && values.length > 0);
      database.requireType(type, unit);
      database.requireSharing(type);
      const { workout, samples } = builder;
      requireArgument(
        startMs.every((timeMs, index) => workout.startMs <= timeMs && timeMs <= endMs[index]),
      );
      values.forEach((value, index) => {
        const range = { startMs: startMs[index], endMs: endMs[index] };
        const quantities = [[range.startMs, range.endMs, value]];
        samples.push(
          database.add({
            type,
            source: OWN_SOURCE,
            ...range,
            quantities,
            metadata: toMetadata(metadata),
          }),
        );
      });
    },
    finishWorkout(endMs: number) {
      requireArgument(builder && builder.workout.events.every((event) => event.endMs <= endMs));
      const { workout, samples } = builder;
      const { uuid } = database.add({
        type: WORKOUT,
        source: OWN_SOURCE,
        startMs: workout.startMs,
        endMs,
        metadata: toMetadata(workout.metadata),
        workoutFields: {
          workoutActivityType: workout.activityType,
          duration: { quantity: computeDurationSec(workout, endMs), unit: "s" },
          events: workout.events.map(toEvent),
          totalDistance: sumQuantities(samples, /Distance/, "meters"),
          totalEnergyBurned: sumQuantities(samples, /ActiveEnergy/, "kcal"),
        },
      });
      for (const sample of samples) sample.workoutUuid = uuid;
      builder = null;
      requireThat(!database.isLocked, () => createHealthKitError(6));
      return uuid;
    },
    discardWorkout() {
      builder = null;
    },
    readQuantitySeries({ workoutUuid, typeIdentifier, unit, scope }: NativeSeriesQuery) {
      database.requireType(typeIdentifier, unit);
      const workout = database.query(WORKOUT).find(({ uuid }) => uuid === workoutUuid);
      requireArgument(workout);
      const isInScope = (sample: HealthKitObject) =>
        scope === "workout"
          ? sample.workoutUuid === workoutUuid
          : sample.source === workout.source &&
            sample.endMs >= workout.startMs &&
            sample.startMs < workout.endMs;
      const samples = database.query(typeIdentifier).filter(isInScope);
      samples.sort((first, second) => first.startMs - second.startMs);
      return new Uint8Array(
        Float64Array.from(samples.flatMap(({ quantities }) => quantities!.flat())).buffer,
      );
    },
    excludeDataFromBackup() {},
  });
  return extras as unknown as HealthKitExtras;
}
