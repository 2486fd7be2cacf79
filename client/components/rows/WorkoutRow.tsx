import { t } from "i18next";
import type { ReactElement } from "react";

import { useRouteSummary } from "@/hooks/healthQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { getActiveDurationSec } from "@/lib/workout/model";
import { joinCaption } from "@/locales/formatter";
import { getSportName } from "@/locales/labels";
import type { RouteSummary, WorkoutListItem } from "@/services/workouts/model";

import type { BadgeProps } from "../feedback/Badge";
import type { IconName } from "../Icon";
import { ActivityRow, type ActivityRowProps } from "./ActivityRow";

const ROUTE_ICONS: Record<RouteSummary["status"], IconName> = {
  available: "map-pin",
  none: "slash",
  consentRequired: "lock",
};

function getBadge(item: WorkoutListItem, route: RouteSummary | undefined): BadgeProps | null {
  if (item.isWrittenByApp) return { label: t("workouts.badges.repaired"), color: "success" };
  if (item.hasReplacement) return { label: t("workouts.badges.replaced"), color: "textSecondary" };
  if (!route) return null;
  if (route.status === "none") return { label: t("track.noRoute"), color: "warning" };
  if (route.problemCount > 0)
    return { label: t("track.problemCount", { count: route.problemCount }), color: "warning" };
  return { label: t("workouts.badges.route"), color: "textSecondary" };
}

export function WorkoutRow({
  item,
  ...rowProps
}: { item: WorkoutListItem } & Partial<ActivityRowProps>): ReactElement {
  const { formatElapsedTime, formatDateTime, formatDistance, formatEnergy } = useFormatter();
  const { summary: route, isUnreadable } = useRouteSummary(item);
  const pendingIcon = isUnreadable ? "alert-circle" : "more-horizontal";
  const { workout } = item;
  const { distanceM, energyKcal } = workout;
  const amount = distanceM
    ? formatDistance(distanceM)
    : energyKcal
      ? formatEnergy(energyKcal)
      : null;
  return (
    <ActivityRow
      thumbnail={route?.thumbnail ?? null}
      icon={route ? ROUTE_ICONS[route.status] : pendingIcon}
      title={getSportName(workout)}
      caption={joinCaption(formatDateTime(workout.startMs), workout.sourceName)}
      measurements={joinCaption(formatElapsedTime(getActiveDurationSec(workout)), amount?.text)}
      badge={
        isUnreadable
          ? { label: t("workouts.badges.unreadable"), color: "danger" }
          : getBadge(item, route)
      }
      {...rowProps}
    />
  );
}
