import snakeCase from "lodash/snakeCase";

import { ANDROID_HEALTH_PERMISSIONS } from "@/services/health/healthConnect/permissions";
import { createHealthConnectHarness, createInterval } from "@test/health/healthConnectHarness";
import { createNativeError } from "@test/health/healthConnectRecords";
import {
  copyWorkout,
  createBareRun,
  createDraft,
  createRange,
  createRun,
  createSample,
  createSeries,
  getTimeMs,
  listSamples,
  writeDraft,
} from "@test/health/recordings";
import { task } from "@test/task";
import { buildTrack } from "@test/trackBuilders";

let harness: ReturnType<typeof createHealthConnectHarness>;

beforeEach(() => {
  harness = createHealthConnectHarness();
});

function requestReadWithout(refusedPermission: string) {
  harness.state.answerPrompt = (permission) => permission !== refusedPermission;
  return harness.store.requestRead();
}

describe("access", () => {
  it("requests the permissions of the manifest", async () => {
    await harness.store.requestRead();
    await harness.store.requestWrite(createDraft());
    const requested = Array.from(harness.state.grants)
      .filter((grant) => !grant.endsWith("Cadence"))
      .map((grant) => snakeCase(grant.replace(/Session$|^read (?=Read)/, "")).toUpperCase());
    expect(ANDROID_HEALTH_PERMISSIONS.map((name) => name.split(".").at(-1)).sort()).toEqual(
      [...requested, "READ_EXERCISE_ROUTES"].sort(),
    );
  });

  it("opens the install page when Health Connect is missing", async () => {
    harness.state.sdkStatus = 2;
    await harness.store.openAccessSettings();
    expect((await harness.store.getAccess()).availability).toBe("installRequired");
    expect(harness.state.openedScreens).toEqual([expect.stringMatching(/^market:/)]);
  });

  it("reports a refused read prompt", async () => {
    await requestReadWithout("read ExerciseSession");
    expect((await harness.store.getAccess()).read).toBe("denied");
  });

  it("reports limited history", async () => {
    await requestReadWithout("read ReadHealthDataHistory");
    expect(await harness.store.getAccess()).toMatchObject({
      read: "granted",
      isHistoryLimited: true,
    });
  });

  it("does not present a refused sample type as absent", async () => {
    await requestReadWithout("read HeartRate");
    await harness.store.requestWrite(createDraft());
    await expect(
      harness.store.getSamples(harness.addRecording(createRun()), "heartRate", task),
    ).rejects.toMatchObject({
      code: "readDenied",
      details: { missingPermissions: ["heartRate"] },
    });
  });

  it("does not present a refused workout as deleted", async () => {
    await harness.store.requestWrite(createDraft());
    await expect(harness.store.getWorkout(harness.addRecording(createRun()))).rejects.toMatchObject(
      { code: "readDenied" },
    );
  });

  it("does not keep a workout that is too old to read back", async () => {
    harness.state.historyStartMs = getTimeMs(1000);
    await expect(writeDraft(harness.store, createDraft())).rejects.toMatchObject({
      code: "readDenied",
    });
    expect(harness.countOwnObjects()).toBe(0);
  });

  it("reports an exhausted quota", async () => {
    const error = createNativeError("SERVICE_UNAVAILABLE", "API call quota exceeded");
    harness.calls.setFault({ callIndex: 0, timing: "before", error });
    await expect(harness.store.listWorkouts(0, 1, null)).rejects.toMatchObject({
      code: "rateLimited",
    });
  });
});

describe("route consent", () => {
  let uuid: string;

  beforeEach(() => {
    harness.state.canReadAllRoutes = false;
    uuid = harness.addRecording(createRun());
    return harness.store.requestRead();
  });

  it("is required for another app's route", async () => {
    expect(await harness.store.getRoute(uuid, task)).toEqual({ status: "consentRequired" });
  });

  it("releases the route", async () => {
    await harness.store.requestRouteConsent(uuid);
    expect(await harness.store.getRoute(uuid, task)).toEqual({
      status: "available",
      track: createRun().route,
    });
  });

  it("can be refused", async () => {
    harness.state.answerPrompt = () => false;
    await expect(harness.store.requestRouteConsent(uuid)).rejects.toMatchObject({
      code: "routeConsentDenied",
    });
  });
});

describe("reading", () => {
  beforeEach(() => harness.store.requestRead());

  it("waits for the foreground, where another app's workout is visible", async () => {
    const uuid = harness.addRecording(createRun());
    harness.appState.setState("background");
    setImmediate(() => harness.appState.setState("active"));
    const reads = [
      harness.store.getWorkout(uuid),
      harness.store.listWorkouts(0, getTimeMs(1), null),
    ];
    expect(await Promise.all(reads)).toMatchObject([{ uuid }, { workouts: [{ uuid }] }]);
  });

  it("keeps one reading for a time that overlapping records repeat", async () => {
    const samples = [1, 2, 3].map((second) => createSample(second, second, 99));
    harness.addSamples("HeartRate", samples.slice(0, 2));
    harness.addSamples("HeartRate", samples.slice(1));
    const uuid = harness.addRecording(createBareRun());
    expect(listSamples(await harness.store.getSamples(uuid, "heartRate", task))).toEqual(samples);
  });

  it("ignores another app's samples", async () => {
    harness.addSamples("HeartRate", [createSample(5, 5, 99)], { dataOrigin: "com.example.other" });
    expect(
      await harness.store.getSamples(harness.addRecording(createBareRun()), "heartRate", task),
    ).toBeNull();
  });

  it("ignores another device of the same app", async () => {
    const device = { type: 1, manufacturer: null, model: "Watch" };
    const uuid = harness.addRecording(createBareRun(), { metadata: { device } });
    harness.addSamples("Steps", [createSample(0, 300, 800)], { device });
    harness.addSamples("Steps", [createSample(300, 600, 790)], { device: { ...device, type: 2 } });
    expect(listSamples(await harness.store.getSamples(uuid, "steps", task))).toEqual([
      createSample(0, 300, 800),
    ]);
  });

  it("takes the workout's part of a series that starts earlier", async () => {
    harness.addSamples(
      "HeartRate",
      [-7200, 5, 700].map((second) => createSample(second, second, 99)),
    );
    const series = await harness.store.getSamples(
      harness.addRecording(createBareRun()),
      "heartRate",
      task,
    );
    expect(listSamples(series)).toEqual([createSample(5, 5, 99)]);
  });

  it.each([
    [
      "a total beside its parts",
      [createSample(0, 300, 900), createSample(0, 600, 1800), createSample(300, 600, 900)],
    ],
    ["an all-day total", [createSample(-60, 86_000, 9000), createSample(0, 600, 1800)]],
    ["a record that starts just before", [createSample(-1, 600, 1800)]],
  ])("sums the distance once with %s", async (_, samples) => {
    harness.addSamples("Distance", samples);
    expect((await harness.store.getWorkout(harness.addRecording(createBareRun())))?.distanceM).toBe(
      1800,
    );
  });

  it("makes one read for a page and one for each row", async () => {
    for (let count = 0; count < 5; count++) harness.addRecording(createBareRun());
    harness.calls.setFault(null);
    await harness.store.listWorkouts(getTimeMs(0), getTimeMs(1), null);
    expect(harness.calls.names.filter((name) => name.startsWith("read"))).toHaveLength(6);
  });
});

describe("writing", () => {
  beforeEach(() => harness.store.requestRead());

  it("copies the exercise type, title, zone offsets, segments and lap lengths", async () => {
    const fields = {
      exerciseType: 63,
      title: "Snowshoe loop",
      startZoneOffset: { totalSeconds: 3600 },
      endZoneOffset: { totalSeconds: 7200 },
      segments: [{ ...createInterval(createRange(10, 20)), segmentType: 44, repetitions: 0 }],
    };
    const laps = [
      { ...createInterval(createRange(0, 300)), length: { value: 400, unit: "meters" } },
    ];
    const uuid = await copyWorkout(
      harness.store,
      harness.addRecording(createBareRun(), { ...fields, laps }),
    );
    expect(harness.getRecord(uuid)).toMatchObject({
      ...fields,
      laps: [{ length: { inMeters: 400 } }],
    });
  });

  it.each([
    ["run", "StepsCadence"],
    ["ride", "CyclingPedalingCadence"],
  ] as const)("writes the cadence of a %s as %s", async (sport, recordType) => {
    const samples = { cadence: createSeries([createSample(1, 1, 88.5)]) };
    const draft = createDraft(createBareRun({ sport, activityType: sport }), { samples });
    const uuid = await writeDraft(harness.store, draft);
    expect(harness.state.records.at(-1)?.recordType).toBe(recordType);
    expect(await harness.store.getSamples(uuid, "cadence", task)).toEqual(samples.cadence);
  });

  it("rounds heart rate instead of truncating it", async () => {
    const samples = { heartRate: createSeries([createSample(1, 1, 139.9)]) };
    const uuid = await writeDraft(harness.store, createDraft(createBareRun(), { samples }));
    expect((await harness.store.getSamples(uuid, "heartRate", task))?.values[0]).toBe(140);
  });

  it("writes the longest route that it declares", async () => {
    const recordCount = harness.store.getCapabilities({ activityType: "run" }).maxRoutePointCount!;
    const draft = createDraft(createBareRun(createRange(0, recordCount)), {
      route: buildTrack({ recordCount }),
    });
    expect(harness.getRecord(await writeDraft(harness.store, draft)).locations).toHaveLength(
      recordCount,
    );
  });

  it.each([
    { steps: createSeries([createSample(0, 10, 0)]) },
    { distance: createSeries([createSample(5, 5, 3)]) },
    { heartRate: createSeries([createSample(5, 5, 301)]) },
  ])("rejects a sample outside Health Connect's limits (%#)", async (samples) => {
    const draft = createDraft(createBareRun(), { samples });
    await expect(writeDraft(harness.store, draft)).rejects.toMatchObject({ code: "invalidDraft" });
  });
});
