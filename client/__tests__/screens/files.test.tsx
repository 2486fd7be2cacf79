import { act } from "@testing-library/react-native";

import { listFiles } from "@/services/files/readFiles";
import { listRepairJobs } from "@/services/repair/jobs";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { createFileSource, type TestServices } from "@test/createTestServices";
import { buildFitFile, buildGpxFile, buildRecords, createFitRecord } from "@test/fileBuilders";
import { createOnboardedInstall, launchApp } from "@test/launchApp";
import { buildSpikedTrack, createDeferred } from "@test/screenFixtures";
import {
  createDraftJob,
  createGpxSource,
  createPreviewedJob,
  importTrack,
} from "@test/serviceFixtures";
import {
  expectLabel,
  expectText,
  importSources,
  pressButtons,
  requestRowDeletion,
} from "@test/userActions";

describe("import", () => {
  async function launchEmptyApp(): Promise<TestServices> {
    const services = await createOnboardedInstall();
    await launchApp(services);
    return services;
  }

  test("reports a result for each of several files", async () => {
    const services = await launchEmptyApp();
    await importSources(
      services,
      await createGpxSource(),
      createFileSource("empty.gpx", ""),
      createFileSource("trainer.fit", buildFitFile(buildRecords(10).map(createFitRecord))),
    );
    await expectText("Imported 2 of 3");
    await expectLabel(/^empty\.gpx\. This file is empty/);
    await pressButtons("Done");
    await expectText("2 files");
  });

  test("offers the existing file for a duplicate", async () => {
    const services = await createOnboardedInstall();
    await importTrack(services);
    await launchApp(services);
    await importSources(services, await createGpxSource());
    await expectText("Already imported");
    await pressButtons("Use the existing file");
    await expectText("Use in repair");
    expect(await listFiles(services)).toHaveLength(1);
  });

  test("Cancel stops the import and saves nothing", async () => {
    const services = await launchEmptyApp();
    const source = await createGpxSource();
    const read = createDeferred();
    await importSources(services, {
      ...source,
      readBytes: () => read.promise.then(source.readBytes),
    });
    await pressButtons("Cancel");
    await act(async () => read.resolve());
    await expectText("No GPX files yet");
    expect(await listFiles(services)).toEqual([]);
  });

  test("a refused file leads back to the picker", async () => {
    const services = await launchEmptyApp();
    await importSources(services, createFileSource("empty.gpx", buildGpxFile([])));
    await expectText("No track points in this file.");
    services.fileAccess.queuePickedFiles(await createGpxSource());
    await pressButtons("Choose another file");
    await expectText("Use in repair");
  });

  test("a file that was cut short says that it ends early", async () => {
    const services = await launchEmptyApp();
    const bytes = await (await createGpxSource()).readBytes();
    await importSources(services, createFileSource("cut.gpx", bytes.subarray(0, -500)));
    await expectText("This file ends early");
  });

  test.each(["utf16le", "latin1"] as const)(
    "a name encoded as %s is shown intact",
    async (encoding) => {
      const services = await launchEmptyApp();
      const prolog =
        encoding === "latin1" ? '<?xml version="1.0" encoding="ISO-8859-1"?>' : "\uFEFF";
      const text = `${prolog}<gpx><trk><name>Zürich</name><trkseg><trkpt lat="47" lon="8"/></trkseg></trk></gpx>`;
      await importSources(services, createFileSource("city.gpx", Buffer.from(text, encoding)));
      await expectText("Zürich");
    },
  );

  test("a file from another app opens on a cold start", async () => {
    const services = await createOnboardedInstall();
    services.fileAccess.openFile(await createGpxSource());
    await launchApp(services);
    await expectText("Use in repair");
  });

  test("a file from another app opens above the current tab", async () => {
    const services = await launchEmptyApp();
    const source = await createGpxSource();
    await pressButtons("Settings");
    await act(async () => services.fileAccess.openFile(source));
    await expectText("Use in repair");
  });
});

describe("list", () => {
  test("a row counts the file's problems", async () => {
    const services = await createOnboardedInstall();
    await importTrack(services, buildSpikedTrack());
    await launchApp(services);
    await expectLabel(/^Loop\..*2 problems$/);
  });

  test("a cancelled deletion keeps the file", async () => {
    const services = await createOnboardedInstall();
    await importTrack(services);
    await launchApp(services);
    await requestRowDeletion("Loop");
    await pressButtons("Cancel");
    await expectText("1 file");
    expect(await listFiles(services)).toHaveLength(1);
  });

  test("deleting a file that a draft uses says so first, then deletes both", async () => {
    const services = await createOnboardedInstall();
    await createDraftJob(services);
    await launchApp(services);
    await requestRowDeletion("Loop");
    await expectText("A draft uses this file");
    await pressButtons("Delete file");
    await expectText("No GPX files yet");
    expect(await listRepairJobs(services)).toEqual([]);
  });

  test("a written repair stays in the history after its file is deleted", async () => {
    const services = await createOnboardedInstall();
    await writeRepairJob(services, (await createPreviewedJob(services)).id);
    await launchApp(services);
    await pressButtons("Loop", "More actions", "Delete file");
    await expectText("Delete this file?");
    await pressButtons("Delete file");
    await expectText("No GPX files yet");
    await pressButtons("Repair", /Written$/);
    await expectText("Saved to Health");
  });

  test("a storage failure is explained and can be tried again", async () => {
    const services = await createOnboardedInstall();
    await services.platform.database.execAsync("ALTER TABLE files RENAME TO missing_files");
    await launchApp(services);
    await expectText("Couldn’t load your files");
    await services.platform.database.execAsync("ALTER TABLE missing_files RENAME TO files");
    await pressButtons("Try again");
    await expectText("No GPX files yet");
  });
});
