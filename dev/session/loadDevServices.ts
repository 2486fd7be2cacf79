import AsyncStorage from "@react-native-async-storage/async-storage";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite";
import { create } from "zustand";

import { importFile } from "@/services/importFile";
import { createServices, type Services } from "@/services/services";

import { DATASETS, type DatasetName } from "../samples/datasets";
import { toFileSource } from "../samples/sampleFile";
import { connectDevActions } from "./devActions";
import { createDevFileAccess } from "./devFileAccess";
import { openDevHealthStore } from "./devHealthStore";
import { loadScenario, saveScenario, type LaunchShortcuts } from "./scenario";
import { yieldToEventLoop } from "./yieldToEventLoop";

/** A description of the running installation, or null. */
export const useInstallStatus = create<string | null>(() => null);

async function openEmptyDatabase(name: string): Promise<SQLiteDatabase> {
  // deleteDatabaseAsync rejects for a database that does not exist or is open.
  await (await openDatabaseAsync(name)).closeAsync();
  await deleteDatabaseAsync(name);
  return openDatabaseAsync(name);
}

async function importDataset(
  services: Services,
  name: DatasetName,
  todayMs: number,
): Promise<void> {
  const files = await DATASETS[name].createFiles(todayMs);
  for (const [index, file] of files.entries()) {
    useInstallStatus.setState(`Importing sample file ${index + 1} of ${files.length}`);
    await importFile(services, toFileSource(file));
  }
  useInstallStatus.setState(null);
}

async function applyShortcuts(services: Services, shortcuts: LaunchShortcuts): Promise<void> {
  if (shortcuts.onboarded) await services.settings.save({ onboardingDone: true });
  if (shortcuts.units) await services.settings.save({ units: shortcuts.units });
}

export async function loadDevServices(): Promise<Services> {
  const scenario = await loadScenario();
  const isInstalled = scenario.installedAtMs !== null;
  const todayMs = scenario.installedAtMs ?? Date.now();
  if (!isInstalled) {
    await AsyncStorage.clear();
    await saveScenario({});
  }

  const open = isInstalled ? openDatabaseAsync : openEmptyDatabase;
  const healthStore = await openDevHealthStore(await open("fake-health.db"), scenario, todayMs);
  if (scenario.access) await healthStore.setPermissions({ read: "granted", write: "granted" });
  const fileAccess = createDevFileAccess();
  const services = await createServices({
    database: await open("routemend-dev.db"),
    keyValueStore: AsyncStorage,
    fileAccess,
    healthStore,
    createUuid: randomUUID,
    computeSha256: (bytes) =>
      digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
    yieldToEventLoop,
  });

  if (!isInstalled) {
    await importDataset(services, scenario.data, todayMs);
    await saveScenario({ installedAtMs: todayMs });
  }
  await applyShortcuts(services, scenario);
  connectDevActions({ healthStore, fileAccess });
  return services;
}
