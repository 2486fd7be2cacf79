import type { IndexRange } from "../ranges";
import type { TaskContext } from "../task";
import { analyzeTrack } from "../track/analyzeTrack";
import { discardPositions, discardValues, getExcludedRanges } from "../track/edits";
import { TRACK_COLUMNS, type ActivityType, type Track } from "../track/model";
import type { TrackAnalysis, TrackEdits } from "../track/types";

/** A track under edit. Every index refers to the unedited track, as those in `edits` do. */
export interface TrackInspection extends TrackAnalysis {
  /** Without removed spikes, but with the excluded records, which are drawn dimmed. */
  track: Track;
  edits: TrackEdits;
  excludedRanges: IndexRange[];
}

export async function inspectTrack(
  importedTrack: Track,
  activityType: ActivityType,
  edits: TrackEdits,
  task: TaskContext,
): Promise<TrackInspection> {
  const track = await discardPositions(importedTrack, edits.removedSpikes, task);
  const excludedRanges = getExcludedRanges(track, edits);
  const includedTrack = await discardValues(track, TRACK_COLUMNS, excludedRanges, task);
  return {
    ...(await analyzeTrack(includedTrack, activityType, task)),
    track,
    edits,
    excludedRanges,
  };
}
