import { waitFor } from "@testing-library/react-native";

import { readActivityFile } from "@/lib/formats/readActivityFile";
import type { Track } from "@/lib/track/model";
import type { WorkoutRecording } from "@/lib/workout/model";
import type { TestServices } from "./createTestServices";
import { DAY_MS, listWrittenWorkouts } from "./serviceFixtures";
import { task } from "./task";
import { displacePoints, removeRecords, START_MS } from "./trackBuilders";
import { buildRecording, buildWorkoutTrack } from "./workoutBuilders";

/** 1.80 km in 10 minutes, with a spike at 1:40 and another at 6:40. */
export function buildSpikedTrack(): Track {
  return [100, 400].reduce(
    (track, index) => displacePoints(track, { startIndex: index, endIndex: index + 1 }, 300),
    buildWorkoutTrack(),
  );
}

/** 1.80 km in 10 minutes, with no point for the 60 s from 3:20. */
export function buildDropoutTrack(): Track {
  return removeRecords(buildWorkoutTrack(), { startIndex: 201, endIndex: 260 });
}

/** Two segments of 300 and 301 points. */
export function buildTwoSegmentTrack(): Track {
  return buildWorkoutTrack({ segmentStartIndexes: [0, 300] });
}

/** Adds a 10-minute run `daysAgo` before START_MS. `sourceName` identifies its row. */
export function addPastWorkout(
  services: TestServices,
  sourceName: string,
  { daysAgo = 0, hasRoute = false } = {},
): Promise<void> {
  const startMs = START_MS - daysAgo * DAY_MS;
  return services.healthStore.addRecording(
    buildRecording({
      uuid: sourceName,
      sourceName,
      startMs,
      endMs: startMs + 600_000,
      route: hasRoute ? buildWorkoutTrack({ startMs }) : null,
      samples: {},
    }),
  );
}

/** Asserts that the app wrote exactly one workout, and returns it. */
export async function getWrittenRecording(services: TestServices): Promise<WorkoutRecording> {
  const workouts = listWrittenWorkouts(services);
  expect(workouts).toHaveLength(1);
  return (await services.healthStore.getStoredRecording(workouts[0].uuid))!;
}

/** Waits until one file has reached the share sheet, and parses it. */
export async function readSharedTrack({ fileAccess }: TestServices): Promise<Track> {
  await waitFor(() => expect(fileAccess.sharedFiles).toHaveLength(1));
  return (await readActivityFile(fileAccess.sharedFiles[0].bytes, task)).track;
}

/** A promise that stays pending until the test calls `resolve`. */
export function createDeferred(): { promise: Promise<void>; resolve: () => void } {
  let resolve!: () => void;
  const promise = new Promise<void>((resolvePromise) => (resolve = resolvePromise));
  return { promise, resolve };
}
