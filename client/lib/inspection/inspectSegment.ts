import { buildTrackSeries, type TrackSeries } from "../drawing/trackSeries";
import { createSubtask, type TaskContext } from "../task";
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
  const analysis = await analyzeTrack(track, activityType, createSubtask(task, 0, 0.5));
  task.reportProgress(0.5);
  return {
    ...analysis,
    track,
    series: await buildTrackSeries(track, activityType, task),
    segmentCount: importedTrack.segmentStartIndexes.length,
  };
}
