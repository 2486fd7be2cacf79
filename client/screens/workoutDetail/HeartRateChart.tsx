import mean from "lodash/mean";
import { useCallback, useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TimeChart } from "@/components/charts/TimeChart";
import { useFormatter } from "@/hooks/useFormatter";
import { useTaskResult } from "@/hooks/useTaskResult";
import { buildSampleSeries } from "@/lib/drawing/chartSeries";
import type { TaskContext } from "@/lib/task";
import type { SampleSeries, Workout } from "@/lib/workout/model";

export function HeartRateChart({
  samples,
  workout,
}: {
  samples: SampleSeries;
  workout: Workout;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatHeartRate } = useFormatter();
  const series = useTaskResult(
    useCallback(
      (task: TaskContext) => buildSampleSeries(samples, workout, task),
      [samples, workout],
    ),
  );
  const average = useMemo(() => mean(samples.values), [samples]);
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
