import { buildThumbnail } from "@/lib/drawing/thumbnail";
import { createSubtask, type TaskContext, type TaskOptions } from "@/lib/task";
import { analyzeTrack } from "@/lib/track/analyzeTrack";
import type { TrackAnalysis } from "@/lib/track/types";
import type { Workout } from "@/lib/workout/model";
import { selectListItems, updateRouteSummary } from "../database/workoutRefTable";
import type { RouteResult } from "../health/healthStore";
import type { Services } from "../services";
import type { RouteSummary } from "./model";

/** A watch can deliver a route days after its workout. */
const RECENT_WORKOUT_AGE_MS = 3 * 24 * 3600 * 1000;
const RECENT_NEGATIVE_TTL_MS = 60 * 1000;
/** Apple Health reports a denied route permission as no route, so no negative is final. */
const OLD_NEGATIVE_TTL_MS = 7 * 24 * 3600 * 1000;

export interface AnalyzedRoute {
  route: RouteResult;
  /** Null unless the route is available. */
  analysis: TrackAnalysis | null;
  routeSummary: RouteSummary;
}

/** Returns the cached summary, or waits for a free slot and reads the route. */
export function loadRouteSummary(
  services: Services,
  workout: Workout,
  options?: TaskOptions,
): Promise<RouteSummary> {
  return services.routeReadQueue(async () => {
    const task = services.createTask(options);
    // Rejects a request whose row left the screen while it was queued.
    await task.yieldIfDue();
    const [cached] = await selectListItems(services.database, [workout]);
    return cached.routeSummary ?? (await analyzeRoute(services, workout, task)).routeSummary;
  });
}

/** Reads the route from the health store and refreshes its cached summary. */
export async function analyzeRoute(
  services: Services,
  workout: Workout,
  task: TaskContext,
): Promise<AnalyzedRoute> {
  const route = await services.healthStore.getRoute(workout.uuid, createSubtask(task, 0, 0.3));
  task.reportProgress(0.3);
  const track = route.status === "available" ? route.track : null;
  const analysis =
    track &&
    (await analyzeTrack(track, workout.activityType, createSubtask(task, 0.3, 0.8), workout));
  task.reportProgress(0.8);
  const routeSummary: RouteSummary = {
    status: route.status,
    thumbnail: track && analysis && (await buildThumbnail(track, analysis.spikes, task)),
    problemCount: analysis?.problems.length ?? 0,
  };
  const expiresAtMs = track ? null : getNegativeExpiryMs(workout);
  await updateRouteSummary(services.database, workout.uuid, routeSummary, expiresAtMs);
  return { route, analysis, routeSummary };
}

function getNegativeExpiryMs(workout: Workout): number {
  const isRecent = Date.now() - workout.endMs < RECENT_WORKOUT_AGE_MS;
  return Date.now() + (isRecent ? RECENT_NEGATIVE_TTL_MS : OLD_NEGATIVE_TTL_MS);
}
