import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PendingScreen } from "@/components/feedback/PendingScreen";
import { AccessCard } from "@/components/health/AccessCard";
import { RouteIllustration } from "@/components/route/RouteIllustration";
import { ScrollScreen } from "@/components/surface/ScrollScreen";
import { SPACING } from "@/constants/layout";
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
        <View style={styles.access}>
          <RouteIllustration variant="workouts" />
          <AccessCard access={access} />
        </View>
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

const styles = StyleSheet.create({
  access: { flexGrow: 1, justifyContent: "center", gap: SPACING.lg },
});
