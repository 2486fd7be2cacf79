import type { IndexRange } from "../ranges";
import type { TaskContext } from "../task";
import { measureElevationGain } from "../track/elevation";
import { getRecordCount, type Track } from "../track/model";
import { measureSteps, sumValues } from "../track/steps";
import type { WorkoutDraft } from "../workout/model";
import { sumSeries } from "../workout/series";
import { summarizeWorkout } from "../workout/summary";
import { buildRoutes, type Route } from "./buildRoutes";
import { buildSamples } from "./buildSamples";
import { applyCapabilities } from "./capabilities";
import { createContext, getTimelines, type RepairContext } from "./context";
import { accumulateRouteDistance } from "./fileSamples";
import { findCoverageWarnings, findRouteWarnings, findSourceWarnings, listNotes } from "./findings";
import { doesModeNeedFile, doesModeNeedWorkout } from "./options";
import { prepareFile } from "./prepareTrack";
import { findIndexRange } from "./records";
import { MIN_ROUTE_POINT_COUNT } from "./sourceContents";
import type { RepairBlocker, RepairInput, RepairPlan } from "./types";

/** Returns what would be written, or why nothing can be. The input is not changed. */
export async function buildRepairPlan(input: RepairInput, task: TaskContext): Promise<RepairPlan> {
  const { options, repairJobId, capabilities } = input;
  const source = doesModeNeedFile(options.mode) ? input.file : null;
  const recording = doesModeNeedWorkout(options.mode) ? input.recording : null;
  const file = await prepareFile({ file: source, recording }, options, task);
  task.reportProgress(0.3);
  const timelines = getTimelines(file, recording);
  const context = await createContext({ ...input, file: source, recording }, file, task);
  if (typeof context === "string") return { status: "blocked", blocker: context, timelines };

  const { route, measuredPoints } = await buildRoutes(context, task);
  task.reportProgress(0.6);
  const blocker = findRouteBlocker(context, route);
  if (blocker) return { status: "blocked", blocker, timelines };

  const completeDraft = await buildDraft(repairJobId, context, route.points, measuredPoints, task);
  task.reportProgress(0.85);
  const { draft, omittedItems } = await applyCapabilities(completeDraft, capabilities, task);
  const { totals } = await accumulateRouteDistance(route.points, context.clock, task);
  const warnings = [
    ...findSourceWarnings(context, source, timelines),
    ...findRouteWarnings(context, route, totals[totals.length - 1], draft),
    ...(await findCoverageWarnings(context, completeDraft, task)),
  ];
  if (omittedItems.length > 0) warnings.push({ code: "unsupportedData", items: omittedItems });
  const writtenPoints = draft.route ?? route.points;
  return {
    status: "ready",
    draft,
    timelines,
    before: recording && summarizeWorkout(recording.workout, recording.route, recording.samples),
    after: summarizeWorkout(draft, draft.route, draft.samples),
    filledRanges: await findFilledRanges(writtenPoints, route, task),
    warnings,
    notes: listNotes(route, draft),
  };
}

/** Omits a filled part of which `points`, a reduced route, has no point left. */
async function findFilledRanges(
  points: Track,
  { filledTimeRanges }: Route,
  task: TaskContext,
): Promise<IndexRange[]> {
  const ranges: IndexRange[] = [];
  for (const timeRange of filledTimeRanges) {
    const range = findIndexRange(points, timeRange);
    if (range.startIndex < range.endIndex) ranges.push(range);
    await task.yieldIfDue();
  }
  return ranges;
}

function findRouteBlocker({ options, clock }: RepairContext, route: Route): RepairBlocker | null {
  const hasRoute = getRecordCount(route.points) >= MIN_ROUTE_POINT_COUNT;
  switch (options.mode) {
    case "removeSpikes":
      return route.removedSpikes.length > 0 ? null : "noSpikesFound";
    case "fillGaps":
      if (route.filledTimeRanges.length > 0) return null;
      return route.unfilledCount > 0 ? "fileDoesNotCoverGaps" : "noGapsToFill";
    case "replaceRoute":
      if (hasRoute) return null;
      return route.hasEstimatedTimes ? "fileHasNoRoute" : "noOverlap";
    case "newFromGpx":
      return clock.durationMs > 0 ? null : "fileIsEmpty";
    case "merge":
      // Every point is in a pause or out of bounds, so the merge would only lose the watch's route.
      return options.metricSources.route === "gpx" && !hasRoute ? "noOverlap" : null;
  }
}

async function buildDraft(
  repairJobId: string,
  context: RepairContext,
  points: Track,
  measuredPoints: Track,
  task: TaskContext,
): Promise<WorkoutDraft> {
  const samples = await buildSamples(context, measuredPoints, task);
  const route = getRecordCount(points) >= MIN_ROUTE_POINT_COUNT ? points : null;
  return {
    ...context.attributes,
    repairJobId,
    originalUuid: context.recording?.workout.uuid ?? null,
    route,
    samples,
    distanceM: samples.distance ? await sumSeries(samples.distance, task) : null,
    energyKcal: samples.energy ? await sumSeries(samples.energy, task) : null,
    elevationGainM: await findElevationGainM(context, route, task),
  };
}

/** A watch's barometric gain is better than a route's, unless the watch missed a part. */
async function findElevationGainM(
  { attributes, options }: RepairContext,
  route: Track | null,
  task: TaskContext,
): Promise<number | null> {
  const watchGainM = attributes.elevationGainM;
  if (!route || (watchGainM && !options.shouldExtendToFile)) return watchGainM;
  const gainsM = await measureElevationGain(await measureSteps(route, task), task);
  return gainsM ? Math.max(await sumValues(gainsM, task), watchGainM ?? 0) : watchGainM;
}
