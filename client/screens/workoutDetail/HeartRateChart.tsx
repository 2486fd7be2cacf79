import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TimeChart } from "@/components/charts/TimeChart";
import { useFormatter } from "@/hooks/useFormatter";
import { useTaskResult } from "@/hooks/useTaskResult";
import { buildSampleSeries } from "@/lib/drawing/chartSeries";
import type { TaskContext } from "@/lib/task";
import type { SampleSeries, Workout } from "@/lib/workout/model";

interface HeartRateChartProps {
  samples: SampleSeries;
  average: number;
  workout: Workout;
}

export function HeartRateChart({
  samples,
  average,
  workout,
}: HeartRateChartProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatHeartRate } = useFormatter();
  const series = useTaskResult(
    useCallback(
      (task: TaskContext) => buildSampleSeries(samples, workout, task),
      [samples, workout],
    ),
  );

  if (!series) return null;
  return (
    <TimeChart
      title={t("stats.heartRate")}
      summary={t("stats.average", { value: formatHeartRate(average).text })}
      series={series}
      color="workoutSource"
      formatValue={formatHeartRate}
    />
  );
}
