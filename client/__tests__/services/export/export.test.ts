import { unzipSync } from "fflate";
import { readActivityFile } from "@/lib/formats/readActivityFile";
import { NO_EDITS } from "@/lib/track/types";
import { exportPeriod } from "@/services/export/exportPeriod";
import { exportFile, exportWorkout } from "@/services/export/exportRoute";
import { saveFileEdits } from "@/services/files/editFile";
import { HealthError } from "@/services/health/healthStore";
import { createTestServices, type TestServices } from "@test/createTestServices";
import { addWorkout, importTrack, PERIOD } from "@test/serviceFixtures";
import { task } from "@test/task";
import { buildTrack, getElapsedSeconds } from "@test/trackBuilders";

let services: TestServices;
beforeEach(async () => {
  services = await createTestServices();
});

const NAMES = { archiveName: "Routes", getWorkoutName: () => "Run" };
const LOCAL_NOON_TRACK = buildTrack({ startMs: new Date(2024, 5, 1, 12).getTime() });
const STORE_FAILURE = new HealthError("storeFailure", "getRoute failed.");

async function readSharedTrack() {
  return (await readActivityFile(services.fileAccess.sharedFiles[0].bytes, task)).track;
}

describe("exportFile", () => {
  test("names the file after its name and start date", async () => {
    await exportFile(services, (await importTrack(services, LOCAL_NOON_TRACK)).id);
    expect(services.fileAccess.sharedFiles[0].fileName).toBe("Loop-20240601.gpx");
  });

  test("leaves out an excluded segment", async () => {
    const track = buildTrack({ recordCount: 5, segmentStartIndexes: [0, 3] });
    const { id } = await importTrack(services, track);
    await saveFileEdits(services, id, { ...NO_EDITS, excludedSegmentIndexes: [0] });
    await exportFile(services, id);
    expect(getElapsedSeconds(await readSharedTrack())).toEqual([3, 4]);
  });

  test("hides both ends", async () => {
    const { id } = await importTrack(services);
    await exportFile(services, id, { hiddenDistanceM: 145 });
    expect(getElapsedSeconds(await readSharedTrack())).toEqual([49, 50]);
  });

  test("rejects if the hidden ends cover the route", async () => {
    const { id } = await importTrack(services);
    await expect(exportFile(services, id, { hiddenDistanceM: 200 })).rejects.toMatchObject({
      code: "routeFullyHidden",
    });
  });

  test("reports a full disk and deletes the partial file", async () => {
    const { id } = await importTrack(services);
    const { createExportFile } = services.fileAccess;
    services.fileAccess.createExportFile = (fileName, type) => ({
      ...createExportFile(fileName, type),
      append() {
        throw new Error("write failed: ENOSPC (No space left on device)");
      },
    });
    await expect(exportFile(services, id)).rejects.toMatchObject({ code: "storageFull" });
    expect(services.fileAccess.temporaryFileNames.size).toBe(0);
  });
});

describe("exportWorkout", () => {
  test("joins heart rate to the points", async () => {
    await addWorkout(services, { track: buildTrack({ heartRate: [120, 130, 140] }) });
    await exportWorkout(services, "original", "Run");
    expect(Array.from((await readSharedTrack()).heartRate)).toEqual([120, 130, 140]);
  });

  test("rejects a workout without a route", async () => {
    await addWorkout(services, { hasRoute: false });
    await expect(exportWorkout(services, "original", "Run")).rejects.toMatchObject({
      code: "noRouteToExport",
    });
  });
});

describe("exportPeriod", () => {
  test("gives each route a unique name and passes over workouts without one", async () => {
    await addWorkout(services, { track: LOCAL_NOON_TRACK, uuid: "first" });
    await addWorkout(services, { track: LOCAL_NOON_TRACK, uuid: "second" });
    await addWorkout(services, { hasRoute: false });
    expect(await exportPeriod(services, PERIOD, NAMES)).toEqual({ exportedCount: 2, skipped: [] });
    const fileNames = Object.keys(unzipSync(services.fileAccess.sharedFiles[0].bytes));
    expect(fileNames).toEqual(["Run-20240601.gpx", "Run-20240601-2.gpx"]);
  });

  test("lists an unreadable route and exports the others", async () => {
    const workout = await addWorkout(services, { uuid: "first" });
    await addWorkout(services, { uuid: "second" });
    jest.spyOn(services.healthStore, "getRoute").mockRejectedValueOnce(STORE_FAILURE);
    expect(await exportPeriod(services, PERIOD, NAMES)).toEqual({
      exportedCount: 1,
      skipped: [{ workout, reason: "storeFailure" }],
    });
  });

  test("shares nothing if no route can be read", async () => {
    await addWorkout(services);
    jest.spyOn(services.healthStore, "getRoute").mockRejectedValue(STORE_FAILURE);
    expect((await exportPeriod(services, PERIOD, NAMES)).skipped).toHaveLength(1);
    expect(services.fileAccess.sharedFiles).toEqual([]);
  });

  test.each([
    ["noRouteToExport", false],
    ["routeFullyHidden", true],
  ])("rejects with %s if nothing would remain", async (code, hasRoute) => {
    await addWorkout(services, { hasRoute });
    await expect(
      exportPeriod(services, PERIOD, NAMES, { hiddenDistanceM: 1000 }),
    ).rejects.toMatchObject({ code });
  });

  test("deletes the archive when cancelled", async () => {
    await addWorkout(services);
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(exportPeriod(services, PERIOD, NAMES, options)).rejects.toMatchObject({
      code: "cancelled",
    });
    expect(services.fileAccess.temporaryFileNames.size).toBe(0);
  });
});
