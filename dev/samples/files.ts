import type { ActivitySpec } from "./activity";
import { getStartMs } from "./dates";
import { addSpike, insertPause, removeRecords } from "./faults";
import { DEVICES, generateTrack } from "./recording";
import { createSampleFile, type SampleFile } from "./sampleFile";

/** "Ridge trail": three segments, one spike and one dropout. */
export async function createBrokenFile(todayMs: number): Promise<SampleFile> {
  const run: ActivitySpec = {
    seed: 60,
    activityType: "run",
    shape: "loop",
    startMs: getStartMs(todayMs, 4, "09:41:18"),
    durationSec: 4380,
    distanceM: 12_800,
    streetFraction: 0,
    reliefM: 190,
  };
  let track = generateTrack(run, DEVICES.runningWatch);
  track = addSpike(track, { startIndex: 1130, endIndex: 1132 }, { x: -330, y: 260 });
  track = insertPause(insertPause(track, 1720, 210), 3550, 95);
  track = await removeRecords(track, { startIndex: 2380, endIndex: 2790 });
  return createSampleFile("Ridge trail", "run", track);
}

/** "Club ride": every sensor and no fault. */
export function createIntactFile(todayMs: number): Promise<SampleFile> {
  const ride: ActivitySpec = {
    seed: 64,
    activityType: "ride",
    shape: "loop",
    startMs: getStartMs(todayMs, 6, "08:30:52"),
    durationSec: 6120,
    distanceM: 47_100,
    streetFraction: 0,
    reliefM: 120,
  };
  return createSampleFile("Club ride", "ride", generateTrack(ride, DEVICES.bikeComputer));
}
