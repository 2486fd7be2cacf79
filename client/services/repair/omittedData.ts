import {
  METRICS,
  type Metric,
  type MetricSources,
  type RepairPlan,
  type WorkoutSummary,
} from "@/lib/repair/types";

function hasMetric({ routePointCount, sampleCounts }: WorkoutSummary, metric: Metric): boolean {
  if (metric === "route") return routePointCount > 0;
  return !!sampleCounts[metric] || (metric === "cadence" && !!sampleCounts.steps);
}

/** The original's metrics that the user has set to "none". */
export function findOmittedMetrics(plan: RepairPlan, metricSources: MetricSources): Metric[] {
  if (plan.status !== "ready" || !plan.before) return [];
  const { before, after } = plan;
  return METRICS.filter(
    (metric) =>
      metricSources[metric] === "none" && hasMetric(before, metric) && !hasMetric(after, metric),
  );
}
