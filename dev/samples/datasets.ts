import times from "lodash/times";

import { toLazyRecording, type LazyRecording } from "../health/workoutTable";
import { createEdgeCaseFiles, createThirtyHourWorkout } from "./edgeCases";
import { createBrokenFile, createIntactFile } from "./files";
import { createRandomActivity, createWorkoutHistory } from "./history";
import {
  createBrokenRunPair,
  createIndoorRidePair,
  createPlannedRoutePair,
  type SamplePair,
} from "./pairs";
import { DEVICES, generateTrack } from "./recording";
import { createSampleFile, type SampleFile } from "./sampleFile";
import { createPausedHike, createSpikedRun } from "./workouts";

export const DATASET_NAMES = ["samples", "fresh", "large", "edge"] as const;
export type DatasetName = (typeof DATASET_NAMES)[number];

interface Dataset {
  /** In import order. */
  createFiles(todayMs: number): Promise<SampleFile[]>;
  createWorkouts(todayMs: number): Promise<LazyRecording[]>;
}

const LARGE_FILE_COUNT = 1000;
const LARGE_WORKOUT_COUNT = 2000;
/** Short, sparse tracks keep the import of LARGE_FILE_COUNT files brief. */
const SHORT_TRACK_DURATION_SEC = 1200;

function createPairs(todayMs: number): Promise<SamplePair[]> {
  const factories = [createPlannedRoutePair, createBrokenRunPair, createIndoorRidePair];
  return Promise.all(factories.map((createPair) => createPair(todayMs)));
}

async function createSampleFiles(todayMs: number): Promise<SampleFile[]> {
  const [plannedRoute, ...recentFiles] = (await createPairs(todayMs)).map(({ file }) => file);
  return [
    plannedRoute,
    await createIntactFile(todayMs),
    await createBrokenFile(todayMs),
    ...recentFiles,
  ];
}

async function createSampleWorkouts(todayMs: number): Promise<LazyRecording[]> {
  const recentRecordings = [
    ...(await createPairs(todayMs)).map(({ recording }) => recording),
    await createSpikedRun(todayMs),
    await createPausedHike(todayMs),
  ];
  return [
    ...recentRecordings.map(toLazyRecording),
    ...createWorkoutHistory(todayMs, { count: 75, firstDaysAgo: 9, spacingDays: 1.7 }),
  ];
}

function createShortFile(todayMs: number, daysAgo: number): Promise<SampleFile> {
  const activity = createRandomActivity(5000 + daysAgo, todayMs, daysAgo);
  const distanceM = (activity.distanceM / activity.durationSec) * SHORT_TRACK_DURATION_SEC;
  const track = generateTrack(
    { ...activity, distanceM, durationSec: SHORT_TRACK_DURATION_SEC },
    { ...DEVICES.phone, intervalSec: 10 },
  );
  return createSampleFile(`Commute ${daysAgo}`, activity.activityType, track);
}

export const DATASETS: Record<DatasetName, Dataset> = {
  samples: { createFiles: createSampleFiles, createWorkouts: createSampleWorkouts },
  // Installing the app does not empty the phone's health store.
  fresh: { createFiles: async () => [], createWorkouts: createSampleWorkouts },
  large: {
    createFiles: (todayMs) =>
      Promise.all(
        times(LARGE_FILE_COUNT, (index) => createShortFile(todayMs, LARGE_FILE_COUNT - index)),
      ),
    createWorkouts: async (todayMs) =>
      createWorkoutHistory(todayMs, {
        count: LARGE_WORKOUT_COUNT,
        firstDaysAgo: 1,
        spacingDays: 1,
      }),
  },
  edge: {
    createFiles: createEdgeCaseFiles,
    createWorkouts: async (todayMs) => [toLazyRecording(await createThirtyHourWorkout(todayMs))],
  },
};
