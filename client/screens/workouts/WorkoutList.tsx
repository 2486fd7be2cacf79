import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useCalendars, Weekday } from "expo-localization";
import { memo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PillGroup } from "@/components/controls/PillGroup";
import { WorkoutListEnd } from "@/components/health/WorkoutListEnd";
import { WorkoutListError } from "@/components/health/WorkoutListError";
import { WorkoutRow } from "@/components/rows/WorkoutRow";
import { ListScreen } from "@/components/surface/ListScreen";
import { useFormatter } from "@/hooks/useFormatter";
import { useWorkoutPages } from "@/hooks/useWorkoutPages";
import { ROUTE_FILTERS, type RouteFilter } from "@/services/workouts/listFilteredWorkouts";
import type { WorkoutListItem } from "@/services/workouts/model";

import { groupWorkouts } from "./groupWorkouts";

const WorkoutListRow = memo(function WorkoutListRow({
  item,
}: {
  item: WorkoutListItem;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <WorkoutRow
      item={item}
      onPress={() => navigation.navigate("WorkoutDetail", { workoutUuid: item.workout.uuid })}
    />
  );
});

export function WorkoutList(): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [{ firstWeekday }] = useCalendars();
  const [filter, setFilter] = useState<RouteFilter>("all");
  const pages = useWorkoutPages("tab", filter, useIsFocused());
  const refreshing = useMutation({ mutationFn: () => pages.refetch() });

  const groups = groupWorkouts(pages.data?.items ?? [], firstWeekday ?? Weekday.MONDAY, formatter);
  const sections = groups.map(({ title, items }) => ({
    key: title,
    title,
    data: items.map((item) => ({
      key: item.workout.uuid,
      render: () => <WorkoutListRow item={item} />,
    })),
  }));

  function loadNextPage(): void {
    if (pages.hasNextPage && !pages.isError && !pages.data?.isAtEndOfRecent) {
      void pages.fetchNextPage({ cancelRefetch: !pages.isFetchingNextPage });
    }
  }

  return (
    <ListScreen
      before={
        <>
          <PillGroup
            label={t("workouts.filter")}
            options={ROUTE_FILTERS.map((value) => ({
              value,
              label: t(`workouts.filters.${value}`),
            }))}
            value={filter}
            onChange={setFilter}
          />
          {pages.isRefetchError && <WorkoutListError error={pages.error} onRetry={pages.refetch} />}
        </>
      }
      sections={sections}
      after={<WorkoutListEnd pages={pages} filter={filter} />}
      refresh={{ isRefreshing: refreshing.isPending, onRefresh: () => refreshing.mutate() }}
      onEndReached={loadNextPage}
    />
  );
}
