import { t } from "i18next";
import compact from "lodash/compact";
import omit from "lodash/omit";

import { getDurationSec } from "@/lib/ranges";
import type { ActivityType } from "@/lib/track/model";
import type { TrackStatistics } from "@/lib/track/types";
import { isOnFoot } from "@/lib/workout/model";
import type { Formatter } from "@/locales/formatter";

import type { Stat } from "../surface/StatGrid";

/** The figures of a file or a workout. One that is null or absent is not shown. */
export interface ActivityFigures {
  distanceM?: number | null;
  durationSec?: number | null;
  movingTimeSec?: number | null;
  energyKcal?: number | null;
  elevationGainM?: number | null;
  averageHeartRate?: number | null;
  averagePowerW?: number | null;
  averageCadence?: number | null;
}

/** Leaves heart rate to the segment's charts, so that the problems stay near the top. */
export function getTrackFigures(statistics: Partial<TrackStatistics>): ActivityFigures {
  return {
    ...omit(statistics, "averageHeartRate"),
    durationSec: statistics.timeRange && getDurationSec(statistics.timeRange),
  };
}

/** Over the moving time if it is known. Null without a distance or a duration. */
export function getAverageSpeedMps({
  distanceM,
  movingTimeSec,
  durationSec,
}: ActivityFigures): number | null {
  const seconds = movingTimeSec ?? durationSec;
  return distanceM && seconds ? distanceM / seconds : null;
}

export function getSpeedLabel(activityType: ActivityType): string {
  return t(isOnFoot(activityType) ? "stats.pace" : "stats.speed");
}

export function buildStats(
  figures: ActivityFigures,
  activityType: ActivityType,
  formatter: Formatter,
): Stat[] {
  const formatElapsedTime = (seconds: number): { value: string } => ({
    value: formatter.formatElapsedTime(seconds),
  });
  // With both sensors, the two rows of the grid are full without it.
  const hasRoomForSpeed = !figures.averagePowerW || !figures.averageCadence;
  return compact([
    buildStat(t("stats.distance"), figures.distanceM, formatter.formatDistance),
    buildStat(t("stats.duration"), figures.durationSec, formatElapsedTime),
    buildStat(t("stats.movingTime"), figures.movingTimeSec, formatElapsedTime),
    buildStat(
      getSpeedLabel(activityType),
      hasRoomForSpeed ? getAverageSpeedMps(figures) : null,
      (speed) => formatter.formatSpeed(speed, activityType),
    ),
    buildStat(t("stats.energy"), figures.energyKcal, formatter.formatEnergy),
    buildStat(t("stats.elevationGain"), figures.elevationGainM, formatter.formatLength),
    buildStat(t("stats.averageHeartRate"), figures.averageHeartRate, formatter.formatHeartRate),
    buildStat(t("stats.averagePower"), figures.averagePowerW, formatter.formatPower),
    buildStat(t("stats.cadence"), figures.averageCadence, (cadence) =>
      formatter.formatCadence(cadence, activityType),
    ),
  ]);
}

function buildStat(
  label: string,
  value: number | null | undefined,
  format: (value: number) => Omit<Stat, "label">,
): Stat | null {
  return typeof value === "number" ? { label, ...format(value) } : null;
}
