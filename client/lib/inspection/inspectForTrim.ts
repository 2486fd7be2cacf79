import type { TaskContext } from "../task";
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
  return {
    ...(await inspectTrack(track, activityType, { ...edits, trim: null }, task)),
    profile: await buildTrackProfile(track, activityType, edits, task),
  };
}
