import clamp from "lodash/clamp";

import type { TaskContext } from "../task";
import type { ActivityType, Track } from "./model";
import { estimatePositiveMedian } from "./quantile";
import { measureSteps, type Steps } from "./steps";

/** Step rate and step length both grow with about the square root of speed. */
const STEPS_PER_MINUTE_AT_1_MPS = 97;

/** Outside `min` to `max`, step rate hardly follows speed. `typical` replaces a missing speed. */
const GAIT_SPEEDS_MPS = {
  run: { min: 1.5, typical: 2.8, max: 3.4 },
  walk: { min: 0.8, typical: 1.3, max: 3.4 },
};

/** Returns 2 if a cadence on foot counts one foot only, and 1 otherwise. */
export async function getCadenceFactor(
  track: Track,
  activityType: ActivityType,
  task: TaskContext,
): Promise<1 | 2> {
  if (!(activityType in GAIT_SPEEDS_MPS)) return 1;
  return inferCadenceFactor(await measureSteps(track, task), activityType, task);
}

/** Picks the factor whose step rate is closer, as a ratio, to the one expected at that speed. */
export async function inferCadenceFactor(
  steps: Steps,
  activityType: ActivityType,
  task: TaskContext,
): Promise<1 | 2> {
  if (activityType !== "run" && activityType !== "walk") return 1;
  const { min, typical, max } = GAIT_SPEEDS_MPS[activityType];
  const speedMps = clamp(steps.medianSpeedMps || typical, min, max);
  const expectedStepsPerMinute = STEPS_PER_MINUTE_AT_1_MPS * Math.sqrt(speedMps);
  const medianCadence = await estimatePositiveMedian(steps.track.cadence, task);
  return medianCadence < expectedStepsPerMinute / Math.SQRT2 ? 2 : 1;
}
