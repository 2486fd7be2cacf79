import { buildTrack } from "@test/trackBuilders";
import {
  buildAmounts,
  buildReadyPlan,
  buildRecording,
  buildSeries,
  buildWorkoutTrack,
  sumValues,
} from "@test/workoutBuilders";

describe("a merge with a file that ends after 400 of 600 s", () => {
  const track = buildTrack({ recordCount: 401, power: 200, cadence: 180 });

  test("keeps the watch's power for the rest", async () => {
    const recording = buildRecording({ samples: { power: buildSeries(250) } });
    const { draft } = await buildReadyPlan("merge", { track, recording });
    expect(sumValues(draft.samples.power)).toBe(401 * 200 + 39 * 250);
  });

  test("keeps the share of a long step sample that covers the rest", async () => {
    const steps = buildSeries(1500, { count: 1, durationSec: 600 });
    const recording = buildRecording({ samples: { steps } });
    const { draft } = await buildReadyPlan("merge", { track, recording });
    expect(sumValues(draft.samples.steps)).toBe(1200 + 500);
  });

  test("warns about the watch's distance for the rest", async () => {
    const recording = buildRecording({ samples: { distance: buildAmounts(15) } });
    const { warnings } = await buildReadyPlan("merge", { track, recording });
    expect(warnings).toEqual([{ code: "uncoveredDistance", distanceM: expect.closeTo(600) }]);
  });
});

test("does not warn about a complete file that is shorter than the watch's distance", async () => {
  const recording = buildRecording({ samples: { distance: buildAmounts(20) } });
  const { warnings } = await buildReadyPlan("merge", { track: buildWorkoutTrack(), recording });
  expect(warnings).toEqual([]);
});

test("does not take a stop for missing distance when the watch has only a total", async () => {
  const track = buildWorkoutTrack({ northM: (index) => 3 * Math.min(index, 400) });
  const recording = buildRecording({ distanceM: 1200 });
  expect((await buildReadyPlan("merge", { track, recording })).warnings).toEqual([]);
});
