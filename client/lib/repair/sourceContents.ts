import type { TaskContext } from "../task";
import type { Track } from "../track/model";
import { isOnFoot, type WorkoutAttributes, type WorkoutRecording } from "../workout/model";
import { doesModeRepairRoute } from "./metricSources";
import { doesModeNeedFile, doesModeNeedWorkout } from "./options";
import type { PreparedTrack } from "./prepareTrack";
import { countPoints, hasMatchingIndex } from "./records";
import type { Metric, RepairBlocker, RepairMode } from "./types";

export const MIN_ROUTE_POINT_COUNT = 2;

type MetricPresence = Record<Metric, boolean>;

/** What the sources contain; null for a source that is not chosen. */
export interface SourceContents {
  file: { hasTimes: boolean; metrics: MetricPresence } | null;
  workoutMetrics: MetricPresence | null;
}

export async function findContents(
  file: PreparedTrack | null,
  recording: WorkoutRecording | null,
  task: TaskContext,
): Promise<SourceContents> {
  return {
    file: file && {
      hasTimes: file.timeRange !== null,
      metrics: await findFileMetrics(file.track, task),
    },
    workoutMetrics: recording && findWorkoutMetrics(recording),
  };
}

async function findFileMetrics(track: Track, task: TaskContext): Promise<MetricPresence> {
  const hasRoute = (await countPoints(track, task)) >= MIN_ROUTE_POINT_COUNT;
  const hasRecordedDistance = await hasPositiveValue(track.recordedDistanceM, task);
  return {
    route: hasRoute,
    distance: hasRoute || hasRecordedDistance,
    power: await hasPositiveValue(track.power, task),
    cadence: await hasPositiveValue(track.cadence, task),
    heartRate: await hasPositiveValue(track.heartRate, task),
    energy: false,
  };
}

export function findWorkoutMetrics({
  workout,
  route,
  samples,
}: Omit<WorkoutRecording, "workout"> & { workout: WorkoutAttributes }): MetricPresence {
  return {
    route: route !== null,
    distance: Boolean(workout.distanceM || samples.distance),
    power: Boolean(samples.power),
    cadence: Boolean(samples.cadence || (isOnFoot(workout.activityType) && samples.steps)),
    heartRate: Boolean(samples.heartRate),
    energy: Boolean(
      workout.energyKcal || samples.energy || samples.basalEnergy || samples.totalEnergy,
    ),
  };
}

/** Returns what the sources lack for `mode`, whatever the options are. */
export function findContentBlocker(
  mode: RepairMode,
  { file, workoutMetrics }: SourceContents,
): RepairBlocker | null {
  if (doesModeNeedFile(mode) && !file) return "fileRequired";
  if (doesModeNeedWorkout(mode) && !workoutMetrics) return "workoutRequired";
  if (doesModeRepairRoute(mode) && !workoutMetrics?.route) return "workoutHasNoRoute";
  if (!file || !doesModeNeedFile(mode)) return null;
  if (!Object.values(file.metrics).includes(true)) return "fileIsEmpty";
  if (mode === "merge" || mode === "newFromGpx") return file.hasTimes ? null : "fileHasNoTimes";
  return file.metrics.route ? null : "fileHasNoRoute";
}

/** A sensor that is absent is often recorded as a series of zeros. */
function hasPositiveValue(column: Float64Array, task: TaskContext): Promise<boolean> {
  return hasMatchingIndex(column.length, (index) => column[index] > 0, task);
}
