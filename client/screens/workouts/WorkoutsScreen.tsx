import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PendingScreen } from "@/components/feedback/PendingScreen";
import { AccessCard } from "@/components/health/AccessCard";
import { RouteIllustration } from "@/components/route/RouteIllustration";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { useHealthAccess } from "@/hooks/healthQueries";
import { useHeaderButton } from "@/hooks/useHeaderOptions";
import { canReadWorkouts } from "@/services/workouts/canReadWorkouts";

import { PeriodExportSheet } from "./PeriodExportSheet";
import { WorkoutList } from "./WorkoutList";

export function WorkoutsScreen(): ReactElement {
  const { t } = useTranslation();
  const accessQuery = useHealthAccess();
  const access = accessQuery.data;
  const [isExportOpen, setIsExportOpen] = useState(false);
  const openExport = useCallback(() => setIsExportOpen(true), []);
  useHeaderButton("share", t("exporting.periodTitle"), canReadWorkouts(access) ? openExport : null);

  if (!access)
    return (
      <PendingScreen queries={[accessQuery]} errorTitle={t("workouts.errorTitle")} layout="list" />
    );
  if (!canReadWorkouts(access)) {
    return (
      <ScrollScreen>
        <AccessCard access={access} />
        <RouteIllustration variant="workouts" />
      </ScrollScreen>
    );
  }
  return (
    <>
      <WorkoutList />
      {isExportOpen && <PeriodExportSheet onDismiss={() => setIsExportOpen(false)} />}
    </>
  );
}
