import type { WorkoutDraft } from "@/lib/workout/model";
import { ROUTE, toQuantityType } from "@test/health/healthKitDatabase";
import { createEvent, createHealthKitHarness, WATCH_SOURCE } from "@test/health/healthKitHarness";
import {
  copyWorkout,
  createBareRun,
  createDraft,
  createRange,
  createRun,
  createSample,
  createSeries,
  getTimeMs,
  listPoints,
  listSamples,
  readRecording,
  writeDraft,
} from "@test/health/recordings";
import { task } from "@test/task";

const PHONE_SOURCE = { name: "iPhone", bundleIdentifier: "com.apple.health.phone" };

let harness: ReturnType<typeof createHealthKitHarness>;

beforeEach(() => {
  harness = createHealthKitHarness();
  return harness.store.requestRead();
});

function addWorkout(workoutFields: object, metadata: Record<string, unknown> = {}) {
  const object = harness.getObject(harness.addRecording(createBareRun()));
  Object.assign(object.workoutFields!, workoutFields);
  object.metadata = metadata;
  return object.uuid;
}

function addUnassociatedSample(name: string, source: typeof WATCH_SOURCE, sample: number[]) {
  const [startMs, endMs] = sample;
  harness.database.add({
    type: toQuantityType(name),
    source,
    startMs,
    endMs,
    quantities: [sample],
  });
}

async function getCapabilities(uuid: string) {
  return harness.store.getCapabilities((await harness.store.getWorkout(uuid))!);
}

async function copyObject(uuid: string, overrides?: Partial<WorkoutDraft>) {
  return harness.getObject(await copyWorkout(harness.store, uuid, overrides));
}

describe("samples", () => {
  it("ignores unassociated samples when the workout has its own", async () => {
    const uuid = harness.addRecording(createRun());
    addUnassociatedSample("HeartRate", WATCH_SOURCE, createSample(7, 7, 60));
    expect(await harness.store.getSamples(uuid, "heartRate", task)).toEqual(
      createRun().samples.heartRate,
    );
  });

  it("falls back to the same source's samples within the workout", async () => {
    const uuid = addWorkout({});
    addUnassociatedSample("StepCount", WATCH_SOURCE, createSample(0, 300, 800));
    addUnassociatedSample("StepCount", WATCH_SOURCE, createSample(500, 86_400, 9000));
    addUnassociatedSample("StepCount", PHONE_SOURCE, createSample(0, 300, 790));
    expect(listSamples(await harness.store.getSamples(uuid, "steps", task))).toEqual([
      createSample(0, 300, 800),
    ]);
  });

  it("ignores unassociated samples that disagree with the total", async () => {
    const uuid = addWorkout({ totalEnergyBurned: { quantity: 100, unit: "kcal" } });
    addUnassociatedSample("ActiveEnergyBurned", WATCH_SOURCE, createSample(0, 300, 12));
    expect(await harness.store.getSamples(uuid, "energy", task)).toBeNull();
  });

  it("orders the quantities of overlapping series", async () => {
    const uuid = addWorkout({});
    for (const seconds of [
      [1, 3],
      [2, 4],
    ]) {
      const quantities = seconds.map((second) => createSample(second, second, 100 + second));
      const type = toQuantityType("HeartRate");
      harness.database.add({
        type,
        source: WATCH_SOURCE,
        ...createRange(1, 4),
        workoutUuid: uuid,
        quantities,
      });
    }
    const series = await harness.store.getSamples(uuid, "heartRate", task);
    expect(Array.from(series!.values)).toEqual([101, 102, 103, 104]);
  });

  it.each([
    [13, "DistanceCycling"],
    [24, "DistanceWalkingRunning"],
    [35, "DistanceRowing"],
    [46, "DistanceSwimming"],
    [61, "DistanceDownhillSnowSports"],
    [71, "DistanceWheelchair"],
  ])("writes the distance of activity type %d as %s", async (workoutActivityType, name) => {
    const samples = { distance: createSeries([createSample(0, 600, 500)]) };
    const copy = await copyObject(addWorkout({ workoutActivityType }), { samples, distanceM: 500 });
    expect(copy.workoutFields?.workoutActivityType).toBe(workoutActivityType);
    expect(
      harness.database.objects.find(({ workoutUuid }) => workoutUuid === copy.uuid)?.type,
    ).toBe(toQuantityType(name));
  });

  it("leaves out the types that the iOS version lacks", async () => {
    harness.database.iosVersion = 16;
    const uuid = addWorkout({ workoutActivityType: 13 });
    expect((await getCapabilities(uuid)).sampleTypes).toEqual([
      "distance",
      "energy",
      "basalEnergy",
      "heartRate",
    ]);
    expect(await harness.store.getSamples(uuid, "power", task)).toBeNull();
  });
});

describe("routes", () => {
  it("joins several routes in time order, as segments", async () => {
    const uuid = addWorkout({});
    for (const seconds of [[300, 301], [], [0, 1]]) {
      const locations = seconds.map((second) => ({
        date: new Date(getTimeMs(second)),
        latitude: 47,
        longitude: 8,
      }));
      harness.database.add({
        type: ROUTE,
        source: WATCH_SOURCE,
        ...createRange(0, 600),
        workoutUuid: uuid,
        locations,
      });
    }
    const { route } = await readRecording(harness.store, uuid);
    expect(listPoints(route!).map(({ timeMs }) => timeMs)).toEqual([0, 1, 300, 301].map(getTimeMs));
    expect(route!.segmentStartIndexes).toEqual([0, 2]);
  });

  it("does not mark a workout with a route as indoor", async () => {
    const uuid = await writeDraft(harness.store, createDraft(createRun({ isIndoor: true })));
    expect(harness.getObject(uuid).metadata.HKIndoorWorkout).toBe(false);
  });
});

describe("events", () => {
  const motionEvents = [createEvent(5, getTimeMs(100)), createEvent(6, getTimeMs(160))];

  it.each([
    [540, [createRange(100, 160)]],
    [600, []],
  ])("follows a duration of %d s in counting a motion pause", async (quantity, pauses) => {
    const uuid = addWorkout({ events: motionEvents, duration: { quantity } });
    expect((await harness.store.getWorkout(uuid))?.pauses).toEqual(pauses);
  });

  it("ends a pause without a resume at the workout's end", async () => {
    const uuid = addWorkout({
      events: [createEvent(1, getTimeMs(580))],
      duration: { quantity: 580 },
    });
    expect((await harness.store.getWorkout(uuid))?.pauses).toEqual([createRange(580, 600)]);
  });

  it("reads a lap event without a duration as the end of a lap", async () => {
    const uuid = addWorkout({
      events: [createEvent(3, getTimeMs(250)), createEvent(3, getTimeMs(500))],
    });
    expect((await harness.store.getWorkout(uuid))?.laps).toEqual([
      createRange(0, 250),
      createRange(250, 500),
    ]);
  });

  it("copies laps with their metadata, markers and segments", async () => {
    const events = [
      createEvent(3, getTimeMs(0), getTimeMs(30), { HKSwimmingStrokeStyle: 2 }),
      createEvent(4, getTimeMs(40)),
      createEvent(7, getTimeMs(50), getTimeMs(600)),
    ];
    expect((await copyObject(addWorkout({ events }))).workoutFields?.events).toEqual(events);
  });

  it("drops a segment that starts at the workout's end", async () => {
    const events = [createEvent(7, getTimeMs(600), getTimeMs(601))];
    expect((await copyObject(addWorkout({ events }))).workoutFields?.events).toEqual([]);
  });

  it("lists pauses as unsupported when only the duration shows them", async () => {
    const uuid = addWorkout({ duration: { quantity: 500 } });
    expect((await getCapabilities(uuid)).unsupportedDetails).toEqual(["pauses"]);
  });

  it("lists the legs of a multisport workout as unsupported", async () => {
    const activities = [13, 37].map((activityType, index) => ({
      ...createEvent(0, getTimeMs(index * 300), getTimeMs(index * 300 + 300)),
      activityType,
    }));
    const uuid = addWorkout({ workoutActivityType: 82, activities });
    expect((await getCapabilities(uuid)).unsupportedDetails).toEqual(["multisportLegs"]);
  });
});

describe("metadata", () => {
  it("copies the time zone, quantities and custom keys", async () => {
    const metadata = {
      HKTimeZone: "Europe/Zurich",
      HKWeatherTemperature: { quantity: 18, unit: "degC" },
      HKElevationAscended: { quantity: 42, unit: "m" },
      HKGroupFitness: false,
      shoeId: 7,
    };
    expect((await copyObject(addWorkout({}, metadata))).metadata).toMatchObject(metadata);
  });

  it.each(["HKMetadataKeySyncIdentifier", "HKExternalUUID", "_HKPrivateKey"])(
    "omits %s",
    async (key) => {
      expect((await copyObject(addWorkout({}, { [key]: "value" }))).metadata).not.toHaveProperty(
        key,
      );
    },
  );

  it("omits the average speed once the distance changes", async () => {
    const uuid = addWorkout({}, { HKAverageSpeed: { quantity: 9, unit: "m/s" } });
    const copy = await copyObject(uuid, {
      distanceM: 1620,
      samples: { distance: createRun().samples.distance },
    });
    expect(copy.metadata).not.toHaveProperty("HKAverageSpeed");
  });

  it("does not trust this app's tag on another app's workout", async () => {
    const { metadata } = await copyObject(addWorkout({}));
    expect((await harness.store.getWorkout(addWorkout({}, metadata)))?.repairJobId).toBeNull();
  });
});

it("reports a locked device", async () => {
  harness.database.isLocked = true;
  await expect(harness.store.listWorkouts(0, 1, null)).rejects.toMatchObject({
    code: "deviceLocked",
  });
});

it("lists a page in one native call", async () => {
  for (let count = 0; count < 30; count++) harness.addRecording(createRun());
  harness.calls.setFault(null);
  await harness.store.listWorkouts(getTimeMs(0), getTimeMs(1), null);
  expect(harness.calls.names).toEqual(["queryWorkoutSamples"]);
});

it("releases every workout proxy", async () => {
  await copyWorkout(harness.store, harness.addRecording(createRun()));
  await harness.store.deleteRepair("job-1");
  expect(harness.openProxies.size).toBe(0);
});
