import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { TimeChart } from "@/components/charts/TimeChart";
import { Notice } from "@/components/feedback/Notice";
import { getAverageSpeedMps, getSpeedLabel, getTrackFigures } from "@/components/track/trackStats";
import { useFormatter } from "@/hooks/useFormatter";
import type { SegmentInspection } from "@/lib/inspection/inspectSegment";
import type { ActivityType } from "@/lib/track/model";
import { isOnFoot } from "@/lib/workout/model";
import type { Measurement } from "@/locales/formatter";

interface SegmentChartsProps {
  segment: SegmentInspection;
  activityType: ActivityType;
  onScrub: (recordIndex: number | null) => void;
}

export function SegmentCharts({
  segment,
  activityType,
  onScrub,
}: SegmentChartsProps): ReactElement {
  const { t } = useTranslation();
  const { formatCadence, formatHeartRate, formatLength, formatPower, formatSpeed } = useFormatter();
  const { series, statistics } = segment;
  const isPace = isOnFoot(activityType);
  const formatActivitySpeed = (speedMps: number): Measurement =>
    formatSpeed(speedMps, activityType);
  const formatActivityCadence = (cadence: number): Measurement =>
    formatCadence(cadence, activityType);

  function formatAverage(value: number | null, format: (value: number) => Measurement): string {
    return value === null ? "" : t("stats.average", { value: format(value).text });
  }

  const charts = [
    {
      title: getSpeedLabel(activityType),
      series: isPace ? series.pace : series.speed,
      summary: formatAverage(getAverageSpeedMps(getTrackFigures(statistics)), formatActivitySpeed),
      formatValue: isPace
        ? (secondsPerMeter: number) => formatActivitySpeed(1 / secondsPerMeter)
        : formatActivitySpeed,
      isInverted: isPace,
    },
    {
      title: t("stats.power"),
      series: series.power,
      summary: formatAverage(statistics.averagePowerW, formatPower),
      formatValue: formatPower,
    },
    {
      title: t("stats.heartRate"),
      series: series.heartRate,
      summary: formatAverage(statistics.averageHeartRate, formatHeartRate),
      formatValue: formatHeartRate,
    },
    {
      title: t("stats.cadence"),
      series: series.cadence,
      summary: formatAverage(statistics.averageCadence, formatActivityCadence),
      formatValue: formatActivityCadence,
    },
    {
      title: t("stats.elevation"),
      series: series.elevation,
      summary: `+${formatLength(statistics.elevationGainM ?? 0).text}`,
      formatValue: formatLength,
    },
  ];

  if (charts.every((chart) => chart.series === null)) {
    return (
      <Notice
        tone="info"
        title={t("segment.noChartsTitle")}
        message={t("segment.noChartsMessage")}
      />
    );
  }
  return (
    <>
      {charts.map(
        (chart) =>
          chart.series && (
            <TimeChart
              key={chart.title}
              {...chart}
              series={chart.series}
              color="fileSource"
              onScrub={onScrub}
            />
          ),
      )}
    </>
  );
}
