import { SAMPLE_TYPES, type WorkoutDraft } from "@/lib/workout/model";
import type { HealthAccess, HealthStoreName, WritePermission } from "@/services/health/healthStore";

export type PermissionAnswer = "notRequested" | "granted" | "denied";

export interface FakePermissions {
  read: PermissionAnswer;
  write: PermissionAnswer | "partial";
  /** Workouts whose route the user has released. */
  consentedRouteUuids: string[];
}

export type PromptKind = "read" | "write" | "routeConsent";

export const UNREQUESTED_PERMISSIONS: FakePermissions = {
  read: "notRequested",
  write: "notRequested",
  consentedRouteUuids: [],
};

export const GRANTED_PERMISSIONS: FakePermissions = {
  read: "granted",
  write: "granted",
  consentedRouteUuids: [],
};

/** What a "partial" write permission leaves out. */
const WITHHELD_PERMISSIONS: WritePermission[] = ["route", "heartRate"];

/** Apple Health does not reveal the answer to a read request. */
export function getReportedReadAccess(
  name: HealthStoreName,
  answer: PermissionAnswer,
): HealthAccess["read"] {
  return name === "appleHealth" && answer !== "notRequested" ? "requested" : answer;
}

export function findMissingPermissions(
  draft: WorkoutDraft,
  write: FakePermissions["write"],
): WritePermission[] {
  if (write === "granted") return [];
  const required: WritePermission[] = [
    "workout",
    ...(draft.route ? (["route"] as const) : []),
    ...SAMPLE_TYPES.filter((type) => draft.samples[type]),
  ];
  return write === "partial"
    ? required.filter((permission) => WITHHELD_PERMISSIONS.includes(permission))
    : required;
}
