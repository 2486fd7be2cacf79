import type { TimeRange } from "@/lib/ranges";
import { buildRepairPlan } from "@/lib/repair/buildRepairPlan";
import { createDefaultOptions } from "@/lib/repair/options";
import type {
  MetricSources,
  ReadyRepair,
  RepairMode,
  RepairOptions,
  RepairPlan,
} from "@/lib/repair/types";
import type { ActivityType, Track } from "@/lib/track/model";
import {
  SAMPLE_TYPES,
  type SampleSeries,
  type StoreCapabilities,
  type Workout,
  type WorkoutDraft,
  type WorkoutRecording,
  type WorkoutSamples,
} from "@/lib/workout/model";

import { task } from "./task";
import { buildTrack, START_MS, type TrackOptions } from "./trackBuilders";

export const FULL_CAPABILITIES: StoreCapabilities = {
  sampleTypes: SAMPLE_TYPES,
  maxRoutePointCount: null,
  unsupportedDetails: [],
};

/** Seconds from START_MS. */
export function buildTimeRange(startSec: number, endSec: number): TimeRange {
  return { startMs: START_MS + startSec * 1000, endMs: START_MS + endSec * 1000 };
}

export interface SeriesOptions {
  count?: number;
  startSec?: number;
  intervalSec?: number;
  /** 0 gives readings; `intervalSec` gives adjoining amounts. */
  durationSec?: number;
}

/** By default a reading every 5 s for 600 s. `value` is a constant or a function of seconds. */
export function buildSeries(
  value: number | ((elapsedSec: number) => number),
  { count = 120, startSec = 0, intervalSec = 5, durationSec = 0 }: SeriesOptions = {},
): SampleSeries {
  const seconds = Float64Array.from(
    { length: count },
    (_, index) => startSec + index * intervalSec,
  );
  return {
    startMs: seconds.map((second) => START_MS + second * 1000),
    endMs: seconds.map((second) => START_MS + (second + durationSec) * 1000),
    values: seconds.map((second) => (typeof value === "number" ? value : value(second))),
  };
}

/** By default 120 adjoining samples of 5 s. */
export function buildAmounts(value: Parameters<typeof buildSeries>[0], count = 120): SampleSeries {
  return buildSeries(value, { count, durationSec: 5 });
}

export function sumValues(series: SampleSeries | undefined): number {
  return series?.values.reduce((sum, value) => sum + value, 0) ?? 0;
}

/** By default a run of 600 s from START_MS, without totals. */
export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    ...buildTimeRange(0, 600),
    uuid: "original",
    sourceName: "Watch",
    activityType: "run",
    sport: overrides.activityType ?? "run",
    isIndoor: false,
    pauses: [],
    laps: [],
    distanceM: null,
    energyKcal: null,
    elevationGainM: null,
    storeAttributes: {},
    repairJobId: null,
    originalUuid: null,
    ...overrides,
  };
}

export interface RecordingOptions extends Partial<Workout> {
  route?: Track | null;
  samples?: WorkoutSamples;
}

/** By default 120 heart-rate readings, 120 kcal and no route. Totals follow the samples. */
export function buildRecording({
  route = null,
  samples = { heartRate: buildSeries(140), energy: buildAmounts(1) },
  ...workout
}: RecordingOptions = {}): WorkoutRecording {
  const distanceM = sumValues(samples.distance) || null;
  const energyKcal = sumValues(samples.energy) || null;
  return { workout: buildWorkout({ distanceM, energyKcal, ...workout }), route, samples };
}

/** Covers the default workout: 601 points over 1,800 m. */
export function buildWorkoutTrack(options: TrackOptions = {}): Track {
  return buildTrack({ recordCount: 601, ...options });
}

/** Returns what a store that changes nothing would read back. */
export function convertToRecording({
  route,
  samples,
  ...attributes
}: WorkoutDraft): WorkoutRecording {
  return {
    workout: { ...attributes, uuid: "replacement", sourceName: "Routemend" },
    route,
    samples,
  };
}

export interface PlanOptions extends Partial<Omit<RepairOptions, "mode" | "metricSources">> {
  track?: Track;
  fileActivityType?: ActivityType;
  recording?: WorkoutRecording;
  metricSources?: Partial<MetricSources>;
  capabilities?: Partial<StoreCapabilities>;
}

/** Runs buildRepairPlan with the mode's default options. */
export function buildPlan(
  mode: RepairMode,
  { track, fileActivityType, recording, metricSources, capabilities, ...options }: PlanOptions,
): Promise<RepairPlan> {
  const defaults = createDefaultOptions(mode);
  const activityType = fileActivityType ?? recording?.workout.activityType ?? "run";
  const input = {
    repairJobId: "job",
    file: track ? { track, activityType } : null,
    recording: recording ?? null,
    options: {
      ...defaults,
      ...options,
      metricSources: { ...defaults.metricSources, ...metricSources },
    },
    capabilities: { ...FULL_CAPABILITIES, ...capabilities },
  };
  return buildRepairPlan(input, task);
}

export async function buildReadyPlan(mode: RepairMode, options: PlanOptions): Promise<ReadyRepair> {
  const plan = await buildPlan(mode, options);
  if (plan.status === "blocked") throw new Error(`The ${mode} plan is blocked: ${plan.blocker}.`);
  return plan;
}
