import healthKit from "@kingstinct/react-native-healthkit";
import { requireNativeModule } from "expo";
import { Linking } from "react-native";

import { createHealthKitStore } from "./healthKit/createHealthKitStore";
import type { HealthKitExtras } from "./healthKit/nativeTypes";
import type { HealthStore } from "./healthStore";

export async function createDeviceHealthStore(): Promise<HealthStore> {
  const extras = requireNativeModule<HealthKitExtras>("HealthKitExtras");
  // The database holds health data, which App Review forbids in iCloud.
  await extras.excludeDataFromBackup();
  return createHealthKitStore({ healthKit, extras, openUrl: (url) => Linking.openURL(url) });
}
