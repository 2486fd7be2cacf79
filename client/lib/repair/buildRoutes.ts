import type { TimeRange } from "../ranges";
import type { TaskContext } from "../task";
import { allocateTrack, type Track } from "../track/model";
import type { Spike } from "../track/types";
import { clipRoute } from "./clipRoute";
import type { RepairContext } from "./context";
import { estimateTimes } from "./estimateTimes";
import { fillGaps } from "./gaps/fillGaps";
import { countSignalLosses } from "./gaps/routeGaps";
import { doesModeRepairRoute } from "./metricSources";
import { prepareTrack, type PreparedTrack } from "./prepareTrack";
import { accumulateSamples } from "./runningTotal";
import { NO_UNTIMED_POINTS, type UntimedPoints } from "./untimedPoints";

/** Points that a draft can take, and what was done to obtain them. */
export interface Route {
  points: Track;
  removedSpikes: Spike[];
  clippedCount: number;
  pausedCount: number;
  untimed: UntimedPoints;
  hasEstimatedTimes: boolean;
  filledTimeRanges: TimeRange[];
  unfilledCount: number;
}

const EMPTY_ROUTE: Route = {
  points: allocateTrack(0),
  removedSpikes: [],
  clippedCount: 0,
  pausedCount: 0,
  untimed: NO_UNTIMED_POINTS,
  hasEstimatedTimes: false,
  filledTimeRanges: [],
  unfilledCount: 0,
};

/** Returns the route to write, and the points that "gpx" as the source of distance measures. */
export async function buildRoutes(
  context: RepairContext,
  task: TaskContext,
): Promise<{ route: Route; measuredPoints: Track }> {
  const { mode, metricSources } = context.options;
  const fileRoute = await buildFileRoute(context, task);
  const ownRoute =
    metricSources.route === "workout" ? await buildWorkoutRoute(context, task) : EMPTY_ROUTE;
  if (!doesModeRepairRoute(mode)) {
    return {
      route: metricSources.route === "gpx" ? fileRoute : ownRoute,
      measuredPoints: fileRoute.points,
    };
  }
  const route = await fillOrCountGaps(ownRoute, fileRoute, context, task);
  return { route, measuredPoints: route.points };
}

async function buildFileRoute(context: RepairContext, task: TaskContext): Promise<Route> {
  const { file, options, workoutSamples, clock } = context;
  if (!file) return EMPTY_ROUTE;
  if (file.timeRange) return clipPreparedTrack(file, context, task);

  // Where the route has gaps, the watch's distance samples usually have them too.
  const distance = options.mode === "replaceRoute" ? workoutSamples.distance : undefined;
  const progress = distance ? await accumulateSamples(distance, clock, task) : null;
  const track = await estimateTimes(file.track, progress, clock, task);
  return {
    ...(await clipPreparedTrack({ ...file, track }, context, task)),
    hasEstimatedTimes: true,
  };
}

async function buildWorkoutRoute(context: RepairContext, task: TaskContext): Promise<Route> {
  const { recording, options, attributes } = context;
  if (!recording?.route) return EMPTY_ROUTE;
  const shouldRemoveSpikes = options.shouldRemoveSpikes || options.mode === "removeSpikes";
  const preparation = { activityType: attributes.activityType, shouldRemoveSpikes, shiftSec: 0 };
  return clipPreparedTrack(await prepareTrack(recording.route, preparation, task), context, task);
}

async function clipPreparedTrack(
  { track, removedSpikes, untimed }: PreparedTrack,
  { attributes, clock }: RepairContext,
  task: TaskContext,
): Promise<Route> {
  const clipped = await clipRoute(track, attributes, clock, task);
  return { ...EMPTY_ROUTE, ...clipped, removedSpikes, untimed };
}

async function fillOrCountGaps(
  ownRoute: Route,
  fileRoute: Route,
  { options, attributes, clock }: RepairContext,
  task: TaskContext,
): Promise<Route> {
  const { activityType } = attributes;
  if (options.mode === "removeSpikes") {
    return {
      ...ownRoute,
      unfilledCount: await countSignalLosses(ownRoute.points, activityType, clock, task),
    };
  }
  const filled = await fillGaps(ownRoute.points, fileRoute, { activityType, clock }, task);
  // An estimated time can fall on the end of the workout.
  const { points } = await clipRoute(filled.points, attributes, clock, task);
  return { ...ownRoute, ...filled, points, hasEstimatedTimes: fileRoute.hasEstimatedTimes };
}
