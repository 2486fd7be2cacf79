import { createSubtask, type TaskContext } from "../task";
import type { ActivityType, Track } from "../track/model";
import { buildTrackProfile, type TrackProfile } from "../track/profile";
import type { TrackEdits } from "../track/types";
import { inspectTrack, type TrackInspection } from "./inspectTrack";

export interface TrimInspection extends TrackInspection {
  profile: TrackProfile;
}

/** Ignores the saved trim, so that the sliders can widen it again. */
export async function inspectForTrim(
  track: Track,
  activityType: ActivityType,
  edits: TrackEdits,
  task: TaskContext,
): Promise<TrimInspection> {
  const inspection = await inspectTrack(
    track,
    activityType,
    { ...edits, trim: null },
    createSubtask(task, 0, 0.6),
  );
  task.reportProgress(0.6);
  const profile = await buildTrackProfile(track, activityType, edits, createSubtask(task, 0.6, 1));
  return { ...inspection, profile };
}
