import { HealthError } from "@/services/health/healthStore";
import { createRepairJob, getRepairJob, updateRepairJob } from "@/services/repair/jobs";
import type { RepairJob } from "@/services/repair/model";
import { previewRepairJob } from "@/services/repair/previewRepairJob";
import { undoRepairJob } from "@/services/repair/undoRepairJob";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { createTestServices, type TestServices } from "@test/createTestServices";
import {
  addWorkout,
  countRows,
  createDraftJob,
  createPreviewedJob,
  listWrittenWorkouts,
} from "@test/serviceFixtures";

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

describe("success", () => {
  test("writes the draft that Preview showed", async () => {
    const { job, plan } = await previewRepairJob(services, (await createDraftJob(services)).id);
    const saveWorkout = jest.spyOn(services.healthStore, "saveWorkout");
    await writeRepairJob(services, job.id);
    expect(plan).toHaveProperty("draft", saveWorkout.mock.calls[0][0]);
  });

  test("stores the result on the job", async () => {
    const job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
    expect(job).toMatchObject({
      state: "written",
      error: null,
      resultWorkoutUuid: listWrittenWorkouts(services)[0].uuid,
      resultSummary: { startMs: job.subject!.startMs, sampleCounts: { heartRate: 100 } },
    });
  });

  test("leaves no pending rollback", async () => {
    await writeRepairJob(services, (await createPreviewedJob(services)).id);
    expect(await countRows(services, "pendingRollbacks")).toBe(0);
  });

  test("saves once for a double tap and a later tap", async () => {
    const { id } = await createPreviewedJob(services);
    const saveWorkout = jest.spyOn(services.healthStore, "saveWorkout");
    await Promise.all([writeRepairJob(services, id), writeRepairJob(services, id)]);
    await writeRepairJob(services, id);
    expect(saveWorkout).toHaveBeenCalledTimes(1);
  });

  test("writes a workout from a file without read access", async () => {
    const { id } = await createPreviewedJob(services, "newFromGpx");
    await services.healthStore.setPermissions({ read: "notRequested" });
    expect((await writeRepairJob(services, id)).state).toBe("written");
  });

  test("retries after a relaunch", async () => {
    const { id } = await createPreviewedJob(services);
    services.healthStore.setBehavior("throwOnWrite");
    await writeRepairJob(services, id);
    services.healthStore.setBehavior("normal");
    const job = await writeRepairJob(await createTestServices(services.platform), id);
    expect(job).toMatchObject({ state: "written", error: null });
    expect(listWrittenWorkouts(services)).toHaveLength(1);
  });
});

describe("failure", () => {
  test("refuses a job that was not previewed", async () => {
    const { id } = await createDraftJob(services);
    await expect(writeRepairJob(services, id)).rejects.toMatchObject({ code: "invalidJobState" });
  });

  test("refuses a blocked plan", async () => {
    const job = await createDraftJob(services);
    const options = { ...job.options, offsetSec: 3600 };
    await updateRepairJob(services, job.id, { ...job, options });
    await previewRepairJob(services, job.id);
    const { error } = await writeRepairJob(services, job.id);
    expect(error).toEqual({ code: "repairBlocked", details: { blocker: "noOverlap" } });
  });

  test("names the missing types for a partial permission", async () => {
    const { id } = await createPreviewedJob(services);
    services.healthStore.setBehavior("denyPartial");
    expect(await writeRepairJob(services, id)).toMatchObject({
      state: "failed",
      error: { code: "writeDenied", details: { missingPermissions: ["route", "heartRate"] } },
    });
  });

  test("rolls back a workout that reads back differently", async () => {
    const { id } = await createPreviewedJob(services);
    const { saveWorkout } = services.healthStore;
    services.healthStore.saveWorkout = (draft, task) =>
      saveWorkout({ ...draft, route: null }, task);
    expect((await writeRepairJob(services, id)).error?.code).toBe("verificationFailed");
    expect(listWrittenWorkouts(services)).toEqual([]);
  });

  test("writes nothing if the original's samples cannot be read", async () => {
    const { id } = await createPreviewedJob(services);
    const error = new HealthError("deviceLocked", "The device is locked.");
    jest.spyOn(services.healthStore, "getSamples").mockRejectedValue(error);
    expect((await writeRepairJob(services, id)).error?.code).toBe("deviceLocked");
    expect(listWrittenWorkouts(services)).toEqual([]);
  });

  test.each([0.1, 0.5, 0.9])("rolls back a cancellation at progress %d", async (abortFraction) => {
    const { id } = await createPreviewedJob(services);
    const controller = new AbortController();
    const job = await writeRepairJob(services, id, {
      signal: controller.signal,
      onProgress: (fraction) => fraction >= abortFraction && controller.abort(),
    });
    expect(job).toMatchObject({ state: "previewed", error: null });
    expect(listWrittenWorkouts(services)).toEqual([]);
  });
});

describe("conflicts", () => {
  test("finds none for an unchanged target", async () => {
    const { id } = await createPreviewedJob(services);
    expect((await writeRepairJob(services, id)).error).toBeNull();
  });

  test("finds a deleted target", async () => {
    const { id } = await createPreviewedJob(services);
    await services.healthStore.removeWorkout("original");
    expect((await writeRepairJob(services, id)).error?.code).toBe("targetDeleted");
  });

  test("finds a target whose route arrived after Preview", async () => {
    const { id } = await createPreviewedJob(services);
    await addWorkout(services, { hasRoute: true });
    expect((await writeRepairJob(services, id)).error?.code).toBe("targetChanged");
  });

  test("accepts a changed target after another preview", async () => {
    const { id } = await createPreviewedJob(services);
    await addWorkout(services, { hasRoute: true });
    await writeRepairJob(services, id);
    await previewRepairJob(services, id);
    expect((await writeRepairJob(services, id)).state).toBe("written");
  });

  test.each(["merge", "newFromGpx"] as const)("writes one of two %s jobs", async (mode) => {
    const jobs = [
      await createPreviewedJob(services, mode),
      await createPreviewedJob(services, mode),
    ];
    await Promise.all(jobs.map(({ id }) => writeRepairJob(services, id)));
    expect((await getRepairJob(services, jobs[1].id)).error?.code).toBe("replacementExists");
    expect(listWrittenWorkouts(services)).toHaveLength(1);
  });

  test("finds a workout from a file that records the same activity as the target", async () => {
    await writeRepairJob(services, (await createPreviewedJob(services, "newFromGpx")).id);
    const { id } = await createPreviewedJob(services);
    expect((await writeRepairJob(services, id)).error?.code).toBe("replacementExists");
  });

  describe("with a repair of a repair", () => {
    let firstJob: RepairJob;
    let secondJob: RepairJob;
    beforeEach(async () => {
      firstJob = await writeRepairJob(services, (await createPreviewedJob(services)).id);
      const targetWorkoutUuid = firstJob.resultWorkoutUuid;
      const { id } = await createRepairJob(services, { ...firstJob, targetWorkoutUuid });
      await previewRepairJob(services, id);
      secondJob = await writeRepairJob(services, id);
    });

    test("does not take the target for a duplicate", () => {
      expect(secondJob).toMatchObject({ state: "written", error: null });
    });

    test("finds the second replacement after the first is undone", async () => {
      await undoRepairJob(services, firstJob.id);
      await previewRepairJob(services, firstJob.id);
      expect((await writeRepairJob(services, firstJob.id)).error?.code).toBe("replacementExists");
    });
  });

  test("finds an earlier workout from a file without read access", async () => {
    await writeRepairJob(services, (await createPreviewedJob(services, "newFromGpx")).id);
    const { id } = await createPreviewedJob(services, "newFromGpx");
    await services.healthStore.setPermissions({ read: "notRequested" });
    expect((await previewRepairJob(services, id)).hasReplacement).toBe(true);
  });

  test("ignores a replacement that the user deleted", async () => {
    const earlierJob = await writeRepairJob(services, (await createPreviewedJob(services)).id);
    await services.healthStore.removeWorkout(earlierJob.resultWorkoutUuid!);
    const { id } = await createPreviewedJob(services);
    expect((await writeRepairJob(services, id)).error).toBeNull();
  });
});
