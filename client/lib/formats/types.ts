import { CodedError } from "../errors";
import type { ActivityType, Track } from "../track/model";

export const MAX_FILE_SIZE_BYTES = 50 * 1024 * 1024;
export const MAX_RECORD_COUNT = 500_000;

export type FileFormat = "gpx" | "tcx" | "fit";

export type ImportWarning = { code: "droppedPoints"; count: number } | { code: "truncatedFile" };

export interface ParsedFile {
  format: FileFormat;
  name: string | null;
  creator: string | null;
  /** Null when the file does not state it. */
  activityType: ActivityType | null;
  track: Track;
  warnings: ImportWarning[];
}

export type ImportErrorCode =
  | "emptyFile"
  | "unsupportedFormat"
  | "htmlPage"
  | "imageFile"
  | "zipArchive"
  | "malformedXml"
  | "corruptFile"
  | "nestingTooDeep"
  | "noTrackPoints"
  | "fileTooLarge"
  | "tooManyPoints"
  | "unreadableFile";

/** For `noTrackPoints`, `details` has `waypointCount` and `droppedPointCount`. */
export class ImportError extends CodedError<ImportErrorCode> {}
