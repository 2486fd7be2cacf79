import noop from "lodash/noop";
import pLimit from "p-limit";
import { mapStorageErrors } from "../database/storageError";
import type { KeyValueStore } from "../platform";
import { readStoredObject } from "../readStoredObject";
import type { AnalyticsEventName, AnalyticsSink } from "./analyticsSink";

export const ANALYTICS_QUEUE_KEY = "analyticsQueue";
export const MAX_EVENT_COUNT = 500;

interface AnalyticsEvent {
  name: AnalyticsEventName;
  timestampMs: number;
}

/** Keeps the latest events on the device, as `{ [installId]: AnalyticsEvent[] }`. */
export function createLocalAnalyticsSink(
  keyValueStore: KeyValueStore,
  getInstallId: () => string,
): AnalyticsSink {
  const queue = pLimit(1);

  async function appendEvent(installId: string, event: AnalyticsEvent): Promise<void> {
    const stored = (await readStoredObject(keyValueStore, ANALYTICS_QUEUE_KEY))[installId];
    const events = [...(Array.isArray(stored) ? stored : []), event].slice(-MAX_EVENT_COUNT);
    await keyValueStore.setItem(ANALYTICS_QUEUE_KEY, JSON.stringify({ [installId]: events }));
  }

  return {
    track(name) {
      // An event that cannot be stored is dropped, so that it never fails the user's action.
      queue(appendEvent, getInstallId(), { name, timestampMs: Date.now() }).catch(noop);
    },
    flush: () => queue(noop),
    clear: () => queue(() => mapStorageErrors(() => keyValueStore.removeItem(ANALYTICS_QUEUE_KEY))),
  };
}
