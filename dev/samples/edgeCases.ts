import type { Track } from "@/lib/track/model";
import { sliceTrack } from "@/lib/track/selection";
import type { WorkoutRecording } from "@/lib/workout/model";

import type { ActivitySpec } from "./activity";
import { getStartMs } from "./dates";
import { createRandomActivity } from "./history";
import { DEVICES, generateTrack } from "./recording";
import { createSampleFile, type SampleFile } from "./sampleFile";
import { createSampleRecording } from "./sampleRecording";

const UNUSUAL_NAMES = [
  "Sunday long run along the canal, over the old railway viaduct and back through the botanic gardens",
  "Donaudampfschifffahrtsgesellschaftskapitänsgedächtnislauf",
  "皇居ランニング 朝の二周",
  "جولة الصباح على الكورنيش",
  "Пробежка вдоль Невы 🏃‍♀️ <5 & 'быстро'>",
];
const GAP_COUNT = 10_000;
/** Above the 10 s limit, so that every step is a gap. */
const SPARSE_INTERVAL_SEC = 11;

function createLongRide(todayMs: number, daysAgo: number, durationSec: number): ActivitySpec {
  return {
    seed: 80 + daysAgo,
    activityType: "ride",
    shape: "loop",
    startMs: getStartMs(todayMs, daysAgo, "05:00"),
    durationSec,
    distanceM: durationSec * 5.7,
    streetFraction: 0,
    reliefM: 110,
  };
}

function generateThirtyHourTrack(todayMs: number): Track {
  const ride = createLongRide(todayMs, 3, 30 * 3600);
  return generateTrack(ride, { ...DEVICES.bikeComputer, intervalSec: 3 });
}

export async function createEdgeCaseFiles(todayMs: number): Promise<SampleFile[]> {
  const sparseTrack = generateTrack(createLongRide(todayMs, 12, GAP_COUNT * SPARSE_INTERVAL_SEC), {
    ...DEVICES.phone,
    intervalSec: SPARSE_INTERVAL_SEC,
  });
  const namedFiles = UNUSUAL_NAMES.map((name, index) => {
    const activity = createRandomActivity(90 + index, todayMs, 4 + index);
    return createSampleFile(name, activity.activityType, generateTrack(activity, DEVICES.phone));
  });
  return Promise.all([
    createSampleFile("Ten thousand gaps", "ride", sparseTrack),
    createSampleFile("One point", "walk", sliceTrack(sparseTrack, { startIndex: 0, endIndex: 1 })),
    createSampleFile("Thirty-hour brevet", "ride", generateThirtyHourTrack(todayMs)),
    ...namedFiles,
  ]);
}

/** The watch workout of "Thirty-hour brevet", from a source with a long name. */
export async function createThirtyHourWorkout(todayMs: number): Promise<WorkoutRecording> {
  const recording = await createSampleRecording(
    { activityType: "ride", track: generateThirtyHourTrack(todayMs) },
    { hasRoute: true, uuid: "thirty-hour-ride" },
  );
  const sourceName = "Александра-Виктория’s Apple Watch Ultra (cycling and swimming)";
  return { ...recording, workout: { ...recording.workout, sourceName } };
}
