import { createSubtask, type TaskContext } from "@/lib/task";
import type { WorkoutDraft } from "@/lib/workout/model";

import { writeSampleBatches, type SampleBatch } from "../sampleBatches";
import { JOB_ID_KEY } from "./metadata";
import type { HealthKitDependencies, HealthKitExtras } from "./nativeTypes";
import { getObjectType, UNITS } from "./objectTypes";
import { writeRoute } from "./route";
import { toNativeWorkout } from "./workoutMapping";
import { mapWorkoutProxy } from "./workoutQueries";

/** Bounds the time that one call spends converting its arguments on the JavaScript thread. */
const SAMPLE_BATCH_SIZE = 2000;
const PROGRESS_AFTER_SAMPLES = 0.8;

async function buildWorkout(
  extras: HealthKitExtras,
  draft: WorkoutDraft,
  task: TaskContext,
): Promise<string> {
  const workout = toNativeWorkout(draft);
  const addBatch = ({ type, startMs, endMs, values }: SampleBatch): Promise<void> =>
    extras.addSamples({
      // Validation has checked that the type exists.
      typeIdentifier: getObjectType(workout.activityType, type)!,
      unit: UNITS[type],
      startMs: Array.from(startMs),
      endMs: Array.from(endMs),
      values: Array.from(values),
      metadata: [{ key: JOB_ID_KEY, stringValue: draft.repairJobId }],
    });

  try {
    await extras.beginWorkout(workout);
    await writeSampleBatches(draft.samples, SAMPLE_BATCH_SIZE, addBatch, task);
    return await extras.finishWorkout(draft.endMs);
  } catch (error) {
    await extras.discardWorkout();
    throw error;
  }
}

export async function writeDraft(
  { healthKit, extras }: HealthKitDependencies,
  draft: WorkoutDraft,
  task: TaskContext,
): Promise<string> {
  const uuid = await buildWorkout(extras, draft, createSubtask(task, 0, PROGRESS_AFTER_SAMPLES));
  const { route } = draft;
  if (route) await mapWorkoutProxy(healthKit, uuid, ({ proxy }) => writeRoute(proxy, route, task));
  return uuid;
}
