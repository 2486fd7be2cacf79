import { buildTrackSeries, type TrackSeries } from "../drawing/trackSeries";
import type { TaskContext } from "../task";
import { analyzeTrack } from "../track/analyzeTrack";
import { discardPositions } from "../track/edits";
import { getSegmentRange, type ActivityType, type Track } from "../track/model";
import { sliceTrack } from "../track/selection";
import type { TrackAnalysis, TrackEdits } from "../track/types";

/** One whole segment without its removed spikes. Indexes refer to `track`. */
export interface SegmentInspection extends TrackAnalysis {
  track: Track;
  series: TrackSeries;
  /** Segments in the file. */
  segmentCount: number;
}

export async function inspectSegment(
  importedTrack: Track,
  segmentIndex: number,
  activityType: ActivityType,
  edits: TrackEdits,
  task: TaskContext,
): Promise<SegmentInspection> {
  const despikedTrack = await discardPositions(importedTrack, edits.removedSpikes, task);
  const track = sliceTrack(despikedTrack, getSegmentRange(despikedTrack, segmentIndex));
  return {
    ...(await analyzeTrack(track, activityType, task)),
    track,
    series: await buildTrackSeries(track, activityType, task),
    segmentCount: importedTrack.segmentStartIndexes.length,
  };
}
