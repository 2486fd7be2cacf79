import AsyncStorage from "@react-native-async-storage/async-storage";
import { CryptoDigestAlgorithm, digest, randomUUID } from "expo-crypto";
import * as documentPicker from "expo-document-picker";
import * as fileSystem from "expo-file-system";
import { getLocales } from "expo-localization";
import * as sharing from "expo-sharing";
import { openDatabaseAsync } from "expo-sqlite";
import { Linking } from "react-native";

import { registerApp } from "./registerApp";
import { createExpoFileAccess } from "./services/files/expoFileAccess";
import { createDeviceHealthStore } from "./services/health/createDeviceHealthStore";
import { createServices, type Services } from "./services/services";
import { waitForIdleCallback } from "./services/waitForIdleCallback";

async function loadServices(): Promise<Services> {
  const [{ measurementSystem }] = getLocales();
  return createServices(
    {
      database: await openDatabaseAsync("routemend.db"),
      keyValueStore: AsyncStorage,
      fileAccess: createExpoFileAccess({ documentPicker, fileSystem, sharing, linking: Linking }),
      healthStore: await createDeviceHealthStore(AsyncStorage),
      createUuid: randomUUID,
      computeSha256: (bytes) =>
        digest(CryptoDigestAlgorithm.SHA256, bytes as Uint8Array<ArrayBuffer>),
      yieldToEventLoop: waitForIdleCallback,
    },
    { defaultUnits: measurementSystem === "us" ? "imperial" : "metric" },
  );
}

registerApp({ loadServices });
