import { writeGpx } from "@/lib/formats/writeGpx";
import { createDefaultOptions } from "@/lib/repair/options";
import type { RepairMode } from "@/lib/repair/types";
import type { Track } from "@/lib/track/model";
import type { Workout } from "@/lib/workout/model";
import type { FileSource } from "@/services/files/fileAccess";
import type { StoredFile } from "@/services/files/model";
import { importFile } from "@/services/importFile";
import { createRepairJob } from "@/services/repair/jobs";
import type { RepairJob } from "@/services/repair/model";
import { previewRepairJob } from "@/services/repair/previewRepairJob";
import { GRANTED_PERMISSIONS } from "@dev/fakeHealthStore";
import { createWatchRecording } from "@dev/watchRecording";
import { createFileSource, type TestServices } from "./createTestServices";
import { task } from "./task";
import { buildTrack, START_MS } from "./trackBuilders";

export const DAY_MS = 24 * 3600 * 1000;

/** Contains every workout that starts within 100 days of START_MS. */
export const PERIOD = { startMs: START_MS - 100 * DAY_MS, endMs: START_MS + 100 * DAY_MS };

export async function createGpxSource(track = buildTrack(), name = "Loop"): Promise<FileSource> {
  const chunks: Uint8Array[] = [];
  await writeGpx({ name, activityType: "run", track }, (bytes) => chunks.push(bytes), task);
  return createFileSource("loop.gpx", Buffer.concat(chunks));
}

export async function importTrack(services: TestServices, track?: Track): Promise<StoredFile> {
  return (await importFile(services, await createGpxSource(track))).file;
}

/** Adds a run with heart rate to the health store, and grants every permission. */
export async function addWorkout(
  services: TestServices,
  { track = buildTrack({ heartRate: 140 }), hasRoute = true, uuid = "original" } = {},
): Promise<Workout> {
  const recording = await createWatchRecording({ track, activityType: "run" }, { hasRoute, uuid });
  await services.healthStore.setPermissions(GRANTED_PERMISSIONS);
  await services.healthStore.addRecording(recording);
  return recording.workout;
}

/** Creates a job for the default file and the workout "original", which has no route. */
export async function createDraftJob(
  services: TestServices,
  mode: RepairMode = "merge",
): Promise<RepairJob> {
  const file = await importTrack(services);
  const workout = await addWorkout(services, { hasRoute: false });
  const options = createDefaultOptions(mode);
  return createRepairJob(services, { fileId: file.id, targetWorkoutUuid: workout.uuid, options });
}

export async function createPreviewedJob(
  services: TestServices,
  mode?: RepairMode,
): Promise<RepairJob> {
  const job = await createDraftJob(services, mode);
  return (await previewRepairJob(services, job.id)).job;
}

export function listWrittenWorkouts(services: TestServices): Workout[] {
  return services.healthStore.getStoredWorkouts().filter(({ repairJobId }) => repairJobId !== null);
}

export async function countRows(services: TestServices, ...tableNames: string[]): Promise<number> {
  const counts = tableNames.map((tableName) => `(SELECT count(*) FROM ${tableName})`);
  const source = `SELECT ${counts.join(" + ")} AS rowCount`;
  return (await services.database.getAllAsync<{ rowCount: number }>(source, []))[0].rowCount;
}
