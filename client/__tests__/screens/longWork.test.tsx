import { act, screen } from "@testing-library/react-native";

import { listFiles } from "@/services/files/readFiles";
import type { TestServices } from "@test/createTestServices";
import { createOnboardedInstall, launchApp } from "@test/launchApp";
import { addPastWorkout, buildSpikedTrack, createDeferred } from "@test/screenFixtures";
import { importTrack } from "@test/serviceFixtures";
import {
  expectText,
  launchOnTab,
  pressButtons,
  returnToForeground,
  toggleSwitch,
} from "@test/userActions";
import { buildRecording, buildWorkoutTrack } from "@test/workoutBuilders";

/** Suspends every read of a stored track until the returned function is called. */
function suspendTrackReads({ platform: { database } }: TestServices): () => Promise<void> {
  const read = createDeferred();
  const getAll = database.getAllAsync.bind(database);
  jest.spyOn(database, "getAllAsync").mockImplementation(async (source, parameters) => {
    if (source.includes("trackChunks")) await read.promise;
    return getAll(source, parameters);
  });
  return () => act(async () => read.resolve());
}

async function launchWithFile(track = buildWorkoutTrack()): Promise<TestServices> {
  const services = await createOnboardedInstall();
  await services.healthStore.addRecording(buildRecording());
  await importTrack(services, track);
  await launchApp(services);
  return services;
}

describe("progress", () => {
  test("a file that is slow to open shows its progress", async () => {
    suspendTrackReads(await launchWithFile());
    await pressButtons("Loop");
    await expectText("0%");
  });

  test("Cancel leaves a file that is slow to open", async () => {
    suspendTrackReads(await launchWithFile());
    await pressButtons("Loop", "Cancel");
    await expectText("1 file");
  });

  test("a cancelled edit is not saved", async () => {
    const services = await launchWithFile(buildSpikedTrack());
    await pressButtons("Loop");
    await expectText("Use in repair");
    const resumeReads = suspendTrackReads(services);
    await pressButtons("Remove all spikes", "Cancel");
    await resumeReads();
    await screen.findByRole("button", { name: "Use in repair" });
    expect((await listFiles(services))[0].edits.removedSpikes).toEqual([]);
  });
});

describe("a covered screen", () => {
  test("Repair Setup does not read the workout again behind Preview", async () => {
    const services = await launchWithFile();
    await pressButtons("Loop", "Use in repair");
    await toggleSwitch(/spikes/);
    const getSamples = jest.spyOn(services.healthStore, "getSamples");
    await pressButtons("Preview");
    await expectText("Write to Health");
    await returnToForeground();
    expect(getSamples.mock.calls.filter(([, type]) => type === "heartRate")).toHaveLength(1);
  });

  test("Workouts postpones its refresh until it is shown", async () => {
    const services = await createOnboardedInstall();
    await launchOnTab("Workouts", services);
    await expectText("No workouts found in this period");
    await pressButtons("Files");
    await addPastWorkout(services, "Alpha");
    const listWorkouts = jest.spyOn(services.healthStore, "listWorkouts");
    await returnToForeground();
    expect(listWorkouts).not.toHaveBeenCalled();
    await pressButtons("Workouts");
    await expectText(/Alpha/);
  });
});
