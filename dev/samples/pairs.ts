import { sliceTrack } from "@/lib/track/selection";
import type { WorkoutRecording } from "@/lib/workout/model";

import type { ActivitySpec } from "./activity";
import { getStartMs } from "./dates";
import { addSpike, removePositions, removeTimes } from "./faults";
import { DEVICES, generateTrack } from "./recording";
import { createSampleFile, type SampleFile } from "./sampleFile";
import { createSampleRecording } from "./sampleRecording";

/** A file and the watch workout of the same activity. */
export interface SamplePair {
  file: SampleFile;
  recording: WorkoutRecording;
}

/** The trainer's clock is this far ahead of the watch's; the correct offset is its negation. */
const TRAINER_CLOCK_ERROR_SEC = 47;

/** "Hill repeats": a trainer file with power and cadence, and a watch ride with no route. */
export async function createIndoorRidePair(
  todayMs: number,
  clockErrorSec: number = TRAINER_CLOCK_ERROR_SEC,
): Promise<SamplePair> {
  const ride: ActivitySpec = {
    seed: 48,
    activityType: "ride",
    shape: "loop",
    startMs: getStartMs(todayMs, 1, "18:32:10"),
    durationSec: 3540,
    distanceM: 29_400,
    streetFraction: 0.1,
    reliefM: 110,
    intervalCount: 5,
  };
  const trainerRide = { ...ride, startMs: ride.startMs + clockErrorSec * 1000 };
  return {
    file: await createSampleFile(
      "Hill repeats",
      "ride",
      generateTrack(trainerRide, DEVICES.indoorTrainer),
    ),
    recording: await createSampleRecording(
      { activityType: "ride", track: generateTrack(ride, DEVICES.watch) },
      { hasRoute: false, uuid: "indoor-ride" },
    ),
  };
}

/** "Harbour loop": a phone's clean file, and a watch run with a dropout and two spikes. */
export async function createBrokenRunPair(todayMs: number): Promise<SamplePair> {
  const run: ActivitySpec = {
    seed: 24,
    activityType: "run",
    shape: "loop",
    startMs: getStartMs(todayMs, 2, "07:02:41"),
    durationSec: 2964,
    distanceM: 9900,
    streetFraction: 0.4,
    reliefM: 45,
  };
  const phoneTrack = sliceTrack(generateTrack(run, DEVICES.phone), {
    startIndex: 2,
    endIndex: 1481,
  });
  let watchTrack = generateTrack(run, DEVICES.runningWatch);
  watchTrack = removePositions(watchTrack, { startIndex: 708, endIndex: 1113 });
  watchTrack = addSpike(watchTrack, { startIndex: 1652, endIndex: 1654 }, { x: 210, y: 290 });
  watchTrack = addSpike(watchTrack, { startIndex: 2410, endIndex: 2411 }, { x: -120, y: -150 });
  return {
    file: await createSampleFile("Harbour loop", "run", phoneTrack),
    recording: await createSampleRecording(
      { activityType: "run", track: watchTrack },
      { hasRoute: true, uuid: "broken-run" },
    ),
  };
}

/** "River path": a planned route without times, and a watch run along it that has no route. */
export async function createPlannedRoutePair(todayMs: number): Promise<SamplePair> {
  const run: ActivitySpec = {
    seed: 37,
    activityType: "run",
    shape: "outAndBack",
    startMs: getStartMs(todayMs, 8, "12:14:05"),
    durationSec: 2520,
    distanceM: 8050,
    streetFraction: 0.15,
    reliefM: 20,
  };
  const plannedTrack = removeTimes(generateTrack(run, DEVICES.routePlanner));
  const recording = await createSampleRecording(
    { activityType: "run", track: generateTrack(run, DEVICES.watch) },
    { hasRoute: true, uuid: "routeless-run" },
  );
  return {
    file: await createSampleFile("River path", "run", plannedTrack),
    recording: { ...recording, route: null },
  };
}
