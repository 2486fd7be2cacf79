import { SAMPLE_TYPES, type WorkoutDraft } from "@/lib/workout/model";

import { HealthError, type WritePermission } from "./healthStore";

const TAG_PREFIX = "routemend";

/** Stored with a written workout, so that the store alone is enough to undo the write. */
export interface RepairTag {
  repairJobId: string;
  originalUuid: string | null;
  /** The kinds of object that were written, each named by the permission that guards it. */
  contents: WritePermission[];
}

export function listDraftContents(draft: WorkoutDraft): WritePermission[] {
  const sampleTypes = SAMPLE_TYPES.filter((type) => draft.samples[type]);
  return draft.route ? ["workout", "route", ...sampleTypes] : ["workout", ...sampleTypes];
}

/** The start of every tag and client record id of a job. */
export function getJobPrefix(repairJobId: string): string {
  return `${TAG_PREFIX}/${encodeURIComponent(repairJobId)}/`;
}

export function formatRepairTag({ repairJobId, originalUuid, contents }: RepairTag): string {
  return `${getJobPrefix(repairJobId)}${encodeURIComponent(originalUuid ?? "")}/${contents.join()}`;
}

/** Returns null unless `text` came from `formatRepairTag`. */
export function parseRepairTag(text: unknown): RepairTag | null {
  const [prefix, repairJobId, originalUuid, contents] = String(text).split("/");
  if (prefix !== TAG_PREFIX || !contents) return null;
  return {
    repairJobId: decodeURIComponent(repairJobId),
    originalUuid: decodeURIComponent(originalUuid) || null,
    contents: contents.split(",") as WritePermission[],
  };
}

export function assertWriteGranted(missingPermissions: WritePermission[]): void {
  if (missingPermissions.length === 0) return;
  const message = `Missing write permissions: ${missingPermissions.join(", ")}.`;
  throw new HealthError("writeDenied", message, { details: { missingPermissions } });
}
