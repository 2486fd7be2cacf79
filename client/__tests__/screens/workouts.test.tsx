import { unzipSync } from "fflate";

import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { type TestServices } from "@test/createTestServices";
import { createOnboardedInstall } from "@test/launchApp";
import { addPastWorkout, buildDropoutTrack, readSharedTrack } from "@test/screenFixtures";
import { addWorkout, createPreviewedJob } from "@test/serviceFixtures";
import {
  expectLabel,
  expectNoText,
  expectText,
  launchOnTab,
  pressButtons,
  returnToForeground,
  selectOption,
} from "@test/userActions";
import { buildRecording } from "@test/workoutBuilders";

/** One workout a page, newest first: Alpha and Charlie have a route and Bravo has none. */
async function createPagedInstall(): Promise<TestServices> {
  const services = await createOnboardedInstall({ pageSize: 1 });
  await addPastWorkout(services, "Alpha", { hasRoute: true });
  await addPastWorkout(services, "Bravo", { daysAgo: 1 });
  await addPastWorkout(services, "Charlie", { daysAgo: 2, hasRoute: true });
  return services;
}

describe("list", () => {
  test("Show more appends the next page", async () => {
    await launchOnTab("Workouts", await createPagedInstall());
    await expectText(/Alpha/);
    await expectNoText(/Bravo/);
    await pressButtons("Show more");
    await expectText(/Bravo/);
    await expectText(/Alpha/);
  });

  test("the No route filter finds a match beyond the first page", async () => {
    await launchOnTab("Workouts", await createPagedInstall());
    await selectOption("No route");
    await expectText(/Bravo/);
    await expectNoText(/Alpha/);
  });

  test("the Has route filter skips a page without a match", async () => {
    await launchOnTab("Workouts", await createPagedInstall());
    await selectOption("Has route");
    await pressButtons("Show more");
    await expectText(/Charlie/);
    await expectNoText(/Bravo/);
  });

  test("a workout older than 90 days appears only after Show older", async () => {
    const services = await createOnboardedInstall();
    await addPastWorkout(services, "Recent", { daysAgo: 88 });
    await addPastWorkout(services, "Old", { daysAgo: 91 });
    await launchOnTab("Workouts", services);
    await expectText(/· Recent$/);
    await expectNoText(/· Old$/);
    await pressButtons("Show older");
    await expectText(/· Old$/);
  });

  test("badges tell which workouts have a route", async () => {
    const services = await createOnboardedInstall();
    await addPastWorkout(services, "Alpha", { hasRoute: true });
    await addPastWorkout(services, "Bravo", { daysAgo: 1 });
    await launchOnTab("Workouts", services);
    await expectLabel(/Alpha.*\. Route$/);
    await expectLabel(/Bravo.*\. No route$/);
  });

  test("badges mark a replacement and its original", async () => {
    const services = await createOnboardedInstall();
    await writeRepairJob(services, (await createPreviewedJob(services)).id);
    await launchOnTab("Workouts", services);
    await expectLabel(/Routemend.*Repaired$/);
    await expectLabel(/Apple Watch.*Replaced$/);
  });

  test("a workout recorded while the app was in the background appears on return", async () => {
    const services = await createOnboardedInstall();
    await launchOnTab("Workouts", services);
    await expectText("No workouts found in this period");
    await addPastWorkout(services, "Alpha");
    await returnToForeground();
    await expectText(/Alpha/);
  });

  test("an empty list leads to the permission settings", async () => {
    const openSystemScreen = jest.fn(async () => {});
    await launchOnTab("Workouts", await createOnboardedInstall({ openSystemScreen }));
    await pressButtons("Check permissions");
    expect(openSystemScreen).toHaveBeenCalledWith("accessSettings");
  });

  test("a failing store is explained and can be tried again", async () => {
    const services = await createPagedInstall();
    services.healthStore.setBehavior("throw");
    await launchOnTab("Workouts", services);
    await expectText(/^Apple Health didn’t respond as expected/);
    services.healthStore.setBehavior("normal");
    await pressButtons("Try again");
    await expectText(/Alpha/);
  });

  test("Export routes shares one archive with a file for each route", async () => {
    const services = await createPagedInstall();
    await launchOnTab("Workouts", services);
    await pressButtons("Export routes", "Export");
    await expectText("2 routes exported");
    expect(Object.keys(unzipSync(services.fileAccess.sharedFiles[0].bytes))).toHaveLength(2);
  });
});

describe("detail", () => {
  test("shows the heart rate chart, the energy and the gaps", async () => {
    const services = await createOnboardedInstall();
    await services.healthStore.addRecording(buildRecording({ route: buildDropoutTrack() }));
    await launchOnTab("Workouts", services);
    await pressButtons(/Watch/);
    await expectLabel(/^Heart rate chart/);
    await expectLabel("Energy: 120 kcal");
    await expectText("Signal lost at 3:20");
  });

  test("exports the route with heart rate joined to its points", async () => {
    const services = await createOnboardedInstall();
    await addWorkout(services);
    await launchOnTab("Workouts", services);
    await pressButtons(/Apple Watch/, "Export route as GPX", "Export");
    expect((await readSharedTrack(services)).heartRate).toEqual(new Float64Array(100).fill(140));
  });

  test("says that a workout was deleted from the store", async () => {
    const services = await createOnboardedInstall();
    await addWorkout(services);
    await launchOnTab("Workouts", services);
    await expectText("Route");
    await services.healthStore.removeWorkout("original");
    await pressButtons(/Apple Watch/);
    await expectText("This workout is no longer in Apple Health.");
  });
});

describe("Health Connect", () => {
  async function openRouteWithoutConsent(isAllowed: boolean): Promise<void> {
    const services = await createOnboardedInstall({
      name: "healthConnect",
      requiresRouteConsent: true,
      showPrompt: async () => isAllowed,
    });
    await addWorkout(services);
    await launchOnTab("Workouts", services);
    // The badge of a route that needs consent is not "No route".
    await pressButtons(/\. Route$/);
  }

  test("another app's route is shown after consent", async () => {
    await openRouteWithoutConsent(true);
    await pressButtons("Show the route");
    await expectLabel("Route of 0.30 km with no problems");
  });

  test("refused consent is reported", async () => {
    await openRouteWithoutConsent(false);
    await pressButtons("Show the route");
    await expectText("The route wasn’t shared with Routemend.");
  });

  test("denied access names Health Connect's settings", async () => {
    const services = await createOnboardedInstall({ name: "healthConnect" });
    services.healthStore.setBehavior("denyRead");
    await launchOnTab("Workouts", services);
    await expectText(/In Health Connect, open App permissions/);
  });

  test("a missing installation is offered", async () => {
    await launchOnTab(
      "Workouts",
      await createOnboardedInstall({ name: "healthConnect", availability: "installRequired" }),
    );
    await expectText("Get Health Connect");
  });
});
