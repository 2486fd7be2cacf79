import type { TaskContext } from "../task";
import { findGapsInSteps } from "./gaps";
import type { ActivityType, Track } from "./model";
import { findProblems } from "./problems";
import { summarizeSegments } from "./segments";
import { findSpikesInSteps } from "./spikes";
import { summarizeSteps } from "./statistics";
import { measureSteps } from "./steps";
import type { TrackAnalysis, WorkoutTimes } from "./types";

/** `workout` is the workout that `track` is the route of, if any. */
export async function analyzeTrack(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
  workout?: WorkoutTimes,
): Promise<TrackAnalysis> {
  const steps = await measureSteps(track, task);
  const findings = {
    statistics: await summarizeSteps(steps, activityType, task),
    segments: await summarizeSegments(steps, task),
    gaps: await findGapsInSteps(steps, activityType, task),
    spikes: await findSpikesInSteps(steps, activityType, task),
  };
  return { ...findings, problems: await findProblems(steps, findings, workout, task) };
}
