import clamp from "lodash/clamp";

import type { ActivityType } from "@/lib/track/model";

import { COURSE_SPACING_M, generateCourse, type Course, type CourseSpec } from "./course";
import { interpolatePoint, type Point } from "./geometry";
import { createDrift, createRandom, interpolateValue, type Random } from "./random";

const RESTING_HEART_RATE = 72;
const THRESHOLD_HEART_RATE = 172;
const HEART_RATE_LAG_SEC = 35;
const THRESHOLD_POWER_W = 255;
const MAX_GRADE = 0.15;
/** Intervals fill this part of the course, between warm-up and cool-down. */
const INTERVAL_SPAN = { start: 0.18, end: 0.86 };

/** Effort is relative to threshold. The `PerGrade` values apply to a grade of 1 (100%). */
const ACTIVITY_MODELS = {
  run: { effort: 0.78, effortPerGrade: 1.6, slowdownPerGrade: 3, cadence: 85, cadenceGain: 14 },
  ride: { effort: 0.7, effortPerGrade: 4, slowdownPerGrade: 10, cadence: 87, cadenceGain: 24 },
  walk: { effort: 0.42, effortPerGrade: 1.8, slowdownPerGrade: 2, cadence: 55, cadenceGain: 8 },
};

export interface ActivitySpec extends CourseSpec {
  activityType: Exclude<ActivityType, "other">;
  startMs: number;
  durationSec: number;
  intervalCount?: number;
}

/** What the athlete did in one second, before any device's error. */
export interface AthleteState extends Point {
  elevationM: number;
  heartRate: number;
  power: number;
  /** Per foot when running or walking. */
  cadence: number;
}

function getIntervalEffort(courseFraction: number, intervalCount: number): number {
  const progress =
    (courseFraction - INTERVAL_SPAN.start) / (INTERVAL_SPAN.end - INTERVAL_SPAN.start);
  if (intervalCount === 0 || progress < 0 || progress >= 1) return 0;
  // A steepening exponent shortens each interval relative to the one before.
  return (progress ** 1.25 * intervalCount) % 1 < 0.6 ? 0.28 : -0.14;
}

/** Returns the effort at each point of the course and the second at which it is reached. */
function planPacing(
  { elevationsM }: Course,
  spec: ActivitySpec,
  random: Random,
): { efforts: number[]; arrivalsSec: number[] } {
  const model = ACTIVITY_MODELS[spec.activityType];
  const getEffortDrift = createDrift(random, 0.045, 70);
  const efforts: number[] = [];
  const arrivals: number[] = [];
  let elapsed = 0;
  elevationsM.forEach((elevationM, index) => {
    const riseM = (elevationsM[index + 1] ?? elevationM) - elevationM;
    const grade = clamp(riseM / COURSE_SPACING_M, -MAX_GRADE, MAX_GRADE);
    const intervalEffort = getIntervalEffort(index / elevationsM.length, spec.intervalCount ?? 0);
    const flatEffort = model.effort + intervalEffort + getEffortDrift();
    efforts.push(clamp(flatEffort + grade * model.effortPerGrade, 0.1, 1.15));
    arrivals.push(elapsed);
    elapsed += Math.exp(grade * model.slowdownPerGrade) / Math.sqrt(flatEffort);
  });
  const scale = spec.durationSec / arrivals[arrivals.length - 1];
  return { efforts, arrivalsSec: arrivals.map((arrival) => arrival * scale) };
}

/** Returns one state per second, from 0 to `spec.durationSec` inclusive. */
export function simulateActivity(spec: ActivitySpec): AthleteState[] {
  const random = createRandom(spec.seed + 1);
  const model = ACTIVITY_MODELS[spec.activityType];
  const course = generateCourse(spec);
  const { efforts, arrivalsSec } = planPacing(course, spec, random);
  const getPowerDrift = createDrift(random, 0.07, 5);
  const getCadenceDrift = createDrift(random, 1.4, 12);
  const getHeartRateDrift = createDrift(random, 1.2, 15);

  const states: AthleteState[] = [];
  let heartRate = RESTING_HEART_RATE + 16;
  let index = 0;
  for (let second = 0; second <= spec.durationSec; second++) {
    while (index < arrivalsSec.length - 2 && arrivalsSec[index + 1] <= second) index++;
    const fraction = (second - arrivalsSec[index]) / (arrivalsSec[index + 1] - arrivalsSec[index]);
    const effort = efforts[index] * (1 + getPowerDrift());
    const steadyHeartRate = interpolateValue(
      RESTING_HEART_RATE,
      THRESHOLD_HEART_RATE,
      effort ** 0.8,
    );
    heartRate += (steadyHeartRate - heartRate) / HEART_RATE_LAG_SEC;
    states.push({
      ...interpolatePoint(course.points[index], course.points[index + 1], fraction),
      elevationM: interpolateValue(
        course.elevationsM[index],
        course.elevationsM[index + 1],
        fraction,
      ),
      heartRate: heartRate + getHeartRateDrift(),
      power: effort * THRESHOLD_POWER_W,
      cadence: model.cadence + (effort - model.effort) * model.cadenceGain + getCadenceDrift(),
    });
  }
  return states;
}
