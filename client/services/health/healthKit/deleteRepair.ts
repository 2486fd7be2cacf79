import type { FilterForSamples } from "@kingstinct/react-native-healthkit";

import { assertWriteGranted } from "../repairTag";
import { findUnwritableContents, getWriteStatus } from "./access";
import { getErrorCode, NO_DATA_CODE } from "./errors";
import { JOB_ID_KEY } from "./metadata";
import type { HealthKitLibrary } from "./nativeTypes";
import { ALL_QUANTITY_TYPES, ROUTE_TYPE, WORKOUT_TYPE, type ObjectType } from "./objectTypes";
import { getStoreAttributes } from "./workoutMapping";
import { NO_LIMIT, mapWorkoutProxies } from "./workoutQueries";

async function deleteObjects(
  healthKit: HealthKitLibrary,
  objectType: ObjectType,
  filter: FilterForSamples,
): Promise<void> {
  try {
    await healthKit.deleteObjects(objectType, filter);
  } catch (error) {
    if (getErrorCode(error) !== NO_DATA_CODE) throw error;
  }
}

/** The workout goes last, because its route can be found only through it. */
export async function deleteRepair(
  healthKit: HealthKitLibrary,
  repairJobId: string,
): Promise<void> {
  const workoutStatus = getWriteStatus(healthKit, WORKOUT_TYPE);
  if (workoutStatus === "notRequested") return;
  if (workoutStatus === "denied") assertWriteGranted(["workout"]);

  const filter = { metadata: { withMetadataKey: JOB_ID_KEY, value: repairJobId } };
  await mapWorkoutProxies(healthKit, { limit: NO_LIMIT, filter }, async (workouts) => {
    for (const { workout, tag, proxy } of workouts) {
      const { nativeType } = getStoreAttributes(workout);
      const contents = tag?.contents ?? [];
      assertWriteGranted(findUnwritableContents(healthKit, nativeType, contents));
      if (contents.includes("route"))
        await deleteObjects(healthKit, ROUTE_TYPE, { workout: proxy });
    }
  });

  // An interrupted write leaves samples without a workout, so every writable type is searched.
  const writableTypes = ALL_QUANTITY_TYPES.filter(
    (type) =>
      healthKit.isObjectTypeAvailable(type) && getWriteStatus(healthKit, type) === "granted",
  );
  for (const type of writableTypes) await deleteObjects(healthKit, type, filter);
  await deleteObjects(healthKit, WORKOUT_TYPE, filter);
}
