import { ANALYTICS_QUEUE_KEY, MAX_EVENT_COUNT } from "@/services/analytics/localAnalyticsSink";
import { trackEvent } from "@/services/analytics/trackEvent";
import { readStoredObject } from "@/services/readStoredObject";
import { writeRepairJob } from "@/services/repair/writeRepairJob";
import { createServices, type Services } from "@/services/services";
import { updateSettings } from "@/services/settings/updateSettings";
import {
  createTestPlatform,
  createTestServices,
  type TestPlatform,
} from "@test/createTestServices";
import { createPreviewedJob } from "@test/serviceFixtures";

let platform: TestPlatform;
let services: Services;
beforeEach(async () => {
  platform = await createTestPlatform();
  services = await createServices(platform);
});

async function readQueue() {
  await services.analytics.flush();
  return readStoredObject(platform.keyValueStore, ANALYTICS_QUEUE_KEY);
}

test("queues only a name and a timestamp under the installId", async () => {
  const { installId } = services.settings.getSnapshot();
  expect(await readQueue()).toEqual({
    [installId]: [{ name: "appOpened", timestampMs: expect.any(Number) }],
  });
});

test("drops the oldest event from a full queue", async () => {
  for (let count = 0; count < MAX_EVENT_COUNT; count++) trackEvent(services, "fileEdited");
  const [events] = Object.values(await readQueue());
  expect(events).toMatchObject(Array(MAX_EVENT_COUNT).fill({ name: "fileEdited" }));
});

test("keeps no event from before, during or after turning analytics off", async () => {
  trackEvent(services, "fileEdited");
  const update = updateSettings(services, { analyticsEnabled: false });
  trackEvent(services, "fileEdited");
  await update;
  trackEvent(services, "fileEdited");
  expect(await readQueue()).toEqual({});
});

test("clears a queue found at launch while analytics is off", async () => {
  await services.settings.save({ analyticsEnabled: false });
  await services.analytics.flush();
  services = await createServices(platform);
  expect(await readQueue()).toEqual({});
});

test("does not fail when an event cannot be stored", async () => {
  platform.keyValueStore.setItem = () => Promise.reject(new Error("disk is full"));
  trackEvent(services, "fileEdited");
  await expect(services.analytics.flush()).resolves.toBeUndefined();
});

test("operations track their own events", async () => {
  const recordingServices = await createTestServices();
  await writeRepairJob(recordingServices, (await createPreviewedJob(recordingServices)).id);
  expect(recordingServices.analytics.eventNames).toEqual([
    "appOpened",
    "fileImported",
    "repairCreated",
    "repairPreviewed",
    "repairWritten",
  ]);
});
