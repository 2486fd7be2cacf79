import { deleteLocalData } from "@/services/deleteLocalData";
import { deleteFile } from "@/services/files/deleteFile";
import { HealthError } from "@/services/health/healthStore";
import { deleteRepairJob, getRepairJob, updateRepairJob } from "@/services/repair/jobs";
import type { RepairJob } from "@/services/repair/model";
import { previewRepairJob } from "@/services/repair/previewRepairJob";
import { isRollbackPending, retryPendingRollbacks } from "@/services/repair/rollback";
import { doesOriginalExist, undoRepairJob } from "@/services/repair/undoRepairJob";
import { listWorkouts } from "@/services/workouts/listWorkouts";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { createPreviewedJob, listWrittenWorkouts, PERIOD } from "@test/serviceFixtures";

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

/** Stops the app just after the store has saved the workout. */
async function interruptWrite(): Promise<RepairJob> {
  const job = await createPreviewedJob(services);
  const { saveWorkout } = services.healthStore;
  await new Promise((resolve) => {
    jest
      .spyOn(services.healthStore, "saveWorkout")
      .mockImplementationOnce(
        (draft, task) => new Promise(() => resolve(saveWorkout(draft, task))),
      );
    void writeRepairJob(services, job.id);
  });
  return job;
}

/** Makes the store fail from just after it has saved the workout. */
async function failWriteAndRollback(): Promise<RepairJob> {
  const { id } = await createPreviewedJob(services);
  const { saveWorkout, setBehavior } = services.healthStore;
  jest
    .spyOn(services.healthStore, "saveWorkout")
    .mockImplementationOnce((draft, task) =>
      saveWorkout(draft, task).finally(() => setBehavior("throw")),
    );
  return writeRepairJob(services, id);
}

async function relaunchApp(): Promise<void> {
  services = await createTestServices(services.platform);
  await services.healthWriteQueue(() => {});
}

describe("an interrupted write", () => {
  test("is rolled back and fails at launch", async () => {
    const { id } = await interruptWrite();
    await relaunchApp();
    const job = await getRepairJob(services, id);
    expect(job).toMatchObject({ state: "failed", error: { code: "writeInterrupted" } });
    expect(listWrittenWorkouts(services)).toEqual([]);
  });

  test("does not block the launch while the store hangs", async () => {
    const { id } = await interruptWrite();
    jest.spyOn(services.healthStore, "deleteRepair").mockReturnValue(new Promise(() => {}));
    const relaunchedServices = await createTestServices(services.platform);
    expect((await getRepairJob(relaunchedServices, id)).state).toBe("failed");
  });

  test("is rolled back at a later launch if the store refuses", async () => {
    await interruptWrite();
    services.healthStore.setBehavior("throw");
    await relaunchApp();
    services.healthStore.setBehavior("normal");
    await relaunchApp();
    expect(listWrittenWorkouts(services)).toEqual([]);
  });

  test("is kept if the user has deleted the original", async () => {
    const { id } = await interruptWrite();
    await services.healthStore.removeWorkout("original");
    await relaunchApp();
    expect(await getRepairJob(services, id)).toMatchObject({
      error: { code: "replacementIsOnlyCopy" },
      resultWorkoutUuid: listWrittenWorkouts(services)[0].uuid,
    });
  });
});

describe("a failed rollback", () => {
  let job: RepairJob;
  beforeEach(async () => {
    job = await failWriteAndRollback();
    services.healthStore.setBehavior("normal");
  });

  test("does not mark the original as replaced", async () => {
    expect((await listWorkouts(services, PERIOD, null)).items).toMatchObject([
      { hasReplacement: false },
      { hasReplacement: false },
    ]);
  });

  test("is reported on the job", async () => {
    expect(job.error?.code).toBe("storeFailure");
    expect(await isRollbackPending(services, job.id)).toBe(true);
  });

  test("leaves one workout after Retry", async () => {
    const { resultWorkoutUuid } = await writeRepairJob(services, job.id);
    expect(listWrittenWorkouts(services)).toMatchObject([{ uuid: resultWorkoutUuid }]);
  });

  test("does not make another job a duplicate", async () => {
    const { id } = await createPreviewedJob(services);
    const { resultWorkoutUuid } = await writeRepairJob(services, id);
    expect(listWrittenWorkouts(services)).toMatchObject([{ uuid: resultWorkoutUuid }]);
  });

  test.each([
    ["the job", () => deleteRepairJob(services, job.id)],
    ["its file", () => deleteFile(services, job.fileId!)],
    ["all local data", () => deleteLocalData(services)],
  ])("is still retried after deleting %s", async (_name, deleteData) => {
    await deleteData();
    await retryPendingRollbacks(services);
    expect(listWrittenWorkouts(services)).toEqual([]);
  });

  test("never lets Retry delete the only copy", async () => {
    const onlyCopies = listWrittenWorkouts(services);
    await services.healthStore.removeWorkout("original");
    await writeRepairJob(services, job.id);
    expect((await writeRepairJob(services, job.id)).error?.code).toBe("replacementIsOnlyCopy");
    expect(listWrittenWorkouts(services)).toEqual(onlyCopies);
  });

  test("never lets an edited job replace the only copy", async () => {
    const onlyCopies = listWrittenWorkouts(services);
    await services.healthStore.removeWorkout("original");
    const options = { ...job.options, mode: "newFromGpx" as const };
    await updateRepairJob(services, job.id, { ...job, options });
    await previewRepairJob(services, job.id);
    await writeRepairJob(services, job.id);
    expect(listWrittenWorkouts(services)).toEqual(onlyCopies);
  });
});

describe("undo", () => {
  let job: RepairJob;
  beforeEach(async () => {
    job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
  });

  test("deletes only the replacement", async () => {
    await undoRepairJob(services, job.id);
    expect(services.healthStore.getStoredWorkouts()).toMatchObject([{ uuid: "original" }]);
  });

  test("returns the job to draft", async () => {
    const undoneJob = await undoRepairJob(services, job.id);
    expect(undoneJob).toMatchObject({ state: "draft", resultWorkoutUuid: null, error: null });
  });

  test("refuses to delete the only copy", async () => {
    await services.healthStore.removeWorkout("original");
    await expect(undoRepairJob(services, job.id)).rejects.toMatchObject({
      code: "replacementIsOnlyCopy",
    });
    expect(listWrittenWorkouts(services)).toHaveLength(1);
  });

  test("deletes the only copy once confirmed", async () => {
    await services.healthStore.removeWorkout("original");
    await undoRepairJob(services, job.id, { shouldDeleteOnlyCopy: true });
    expect(listWrittenWorkouts(services)).toEqual([]);
  });

  test("marks the job if the deletion fails", async () => {
    const error = new HealthError("storeFailure", "deleteRepair failed.");
    jest.spyOn(services.healthStore, "deleteRepair").mockRejectedValue(error);
    await expect(undoRepairJob(services, job.id)).rejects.toBe(error);
    expect((await getRepairJob(services, job.id)).error?.code).toBe("undoIncomplete");
  });
});

test("a workout from a deleted file has no original", async () => {
  const job = await writeRepairJob(services, (await createPreviewedJob(services, "newFromGpx")).id);
  await deleteFile(services, job.fileId!);
  expect(await doesOriginalExist(services, job.id)).toBe(false);
});
