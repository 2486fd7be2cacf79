import mapValues from "lodash/mapValues";

import type { WorkoutSummary } from "../repair/types";
import { getRecordCount, type Track } from "../track/model";
import { getActiveDurationSec, type WorkoutAttributes, type WorkoutSamples } from "./model";
import { getSampleCount } from "./series";

/** Every record of `route` has a position, as in a health store route or a draft. */
export function summarizeWorkout(
  workout: WorkoutAttributes,
  route: Track | null,
  samples: WorkoutSamples,
): WorkoutSummary {
  return {
    startMs: workout.startMs,
    endMs: workout.endMs,
    durationSec: getActiveDurationSec(workout),
    distanceM: workout.distanceM,
    energyKcal: workout.energyKcal,
    elevationGainM: workout.elevationGainM,
    routePointCount: route ? getRecordCount(route) : 0,
    sampleCounts: mapValues(samples, getSampleCount),
  };
}
