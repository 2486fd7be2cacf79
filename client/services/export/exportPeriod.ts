import { CancellationError, CodedError } from "@/lib/errors";
import { buildExportFileName, createUniqueFileNameBuilder } from "@/lib/formats/exportFileName";
import { writeGpx } from "@/lib/formats/writeGpx";
import { createZipWriter, type ZipWriter } from "@/lib/formats/zipWriter";
import type { TimeRange } from "@/lib/ranges";
import { createSubtask, type TaskContext } from "@/lib/task";
import type { Workout } from "@/lib/workout/model";
import { trackEvent } from "../analytics/trackEvent";
import type { HealthErrorCode, HealthStore } from "../health/healthStore";
import type { Services } from "../services";
import { readAllWorkouts } from "../workouts/listWorkouts";
import { ExportError } from "./exportError";
import { prepareWorkoutRoute, type ExportOptions } from "./prepareRoute";
import { shareExport } from "./shareExport";

/** Names in the user's language, without a date or an extension. */
export interface PeriodExportNames {
  archiveName: string;
  getWorkoutName(workout: Workout): string;
}

export interface SkippedWorkout {
  workout: Workout;
  reason: HealthErrorCode | "routeConsentRequired" | "routeFullyHidden";
}

export interface PeriodExportResult {
  /** 0 if no route could be read, in which case nothing was shared. */
  exportedCount: number;
  /** Workouts without a route are not listed. */
  skipped: SkippedWorkout[];
}

/**
 * Shares the route of every workout that starts in `period` as one ZIP of GPX files. Rejects with
 * ExportError if the period has no route, or if every route is hidden.
 */
export async function exportPeriod(
  services: Services,
  period: TimeRange,
  names: PeriodExportNames,
  options: ExportOptions = {},
): Promise<PeriodExportResult> {
  const { healthStore, fileAccess } = services;
  const task = services.createTask(options);
  const workouts = await readAllWorkouts(healthStore, period, task);
  const fileName = buildExportFileName(names.archiveName, Date.now()).replace(/gpx$/, "zip");
  let result: PeriodExportResult = { exportedCount: 0, skipped: [] };
  try {
    await shareExport(fileAccess, fileName, "zip", async (appendBytes) => {
      const archive = createZipWriter(appendBytes);
      result = await addRoutes(archive, healthStore, workouts, { ...options, ...names }, task);
      if (result.exportedCount === 0) {
        const code = result.skipped.length > 0 ? "routeFullyHidden" : "noRouteToExport";
        throw new ExportError(code, `None of ${workouts.length} workouts has a route to export.`);
      }
      archive.finish();
    });
  } catch (error) {
    const hasUnreadableRoute = result.skipped.some(({ reason }) => reason !== "routeFullyHidden");
    if (error instanceof ExportError && hasUnreadableRoute) return result;
    throw error;
  }
  trackEvent(services, "periodExported");
  return result;
}

async function addRoutes(
  archive: ZipWriter,
  healthStore: HealthStore,
  workouts: Workout[],
  options: ExportOptions & PeriodExportNames,
  task: TaskContext,
): Promise<PeriodExportResult> {
  const buildFileName = createUniqueFileNameBuilder();
  const result: PeriodExportResult = { exportedCount: 0, skipped: [] };
  for (const [index, workout] of workouts.entries()) {
    const workoutTask = createSubtask(task, index / workouts.length, (index + 1) / workouts.length);
    await workoutTask.yieldIfDue();
    const readTask = createSubtask(workoutTask, 0, 0.1);
    const track = await prepareWorkoutRoute(healthStore, workout.uuid, options, readTask).catch(
      (error: unknown) => {
        if (!(error instanceof CodedError) || error instanceof CancellationError) throw error;
        if (error.code !== "noRouteToExport") result.skipped.push({ workout, reason: error.code });
        return null;
      },
    );
    if (track) {
      const name = options.getWorkoutName(workout);
      const document = { name, activityType: workout.activityType, track };
      await archive.addFile(buildFileName(name, workout.startMs), (appendBytes) =>
        writeGpx(document, appendBytes, createSubtask(workoutTask, 0.1, 1)),
      );
      result.exportedCount++;
    }
    workoutTask.reportProgress(1);
  }
  return result;
}
