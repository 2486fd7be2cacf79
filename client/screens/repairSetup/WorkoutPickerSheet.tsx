import { skipToken, useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/feedback/Notice";
import { ScreenSkeleton } from "@/components/feedback/ScreenSkeleton";
import { AccessCard } from "@/components/health/AccessCard";
import { WorkoutListEnd } from "@/components/health/WorkoutListEnd";
import { WorkoutListError } from "@/components/health/WorkoutListError";
import { WorkoutRow } from "@/components/rows/WorkoutRow";
import { RowGroup } from "@/components/surface/RowGroup";
import { Section } from "@/components/surface/Section";
import { Sheet } from "@/components/surface/Sheet";
import { useServices } from "@/context/ServicesContext";
import { useHealthAccess } from "@/hooks/healthQueries";
import { useFormatter } from "@/hooks/useFormatter";
import { useWorkoutPages } from "@/hooks/useWorkoutPages";
import type { TimeRange } from "@/lib/ranges";
import { rankNearbyWorkouts } from "@/services/repair/findCounterpart";
import { canReadWorkouts } from "@/services/workouts/canReadWorkouts";

interface WorkoutPickerProps {
  /** The file's time, whose surrounding days are listed first. */
  range: TimeRange | null;
  onSelect: (workoutUuid: string) => void;
}

export function WorkoutPickerSheet({
  onDismiss,
  ...pickerProps
}: WorkoutPickerProps & { onDismiss: () => void }): ReactElement {
  const { t } = useTranslation();
  const access = useHealthAccess().data;
  return (
    <Sheet title={t("setup.choose.workout")} onDismiss={onDismiss}>
      {access && !canReadWorkouts(access) ? (
        <AccessCard access={access} />
      ) : (
        <WorkoutPicker {...pickerProps} />
      )}
    </Sheet>
  );
}

function WorkoutPicker({ range, onSelect }: WorkoutPickerProps): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const { formatDate } = useFormatter();
  const pages = useWorkoutPages("picker", "all");
  const nearbyQuery = useQuery({
    queryKey: ["health", "nearby", range],
    queryFn: range ? () => rankNearbyWorkouts(services, range) : skipToken,
  });
  if (nearbyQuery.isLoading) return <ScreenSkeleton rowCount={3} />;

  const matches = nearbyQuery.data ?? [];
  const nearbyUuids = new Set(matches.map(({ candidate }) => candidate.workout.uuid));
  const otherItems =
    pages.data?.items.filter(({ workout }) => !nearbyUuids.has(workout.uuid)) ?? [];
  const date = range ? formatDate(range.startMs) : "";
  return (
    <>
      {nearbyQuery.isError && (
        <WorkoutListError error={nearbyQuery.error} onRetry={nearbyQuery.refetch} />
      )}
      {nearbyQuery.data?.length === 0 && (
        <Notice tone="info" title={t("setup.noNearbyWorkouts", { date })} />
      )}
      {matches.length > 0 && (
        <Section title={t("setup.nearbyWorkouts", { date })}>
          <RowGroup>
            {matches.map(({ candidate: item, isMatch }) => (
              <WorkoutRow
                key={item.workout.uuid}
                item={item}
                onPress={() => onSelect(item.workout.uuid)}
                {...(isMatch &&
                  !item.isWrittenByApp &&
                  !item.hasReplacement && {
                    badge: { label: t("setup.sameTime"), color: "success" },
                  })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {otherItems.length > 0 && (
        <Section title={t("setup.otherWorkouts")}>
          <RowGroup>
            {otherItems.map((item) => (
              <WorkoutRow
                key={item.workout.uuid}
                item={item}
                onPress={() => onSelect(item.workout.uuid)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {(matches.length === 0 || otherItems.length > 0 || pages.hasNextPage) && (
        <WorkoutListEnd pages={pages} filter="all" />
      )}
    </>
  );
}
