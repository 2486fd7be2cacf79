import { readActivityFile } from "@/lib/formats/readActivityFile";
import { getRecordCount } from "@/lib/track/model";
import { listFiles } from "@/services/files/readFiles";
import { createIndoorRidePair } from "@dev/samples/pairs";
import { toFileSource } from "@dev/samples/sampleFile";
import { createOnboardedInstall, launchApp } from "@test/launchApp";
import { buildDropoutTrack, buildSpikedTrack, getWrittenRecording } from "@test/screenFixtures";
import { addWorkout, importTrack } from "@test/serviceFixtures";
import { task } from "@test/task";
import { expectText, importSources, pressButtons, selectOption } from "@test/userActions";
import { buildWorkoutTrack, sumValues } from "@test/workoutBuilders";

async function mergeIndoorRide() {
  const services = await createOnboardedInstall({
    permissions: { read: "granted", write: "notRequested", consentedRouteUuids: [] },
  });
  const { file, recording: original } = await createIndoorRidePair(Date.now(), 0);
  await services.healthStore.addRecording(original);
  await launchApp(services);
  await importSources(services, toFileSource(file));
  await pressButtons("Use in repair", "Preview", "Write to Health");
  await expectText("Saved to Health");
  return { services, file, original };
}

test("a merged indoor ride has the file's route, distance, power and cadence", async () => {
  const { services, file } = await mergeIndoorRide();
  const { track } = await readActivityFile(await toFileSource(file).readBytes(), task);
  const [{ summary }] = await listFiles(services);

  const { workout, route, samples } = await getWrittenRecording(services);
  expect(route?.latitude).toEqual(track.latitude);
  expect(route?.longitude).toEqual(track.longitude);
  expect(workout.distanceM).toBeCloseTo(summary.distanceM, 1);
  expect(sumValues(samples.distance)).toBeCloseTo(summary.distanceM, 1);
  expect(samples.power?.values).toEqual(track.power);
  expect(samples.cadence?.values).toEqual(track.cadence);
});

test("a merged indoor ride has the watch's heart rate and energy", async () => {
  const { services, original } = await mergeIndoorRide();
  const { samples } = await getWrittenRecording(services);
  expect(samples.heartRate).toEqual(original.samples.heartRate);
  expect(samples.energy).toEqual(original.samples.energy);
});

test("a merge leaves the original untouched", async () => {
  const { services } = await mergeIndoorRide();
  const { recording: original } = await createIndoorRidePair(Date.now(), 0);
  expect(await services.healthStore.getStoredRecording("indoor-ride")).toEqual(original);
});

test("importing, merging and writing make no network request", async () => {
  const requestApis = (["fetch", "XMLHttpRequest", "WebSocket"] as const).map((name) => {
    const api = jest.fn();
    Object.defineProperty(globalThis, name, { value: api, configurable: true });
    return api;
  });
  await mergeIndoorRide();
  expect(requestApis.flatMap((api) => api.mock.calls)).toEqual([]);
});

test("a workout with a dropout and a matching file is repaired in five taps", async () => {
  const services = await createOnboardedInstall();
  await addWorkout(services, { track: buildDropoutTrack() });
  await importTrack(services, buildWorkoutTrack());
  await launchApp(services);
  await pressButtons("Workouts", /1 problem$/, "Repair with GPX", "Preview", "Write to Health");
  await expectText("Saved to Health");
  expect(getRecordCount((await getWrittenRecording(services)).route!)).toBe(601);
});

test("a workout with spikes is repaired without a file in five taps", async () => {
  const services = await createOnboardedInstall();
  await addWorkout(services, { track: buildSpikedTrack() });
  await launchApp(services);
  await pressButtons("Workouts", /2 problems$/, "Remove spikes", "Preview", "Write to Health");
  await expectText("Saved to Health");
  expect((await getWrittenRecording(services)).workout.distanceM).toBeCloseTo(1800, -1);
});

test("a file without a matching workout is written as a new workout", async () => {
  const services = await createOnboardedInstall();
  await importTrack(services, buildWorkoutTrack());
  await launchApp(services);
  await pressButtons("Loop", "Use in repair");
  await selectOption("New workout from GPX");
  await pressButtons("Preview", "Write to Health");
  await expectText("Saved to Health");
  expect((await getWrittenRecording(services)).workout).toMatchObject({
    originalUuid: null,
    distanceM: expect.closeTo(1800, 0),
  });
});
