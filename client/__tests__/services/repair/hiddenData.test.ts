import { createDefaultOptions } from "@/lib/repair/options";
import { importFile } from "@/services/importFile";
import { createRepairJob } from "@/services/repair/jobs";
import { previewRepairJob, type RepairPreview } from "@/services/repair/previewRepairJob";
import { createServices } from "@/services/services";
import { loadWorkoutDetails } from "@/services/workouts/readWorkout";
import { createFileSource, createTestPlatform } from "@test/createTestServices";
import { buildRecords, buildTcxFile } from "@test/fileBuilders";
import type { StoreHarness } from "@test/health/harnesses";
import { createHealthConnectHarness } from "@test/health/healthConnectHarness";
import { ROUTE, toQuantityType } from "@test/health/healthKitDatabase";
import { createHealthKitHarness } from "@test/health/healthKitHarness";
import { createBareRun, createRun } from "@test/health/recordings";

const OUTDOOR_FILE = buildTcxFile([[buildRecords(100)]], "Running");
const TRAINER_FILE = buildTcxFile(
  [[buildRecords(100, { latitude: undefined, longitude: undefined, power: 200 })]],
  "Running",
);

async function launchApp({ store }: StoreHarness) {
  await store.requestRead();
  return createServices({ ...(await createTestPlatform()), healthStore: store });
}

async function previewMerge(harness: StoreHarness, fileBytes: Uint8Array, run = createRun()) {
  const services = await launchApp(harness);
  const { id } = await createRepairJob(services, {
    fileId: (await importFile(services, createFileSource("run.tcx", fileBytes))).file.id,
    targetWorkoutUuid: harness.addRecording(run),
    options: createDefaultOptions("merge"),
  });
  return previewRepairJob(services, id);
}

function getHiddenData({ job }: RepairPreview) {
  return job.warnings.flatMap((warning) =>
    warning.code === "possiblyHiddenData" ? warning.items : [],
  );
}

describe("Apple Health", () => {
  test.each([
    ["nothing", null, TRAINER_FILE, []],
    ["heart rate", toQuantityType("HeartRate"), OUTDOOR_FILE, ["heartRate"]],
    ["a route that the file lacks", ROUTE, TRAINER_FILE, ["route"]],
    ["a route that the file replaces", ROUTE, OUTDOOR_FILE, []],
  ])("lists what a refusal to read %s hides", async (_name, refusedType, fileBytes, expected) => {
    const harness = createHealthKitHarness();
    harness.database.answerPrompt = (_access, type) => type !== refusedType;
    expect(getHiddenData(await previewMerge(harness, fileBytes))).toEqual(expected);
  });

  test("expects no route of an indoor workout", async () => {
    const run = { ...createRun({ isIndoor: true }), route: null };
    const preview = await previewMerge(createHealthKitHarness(), TRAINER_FILE, run);
    expect([preview.plan.status, getHiddenData(preview)]).toEqual(["ready", []]);
  });
});

describe("Health Connect", () => {
  function createRefusingHarness() {
    const harness = createHealthConnectHarness();
    harness.state.answerPrompt = (permission) => permission !== "read HeartRate";
    return harness;
  }

  test("lists nothing for data that is absent", async () => {
    const harness = createHealthConnectHarness();
    const preview = await previewMerge(harness, TRAINER_FILE, createBareRun());
    expect([preview.plan.status, getHiddenData(preview)]).toEqual(["ready", []]);
  });

  test("refuses to plan without heart rate access", async () => {
    await expect(previewMerge(createRefusingHarness(), OUTDOOR_FILE)).rejects.toMatchObject({
      code: "readDenied",
    });
  });

  test("still shows a workout without heart rate access", async () => {
    const harness = createRefusingHarness();
    const services = await launchApp(harness);
    expect(await loadWorkoutDetails(services, harness.addRecording(createRun()))).toMatchObject({
      route: { status: "available" },
      heartRate: null,
    });
  });
});
