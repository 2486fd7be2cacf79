import { getDurationSec, getOverlapSec } from "@/lib/ranges";
import type { ReadyRepair } from "@/lib/repair/types";
import type { TaskOptions } from "@/lib/task";
import type { Workout, WorkoutDraft } from "@/lib/workout/model";
import { selectJobsByState } from "../database/jobTable";
import { replaceDeniedRead } from "../health/replaceDeniedRead";
import type { Services } from "../services";
import { getNearbyPeriod, readAllWorkouts } from "../workouts/listWorkouts";
import { RepairError, type RepairJob, type WriteConflict } from "./model";
import { computeFingerprint, planRepair } from "./planRepair";

/** Two workouts that share more than this part of the shorter one are the same activity. */
const DUPLICATE_OVERLAP_FRACTION = 0.5;

/** Returns the plan that Preview showed, or the conflict. Rejects with `repairBlocked`. */
export async function checkWrite(
  services: Services,
  job: RepairJob,
  options?: TaskOptions,
): Promise<ReadyRepair | WriteConflict> {
  const { targetWorkoutUuid } = job;
  if (targetWorkoutUuid !== null && !(await services.healthStore.getWorkout(targetWorkoutUuid))) {
    return "targetDeleted";
  }
  const planned = await planRepair(services, job, options);
  if (computeFingerprint(planned) !== job.previewFingerprint) return "targetChanged";

  const { plan } = planned;
  if (plan.status === "blocked") {
    throw new RepairError("repairBlocked", `Job ${job.id} is blocked by ${plan.blocker}.`, {
      details: { blocker: plan.blocker },
    });
  }
  const duplicates = await findDuplicates(services, plan.draft);
  return duplicates.some(isReplacement) ? "replacementExists" : plan;
}

/** The workouts that record the activity of `draft`, apart from its original and its job's own. */
export async function findDuplicates(services: Services, draft: WorkoutDraft): Promise<Workout[]> {
  const candidates = await readNearbyWorkouts(services, draft);
  return candidates.filter((workout) => isDuplicate(workout, draft));
}

export function isReplacement(workout: Workout): boolean {
  return workout.repairJobId !== null;
}

/** Times count as well as `originalUuid`, which links neither a chain of repairs nor a file. */
function isDuplicate(workout: Workout, draft: WorkoutDraft): boolean {
  if (workout.repairJobId === draft.repairJobId) return false;
  if (workout.uuid === draft.originalUuid) return false;
  if (draft.originalUuid !== null && workout.originalUuid === draft.originalUuid) return true;
  const shorterDurationSec = Math.min(getDurationSec(workout), getDurationSec(draft));
  return getOverlapSec(workout, draft) > shorterDurationSec * DUPLICATE_OVERLAP_FRACTION;
}

/** A workout from a file can be written without read access, so the job history is asked too. */
async function readNearbyWorkouts(services: Services, draft: WorkoutDraft): Promise<Workout[]> {
  const { healthStore, database } = services;
  const period = getNearbyPeriod(draft);
  const workouts = await readAllWorkouts(healthStore, period, services.createTask()).catch(
    replaceDeniedRead<Workout[]>([]),
  );
  for (const { resultSummary, resultWorkoutUuid } of await selectJobsByState(database, "written")) {
    if (resultSummary && resultWorkoutUuid && getOverlapSec(resultSummary, draft) > 0) {
      const workout = await healthStore.getWorkout(resultWorkoutUuid);
      if (workout) workouts.push(workout);
    }
  }
  return workouts;
}
