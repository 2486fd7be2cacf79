import type { ParsedFile } from "@/lib/formats/types";
import type { TimeRange } from "@/lib/ranges";
import { getCadenceFactor } from "@/lib/track/cadence";
import { computeStepDistanceM } from "@/lib/track/distance";
import {
  allocateTrack,
  getRecordCount,
  hasPosition,
  type ActivityType,
  type Track,
} from "@/lib/track/model";
import { selectRecords } from "@/lib/track/selection";
import { computeStatistics } from "@/lib/track/statistics";
import { sortByTime } from "@/lib/track/timeOrder";
import type { SampleSeries, Workout, WorkoutRecording, WorkoutSamples } from "@/lib/workout/model";

import { blockingTask } from "./blockingTask";

const ENERGY_RATE_KCAL_PER_MS = 10 / 60_000;
const ENERGY_SAMPLE_DURATION_MS = 60_000;
const MIN_DURATION_MS = 1000;

export interface WatchRecordingOptions {
  /** False gives an indoor workout with no route and no distance. */
  hasRoute: boolean;
  uuid?: string;
}

export type Sample = [startMs: number, endMs: number, value: number];

export function toSeries(samples: Sample[]): SampleSeries | undefined {
  if (samples.length === 0) return undefined;
  return {
    startMs: Float64Array.from(samples, ([startMs]) => startMs),
    endMs: Float64Array.from(samples, ([, endMs]) => endMs),
    values: Float64Array.from(samples, ([, , value]) => value),
  };
}

function sumValues(series: SampleSeries | undefined): number | null {
  return series?.values.reduce((sum, value) => sum + value, 0) ?? null;
}

function listReadings(track: Track, values: Float64Array, factor = 1): Sample[] {
  const samples: Sample[] = [];
  values.forEach((value, index) => {
    if (!Number.isNaN(value))
      samples.push([track.timeMs[index], track.timeMs[index], value * factor]);
  });
  return samples;
}

function listEnergySamples(bounds: TimeRange): Sample[] {
  const samples: Sample[] = [];
  for (let startMs = bounds.startMs; startMs < bounds.endMs; startMs += ENERGY_SAMPLE_DURATION_MS) {
    const endMs = Math.min(bounds.endMs, startMs + ENERGY_SAMPLE_DURATION_MS);
    samples.push([startMs, endMs, (endMs - startMs) * ENERGY_RATE_KCAL_PER_MS]);
  }
  return samples;
}

/** One sample per step within a segment; a record without a position uses the recorded total. */
function listDistanceSamples(track: Track): Sample[] {
  const segmentStartIndexes = new Set(track.segmentStartIndexes);
  const samples: Sample[] = [];
  for (let index = 1; index < getRecordCount(track); index++) {
    const stepM = hasPosition(track, index)
      ? computeStepDistanceM(track, index - 1, index)
      : track.recordedDistanceM[index] - track.recordedDistanceM[index - 1];
    if (stepM > 0 && !segmentStartIndexes.has(index)) {
      samples.push([track.timeMs[index - 1], track.timeMs[index], stepM]);
    }
  }
  return samples;
}

/** A health store's route has positions, times and elevations, and no sensor values. */
async function extractRoute(track: Track): Promise<Track | null> {
  const indexes = Uint32Array.from(track.timeMs.keys()).filter((index) =>
    hasPosition(track, index),
  );
  if (indexes.length === 0) return null;
  const points = await selectRecords(track, indexes, blockingTask);
  const { latitude, longitude, elevationM, timeMs, segmentStartIndexes } = points;
  const emptyTrack = allocateTrack(indexes.length);
  return { ...emptyTrack, latitude, longitude, elevationM, timeMs, segmentStartIndexes };
}

/** Returns an outdoor watch workout without totals. */
export function createWatchWorkout(
  activityType: ActivityType,
  bounds: TimeRange,
  uuid = `watch-${bounds.startMs}`,
): Workout {
  return {
    ...bounds,
    uuid,
    sourceName: "Apple Watch",
    activityType,
    sport: activityType,
    isIndoor: false,
    pauses: [],
    laps: [],
    distanceM: null,
    energyKcal: null,
    elevationGainM: null,
    storeAttributes: {},
    repairJobId: null,
    originalUuid: null,
  };
}

/** Returns the workout that a watch would have stored while `parsedFile` was recorded. */
export async function createWatchRecording(
  parsedFile: Pick<ParsedFile, "track" | "activityType">,
  { hasRoute, uuid }: WatchRecordingOptions,
): Promise<WorkoutRecording> {
  const activityType = parsedFile.activityType ?? "other";
  const track = await sortByTime(parsedFile.track, blockingTask);
  const recordCount = getRecordCount(track);
  if (recordCount === 0) throw new Error("parsedFile.track has no record with a timestamp.");

  const startMs = track.timeMs[0];
  const endMs = Math.max(track.timeMs[recordCount - 1], startMs + MIN_DURATION_MS);
  const route = hasRoute ? await extractRoute(track) : null;
  const cadenceFactor = await getCadenceFactor(track, activityType, blockingTask);
  const seriesByType = {
    heartRate: toSeries(listReadings(track, track.heartRate)),
    power: toSeries(listReadings(track, track.power)),
    cadence: toSeries(listReadings(track, track.cadence, cadenceFactor)),
    energy: toSeries(listEnergySamples({ startMs, endMs })),
    distance: hasRoute ? toSeries(listDistanceSamples(route ?? track)) : undefined,
  };
  const samples: WorkoutSamples = Object.fromEntries(
    Object.entries(seriesByType).filter(([, series]) => series),
  );

  return {
    workout: {
      ...createWatchWorkout(activityType, { startMs, endMs }, uuid),
      isIndoor: route === null,
      distanceM: sumValues(samples.distance),
      energyKcal: sumValues(samples.energy),
      elevationGainM:
        route && (await computeStatistics(route, activityType, blockingTask)).elevationGainM,
    },
    route,
    samples,
  };
}
