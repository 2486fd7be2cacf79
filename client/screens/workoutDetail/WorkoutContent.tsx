import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/feedback/Notice";
import { RouteConsentNotice } from "@/components/health/RouteConsentNotice";
import { RouteView } from "@/components/route/RouteView";
import { ListScreen } from "@/components/surface/ListScreen";
import { StatGrid } from "@/components/surface/StatGrid";
import { Subtitle } from "@/components/surface/Subtitle";
import { Surface } from "@/components/surface/Surface";
import { buildStats } from "@/components/track/trackStats";
import { useDiagnosis } from "@/components/track/useDiagnosis";
import { useFormatter } from "@/hooks/useFormatter";
import { getActiveDurationSec } from "@/lib/workout/model";
import { joinCaption } from "@/locales/formatter";
import type { WorkoutDetails } from "@/services/workouts/readWorkout";

import { HeartRateChart } from "./HeartRateChart";
import { WorkoutActions } from "./WorkoutActions";

export function WorkoutContent({ details }: { details: WorkoutDetails }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { workout, route, analysis, heartRate, averageHeartRate } = details;
  const workoutUuid = workout.uuid;
  const scene = useMemo(
    () => (route.status === "available" && analysis ? { ...analysis, track: route.track } : null),
    [route, analysis],
  );

  const { problemSections, gapSections, highlightRange, listRef } = useDiagnosis({
    analysis: scene,
    startMs: workout.startMs,
    getFix: ({ kind }) => t(`problems.${kind}.workoutFix`),
  });
  const figures = {
    ...workout,
    averageHeartRate,
    durationSec: getActiveDurationSec(workout),
    elevationGainM: workout.elevationGainM ?? scene?.statistics.elevationGainM,
  };

  return (
    <ListScreen
      ref={listRef}
      before={
        <>
          <Subtitle
            text={joinCaption(formatter.formatDateTime(workout.startMs), workout.sourceName)}
          />
          {details.hasReplacement && (
            <Notice
              tone="warning"
              title={t("workoutDetail.replacedTitle")}
              message={t("workoutDetail.replacedMessage")}
            />
          )}
          <Surface>
            {scene && (
              <RouteView
                scene={scene}
                highlightRange={highlightRange}
                accessibilityLabel={t("track.routeSummary", {
                  distance: formatter.formatDistance(scene.statistics.distanceM).text,
                  count: scene.problems.length,
                })}
              />
            )}
            <StatGrid stats={buildStats(figures, workout.activityType, formatter)} />
          </Surface>
          {route.status === "none" && !details.hasReplacement && (
            <Notice
              tone="info"
              title={t("workoutDetail.noRouteTitle")}
              message={t("workoutDetail.noRouteMessage")}
            />
          )}
          {route.status === "consentRequired" && <RouteConsentNotice workoutUuid={workoutUuid} />}
        </>
      }
      sections={[...problemSections, ...gapSections]}
      after={
        heartRate &&
        averageHeartRate !== null && (
          <HeartRateChart samples={heartRate} average={averageHeartRate} workout={workout} />
        )
      }
      footer={<WorkoutActions details={details} />}
    />
  );
}
