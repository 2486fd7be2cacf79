import { screen } from "@testing-library/react-native";

import { createDefaultOptions } from "@/lib/repair/options";
import { listFiles } from "@/services/files/readFiles";
import { HealthError } from "@/services/health/healthStore";
import { createRepairJob, listRepairJobs } from "@/services/repair/jobs";
import type { TestServices } from "@test/createTestServices";
import { createOnboardedInstall, launchApp } from "@test/launchApp";
import { addPastWorkout } from "@test/screenFixtures";
import { addWorkout, createDraftJob, createGpxSource, importTrack } from "@test/serviceFixtures";
import { buildTrack } from "@test/trackBuilders";
import {
  expectLabel,
  expectNoText,
  expectText,
  launchDraftPreview,
  launchOnTab,
  openFromAnotherApp,
  pressButtons,
  selectOption,
} from "@test/userActions";

let services: TestServices;
beforeEach(async () => {
  services = await createOnboardedInstall();
});

describe("a merge that leaves out the watch's heart rate", () => {
  beforeEach(async () => {
    const options = createDefaultOptions("merge");
    await createRepairJob(services, {
      fileId: (await importTrack(services)).id,
      targetWorkoutUuid: (await addWorkout(services)).uuid,
      options: { ...options, metricSources: { ...options.metricSources, heartRate: "none" } },
    });
    await launchDraftPreview(services);
  });

  test("is flagged in Preview", async () => {
    await expectText("The new workout won’t have the original’s heart rate.");
  });

  test("is flagged beside the reminder to remove the original", async () => {
    await pressButtons("Write to Health");
    await expectText(/what only it has: heart rate\.$/);
  });
});

test("a new workout at the time of a recorded one is flagged in Preview", async () => {
  await createDraftJob(services, "newFromGpx");
  await launchDraftPreview(services);
  await expectText("This may count twice");
});

test("a failed workout lookup does not preselect a new workout", async () => {
  await importTrack(services);
  services.healthStore.setBehavior("throw");
  await launchApp(services);
  await pressButtons("Loop", "Use in repair");
  expect(await screen.findByRole("radio", { name: /^Merge GPX/ })).toBeChecked();
});

test("setting up the same repair twice keeps one draft", async () => {
  await importTrack(services);
  await addWorkout(services, { hasRoute: false });
  await launchApp(services);
  await pressButtons("Loop", "Use in repair", "Preview", "Back", "Back");
  await pressButtons("Use in repair", "Preview");
  await expectText("What will be written");
  expect(await listRepairJobs(services)).toHaveLength(1);
});

test("a file opened from another app closes the delete confirmation of the current file", async () => {
  await importTrack(services);
  await launchApp(services);
  await pressButtons("Loop", "More actions", "Delete file");
  await expectText("Delete this file?");
  await openFromAnotherApp(services, await createGpxSource(buildTrack({ power: 200 }), "Other"));
  await expectLabel(/^Avg power/);
  await expectNoText("Delete this file?");
  expect(await listFiles(services)).toHaveLength(2);
});

test("a workout with an unreadable route stays in a filtered list", async () => {
  await addPastWorkout(services, "Watch");
  jest
    .spyOn(services.healthStore, "getRoute")
    .mockRejectedValue(new HealthError("storeFailure", "getRoute failed."));
  await launchOnTab("Workouts", services);
  await selectOption("No route");
  await expectLabel(/Watch.*Unreadable$/);
});
