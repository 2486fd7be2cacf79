import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { listWorkouts, listWorkoutsAround } from "@/services/workouts/listWorkouts";
import { loadRecording, loadWorkoutDetails } from "@/services/workouts/readWorkout";
import { requestRouteConsent } from "@/services/workouts/requestAccess";
import { loadRouteSummary } from "@/services/workouts/routeSummary";
import { createFakeHealthStore, type FakeHealthStoreOptions } from "@dev/fakeHealthStore";
import {
  createTestPlatform,
  createTestServices,
  type TestServices,
} from "@test/createTestServices";
import { addWorkout, countRows, createPreviewedJob, DAY_MS, PERIOD } from "@test/serviceFixtures";
import { buildTrack, displacePoints, START_MS } from "@test/trackBuilders";

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

afterEach(() => jest.restoreAllMocks());

async function launchWithStore(options: FakeHealthStoreOptions): Promise<void> {
  const healthStore = createFakeHealthStore(options);
  services = await createTestServices(await createTestPlatform({ healthStore }));
}

async function addDailyWorkouts(dayCount: number): Promise<void> {
  for (let day = 0; day < dayCount; day++) {
    const track = buildTrack({ startMs: START_MS + day * DAY_MS });
    await addWorkout(services, { track, uuid: `day-${day}` });
  }
}

async function listFirstPage() {
  return (await listWorkouts(services, PERIOD, null)).items;
}

/** Lists the newest workout, reads its route, and lists it again `delayMs` later. */
async function relistAfterRouteRead(readAtMs: number, delayMs: number) {
  const now = jest.spyOn(Date, "now").mockReturnValue(readAtMs);
  await loadRouteSummary(services, (await listFirstPage())[0].workout);
  now.mockReturnValue(readAtMs + delayMs);
  return (await listFirstPage())[0].routeSummary;
}

describe("listing", () => {
  test("continues on the next page", async () => {
    await launchWithStore({ pageSize: 2 });
    await addDailyWorkouts(3);
    const { nextPageToken } = await listWorkouts(services, PERIOD, null);
    expect(await listWorkouts(services, PERIOD, nextPageToken)).toMatchObject({
      items: [{ workout: { uuid: "day-0" } }],
      nextPageToken: null,
    });
  });

  test("reads no route", async () => {
    await addWorkout(services);
    const getRoute = jest.spyOn(services.healthStore, "getRoute");
    expect(await listFirstPage()).toMatchObject([{ routeSummary: null }]);
    expect(getRoute).not.toHaveBeenCalled();
  });

  test("keeps the cache of other pages", async () => {
    await launchWithStore({ pageSize: 2 });
    await addDailyWorkouts(3);
    await listWorkouts(
      services,
      PERIOD,
      (await listWorkouts(services, PERIOD, null)).nextPageToken,
    );
    await listFirstPage();
    expect(await countRows(services, "workoutRefs")).toBe(3);
  });

  test("drops a deleted workout from the cache", async () => {
    await addWorkout(services);
    await listFirstPage();
    await services.healthStore.removeWorkout("original");
    await listFirstPage();
    expect(await countRows(services, "workoutRefs")).toBe(0);
  });

  test("finds the workouts around a time across pages", async () => {
    await launchWithStore({ pageSize: 1 });
    await addDailyWorkouts(5);
    const items = await listWorkoutsAround(services, { startMs: START_MS, endMs: START_MS + 1000 });
    expect(items.map(({ workout }) => workout.uuid)).toEqual(["day-2", "day-1", "day-0"]);
  });

  test("marks a replacement and its original on different pages", async () => {
    await launchWithStore({ pageSize: 1 });
    await writeRepairJob(services, (await createPreviewedJob(services)).id);
    const firstPage = await listWorkouts(services, PERIOD, null);
    const secondPage = await listWorkouts(services, PERIOD, firstPage.nextPageToken);
    expect([...firstPage.items, ...secondPage.items]).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ isWrittenByApp: true, hasReplacement: false }),
        expect.objectContaining({ isWrittenByApp: false, hasReplacement: true }),
      ]),
    );
  });

  test("unmarks an original whose replacement the user deleted", async () => {
    const job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
    await services.healthStore.removeWorkout(job.resultWorkoutUuid!);
    expect((await loadWorkoutDetails(services, "original")).hasReplacement).toBe(false);
  });
});

describe("route summaries", () => {
  test("come with the page once read, and do not expire", async () => {
    const track = displacePoints(buildTrack(), { startIndex: 50, endIndex: 51 }, 900);
    await addWorkout(services, { track });
    expect(await relistAfterRouteRead(START_MS, 400 * DAY_MS)).toEqual({
      status: "available",
      thumbnail: expect.stringMatching(/^M/),
      problemCount: 1,
    });
  });

  test("expire within minutes for a recent workout without a route", async () => {
    await addWorkout(services, { hasRoute: false });
    expect(await relistAfterRouteRead(START_MS + DAY_MS, 120_000)).toBeNull();
  });

  test("stay for an old workout without a route", async () => {
    await addWorkout(services, { hasRoute: false });
    expect((await relistAfterRouteRead(START_MS + 30 * DAY_MS, DAY_MS))?.status).toBe("none");
  });

  test("are dropped when the workout changes", async () => {
    await addWorkout(services);
    await relistAfterRouteRead(START_MS, 0);
    await addWorkout(services, { track: buildTrack({ recordCount: 50 }) });
    expect(await listFirstPage()).toMatchObject([{ routeSummary: null }]);
  });

  test("are read again after consent", async () => {
    await launchWithStore({ requiresRouteConsent: true });
    const workout = await addWorkout(services);
    await relistAfterRouteRead(START_MS, 0);
    await requestRouteConsent(services, workout.uuid);
    expect((await loadRouteSummary(services, workout)).status).toBe("available");
  });

  test("are read two at a time", async () => {
    await addDailyWorkouts(5);
    const items = await listFirstPage();
    const getRoute = jest.spyOn(services.healthStore, "getRoute");
    getRoute.mockReturnValue(new Promise(() => {}));
    for (const { workout } of items) void loadRouteSummary(services, workout);
    await new Promise(setImmediate);
    expect(getRoute).toHaveBeenCalledTimes(2);
  });
});

describe("loadRecording", () => {
  test("returns the workout, its route and its samples", async () => {
    const { uuid } = await addWorkout(services);
    const expected = await services.healthStore.getStoredRecording(uuid);
    expect(await loadRecording(services, uuid)).toEqual(expected);
  });

  test("rejects while the route needs consent", async () => {
    await launchWithStore({ requiresRouteConsent: true });
    const { uuid } = await addWorkout(services);
    await expect(loadRecording(services, uuid)).rejects.toMatchObject({
      code: "routeConsentRequired",
    });
  });
});
