import type { WorkoutQueryOptions } from "@kingstinct/react-native-healthkit";
import uniqBy from "lodash/uniqBy";

import type { Workout } from "@/lib/workout/model";

import type { WorkoutPage } from "../healthStore";
import { parseRepairTag, type RepairTag } from "../repairTag";
import { createNotFoundError } from "../storeAdapter";
import { REPAIR_TAG_KEY } from "./metadata";
import type { HealthKitLibrary, WorkoutProxy } from "./nativeTypes";
import { toWorkout } from "./workoutMapping";

const PAGE_SIZE = 50;
export const NO_LIMIT = 0;

export interface StoredWorkout {
  workout: Workout;
  /** Null unless this app wrote the workout. */
  tag: RepairTag | null;
  proxy: WorkoutProxy;
}

/** Each proxy holds native memory, and is released when `consume` settles. */
export async function mapWorkoutProxies<Result>(
  healthKit: HealthKitLibrary,
  options: WorkoutQueryOptions,
  consume: (workouts: StoredWorkout[]) => Result | Promise<Result>,
): Promise<Result> {
  const ownBundleId = healthKit.currentAppSource().bundleIdentifier;
  const proxies = await healthKit.queryWorkoutSamples(options);
  try {
    const workouts = proxies.map((proxy) => {
      const snapshot = proxy.toJSON();
      const isOwn = snapshot.sourceRevision.source.bundleIdentifier === ownBundleId;
      const tag = isOwn ? parseRepairTag(snapshot.metadata[REPAIR_TAG_KEY]) : null;
      return { workout: toWorkout(snapshot, tag), tag, proxy };
    });
    return await consume(workouts);
  } finally {
    for (const proxy of proxies) proxy.dispose();
  }
}

/** Rejects with "workoutNotFound" if the store has no such workout. */
export function mapWorkoutProxy<Result>(
  healthKit: HealthKitLibrary,
  uuid: string,
  consume: (workout: StoredWorkout) => Result | Promise<Result>,
): Promise<Result> {
  return mapWorkoutProxies(healthKit, createUuidQuery(uuid), ([stored]) => {
    if (!stored) throw createNotFoundError(uuid);
    return consume(stored);
  });
}

export function findWorkout(healthKit: HealthKitLibrary, uuid: string): Promise<Workout | null> {
  return mapWorkoutProxies(healthKit, createUuidQuery(uuid), ([stored]) => stored?.workout ?? null);
}

/** With a malformed value, the library's `uuid` filter matches everything and `uuids` nothing. */
function createUuidQuery(uuid: string): WorkoutQueryOptions {
  return { limit: 1, filter: { uuids: [uuid] } };
}

function queryByStart(
  healthKit: HealthKitLibrary,
  fromMs: number,
  toMs: number,
  limit: number,
): Promise<Workout[]> {
  const date = { startDate: new Date(fromMs), endDate: new Date(toMs), strictStartDate: true };
  return mapWorkoutProxies(healthKit, { limit, ascending: false, filter: { date } }, (workouts) =>
    workouts.map(({ workout }) => workout),
  );
}

/** `pageToken` is the exclusive upper bound of the page's start times. */
export async function listWorkouts(
  healthKit: HealthKitLibrary,
  fromMs: number,
  toMs: number,
  pageToken: string | null,
): Promise<WorkoutPage> {
  const upperBoundMs = pageToken === null ? toMs : Number(pageToken);
  const workouts = await queryByStart(healthKit, fromMs, upperBoundMs, PAGE_SIZE);
  if (workouts.length < PAGE_SIZE) return { workouts, nextPageToken: null };

  // An original and its replacement start together, and the limit can fall between them.
  const oldestMs = workouts[PAGE_SIZE - 1].startMs;
  const simultaneous = await queryByStart(healthKit, oldestMs, oldestMs + 1, NO_LIMIT);
  return {
    workouts: uniqBy([...workouts, ...simultaneous], "uuid"),
    nextPageToken: String(oldestMs),
  };
}
