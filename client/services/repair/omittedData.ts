import { findWorkoutMetrics } from "@/lib/repair/sourceContents";
import { METRICS, type Metric, type MetricSources } from "@/lib/repair/types";

import type { PlannedRepair } from "./planRepair";

/** The original's metrics that the user has set to "none". */
export function findOmittedMetrics(
  { sources: { recording }, plan }: PlannedRepair,
  metricSources: MetricSources,
): Metric[] {
  if (plan.status !== "ready" || !recording) return [];
  const { draft } = plan;
  const before = findWorkoutMetrics(recording);
  const after = findWorkoutMetrics({ ...draft, workout: draft });
  return METRICS.filter(
    (metric) => metricSources[metric] === "none" && before[metric] && !after[metric],
  );
}
