import type { Track } from "@/lib/track/model";
import { buildTrack, getElapsedSeconds } from "@test/trackBuilders";
import {
  buildAmounts,
  buildPlan,
  buildReadyPlan,
  buildRecording,
  buildSeries,
  buildTimeRange,
  buildWorkoutTrack,
} from "@test/workoutBuilders";

const samples = {
  distance: buildAmounts(15),
  steps: buildAmounts(14),
  speed: buildSeries(3),
  power: buildSeries(280),
  basalEnergy: buildAmounts(0.1),
  verticalOscillation: buildSeries(8),
};
const recording = buildRecording({ samples });

test("copies all of the original's samples and none of the file's", async () => {
  const track = buildWorkoutTrack({ power: 100, heartRate: 150 });
  const { draft, warnings } = await buildReadyPlan("replaceRoute", { track, recording });
  expect(draft.samples).toEqual(samples);
  expect(warnings).toEqual([]);
});

test("warns when the kept distance disagrees with the route", async () => {
  const { warnings } = await buildReadyPlan("replaceRoute", {
    track: buildWorkoutTrack({ speedMps: 4 }),
    recording,
  });
  expect(warnings).toEqual([
    { code: "distanceMismatch", routeDistanceM: expect.closeTo(2400), workoutDistanceM: 1800 },
  ]);
});

test("has no distance warning once the distance comes from the file", async () => {
  const track = buildWorkoutTrack({ speedMps: 4 });
  const plan = await buildReadyPlan("replaceRoute", {
    track,
    recording,
    metricSources: { distance: "gpx" },
  });
  expect(plan).toMatchObject({ warnings: [], draft: { distanceM: expect.closeTo(2400) } });
});

test("is blocked for a file without positions", async () => {
  const track = buildWorkoutTrack({ latitude: NaN, power: 100 });
  expect(await buildPlan("replaceRoute", { track, recording })).toMatchObject({
    blocker: "fileHasNoRoute",
  });
});

describe("with a planned route", () => {
  const track = buildTrack({ timeMs: NaN, northM: [0, 600, 1200, 1800] });

  const getCornerSeconds = (route: Track) =>
    getElapsedSeconds(route).filter((_, index) => track.latitude.includes(route.latitude[index]));

  test("adds points so that a straight leg does not read as a signal loss", async () => {
    const seconds = getElapsedSeconds(
      (await buildReadyPlan("replaceRoute", { track, recording })).draft.route!,
    );
    expect(
      Math.max(...seconds.slice(1).map((second, index) => second - seconds[index])),
    ).toBeLessThan(21);
  });

  test("derives the times from the distance samples", async () => {
    const distance = buildAmounts((elapsedSec) => (elapsedSec < 300 ? 10 : 20));
    const { draft, notes } = await buildReadyPlan("replaceRoute", {
      track,
      recording: buildRecording({ samples: { distance } }),
    });
    expect(getCornerSeconds(draft.route!)).toEqual([0, 300, 450, 599.999]);
    expect(notes).toEqual([{ code: "estimatedTimes" }]);
  });

  test("assumes a constant speed outside pauses without distance samples", async () => {
    const paused = buildRecording({ pauses: [buildTimeRange(150, 450)] });
    const { draft } = await buildReadyPlan("replaceRoute", { track, recording: paused });
    expect(getCornerSeconds(draft.route!)).toEqual([0, 100, 500, 599.999]);
    expect(draft.distanceM).toBeCloseTo(1800);
  });

  test("warns when its length is far from the workout's", async () => {
    const longTrack = buildTrack({ timeMs: NaN, northM: [0, 1500, 3000] });
    const { warnings } = await buildReadyPlan("replaceRoute", { track: longTrack, recording });
    expect(warnings).toContainEqual({
      code: "routeLengthMismatch",
      routeDistanceM: expect.closeTo(3000),
      workoutDistanceM: 1800,
    });
  });

  test("is blocked if all its points coincide", async () => {
    const point = buildTrack({ timeMs: NaN, northM: [0, 0, 0] });
    expect(await buildPlan("replaceRoute", { track: point, recording })).toMatchObject({
      blocker: "fileHasNoRoute",
    });
  });
});
