import Constants from "expo-constants";
import { AppState, Linking } from "react-native";
import * as healthConnect from "react-native-health-connect";

import type { KeyValueStore } from "../platform";
import { createHealthConnectStore } from "./healthConnect/createHealthConnectStore";
import { deferReads } from "./healthConnect/deferReads";
import type { HealthConnectLibrary } from "./healthConnect/nativeTypes";
import type { HealthStore } from "./healthStore";

export async function createDeviceHealthStore(keyValueStore: KeyValueStore): Promise<HealthStore> {
  const packageName = Constants.expoConfig?.android?.package;
  if (!packageName) throw new Error("expo.android.package is missing from the app config.");
  return createHealthConnectStore({
    // The package's declarations differ from what its Kotlin takes and returns.
    healthConnect: deferReads(healthConnect as unknown as HealthConnectLibrary, AppState),
    packageName,
    keyValueStore,
    openUrl: (url) => Linking.openURL(url),
  });
}
