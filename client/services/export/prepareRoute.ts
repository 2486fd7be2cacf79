import type { TaskContext, TaskOptions } from "@/lib/task";
import { getRecordCount, type Track } from "@/lib/track/model";
import { hideRouteEnds } from "@/lib/track/privacy";
import { findPresentIndexes } from "@/lib/track/selection";
import { joinHeartRate } from "@/lib/workout/joinHeartRate";
import type { HealthStore } from "../health/healthStore";
import { readRoute } from "../workouts/readWorkout";
import { ExportError } from "./exportError";

export interface ExportOptions extends TaskOptions {
  /** Leaves out the points this close to the start or the finish. 0 or absent hides nothing. */
  hiddenDistanceM?: number;
}

/** Returns the points to export. Rejects with ExportError if there would be none. */
export async function prepareRoute(
  track: Track | null,
  { hiddenDistanceM }: ExportOptions,
  task: TaskContext,
): Promise<Track> {
  if (!track || (await findPresentIndexes(track.latitude, task)).length === 0) {
    throw new ExportError("noRouteToExport", "track has no record with a position.");
  }
  if (!hiddenDistanceM) return track;
  const visibleTrack = await hideRouteEnds(track, hiddenDistanceM, task);
  if (getRecordCount(visibleTrack) === 0) {
    const message = `hiddenDistanceM ${hiddenDistanceM} hides every point.`;
    throw new ExportError("routeFullyHidden", message);
  }
  return visibleTrack;
}

/** As `prepareRoute`, for a workout's route with its heart rate joined to the points. */
export async function prepareWorkoutRoute(
  healthStore: HealthStore,
  uuid: string,
  options: ExportOptions,
  task: TaskContext,
): Promise<Track> {
  const route = await prepareRoute(await readRoute(healthStore, uuid, task), options, task);
  return joinHeartRate(route, await healthStore.getSamples(uuid, "heartRate", task), task);
}
