import type { Metric } from "@/lib/repair/types";
import type { Services } from "../services";
import type { PlannedRepair } from "./planRepair";

/**
 * Apple Health answers a refused read with no data, so a replacement could lack what its original
 * has and still pass the read-back. Lists the usual data that both of them lack.
 */
export async function findPossiblyHiddenData(
  services: Services,
  { sources: { recording }, plan }: PlannedRepair,
): Promise<Metric[]> {
  // This app's own workouts are readable without the read permission.
  if (!recording || recording.workout.repairJobId !== null || plan.status !== "ready") return [];
  if ((await services.healthStore.getAccess()).read !== "requested") return [];

  const { draft } = plan;
  const kinds: Metric[] = [];
  if (!recording.samples.heartRate && !draft.samples.heartRate) kinds.push("heartRate");
  if (!recording.route && !draft.route && !recording.workout.isIndoor) kinds.push("route");
  return kinds;
}
