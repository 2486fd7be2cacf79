import chunk from "lodash/chunk";
import meanBy from "lodash/meanBy";

import { isOnFoot, type SampleSeries, type WorkoutRecording } from "@/lib/workout/model";

import { createWatchRecording, toSeries, type Sample } from "../watchRecording";

const HEART_RATE_INTERVAL_MS = 5000;
const READINGS_PER_STEP_SAMPLE = 30;
const MS_PER_MINUTE = 60_000;

function listSamples(series: SampleSeries): Sample[] {
  return Array.from(series.values, (value, index) => [
    series.startMs[index],
    series.endMs[index],
    value,
  ]);
}

function downsampleHeartRate(heartRate: SampleSeries): SampleSeries | undefined {
  const samples: Sample[] = [];
  for (const sample of listSamples(heartRate)) {
    const previousMs = samples.at(-1)?.[0] ?? -Infinity;
    if (sample[0] - previousMs >= HEART_RATE_INTERVAL_MS) samples.push(sample);
  }
  return toSeries(samples);
}

/** `cadence` is in steps per minute and has no pause. Each sample ends where the next starts. */
function countSteps(cadence: SampleSeries): SampleSeries | undefined {
  const groups = chunk(listSamples(cadence), READINGS_PER_STEP_SAMPLE);
  const samples = groups.map((readings, index): Sample => {
    const [startMs] = readings[0];
    const [endMs] = groups[index + 1]?.[0] ?? readings[readings.length - 1];
    const stepsPerMinute = meanBy(readings, ([, , value]) => value);
    return [startMs, endMs, Math.round((stepsPerMinute * (endMs - startMs)) / MS_PER_MINUTE)];
  });
  return toSeries(samples.filter(([, , stepCount]) => stepCount > 0));
}

/** `createWatchRecording` with a real watch's sampling: sparse heart rate, and steps on foot. */
export async function createSampleRecording(
  ...parameters: Parameters<typeof createWatchRecording>
): Promise<WorkoutRecording> {
  const recording = await createWatchRecording(...parameters);
  const { samples, workout } = recording;
  if (samples.heartRate) samples.heartRate = downsampleHeartRate(samples.heartRate);
  if (samples.cadence && isOnFoot(workout.activityType)) {
    samples.steps = countSteps(samples.cadence);
    delete samples.cadence;
  }
  return recording;
}
