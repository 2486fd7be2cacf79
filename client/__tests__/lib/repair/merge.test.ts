import { buildTrack, displacePoints, START_MS } from "@test/trackBuilders";
import {
  buildAmounts,
  buildPlan,
  buildReadyPlan,
  buildRecording,
  buildSeries,
  buildTimeRange,
  buildWorkoutTrack,
  sumValues,
} from "@test/workoutBuilders";

const track = buildWorkoutTrack({ power: 200, heartRate: 99 });
const recording = buildRecording();

describe("merge with full overlap", () => {
  test("has no warnings or notes", async () => {
    expect(await buildReadyPlan("merge", { track, recording })).toMatchObject({
      warnings: [],
      notes: [],
    });
  });

  test("takes route, distance and power from the file", async () => {
    const { after } = await buildReadyPlan("merge", { track, recording });
    expect(after).toMatchObject({
      routePointCount: 601,
      distanceM: expect.closeTo(1800),
      sampleCounts: { power: 601 },
    });
  });

  test("copies heart rate and energy unchanged", async () => {
    const { draft } = await buildReadyPlan("merge", { track, recording });
    expect(draft).toMatchObject({ energyKcal: 120, samples: recording.samples });
  });

  test("keeps the original's sport, laps, pauses and store attributes", async () => {
    const attributes = {
      sport: "hike" as const,
      laps: [buildTimeRange(0, 300)],
      pauses: [buildTimeRange(10, 20)],
      elevationGainM: 42,
      storeAttributes: { timeZone: "Europe/Zurich" },
    };
    const { draft } = await buildReadyPlan("merge", {
      track,
      recording: buildRecording(attributes),
    });
    expect(draft).toMatchObject({ ...attributes, originalUuid: "original", repairJobId: "job" });
  });

  test("removes spikes by default and keeps the power recorded during them", async () => {
    const spiked = displacePoints(track, { startIndex: 50, endIndex: 52 }, 900);
    const { after, notes } = await buildReadyPlan("merge", { track: spiked, recording });
    expect(after).toMatchObject({ distanceM: expect.closeTo(1800), sampleCounts: { power: 601 } });
    expect(notes).toEqual([{ code: "removedSpikes", count: 1 }]);
  });

  test("does not count distance across a segment break", async () => {
    const broken = buildWorkoutTrack({ segmentStartIndexes: [0, 300] });
    expect(
      (await buildReadyPlan("merge", { track: broken, recording })).draft.distanceM,
    ).toBeCloseTo(1797);
  });

  test("counts the points that have no time", async () => {
    const partlyTimed = buildWorkoutTrack({ elapsedSec: (index) => (index === 7 ? NaN : index) });
    const { notes } = await buildReadyPlan("merge", { track: partlyTimed, recording });
    expect(notes).toEqual([{ code: "untimedPoints", count: 1 }]);
  });
});

describe("merge times", () => {
  test("clips points to the workout's bounds and counts them", async () => {
    const plan = await buildReadyPlan("merge", { track, recording, offsetSec: -100 });
    expect(plan.draft).toMatchObject({
      ...buildTimeRange(0, 600),
      distanceM: expect.closeTo(1500),
    });
    expect(plan).toMatchObject({ notes: [{ code: "clippedPoints", count: 100 }], warnings: [] });
  });

  test("warns below half overlap", async () => {
    const { warnings } = await buildReadyPlan("merge", { track, recording, offsetSec: 450 });
    expect(warnings).toEqual([{ code: "lowOverlap", overlapFraction: 0.25 }]);
  });

  test("is blocked without overlap", async () => {
    const early = buildWorkoutTrack({ startMs: START_MS - 7_800_000 });
    expect(await buildPlan("merge", { track: early, recording })).toMatchObject({
      blocker: "noOverlap",
      timelines: { overlapFraction: 0 },
    });
  });

  test("adds the time zone shift to the offset", async () => {
    const { timelines } = await buildPlan("merge", {
      track,
      recording,
      timeZoneShiftSec: -7200,
      offsetSec: 5,
    });
    expect(timelines.file).toEqual(buildTimeRange(-7195, -6595));
  });

  test("is blocked for a file without times", async () => {
    expect(
      await buildPlan("merge", { track: buildTrack({ timeMs: NaN }), recording }),
    ).toMatchObject({ blocker: "fileHasNoTimes" });
  });

  test("leaves out the points and distance in a pause", async () => {
    const paused = buildRecording({ pauses: [buildTimeRange(100, 200)] });
    const { after, notes } = await buildReadyPlan("merge", { track, recording: paused });
    expect(after).toMatchObject({ durationSec: 500, distanceM: expect.closeTo(1500) });
    expect(notes).toEqual([{ code: "pausedPoints", count: 99 }]);
  });

  test("counts the active part of a sparse step that spans a pause", async () => {
    const sparse = buildTrack({ recordCount: 21, intervalSec: 30 });
    const paused = buildRecording({ pauses: [buildTimeRange(100, 200)] });
    expect(
      (await buildReadyPlan("merge", { track: sparse, recording: paused })).draft.distanceM,
    ).toBeCloseTo(1500);
  });
});

describe("merge sources", () => {
  test("keeps the watch's power when the file has none", async () => {
    const power = buildSeries(250);
    const { draft } = await buildReadyPlan("merge", {
      track: buildWorkoutTrack(),
      recording: buildRecording({ samples: { power } }),
    });
    expect(draft.samples.power).toEqual(power);
  });

  test("keeps the watch's power when the file has power only outside the workout", async () => {
    const power = buildSeries(250);
    const longTrack = buildTrack({ recordCount: 900, power: (index) => (index > 700 ? 100 : NaN) });
    const { draft } = await buildReadyPlan("merge", {
      track: longTrack,
      recording: buildRecording({ samples: { power } }),
    });
    expect(draft.samples.power).toEqual(power);
  });

  test("takes the file's heart rate when the watch has none, and invents no energy", async () => {
    const { after } = await buildReadyPlan("merge", {
      track,
      recording: buildRecording({ samples: {} }),
    });
    expect(after.sampleCounts).toEqual({ distance: 60, power: 601, heartRate: 601 });
    expect(after.energyKcal).toBeNull();
  });

  test("leaves out a metric whose source is none", async () => {
    const { draft } = await buildReadyPlan("merge", {
      track,
      recording,
      metricSources: { route: "none", energy: "none" },
    });
    expect(draft).toMatchObject({ route: null, energyKcal: null, distanceM: expect.closeTo(1800) });
  });

  test("takes power, cadence and recorded distance from a trainer file", async () => {
    const trainer = buildWorkoutTrack({
      latitude: NaN,
      power: 200,
      cadence: 90,
      recordedDistanceM: (index) => 1000 + 8 * index,
    });
    const { after } = await buildReadyPlan("merge", {
      track: trainer,
      recording: buildRecording({ activityType: "ride" }),
    });
    expect(after).toMatchObject({
      routePointCount: 0,
      distanceM: expect.closeTo(4800),
      sampleCounts: { power: 601, cadence: 601 },
    });
  });

  test.each([85, 170])("replaces the watch's steps by a running cadence of %d", async (cadence) => {
    const stepped = buildRecording({ samples: { steps: buildAmounts(3) } });
    const { draft } = await buildReadyPlan("merge", {
      track: buildWorkoutTrack({ cadence }),
      recording: stepped,
    });
    expect(sumValues(draft.samples.steps)).toBe(1700);
    expect(draft.samples.steps?.values.every(Number.isInteger)).toBe(true);
  });

  test("copies sample types that no metric governs", async () => {
    const samples = { strideLength: buildSeries(1.1), groundContactTime: buildSeries(240) };
    const { draft } = await buildReadyPlan("merge", {
      track,
      recording: buildRecording({ samples }),
    });
    expect(draft.samples).toMatchObject(samples);
  });

  test("derives speed again when the distance is replaced", async () => {
    const { draft } = await buildReadyPlan("merge", {
      track,
      recording: buildRecording({ samples: { speed: buildSeries(9) } }),
    });
    expect(draft.samples.speed?.values[0]).toBeCloseTo(3);
  });

  test("keeps a total that has no samples", async () => {
    const { draft } = await buildReadyPlan("merge", {
      track,
      recording: buildRecording({ samples: {}, energyKcal: 80 }),
    });
    expect(sumValues(draft.samples.energy)).toBe(80);
  });

  test("keeps a total that differs from the sum of its samples", async () => {
    const { draft } = await buildReadyPlan("merge", {
      track,
      recording: buildRecording({ energyKcal: 123 }),
    });
    expect(draft.energyKcal).toBeCloseTo(123);
  });

  test("warns about a ride merged into a run", async () => {
    const { warnings } = await buildReadyPlan("merge", {
      track,
      recording,
      fileActivityType: "ride",
    });
    expect(warnings).toEqual([{ code: "activityTypeMismatch", fileActivityType: "ride" }]);
  });
});

describe("merge extended to the file", () => {
  const options = {
    track: buildTrack({ recordCount: 1201, heartRate: 99 }),
    recording,
    shouldExtendToFile: true,
  };

  test("covers the whole file", async () => {
    const { draft } = await buildReadyPlan("merge", options);
    expect(draft).toMatchObject({ ...buildTimeRange(0, 1200), distanceM: expect.closeTo(3600) });
  });

  test("continues heart rate from the file and adds no energy", async () => {
    const { after } = await buildReadyPlan("merge", options);
    expect(after).toMatchObject({ energyKcal: 120, sampleCounts: { heartRate: 120 + 601 } });
  });

  test("adds the file's pauses in the added part only", async () => {
    const segmented = buildTrack({ recordCount: 1201, segmentStartIndexes: [0, 300, 900] });
    const { draft } = await buildReadyPlan("merge", { ...options, track: segmented });
    expect(draft.pauses).toEqual([buildTimeRange(899, 900)]);
  });
});
