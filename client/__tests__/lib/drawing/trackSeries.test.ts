import { buildChartRows } from "@/lib/drawing/chartRows";
import { buildSampleSeries, findNearestPoint } from "@/lib/drawing/chartSeries";
import { BUCKET_COUNT } from "@/lib/drawing/downsample";
import { buildTrackSeries } from "@/lib/drawing/trackSeries";
import { task } from "@test/task";
import { buildTrack, type TrackOptions } from "@test/trackBuilders";

function buildRunSeries(options: TrackOptions) {
  return buildTrackSeries(buildTrack(options), "run", task);
}

describe("downsampling", () => {
  const options = { recordCount: 50_000, power: (index: number) => (index === 31_337 ? 900 : 200) };

  test("keeps a one-record peak with its record index", async () => {
    const { power } = await buildRunSeries(options);
    expect(power!.lines.flat()).toContainEqual({ x: 31_337, value: 900, recordIndex: 31_337 });
  });

  test("averages noise between peaks", async () => {
    const { power } = await buildRunSeries({
      recordCount: 15_001,
      power: (index) => (index % 2 ? 100 : 300),
    });
    expect(findNearestPoint(power!, 7500).value).toBe(200);
  });

  test("bounds the number of points", async () => {
    const { power } = await buildRunSeries(options);
    expect(power!.lines.flat().length).toBeLessThanOrEqual(2 * (BUCKET_COUNT + 1));
  });

  test("breaks the line at a gap", async () => {
    const { power } = await buildRunSeries({ elapsedSec: [0, 1, 2, 62, 63], power: 200 });
    expect(power!.lines.map((line) => line.map(({ x }) => x))).toEqual([
      [0, 1, 2],
      [62, 63],
    ]);
  });

  test("connects a recording with one record per minute", async () => {
    const { power } = await buildRunSeries({ intervalSec: 60, power: 200 });
    expect(power!.lines).toHaveLength(1);
  });

  test("orders backwards timestamps by time", async () => {
    const { power } = await buildRunSeries({ elapsedSec: [0, 2, 1, 3], power: 200 });
    expect(power!.lines.flat().map(({ recordIndex }) => recordIndex)).toEqual([0, 2, 1, 3]);
  });
});

describe("speed", () => {
  test("smooths position jitter", async () => {
    const { speed } = await buildRunSeries({ northM: (index) => 3 * index + (index % 2) });
    expect(speed!.minValue).toBeCloseTo(3, 0);
    expect(speed!.maxValue).toBeCloseTo(3, 0);
  });

  test("a constant speed is flat despite rounding error", async () => {
    const { speed } = await buildRunSeries({});
    expect(speed!.minValue).toBe(speed!.maxValue);
  });

  test("ignores a jump", async () => {
    const { speed } = await buildRunSeries({ eastM: (index) => (index < 50 ? 0 : 5000) });
    expect(speed!.maxValue).toBeCloseTo(3);
  });

  test("uses the recorded distance without positions", async () => {
    const { speed } = await buildRunSeries({
      latitude: NaN,
      recordedDistanceM: (index) => 4 * index,
    });
    expect(speed!.maxValue).toBeCloseTo(4);
  });

  test("pace is in seconds per meter", async () => {
    expect((await buildRunSeries({ speedMps: 4 })).pace!.minValue).toBeCloseTo(0.25);
  });

  test("a stop does not stretch the pace axis", async () => {
    const { pace } = await buildRunSeries({
      recordCount: 600,
      northM: (index) => 4 * Math.min(index, 500),
    });
    expect(pace!.maxValue).toBeCloseTo(0.45);
  });
});

test("a one-foot cadence is doubled", async () => {
  expect((await buildRunSeries({ cadence: 85 })).cadence!.maxValue).toBe(170);
});

test("a track without times has a distance axis", async () => {
  const { elevation } = await buildRunSeries({ timeMs: NaN, elevationM: 400 });
  expect(elevation!.axis).toEqual({ kind: "distance", length: expect.closeTo(297) });
});

test.each([0, 1])("a track of %i records has no series", async (recordCount) => {
  const series = await buildRunSeries({ recordCount, power: 200 });
  expect(Object.values(series).filter(Boolean)).toEqual([]);
});

describe("samples", () => {
  const startMs = Float64Array.of(0, 15_000, 20_000, 99_000);
  const samples = { startMs, endMs: startMs, values: Float64Array.of(90, 120, 150, 200) };
  const buildSeries = async () =>
    (await buildSampleSeries(samples, { startMs: 10_000, endMs: 30_000 }, task))!;

  test("only samples within the time range are charted", async () => {
    expect((await buildSeries()).lines.flat().map(({ value }) => value)).toEqual([120, 150]);
  });

  test("the nearest point carries its sample index", async () => {
    expect(findNearestPoint(await buildSeries(), 9).recordIndex).toBe(2);
  });

  test("inverted rows put the smallest value at the top and span the axis", async () => {
    expect(buildChartRows(await buildSeries(), true)).toEqual([
      { x: 0, height: null },
      { x: 5, height: 1 },
      { x: 10, height: 0 },
      { x: 10, height: null },
      { x: 20, height: null },
    ]);
  });
});
