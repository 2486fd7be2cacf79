import { rankByTimeMatch, type TimeMatch } from "@/lib/repair/timeMatch";
import { findTimeZoneShift } from "@/lib/repair/timeZoneShift";
import { getDurationSec, type TimeRange } from "@/lib/ranges";
import type { Workout } from "@/lib/workout/model";

import type { StoredFile } from "../files/model";
import { getFile, listFiles } from "../files/readFiles";
import { canReadWorkouts } from "../workouts/canReadWorkouts";
import type { Services } from "../services";
import { listWorkoutsAround } from "../workouts/listWorkouts";
import type { WorkoutListItem } from "../workouts/model";
import { getWorkout } from "../workouts/readWorkout";
import type { RepairJobSetup } from "./model";

/** Two recordings of one activity differ in duration by at most this fraction. */
const MAX_DURATION_DEVIATION = 0.15;

export type SourceIds = Pick<RepairJobSetup, "fileId" | "targetWorkoutUuid">;

export function rankFiles(files: StoredFile[], range: TimeRange | null): TimeMatch<StoredFile>[] {
  return rankByTimeMatch(range, files, (file) => file.summary.timeRange);
}

/** The workouts in the days around `range`, best time match first. */
export async function rankNearbyWorkouts(
  services: Services,
  range: TimeRange,
): Promise<TimeMatch<WorkoutListItem>[]> {
  return rankByTimeMatch(range, await listWorkoutsAround(services, range), (item) => item.workout);
}

/** If only one source is chosen, adds the other one that records the same activity, if any. */
export async function addCounterpart(
  services: Services,
  { fileId, targetWorkoutUuid }: SourceIds,
): Promise<SourceIds> {
  if (fileId !== null && targetWorkoutUuid === null) {
    const workout = await findMatchingWorkout(services, await getFile(services, fileId));
    return { fileId, targetWorkoutUuid: workout?.uuid ?? null };
  }
  if (fileId === null && targetWorkoutUuid !== null) {
    const file = await findMatchingFile(services, await getWorkout(services, targetWorkoutUuid));
    return { fileId: file?.id ?? null, targetWorkoutUuid };
  }
  return { fileId, targetWorkoutUuid };
}

async function findMatchingFile(
  services: Services,
  workout: Workout,
): Promise<StoredFile | undefined> {
  const ranked = rankFiles(await listFiles(services), workout);
  return ranked.find(({ candidate, isMatch }) => isMatch || isShiftedCopy(candidate, workout))
    ?.candidate;
}

/** Prefers a device's own recording to a replacement of it. */
async function findMatchingWorkout(
  services: Services,
  file: StoredFile,
): Promise<Workout | undefined> {
  const { timeRange } = file.summary;
  if (!timeRange || !canReadWorkouts(await services.healthStore.getAccess())) return undefined;
  const matches = (await rankNearbyWorkouts(services, timeRange)).filter(
    ({ candidate, isMatch }) => isMatch || isShiftedCopy(file, candidate.workout),
  );
  return (matches.find(({ candidate }) => !candidate.isWrittenByApp) ?? matches[0])?.candidate
    .workout;
}

/** Whether `file` looks like `workout` saved with a wrong time zone. */
function isShiftedCopy(
  { activityType, summary: { timeRange } }: StoredFile,
  workout: Workout,
): boolean {
  if (!timeRange || activityType !== workout.activityType) return false;
  const durationRatio = getDurationSec(timeRange) / getDurationSec(workout);
  return (
    Math.abs(durationRatio - 1) <= MAX_DURATION_DEVIATION &&
    findTimeZoneShift(timeRange, workout) !== null
  );
}
