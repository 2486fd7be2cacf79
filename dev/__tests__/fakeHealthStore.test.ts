import { createTaskContext } from "@/lib/task";
import type { WorkoutDraft } from "@/lib/workout/model";
import {
  createFakeHealthStore,
  GRANTED_PERMISSIONS,
  type FakeHealthStoreOptions,
} from "@dev/fakeHealthStore";
import { openPersistentStore } from "@dev/health/persistentStore";
import { toLazyRecording } from "@dev/health/workoutTable";
import { createSqlJsDatabase } from "@dev/sqlJsDatabase";
import { createWatchWorkout } from "@dev/watchRecording";
import { task } from "@test/task";
import { buildTrack, START_MS } from "@test/trackBuilders";

const HOUR_MS = 3_600_000;
const ROUTE = buildTrack({ recordCount: 10 });

function buildRecording(uuid: string, startMs = START_MS) {
  const workout = createWatchWorkout("run", { startMs, endMs: startMs + HOUR_MS }, uuid);
  return { workout, route: ROUTE, samples: {} };
}

const DRAFT: WorkoutDraft = {
  ...buildRecording("original").workout,
  repairJobId: "job",
  originalUuid: "original",
  route: ROUTE,
  samples: {},
};

function createStore(options?: FakeHealthStoreOptions) {
  const store = createFakeHealthStore({ permissions: GRANTED_PERMISSIONS, ...options });
  store.addLazyRecordings([toLazyRecording(buildRecording("original"))]);
  return store;
}

function getUuids(workouts: { uuid: string }[]): string[] {
  return workouts.map(({ uuid }) => uuid);
}

describe("reading", () => {
  it("does not repeat a workout when a newer one is added between pages", async () => {
    const store = createStore({ pageSize: 1 });
    await store.addRecording(buildRecording("second", START_MS + HOUR_MS));
    const { nextPageToken } = await store.listWorkouts(0, Infinity, null);
    await store.addRecording(buildRecording("third", START_MS + 2 * HOUR_MS));
    const page = await store.listWorkouts(0, Infinity, nextPageToken);
    expect(page).toMatchObject({ workouts: [{ uuid: "original" }], nextPageToken: null });
  });

  it("reports a denied read as an empty list in Apple Health", async () => {
    const store = createStore();
    store.setBehavior("denyRead");
    expect((await store.listWorkouts(0, Infinity, null)).workouts).toEqual([]);
  });

  it("rejects a denied read in Health Connect", async () => {
    const store = createStore({ name: "healthConnect" });
    store.setBehavior("denyRead");
    await expect(store.listWorkouts(0, Infinity, null)).rejects.toMatchObject({
      code: "readDenied",
    });
  });

  it("releases another app's route only after consent", async () => {
    const store = createStore({ requiresRouteConsent: true });
    expect(await store.getRoute("original", task)).toEqual({ status: "consentRequired" });
    await store.requestRouteConsent("original");
    expect(await store.getRoute("original", task)).toEqual({ status: "available", track: ROUTE });
  });

  it("shows the prompt only until it is answered", async () => {
    const showPrompt = jest.fn(async () => false);
    const store = createFakeHealthStore({ showPrompt });
    await store.requestRead();
    await store.requestRead();
    expect(showPrompt.mock.calls).toEqual([["read"]]);
  });
});

describe("writing", () => {
  it("replaces an earlier write of the same job", async () => {
    const store = createStore();
    await store.saveWorkout(DRAFT, task);
    const uuid = await store.saveWorkout(DRAFT, task);
    expect(getUuids(store.getStoredWorkouts())).toEqual(["original", uuid]);
  });

  it("names the types that a partial permission lacks", async () => {
    const store = createStore();
    store.setBehavior("denyPartial");
    expect(await store.requestWrite(DRAFT)).toEqual(["route"]);
  });

  it("rolls back a failed write", async () => {
    const store = createStore();
    store.setBehavior("throwOnWrite");
    await expect(store.saveWorkout(DRAFT, task)).rejects.toMatchObject({ code: "storeFailure" });
    expect(getUuids(store.getStoredWorkouts())).toEqual(["original"]);
  });

  it("rolls back a cancelled write", async () => {
    const store = createStore();
    const controller = new AbortController();
    const cancellingTask = createTaskContext(async () => {}, {
      signal: controller.signal,
      onProgress: () => controller.abort(),
    });
    await expect(store.saveWorkout(DRAFT, cancellingTask)).rejects.toMatchObject({
      code: "cancelled",
    });
    expect(getUuids(store.getStoredWorkouts())).toEqual(["original"]);
  });
});

describe("a reopened persistent store", () => {
  async function createStoreOpener() {
    const database = await createSqlJsDatabase();
    return () => openPersistentStore(database, [toLazyRecording(buildRecording("original"))]);
  }

  it("keeps an added recording with its missing values", async () => {
    const openStore = await createStoreOpener();
    await (await openStore()).addRecording(buildRecording("added"));
    expect(await (await openStore()).getStoredRecording("added")).toEqual(buildRecording("added"));
  });

  it("does not restore a generated workout that was removed", async () => {
    const openStore = await createStoreOpener();
    await (await openStore()).removeWorkout("original");
    expect((await openStore()).getStoredWorkouts()).toEqual([]);
  });

  it("keeps granted access", async () => {
    const openStore = await createStoreOpener();
    await (await openStore()).requestWrite(DRAFT);
    expect((await (await openStore()).getAccess()).write).toBe("granted");
  });
});
