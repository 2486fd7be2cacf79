import { CancellationError } from "@/lib/errors";
import { createTaskContext } from "@/lib/task";
import type { Workout } from "@/lib/workout/model";
import { STORE_HARNESSES, type StoreHarness } from "@test/health/harnesses";
import {
  copyWorkout,
  createBareRun,
  createDraft,
  createRange,
  createRun,
  createSample,
  createSeries,
  getTimeMs,
  readRecording,
  writeDraft,
} from "@test/health/recordings";
import { task } from "@test/task";
import { buildTrack } from "@test/trackBuilders";

const UNKNOWN_UUID = "00000000-0000-4000-8000-000000000000";

describe.each(STORE_HARNESSES)("%s", (_name, createHarness) => {
  let harness: StoreHarness;

  beforeEach(() => {
    harness = createHarness();
  });

  async function listAll(fromSec: number, toSec: number) {
    const workouts: Workout[] = [];
    let pageToken: string | null = null;
    do {
      const page = await harness.store.listWorkouts(
        getTimeMs(fromSec),
        getTimeMs(toSec),
        pageToken,
      );
      workouts.push(...page.workouts);
      pageToken = page.nextPageToken;
    } while (pageToken !== null);
    return workouts;
  }

  describe("access", () => {
    it("is unrequested on a fresh install", async () => {
      expect(await harness.store.getAccess()).toMatchObject({
        availability: "available",
        read: "notRequested",
        write: "notRequested",
      });
    });

    it("refuses to list before read access is requested", async () => {
      await expect(listAll(0, 1)).rejects.toMatchObject({ code: "readDenied" });
    });

    it("does not ask for write access with read access", async () => {
      await harness.store.requestRead();
      expect(await harness.store.getAccess()).toMatchObject({
        read: expect.stringMatching(/^(requested|granted)$/),
        write: "notRequested",
      });
    });

    it("reports granted write access", async () => {
      expect(await harness.store.requestWrite(createDraft())).toEqual([]);
      expect((await harness.store.getAccess()).write).toBe("granted");
    });

    it("names the missing types of partial write access", async () => {
      harness.refuseRouteAndHeartRate();
      expect(await harness.store.requestWrite(createDraft())).toEqual(["route", "heartRate"]);
      expect((await harness.store.getAccess()).write).toBe("partial");
    });

    it("writes nothing under partial write access", async () => {
      harness.refuseRouteAndHeartRate();
      await expect(writeDraft(harness.store, createDraft())).rejects.toMatchObject({
        code: "writeDenied",
        details: { missingPermissions: ["route", "heartRate"] },
      });
      expect(harness.countOwnObjects()).toBe(0);
    });

    it("reads back its own workout without general read access", async () => {
      const uuid = await writeDraft(harness.store, createDraft());
      expect((await readRecording(harness.store, uuid)).samples).toEqual(createRun().samples);
    });

    it("reports a device without a health store", async () => {
      harness.makeUnavailable();
      expect((await harness.store.getAccess()).availability).toBe("unavailable");
      await expect(listAll(0, 1)).rejects.toMatchObject({ code: "healthUnavailable" });
    });
  });

  describe("reading", () => {
    beforeEach(() => harness.store.requestRead());

    it("returns a watch workout whole", async () => {
      const { workout, route, samples } = createRun();
      const uuid = harness.addRecording(createRun());
      const { sourceName, storeAttributes, ...attributes } = workout;
      const recording = await readRecording(harness.store, uuid);
      expect(recording.workout).toMatchObject({ ...attributes, uuid });
      expect(recording.route).toEqual(route);
      expect(recording.samples).toEqual(samples);
    });

    it("lists the workouts that start in the half-open range, newest first", async () => {
      const uuids = [-1, 0, 50, 100].map((startSec) =>
        harness.addRecording(createBareRun(createRange(startSec, startSec + 10))),
      );
      expect((await listAll(0, 100)).map(({ uuid }) => uuid)).toEqual([uuids[2], uuids[1]]);
    });

    it("lists each workout once when equal start times span pages", async () => {
      const uuids = Array.from({ length: 123 }, (_, index) =>
        harness.addRecording(createBareRun(createRange(Math.floor(index / 3), 600))),
      );
      expect((await listAll(0, 600)).map(({ uuid }) => uuid).sort()).toEqual(uuids.sort());
    });

    it("lists a workout with its distance", async () => {
      harness.addRecording(createRun());
      expect(await listAll(0, 1)).toMatchObject([{ distanceM: 1620 }]);
    });

    it("returns no route and no samples for a bare workout", async () => {
      const uuid = harness.addRecording(createBareRun());
      expect(await harness.store.getRoute(uuid, task)).toEqual({ status: "none" });
      expect(await harness.store.getSamples(uuid, "heartRate", task)).toBeNull();
    });

    it.each([UNKNOWN_UUID, "malformed"])("finds no workout for the uuid %s", async (uuid) => {
      harness.addRecording(createRun());
      const notFound = { code: "workoutNotFound" };
      expect(await harness.store.getWorkout(uuid)).toBeNull();
      await expect(harness.store.getRoute(uuid, task)).rejects.toMatchObject(notFound);
      await expect(harness.store.getSamples(uuid, "power", task)).rejects.toMatchObject(notFound);
    });
  });

  describe("writing", () => {
    beforeEach(() => harness.store.requestRead());

    it("reads back exactly what it wrote", async () => {
      const draft = createDraft(createRun(), { elevationGainM: 12.5, originalUuid: UNKNOWN_UUID });
      const { route, samples, storeAttributes, ...attributes } = draft;
      const recording = await readRecording(harness.store, await writeDraft(harness.store, draft));
      expect(recording.workout).toMatchObject({ ...attributes, sourceName: "Routemend" });
      expect(recording.route).toEqual(route);
      expect(recording.samples).toEqual(samples);
    });

    it("writes a series longer than one batch", async () => {
      const indexes = Array.from({ length: 5001 }, (_, index) => index);
      const samples = {
        heartRate: createSeries(
          indexes.map((index) => createSample(index, index, 90 + (index % 80))),
        ),
        distance: createSeries(indexes.map((index) => createSample(index, index + 1, 3))),
      };
      const draft = createDraft(createBareRun({ ...createRange(0, 5001), distanceM: 15_003 }), {
        samples,
      });
      const uuid = await writeDraft(harness.store, draft);
      expect((await readRecording(harness.store, uuid)).samples).toEqual(samples);
    });

    it("reads back a first point that is days before the others", async () => {
      const route = buildTrack({ elapsedSec: [0, 300_000, 300_001, 300_002] });
      const draft = createDraft(createBareRun(createRange(0, 300_003)), { route });
      const uuid = await writeDraft(harness.store, draft);
      expect((await readRecording(harness.store, uuid)).route).toEqual(route);
    });

    it("keeps a hike a hike", async () => {
      const originalUuid = harness.addRecording(
        createBareRun({ sport: "hike", activityType: "walk" }),
      );
      const uuid = await copyWorkout(harness.store, originalUuid);
      expect(await harness.store.getWorkout(uuid)).toMatchObject({
        sport: "hike",
        activityType: "walk",
      });
    });

    it("keeps a workout without a route indoors", async () => {
      const uuid = await writeDraft(harness.store, createDraft(createBareRun({ isIndoor: true })));
      expect((await harness.store.getWorkout(uuid))?.isIndoor).toBe(true);
    });

    it("leaves the original as it was", async () => {
      const uuid = harness.addRecording(createRun());
      const original = await readRecording(harness.store, uuid);
      await copyWorkout(harness.store, uuid);
      expect(await readRecording(harness.store, uuid)).toEqual(original);
    });

    it("does not mix the samples of two jobs at the same time", async () => {
      await writeDraft(harness.store, createDraft(createRun(), { repairJobId: "job-10" }));
      const samples = { heartRate: createSeries([createSample(5, 5, 77)]) };
      const uuid = await writeDraft(harness.store, createDraft(createBareRun(), { samples }));
      expect((await readRecording(harness.store, uuid)).samples).toEqual(samples);
    });

    it("replaces an earlier write of the same job", async () => {
      await writeDraft(harness.store, createDraft());
      await writeDraft(harness.store, createDraft(createBareRun(createRange(5000, 6000))));
      expect(harness.countOwnObjects()).toBe(1);
    });

    it("writes once for two simultaneous calls", async () => {
      const draft = createDraft();
      await harness.store.requestWrite(draft);
      await Promise.all([
        harness.store.saveWorkout(draft, task),
        harness.store.saveWorkout(draft, task),
      ]);
      expect(await listAll(0, 1)).toHaveLength(1);
    });

    it("reports progress that ascends to 1", async () => {
      const fractions: number[] = [];
      await harness.store.requestWrite(createDraft());
      await harness.store.saveWorkout(createDraft(), {
        ...task,
        reportProgress: (fraction) => fractions.push(fraction),
      });
      expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
      expect(fractions.at(-1)).toBe(1);
    });

    it("rolls back a cancelled write", async () => {
      const controller = new AbortController();
      const cancelledTask = createTaskContext(async () => {}, {
        signal: controller.signal,
        onProgress: () => controller.abort(),
      });
      await harness.store.requestWrite(createDraft());
      await expect(harness.store.saveWorkout(createDraft(), cancelledTask)).rejects.toThrow(
        CancellationError,
      );
      expect(harness.countOwnObjects()).toBe(0);
    });
  });

  describe("deleteRepair", () => {
    beforeEach(() => harness.store.requestRead());

    it("deletes everything that the job wrote, and can be repeated", async () => {
      const uuid = await writeDraft(harness.store, createDraft(createRun(), { elevationGainM: 5 }));
      await harness.store.deleteRepair("job-1");
      await harness.store.deleteRepair("job-1");
      expect(harness.countOwnObjects()).toBe(0);
      expect(await harness.store.getWorkout(uuid)).toBeNull();
    });

    it("leaves the original and another job's workout", async () => {
      const originalUuid = harness.addRecording(createRun());
      const otherUuid = await copyWorkout(harness.store, originalUuid, { repairJobId: "job-10" });
      await copyWorkout(harness.store, originalUuid);
      await harness.store.deleteRepair("job-1");
      const { route, samples } = createRun();
      expect(await readRecording(harness.store, originalUuid)).toMatchObject({ route, samples });
      expect(await readRecording(harness.store, otherUuid)).toMatchObject({ route, samples });
    });
  });
});
