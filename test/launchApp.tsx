import { fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/App";
import { createServices } from "@/services/services";
import {
  createFakeHealthStore,
  GRANTED_PERMISSIONS,
  type FakeHealthStoreOptions,
} from "@dev/fakeHealthStore";
import { createTestPlatform, createTestServices, type TestServices } from "./createTestServices";
import { DAY_MS } from "./serviceFixtures";
import { START_MS } from "./trackBuilders";

/** A device on which the app has never been opened and has no health permission. */
export async function createFreshInstall(options?: FakeHealthStoreOptions): Promise<TestServices> {
  // The builders' default workout is then a recent one.
  jest.setSystemTime(START_MS + DAY_MS);
  return createTestServices(
    await createTestPlatform({ healthStore: createFakeHealthStore(options) }),
  );
}

/** A device without data that is past onboarding and, by default, has every health permission. */
export async function createOnboardedInstall(
  options?: FakeHealthStoreOptions,
): Promise<TestServices> {
  const services = await createFreshInstall({ permissions: GRANTED_PERMISSIONS, ...options });
  await services.settings.save({ onboardingDone: true });
  return services;
}

/** Renders the whole app over the database, settings and health store that `services` use. */
export async function launchApp({ platform }: TestServices): Promise<void> {
  render(<App loadServices={() => createServices(platform)} />);
  await screen.findAllByRole("heading", { includeHiddenElements: true });
  // The toast is module state, so it outlives the previous test.
  screen.queryAllByRole("alert").forEach((toast) => fireEvent.press(toast));
}
