import { CodedError, type ErrorDetails } from "@/lib/errors";
import type {
  Metric,
  RepairJobState,
  RepairOptions,
  RepairWarning,
  WorkoutSummary,
} from "@/lib/repair/types";
import type { Sport } from "@/lib/workout/model";
import type { StorageErrorCode } from "../database/storageError";
import type { HealthErrorCode } from "../health/healthStore";

/** Why a previewed draft must not be written. */
export type WriteConflict = "targetDeleted" | "targetChanged" | "replacementExists";

export type RepairErrorCode =
  | WriteConflict
  /** `details.blocker` is a RepairBlocker. */
  | "repairBlocked"
  /** The original's route needs `requestRouteConsent` first. */
  | "routeConsentRequired"
  /** `details.mismatches` lists how the stored workout differed from the draft. */
  | "verificationFailed"
  /** The app stopped during the write. */
  | "writeInterrupted"
  /** The original is gone, so the replacement was not deleted. */
  | "replacementIsOnlyCopy"
  /** An undo began and did not finish, so the replacement may be incomplete. */
  | "undoIncomplete"
  | "invalidOffset"
  | "unexpectedError";

export class RepairError extends CodedError<RepairErrorCode> {}

export interface JobError {
  code: RepairErrorCode | HealthErrorCode | StorageErrorCode;
  details: ErrorDetails;
}

export type JobWarning =
  | RepairWarning
  /** The original has these metrics, and the user chose to leave them out. */
  | { code: "omittedData"; items: Metric[] }
  /** The draft lacks these, and the original may have them if the store hides a refused read. */
  | { code: "possiblyHiddenData"; items: Metric[] }
  /** Another app's workout covers the time of a workout from a file. */
  | { code: "overlappingWorkout"; sourceName: string };

/** What Repair Setup chooses. */
export interface RepairJobSetup {
  /** Null if the mode needs no file, or the file was deleted after the write. */
  fileId: string | null;
  targetWorkoutUuid: string | null;
  options: RepairOptions;
}

/** The original workout, or the file's activity if there is none. */
export interface JobSubject {
  /** Null for a file without timestamps. */
  startMs: number | null;
  sport: Sport;
  isIndoor: boolean;
  /** The original's source; null without an original. */
  sourceName: string | null;
}

/** Holds copies of everything that the Repair tab and Result show, so it outlives its sources. */
export interface RepairJob extends RepairJobSetup {
  id: string;
  state: RepairJobState;
  /** The file's name; null without a file. */
  title: string | null;
  /** Null while neither source is chosen. */
  subject: JobSubject | null;
  /** SVG path data of the previewed route, or of the file's before a preview. */
  thumbnail: string | null;
  warnings: JobWarning[];
  /** Identifies the target and the draft that Preview showed. */
  previewFingerprint: string | null;
  resultSummary: WorkoutSummary | null;
  /** Set while the health store keeps a workout of this job. Only undo changes such a job. */
  resultWorkoutUuid: string | null;
  /** Set in `failed`, and in `written` after an incomplete undo. */
  error: JobError | null;
  createdAtMs: number;
  updatedAtMs: number;
}

/** Whether the job can be edited or deleted, as opposed to being written or part of history. */
export function isJobEditable(job: RepairJob): boolean {
  return job.state !== "writing" && job.resultWorkoutUuid === null;
}
