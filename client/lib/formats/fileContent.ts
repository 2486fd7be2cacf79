import type { TrackBuilder } from "./trackBuilder";
import type { ParsedFile } from "./types";

/** What the reader of one format found, before the checks that all formats share. */
export interface FileContent extends Omit<ParsedFile, "track" | "warnings"> {
  records: TrackBuilder;
  waypointCount: number;
  isTruncated: boolean;
}
