import type { AppStateSource, HealthConnectLibrary } from "./nativeTypes";

function waitForForeground(appState: AppStateSource): Promise<void> {
  if (appState.currentState !== "background") return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = appState.addEventListener("change", (state) => {
      if (state !== "active") return;
      subscription.remove();
      resolve();
    });
  });
}

/**
 * Android keeps running JavaScript in the background, where Health Connect refuses a read or omits
 * other apps' records. An original would look deleted or empty, so reads wait for the foreground.
 */
export function deferReads(
  healthConnect: HealthConnectLibrary,
  appState: AppStateSource,
): HealthConnectLibrary {
  return {
    ...healthConnect,
    async readRecord(recordType, recordId) {
      await waitForForeground(appState);
      return healthConnect.readRecord(recordType, recordId);
    },
    async readRecords(recordType, options) {
      await waitForForeground(appState);
      return healthConnect.readRecords(recordType, options);
    },
  };
}
