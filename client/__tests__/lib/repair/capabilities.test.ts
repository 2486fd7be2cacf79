import { buildReadyPlan, buildRecording, buildWorkoutTrack } from "@test/workoutBuilders";

const recording = buildRecording();

test("leaves out and lists the sample types that the store lacks", async () => {
  const { after, warnings } = await buildReadyPlan("merge", {
    track: buildWorkoutTrack({ power: 200 }),
    recording,
    capabilities: { sampleTypes: ["distance", "heartRate", "energy"] },
  });
  expect(after.sampleCounts.power).toBeUndefined();
  expect(warnings).toEqual([{ code: "unsupportedData", items: ["power"] }]);
});

test("does not list a running cadence that is written as steps", async () => {
  const { warnings } = await buildReadyPlan("newFromGpx", {
    track: buildWorkoutTrack({ cadence: 85 }),
    capabilities: { sampleTypes: ["distance", "steps"] },
  });
  expect(warnings).toEqual([]);
});

test("lists the paused time of an original that has no pause events", async () => {
  const { warnings } = await buildReadyPlan("merge", {
    track: buildWorkoutTrack(),
    recording,
    capabilities: { unsupportedDetails: ["pauses"] },
  });
  expect(warnings).toEqual([{ code: "unsupportedData", items: ["pauses"] }]);
});

describe("a route over the store's limit", () => {
  const track = buildWorkoutTrack({
    northM: (index) => 3 * Math.min(index, 317),
    eastM: (index) => 3 * Math.max(0, index - 317),
  });
  const options = { track, recording, capabilities: { maxRoutePointCount: 20 } };

  test("is reduced without changing the distance", async () => {
    const { after, notes } = await buildReadyPlan("merge", options);
    expect(after).toMatchObject({ routePointCount: 20, distanceM: expect.closeTo(1800, 0) });
    expect(notes).toEqual([{ code: "reducedRoute", pointCount: 20 }]);
  });

  test("keeps its corner", async () => {
    const { draft } = await buildReadyPlan("merge", options);
    expect(draft.route?.timeMs).toContain(track.timeMs[317]);
  });
});
