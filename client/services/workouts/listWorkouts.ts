import type { TimeRange } from "@/lib/ranges";
import type { TaskContext } from "@/lib/task";
import type { Workout } from "@/lib/workout/model";
import {
  deleteStaleWorkoutRefs,
  deleteWorkoutRef,
  selectListItems,
  selectReplacementUuids,
  upsertWorkoutRefs,
} from "../database/workoutRefTable";
import type { HealthStore } from "../health/healthStore";
import type { Services } from "../services";
import type { WorkoutListItem, WorkoutListPage } from "./model";

/** Covers any time zone error and offset, and a workout that began the day before. */
const NEARBY_MARGIN_MS = 2 * 24 * 3600 * 1000;

export function getNearbyPeriod(range: TimeRange): TimeRange {
  return { startMs: range.startMs - NEARBY_MARGIN_MS, endMs: range.endMs + NEARBY_MARGIN_MS };
}

/** Returns one page of the workouts that start in `period`. `pageToken` is null for the first. */
export async function listWorkouts(
  services: Services,
  period: TimeRange,
  pageToken: string | null,
): Promise<WorkoutListPage> {
  const { startMs, endMs } = period;
  const { workouts, nextPageToken } = await services.healthStore.listWorkouts(
    startMs,
    endMs,
    pageToken,
  );
  // The part of the period for which this page is complete. Adjacent pages can share a start time.
  const completeRange = {
    startMs: nextPageToken === null ? startMs : (workouts.at(-1)?.startMs ?? endMs) + 1,
    endMs: pageToken === null ? endMs : (workouts[0]?.startMs ?? startMs),
  };
  await deleteStaleWorkoutRefs(services.database, completeRange, workouts);
  return { items: await cacheWorkouts(services, workouts), nextPageToken };
}

/** Returns every workout in the days around `range`, newest first, however long ago that is. */
export async function listWorkoutsAround(
  services: Services,
  range: TimeRange,
): Promise<WorkoutListItem[]> {
  const period = getNearbyPeriod(range);
  const workouts = await readAllWorkouts(services.healthStore, period, services.createTask());
  await deleteStaleWorkoutRefs(services.database, period, workouts);
  return cacheWorkouts(services, workouts);
}

/** Reads every page of `period`, without the cache. */
export async function readAllWorkouts(
  healthStore: HealthStore,
  period: TimeRange,
  task: TaskContext,
): Promise<Workout[]> {
  const pages: Workout[][] = [];
  let pageToken: string | null = null;
  do {
    const page = await healthStore.listWorkouts(period.startMs, period.endMs, pageToken);
    pages.push(page.workouts);
    pageToken = page.nextPageToken;
    await task.yieldIfDue();
  } while (pageToken !== null);
  return pages.flat();
}

export async function cacheWorkouts(
  services: Services,
  workouts: Workout[],
): Promise<WorkoutListItem[]> {
  await deleteRemovedReplacements(services, workouts);
  await upsertWorkoutRefs(services.database, workouts);
  return selectListItems(services.database, workouts);
}

/** A cached replacement that is not among `workouts` is on another page, or the user deleted it. */
async function deleteRemovedReplacements(services: Services, workouts: Workout[]): Promise<void> {
  for (const uuid of await selectReplacementUuids(services.database, workouts)) {
    const isListed = workouts.some((workout) => workout.uuid === uuid);
    if (!isListed && !(await services.healthStore.getWorkout(uuid))) {
      await deleteWorkoutRef(services.database, uuid);
    }
  }
}
