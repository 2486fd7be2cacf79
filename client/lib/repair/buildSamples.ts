import omit from "lodash/omit";
import pickBy from "lodash/pickBy";

import type { TimeRange } from "../ranges";
import type { TaskContext } from "../task";
import type { Track } from "../track/model";
import {
  isOnFoot,
  type SampleSeries,
  type SampleType,
  type WorkoutSamples,
} from "../workout/model";
import { clipCounts, clipSeries, concatSeries, convertToRate } from "../workout/series";
import type { RepairContext } from "./context";
import { accumulateFileDistance, buildCadenceSamples, buildReadings } from "./fileSamples";
import { intersectRanges } from "./overlap";
import { sampleRunningTotal } from "./runningTotal";

const SAMPLED_METRICS = ["distance", "power", "cadence", "heartRate", "energy"] as const;
type SampledMetric = (typeof SAMPLED_METRICS)[number];

/** Takes each metric from its source, and every other sample type from the original. */
export async function buildSamples(
  context: RepairContext,
  measuredPoints: Track,
  task: TaskContext,
): Promise<WorkoutSamples> {
  const { options, workoutSamples, attributes, clock } = context;
  let samples = { ...workoutSamples };
  for (const metric of SAMPLED_METRICS) {
    const source = options.metricSources[metric];
    const types = listSampleTypes(metric, isOnFoot(attributes.activityType));
    const sampleFile = (intervals: TimeRange[]): Promise<WorkoutSamples> =>
      buildFileSamples(metric, intervals, measuredPoints, context, task);
    if (source === "workout") {
      samples = { ...samples, ...(await extendSamples(types, sampleFile, context, task)) };
    } else if (source === "gpx") {
      const fileSamples = await sampleFile(clock.intervals);
      // The watch's distance is not continued, because the total would contradict the route.
      const watchSamples = metric === "distance" ? {} : workoutSamples;
      for (const type of types) {
        samples[type] = await continueSeries(type, fileSamples[type], watchSamples[type], task);
      }
    } else {
      samples = omit(samples, types);
    }
  }
  if (samples.speed && options.metricSources.distance === "gpx") {
    // The original's speed belongs to the distance that was replaced.
    samples.speed = await convertToRate(samples.distance, 1000, task);
  }
  return pickBy(samples);
}

function listSampleTypes(metric: SampledMetric, hasSteps: boolean): SampleType[] {
  if (metric === "energy") return ["energy", "basalEnergy", "totalEnergy"];
  return metric === "cadence" && hasSteps ? ["cadence", "steps"] : [metric];
}

async function buildFileSamples(
  metric: SampledMetric,
  intervals: TimeRange[],
  measuredPoints: Track,
  { file, attributes, clock }: RepairContext,
  task: TaskContext,
): Promise<WorkoutSamples> {
  const track = file?.track ?? measuredPoints;
  const sampling = { intervals, clock };
  switch (metric) {
    case "distance": {
      const distance = await accumulateFileDistance(measuredPoints, track, clock, task);
      return { distance: await sampleRunningTotal(distance, sampling, task) };
    }
    case "cadence":
      return buildCadenceSamples(track, attributes.activityType, sampling, task);
    case "energy":
      return {};
    default:
      return { [metric]: await buildReadings(track, metric, sampling, task) };
  }
}

/** Before the file's first sample and after its last, the watch's measurements are the only ones. */
async function continueSeries(
  type: SampleType,
  file: SampleSeries | undefined,
  watch: SampleSeries | undefined,
  task: TaskContext,
): Promise<SampleSeries | undefined> {
  if (!file || !watch) return file ?? watch;
  const clip = type === "steps" ? clipCounts : clipSeries;
  const before = { startMs: -Infinity, endMs: file.startMs[0] - 1 };
  const after = { startMs: file.endMs[file.endMs.length - 1] + 1, endMs: Infinity };
  return concatSeries(
    [await clip(watch, before, task), file, await clip(watch, after, task)],
    task,
  );
}

/** Where the workout was extended, the file's measurements continue those of the watch. */
async function extendSamples(
  types: SampleType[],
  sampleFile: (intervals: TimeRange[]) => Promise<WorkoutSamples>,
  { options, file, recording, workoutSamples, clock }: RepairContext,
  task: TaskContext,
): Promise<WorkoutSamples> {
  if (!options.shouldExtendToFile || !file?.timeRange || !recording) return {};
  const { startMs, endMs } = recording.workout;
  const before = await sampleFile(
    intersectRanges(clock.intervals, { startMs: -Infinity, endMs: startMs }),
  );
  const after = await sampleFile(
    intersectRanges(clock.intervals, { startMs: endMs, endMs: Infinity }),
  );
  const extended: WorkoutSamples = {};
  for (const type of types) {
    extended[type] = await concatSeries([before[type], workoutSamples[type], after[type]], task);
  }
  return extended;
}
