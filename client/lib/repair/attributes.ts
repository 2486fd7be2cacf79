import sortBy from "lodash/sortBy";
import union from "lodash/union";

import type { TimeRange } from "../ranges";
import type { TaskContext } from "../task";
import { findGaps } from "../track/gaps";
import type { ActivityType, Track } from "../track/model";
import type { Workout, WorkoutAttributes } from "../workout/model";
import { intersectRanges } from "./overlap";
import type { PreparedTrack } from "./prepareTrack";
import { countPoints, getSortedTimeRange } from "./records";
import type { RepairInput } from "./types";

/** Returns the new workout's attributes, or null if neither source has times. */
export async function buildAttributes(
  { options, file: source, recording }: RepairInput,
  file: PreparedTrack | null,
  task: TaskContext,
): Promise<WorkoutAttributes | null> {
  const original = recording && copyAttributes(recording.workout);
  if (!source || !file?.timeRange || (original && !options.shouldExtendToFile)) return original;
  const fileAttributes = await createFileAttributes(file.track, source.activityType, task);
  return original ? extendAttributes(original, fileAttributes) : fileAttributes;
}

function copyAttributes(workout: Workout): WorkoutAttributes {
  const { uuid, sourceName, repairJobId, originalUuid, ...attributes } = workout;
  return attributes;
}

/** `track` is sorted by time. The totals are left for the samples to set. */
async function createFileAttributes(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
): Promise<WorkoutAttributes> {
  const { startMs, endMs } = getSortedTimeRange(track);
  const pauses = await findPauses(track, activityType, task);
  return {
    startMs,
    endMs,
    activityType,
    sport: activityType,
    isIndoor: (await countPoints(track, task)) === 0,
    // `clipRoute` writes the last point at `endMs - 1`, which must be outside a final pause.
    pauses: intersectRanges(pauses, { startMs, endMs: endMs - 1 }),
    laps: [],
    distanceM: null,
    energyKcal: null,
    elevationGainM: null,
    storeAttributes: null,
  };
}

/** Widens the bounds to the file's, with the file's pauses in the added parts. */
function extendAttributes(original: WorkoutAttributes, file: WorkoutAttributes): WorkoutAttributes {
  const startMs = Math.min(original.startMs, file.startMs);
  const endMs = Math.max(original.endMs, file.endMs);
  const pauses = [
    intersectRanges(file.pauses, { startMs, endMs: original.startMs }),
    original.pauses,
    intersectRanges(file.pauses, { startMs: original.endMs, endMs }),
  ].flat();
  return { ...original, startMs, endMs, pauses };
}

/** Stops and segment breaks. A stop during which sensors kept recording is not a pause. */
async function findPauses(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
): Promise<TimeRange[]> {
  const gaps = await findGaps(track, activityType, task);
  const stops = gaps.filter((gap) => gap.cause === "stop" && gap.toIndex === gap.fromIndex + 1);
  const resumeIndexes = union(
    stops.map((stop) => stop.toIndex),
    track.segmentStartIndexes.slice(1),
  );
  return sortBy(resumeIndexes).map((index) => ({
    startMs: track.timeMs[index - 1],
    endMs: track.timeMs[index],
  }));
}
