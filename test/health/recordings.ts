import type { Track } from "@/lib/track/model";
import {
  SAMPLE_TYPES,
  type SampleSeries,
  type Workout,
  type WorkoutDraft,
  type WorkoutRecording,
} from "@/lib/workout/model";
import type { HealthStore } from "@/services/health/healthStore";

import { task } from "../task";
import { buildTrack, START_MS } from "../trackBuilders";

export function getTimeMs(elapsedSec: number) {
  return START_MS + elapsedSec * 1000;
}

export function createRange(startSec: number, endSec: number) {
  return { startMs: getTimeMs(startSec), endMs: getTimeMs(endSec) };
}

/** Returns a (startMs, endMs, value) triple. */
export function createSample(startSec: number, endSec: number, value: number) {
  return [getTimeMs(startSec), getTimeMs(endSec), value];
}

export function createSeries(samples: number[][]): SampleSeries {
  const [startMs, endMs, values] = [0, 1, 2].map((column) =>
    Float64Array.from(samples, (sample) => sample[column]),
  );
  return { startMs, endMs, values };
}

export function listSamples(series: SampleSeries | null) {
  return Array.from(series?.values ?? [], (value, index) => [
    series!.startMs[index],
    series!.endMs[index],
    value,
  ]);
}

export function listPoints({ timeMs, latitude, longitude, elevationM }: Track) {
  return Array.from(timeMs, (_, index) => ({
    timeMs: timeMs[index],
    latitude: latitude[index],
    longitude: longitude[index],
    elevationM: elevationM[index],
  }));
}

/** A ten-minute run with a pause and two laps, in types that every store takes. */
export function createRun(overrides: Partial<Workout> = {}): WorkoutRecording {
  return {
    workout: {
      ...createRange(0, 600),
      uuid: "",
      sourceName: "Watch",
      repairJobId: null,
      originalUuid: null,
      activityType: "run",
      sport: "run",
      isIndoor: false,
      pauses: [createRange(200, 260)],
      laps: [createRange(0, 300), createRange(300, 600)],
      distanceM: 1620,
      energyKcal: 110.5,
      elevationGainM: null,
      storeAttributes: null,
      ...overrides,
    },
    route: buildTrack({ elapsedSec: [0, 100.001, 300, 599.999], elevationM: [410, NaN, 0, -2.5] }),
    samples: {
      distance: createSeries([createSample(0, 200, 600), createSample(260, 600, 1020)]),
      energy: createSeries([createSample(0, 200, 40.25), createSample(260, 600, 70.25)]),
      steps: createSeries([createSample(0, 200, 560)]),
      heartRate: createSeries([
        createSample(0, 0, 101),
        createSample(300.5, 300.5, 150),
        createSample(600, 600, 162),
      ]),
      power: createSeries([createSample(10, 10, 0), createSample(11, 11, 245.5)]),
    },
  };
}

export function createBareRun(overrides: Partial<Workout> = {}): WorkoutRecording {
  const emptyFields = { pauses: [], laps: [], distanceM: null, energyKcal: null };
  return { ...createRun({ ...emptyFields, ...overrides }), route: null, samples: {} };
}

/** An unchanged copy of `recording`, unless `overrides` change it. */
export function createDraft(
  { workout, route, samples }: WorkoutRecording = createRun(),
  overrides: Partial<WorkoutDraft> = {},
): WorkoutDraft {
  const { uuid, sourceName, ...attributes } = workout;
  return {
    ...attributes,
    route,
    samples,
    repairJobId: "job-1",
    originalUuid: uuid || null,
    ...overrides,
  };
}

export async function writeDraft(store: HealthStore, draft: WorkoutDraft) {
  await store.requestWrite(draft);
  return store.saveWorkout(draft, task);
}

export async function readRecording(store: HealthStore, uuid: string): Promise<WorkoutRecording> {
  const workout = (await store.getWorkout(uuid))!;
  const route = await store.getRoute(uuid, task);
  const samples: WorkoutRecording["samples"] = {};
  for (const type of SAMPLE_TYPES) {
    const series = await store.getSamples(uuid, type, task);
    if (series) samples[type] = series;
  }
  return { workout, route: route.status === "available" ? route.track : null, samples };
}

/** Reads a watch workout, writes a copy of it, and returns the copy's uuid. */
export async function copyWorkout(
  store: HealthStore,
  uuid: string,
  overrides?: Partial<WorkoutDraft>,
) {
  return writeDraft(store, createDraft(await readRecording(store, uuid), overrides));
}
