import { buildExportFileName } from "@/lib/formats/exportFileName";
import { writeGpx, type GpxDocument } from "@/lib/formats/writeGpx";
import { createSubtask, type TaskContext } from "@/lib/task";
import { trackEvent } from "../analytics/trackEvent";
import { getFile, loadEditedTrack } from "../files/readFiles";
import type { Services } from "../services";
import { getWorkout } from "../workouts/readWorkout";
import { prepareRoute, prepareWorkoutRoute, type ExportOptions } from "./prepareRoute";
import { shareExport } from "./shareExport";

/** Shares an imported file as GPX with its edits applied, dated by its start or else its import. */
export async function exportFile(
  services: Services,
  fileId: string,
  options: ExportOptions = {},
): Promise<void> {
  const task = services.createTask(options);
  const readTask = createSubtask(task, 0, 0.1);
  const file = await getFile(services, fileId);
  const editedTrack = await loadEditedTrack(services, file, readTask);
  const track = await prepareRoute(editedTrack, options, readTask);
  const dateMs = file.summary.timeRange?.startMs ?? file.importedAtMs;
  const { name, activityType } = file;
  await shareGpx(services, { name, activityType, track }, dateMs, createSubtask(task, 0.1, 1));
  trackEvent(services, "fileExported");
}

/** Shares a workout's route as GPX with its heart rate. `name` is in the user's language. */
export async function exportWorkout(
  services: Services,
  uuid: string,
  name: string,
  options: ExportOptions = {},
): Promise<void> {
  const task = services.createTask(options);
  const readTask = createSubtask(task, 0, 0.1);
  const { activityType, startMs } = await getWorkout(services, uuid);
  const track = await prepareWorkoutRoute(services.healthStore, uuid, options, readTask);
  await shareGpx(services, { name, activityType, track }, startMs, createSubtask(task, 0.1, 1));
  trackEvent(services, "workoutExported");
}

function shareGpx(
  services: Services,
  document: GpxDocument,
  dateMs: number,
  task: TaskContext,
): Promise<void> {
  const fileName = buildExportFileName(document.name, dateMs);
  return shareExport(services.fileAccess, fileName, "gpx", (appendBytes) =>
    writeGpx(document, appendBytes, task),
  );
}
