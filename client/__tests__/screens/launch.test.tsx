import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";

import { MIGRATIONS, migrateDatabase } from "@/services/database/migrations";
import { PRIVACY_RATIONALE_URL } from "@/services/health/privacyRationale";
import { createFreshInstall, createOnboardedInstall, launchApp } from "@test/launchApp";
import { expectText, pressButtons } from "@test/userActions";

describe("onboarding", () => {
  async function launchFreshInstall(isAllowed = true) {
    const showPrompt = jest.fn(async () => isAllowed);
    const services = await createFreshInstall({ showPrompt });
    const listWorkouts = jest.spyOn(services.healthStore, "listWorkouts");
    await launchApp(services);
    await expectText("Everything stays on this phone");
    return { services, showPrompt, listWorkouts };
  }

  test("requests read access only after Connect Health", async () => {
    const { showPrompt } = await launchFreshInstall();
    expect(showPrompt).not.toHaveBeenCalled();
    await pressButtons("Connect Health");
    await expectText("No GPX files yet");
    expect(showPrompt.mock.calls).toEqual([["read"]]);
  });

  test("Skip neither prompts nor reads workouts", async () => {
    const { showPrompt, listWorkouts } = await launchFreshInstall();
    await pressButtons("Skip", "Workouts");
    await expectText("See your workouts");
    expect(showPrompt).not.toHaveBeenCalled();
    expect(listWorkouts).not.toHaveBeenCalled();
  });

  test("continues to Files after a refused prompt", async () => {
    await launchFreshInstall(false);
    await pressButtons("Connect Health");
    await expectText("No GPX files yet");
  });

  test("is not shown at the next launch", async () => {
    const { services } = await launchFreshInstall();
    await pressButtons("Skip");
    await expectText("No GPX files yet");
    screen.unmount();
    await launchApp(services);
    await expectText("No GPX files yet");
  });

  test("offers no connection on a device without a health store", async () => {
    await launchApp(await createFreshInstall({ availability: "unavailable" }));
    await pressButtons("Get started");
    await expectText("No GPX files yet");
  });
});

describe("errors", () => {
  afterEach(() => jest.restoreAllMocks());

  test("a database from a newer version is refused with a message", async () => {
    const services = await createOnboardedInstall();
    await migrateDatabase(services.platform.database, [...MIGRATIONS, "CREATE TABLE future (id)"]);
    await launchApp(services);
    await expectText(/saved by a newer version of Routemend and hasn’t been touched/);
  });

  test("a failed launch can be tried again", async () => {
    const services = await createOnboardedInstall();
    jest.spyOn(services.platform.keyValueStore, "getItem").mockRejectedValueOnce(new Error("EIO"));
    await launchApp(services);
    await expectText(/couldn’t use this phone’s storage/);
    await pressButtons("Try again");
    await expectText("No GPX files yet");
  });

  test("the error boundary replaces a crashed app and restarts it", async () => {
    // React logs every error that a boundary catches.
    jest.spyOn(console, "error").mockImplementation();
    const services = await createOnboardedInstall();
    const subscribe = jest.spyOn(services.fileAccess, "subscribeToOpenedFiles");
    subscribe.mockImplementation(() => {
      throw new Error("Native module is null.");
    });
    await launchApp(services);
    await expectText("Something unexpected happened. Try again.");
    subscribe.mockRestore();
    await pressButtons("Try again");
    await expectText("No GPX files yet");
  });
});

test("Health Connect's request for the privacy policy opens Privacy on a cold start", async () => {
  jest.spyOn(Linking, "getInitialURL").mockResolvedValueOnce(PRIVACY_RATIONALE_URL);
  await launchApp(await createFreshInstall({ name: "healthConnect" }));
  await expectText("Your data stays here");
});
