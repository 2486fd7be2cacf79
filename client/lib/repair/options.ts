import { getPreferredMetricSources } from "./metricSources";
import type { RepairMode, RepairOptions } from "./types";

/** `assessSources` adapts `metricSources` to an actual file and workout. */
export function createDefaultOptions(mode: RepairMode): RepairOptions {
  return {
    mode,
    offsetSec: 0,
    timeZoneShiftSec: 0,
    metricSources: getPreferredMetricSources(mode),
    shouldRemoveSpikes: true,
    shouldExtendToFile: false,
  };
}

export function doesModeNeedFile(mode: RepairMode): boolean {
  return mode !== "removeSpikes";
}

export function doesModeNeedWorkout(mode: RepairMode): boolean {
  return mode !== "newFromGpx";
}
