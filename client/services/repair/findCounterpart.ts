import { rankByTimeMatch, type TimeMatch } from "@/lib/repair/timeMatch";
import type { TimeRange } from "@/lib/ranges";

import type { StoredFile } from "../files/model";
import { getFile, listFiles } from "../files/readFiles";
import { canReadWorkouts } from "../workouts/canReadWorkouts";
import type { Services } from "../services";
import { listWorkoutsAround } from "../workouts/listWorkouts";
import type { WorkoutListItem } from "../workouts/model";
import { getWorkout } from "../workouts/readWorkout";
import type { RepairJobSetup } from "./model";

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
    return { fileId, targetWorkoutUuid: await findMatchingWorkoutUuid(services, fileId) };
  }
  if (fileId === null && targetWorkoutUuid !== null) {
    const [best] = rankFiles(
      await listFiles(services),
      await getWorkout(services, targetWorkoutUuid),
    );
    return { fileId: best?.isMatch ? best.candidate.id : null, targetWorkoutUuid };
  }
  return { fileId, targetWorkoutUuid };
}

/** Prefers a device's own recording to a replacement of it. */
async function findMatchingWorkoutUuid(services: Services, fileId: string): Promise<string | null> {
  const { timeRange } = (await getFile(services, fileId)).summary;
  if (!timeRange || !canReadWorkouts(await services.healthStore.getAccess())) return null;
  const matches = (await rankNearbyWorkouts(services, timeRange)).filter(({ isMatch }) => isMatch);
  const best = matches.find(({ candidate }) => !candidate.isWrittenByApp) ?? matches[0];
  return best?.candidate.workout.uuid ?? null;
}
