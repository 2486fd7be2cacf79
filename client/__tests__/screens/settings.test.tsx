import { screen, waitFor } from "@testing-library/react-native";

import { DARK_PALETTE } from "@/constants/palettes";
import { listFiles } from "@/services/files/readFiles";
import { createFileSource } from "@test/createTestServices";
import { buildGpxFile, buildRecords } from "@test/fileBuilders";
import { createOnboardedInstall } from "@test/launchApp";
import { buildDropoutTrack } from "@test/screenFixtures";
import { addWorkout, importTrack } from "@test/serviceFixtures";
import {
  expectLabel,
  expectText,
  importSources,
  launchOnTab,
  pressButtons,
  returnToForeground,
  selectOption,
} from "@test/userActions";
import { buildWorkoutTrack } from "@test/workoutBuilders";

test("Miles applies to files, workouts and repairs", async () => {
  const services = await createOnboardedInstall();
  await addWorkout(services, { track: buildDropoutTrack() });
  await importTrack(services, buildWorkoutTrack());
  await launchOnTab("Settings", services);
  await selectOption("Miles");
  await pressButtons("Files");
  await expectText("1.12 mi · 601 points");
  await pressButtons("Workouts", /1\.12 mi/);
  await expectLabel("Pace: 8:56 /mi");
  await pressButtons("Repair with GPX", "Preview");
  await expectLabel("New route of 1.12 mi");
  expect(screen.queryAllByText(/\bkm\b/, { includeHiddenElements: true })).toEqual([]);
});

test("a preference survives a relaunch", async () => {
  const services = await createOnboardedInstall();
  await launchOnTab("Settings", services);
  await selectOption("Miles");
  screen.unmount();
  await launchOnTab("Settings", services);
  expect(await screen.findByRole("radio", { name: "Miles" })).toBeChecked();
});

test("a preference that cannot be saved is reported and not applied", async () => {
  const services = await createOnboardedInstall();
  await launchOnTab("Settings", services);
  jest.spyOn(services.platform.keyValueStore, "setItem").mockRejectedValue(new Error("EIO"));
  await selectOption("Miles");
  await expectText(/couldn’t use this phone’s storage/);
  expect(screen.getByRole("radio", { name: "Kilometers" })).toBeChecked();
});

test("the default activity applies to a file that names none", async () => {
  const services = await createOnboardedInstall();
  await launchOnTab("Settings", services);
  await selectOption("Walk");
  await pressButtons("Files");
  await importSources(services, createFileSource("plain.gpx", buildGpxFile([buildRecords(10)])));
  await expectText(/^Walk ·/);
});

test("Dark overrides the system's appearance", async () => {
  await launchOnTab("Settings", await createOnboardedInstall());
  await selectOption("Dark");
  await waitFor(() =>
    expect(screen.getByText("Units")).toHaveStyle({ color: DARK_PALETTE.textPrimary }),
  );
});

test("the access status is refreshed on return to the foreground", async () => {
  const services = await createOnboardedInstall();
  await launchOnTab("Settings", services);
  await expectText(/Writing: allowed/);
  await services.healthStore.setPermissions({ write: "denied" });
  await returnToForeground();
  await expectText(/Writing: not allowed/);
});

test("the access row opens the system's settings", async () => {
  const openSystemScreen = jest.fn(async () => {});
  await launchOnTab("Settings", await createOnboardedInstall({ openSystemScreen }));
  await pressButtons(/Writing: allowed/);
  expect(openSystemScreen).toHaveBeenCalledWith("accessSettings");
});

test("cancelling Delete all local data keeps the files", async () => {
  const services = await createOnboardedInstall();
  await importTrack(services);
  await launchOnTab("Settings", services);
  await pressButtons("Delete all local data", "Cancel");
  expect(await listFiles(services)).toHaveLength(1);
});
