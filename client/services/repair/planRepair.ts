import pick from "lodash/pick";
import { buildRepairPlan } from "@/lib/repair/buildRepairPlan";
import type { RepairFile, RepairPlan, RepairSources } from "@/lib/repair/types";
import type { TaskContext, TaskOptions } from "@/lib/task";
import { getFile, loadEditedTrack } from "../files/readFiles";
import { scaleProgress } from "../scaleProgress";
import type { Services } from "../services";
import { loadRecording } from "../workouts/readWorkout";
import type { RepairJob, RepairJobSetup } from "./model";

export interface PlannedRepair {
  sources: RepairSources;
  plan: RepairPlan;
}

/** Loads the file with its edits applied, and the whole workout. A null id gives a null source. */
export async function loadRepairSources(
  services: Services,
  { fileId, targetWorkoutUuid }: Pick<RepairJobSetup, "fileId" | "targetWorkoutUuid">,
  options?: TaskOptions,
): Promise<RepairSources> {
  const task = services.createTask(scaleProgress(options, 0, 0.5));
  return {
    file: fileId === null ? null : await loadRepairFile(services, fileId, task),
    recording:
      targetWorkoutUuid === null
        ? null
        : await loadRecording(services, targetWorkoutUuid, scaleProgress(options, 0.5, 1)),
  };
}

/** Builds the job's plan from the current state of its sources. */
export async function planRepair(
  services: Services,
  job: RepairJob,
  options?: TaskOptions,
): Promise<PlannedRepair> {
  const sources = await loadRepairSources(services, job, scaleProgress(options, 0, 0.4));
  const capabilities = services.healthStore.getCapabilities(
    sources.recording?.workout ?? { activityType: sources.file?.activityType ?? "other" },
  );
  const plan = await buildRepairPlan(
    { ...sources, repairJobId: job.id, options: job.options, capabilities },
    services.createTask(scaleProgress(options, 0.4, 1)),
  );
  return { sources, plan };
}

/**
 * A plan is a pure function of its sources, so a write rebuilds the draft instead of storing it,
 * and compares fingerprints to know that it is the draft that Preview showed.
 */
export function computeFingerprint({ sources, plan }: PlannedRepair): string {
  const target = pick(sources.recording?.workout, ["activityType", "sport", "pauses", "laps"]);
  const outcome = plan.status === "ready" ? [plan.before, plan.after] : plan.blocker;
  return JSON.stringify([target, plan.timelines, outcome]);
}

async function loadRepairFile(
  services: Services,
  fileId: string,
  task: TaskContext,
): Promise<RepairFile> {
  const file = await getFile(services, fileId);
  return { track: await loadEditedTrack(services, file, task), activityType: file.activityType };
}
