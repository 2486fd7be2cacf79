import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../AppText";
import { Button } from "../controls/Button";
import { ErrorState } from "../feedback/ErrorState";
import { Notice } from "../feedback/Notice";
import { ScreenSkeleton } from "../feedback/ScreenSkeleton";
import { StateMessage } from "../feedback/StateMessage";
import { useHealthAccess, useOpenHealthScreen } from "@/hooks/healthQueries";
import type { WorkoutPages } from "@/hooks/useWorkoutPages";
import type { RouteFilter } from "@/services/workouts/listFilteredWorkouts";

import { WorkoutListError } from "./WorkoutListError";

interface WorkoutListEndProps {
  pages: UseInfiniteQueryResult<WorkoutPages>;
  filter: RouteFilter;
}

/** What follows the loaded rows: more rows, an error, the empty state or the end. */
export function WorkoutListEnd({ pages, filter }: WorkoutListEndProps): ReactElement {
  const { t } = useTranslation();
  const openSettings = useOpenHealthScreen("openAccessSettings");
  const isHistoryLimited = useHealthAccess().data?.isHistoryLimited;
  const { data, error } = pages;

  if (!data) {
    return error ? (
      <ErrorState title={t("workouts.errorTitle")} error={error} onRetry={pages.refetch} />
    ) : (
      <ScreenSkeleton rowCount={5} />
    );
  }
  if (pages.isFetchNextPageError)
    return <WorkoutListError error={error} onRetry={pages.fetchNextPage} />;

  const nextPageButton = pages.hasNextPage && (
    <Button
      icon="chevron-down"
      label={t(data.isAtEndOfRecent ? "workouts.showOlder" : "workouts.showMore")}
      isBusy={pages.isFetchingNextPage}
      onPress={pages.fetchNextPage}
    />
  );
  if (data.items.length === 0) {
    return (
      <StateMessage
        illustration="workouts"
        title={t("workouts.emptyTitle")}
        message={t(`workouts.emptyMessages.${filter}`)}
      >
        <Button
          variant="accent"
          icon="external-link"
          label={t("workouts.checkPermissions")}
          onPress={openSettings}
        />
        {nextPageButton}
      </StateMessage>
    );
  }
  if (nextPageButton) return nextPageButton;
  if (isHistoryLimited) {
    return (
      <Notice
        tone="info"
        title={t("workouts.historyLimitedTitle")}
        message={t("workouts.historyLimitedMessage")}
        action={{ label: t("access.openSettings"), onPress: openSettings }}
      />
    );
  }
  return (
    <AppText variant="caption" color="textTertiary" isCentered>
      {t("workouts.endOfList")}
    </AppText>
  );
}
