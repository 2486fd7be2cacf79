import { createDefaultOptions } from "@/lib/repair/options";
import { REPAIR_MODES, type RepairMode } from "@/lib/repair/types";
import type { Track } from "@/lib/track/model";
import { importFile } from "@/services/importFile";
import { createRepairJob } from "@/services/repair/jobs";
import { previewRepairJob } from "@/services/repair/previewRepairJob";
import { undoRepairJob } from "@/services/repair/undoRepairJob";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { createServices } from "@/services/services";
import { createWatchRecording } from "@dev/watchRecording";
import { createTestPlatform } from "@test/createTestServices";
import { ADAPTER_HARNESSES } from "@test/health/harnesses";
import { createRange } from "@test/health/recordings";
import { createGpxSource } from "@test/serviceFixtures";
import { buildTrack, displacePoints, removeRecords } from "@test/trackBuilders";

const FILE_TRACK = buildTrack({
  recordCount: 600,
  elevationM: (index) => 400 + index / 10,
  cadence: 85,
  power: 240,
});
/** A write reports at least this much on both stores once its last samples are sent. */
const LAST_BATCH_PROGRESS = 0.74;
const PAUSE = createRange(500, 530);

/** Has a dropout and a spike, and no position at the workout's end, as Health Connect requires. */
async function createBrokenRecording() {
  const intactTrack = buildTrack({ recordCount: 600, heartRate: 150 });
  const spikedTrack = displacePoints(intactTrack, { startIndex: 50, endIndex: 51 }, 900);
  const track = removeRecords(spikedTrack, { startIndex: 200, endIndex: 320 });
  const recording = await createWatchRecording({ track, activityType: "run" }, { hasRoute: true });
  return {
    ...recording,
    workout: { ...recording.workout, ...createRange(0, 600), pauses: [PAUSE] },
  };
}

describe.each(ADAPTER_HARNESSES)("%s", (_name, createHarness) => {
  async function previewRepair(mode: RepairMode, track: Track = FILE_TRACK) {
    const harness = createHarness();
    const services = await createServices({
      ...(await createTestPlatform()),
      healthStore: harness.store,
    });
    await harness.store.requestRead();
    const job = await createRepairJob(services, {
      fileId: (await importFile(services, await createGpxSource(track))).file.id,
      targetWorkoutUuid: harness.addRecording(await createBrokenRecording()),
      options: createDefaultOptions(mode),
    });
    await previewRepairJob(services, job.id);
    harness.calls.setFault(null);
    return { ...harness, services, job, write: () => writeRepairJob(services, job.id) };
  }

  it.each(REPAIR_MODES)("writes and verifies a %s repair", async (mode) => {
    const { write } = await previewRepair(mode);
    expect(await write()).toMatchObject({ state: "written", error: null });
  });

  it("keeps the original's pause", async () => {
    const { write, store } = await previewRepair("merge");
    const { resultWorkoutUuid } = await write();
    expect((await store.getWorkout(resultWorkoutUuid!))?.pauses).toEqual([PAUSE]);
  });

  it("writes a route longer than Health Connect's limit", async () => {
    const { write } = await previewRepair("newFromGpx", buildTrack({ recordCount: 13_000 }));
    expect(await write()).toMatchObject({ state: "written", error: null });
  });

  it("leaves no object after an undo", async () => {
    const { write, services, countOwnObjects } = await previewRepair("merge");
    await undoRepairJob(services, (await write()).id);
    expect(countOwnObjects()).toBe(0);
  });

  it("leaves no object after an undo of a workout that the user has deleted", async () => {
    const { write, services, removeWorkout, countOwnObjects } = await previewRepair("merge");
    const { id, resultWorkoutUuid } = await write();
    removeWorkout(resultWorkoutUuid!);
    await undoRepairJob(services, id);
    expect(countOwnObjects()).toBe(0);
  });

  it("writes one copy again after an undo", async () => {
    const { write, services, countOwnObjects } = await previewRepair("merge");
    const { id } = await write();
    const objectCount = countOwnObjects();
    await undoRepairJob(services, id);
    await previewRepairJob(services, id);
    expect(await write()).toMatchObject({ state: "written", error: null });
    expect(countOwnObjects()).toBe(objectCount);
  });

  it("keeps a cancelled write if the original was deleted during it", async () => {
    const { job, services, store, removeWorkout } = await previewRepair("merge");
    const controller = new AbortController();
    const { error, resultWorkoutUuid } = await writeRepairJob(services, job.id, {
      signal: controller.signal,
      onProgress(fraction) {
        if (fraction < LAST_BATCH_PROGRESS || controller.signal.aborted) return;
        removeWorkout(job.targetWorkoutUuid!);
        controller.abort();
      },
    });
    expect(error?.code).toBe("replacementIsOnlyCopy");
    expect(await store.getWorkout(resultWorkoutUuid!)).toMatchObject({ repairJobId: job.id });
  });

  it("rolls back a job whose read-back fails, and writes it once on Retry", async () => {
    const reference = await previewRepair("merge");
    await reference.write();
    const { write, calls, countOwnObjects } = await previewRepair("merge");
    calls.setFault({ callIndex: reference.calls.names.length - 1, timing: "before" });

    expect(await write()).toMatchObject({ state: "failed", error: { code: "storeFailure" } });
    expect(countOwnObjects()).toBe(0);
    expect(await write()).toMatchObject({ state: "written" });
    expect(countOwnObjects()).toBe(reference.countOwnObjects());
  });
});
