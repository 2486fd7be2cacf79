import type { HealthAccess, WritePermission } from "../healthStore";
import type { HealthKitLibrary } from "./nativeTypes";
import {
  ALL_QUANTITY_TYPES,
  getObjectType,
  ROUTE_TYPE,
  WORKOUT_TYPE,
  type ObjectType,
} from "./objectTypes";

/** By HKAuthorizationStatus. */
const WRITE_STATUSES = ["notRequested", "denied", "granted"] as const;
/** HKAuthorizationRequestStatus.unnecessary. */
const REQUEST_ANSWERED = 2;

export function listAvailableTypes(healthKit: HealthKitLibrary): ObjectType[] {
  const quantityTypes = ALL_QUANTITY_TYPES.filter((type) => healthKit.isObjectTypeAvailable(type));
  return [WORKOUT_TYPE, ROUTE_TYPE, ...quantityTypes];
}

/** Returns null if HealthKit, or this iOS version, has no type for `content` in that activity. */
export function findAvailableType(
  healthKit: HealthKitLibrary,
  nativeType: number,
  content: WritePermission,
): ObjectType | null {
  const objectType = getObjectType(nativeType, content);
  return objectType && healthKit.isObjectTypeAvailable(objectType) ? objectType : null;
}

export function getWriteStatus(
  healthKit: HealthKitLibrary,
  objectType: ObjectType,
): (typeof WRITE_STATUSES)[number] {
  return WRITE_STATUSES[healthKit.authorizationStatusFor(objectType)];
}

export function findUnwritableContents(
  healthKit: HealthKitLibrary,
  nativeType: number,
  contents: WritePermission[],
): WritePermission[] {
  return contents.filter((content) => {
    const objectType = findAvailableType(healthKit, nativeType, content);
    return !objectType || getWriteStatus(healthKit, objectType) !== "granted";
  });
}

export async function getAccess(healthKit: HealthKitLibrary): Promise<HealthAccess> {
  if (!healthKit.isHealthDataAvailable()) {
    return { availability: "unavailable", read: "notRequested", write: "notRequested" };
  }
  const objectTypes = listAvailableTypes(healthKit);
  const requestStatus = await healthKit.getRequestStatusForAuthorization({ toRead: objectTypes });
  const workoutStatus = getWriteStatus(healthKit, WORKOUT_TYPE);
  const hasDeniedType = objectTypes.some((type) => getWriteStatus(healthKit, type) === "denied");
  return {
    availability: "available",
    read: requestStatus === REQUEST_ANSWERED ? "requested" : "notRequested",
    write: workoutStatus === "granted" && hasDeniedType ? "partial" : workoutStatus,
  };
}
