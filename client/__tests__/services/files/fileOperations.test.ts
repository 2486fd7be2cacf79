import { NO_EDITS } from "@/lib/track/types";
import { countDraftsUsingFile, deleteFile } from "@/services/files/deleteFile";
import { renameFile, saveFileEdits, setFileActivityType } from "@/services/files/editFile";
import { getFile, listFiles, loadTrack } from "@/services/files/readFiles";
import { getRepairJob, listRepairJobs } from "@/services/repair/jobs";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { countRows, createDraftJob, createPreviewedJob, importTrack } from "@test/serviceFixtures";
import { buildTrack } from "@test/trackBuilders";

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

const TRIM_EDITS = { ...NO_EDITS, trim: { startIndex: 10, endIndex: 61 } };

describe("reading", () => {
  test("lists the most recent import first", async () => {
    const first = await importTrack(services, buildTrack({ recordCount: 5 }));
    const second = await importTrack(services);
    expect(await listFiles(services)).toEqual([second, first]);
  });

  test("rejects an unknown id", async () => {
    await expect(getFile(services, "unknown")).rejects.toMatchObject({ code: "fileNotFound" });
  });
});

describe("renameFile", () => {
  test("stores SQL syntax as text", async () => {
    const { id } = await importTrack(services);
    const name = "'); DROP TABLE files; -- 走る";
    expect((await renameFile(services, id, ` ${name} `)).name).toBe(name);
  });

  test("keeps the name when the new one is blank", async () => {
    const { id } = await importTrack(services);
    expect((await renameFile(services, id, "  ")).name).toBe("Loop");
  });

  test("retitles a job without resetting it", async () => {
    const job = await createPreviewedJob(services);
    await renameFile(services, job.fileId!, "Tempo");
    expect(await getRepairJob(services, job.id)).toEqual({ ...job, title: "Tempo" });
  });
});

describe("editing", () => {
  test("updates the summary", async () => {
    const { id } = await importTrack(services);
    const { summary } = await saveFileEdits(services, id, TRIM_EDITS);
    expect(summary).toMatchObject({ pointCount: 51, distanceM: expect.closeTo(150) });
  });

  test("leaves the stored track unchanged", async () => {
    const { id } = await importTrack(services);
    await saveFileEdits(services, id, TRIM_EDITS);
    expect(await loadTrack(services, id)).toEqual(buildTrack());
  });

  test("restores the imported file with NO_EDITS", async () => {
    const file = await importTrack(services);
    await saveFileEdits(services, file.id, TRIM_EDITS);
    expect(await saveFileEdits(services, file.id, NO_EDITS)).toEqual(file);
  });

  test("summarizes a file whose every segment is excluded as empty", async () => {
    const { id } = await importTrack(services);
    const file = await saveFileEdits(services, id, { ...NO_EDITS, excludedSegmentIndexes: [0] });
    expect(file.summary).toMatchObject({ pointCount: 0, distanceM: 0, thumbnail: null });
  });

  test("keeps the summary in step with concurrent changes", async () => {
    const { id } = await importTrack(services);
    await Promise.all([
      saveFileEdits(services, id, TRIM_EDITS),
      setFileActivityType(services, id, "ride"),
    ]);
    const file = await getFile(services, id);
    expect(file).toMatchObject({ activityType: "ride", summary: { pointCount: 51 } });
  });

  test("returns a previewed job to draft", async () => {
    const job = await createPreviewedJob(services);
    await saveFileEdits(services, job.fileId!, TRIM_EDITS);
    expect((await getRepairJob(services, job.id)).state).toBe("draft");
  });

  test("leaves a written job unchanged", async () => {
    const job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
    await saveFileEdits(services, job.fileId!, TRIM_EDITS);
    expect(await getRepairJob(services, job.id)).toEqual(job);
  });
});

describe("deleteFile", () => {
  test("counts drafts and not history", async () => {
    await writeRepairJob(services, (await createPreviewedJob(services)).id);
    const draft = await createDraftJob(services);
    expect(await countDraftsUsingFile(services, draft.fileId!)).toBe(1);
  });

  test("deletes the chunks and the drafts", async () => {
    const job = await createPreviewedJob(services);
    await deleteFile(services, job.fileId!);
    expect(await countRows(services, "files", "trackChunks", "sourceChunks", "repairJobs")).toBe(0);
  });

  test("keeps written history", async () => {
    const job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
    await deleteFile(services, job.fileId!);
    expect(await listRepairJobs(services)).toEqual([{ ...job, fileId: null }]);
  });

  test("leaves no content in the database file", async () => {
    await deleteFile(services, (await importTrack(services)).id);
    const content = Buffer.from(services.platform.database.exportBytes()).toString("latin1");
    expect(/trkpt|Loop/.test(content)).toBe(false);
  });
});
