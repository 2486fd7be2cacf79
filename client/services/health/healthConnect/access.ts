import type { ActivityType } from "@/lib/track/model";

import {
  HealthError,
  type HealthAccess,
  type HealthAvailability,
  type WritePermission,
} from "../healthStore";
import type { HealthConnectDependencies, HealthConnectLibrary, Permission } from "./nativeTypes";
import { DATA_RECORD_TYPES, getDataRecordType } from "./recordTypes";

type AccessType = Permission["accessType"];
type PermissionName = Permission["recordType"];

export type Grants = Record<AccessType, Set<PermissionName>>;

/** By SdkAvailabilityStatus. A missing Health Connect app also reports 2. */
const AVAILABILITIES: Record<number, HealthAvailability | undefined> = {
  2: "installRequired",
  3: "available",
};

/** Reading routes cannot be requested; the user grants it in the route consent prompt. */
const REQUESTED_NAMES: Record<AccessType, PermissionName[]> = {
  read: ["ExerciseSession", ...DATA_RECORD_TYPES, "ReadHealthDataHistory"],
  write: ["ExerciseSession", ...DATA_RECORD_TYPES, "ExerciseRoute"],
};

const PROMPT_SHOWN_KEYS: Record<AccessType, string> = {
  read: "healthConnect.readPromptShown",
  write: "healthConnect.writePromptShown",
};

export async function getAvailability(
  healthConnect: HealthConnectLibrary,
): Promise<HealthAvailability> {
  return AVAILABILITIES[await healthConnect.getSdkStatus()] ?? "unavailable";
}

/** Initializes the client and returns the current grants. */
export async function initializeClient(healthConnect: HealthConnectLibrary): Promise<Grants> {
  const availability = await getAvailability(healthConnect);
  if (availability !== "available") {
    throw new HealthError("healthUnavailable", `Health Connect availability is ${availability}.`);
  }
  await healthConnect.initialize();
  const grants: Grants = { read: new Set(), write: new Set() };
  for (const { accessType, recordType } of await healthConnect.getGrantedPermissions()) {
    grants[accessType].add(recordType);
  }
  return grants;
}

export async function getAccess({
  healthConnect,
  keyValueStore,
}: HealthConnectDependencies): Promise<HealthAccess> {
  const availability = await getAvailability(healthConnect);
  if (availability !== "available") {
    return { availability, read: "notRequested", write: "notRequested" };
  }
  const grants = await initializeClient(healthConnect);
  const getStatus = async (
    accessType: AccessType,
  ): Promise<"granted" | "denied" | "notRequested"> => {
    if (grants[accessType].has("ExerciseSession")) return "granted";
    return (await keyValueStore.getItem(PROMPT_SHOWN_KEYS[accessType])) ? "denied" : "notRequested";
  };
  const read = await getStatus("read");
  const write = await getStatus("write");
  const canWriteAll = REQUESTED_NAMES.write.every((name) => grants.write.has(name));
  return {
    availability,
    read,
    write: write === "granted" && !canWriteAll ? "partial" : write,
    isHistoryLimited: read === "granted" && !grants.read.has("ReadHealthDataHistory"),
  };
}

/** Asks for every type at once, because Android stops showing the prompt after two refusals. */
export async function requestAccess(
  { healthConnect, keyValueStore }: HealthConnectDependencies,
  accessType: AccessType,
): Promise<void> {
  await initializeClient(healthConnect);
  await healthConnect.requestPermission(
    REQUESTED_NAMES[accessType].map((recordType) => ({ accessType, recordType })),
  );
  await keyValueStore.setItem(PROMPT_SHOWN_KEYS[accessType], "true");
}

function getPermissionName(
  activityType: ActivityType,
  content: WritePermission,
): PermissionName | undefined {
  if (content === "workout") return "ExerciseSession";
  return content === "route" ? "ExerciseRoute" : getDataRecordType(activityType, content);
}

export function findUnwritableContents(
  grants: Grants,
  activityType: ActivityType,
  contents: WritePermission[],
): WritePermission[] {
  return contents.filter((content) => {
    const name = getPermissionName(activityType, content);
    return !name || !grants.write.has(name);
  });
}
