import { analyzeTrack } from "@/lib/track/analyzeTrack";
import type { ActivityType } from "@/lib/track/model";
import { computeStatistics } from "@/lib/track/statistics";
import { task } from "@test/task";
import { buildTrack, START_MS, type TrackOptions } from "@test/trackBuilders";

function computeFor(options: TrackOptions, activityType: ActivityType = "run") {
  return computeStatistics(buildTrack(options), activityType, task);
}

const TWO_SEGMENTS = {
  elapsedSec: [0, 4, 8, 900, 904],
  northM: [0, 10, 20, 700, 715],
  segmentStartIndexes: [0, 3],
};

describe("distance", () => {
  test("excludes the step between segments", async () => {
    expect((await computeFor(TWO_SEGMENTS)).distanceM).toBeCloseTo(35);
  });

  test("bridges a record without a position", async () => {
    expect(await computeFor({ northM: [0, NaN, 6] })).toMatchObject({
      pointCount: 2,
      distanceM: expect.closeTo(6),
    });
  });

  test("takes the short way across the antimeridian", async () => {
    const statistics = await computeFor({ latitude: 0, longitude: [179.9999, -179.9999] });
    expect(statistics.distanceM).toBeCloseTo(22.24, 1);
  });

  test("is the recorded distance without positions, across a reset", async () => {
    const statistics = await computeFor({ northM: NaN, recordedDistanceM: [100, 110, 0, 8] });
    expect(statistics).toMatchObject({ pointCount: 0, distanceM: 18 });
  });

  test("is listed for each segment", async () => {
    const { segments } = await analyzeTrack(buildTrack(TWO_SEGMENTS), "run", task);
    expect(segments[1]).toEqual({
      index: 1,
      startIndex: 3,
      endIndex: 5,
      pointCount: 2,
      distanceM: expect.closeTo(15),
      timeRange: { startMs: START_MS + 900_000, endMs: START_MS + 904_000 },
    });
  });
});

describe("time", () => {
  test("ranges from the minimum to the maximum timestamp", async () => {
    const { timeRange } = await computeFor({ elapsedSec: [5, 0, 9, 7] });
    expect(timeRange).toEqual({ startMs: START_MS, endMs: START_MS + 9000 });
  });

  test("is null without timestamps", async () => {
    expect(await computeFor({ elapsedSec: NaN })).toMatchObject({
      timeRange: null,
      movingTimeSec: null,
    });
  });

  test.each<[string, TrackOptions, number]>([
    ["excludes the interval between segments", TWO_SEGMENTS, 12],
    ["excludes a pause", { elapsedSec: [0, 1, 2, 302, 303] }, 3],
    [
      "excludes jitter at a stop",
      { recordCount: 101, northM: (index) => Math.min(index, 50) * 3 + (index % 2) },
      50,
    ],
    [
      "includes repeated positions",
      { recordCount: 101, northM: (index) => (index - (index % 2)) * 3 },
      100,
    ],
    ["includes a slow climb", { recordCount: 101, speedMps: 0.3 }, 100],
  ])("spent moving %s", async (_, options, expectedSec) => {
    expect((await computeFor(options)).movingTimeSec).toBe(expectedSec);
  });
});

describe("elevation gain", () => {
  test.each<[string, TrackOptions, number | null]>([
    ["is null without elevations", {}, null],
    [
      "ignores oscillation on level ground",
      { intervalSec: 3, elevationM: (index) => 400 + 2 * (index % 2) },
      0,
    ],
    ["excludes the change between segments", { ...TWO_SEGMENTS, elevationM: [5, 5, 5, 90, 90] }, 0],
    [
      "counts every climb of a sparse route",
      { speedMps: 500, elevationM: [0, 40, NaN, 10, 60] },
      90,
    ],
  ])("%s", async (_, options, expectedM) => {
    expect((await computeFor(options)).elevationGainM).toBe(expectedM);
  });

  test.each([0, 1, 5])("of a 200 m climb with %d m of noise is within 5%%", async (noiseM) => {
    const elevationM = (index: number) => index / 10 + noiseM * Math.sin(index * index);
    const { elevationGainM } = await computeFor({ recordCount: 2001, elevationM });
    expect(Math.abs(elevationGainM! - 200)).toBeLessThan(10);
  });
});

describe("averages", () => {
  test("weight a reading by its interval", async () => {
    const statistics = await computeFor({
      elapsedSec: [0, 1, 2, 3, 9],
      heartRate: [100, 100, 100, 100, 150],
    });
    expect(statistics.averageHeartRate).toBe(130);
  });

  test("give a pause no weight", async () => {
    const statistics = await computeFor({
      elapsedSec: [0, 1, 2, 600],
      heartRate: [150, 150, 150, 70],
    });
    expect(statistics.averageHeartRate).toBe(130);
  });

  test("include 0 W", async () => {
    expect(await computeFor({ power: [0, 150, 300] })).toMatchObject({
      averagePowerW: 150,
      powerCount: 3,
    });
  });

  test("exclude coasting from cadence", async () => {
    expect(await computeFor({ cadence: [0, 80, 90] }, "ride")).toMatchObject({
      averageCadence: 85,
      cadenceCount: 3,
    });
  });

  test.each<[ActivityType, number, number, number]>([
    ["run", 3, 86, 172],
    ["run", 3, 172, 172],
    ["run", 6, 100, 200],
    ["run", 1.3, 76, 152],
    ["run", 1.4, 108, 108],
    ["walk", 1.4, 54, 108],
    ["walk", 1.4, 108, 108],
    ["walk", 0.7, 75, 75],
    ["ride", 8, 60, 60],
  ])(
    "read the cadence of a %s at %d m/s, recorded as %d, as %d",
    async (activityType, speedMps, cadence, expected) => {
      expect((await computeFor({ speedMps, cadence }, activityType)).averageCadence).toBe(expected);
    },
  );
});
