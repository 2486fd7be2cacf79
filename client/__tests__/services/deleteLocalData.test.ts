import { deleteLocalData } from "@/services/deleteLocalData";
import { exportFile } from "@/services/export/exportRoute";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { updateSettings } from "@/services/settings/updateSettings";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { countRows, createPreviewedJob } from "@test/serviceFixtures";

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
  const job = await writeRepairJob(services, (await createPreviewedJob(services)).id);
  await exportFile(services, job.fileId!);
});

test("empties every table", async () => {
  await deleteLocalData(services);
  const source = "SELECT name FROM sqlite_schema WHERE type = 'table'";
  const tables = await services.database.getAllAsync<{ name: string }>(source, []);
  expect(await countRows(services, ...tables.map(({ name }) => name))).toBe(0);
});

test("deletes temporary files", async () => {
  await deleteLocalData(services);
  expect(services.fileAccess.temporaryFileNames.size).toBe(0);
});

test("clears the analytics queue", async () => {
  await deleteLocalData(services);
  expect(services.analytics.eventNames).toEqual([]);
});

test("keeps the settings and renews installId", async () => {
  await updateSettings(services, { units: "imperial", onboardingDone: true });
  const { installId, ...keptSettings } = services.settings.getSnapshot();
  await deleteLocalData(services);
  expect(services.settings.getSnapshot()).toMatchObject(keptSettings);
  expect(services.settings.getSnapshot().installId).not.toBe(installId);
});

test("leaves the health store unchanged", async () => {
  const workouts = services.healthStore.getStoredWorkouts();
  await deleteLocalData(services);
  expect(services.healthStore.getStoredWorkouts()).toEqual(workouts);
});
