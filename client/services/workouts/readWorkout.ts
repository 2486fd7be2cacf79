import { createSubtask, type TaskContext, type TaskOptions } from "@/lib/task";
import type { Track } from "@/lib/track/model";
import {
  SAMPLE_TYPES,
  type SampleSeries,
  type Workout,
  type WorkoutRecording,
  type WorkoutSamples,
} from "@/lib/workout/model";
import { getSampleCount, sumSeries } from "@/lib/workout/series";
import type { HealthStore } from "../health/healthStore";
import { replaceDeniedRead } from "../health/replaceDeniedRead";
import { createNotFoundError } from "../health/storeAdapter";
import { RepairError } from "../repair/model";
import type { Services } from "../services";
import { cacheWorkouts } from "./listWorkouts";
import type { WorkoutListItem } from "./model";
import { analyzeRoute, type AnalyzedRoute } from "./routeSummary";

export interface WorkoutDetails extends Omit<WorkoutListItem, "routeSummary">, AnalyzedRoute {
  heartRate: SampleSeries | null;
  averageHeartRate: number | null;
}

/** Rejects with `workoutNotFound` for an unknown `uuid`. */
export async function getWorkout(services: Services, uuid: string): Promise<Workout> {
  const workout = await services.healthStore.getWorkout(uuid);
  if (!workout) throw createNotFoundError(uuid);
  return workout;
}

export async function getWorkoutListItem(
  services: Services,
  uuid: string,
): Promise<WorkoutListItem> {
  const [item] = await cacheWorkouts(services, [await getWorkout(services, uuid)]);
  return item;
}

/** Loads what Workout Detail shows. A withheld route or a refused heart rate is not an error. */
export async function loadWorkoutDetails(
  services: Services,
  uuid: string,
  options?: TaskOptions,
): Promise<WorkoutDetails> {
  const task = services.createTask(options);
  const item = await getWorkoutListItem(services, uuid);
  const analyzedRoute = await analyzeRoute(services, item.workout, createSubtask(task, 0, 0.9));
  const heartRate = await services.healthStore
    .getSamples(uuid, "heartRate", createSubtask(task, 0.9, 1))
    .catch(replaceDeniedRead(null));
  const averageHeartRate =
    heartRate && (await sumSeries(heartRate, task)) / getSampleCount(heartRate);
  return { ...item, ...analyzedRoute, heartRate, averageHeartRate };
}

/** Rejects if any part cannot be read, because a replacement built without it would lose data. */
export async function loadRecording(
  services: Services,
  uuid: string,
  options?: TaskOptions,
): Promise<WorkoutRecording> {
  const task = services.createTask(options);
  const workout = await getWorkout(services, uuid);
  const route = await readRoute(services.healthStore, uuid, createSubtask(task, 0, 0.5));
  const samples: WorkoutSamples = {};
  const step = 0.5 / SAMPLE_TYPES.length;
  for (const [index, type] of SAMPLE_TYPES.entries()) {
    const seriesTask = createSubtask(task, 0.5 + index * step, 0.5 + (index + 1) * step);
    seriesTask.reportProgress(0);
    await task.yieldIfDue();
    const series = await services.healthStore.getSamples(uuid, type, seriesTask);
    if (series) samples[type] = series;
  }
  return { workout, route, samples };
}

/** Returns null for a workout without a route. Rejects with `routeConsentRequired`. */
export async function readRoute(
  healthStore: HealthStore,
  uuid: string,
  task: TaskContext,
): Promise<Track | null> {
  const route = await healthStore.getRoute(uuid, task);
  if (route.status === "consentRequired") {
    throw new RepairError("routeConsentRequired", `The route of workout ${uuid} needs consent.`, {
      details: { uuid },
    });
  }
  return route.status === "available" ? route.track : null;
}
