import type { WorkoutRecording } from "@/lib/workout/model";

import type { ActivitySpec } from "./activity";
import { getStartMs } from "./dates";
import { addSpike, insertPause } from "./faults";
import { DEVICES, generateTrack } from "./recording";
import { createSampleRecording } from "./sampleRecording";

/** A run with three spikes and no matching file. */
export function createSpikedRun(todayMs: number): Promise<WorkoutRecording> {
  const run: ActivitySpec = {
    seed: 83,
    activityType: "run",
    shape: "loop",
    startMs: getStartMs(todayMs, 3, "17:48:27"),
    durationSec: 1985,
    distanceM: 6900,
    streetFraction: 0.6,
    reliefM: 25,
    intervalCount: 6,
  };
  let track = generateTrack(run, DEVICES.runningWatch);
  track = addSpike(track, { startIndex: 312, endIndex: 313 }, { x: 130, y: -200 });
  track = addSpike(track, { startIndex: 940, endIndex: 944 }, { x: -250, y: 180 });
  track = addSpike(track, { startIndex: 1511, endIndex: 1512 }, { x: 110, y: 100 });
  return createSampleRecording(
    { activityType: "run", track },
    { hasRoute: true, uuid: "spiked-run" },
  );
}

/** An intact hike with two pauses. */
export async function createPausedHike(todayMs: number): Promise<WorkoutRecording> {
  const hike: ActivitySpec = {
    seed: 68,
    activityType: "walk",
    shape: "loop",
    startMs: getStartMs(todayMs, 5, "10:05:33"),
    durationSec: 8700,
    distanceM: 10_400,
    streetFraction: 0,
    reliefM: 280,
  };
  const movingTrack = generateTrack(hike, { ...DEVICES.watch, intervalSec: 3 });
  const track = insertPause(insertPause(movingTrack, 1050, 540), 1900, 1380);
  const pauses = track.segmentStartIndexes
    .slice(1)
    .map((index) => ({ startMs: track.timeMs[index - 1] + 1000, endMs: track.timeMs[index] }));
  const recording = await createSampleRecording(
    { activityType: "walk", track },
    { hasRoute: true, uuid: "paused-hike" },
  );
  return { ...recording, workout: { ...recording.workout, sport: "hike", pauses } };
}
