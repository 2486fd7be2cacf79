import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PendingScreen } from "@/components/feedback/PendingScreen";
import { WorkoutExportSheet } from "@/components/health/WorkoutExportSheet";
import { useWorkoutDetails } from "@/hooks/healthQueries";
import { useHeaderButton, useHeaderTitle } from "@/hooks/useHeaderOptions";
import { getSportName } from "@/locales/labels";
import type { ScreenProps } from "@/navigation/types";

import { WorkoutContent } from "./WorkoutContent";

export function WorkoutDetailScreen({ route }: ScreenProps<"WorkoutDetail">): ReactElement {
  const { t } = useTranslation();
  const { workoutUuid } = route.params;
  const detailsQuery = useWorkoutDetails(workoutUuid);
  const details = detailsQuery.error ? undefined : detailsQuery.data;
  const name = details ? getSportName(details.workout) : "";
  const [isExportOpen, setIsExportOpen] = useState(false);
  const openExport = useCallback(() => setIsExportOpen(true), []);
  useHeaderTitle(name);
  useHeaderButton(
    "share",
    t("exporting.workoutTitle"),
    details?.route.status === "available" ? openExport : null,
  );

  if (!details)
    return (
      <PendingScreen
        queries={[detailsQuery]}
        errorTitle={t("workoutDetail.errorTitle")}
        layout="route"
        progress={detailsQuery.progress}
      />
    );
  return (
    <>
      <WorkoutContent details={details} />
      {isExportOpen && (
        <WorkoutExportSheet
          workoutUuid={workoutUuid}
          name={name}
          onDismiss={() => setIsExportOpen(false)}
        />
      )}
    </>
  );
}
