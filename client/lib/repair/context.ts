import { getDurationSec, getOverlapSec } from "../ranges";
import type { TaskContext } from "../task";
import { createActiveClock, type ActiveClock } from "../workout/activeClock";
import type { WorkoutAttributes, WorkoutRecording, WorkoutSamples } from "../workout/model";
import { buildAttributes } from "./attributes";
import { findSourceBlockers, resolveMetricSources } from "./metricSources";
import type { PreparedTrack } from "./prepareTrack";
import { sliceByTime } from "./records";
import { findContentBlocker, findContents } from "./sourceContents";
import type { RepairBlocker, RepairInput, RepairOptions, RepairTimelines } from "./types";
import { copyWorkoutSamples } from "./workoutSamples";

/** What every step of a repair reads. A source that the mode does not use is null. */
export interface RepairContext {
  /** With metric sources that have their metric. */
  options: RepairOptions;
  file: PreparedTrack | null;
  recording: WorkoutRecording | null;
  /** The original's samples, ready to be written; empty without a recording. */
  workoutSamples: WorkoutSamples;
  /** The new workout's, with the original's totals. */
  attributes: WorkoutAttributes;
  clock: ActiveClock;
}

export function getTimelines(
  file: PreparedTrack | null,
  recording: WorkoutRecording | null,
): RepairTimelines {
  const fileRange = file?.timeRange ?? null;
  const workout = recording && {
    startMs: recording.workout.startMs,
    endMs: recording.workout.endMs,
  };
  if (!fileRange || !workout) return { file: fileRange, workout, overlapFraction: null };
  const overlapSec = getOverlapSec(fileRange, workout);
  return {
    file: fileRange,
    workout,
    overlapFraction: overlapSec && overlapSec / getDurationSec(workout),
  };
}

/** Returns the blocker instead if the sources do not allow the repair. */
export async function createContext(
  input: RepairInput,
  file: PreparedTrack | null,
  task: TaskContext,
): Promise<RepairContext | RepairBlocker> {
  const { options, recording } = input;
  const contents = await findContents(file, recording, task);
  const blocker = findContentBlocker(options.mode, contents);
  if (blocker) return blocker;
  if (getTimelines(file, recording).overlapFraction === 0) return "noOverlap";

  const attributes = await buildAttributes(input, file, task);
  if (!attributes) return "fileHasNoTimes";

  // A metric that the file has only outside the workout's bounds is taken from the workout.
  const fileInBounds = file?.timeRange
    ? { ...file, track: sliceByTime(file.track, attributes) }
    : file;
  const sourceBlockers = findSourceBlockers(
    options.mode,
    await findContents(fileInBounds, recording, task),
  );
  return {
    options: {
      ...options,
      metricSources: resolveMetricSources(options.metricSources, sourceBlockers),
    },
    file,
    recording,
    workoutSamples: recording ? await copyWorkoutSamples(recording, task) : {},
    attributes,
    clock: createActiveClock(attributes),
  };
}
