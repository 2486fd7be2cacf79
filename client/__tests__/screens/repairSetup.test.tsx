import { screen, within } from "@testing-library/react-native";

import { importFile } from "@/services/importFile";
import { listRepairJobs } from "@/services/repair/jobs";
import { type TestServices } from "@test/createTestServices";
import { createOnboardedInstall, launchApp } from "@test/launchApp";
import { buildDropoutTrack } from "@test/screenFixtures";
import {
  addWorkout,
  createDraftJob,
  createGpxSource,
  DAY_MS,
  importTrack,
} from "@test/serviceFixtures";
import { buildTrack, START_MS } from "@test/trackBuilders";
import {
  expectLabel,
  expectText,
  moveSlider,
  pressButtons,
  replaceText,
  requestRowDeletion,
  toggleSwitch,
} from "@test/userActions";
import { buildRecording, buildWorkoutTrack } from "@test/workoutBuilders";

const HOUR_MS = 3_600_000;

/** Opens Repair Setup from a file, with `recording` in the health store. */
async function openSetup(
  track = buildWorkoutTrack(),
  recording = buildRecording(),
): Promise<TestServices> {
  const services = await createOnboardedInstall();
  await services.healthStore.addRecording(recording);
  await importTrack(services, track);
  await launchApp(services);
  await pressButtons("Loop", "Use in repair");
  return services;
}

async function expectSelectedMode(name: string): Promise<void> {
  expect(await screen.findByRole("radio", { name, checked: true })).toBeOnTheScreen();
}

async function typeOffset(text: string): Promise<void> {
  await pressButtons(/Type a value$/);
  await replaceText("Seconds to add to the file", text);
  await pressButtons("Save");
}

describe("preselection", () => {
  test("a file and a workout of the same time without a route are merged", async () => {
    await openSetup();
    await expectSelectedMode("Merge GPX into workout");
    await expectLabel(/Watch.*\. Workout$/);
  });

  test("a route with a dropout has its gaps filled", async () => {
    await openSetup(undefined, buildRecording({ route: buildDropoutTrack() }));
    await expectSelectedMode("Fill gaps only");
  });

  test("a file that matches no workout becomes a new workout", async () => {
    await openSetup(buildWorkoutTrack({ startMs: START_MS - 10 * DAY_MS }));
    await expectSelectedMode("New workout from GPX");
  });

  test("the file picker lists the file of the workout's time first", async () => {
    const services = await createOnboardedInstall();
    await addWorkout(services, { hasRoute: false });
    await importTrack(services);
    await importFile(
      services,
      await createGpxSource(buildTrack({ startMs: START_MS - 10 * DAY_MS }), "Other"),
    );
    await launchApp(services);
    await pressButtons("Repair", "Start a repair", /^Workout\./, /Apple Watch/, /^Loop\..*File$/);
    const [first] = await screen.findAllByRole("button", { name: /^(Loop|Other)\./ });
    expect(first).toHaveAccessibleName(/^Loop\..*Same time$/);
  });
});

describe("impossible choices", () => {
  test("a mode is disabled with its reason", async () => {
    await openSetup(buildWorkoutTrack({ timeMs: NaN }));
    const name = "New workout from GPX. This file has no times";
    expect(await screen.findByRole("radio", { name })).toBeDisabled();
  });

  test("a source that lacks the metric is disabled", async () => {
    await openSetup();
    await pressButtons("Data sources");
    const heartRateSources = within(await screen.findByLabelText("Heart rate"));
    expect(heartRateSources.getByRole("radio", { name: "File" })).toBeDisabled();
  });
});

describe("timing", () => {
  test("a typed offset moves the file in Preview", async () => {
    await openSetup();
    await typeOffset("-150");
    await pressButtons("Preview");
    await expectText("75% overlap");
  });

  test.each(["3601", "1.5"])("the typed offset %s is refused beside the field", async (text) => {
    await openSetup();
    await typeOffset(text);
    await expectText("Enter whole seconds from −3600 to 3600.");
  });

  test("the stepper continues from the slider's value", async () => {
    await openSetup();
    await moveSlider("Time offset", 3600 + 40);
    await pressButtons("One second later");
    await expectText("+41 s");
  });

  test("Auto-align corrects a clock error and names its evidence", async () => {
    await openSetup(
      buildWorkoutTrack({ startMs: START_MS + 30_000 }),
      buildRecording({ route: buildDropoutTrack() }),
    );
    await pressButtons("Auto-align");
    await expectText("−30 s");
    await expectText("Matched on where you were.");
  });

  test("a time zone error is corrected only on request", async () => {
    await openSetup(buildWorkoutTrack({ startMs: START_MS + 2 * HOUR_MS }));
    expect(await screen.findByRole("switch", { name: "Correct the time zone" })).not.toBeChecked();
    await toggleSwitch("Correct the time zone");
    await pressButtons("Preview");
    await expectText("100% overlap");
  });

  test("a workout can be extended to a file that runs longer", async () => {
    await openSetup(buildTrack({ recordCount: 1501 }));
    await toggleSwitch("Extend to the file’s end");
    await pressButtons("Preview");
    await expectLabel("Duration: from 10:00 to 25:00");
  });
});

describe("drafts", () => {
  test("leaving after a change saves a draft", async () => {
    const services = await openSetup();
    await pressButtons("One second later", "Back");
    await expectText("Draft saved");
    expect(await listRepairJobs(services)).toMatchObject([
      { state: "draft", options: { offsetSec: 1 } },
    ]);
  });

  test("leaving without a change saves nothing", async () => {
    const services = await openSetup();
    await expectSelectedMode("Merge GPX into workout");
    await pressButtons("Back");
    await expectText("Use in repair");
    expect(await listRepairJobs(services)).toEqual([]);
  });

  test("a change after Preview updates the same draft", async () => {
    const services = await openSetup();
    await pressButtons("Preview");
    await expectText("100% overlap");
    await pressButtons("Back");
    await typeOffset("300");
    await pressButtons("Preview");
    await expectText("50% overlap");
    expect(await listRepairJobs(services)).toHaveLength(1);
  });

  test("a draft is deleted from the Repair tab after confirmation", async () => {
    const services = await createOnboardedInstall();
    await createDraftJob(services);
    await launchApp(services);
    await pressButtons("Repair");
    await requestRowDeletion(/Draft$/);
    await pressButtons("Delete draft");
    await expectText("No repairs yet");
  });
});
