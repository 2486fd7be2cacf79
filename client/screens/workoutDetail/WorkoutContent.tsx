import { useNavigation } from "@react-navigation/native";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { RouteConsentNotice } from "@/components/health/RouteConsentNotice";
import { RouteView } from "@/components/route/RouteView";
import { ListScreen } from "@/components/surface/ListScreen";
import { StatGrid } from "@/components/surface/StatGrid";
import { Surface } from "@/components/surface/Surface";
import type { ProblemFix } from "@/components/track/ProblemRow";
import { buildStats } from "@/components/track/trackStats";
import { useDiagnosis } from "@/components/track/useDiagnosis";
import { useFormatter } from "@/hooks/useFormatter";
import type { Problem } from "@/lib/track/types";
import { getActiveDurationSec } from "@/lib/workout/model";
import { joinCaption } from "@/locales/formatter";
import type { WorkoutDetails } from "@/services/workouts/readWorkout";

import { HeartRateChart } from "./HeartRateChart";

export function WorkoutContent({ details }: { details: WorkoutDetails }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { workout, route, analysis, heartRate } = details;
  const workoutUuid = workout.uuid;
  const scene = useMemo(
    () => (route.status === "available" && analysis ? { ...analysis, track: route.track } : null),
    [route, analysis],
  );
  const hasOnlySpikes =
    !!scene?.problems.length && scene.problems.every(({ kind }) => kind === "spike");
  const removeSpikes = (): void =>
    navigation.navigate("RepairSetup", { workoutUuid, mode: "removeSpikes" });

  function getFix({ kind }: Problem): ProblemFix {
    return t(`problems.${kind}.workoutFix`);
  }

  const { problemSections, gapSections, highlightRange, listRef } = useDiagnosis({
    analysis: scene,
    startMs: workout.startMs,
    getFix,
  });
  const figures = {
    ...workout,
    durationSec: getActiveDurationSec(workout),
    elevationGainM: workout.elevationGainM ?? scene?.statistics.elevationGainM,
  };

  return (
    <ListScreen
      ref={listRef}
      before={
        <>
          <AppText variant="caption" color="textSecondary" isCentered>
            {joinCaption(formatter.formatDateTime(workout.startMs), workout.sourceName)}
          </AppText>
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
          {route.status === "none" && (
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
      after={heartRate && <HeartRateChart samples={heartRate} workout={workout} />}
      footer={
        <>
          {hasOnlySpikes && (
            <Button
              variant="accent"
              icon="zap-off"
              label={t("modes.removeSpikes.title")}
              onPress={removeSpikes}
            />
          )}
          <Button
            variant={hasOnlySpikes ? "secondary" : "accent"}
            icon="tool"
            label={t("workoutDetail.repair")}
            onPress={() => navigation.navigate("RepairSetup", { workoutUuid })}
          />
        </>
      }
    />
  );
}
