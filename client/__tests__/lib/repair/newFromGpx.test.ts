import { buildTrack } from "@test/trackBuilders";
import {
  buildPlan,
  buildReadyPlan,
  buildRecording,
  buildTimeRange,
  buildWorkoutTrack,
} from "@test/workoutBuilders";

const elapsedSec = (index: number) => (index < 300 ? index : index + 120);

test("spans the file and keeps its last point", async () => {
  const { after } = await buildReadyPlan("newFromGpx", { track: buildWorkoutTrack() });
  expect(after).toMatchObject({ ...buildTimeRange(0, 600), routePointCount: 601 });
});

test("writes only the file's data, even when a workout is chosen", async () => {
  const plan = await buildReadyPlan("newFromGpx", {
    track: buildWorkoutTrack(),
    recording: buildRecording(),
  });
  expect(plan).toMatchObject({ before: null, draft: { energyKcal: null, originalUuid: null } });
  expect(Object.keys(plan.draft.samples)).toEqual(["distance"]);
});

test("turns a stop into a pause", async () => {
  const { draft } = await buildReadyPlan("newFromGpx", {
    track: buildWorkoutTrack({ elapsedSec }),
  });
  expect(draft.pauses).toEqual([buildTimeRange(299, 420)]);
});

test("turns a segment break of a trainer file into a pause", async () => {
  const track = buildWorkoutTrack({
    elapsedSec,
    latitude: NaN,
    power: 150,
    segmentStartIndexes: [0, 300],
  });
  const { draft } = await buildReadyPlan("newFromGpx", { track });
  expect(draft).toMatchObject({ pauses: [buildTimeRange(299, 420)], isIndoor: true });
});

test("does not turn a signal loss into a pause", async () => {
  const track = buildWorkoutTrack({ elapsedSec, northM: (index) => 3 * elapsedSec(index) });
  expect((await buildReadyPlan("newFromGpx", { track })).draft.pauses).toEqual([]);
});

test("keeps a last point that follows a stop", async () => {
  const track = buildTrack({ recordCount: 301, elapsedSec });
  const { after, notes } = await buildReadyPlan("newFromGpx", { track });
  expect(after.routePointCount).toBe(301);
  expect(notes).toEqual([]);
});

test.each([
  ["has no times", (index: number) => (index < 500 ? index : NaN)],
  ["repeats earlier times", (index: number) => (index < 300 ? index : index - 101)],
])("warns about a part of the route that %s", async (_, elapsedSec) => {
  const { warnings } = await buildReadyPlan("newFromGpx", {
    track: buildWorkoutTrack({ elapsedSec }),
  });
  expect(warnings).toEqual([{ code: "untimedRoute", distanceM: expect.closeTo(300) }]);
});

test("does not warn about fixes that share a second", async () => {
  const track = buildWorkoutTrack({ elapsedSec: (index) => Math.floor(index / 5) });
  expect((await buildReadyPlan("newFromGpx", { track })).warnings).toEqual([]);
});

test.each([
  ["fileHasNoTimes", buildTrack({ timeMs: NaN })],
  ["fileHasNoTimes", buildTrack({ elapsedSec: 0 })],
  ["fileIsEmpty", buildTrack({ recordCount: 0 })],
  ["fileRequired", undefined],
])("is blocked by %s", async (blocker, track) => {
  expect(await buildPlan("newFromGpx", { track })).toMatchObject({ blocker });
});
