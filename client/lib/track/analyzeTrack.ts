import { forEachChunk, type TaskContext } from "../task";
import { findGapsInSteps } from "./gaps";
import type { ActivityType, Track } from "./model";
import { createProblem, type ProblemContext } from "./problems/context";
import { findGapProblems, findMissingEnds } from "./problems/gapProblems";
import { sortBySeverity } from "./problems/severity";
import { findOverlappingSegments, findTimestampProblems } from "./problems/timeProblems";
import { summarizeSegments } from "./segments";
import { despikeSteps, listSpikes } from "./spikes";
import { summarizeSteps } from "./statistics";
import { measureSteps } from "./steps";
import type { Problem, Spike, TrackAnalysis, WorkoutTimes } from "./types";

const SPIKE_CHUNK_SIZE = 512;

/** `workout` is the workout that `track` is the route of, if any. */
export async function analyzeTrack(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
  workout: WorkoutTimes | null = null,
): Promise<TrackAnalysis> {
  const steps = await measureSteps(track, task);
  task.reportProgress(0.25);
  const statistics = await summarizeSteps(steps, activityType, task);
  const segments = await summarizeSegments(steps, task);
  const gaps = await findGapsInSteps(steps, activityType, task);
  task.reportProgress(0.6);
  const despikedSteps = await despikeSteps(steps, activityType, task);
  const spikes = await listSpikes(steps, despikedSteps, task);
  task.reportProgress(0.85);
  const despikedGaps =
    spikes.length > 0 ? await findGapsInSteps(despikedSteps, activityType, task) : gaps;

  const startMs = workout?.startMs ?? statistics.timeRange?.startMs ?? NaN;
  const context = { steps, despikedSteps, workout, startMs };
  const unsortedProblems = [
    await listSpikeProblems(context, spikes, task),
    await findGapProblems(context, despikedGaps, task),
    await findTimestampProblems(context, task),
    await findOverlappingSegments(context, segments, task),
    findMissingEnds(context),
  ].flat();
  const problems = await sortBySeverity(unsortedProblems, despikedSteps.medianSpeedMps, task);
  return { statistics, segments, gaps, spikes, problems };
}

async function listSpikeProblems(
  context: ProblemContext,
  spikes: Spike[],
  task: TaskContext,
): Promise<Problem[]> {
  const problems: Problem[] = [];
  const appendProblems = (startIndex: number, endIndex: number): void => {
    for (const spike of spikes.slice(startIndex, endIndex)) {
      problems.push(createProblem(context, "spike", spike, { meters: spike.addedDistanceM }));
    }
  };
  await forEachChunk(task, spikes.length, appendProblems, SPIKE_CHUNK_SIZE);
  return problems;
}
