import type { TaskContext } from "../task";
import { getRecordCount } from "../track/model";
import { isOnFoot, type WorkoutDraft } from "../workout/model";
import { forEachSample } from "../workout/series";
import type { Route } from "./buildRoutes";
import type { RepairContext } from "./context";
import { doesModeRepairRoute } from "./metricSources";
import { accumulateSamples, interpolateValue } from "./runningTotal";
import type { RepairFile, RepairNote, RepairTimelines, RepairWarning } from "./types";

const MIN_OVERLAP_FRACTION = 0.5;
/** Two healthy GPS recordings of one activity differ by up to about 2%. */
export const DISTANCE_TOLERANCE = 0.03;
/** A plan cuts corners and omits small detours. */
const ROUTE_LENGTH_TOLERANCE = 0.1;

export function findSourceWarnings(
  { attributes }: RepairContext,
  file: RepairFile | null,
  { file: fileRange, overlapFraction }: RepairTimelines,
): RepairWarning[] {
  const warnings: RepairWarning[] = [];
  if (overlapFraction !== null && overlapFraction < MIN_OVERLAP_FRACTION) {
    warnings.push({ code: "lowOverlap", overlapFraction });
  }
  // A planned route rarely states an activity, and a run is easily saved as a walk.
  if (file && fileRange) {
    const types = [file.activityType, attributes.activityType];
    if (types.includes("ride") && types.some(isOnFoot)) {
      warnings.push({ code: "activityTypeMismatch", fileActivityType: file.activityType });
    }
  }
  return warnings;
}

export function findRouteWarnings(
  { options, recording }: RepairContext,
  route: Route,
  routeDistanceM: number,
  draft: WorkoutDraft,
): RepairWarning[] {
  const { mode, metricSources } = options;
  const warnings: RepairWarning[] = [];
  if (mode === "fillGaps" && route.unfilledCount > 0)
    warnings.push({ code: "unfilledGaps", count: route.unfilledCount });
  if (route.untimed.distanceM > 0)
    warnings.push({ code: "untimedRoute", distanceM: route.untimed.distanceM });
  const workoutDistanceM = recording?.workout.distanceM;
  if (!workoutDistanceM || !draft.route) return warnings;

  const isPlanOff =
    route.hasEstimatedTimes &&
    Math.abs(routeDistanceM / workoutDistanceM - 1) > ROUTE_LENGTH_TOLERANCE;
  const isRouteIncomplete =
    mode === "removeSpikes" &&
    metricSources.distance === "gpx" &&
    route.unfilledCount > 0 &&
    routeDistanceM < workoutDistanceM * (1 - DISTANCE_TOLERANCE);
  if (isPlanOff || isRouteIncomplete) {
    warnings.push({ code: "routeLengthMismatch", routeDistanceM, workoutDistanceM });
  }

  const isRouteChanged = mode !== "merge" || metricSources.route === "gpx";
  const keptDistanceM =
    metricSources.distance === "workout" && isRouteChanged ? draft.distanceM : null;
  if (keptDistanceM && Math.abs(routeDistanceM / keptDistanceM - 1) > DISTANCE_TOLERANCE) {
    warnings.push({ code: "distanceMismatch", routeDistanceM, workoutDistanceM: keptDistanceM });
  }
  return warnings;
}

/** Warns if the file's distance replaces the watch's and lacks a part of the workout. */
export async function findCoverageWarnings(
  { options, workoutSamples, attributes, clock }: RepairContext,
  draft: WorkoutDraft,
  task: TaskContext,
): Promise<RepairWarning[]> {
  const isFromFile = options.metricSources.distance === "gpx" && !doesModeRepairRoute(options.mode);
  const workoutDistanceM = attributes.distanceM;
  if (!isFromFile || !workoutDistanceM || !workoutSamples.distance) return [];

  const { activeMs, totals } = await accumulateSamples(workoutSamples.distance, clock, task);
  const getTotalM = (timeMs: number): number =>
    interpolateValue(activeMs, totals, clock.toActiveMs(timeMs));
  let distanceM = workoutDistanceM;
  const subtractCovered = (startMs: number, endMs: number): void => {
    distanceM -= getTotalM(endMs) - getTotalM(startMs);
  };
  await forEachSample(draft.samples.distance, subtractCovered, task);
  // A long sample spreads its distance over stops too, so the totals must differ as well.
  const lostM = Math.min(distanceM, workoutDistanceM - (draft.distanceM ?? 0));
  return lostM > DISTANCE_TOLERANCE * workoutDistanceM
    ? [{ code: "uncoveredDistance", distanceM }]
    : [];
}

export function listNotes(route: Route, draft: WorkoutDraft): RepairNote[] {
  const countedNotes = [
    { code: "filledGaps", count: route.filledTimeRanges.length },
    { code: "removedSpikes", count: route.removedSpikes.length },
    { code: "clippedPoints", count: route.clippedCount },
    { code: "pausedPoints", count: route.pausedCount },
    { code: "untimedPoints", count: route.untimed.count },
  ] as const;
  const notes: RepairNote[] = countedNotes.filter(({ count }) => count > 0);
  if (route.hasEstimatedTimes) notes.push({ code: "estimatedTimes" });
  if (draft.route && getRecordCount(draft.route) < getRecordCount(route.points)) {
    notes.push({ code: "reducedRoute", pointCount: getRecordCount(draft.route) });
  }
  return notes;
}
