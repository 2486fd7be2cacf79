import { screen, waitFor } from "@testing-library/react-native";

import { createDefaultOptions } from "@/lib/repair/options";
import { ANALYTICS_QUEUE_KEY } from "@/services/analytics/localAnalyticsSink";
import { listFiles } from "@/services/files/readFiles";
import { createRepairJob, listRepairJobs } from "@/services/repair/jobs";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { UNREQUESTED_PERMISSIONS } from "@dev/health/fakePermissions";
import { createFileSource, type TestServices } from "@test/createTestServices";
import { createFreshInstall, createOnboardedInstall, launchApp } from "@test/launchApp";
import {
  buildDropoutTrack,
  buildTwoSegmentTrack,
  getWrittenRecording,
  readSharedTrack,
} from "@test/screenFixtures";
import {
  createGpxSource,
  createPreviewedJob,
  importTrack,
  listWrittenWorkouts,
} from "@test/serviceFixtures";
import { buildTrack, getElapsedSeconds, START_MS } from "@test/trackBuilders";
import {
  expectLabel,
  expectText,
  importSources,
  launchDraftPreview,
  pressButtons,
  selectOption,
  toggleSwitch,
} from "@test/userActions";
import { buildRecording, buildWorkoutTrack } from "@test/workoutBuilders";

const HOUR_MS = 3_600_000;

/** A merge draft of `track` and a 10-minute workout with 120 heart-rate samples and 120 kcal. */
async function createMergeDraft(track: Track = buildWorkoutTrack()): Promise<TestServices> {
  const services = await createOnboardedInstall();
  await services.healthStore.addRecording(buildRecording());
  const { id: fileId } = await importTrack(services, track);
  const options = createDefaultOptions("merge");
  await createRepairJob(services, { fileId, targetWorkoutUuid: "original", options });
  return services;
}

test("acceptance 1: a fresh install shows the empty Files list and the Import button", async () => {
  await launchApp(await createFreshInstall());
  await pressButtons("Skip");
  await expectText("No GPX files yet");
  expect(screen.getByRole("button", { name: "Import" })).toBeEnabled();
});

test("acceptance 2: a 1,200-point file is listed with its point count and distance", async () => {
  const services = await createOnboardedInstall();
  const track = buildTrack({ latitude: (index) => 47 + index * 0.00003, recordCount: 1200 });
  // The length of a meridian arc on a sphere with a radius of 6,371 km.
  const expectedKm = (6371 * 1199 * 0.00003 * Math.PI) / 180;
  await launchApp(services);
  await importSources(services, await createGpxSource(track));
  await pressButtons("Back");
  await expectText(`${expectedKm.toFixed(2)} km · 1,200 points`);
});

test("acceptance 3: a 60-second gap is listed once and drawn dashed", async () => {
  const services = await createOnboardedInstall();
  await importTrack(services, buildDropoutTrack());
  await launchApp(services);
  await pressButtons("Loop");
  await expectText("1 problem found");
  await expectLabel(/^Signal lost at 3:20\. 60 s/);
  expect((await screen.findByTestId("route-gaps")).props.strokeDasharray).toEqual([2, 6]);
});

test("acceptance 4: a text file renamed to .gpx shows an error and is not saved", async () => {
  const services = await createOnboardedInstall();
  await launchApp(services);
  await importSources(services, createFileSource("notes.gpx", "Milk, eggs, bread"));
  await expectText(/This isn’t a GPX, FIT or TCX file/);
  expect(await listFiles(services)).toEqual([]);
});

test("acceptance 5: without health access, the Grant card opens the system prompt", async () => {
  const showPrompt = jest.fn(async () => true);
  await launchApp(
    await createOnboardedInstall({ permissions: UNREQUESTED_PERMISSIONS, showPrompt }),
  );
  await pressButtons("Workouts");
  await expectText("See your workouts");
  expect(showPrompt).not.toHaveBeenCalled();
  await pressButtons("Grant access");
  await waitFor(() => expect(showPrompt.mock.calls).toEqual([["read"]]));
});

test("acceptance 6: a full overlap previews the file's distance, the watch's heart rate and energy, and no warning", async () => {
  const services = await createOnboardedInstall();
  await services.healthStore.addRecording(buildRecording());
  await importTrack(services, buildWorkoutTrack());
  await launchApp(services);
  await pressButtons("Loop", "Use in repair");
  await selectOption("Merge GPX into workout");
  await pressButtons("Preview");
  await expectLabel("Distance: from none to 1.80 km");
  await expectLabel("Heart rate: 120");
  await expectLabel("Energy: 120 kcal");
  await expectText("100% overlap");
  expect(await listRepairJobs(services)).toMatchObject([{ state: "previewed", warnings: [] }]);
});

test("acceptance 7: a file that ends 2 hours before the workout blocks writing", async () => {
  const track = buildWorkoutTrack({ startMs: START_MS - 2 * HOUR_MS - 600_000 });
  await launchDraftPreview(await createMergeDraft(track));
  await expectText("The file and the workout don’t overlap");
  expect(screen.getByRole("button", { name: "Write to Health" })).toBeDisabled();
});

test("acceptance 8: Write adds a workout with a route and keeps the original", async () => {
  const services = await createMergeDraft();
  await launchDraftPreview(services);
  await pressButtons("Write to Health");
  await expectText("Saved to Health");
  expect(await listRepairJobs(services)).toMatchObject([{ state: "written" }]);
  expect((await getWrittenRecording(services)).route?.latitude.length).toBeGreaterThanOrEqual(600);
  expect(await services.healthStore.getStoredRecording("original")).toEqual(buildRecording());
});

test("acceptance 9: denied write access fails the job with a permission message and keeps the draft", async () => {
  const services = await createMergeDraft();
  services.healthStore.setBehavior("denyWrite");
  await launchDraftPreview(services);
  await pressButtons("Write to Health");
  await expectText(/doesn’t have permission to write to Apple Health/);
  await pressButtons("Back", "Repair");
  await expectText("Drafts");
  await expectLabel(/^Loop\. Merge GPX into workout.*Failed$/);
  expect(listWrittenWorkouts(services)).toEqual([]);
});

test("acceptance 10: an export has no point of an excluded segment", async () => {
  const services = await createOnboardedInstall();
  await importTrack(services, buildTwoSegmentTrack());
  await launchApp(services);
  await pressButtons("Loop", /^Segment 2\./, "Exclude segment");
  await expectText("This segment is excluded");
  await pressButtons("Back", "More actions", "Export GPX", "Export");
  expect(getElapsedSeconds(await readSharedTrack(services))).toEqual([...Array(300).keys()]);
});

test("acceptance 11: with analytics off, using the app queues no event", async () => {
  const services = await createOnboardedInstall();
  const readQueue = () => services.platform.keyValueStore.getItem(ANALYTICS_QUEUE_KEY);
  await launchApp(services);
  expect(await readQueue()).toContain("appOpened");
  await pressButtons("Settings");
  await toggleSwitch("Usage analytics");
  await pressButtons("Files");
  await importSources(services, await createGpxSource());
  await pressButtons("More actions", "Export GPX", "Export");
  await readSharedTrack(services);
  expect(await readQueue()).toBeNull();
});

test("acceptance 12: Delete all local data empties the lists and leaves health workouts unchanged", async () => {
  const services = await createOnboardedInstall();
  await writeRepairJob(services, (await createPreviewedJob(services)).id);
  const workouts = services.healthStore.getStoredWorkouts();
  await launchApp(services);
  await pressButtons("Repair");
  await expectText("Written");
  await pressButtons("Settings", "Delete all local data", "Delete everything", "Files");
  await expectText("No GPX files yet");
  await pressButtons("Repair");
  await expectText("No repairs yet");
  expect(workouts).toHaveLength(2);
  expect(services.healthStore.getStoredWorkouts()).toEqual(workouts);
});
