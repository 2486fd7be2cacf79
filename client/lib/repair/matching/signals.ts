import clamp from "lodash/clamp";

import type { TimeRange } from "../../ranges";
import type { TaskContext } from "../../task";
import type { Track } from "../../track/model";
import { createActiveClock } from "../../workout/activeClock";
import type { SampleSeries, WorkoutRecording } from "../../workout/model";
import { convertToRate, forEachSample } from "../../workout/series";
import { accumulateFileDistance, buildReadings } from "../fileSamples";
import { getSortedTimeRange, selectPoints } from "../records";
import { sampleRunningTotal } from "../runningTotal";
import type { OverlaySeries } from "../types";

export type SignalMetric = OverlaySeries["metric"];

/** Readings are interpolated across a few of their usual intervals, within these limits. */
const BRIDGED_INTERVAL_COUNT = 3;
const MIN_BRIDGED_SEC = 15;
const MAX_BRIDGED_SEC = 120;

/** `track` is sorted by time and not empty. */
export async function readTrackSeries(
  track: Track,
  metric: SignalMetric,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  const clock = createActiveClock({ ...getSortedTimeRange(track), pauses: [] });
  const sampling = { intervals: clock.intervals, clock };
  if (metric !== "speed") return buildReadings(track, metric, sampling, task);
  const distance = await accumulateFileDistance(
    await selectPoints(track, task),
    track,
    clock,
    task,
  );
  return convertToRate(await sampleRunningTotal(distance, sampling, task), 1000, task);
}

export async function readWorkoutSeries(
  { samples, route }: WorkoutRecording,
  metric: SignalMetric,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  if (samples[metric]) return samples[metric];
  if (metric === "cadence") return convertToRate(samples.steps, 60_000, task);
  if (metric !== "speed") return undefined;
  if (samples.distance) return convertToRate(samples.distance, 1000, task);
  return route ? readTrackSeries(route, metric, task) : undefined;
}

/** Returns one value for each second of `window`, and NaN where the series has no reading nearby. */
export async function resampleToSeconds(
  series: SampleSeries,
  window: TimeRange,
  task: TaskContext,
): Promise<Float64Array> {
  const signal = new Float64Array(Math.floor((window.endMs - window.startMs) / 1000) + 1).fill(NaN);
  const sampleCount = series.values.length;
  const meanIntervalSec = (series.endMs[sampleCount - 1] - series.startMs[0]) / 1000 / sampleCount;
  const maxBridgedSec = clamp(
    BRIDGED_INTERVAL_COUNT * meanIntervalSec,
    MIN_BRIDGED_SEC,
    MAX_BRIDGED_SEC,
  );
  let previousSec = -Infinity;
  let previousValue = NaN;
  const fillUpToSample = (startMs: number, endMs: number, value: number): void => {
    const sampleSec = ((startMs + endMs) / 2 - window.startMs) / 1000;
    const intervalSec = sampleSec - previousSec;
    if (intervalSec <= 0) return;
    if (intervalSec <= maxBridgedSec) {
      const slope = (value - previousValue) / intervalSec;
      const lastSec = Math.min(signal.length - 1, sampleSec);
      for (let second = Math.max(0, Math.ceil(previousSec)); second <= lastSec; second++) {
        signal[second] = previousValue + slope * (second - previousSec);
      }
    }
    previousSec = sampleSec;
    previousValue = value;
  };
  await forEachSample(series, fillUpToSample, task);
  return signal;
}
