import { METERS_PER_DEGREE } from "@/lib/track/distance";
import type { Track } from "@/lib/track/model";
import { hideRouteEnds } from "@/lib/track/privacy";
import { task } from "@test/task";
import { buildTrack, displacePoints, ORIGIN } from "@test/trackBuilders";

/** Hides 200 m and returns the southern and northern limit of the rest, in meters from ORIGIN. */
async function findVisibleExtentM(track: Track): Promise<number[]> {
  const { latitude } = await hideRouteEnds(track, 200, task);
  return [Math.min(...latitude), Math.max(...latitude)].map((value) =>
    Math.round((value - ORIGIN.latitude) * METERS_PER_DEGREE),
  );
}

test("hides both ends", async () => {
  expect(await findVisibleExtentM(buildTrack({ recordCount: 301 }))).toEqual([201, 699]);
});

test("does not count loitering at the start", async () => {
  const northM = (index: number) => (index < 200 ? 3 * (index % 2) : 3 * (index - 200));
  expect(await findVisibleExtentM(buildTrack({ recordCount: 501, northM }))).toEqual([201, 699]);
});

test("does not take a bad first fix for the start", async () => {
  const track = displacePoints(
    buildTrack({ recordCount: 301 }),
    { startIndex: 0, endIndex: 1 },
    5000,
  );
  expect(await findVisibleExtentM(track)).toEqual([204, 699]);
});

test("turns a pass by the start into a segment break", async () => {
  const northM = (index: number) => 3 * Math.min(index % 200, 200 - (index % 200));
  const visible = await hideRouteEnds(buildTrack({ recordCount: 401, northM }), 200, task);
  expect(visible.segmentStartIndexes).toEqual([0, 67]);
});

test("leaves nothing of a short route", async () => {
  expect(await hideRouteEnds(buildTrack(), 200, task)).toEqual(buildTrack({ recordCount: 0 }));
});
