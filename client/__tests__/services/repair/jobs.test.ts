import { createDefaultOptions } from "@/lib/repair/options";
import {
  deleteRepairJob,
  getRepairJob,
  listRepairJobs,
  updateRepairJob,
} from "@/services/repair/jobs";
import { previewRepairJob } from "@/services/repair/previewRepairJob";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { createDraftJob, createPreviewedJob } from "@test/serviceFixtures";
import { START_MS } from "@test/trackBuilders";

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

test("a new job describes its file and its workout", async () => {
  await createDraftJob(services);
  expect(await listRepairJobs(services)).toMatchObject([
    {
      state: "draft",
      title: "Loop",
      subject: { startMs: START_MS, sport: "run", isIndoor: true, sourceName: "Apple Watch" },
      thumbnail: expect.stringMatching(/^M/),
    },
  ]);
});

test("a job drops the workout that its mode does not use", async () => {
  expect((await createDraftJob(services, "newFromGpx")).targetWorkoutUuid).toBeNull();
});

test("a preview marks the job and stores its warnings", async () => {
  const job = await createDraftJob(services);
  await updateRepairJob(services, job.id, { ...job, options: { ...job.options, offsetSec: 70 } });
  await previewRepairJob(services, job.id);
  expect(await getRepairJob(services, job.id)).toMatchObject({
    state: "previewed",
    warnings: [{ code: "lowOverlap" }],
  });
});

test("a repeated preview leaves a written job unchanged", async () => {
  const job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
  expect((await previewRepairJob(services, job.id)).job).toEqual(job);
});

test("an update returns a previewed job to draft", async () => {
  const job = await createPreviewedJob(services);
  const options = createDefaultOptions("replaceRoute");
  const updatedJob = await updateRepairJob(services, job.id, { ...job, options });
  expect(updatedJob).toMatchObject({ state: "draft", options, previewFingerprint: null });
});

test.each([3601, -3601, NaN])("an update refuses offsetSec %d", async (offsetSec) => {
  const job = await createDraftJob(services);
  await expect(
    updateRepairJob(services, job.id, { ...job, options: { ...job.options, offsetSec } }),
  ).rejects.toMatchObject({ code: "invalidOffset" });
});

test("a draft can be deleted", async () => {
  await deleteRepairJob(services, (await createDraftJob(services)).id);
  expect(await listRepairJobs(services)).toEqual([]);
});

test("a written job cannot be deleted", async () => {
  const job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
  await expect(deleteRepairJob(services, job.id)).rejects.toMatchObject({
    code: "invalidJobState",
  });
});
