import { projectTrack } from "@/lib/drawing/projection";
import { task } from "@test/task";
import { buildTrack, displacePoints } from "@test/trackBuilders";

test("keeps true proportions away from the equator", async () => {
  const track = buildTrack({ northM: [0, 500, 500], eastM: [0, 0, 1000] });
  const { frameM } = (await projectTrack(track, [], [], task))!;
  expect(frameM.width).toBeCloseTo(1000, 0);
  expect(frameM.height).toBeCloseTo(500, 0);
});

test("puts north at the top", async () => {
  const { y } = (await projectTrack(buildTrack({ northM: [0, 100] }), [], [], task))!;
  expect(Array.from(y, Math.round)).toEqual([50, -50]);
});

test("unwraps longitude across the antimeridian", async () => {
  const track = buildTrack({ latitude: 0, longitude: [179.99, 180, -179.99] });
  const { x } = (await projectTrack(track, [], [], task))!;
  expect(Array.from(x, Math.round)).toEqual([-1112, 0, 1112]);
});

test("leaves a distant spike out of the frame", async () => {
  const spike = { startIndex: 50, endIndex: 51 };
  const track = displacePoints(buildTrack(), spike, 60_000);
  expect((await projectTrack(track, [spike], [], task))!.frameM.width).toBe(0);
});

test.each([
  ["nearby", 500, 500],
  ["distant", 500_000, 100],
])("frames a route with a %s excluded part", async (_, excludedNorthM, expectedHeightM) => {
  const track = buildTrack({ northM: [0, 100, excludedNorthM] });
  const projection = await projectTrack(track, [], [{ startIndex: 2, endIndex: 3 }], task);
  expect(projection!.frameM.height).toBeCloseTo(expectedHeightM);
});

test("frames the whole route when all of it is excluded", async () => {
  const track = buildTrack({ northM: [0, 100] });
  const projection = await projectTrack(track, [], [{ startIndex: 0, endIndex: 2 }], task);
  expect(projection!.frameM.height).toBeCloseTo(100);
});
