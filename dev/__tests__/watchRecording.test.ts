import type { Track } from "@/lib/track/model";
import { createWatchRecording } from "@dev/watchRecording";
import { buildTrack, START_MS } from "@test/trackBuilders";

const ONE_MINUTE = { recordCount: 61, intervalSec: 1, speedMps: 3 };

function createRide(track: Track, hasRoute = true) {
  return createWatchRecording({ activityType: "ride", track }, { hasRoute });
}

it("takes its bounds and distance from the track, and 10 kcal per minute", async () => {
  const { workout } = await createRide(buildTrack(ONE_MINUTE));
  expect(workout).toMatchObject({
    startMs: START_MS,
    endMs: START_MS + 60_000,
    distanceM: expect.closeTo(180, 1),
    energyKcal: expect.closeTo(10),
  });
});

it("has no route and no distance when hasRoute is false", async () => {
  const recording = await createRide(buildTrack({ ...ONE_MINUTE, heartRate: 140 }), false);
  expect(recording).toMatchObject({ route: null, workout: { distanceM: null } });
  expect(Object.keys(recording.samples)).toEqual(["heartRate", "energy"]);
});

it("uses the recorded distance of a file without positions", async () => {
  const track = buildTrack({ latitude: NaN, longitude: NaN, recordedDistanceM: [0, 8, 17] });
  expect(await createRide(track)).toMatchObject({ route: null, workout: { distanceM: 17 } });
});

it("rejects a file without timestamps", async () => {
  await expect(createRide(buildTrack({ timeMs: NaN }))).rejects.toThrow(
    "no record with a timestamp",
  );
});
