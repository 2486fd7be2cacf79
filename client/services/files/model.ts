import type { FileFormat, ImportWarning } from "@/lib/formats/types";
import type { TimeRange } from "@/lib/ranges";
import type { ActivityType } from "@/lib/track/model";
import type { TrackEdits } from "@/lib/track/types";

/** What a list row shows. Describes the track with its edits applied. */
export interface FileSummary {
  pointCount: number;
  distanceM: number;
  timeRange: TimeRange | null;
  hasHeartRate: boolean;
  hasCadence: boolean;
  hasPower: boolean;
  problemCount: number;
  /** SVG path data; null for a track without positions. */
  thumbnail: string | null;
}

/** An imported file without its records. */
export interface StoredFile {
  id: string;
  /** Hexadecimal digest of the imported bytes. */
  sha256: string;
  name: string;
  originalFilename: string;
  format: FileFormat;
  creator: string | null;
  activityType: ActivityType;
  importedAtMs: number;
  /** Records of the unedited track. */
  recordCount: number;
  warnings: ImportWarning[];
  summary: FileSummary;
  edits: TrackEdits;
}
