import { render } from "@testing-library/react-native";
import { AppRegistry } from "react-native";

import { createMemoryKeyValueStore } from "@dev/memoryKeyValueStore";
import { createSqlJsDatabase } from "@dev/sqlJsDatabase";
import { createHealthKitDatabase } from "@test/health/healthKitDatabase";
import { simulateHealthKitExtras } from "@test/health/healthKitExtrasSimulator";
import { simulateHealthKitLibrary } from "@test/health/healthKitLibrarySimulator";
import { createNativeCalls } from "@test/health/nativeCalls";
import { expectText, pressButtons } from "@test/userActions";

/** Replaces the native modules that jest-expo does not simulate. */
function mockNativeModules(): void {
  const healthDatabase = createHealthKitDatabase();
  const calls = createNativeCalls();
  const { healthKit } = simulateHealthKitLibrary(healthDatabase, calls);
  const extras = simulateHealthKitExtras(healthDatabase, calls);
  jest.doMock("@kingstinct/react-native-healthkit", () => healthKit);
  jest.doMock("expo", () => {
    const expo = jest.requireActual("expo");
    const requireNativeModule = (name: string) =>
      name === "HealthKitExtras" ? extras : expo.requireNativeModule(name);
    return { ...expo, requireNativeModule };
  });
  jest.doMock("@react-native-async-storage/async-storage", createMemoryKeyValueStore);
  jest.doMock("expo-crypto", () => ({ randomUUID: () => "install-id" }));
}

test("the production entry point registers an app that launches and connects to HealthKit", async () => {
  const database = await createSqlJsDatabase();
  jest.doMock("expo-sqlite", () => ({ openDatabaseAsync: async () => database }));
  mockNativeModules();
  const registerComponent = jest.spyOn(AppRegistry, "registerComponent");

  jest.requireActual("@/index");
  const [[appKey, getRootComponent]] = registerComponent.mock.calls;
  const Root = getRootComponent();
  render(<Root />);

  expect(appKey).toBe("main");
  await pressButtons("Connect Health");
  await expectText("No GPX files yet");
  await pressButtons("Workouts");
  await expectText("No workouts found in this period");
});
