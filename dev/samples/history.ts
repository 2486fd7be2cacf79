import times from "lodash/times";

import type { SampleSeries, Workout, WorkoutRecording } from "@/lib/workout/model";

import type { LazyRecording } from "../health/workoutTable";
import { createWatchWorkout } from "../watchRecording";
import type { ActivitySpec } from "./activity";
import { getStartMs } from "./dates";
import { createRandom } from "./random";
import { DEVICES, generateTrack } from "./recording";
import { createSampleRecording } from "./sampleRecording";

const INDOOR_RIDE_PERIOD = 2;
const ACTIVITY_PROFILES = {
  run: { minDistanceM: 4500, maxDistanceM: 16_000, speedMps: 3.2, kcalPerSec: 0.2, streets: 0.5 },
  ride: {
    minDistanceM: 18_000,
    maxDistanceM: 55_000,
    speedMps: 7.5,
    kcalPerSec: 0.17,
    streets: 0,
  },
  walk: { minDistanceM: 2000, maxDistanceM: 6000, speedMps: 1.4, kcalPerSec: 0.07, streets: 0.7 },
};

/** A random activity of ordinary length, on the day `daysAgo` before that of `todayMs`. */
export function createRandomActivity(seed: number, todayMs: number, daysAgo: number): ActivitySpec {
  const random = createRandom(seed);
  const activityType = random.getElement(["run", "run", "run", "ride", "ride", "walk"] as const);
  const profile = ACTIVITY_PROFILES[activityType];
  const distanceM = Math.round(random.getUniform(profile.minDistanceM, profile.maxDistanceM));
  const dayPartMs = getStartMs(todayMs, daysAgo, random.getElement(["06:30", "11:45", "17:10"]));
  return {
    seed,
    activityType,
    shape: random.getElement(["loop", "loop", "outAndBack"] as const),
    startMs: dayPartMs + Math.round(random.getUniform(0, 5400)) * 1000,
    durationSec: Math.round(distanceM / (profile.speedMps * random.getUniform(0.9, 1.1))),
    distanceM,
    streetFraction: profile.streets,
    reliefM: random.getUniform(20, 100),
    intervalCount: activityType === "walk" ? 0 : random.getElement([0, 0, 4, 6]),
  };
}

function scaleSeries(series: SampleSeries, factor: number): SampleSeries {
  return { ...series, values: series.values.map((value) => value * factor) };
}

/** Generates the route and samples, scaled to the totals that `workout` already states. */
async function generateRecording(
  activity: ActivitySpec,
  workout: Workout,
): Promise<WorkoutRecording> {
  const recording = await createSampleRecording(
    { activityType: activity.activityType, track: generateTrack(activity, DEVICES.watch) },
    { hasRoute: !workout.isIndoor },
  );
  const samples = { ...recording.samples };
  for (const [type, total] of [
    ["distance", "distanceM"],
    ["energy", "energyKcal"],
  ] as const) {
    const series = samples[type];
    if (series) samples[type] = scaleSeries(series, workout[total]! / recording.workout[total]!);
  }
  return { workout, route: recording.route, samples };
}

function createLazyRecording(activity: ActivitySpec): LazyRecording {
  const { seed, activityType, startMs, durationSec, distanceM } = activity;
  const isIndoor = activityType === "ride" && seed % INDOOR_RIDE_PERIOD === 0;
  const workout: Workout = {
    ...createWatchWorkout(activityType, { startMs, endMs: startMs + durationSec * 1000 }),
    isIndoor,
    distanceM: isIndoor ? null : distanceM,
    energyKcal: Math.round(durationSec * ACTIVITY_PROFILES[activityType].kcalPerSec),
  };
  return { workout, load: () => generateRecording(activity, workout) };
}

/** Intact workouts, one every `spacingDays` from `firstDaysAgo` back, generated when read. */
export function createWorkoutHistory(
  todayMs: number,
  {
    count,
    firstDaysAgo,
    spacingDays,
  }: { count: number; firstDaysAgo: number; spacingDays: number },
): LazyRecording[] {
  return times(count, (index) => {
    const daysAgo = firstDaysAgo + Math.floor(index * spacingDays);
    return createLazyRecording(createRandomActivity(1000 + index, todayMs, daysAgo));
  });
}
