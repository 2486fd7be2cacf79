import type { TaskContext } from "../task";
import { measureSteps, sumValues } from "../track/steps";
import { createActiveClock } from "../workout/activeClock";
import type { WorkoutRecording } from "../workout/model";
import { DISTANCE_TOLERANCE } from "./findings";
import { findRouteGaps } from "./gaps/routeGaps";
import {
  findSourceBlockers,
  getPreferredMetricSources,
  resolveMetricSources,
} from "./metricSources";
import { getFileOverrunSec } from "./overlap";
import { prepareFile, prepareTrack } from "./prepareTrack";
import { selectPoints } from "./records";
import { findContentBlocker, findContents, type SourceContents } from "./sourceContents";
import {
  REPAIR_MODES,
  type ModeAssessment,
  type RepairBlocker,
  type RepairMode,
  type RepairSources,
  type SourceAssessment,
} from "./types";

const AS_RECORDED = { offsetSec: 0, timeZoneShiftSec: 0, shouldRemoveSpikes: false };
const FILE_SENSORS = ["power", "cadence", "heartRate"] as const;

interface RouteDefects {
  hasSpikes: boolean;
  hasSignalLoss: boolean;
  /** Includes stops, which a file may show to be unrecorded loops. */
  hasGaps: boolean;
  /** The watch measured more than its route shows, even with the spikes. */
  hasUnmappedDistance: boolean;
}

/** Tells Repair Setup what the chosen file and workout allow. Either may be missing. */
export async function assessSources(
  sources: RepairSources,
  task: TaskContext,
): Promise<SourceAssessment> {
  const { recording } = sources;
  const file = await prepareFile(sources, AS_RECORDED, task);
  const fileRange = file?.timeRange ?? null;
  const contents = await findContents(file, recording, task);
  task.reportProgress(0.3);
  const defects = await findRouteDefects(recording, task);
  const hasOverrun = Boolean(
    fileRange && recording && getFileOverrunSec(fileRange, recording.workout),
  );
  const defectBlockers: Partial<Record<RepairMode, RepairBlocker | null>> = {
    fillGaps: defects.hasGaps || hasOverrun ? null : "noGapsToFill",
    removeSpikes: defects.hasSpikes ? null : "noSpikesFound",
  };

  const assessMode = (mode: RepairMode): ModeAssessment => {
    const sourceBlockers = findSourceBlockers(mode, contents);
    const preferred = getPreferredMetricSources(mode);
    if (mode === "removeSpikes" && defects.hasUnmappedDistance) preferred.distance = "workout";
    return {
      blocker: findContentBlocker(mode, contents) ?? defectBlockers[mode] ?? null,
      defaultMetricSources: resolveMetricSources(preferred, sourceBlockers),
      sourceBlockers,
    };
  };
  const modes = Object.fromEntries(REPAIR_MODES.map((mode) => [mode, assessMode(mode)]));
  return {
    recommendedMode: recommendMode(contents, defects),
    modes: modes as SourceAssessment["modes"],
    fileRange,
  };
}

async function findRouteDefects(
  recording: WorkoutRecording | null,
  task: TaskContext,
): Promise<RouteDefects> {
  if (!recording?.route)
    return { hasSpikes: false, hasSignalLoss: false, hasGaps: false, hasUnmappedDistance: false };
  const { activityType } = recording.workout;
  const preparation = { activityType, shouldRemoveSpikes: true, shiftSec: 0 };
  const { track, removedSpikes } = await prepareTrack(recording.route, preparation, task);
  const points = await selectPoints(track, task);
  const clock = createActiveClock(recording.workout);
  const gaps = await findRouteGaps(points, activityType, clock, task);
  const distanceM = await sumValues((await measureSteps(recording.route, task)).distanceM, task);
  return {
    hasSpikes: removedSpikes.length > 0,
    hasSignalLoss: gaps.some((gap) => gap.isSignalLoss),
    hasGaps: gaps.length > 0,
    hasUnmappedDistance:
      gaps.length > 0 && (recording.workout.distanceM ?? 0) > distanceM * (1 + DISTANCE_TOLERANCE),
  };
}

/** Prefers the mode that changes least. Assumes that a missing source is chosen next. */
function recommendMode(
  { file, workoutMetrics }: SourceContents,
  defects: RouteDefects,
): RepairMode {
  if (!workoutMetrics && file) return file.hasTimes ? "newFromGpx" : "replaceRoute";
  if (!workoutMetrics) return "merge";
  if (!file && defects.hasSpikes && !defects.hasSignalLoss) return "removeSpikes";
  if (file && !file.metrics.route) return "merge";
  if (defects.hasSignalLoss) return "fillGaps";
  if (file && !file.hasTimes) return "replaceRoute";
  const addsSensor = FILE_SENSORS.some(
    (metric) => file?.metrics[metric] && !workoutMetrics[metric],
  );
  if (!workoutMetrics.route || addsSensor) return "merge";
  return "replaceRoute";
}
