import range from "lodash/range";

import type { ChartAxis } from "./chartSeries";
import type { UnitSystem } from "../units";
import { findRoundDistance } from "./roundDistance";

const SECONDS_PER_DAY = 86_400;
const TIME_STEPS_SEC = [
  ...[1, 2, 5, 10, 15, 30],
  ...[1, 2, 5, 10, 15, 20, 30].map((minutes) => minutes * 60),
  ...[1, 2, 3, 6, 12].map((hours) => hours * 3600),
];
/** The largest ratio between consecutive round distances: from 2 to 5. */
const MAX_DISTANCE_STEP_RATIO = 2.5;

function findTimeStepSec(minStepSec: number): number {
  const wholeDaysSec = Math.ceil(minStepSec / SECONDS_PER_DAY) * SECONDS_PER_DAY;
  return TIME_STEPS_SEC.find((stepSec) => stepSec >= minStepSec) ?? wholeDaysSec;
}

/** Returns round positions on `axis` from 0, at least `minStep` apart. */
export function findAxisTicks(axis: ChartAxis, minStep: number, units: UnitSystem): number[] {
  const step =
    axis.kind === "time"
      ? findTimeStepSec(minStep)
      : findRoundDistance(minStep * MAX_DISTANCE_STEP_RATIO, units).meters;
  return range(Math.floor(axis.length / step) + 1).map((index) => index * step);
}
