import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice, type NoticeProps } from "@/components/feedback/Notice";
import { useOpenHealthScreen } from "@/hooks/healthQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { findTimeZoneShift } from "@/lib/repair/timeZoneShift";
import type { MetricSource, RepairOptions } from "@/lib/repair/types";
import { listDataTypes } from "@/locales/labels";
import type { JobWarning } from "@/services/repair/model";
import type { RepairPreview } from "@/services/repair/previewRepairJob";

interface PreviewNoticesProps {
  preview: RepairPreview;
  onChangeOptions: (changes: Partial<RepairOptions>) => void;
}

/** Why the repair is blocked, its warnings, and the corrections that take one tap. */
export function PreviewNotices({
  preview: { plan, job, hasReplacement },
  onChangeOptions,
}: PreviewNoticesProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPercent, formatShift } = useFormatter();
  const openSettings = useOpenHealthScreen("openAccessSettings");
  const { file, workout } = plan.timelines;
  const { offsetSec, timeZoneShiftSec, metricSources } = job.options;
  const offeredShiftSec =
    file && workout && offsetSec === 0 && timeZoneShiftSec === 0
      ? findTimeZoneShift(file, workout)
      : null;

  function selectDistanceSource(distance: MetricSource): void {
    onChangeOptions({ metricSources: { ...metricSources, distance } });
  }

  function describeWarning(warning: JobWarning): Omit<NoticeProps, "tone"> {
    const title = t(`warnings.${warning.code}.title`);
    switch (warning.code) {
      case "lowOverlap":
        return {
          title,
          message: t("warnings.lowOverlap.message", {
            percent: formatPercent(warning.overlapFraction),
          }),
        };
      case "activityTypeMismatch":
        return {
          title,
          message: t("warnings.activityTypeMismatch.message", {
            type: t(`activityTypes.${warning.fileActivityType}`),
          }),
        };
      case "unfilledGaps":
        return { title, message: t("warnings.unfilledGaps.message", { count: warning.count }) };
      case "unsupportedData":
      case "omittedData":
        return {
          title,
          message: t(`warnings.${warning.code}.message`, { types: listDataTypes(warning.items) }),
        };
      case "possiblyHiddenData":
        return {
          title,
          message: t("warnings.possiblyHiddenData.message", {
            types: listDataTypes(warning.items),
          }),
          action: { label: t("workouts.checkPermissions"), onPress: openSettings },
        };
      case "overlappingWorkout":
        return {
          title,
          message: t("warnings.overlappingWorkout.message", { source: warning.sourceName }),
        };
      case "untimedRoute":
        return {
          title,
          message: t("warnings.untimedRoute.message", {
            distance: formatDistance(warning.distanceM).text,
          }),
        };
      case "uncoveredDistance":
        return {
          title,
          message: t("warnings.uncoveredDistance.message", {
            distance: formatDistance(warning.distanceM).text,
          }),
          action: {
            label: t("warnings.uncoveredDistance.action"),
            onPress: () => selectDistanceSource("workout"),
          },
        };
      case "distanceMismatch":
      case "routeLengthMismatch": {
        const distances = {
          routeDistance: formatDistance(warning.routeDistanceM).text,
          workoutDistance: formatDistance(warning.workoutDistanceM).text,
        };
        const action = {
          label: t("warnings.distanceMismatch.action", distances),
          onPress: () => selectDistanceSource("gpx"),
        };
        return {
          title,
          message: t(`warnings.${warning.code}.message`, distances),
          action: warning.code === "distanceMismatch" ? action : undefined,
        };
      }
    }
  }

  return (
    <>
      {plan.status === "blocked" && (
        <Notice
          tone="danger"
          title={t(`blockers.${plan.blocker}.title`)}
          message={t(`blockers.${plan.blocker}.message`)}
        />
      )}
      {hasReplacement && (
        <Notice
          tone="danger"
          title={t("preview.alreadyRepaired")}
          message={t("errors.codes.replacementExists")}
        />
      )}
      {offeredShiftSec !== null && (
        <Notice
          tone="info"
          title={t("preview.timeZoneTitle")}
          message={t("setup.timeZone.description", { shift: formatShift(offeredShiftSec) })}
          action={{
            label: t("setup.timeZone.title"),
            onPress: () => onChangeOptions({ timeZoneShiftSec: offeredShiftSec }),
          }}
        />
      )}
      {job.warnings.map((warning) => (
        <Notice key={warning.code} tone="warning" {...describeWarning(warning)} />
      ))}
    </>
  );
}
