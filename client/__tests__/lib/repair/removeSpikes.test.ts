import { displacePoints, removeRecords } from "@test/trackBuilders";
import {
  buildPlan,
  buildReadyPlan,
  buildRecording,
  buildWorkoutTrack,
} from "@test/workoutBuilders";

const intact = buildWorkoutTrack();
const route = displacePoints(intact, { startIndex: 100, endIndex: 103 }, 500);

test("removes the spike without a file and measures the repaired route", async () => {
  const plan = await buildReadyPlan("removeSpikes", {
    recording: buildRecording({ route, distanceM: 2790 }),
  });
  expect(plan.after).toMatchObject({ routePointCount: 598, distanceM: expect.closeTo(1800) });
  expect(plan).toMatchObject({ notes: [{ code: "removedSpikes", count: 1 }], warnings: [] });
});

test("warns when an incomplete route shortens the distance", async () => {
  const truncated = removeRecords(route, { startIndex: 300, endIndex: 601 });
  const { warnings } = await buildReadyPlan("removeSpikes", {
    recording: buildRecording({ route: truncated, distanceM: 1800 }),
  });
  expect(warnings).toMatchObject([{ code: "routeLengthMismatch" }]);
});

test.each([
  ["noSpikesFound", buildRecording({ route: intact })],
  ["workoutHasNoRoute", buildRecording()],
  ["workoutRequired", undefined],
])("is blocked by %s", async (blocker, recording) => {
  expect(await buildPlan("removeSpikes", { recording })).toMatchObject({ blocker });
});
