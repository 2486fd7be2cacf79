import mapValues from "lodash/mapValues";

import type { SourceContents } from "./sourceContents";
import type {
  Metric,
  MetricSource,
  MetricSources,
  RepairMode,
  SourceBlocker,
  SourceBlockers,
} from "./types";

const FILE_FIRST = ["gpx", "workout", "none"] as const;
const WORKOUT_FIRST = ["workout", "gpx", "none"] as const;
const FILE_OR_NONE = ["gpx", "none"] as const;
const WORKOUT_SENSORS = {
  power: ["workout"],
  cadence: ["workout"],
  heartRate: ["workout"],
  energy: ["workout"],
} as const;
const REPAIRED_ROUTE = {
  route: ["workout"],
  distance: ["gpx", "workout"],
  ...WORKOUT_SENSORS,
} as const;

/** The sources that each mode allows for each metric, in order of preference. */
const ALLOWED_SOURCES: Record<RepairMode, Record<Metric, readonly MetricSource[]>> = {
  merge: {
    route: FILE_FIRST,
    distance: FILE_FIRST,
    power: FILE_FIRST,
    cadence: FILE_FIRST,
    heartRate: WORKOUT_FIRST,
    energy: WORKOUT_FIRST,
  },
  fillGaps: REPAIRED_ROUTE,
  removeSpikes: REPAIRED_ROUTE,
  replaceRoute: { route: ["gpx"], distance: ["workout", "gpx"], ...WORKOUT_SENSORS },
  newFromGpx: {
    route: FILE_OR_NONE,
    distance: FILE_OR_NONE,
    power: FILE_OR_NONE,
    cadence: FILE_OR_NONE,
    heartRate: FILE_OR_NONE,
    energy: FILE_OR_NONE,
  },
};

export function getPreferredMetricSources(mode: RepairMode): MetricSources {
  return mapValues(ALLOWED_SOURCES[mode], (sources) => sources[0]);
}

/** Whether "gpx" as the source of distance means the workout's own route after the repair. */
export function doesModeRepairRoute(mode: RepairMode): boolean {
  return ALLOWED_SOURCES[mode] === REPAIRED_ROUTE;
}

export function findSourceBlockers(mode: RepairMode, contents: SourceContents): SourceBlockers {
  const { file, workoutMetrics } = contents;
  return mapValues(ALLOWED_SOURCES[mode], (allowedSources, key) => {
    const metric = key as Metric;
    const applyMode = (
      source: MetricSource,
      blocker: SourceBlocker | null,
    ): SourceBlocker | null => (allowedSources.includes(source) ? blocker : "fixedByMode");
    const findFileBlocker = (): SourceBlocker | null => {
      if (doesModeRepairRoute(mode)) return workoutMetrics?.route ? null : "missingInWorkout";
      if (!file?.metrics[metric]) return "missingInFile";
      return file.hasTimes || mode === "replaceRoute" ? null : "fileHasNoTimes";
    };
    return {
      gpx: applyMode("gpx", findFileBlocker()),
      workout: applyMode("workout", workoutMetrics?.[metric] ? null : "missingInWorkout"),
      none: applyMode("none", null),
    };
  });
}

/**
 * Replaces each requested source that is blocked by one that has the metric, so that no data is
 * lost, or else by "none". A requested "none" is kept where the mode allows it.
 */
export function resolveMetricSources(
  requested: MetricSources,
  blockers: SourceBlockers,
): MetricSources {
  return mapValues(requested, (requestedSource, key) => {
    const candidates = [requestedSource, ...WORKOUT_FIRST];
    return candidates.find((source) => blockers[key as Metric][source] === null) ?? "none";
  });
}
