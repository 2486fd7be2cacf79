import { joinHeartRate } from "@/lib/workout/joinHeartRate";
import { task } from "@test/task";
import { buildTrack } from "@test/trackBuilders";
import { buildSeries } from "@test/workoutBuilders";

const heartRate = buildSeries((elapsedSec) => 100 + elapsedSec, { count: 3 });

test("gives each point the nearest reading", async () => {
  const track = await joinHeartRate(buildTrack({ elapsedSec: [-2, 2, 3, 12] }), heartRate, task);
  expect([...track.heartRate]).toEqual([100, 100, 105, 110]);
});

test("leaves a point far from any reading without heart rate", async () => {
  const track = await joinHeartRate(buildTrack({ elapsedSec: [-60, 60, NaN] }), heartRate, task);
  expect([...track.heartRate]).toEqual([NaN, NaN, NaN]);
});
