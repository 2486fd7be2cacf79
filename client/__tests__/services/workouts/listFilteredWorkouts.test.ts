import { listFilteredWorkouts, type RouteFilter } from "@/services/workouts/listFilteredWorkouts";
import { createFakeHealthStore } from "@dev/fakeHealthStore";
import { createTestPlatform, createTestServices } from "@test/createTestServices";
import { addWorkout, DAY_MS, PERIOD } from "@test/serviceFixtures";
import { buildTrack, START_MS } from "@test/trackBuilders";

/** Lists the first result of `filter` over pages of one workout, whose uuids count from "0". */
async function listFirstResult(
  filter: RouteFilter,
  hasRouteFlags: boolean[],
  requiresRouteConsent = false,
) {
  const healthStore = createFakeHealthStore({ pageSize: 1, requiresRouteConsent });
  const services = await createTestServices(await createTestPlatform({ healthStore }));
  for (const [index, hasRoute] of hasRouteFlags.entries()) {
    const track = buildTrack({ startMs: START_MS - index * DAY_MS });
    await addWorkout(services, { track, hasRoute, uuid: String(index) });
  }
  const page = await listFilteredWorkouts(services, { period: PERIOD, pageToken: null }, filter);
  return { uuids: page.items.map(({ workout }) => workout.uuid), ...page };
}

test("pages without a match are skipped", async () => {
  expect(await listFirstResult("noRoute", [true, true, false, true])).toMatchObject({
    uuids: ["2"],
    nextPageToken: expect.any(String),
  });
});

test("an empty result is the end of the period", async () => {
  expect(await listFirstResult("hasRoute", [false, false])).toMatchObject({
    uuids: [],
    nextPageToken: null,
  });
});

test("a route that needs consent counts as a route", async () => {
  expect((await listFirstResult("hasRoute", [true], true)).uuids).toEqual(["0"]);
});

test("no route is read without a filter", async () => {
  expect((await listFirstResult("all", [true])).items).toMatchObject([{ routeSummary: null }]);
});
