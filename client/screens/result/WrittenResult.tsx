import { useQuery } from "@tanstack/react-query";
import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/controls/Button";
import { Notice } from "@/components/feedback/Notice";
import { Skeleton } from "@/components/feedback/Skeleton";
import { RouteView } from "@/components/route/RouteView";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { StatGrid } from "@/components/surface/StatGrid";
import { Surface } from "@/components/surface/Surface";
import { buildStats } from "@/components/track/trackStats";
import { RADIUS } from "@/constants/layout";
import { useServices } from "@/context/ServicesContext";
import { useOpenHealthScreen, useWorkoutDetails } from "@/hooks/healthQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { describeError, getErrorMessage } from "@/locales/errorMessages";
import type { RepairJob } from "@/services/repair/model";
import { doesOriginalExist } from "@/services/repair/undoRepairJob";

import { RemovalAdvice } from "./RemovalAdvice";
import { ResultHeading } from "./ResultHeading";
import { UndoSheet } from "./UndoSheet";

const ROUTE_HEIGHT = 150;
const ADVICE_HEIGHT = 182;
const STAT_COUNT = 3;

interface WrittenResultProps {
  job: RepairJob;
  workoutUuid: string;
  onUndone: () => void;
}

export function WrittenResult({ job, workoutUuid, onUndone }: WrittenResultProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const formatter = useFormatter();
  const openHealthApp = useOpenHealthScreen("openHealthApp");
  const [isUndoOpen, setIsUndoOpen] = useState(false);
  const detailsQuery = useWorkoutDetails(workoutUuid);
  const originalQuery = useQuery({
    queryKey: ["health", "hasOriginal", job.id],
    gcTime: 0,
    queryFn: () => doesOriginalExist(services, job.id),
  });
  const details = detailsQuery.data;
  const hasOriginal = originalQuery.data;
  const failedQuery = [detailsQuery, originalQuery].find((query) => query.error);
  const scene = useMemo(
    () =>
      details?.route.status === "available"
        ? { ...details.analysis, track: details.route.track }
        : null,
    [details],
  );
  const { resultSummary } = job;
  // The original may be deleted only while a complete replacement is known to be in the store.
  const needsAdvice = job.targetWorkoutUuid !== null && !job.error && !failedQuery;
  const isChecked = !!details && hasOriginal !== undefined;

  return (
    <ScrollScreen
      footer={
        <>
          <Button
            variant="accent"
            icon="external-link"
            label={t("result.openHealth")}
            onPress={openHealthApp}
          />
          <Button
            label={t("result.undo")}
            isDisabled={hasOriginal === undefined}
            onPress={() => setIsUndoOpen(true)}
          />
        </>
      }
    >
      <ResultHeading
        job={job}
        title={t(job.error ? "result.incompleteTitle" : "result.savedTitle")}
      />
      {job.error && (
        <Notice tone="danger" title={t("result.cause")} message={describeError(job.error)} />
      )}
      {failedQuery && (
        <Notice
          tone="danger"
          title={t("result.unreadable")}
          message={getErrorMessage(failedQuery.error)}
          action={{ label: t("common.tryAgain"), onPress: failedQuery.refetch }}
        />
      )}
      {needsAdvice &&
        (isChecked ? (
          <RemovalAdvice job={job} hasOriginal={hasOriginal} />
        ) : (
          <Skeleton height={ADVICE_HEIGHT} radius={RADIUS.surface} />
        ))}
      {resultSummary && (
        <Surface>
          {!details && !failedQuery && resultSummary.routePointCount > 0 && (
            <Skeleton height={ROUTE_HEIGHT} radius={0} />
          )}
          {scene && (
            <RouteView
              scene={scene}
              height={ROUTE_HEIGHT}
              accessibilityLabel={t("preview.routeSummary.after", {
                distance: formatter.formatDistance(resultSummary.distanceM ?? 0).text,
              })}
            />
          )}
          <StatGrid
            stats={buildStats(
              resultSummary,
              details?.workout.activityType ?? "other",
              formatter,
            ).slice(0, STAT_COUNT)}
          />
        </Surface>
      )}
      {isUndoOpen && (
        <UndoSheet
          job={job}
          workoutUuid={workoutUuid}
          isOnlyCopy={!hasOriginal}
          canExport={scene !== null}
          onUndone={onUndone}
          onDismiss={() => setIsUndoOpen(false)}
        />
      )}
    </ScrollScreen>
  );
}
